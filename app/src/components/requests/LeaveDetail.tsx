import {
  attachmentFileName,
  yearOf,
  type FileMime,
  type LeaveRequest,
} from '@hrms/core';
import {mdiPaperclip} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {currentLanguage} from 'lib/i18n';
import {useAction} from 'lib/useAction';
import {useFormat} from 'lib/useFormat';
import {download} from 'services/api/client';
import {LONG_TIMEOUT_MS} from 'services/api/http';
import {
  readLeaveRequest,
  useBalances,
  useCancelLeave,
  useDecideLeave,
  useLeaveRequest,
} from 'store/leave';
import {Button} from '../Button';
import {Card} from '../Card';
import {ValueRow} from '../ValueRow';
import {RequestDetail, type DetailProps} from './RequestDetail';
import {RequestFacts} from './RequestFacts';
import {RequestHeading} from './RequestHeading';
import {useDaysText} from './useDaysText';

export function LeaveDetail({id, onDecided}: DetailProps) {
  const {t} = useTranslation();
  const decide = useDecideLeave();
  const cancel = useCancelLeave();
  const params = {id};
  return (
    <RequestDetail
      title={t('leave.request')}
      query={useLeaveRequest({params})}
      read={() => readLeaveRequest(id)}
      decide={(body) => decide({params, body})}
      cancel={() => cancel({params})}
      onDecided={onDecided}>
      {(request) => (
        <>
          <Card flush>
            <Summary request={request} />
            <RequestFacts request={request} />
          </Card>
          {request.attachmentMime && (
            <AttachmentButton request={request} mime={request.attachmentMime} />
          )}
        </>
      )}
    </RequestDetail>
  );
}

function Summary({request}: {request: LeaveRequest}) {
  const {t} = useTranslation();
  const format = useFormat();
  const daysText = useDaysText();
  const {employeeId, startDate, endDate} = request;
  const year = yearOf(startDate);
  const left = useBalances({query: {employeeId, year}}).data?.items.find(
    ({leaveTypeId}) => leaveTypeId === request.leaveTypeId,
  );
  return (
    <>
      <RequestHeading title={request.leaveTypeName} status={request.status} />
      <ValueRow
        label={t('leave.dates')}
        value={format.dateRange(startDate, endDate)}
      />
      <ValueRow label={t('leave.cost')} value={daysText(request.days)} />
      {left && (
        <ValueRow
          label={t('leave.remaining', {year})}
          value={daysText(left.balance)}
        />
      )}
    </>
  );
}

function AttachmentButton({
  request,
  mime,
}: {
  request: LeaveRequest;
  mime: FileMime;
}) {
  const {t} = useTranslation();
  const open = useAction(() =>
    download(
      'getLeaveAttachment',
      {params: {id: request.id}},
      {
        mime,
        fileName: attachmentFileName(
          currentLanguage(),
          request.startDate,
          mime,
        ),
        timeoutMs: LONG_TIMEOUT_MS,
      },
    ),
  );
  return (
    <Button
      variant="secondary"
      icon={mdiPaperclip}
      label={t('leave.openAttachment')}
      busy={open.busy}
      onPress={open.run}
    />
  );
}
