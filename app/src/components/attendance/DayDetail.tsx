import {likelyMissing, type AttendanceDay} from '@hrms/core';
import {
  mdiCalendarMonthOutline,
  mdiCalendarRemoveOutline,
  mdiClockEditOutline,
} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Screen} from 'layouts/Screen';
import {useFormat} from 'lib/useFormat';
import {useAppNavigation} from 'navigation/routes';
import {readApproval, useDay, useDecideDay} from 'store/attendance';
import {useMe} from 'store/session/hooks';
import {Button} from '../Button';
import {IconButton} from '../IconButton';
import {DecisionBar} from '../requests/DecisionBar';
import {EmptyState} from '../States';
import {DayCorrections} from './DayCorrections';
import {DayFacts} from './DayFacts';

interface Props {
  /** Left out, one's own day. */
  employeeId?: string;
  date: string;
  /** Beside the calendar, where a link to it would lead nowhere. */
  inHistory?: boolean;
  onDecided?: () => void;
}

/** A day, with what its viewer may do: decide it, or ask for a correction. */
export function DayDetail({employeeId, date, inHistory, onDecided}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const me = useMe();
  const navigation = useAppNavigation();
  const decideDay = useDecideDay();
  const {valid, month, day} = useDay(employeeId, date);
  if (!valid) {
    return (
      <Screen title={t('common.menu.History')}>
        <EmptyState
          icon={mdiCalendarRemoveOutline}
          title={t('attendance.day.unknown')}
        />
      </Screen>
    );
  }

  const own = !employeeId || employeeId === me.id;
  const name = month.data?.employee.name ?? '';
  const decision = day?.actions.includes('decide') && (
    <DecisionBar
      name={name}
      read={() => readApproval(day)}
      decide={(body) => decideDay({params: {id: day.id}, body})}
      onDecided={onDecided}
    />
  );
  const correct = day?.actions.includes('correct') && (
    <CorrectButton day={day} own={own} />
  );

  return (
    <Screen
      title={own ? format.day(date) : name}
      actions={
        !own &&
        !inHistory && (
          <IconButton
            icon={mdiCalendarMonthOutline}
            label={t('attendance.history.open')}
            onPress={() =>
              navigation.navigate('History', {
                employeeId,
                month: date.slice(0, 7),
              })
            }
          />
        )
      }
      query={month}
      footer={decision || correct}>
      {() =>
        day && (
          <>
            <DayFacts day={day} />
            <DayCorrections employeeId={employeeId} date={date} />
            {decision && correct}
          </>
        )
      }
    </Screen>
  );
}

function CorrectButton({day, own}: {day: AttendanceDay; own: boolean}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant={own && day.flags.includes('incomplete') ? 'main' : 'secondary'}
      icon={mdiClockEditOutline}
      label={t('attendance.requestCorrection')}
      onPress={() =>
        navigation.navigate('NewCorrection', {
          date: day.date,
          type: likelyMissing(day),
          employeeId: own ? undefined : day.employeeId,
        })
      }
    />
  );
}
