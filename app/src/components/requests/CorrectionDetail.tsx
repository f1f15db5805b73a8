import {addDays} from '@hrms/core';
import {useTranslation} from 'react-i18next';
import {useFormat} from 'lib/useFormat';
import {
  readCorrection,
  useCancelCorrection,
  useCorrection,
  useDecideCorrection,
} from 'store/corrections';
import {DayChange} from '../attendance/DayChange';
import {ValueRow} from '../ValueRow';
import {RequestDetail, type DetailProps} from './RequestDetail';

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
      onDecided={onDecided}
      heading={({type, time}) => t(`corrections.punchAt.${type}`, {time})}
      rows={({date, time, nextDay}) => (
        <ValueRow
          label={t('corrections.when')}
          value={`${format.longDate(nextDay ? addDays(date, 1) : date)}, ${time}`}
        />
      )}>
      {({before, after}) => <DayChange before={before} after={after} />}
    </RequestDetail>
  );
}
