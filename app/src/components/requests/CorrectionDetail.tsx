import {addDays, type Correction} from '@hrms/core';
import {useTranslation} from 'react-i18next';
import {useFormat} from 'lib/useFormat';
import {
  readCorrection,
  useCancelCorrection,
  useCorrection,
  useDecideCorrection,
} from 'store/corrections';
import {DayChange} from '../attendance/DayChange';
import {Card} from '../Card';
import {Section} from '../Section';
import {ValueRow} from '../ValueRow';
import {RequestDetail, type DetailProps} from './RequestDetail';
import {RequestFacts} from './RequestFacts';
import {RequestHeading} from './RequestHeading';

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
      read={() => readCorrection(id)}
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
      <RequestHeading
        title={t(`corrections.punchAt.${type}`, {time})}
        status={request.status}
      />
      <ValueRow
        label={t('corrections.when')}
        value={`${format.longDate(nextDay ? addDays(date, 1) : date)}, ${time}`}
      />
    </>
  );
}
