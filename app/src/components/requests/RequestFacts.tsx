import type {Correction, LeaveRequest} from '@hrms/core';
import {useTranslation} from 'react-i18next';
import {dotted} from 'lib/dotted';
import {useFormat} from 'lib/useFormat';
import {ValueRow} from '../ValueRow';

/** The rows that every request has: why, who asked, and who decided. */
export function RequestFacts({request}: {request: Correction | LeaveRequest}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {reason, status, decidedByName, decidedAt, comment} = request;
  return (
    <>
      {reason ? (
        <ValueRow label={t('approvals.reason')} value={reason} />
      ) : null}
      <ValueRow
        label={t('approvals.askedBy')}
        value={dotted(
          request.requestedByName,
          format.dateTime(request.createdAt),
        )}
      />
      {status !== 'pending' && decidedByName && decidedAt ? (
        <ValueRow
          label={t(`approvals.closedBy.${status}`)}
          value={dotted(decidedByName, format.dateTime(decidedAt))}
        />
      ) : null}
      {comment ? (
        <ValueRow label={t('approvals.comment')} value={comment} />
      ) : null}
    </>
  );
}
