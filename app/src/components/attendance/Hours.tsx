import {useTranslation} from 'react-i18next';
import {useFormat} from 'lib/useFormat';
import {Column, Row} from '../Flex';
import {Text} from '../Text';

/** Hours to read, with the minutes that payroll counts beside or under them. */
export function Hours({
  minutes,
  stacked,
}: {
  minutes: number;
  stacked?: boolean;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const Frame = stacked ? Column : Row;
  return (
    <Frame {...(!stacked && {wrap: true, gap: 2, align: 'baseline'})}>
      <Text variant="title">{format.minutes(minutes)}</Text>
      {minutes >= 60 && (
        <Text color="muted">{t('common.duration.minutes', {minutes})}</Text>
      )}
    </Frame>
  );
}
