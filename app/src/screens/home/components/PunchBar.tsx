import type {PunchType, Today} from '@hrms/core';
import {mdiClockEditOutline, mdiLogin, mdiLogout} from '@mdi/js';
import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {Text} from 'components/Text';
import {useDebounced} from 'lib/useDebounced';
import {useFormat} from 'lib/useFormat';
import {useAppNavigation} from 'navigation/routes';
import {useTranslation} from 'react-i18next';
import type {Punching} from 'store/punch';
import {PunchResult} from './PunchResult';

/** A tap this soon after the button has changed was meant for what it said before. */
const SETTLE_MS = 1500;

export function PunchBar(props: Punching & {today: Today}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {today, progress, outcome, punch} = props;
  const stage = `${today.state} ${today.since}`;
  const settling = useDebounced(stage, SETTLE_MS) !== stage;
  const next = today.state === 'in' ? 'out' : 'in';

  const punchButton = (type: PunchType) => ({
    busy: progress?.type === type,
    disabled: progress ? progress.type !== type : settling,
    onPress: () => punch(type),
  });

  if (today.blocked) {
    return <Blocked reason={today.blocked} date={today.date} />;
  }
  return (
    <>
      {outcome && <PunchResult outcome={outcome} today={today} />}
      {progress && (
        <Text color="muted" align="center" aria-live="polite">
          {t(`home.step.${progress.step}`)}
        </Text>
      )}
      {today.canStartNewDay && (
        <>
          <Text color="muted" align="center">
            {t('home.stillIn', {day: format.day(today.date)})}
          </Text>
          <Button
            variant="secondary"
            label={t('home.startNewDay')}
            {...punchButton('in')}
          />
        </>
      )}
      <Button
        icon={next === 'in' ? mdiLogin : mdiLogout}
        label={t(`home.punch.${next}`)}
        {...punchButton(next)}
      />
    </>
  );
}

interface BlockedProps {
  reason: NonNullable<Today['blocked']>;
  date: string;
}

function Blocked({reason, date}: BlockedProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <Notice message={t(`home.blocked.${reason}`)} />
      {reason === 'approved' && (
        <Button
          variant="secondary"
          icon={mdiClockEditOutline}
          label={t('attendance.requestCorrection')}
          onPress={() =>
            navigation.navigate('NewCorrection', {date, type: 'in'})
          }
        />
      )}
    </>
  );
}
