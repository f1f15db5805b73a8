import type {LeaveRequest, PlannedLeave, RouteRequest} from '@hrms/core';
import {sql} from 'kysely';
import {attachFile} from '../files';
import {requireAccess} from '../platform/access';
import {isUsedUp} from '../platform/allowance';
import type {Context, WriteContext} from '../platform/context';
import {flag} from '../platform/database/tables/columns';
import {countRows} from '../platform/paging';
import type {Person} from '../platform/people';
import {Refusal} from '../platform/refusal';
import {
  type Closing,
  type NewRequest,
  closeRequest,
  pendingRequests,
  sendRequest,
} from '../requests';
import {planLeave} from './plan';
import {dayRows} from './queries';
import {LEAVE} from './read';

const MAX_PENDING = 100;
const OWN_REQUESTS = {limit: 1000, days: 365};

export async function previewLeave(context: Context, leave: PlannedLeave) {
  const owner = await requireAccess(context, 'request.make', leave);
  const {days, years} = await planLeave(context, owner, leave);
  return {days, years};
}

async function refuseTooManyPending({db}: Context, employeeId: string) {
  const pending = pendingRequests(db, LEAVE).where(
    'employeeId',
    '=',
    employeeId,
  );
  if ((await countRows(pending)) >= MAX_PENDING) {
    throw new Refusal(422, 'too_much_pending_leave', {
      params: {limit: MAX_PENDING},
    });
  }
}

/** A cancelled request is kept, with its notices. An admin can still apply for the person. */
async function refuseEndlessRequests({db, me, now}: Context) {
  const requests = db
    .from('leaveRequests')
    .select('createdAt as at')
    .where('employeeId', '=', me.id)
    .orderBy('serial', 'desc');
  if (await isUsedUp(OWN_REQUESTS, requests, now))
    throw new Refusal(429, 'too_many_leave_requests', {params: OWN_REQUESTS});
}

async function insertLeave(
  context: WriteContext,
  owner: Person,
  leave: NewRequest &
    PlannedLeave &
    Pick<LeaveRequest, 'reason' | 'attachmentFileId'>,
) {
  const {db, me} = context;
  const {attachmentFileId} = leave;
  const {type, charged, days, years} = await planLeave(context, owner, leave);
  if (years.some(({remaining}) => remaining < 0)) {
    throw new Refusal(422, 'not_enough_balance');
  }
  await refuseTooManyPending(context, owner.id);
  if (owner.id === me.id) await refuseEndlessRequests(context);
  if (attachmentFileId) {
    await attachFile(context, attachmentFileId, 'attachmentFileId');
  } else if (type.requiresAttachment) {
    throw new Refusal(422, 'attachment_needed', {
      field: 'attachmentFileId',
      params: {name: type.name},
    });
  }

  await db.insert('leaveRequests', [
    {...leave, days, halfDay: flag(leave.halfDay)},
  ]);
  await db.insert('leaveDays', dayRows(leave, charged));
  db.publish(owner.id, 'leave_changed', leave.id);
}

export function requestLeave(
  context: WriteContext,
  body: RouteRequest<'requestLeave'>['body'],
) {
  const sent = {...body, attachmentFileId: body.attachmentFileId ?? null};
  return sendRequest(context, LEAVE, sent, (owner, request) =>
    insertLeave(context, owner, {...sent, ...request}),
  );
}

/** An approval keeps a request's days, and anything else gives them back to the balance. */
export async function closeLeave(
  context: WriteContext,
  id: string,
  closing: Closing,
) {
  const {db} = context;
  const {owner, row} = await closeRequest(context, LEAVE, id, closing);
  const its = sql<boolean>`"employeeId" = ${owner.id} and "requestId" = ${id}`;
  if (row.status === 'approved')
    await db.update('leaveDays').set({approved: 1}).where(its).execute();
  else await db.delete('leaveDays').where(its).execute();
  // A decision reaches the owner as a notice.
  if (row.status === 'cancelled') db.publish(owner.id, 'leave_changed', id);
  return LEAVE.describe(context, row);
}
