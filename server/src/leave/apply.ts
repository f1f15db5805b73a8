import type {LeaveRequest, PlannedLeave, RouteRequest} from '@hrms/core';
import {attachFile} from '../files';
import {lockForChange, requireAccess} from '../platform/access';
import {isUsedUp} from '../platform/allowance';
import type {Context, WriteContext} from '../platform/context';
import {createOnce} from '../platform/create-once';
import {flag} from '../platform/database/tables/columns';
import {countRows} from '../platform/paging';
import type {Person} from '../platform/people';
import {Refusal} from '../platform/refusal';
import {
  announceRequest,
  findRequest,
  newRequest,
  pendingRequests,
} from '../requests';
import {planLeave} from './plan';
import {dayRows} from './queries';
import {LEAVE, describeLeave} from './read';

const MAX_PENDING = 100;
const OWN_REQUESTS = {limit: 1000, days: 365};

type NewLeave = PlannedLeave &
  Pick<LeaveRequest, 'id' | 'reason' | 'attachmentFileId'>;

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
  {reason, attachmentFileId, ...leave}: NewLeave,
) {
  const {db, me} = context;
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

  const request = {
    ...leave,
    ...newRequest(context, owner),
    halfDay: flag(leave.halfDay),
    days,
    reason,
    attachmentFileId,
  };
  await db.insert('leaveRequests', [request]);
  await db.insert('leaveDays', dayRows(request, charged));
  db.publish(owner.id, 'leave_changed', request.id);
  return announceRequest(context, LEAVE, owner, request.id);
}

export async function requestLeave(
  context: WriteContext,
  {attachmentFileId = null, ...body}: RouteRequest<'requestLeave'>['body'],
) {
  const owner = await lockForChange(context, 'request.make', body);
  const sent = {...body, employeeId: owner.id, attachmentFileId};
  return createOnce(context, {
    sent,
    async find(id) {
      const row = await findRequest(context.db, LEAVE, id);
      return row && describeLeave(context, row);
    },
    create: (id) => insertLeave(context, owner, {...sent, id}),
  });
}
