import type {PlannedLeave} from '@hrms/core';
import {useTranslation} from 'react-i18next';
import {Card} from 'components/Card';
import {Row} from 'components/Flex';
import {Notice} from 'components/Notice';
import {Loading} from 'components/States';
import {Text} from 'components/Text';
import {coreText} from 'lib/i18n';
import {useFormat} from 'lib/useFormat';
import {useLeavePreview} from 'store/leave';

interface Props {
  leave: PlannedLeave;
  /** The form already says why it was refused. */
  quiet: boolean;
}

/** What the server would charge, and what would remain of each year's balance. */
export function LeaveCost({leave, quiet}: Props) {
  const {t} = useTranslation();
  const {data, error} = useLeavePreview({body: leave});
  const warn = (text: string) =>
    !quiet && <Notice tone="warning" message={text} />;
  if (error) return warn(error.message);
  if (!data) return <Loading />;
  return (
    <>
      <Card gap={2}>
        <Line label={t('leave.cost')} days={data.days} />
        {data.years.map(({year, remaining}) => (
          <Line
            key={year}
            label={t('leave.remaining', {year})}
            days={remaining}
          />
        ))}
      </Card>
      {data.years.some(({remaining}) => remaining < 0) &&
        warn(coreText('not_enough_balance'))}
    </>
  );
}

function Line({label, days}: {label: string; days: number}) {
  const format = useFormat();
  return (
    <Row accessible gap={3} aria-live="polite">
      <Text grow variant="large">
        {label}
      </Text>
      <Text bold variant="large" color={days < 0 ? 'danger' : 'text'}>
        {format.days(days)}
      </Text>
    </Row>
  );
}
