import type {Decision} from '@hrms/core';
import type {WriteContext} from '../platform/context';
import type {Tx} from '../platform/database/scope';
import {cancelRequest, decideRequest} from '../requests';
import {LEAVE} from './read';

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
  const {owner, row} = await decideRequest(context, LEAVE, id, decision);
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
  return LEAVE.describe(context, row);
}

export async function cancelLeave(context: WriteContext, id: string) {
  const {db} = context;
  const request = await cancelRequest(context, LEAVE, id);
  await freeDays(db, request.employeeId, id);
  db.publish(request.employeeId, 'leave_changed', id);
  return request;
}
