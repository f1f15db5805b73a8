import {type Decision, workDateAt} from '@hrms/core';
import {uniq, without} from 'es-toolkit';
import {notify} from '../notifications';
import {lockForChange} from '../platform/access';
import type {Context, WriteContext} from '../platform/context';
import {createOnce} from '../platform/create-once';
import type {RequestRow} from '../platform/database/tables/leave';
import {emit} from '../platform/events';
import {newId} from '../platform/ids';
import {type Person, calendarOf, findPerson} from '../platform/people';
import {Refusal, found} from '../platform/refusal';
import type {NamedRow, RequestKind} from './kind';
import {PENDING} from './pending';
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

/**
 * Tells the manager of a request that was just stored, and the admins if the manager
 * is away (R1). Its owner is told when someone else made it for them.
 */
async function announceRequest<Row extends NamedRow>(
  context: WriteContext,
  kind: RequestKind<Row>,
  owner: Person,
  row: Row,
) {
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
  announceToDeciders(context, owner, row.id);
}

/** The columns that every kind of request starts with. */
export type NewRequest = Pick<
  RequestRow,
  'id' | 'serial' | 'employeeId' | 'requestedBy' | 'status' | 'createdAt'
>;

/** Sends a request, for oneself or as an admin for anyone. `insert` checks and stores it. */
export async function sendRequest<
  Row extends NamedRow,
  Reply extends Record<keyof Body | 'employeeId', unknown>,
  Body extends {id?: string | undefined; employeeId?: string | undefined},
>(
  context: WriteContext,
  kind: RequestKind<Row, Reply>,
  body: Body,
  insert: (owner: Person, request: NewRequest) => Promise<void>,
) {
  const {db, me, now} = context;
  const owner = await lockForChange(context, 'request.make', body);
  const people = {employeeId: owner.id, requestedBy: me.id};
  return createOnce<Body, Reply>(context, {
    sent: {...body, employeeId: owner.id},
    async find(id) {
      const row = await findRequest(db, kind, id);
      return row && kind.describe(context, row);
    },
    async create(id) {
      const start = {id, serial: newId(), createdAt: now, ...people};
      await insert(owner, {...start, status: 'pending'});
      const row = found(await findRequest(db, kind, id));
      await announceRequest(context, kind, owner, row);
      return kind.describe(context, row);
    },
  });
}

export const CANCELLED = {status: 'cancelled', comment: null} as const;
export type Closing = Decision | typeof CANCELLED;

/**
 * Decides or cancels a request, and leaves its owner locked. Only a pending
 * one changes, so of two racing calls the second is refused (R2).
 */
export async function closeRequest<Row extends NamedRow>(
  context: WriteContext,
  kind: RequestKind<Row>,
  id: string,
  {status, comment = null}: Closing,
) {
  const {db, me, now} = context;
  const read = async () => found(await findRequest(db, kind, id));
  const action = status === 'cancelled' ? 'request.cancel' : 'request.decide';
  const owner = await lockForChange(context, action, await read());
  const {numUpdatedRows} = await db
    .update(kind.table)
    .set({status, comment, decidedBy: me.id, decidedAt: now})
    .where('id', '=', id)
    .where(PENDING)
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) throw new Refusal(409, 'not_pending');
  const row = await read();
  if (status !== 'cancelled') {
    const told = without(uniq([owner.id, row.requestedBy]), me.id);
    await notify(context, told.map(noticeOf(kind, row, status)));
  }
  announceToDeciders(context, owner, id);
  return {owner, row};
}
