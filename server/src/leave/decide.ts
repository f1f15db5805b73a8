import type {Decision} from '@hrms/core';
import type {WriteContext} from '../platform/context';
import type {Tx} from '../platform/database/scope';
import {cancelRequest, decideRequest} from '../requests';
import {LEAVE} from './queries';
import {readLeave, showLeave} from './read';

/** Gives a request's days back to the balance. */
const freeDays = (db: Tx, employeeId: string, id: string) =>
  db
    .delete('leaveDays')
    .where('employeeId', '=', employeeId)
    .where('requestId', '=', id)
    .execute();

export async function decideLeave(
  context: WriteContext,
  id: string,
  decision: Decision,
) {
  const {db} = context;
  const {startDate: date} = await readLeave(db, id);
  const owner = await decideRequest(context, LEAVE, {id, date}, decision);
  if (decision.status === 'approved') {
    await db
      .update('leaveDays')
      .set({approved: 1})
      .where('employeeId', '=', owner.id)
      .where('requestId', '=', id)
      .execute();
  } else {
    await freeDays(db, owner.id, id);
  }
  return readLeave(db, id);
}

export async function cancelLeave(context: WriteContext, id: string) {
  const {db} = context;
  const owner = await cancelRequest(context, LEAVE, id);
  await freeDays(db, owner.id, id);
  db.publish(owner.id, 'leave_changed', id);
  return showLeave(context, await readLeave(db, id));
}
