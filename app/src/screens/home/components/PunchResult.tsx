import type {Today} from '@hrms/core';
import {useTranslation} from 'react-i18next';
import {usePlaceNotes} from 'components/attendance/usePlaceNotes';
import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {useFormat} from 'lib/useFormat';
import {canOpenSettings, openSettings} from 'services/device/links';
import type {PunchOutcome} from 'store/punch';

/** What became of the last punch, for as long as it is still the news. */
export function PunchResult(props: {outcome: PunchOutcome; today: Today}) {
  const {outcome, today} = props;
  if ('error' in outcome) return <Failed {...outcome} today={today} />;
  return outcome.punch.today.since === today.since ? (
    <Recorded {...outcome} />
  ) : null;
}

function Recorded({punch, noFix}: Extract<PunchOutcome, {punch: unknown}>) {
  const {t} = useTranslation();
  const format = useFormat();
  const notes = usePlaceNotes()(punch).warnings;
  const done = t(`home.punched.${punch.type}`, {time: format.time(punch.at)});
  if (notes.length === 0) return <Notice tone="success" message={done} />;

  const advice = noFix ? [t(`home.noFix.${noFix}`)] : [];
  return (
    <Notice
      tone="warning"
      title={done}
      message={[...notes, ...advice].join('\n')}>
      {noFix === 'blocked' && canOpenSettings && (
        <Button
          variant="secondary"
          label={t('home.openSettings')}
          onPress={openSettings}
        />
      )}
    </Notice>
  );
}

type FailedProps = Extract<PunchOutcome, {error: unknown}> & {today: Today};

function Failed({error, type, before, unconfirmed, today}: FailedProps) {
  const {t} = useTranslation();
  const format = useFormat();
  if (!error.offline && error.code !== 'too_late') {
    return <Notice tone="danger" message={error.message} />;
  }

  if (!today.since || today.since === before.since) {
    return unconfirmed ? (
      <Notice
        tone="danger"
        title={t('home.offline')}
        message={t('home.unconfirmed')}
      />
    ) : (
      <Notice tone="danger" message={t('home.offline')} />
    );
  }
  if (today.state !== type) return null;
  // Only the reply was lost, as the next read of Home has shown (P6).
  return (
    <Notice
      tone="success"
      title={t(`home.punched.${type}`, {time: format.time(today.since)})}
      message={t('home.arrived')}
    />
  );
}
