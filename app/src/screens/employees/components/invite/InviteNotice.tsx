import type {Employee, Invite, IssuedInvite} from '@hrms/core';
import {mdiEmailOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {useConfirm} from 'components/sheets/ConfirmSheet';
import {useSnackbar} from 'components/Snackbar';
import {sendChecked, sendRepeatable} from 'lib/forms/outcome';
import {useAction} from 'lib/useAction';
import {useFormat} from 'lib/useFormat';
import {readEmployee, useInvite, useRevokeInvite} from 'store/employees';
import {useMailEnabled} from 'store/session/hooks';
import {HandOverSheet} from './HandOver';

/** E7: where an invite stands, and what can be done about it. */
export function InviteNotice({
  person,
  invite,
}: {
  person: Employee;
  invite: Invite;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const tell = useSnackbar();
  const confirm = useConfirm();
  const mailEnabled = useMailEnabled();
  const issue = useInvite();
  const revokeInvite = useRevokeInvite();
  const [issued, setIssued] = useState<IssuedInvite>();
  const {id, name, email} = person;

  /** The stored invite, if it is as a write meant to leave it. */
  const findInvite = (wanted: (stored: Invite) => boolean) => async () => {
    const stored = (await readEmployee(id)).invite;
    return stored && wanted(stored) ? stored : undefined;
  };

  const handOver = useAction(async () =>
    setIssued(await sendRepeatable(() => issue({params: {id}}))),
  );
  const resend = useAction(async () => {
    await sendChecked<unknown>(
      () => issue({params: {id}}),
      findInvite(
        (stored) => (stored.expiresAt ?? '') > (invite.expiresAt ?? ''),
      ),
    );
    tell(t('employees.invite.sending', {email}));
  });
  const revoke = useAction(async () => {
    const yes = await confirm({
      title: t('employees.invite.revokeTitle'),
      message: t('employees.invite.revokeMessage', {name}),
      confirmLabel: t('employees.invite.revoke'),
      danger: true,
    });
    if (!yes) return;
    await sendChecked<unknown>(
      () => revokeInvite({params: {id}}),
      findInvite((stored) => stored.state === 'revoked'),
    );
  });

  const {state, expiresAt, error} = invite;
  const until =
    state !== 'expired' &&
    state !== 'revoked' &&
    expiresAt &&
    format.dateTime(expiresAt);
  const failed = state === 'failed';
  const sentences = [
    failed
      ? t('employees.invite.failed', {reason: error})
      : until
        ? t('employees.invite.open', {until})
        : t('employees.invite.closed', {name}),
    !mailEnabled && t('employees.invite.noMail'),
  ];
  return (
    <>
      <Notice
        tone={failed ? 'danger' : until ? 'info' : 'warning'}
        icon={failed ? undefined : mdiEmailOutline}
        title={t(
          `employees.invite.state.${state === 'not_sent' && until ? 'by_hand' : state}`,
        )}
        message={sentences.filter(Boolean).join(' ')}>
        {mailEnabled && (
          <Button
            variant="link"
            label={t(
              until ? 'employees.invite.resend' : 'employees.invite.send',
            )}
            busy={resend.busy}
            onPress={resend.run}
          />
        )}
        <Button
          variant="link"
          label={t('employees.invite.handOver')}
          busy={handOver.busy}
          onPress={handOver.run}
        />
        {until && (
          <Button
            variant="link"
            label={t('employees.invite.revoke')}
            onPress={revoke.run}
          />
        )}
      </Notice>
      {issued && (
        <HandOverSheet
          person={person}
          invite={issued}
          onClose={() => setIssued(undefined)}
        />
      )}
    </>
  );
}
