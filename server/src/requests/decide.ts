import {type Decision, type RequestStatus, workDateAt} from '@hrms/core';
import {notify} from '../notifications';
import {lockForChange} from '../platform/access';
import type {Context, WriteContext} from '../platform/context';
import {emit} from '../platform/events';
import {newId} from '../platform/ids';
import {type Person, calendarOf, findPerson} from '../platform/people';
import {Refusal, found} from '../platform/refusal';
import {type NamedRow, type RequestKind, tableOf} from './kind';
import {findRequest} from './read';

/** Makes the approvals of everyone who may decide the owner's items refresh. */
export function announceToDeciders(
  {db}: WriteContext,
  owner: Pick<Person, 'managerId'>,
  refId: string,
) {
  db.publish('admins', 'approvals_changed', refId);
  if (owner.managerId) db.publish(owner.managerId, 'approvals_changed', refId);
}

/** Whether a person has a manager who is at work and can sign in. */
async function hasManagerAtHand(context: Context, {managerId}: Person) {
  const manager = managerId && (await findPerson(context.db, managerId));
  if (!manager || manager.status !== 'active') return false;
  const date = workDateAt(calendarOf(context.org, manager), context.now);
  const away = await emit('person.away?', context, {
    employeeId: manager.id,
    date,
  });
  return !away.includes(true);
}

const noticeOf =
  (kind: RequestKind, row: NamedRow, event: 'requested' | Decision['status']) =>
  (employeeId: string) => ({
    employeeId,
    kind: `${kind.name}_${event}` as const,
    refId: row.id,
    date: kind.dateOf(row),
    aboutId: row.employeeId,
  });

/** The columns that every kind of request starts with. */
export const newRequest = ({me, now}: WriteContext, owner: Person) => ({
  serial: newId(),
  employeeId: owner.id,
  requestedBy: me.id,
  status: 'pending' as const,
  createdAt: now,
});

/**
 * Tells the manager of a request that was just stored, and the admins if the manager
 * is away (R1). Its owner is told when someone else made it for them.
 */
export async function announceRequest<Row extends NamedRow, Reply>(
  context: WriteContext,
  kind: RequestKind<Row, Reply>,
  owner: Person,
  id: string,
) {
  const row = found(await findRequest(context.db, kind, id));
  const recipients = new Set(owner.managerId ? [owner.managerId] : []);
  if (!(await hasManagerAtHand(context, owner))) {
    const admins = await context.db
      .from('employees')
      .select('id')
      .where('role', '=', 'admin')
      .where('status', '=', 'active')
      .execute();
    for (const admin of admins) recipients.add(admin.id);
  }
  recipients.delete(owner.id);
  const notice = noticeOf(kind, row, 'requested');
  await notify(context, [
    ...[...recipients].map((to) => ({...notice(to), actorName: owner.name})),
    ...(owner.id === context.me.id ? [] : [notice(owner.id)]),
  ]);
  announceToDeciders(context, owner, id);
  return kind.describe(context, row);
}

/** Only a pending request changes, so of two racing calls the second is refused (R2). */
async function close<Row extends NamedRow>(
  context: WriteContext,
  kind: RequestKind<Row>,
  id: string,
  {status, comment}: {status: RequestStatus; comment?: Decision['comment']},
) {
  const {db, me, now} = context;
  const owner = await lockForChange(
    context,
    status === 'cancelled' ? 'request.cancel' : 'request.decide',
    found(await findRequest(db, kind, id)),
  );
  const {numUpdatedRows} = await db
    .update(tableOf(kind))
    .set({status, comment: comment ?? null, decidedBy: me.id, decidedAt: now})
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) throw new Refusal(409, 'not_pending');
  return {owner, row: found(await findRequest(db, kind, id))};
}

/** Decides a request and tells its owner and its sender. The owner stays locked. */
export async function decideRequest<Row extends NamedRow>(
  context: WriteContext,
  kind: RequestKind<Row>,
  id: string,
  decision: Decision,
) {
  const {owner, row} = await close(context, kind, id, decision);
  const told = new Set([owner.id, row.requestedBy]);
  told.delete(context.me.id);
  await notify(context, [...told].map(noticeOf(kind, row, decision.status)));
  announceToDeciders(context, owner, id);
  return {owner, row};
}

export async function cancelRequest<Row extends NamedRow, Reply>(
  context: WriteContext,
  kind: RequestKind<Row, Reply>,
  id: string,
) {
  const {owner, row} = await close(context, kind, id, {status: 'cancelled'});
  announceToDeciders(context, owner, id);
  return kind.describe(context, row);
}
