import {
  type Decision,
  type NotificationKind,
  type RequestStatus,
  workDateAt,
} from '@hrms/core';
import {notify} from '../notifications';
import {oversees, selfOrAnyAsAdmin} from '../platform/access';
import type {Context, WriteContext} from '../platform/context';
import {emit} from '../platform/events';
import {type Person, calendarOf, findPerson} from '../platform/people';
import {Refusal, found} from '../platform/refusal';

/** A kind of request: how its notices are named, and its owner's table, which has the columns of `RequestRow`. */
export interface RequestKind {
  name: 'correction' | 'leave';
  table: 'corrections' | 'leaveRequests';
}

type RequestRef = {id: string; date: string};

// Both tables have the columns that this file uses.
const tableOf = (kind: RequestKind) => kind.table as 'leaveRequests';

/** R1: the owner's current manager or any admin decides, never the owner. */
export function requireDecider(
  me: Person,
  owner: Pick<Person, 'id' | 'managerId'>,
) {
  if (owner.id === me.id) throw new Refusal(403, 'own_request');
  if (!oversees(me, owner)) throw new Refusal(403, 'forbidden');
}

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
  (kind: NotificationKind, owner: Person, {id, date}: RequestRef) =>
  (employeeId: string) => ({
    employeeId,
    kind,
    refId: id,
    date,
    aboutId: owner.id,
  });

/**
 * Tells the manager of a new request, and the admins if the manager is away (R1).
 * Its owner is told when someone else made it for them.
 */
export async function notifyDeciders(
  context: WriteContext,
  kind: RequestKind,
  owner: Person,
  request: RequestRef,
) {
  const recipients = new Set(owner.managerId ? [owner.managerId] : []);
  if (!(await hasManagerAtHand(context, owner))) {
    const admins = await context.db
      .from('employees')
      .select('id')
      .where('role', '=', 'admin')
      .where('status', '=', 'active')
      .execute();
    for (const {id} of admins) recipients.add(id);
  }
  recipients.delete(owner.id);
  const notice = noticeOf(`${kind.name}_requested`, owner, request);
  await notify(context, [
    ...[...recipients].map((id) => ({...notice(id), actorName: owner.name})),
    ...(owner.id === context.me.id ? [] : [notice(owner.id)]),
  ]);
  announceToDeciders(context, owner, request.id);
}

async function lockOwner({db}: WriteContext, kind: RequestKind, id: string) {
  const {employeeId} = found(
    await db
      .from(tableOf(kind))
      .select('employeeId')
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  await db.lockOrganisation('shared');
  await db.lockEmployee(employeeId);
  return found(await findPerson(db, employeeId));
}

/** R2: only a pending request changes, so of two racing calls the second is refused. */
async function close(
  context: WriteContext,
  kind: RequestKind,
  id: string,
  status: RequestStatus,
  comment?: string | null,
) {
  const {db, me, now} = context;
  const closed = await db
    .update(tableOf(kind))
    .set({status, comment: comment ?? null, decidedBy: me.id, decidedAt: now})
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .returning('requestedBy')
    .executeTakeFirst();
  if (!closed) throw new Refusal(409, 'not_pending');
  return closed;
}

/** Decides a request and tells its owner and its sender. The owner stays locked. */
export async function decideRequest(
  context: WriteContext,
  kind: RequestKind,
  request: RequestRef,
  {status, comment}: Decision,
) {
  const owner = await lockOwner(context, kind, request.id);
  requireDecider(context.me, owner);
  const {requestedBy} = await close(context, kind, request.id, status, comment);
  const told = new Set([owner.id, requestedBy]);
  told.delete(context.me.id);
  await notify(
    context,
    [...told].map(noticeOf(`${kind.name}_${status}`, owner, request)),
  );
  announceToDeciders(context, owner, request.id);
  return owner;
}

/** The owner withdraws a request, or an admin one that they made for someone. */
export async function cancelRequest(
  context: WriteContext,
  kind: RequestKind,
  id: string,
) {
  const {db, me} = context;
  const owner = await lockOwner(context, kind, id);
  await selfOrAnyAsAdmin(context, owner.id);
  const {requestedBy} = await db
    .from(tableOf(kind))
    .select('requestedBy')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (me.id !== owner.id && me.id !== requestedBy)
    throw new Refusal(403, 'forbidden');
  await close(context, kind, id, 'cancelled');
  announceToDeciders(context, owner, id);
  return owner;
}
