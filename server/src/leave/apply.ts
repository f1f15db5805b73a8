import type {LeaveRequest, PlannedLeave, RouteRequest} from '@hrms/core';
import {attachFile} from '../files';
import {selfOrAnyAsAdmin} from '../platform/access';
import {isUsedUp} from '../platform/allowance';
import type {Context, WriteContext} from '../platform/context';
import {createOnce} from '../platform/create-once';
import {flag} from '../platform/database/tables/columns';
import {newId} from '../platform/ids';
import {readOrganisation} from '../platform/organisations';
import {countRows} from '../platform/paging';
import {type Person, findPerson} from '../platform/people';
import {Refusal, found} from '../platform/refusal';
import {notifyDeciders} from '../requests';
import {planLeave} from './plan';
import {LEAVE, dayRows} from './queries';
import {findLeave, readLeave} from './read';

const MAX_PENDING = 100;
const OWN_REQUESTS = {limit: 1000, days: 365};

type NewLeave = PlannedLeave &
  Pick<LeaveRequest, 'id' | 'reason' | 'attachmentFileId'>;

export async function previewLeave(context: Context, leave: PlannedLeave) {
  const owner = await selfOrAnyAsAdmin(context, leave.employeeId);
  const {days, years} = await planLeave(context, owner, leave);
  return {days, years};
}

/** L1: the calendar and the balance hold still, and are read after the locks. */
async function lockOwner(context: WriteContext, leave: PlannedLeave) {
  const {db} = context;
  const {id} = await selfOrAnyAsAdmin(context, leave.employeeId);
  await db.lockOrganisation('shared');
  await db.lockEmployee(id);
  const owner = found(await findPerson(db, id));
  return {owner, org: await readOrganisation(db)};
}

async function refuseTooManyPending({db}: Context, employeeId: string) {
  const pending = db
    .from('leaveRequests')
    .where('employeeId', '=', employeeId)
    .where('status', '=', 'pending');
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
  const {db, me, now} = context;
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
    serial: newId(),
    employeeId: owner.id,
    requestedBy: me.id,
    halfDay: flag(leave.halfDay),
    days,
    reason,
    attachmentFileId,
    status: 'pending' as const,
    createdAt: now,
  };
  await db.insert('leaveRequests', [request]);
  await db.insert('leaveDays', dayRows(request, charged));
  await notifyDeciders(context, LEAVE, owner, {
    id: request.id,
    date: leave.startDate,
  });
  db.publish(owner.id, 'leave_changed', request.id);
  return readLeave(db, request.id);
}

export async function requestLeave(
  context: WriteContext,
  {attachmentFileId = null, ...body}: RouteRequest<'requestLeave'>['body'],
) {
  const {owner, org} = await lockOwner(context, body);
  const sent = {...body, employeeId: owner.id, attachmentFileId};
  return createOnce(context, {
    sent,
    find: (id) => findLeave(context.db, id),
    create: (id) => insertLeave({...context, org}, owner, {...sent, id}),
  });
}
