import type {Employee, Invite, IssuedInvite} from '@hrms/core';
import {mdiEmailOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from 'components/ActionButton';
import {Notice} from 'components/Notice';
import {savedIf, sendChecked, sendRepeatable} from 'lib/forms/outcome';
import {useFormat} from 'lib/useFormat';
import {readEmployee, useInvite, useRevokeInvite} from 'store/employees';
import {useMailEnabled} from 'store/session/hooks';
import {HandOverSheet} from './HandOver';

interface Props {
  person: Employee;
  invite: Invite;
}

/** Where an invite stands, and what can be done about it (E7). */
export function InviteNotice({person, invite}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const mailEnabled = useMailEnabled();
  const issue = useInvite();
  const revokeInvite = useRevokeInvite();
  const [issued, setIssued] = useState<IssuedInvite>();
  const {id, name, email} = person;
  const {state, expiresAt, error} = invite;

  /** The stored invite, if it is as a write meant to leave it. */
  const findInvite = (wanted: (stored: Invite) => boolean) => () =>
    savedIf(
      readEmployee(id),
      (record) => record.invite && wanted(record.invite),
    );

  const handOver = async () =>
    setIssued(await sendRepeatable(() => issue({params: {id}})));
  const resend = () =>
    sendChecked<unknown>(
      () => issue({params: {id}}),
      findInvite((stored) => (stored.expiresAt ?? '') > (expiresAt ?? '')),
    );
  const revoke = () =>
    sendChecked<unknown>(
      () => revokeInvite({params: {id}}),
      findInvite((stored) => stored.state === 'revoked'),
    );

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
          <ActionButton
            variant="link"
            label={t(
              until ? 'employees.invite.resend' : 'employees.invite.send',
            )}
            work={resend}
            done={t('employees.invite.sending', {email})}
          />
        )}
        <ActionButton
          variant="link"
          label={t('employees.invite.handOver')}
          work={handOver}
        />
        {until && (
          <ActionButton
            variant="link"
            label={t('employees.invite.revoke')}
            ask={{
              title: t('employees.invite.revokeTitle'),
              message: t('employees.invite.revokeMessage', {name}),
              confirmLabel: t('employees.invite.revoke'),
              danger: true,
            }}
            work={revoke}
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
