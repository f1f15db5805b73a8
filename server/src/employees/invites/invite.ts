import {checkAccessReset, checkInvite} from '@hrms/core';
import {chunk} from 'es-toolkit';
import {isUsedUp} from '../../platform/allowance';
import type {WriteContext, WriteScope} from '../../platform/context';
import {emit} from '../../platform/events';
import {refuse} from '../../platform/objection';
import {Refusal} from '../../platform/refusal';
import {loadWorkforce} from '../records/hierarchy';
import {type Happening, logHistory, timesOf} from '../records/history';
import type {RecordRow} from '../records/record';
import {announce, lockRecord, storeChange} from '../records/store';
import {voidCodes} from './codes';
import {type Invitee, inviteColumns, issueInvite, mailInvites} from './issue';

const INVITES = {limit: 100, days: 1};

const logForEach = (
  scope: WriteScope,
  ids: string[],
  action: Happening['action'],
) =>
  logHistory(
    scope,
    ids.map((employeeId) => ({employeeId, action})),
  );

export async function refuseFlooding(
  {db, now}: WriteScope,
  {id, name}: RecordRow,
) {
  if (await isUsedUp(INVITES, timesOf(db, id, 'invited'), now))
    throw new Refusal(429, 'too_many_invites', {params: {name, ...INVITES}});
}

export async function inviteRecord(scope: WriteScope, record: RecordRow) {
  refuse(checkInvite(record));
  await refuseFlooding(scope, record);
  await logHistory(scope, [{employeeId: record.id, action: 'invited'}]);
  return issueInvite(scope, record);
}

export async function inviteEmployee(context: WriteContext, id: string) {
  const record = await lockRecord(context, id, 'shared');
  announce(context.db, record);
  return inviteRecord(context, record);
}

/** Voids someone's open codes, and the mail that would bring them. */
export async function voidInvite(
  {db}: WriteScope,
  who: string | string[],
  inviteState: 'not_sent' | 'revoked' = 'not_sent',
) {
  const ids = [who].flat();
  await voidCodes(db, ids);
  await db
    .update('employees')
    .set({inviteState, inviteError: null, inviteExpiresAt: null})
    .where('id', 'in', ids)
    .execute();
}

/** Mails invites to a few hundred people at most, who have no open code. */
export async function mailNewInvites(scope: WriteScope, people: Invitee[]) {
  if (people.length === 0 || !scope.services.mailEnabled) return;
  const ids = people.map(({id}) => id);
  await scope.db
    .update('employees')
    .set(inviteColumns(scope))
    .where('id', 'in', ids)
    .execute();
  await mailInvites(scope, people);
  await logForEach(scope, ids, 'invited');
}

/** Whoever saw a code can use it. So it ends with their role, and a new one is mailed (E7). */
export async function replaceInvitesShownTo(
  scope: WriteScope,
  adminId: string,
) {
  const {db, now} = scope;
  const holders = db
    .from('codes')
    .select('employeeId')
    .where('shownTo', '=', adminId)
    .where('expiresAt', '>', now);
  const invitees = await db
    .from('employees')
    .select(['id', 'email'])
    .where('id', 'in', holders)
    .execute();
  for (const people of chunk(invitees, 200)) {
    const ids = people.map(({id}) => id);
    await voidInvite(scope, ids);
    await logForEach(scope, ids, 'invite_revoked');
    await mailNewInvites(scope, people);
  }
}

export async function revokeInvite(context: WriteContext, id: string) {
  const record = await lockRecord(context, id, 'shared');
  refuse(checkInvite(record));
  if (record.inviteState === 'revoked') return;
  await voidInvite(context, id, 'revoked');
  await logHistory(context, [{employeeId: id, action: 'invite_revoked'}]);
  announce(context.db, record);
}

/** Makes an active person invited again (E7). */
export async function resetAccess(context: WriteContext, id: string) {
  const {db, me} = context;
  const record = await lockRecord(context, id);
  refuse(checkAccessReset(await loadWorkforce(db, record), record, me.id));
  await storeChange(context, record, 'access_reset', {
    status: 'invited',
    passwordHash: null,
  });
  await emit('access.withdrawn', context, {employeeId: id});
  announce(db, record);
  return issueInvite(context, record, 'access_reset');
}

/** Mails everyone whose invite was never sent or has expired; not a revoked one. */
export async function inviteWaiting(context: WriteContext) {
  const {db, now, org, services} = context;
  if (!services.mailEnabled) throw new Refusal(409, 'no_mail_server');
  await db.lockOrganisation();
  const waiting = await db
    .update('employees')
    .set(inviteColumns(context))
    .where('status', '=', 'invited')
    .where(({or, eb}) =>
      or([
        eb('inviteState', '=', 'not_sent'),
        eb('inviteExpiresAt', '<=', now),
      ]),
    )
    .returning(['id', 'email'])
    .execute();
  const ids = waiting.map(({id}) => id);
  await voidCodes(db, ids);
  await mailInvites(context, waiting);
  await logForEach(context, ids, 'invited');
  db.publish('admins', 'employee_changed', org.id);
  return {invited: waiting.length};
}
