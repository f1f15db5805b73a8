import type {DateExample, DateOrder} from '@hrms/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from 'components/Card';
import {RadioGroup} from 'components/fields/Choice';
import {Text} from 'components/Text';
import {useFormat} from 'lib/useFormat';
import {Step, type StepProps} from './Step';

const ORDERS = ['dmy', 'mdy'] as const;

type Props = StepProps & {example: DateExample};

/** Neither order is chosen beforehand, as that would be a guess (I3). */
export function DatesStep({flow, source, example}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const [dateOrder, setDateOrder] = useState<DateOrder>();
  return (
    <Step
      flow={flow}
      action={{
        label: t('imports.next'),
        disabled: !dateOrder,
        onPress: () => flow.proceed(source, {...source.options, dateOrder}),
      }}>
      <Text color="muted">{t('imports.dates.why')}</Text>
      <Card>
        <RadioGroup
          label={t('imports.dates.question', {value: example.value})}
          value={dateOrder}
          onChange={setDateOrder}
          options={ORDERS.map((value) => ({
            value,
            label: t(`imports.dates.${value}`),
            hint: example[value]
              ? format.date(example[value])
              : t('imports.dates.impossible'),
          }))}
        />
      </Card>
    </Step>
  );
}
