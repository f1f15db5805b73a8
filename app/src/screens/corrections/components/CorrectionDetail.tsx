import {addDays, type Correction} from '@hrms/core';
import {Card} from 'components/Card';
import {Row} from 'components/Flex';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import {ValueRow} from 'components/ValueRow';
import {useFormat} from 'lib/useFormat';
import {useTranslation} from 'react-i18next';
import type {DetailProps} from 'screens/approvals/components/Queue';
import {RequestChip} from 'screens/approvals/components/RequestChip';
import {RequestDetail} from 'screens/approvals/components/RequestDetail';
import {RequestFacts} from 'screens/approvals/components/RequestFacts';
import {
  useCancelCorrection,
  useCorrection,
  useDecideCorrection,
} from 'store/corrections';
import {DayChange} from './DayChange';

export function CorrectionDetail({id, onDecided}: DetailProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const decide = useDecideCorrection();
  const cancel = useCancelCorrection();
  const params = {id};
  return (
    <RequestDetail
      title={t('corrections.one')}
      query={useCorrection({params})}
      decide={(body) => decide({params, body})}
      cancel={() => cancel({params})}
      onDecided={onDecided}>
      {(request) => (
        <>
          <Card flush>
            <Summary request={request} />
            <RequestFacts request={request} />
          </Card>
          <Section
            title={t('corrections.effect', {day: format.day(request.date)})}>
            <DayChange before={request.before} after={request.after} />
          </Section>
        </>
      )}
    </RequestDetail>
  );
}

function Summary({request}: {request: Correction}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {type, time, date, nextDay} = request;
  return (
    <>
      <Row wrap gap={2} paddingX={4} paddingY={3} justify="space-between">
        <Text variant="heading">
          {t(`corrections.punchAt.${type}`, {time})}
        </Text>
        <RequestChip status={request.status} />
      </Row>
      <ValueRow
        label={t('corrections.when')}
        value={`${format.longDate(nextDay ? addDays(date, 1) : date)}, ${time}`}
      />
    </>
  );
}
