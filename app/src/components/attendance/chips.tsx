import type {AttendanceDay, DayFlag, Today} from '@hrms/core';
import {mdiFlagOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {useFormat} from 'lib/useFormat';
import {StatusChip} from '../StatusChip';
import {presenceLooks, statusLooks} from './looks';

export function FlagChips({flags}: {flags: DayFlag[]}) {
  const {t} = useTranslation();
  return flags.map((flag) => (
    <StatusChip
      key={flag}
      tone="warning"
      icon={mdiFlagOutline}
      label={t(`attendance.flag.${flag}`)}
    />
  ));
}

/** A day's status, and the flags that say more than it does. */
export function DayChips({day}: {day: AttendanceDay}) {
  const {t} = useTranslation();
  const {status, flags} = day;
  return (
    <>
      {status && (
        <StatusChip
          {...statusLooks[status]}
          label={t(`attendance.status.${status}`)}
        />
      )}
      {!status && day.punches.length > 0 && (
        <StatusChip label={t('attendance.stillOpen')} />
      )}
      <FlagChips flags={flags.filter((flag) => flag !== status)} />
    </>
  );
}

/** "Not punched", "In since 09:00" or "Out". */
export function PresenceChip(props: Pick<Today, 'state' | 'since'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const {state, since} = props;
  return (
    <StatusChip
      {...presenceLooks[state]}
      label={
        state === 'in' && since
          ? t('attendance.inSince', {time: format.time(since)})
          : t(`attendance.presence.${state}`)
      }
    />
  );
}
