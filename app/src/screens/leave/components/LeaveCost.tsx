import {message, type PlannedLeave} from '@hrms/core';
import {useTranslation} from 'react-i18next';
import {Card} from 'components/Card';
import {Row} from 'components/Flex';
import {Notice} from 'components/Notice';
import {useDaysText} from 'components/requests/useDaysText';
import {Loading} from 'components/States';
import {Text} from 'components/Text';
import {useLeavePreview} from 'store/leave';
import {useLanguage} from 'store/session/hooks';

interface Props {
  leave: PlannedLeave;
  /** The form already says why it was refused. */
  quiet: boolean;
}

/** What the server would charge, and what would remain of each year's balance. */
export function LeaveCost({leave, quiet}: Props) {
  const {t} = useTranslation();
  const language = useLanguage();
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
        warn(message(language, 'not_enough_balance'))}
    </>
  );
}

function Line({label, days}: {label: string; days: number}) {
  const daysText = useDaysText();
  return (
    <Row accessible gap={3} aria-live="polite">
      <Text grow variant="large">
        {label}
      </Text>
      <Text bold variant="large" color={days < 0 ? 'danger' : 'text'}>
        {daysText(days)}
      </Text>
    </Row>
  );
}
