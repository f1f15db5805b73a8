import {DAY_MS, type IssuedInvite, isoInstant} from '@hrms/core';
import type {WriteScope} from '../../platform/context';
import {linkTo, mintCode, voidCodes} from './codes';
import {queueMail} from './mail-queue';

const INVITE_MS = 7 * DAY_MS;

export interface Invitee {
  id: string;
  email: string;
}

/** The columns of a record whose invite is made now. */
export const inviteColumns = ({services, now}: WriteScope) =>
  ({
    inviteState: services.mailEnabled ? 'queued' : 'not_sent',
    inviteError: null,
    inviteExpiresAt: now + INVITE_MS,
  }) as const;

/** Queues invites for records that hold `inviteColumns` and no older code. */
export const mailInvites = (scope: WriteScope, people: Invitee[]) =>
  queueMail(
    scope,
    people.map(({id, email}) => ({
      employeeId: id,
      recipient: email,
      kind: 'invite',
      expiresAt: scope.now + INVITE_MS,
    })),
  );

/** Voids the invite before, mails a new one, and gives its code to hand over (E7). */
export async function issueInvite(
  scope: WriteScope,
  {id, email}: Invitee,
  kind: 'invite' | 'access_reset' = 'invite',
): Promise<IssuedInvite> {
  const {db, services} = scope;
  const columns = inviteColumns(scope);
  const expiresAt = columns.inviteExpiresAt;
  await voidCodes(db, [id]);
  await db.update('employees').set(columns).where('id', '=', id).execute();
  const code = await mintCode(
    db,
    {kind: 'invite', employeeId: id, expiresAt},
    scope.me?.id,
  );
  await queueMail(scope, [
    {employeeId: id, recipient: email, kind, expiresAt, code},
  ]);
  return {
    code,
    link: linkTo(services.origin, 'invite', code),
    expiresAt: isoInstant(expiresAt),
  };
}
