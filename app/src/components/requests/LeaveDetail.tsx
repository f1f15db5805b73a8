import {
  attachmentFileName,
  yearOf,
  type FileMime,
  type LeaveRequest,
} from '@hrms/core';
import {mdiPaperclip} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {currentLanguage} from 'lib/i18n';
import {useFormat} from 'lib/useFormat';
import {download} from 'services/api/client';
import {
  readLeaveRequest,
  useBalances,
  useCancelLeave,
  useDecideLeave,
  useLeaveRequest,
} from 'store/leave';
import {ActionButton} from '../ActionButton';
import {ValueRow} from '../ValueRow';
import {RequestDetail, type DetailProps} from './RequestDetail';

export function LeaveDetail({id, onDecided}: DetailProps) {
  const {t} = useTranslation();
  const decide = useDecideLeave();
  const cancel = useCancelLeave();
  const params = {id};

  function openAttachment(startDate: string, mime: FileMime) {
    const fileName = attachmentFileName(currentLanguage(), startDate, mime);
    return download('getLeaveAttachment', {params}, {mime, fileName});
  }

  return (
    <RequestDetail
      title={t('leave.request')}
      query={useLeaveRequest({params})}
      read={() => readLeaveRequest(id)}
      decide={(body) => decide({params, body})}
      cancel={() => cancel({params})}
      onDecided={onDecided}
      heading={(request) => request.leaveTypeName}
      rows={(request) => <LeaveRows request={request} />}>
      {({startDate, attachmentMime: mime}) =>
        mime && (
          <ActionButton
            variant="secondary"
            icon={mdiPaperclip}
            label={t('leave.openAttachment')}
            work={() => openAttachment(startDate, mime)}
          />
        )
      }
    </RequestDetail>
  );
}

function LeaveRows({request}: {request: LeaveRequest}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {employeeId, startDate, endDate} = request;
  const year = yearOf(startDate);
  const left = useBalances({query: {employeeId, year}}).data?.items.find(
    ({leaveTypeId}) => leaveTypeId === request.leaveTypeId,
  );
  return (
    <>
      <ValueRow
        label={t('leave.dates')}
        value={format.dateRange(startDate, endDate)}
      />
      <ValueRow label={t('leave.cost')} value={format.days(request.days)} />
      {left && (
        <ValueRow
          label={t('leave.remaining', {year})}
          value={format.days(left.balance)}
        />
      )}
    </>
  );
}
