import type {Employee} from '@hrms/core';
import {StatusChip} from 'components/StatusChip';
import {useTranslation} from 'react-i18next';
import type {Tone} from 'theme/theme';

const tones = {
  active: 'success',
  invited: 'info',
  inactive: 'neutral',
  leaving: 'warning',
  uninvited: 'warning',
  expired: 'warning',
  failed: 'danger',
} satisfies Record<string, Tone>;

/** The status, or what about it needs an admin's eye. */
export function standingOf({
  status,
  lastDay,
  invite,
}: Employee): keyof typeof tones {
  if (status === 'inactive') return status;
  if (lastDay) return 'leaving';
  if (!invite) return status;
  if (invite.state === 'failed' || invite.state === 'expired')
    return invite.state;
  return invite.state === 'revoked' || !invite.expiresAt
    ? 'uninvited'
    : 'invited';
}

export function StandingChip({person}: {person: Employee}) {
  const {t} = useTranslation();
  const standing = standingOf(person);
  return (
    <StatusChip
      tone={tones[standing]}
      label={t(`employees.status.${standing}`)}
    />
  );
}
