import type {RequestStatus} from '@hrms/core';
import {useTranslation} from 'react-i18next';
import type {Tone} from 'theme/theme';
import {StatusChip} from '../StatusChip';

export const requestTones: Record<RequestStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

export function RequestChip({status}: {status: RequestStatus}) {
  const {t} = useTranslation();
  return (
    <StatusChip
      tone={requestTones[status]}
      label={t(`approvals.status.${status}`)}
    />
  );
}
