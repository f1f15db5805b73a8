import type {PlannedLeave, RouteRequest} from '@hrms/core';
import {attachFile} from '../files/store';
import {selfOrAnyAsAdmin} from '../platform/access';
import type {Context, WriteContext} from '../platform/context';
import {flag} from '../platform/database/tables/columns';
import {newId} from '../platform/ids';
import {readOrganisation} from '../platform/organisations';
import {countRows} from '../platform/paging';
import {findPerson} from '../platform/people';
import {Refusal, found} from '../platform/refusal';
import {notifyDeciders} from '../requests/decide';
import {planLeave} from './plan';
import {dayRows} from './queries';
import {readLeave} from './read';

const MAX_PENDING = 100;

export async function previewLeave(context: Context, leave: PlannedLeave) {
  const owner = await selfOrAnyAsAdmin(context, leave.employeeId);
  const {days, years} = await planLeave(context, owner, leave);
  return {days, years};
}

/** L1: the calendar and the balance hold still, and are read after the locks. */
async function lockAndPlan(context: WriteContext, leave: PlannedLeave) {
  const {db} = context;
  const {id} = await selfOrAnyAsAdmin(context, leave.employeeId);
  await db.lockOrganisation('shared');
  await db.lockEmployee(id);
  const owner = found(await findPerson(db, id));
  const org = await readOrganisation(db);
  return {owner, ...(await planLeave({...context, org}, owner, leave))};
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

export async function requestLeave(
  context: WriteContext,
  {
    reason,
    attachmentFileId = null,
    ...leave
  }: RouteRequest<'requestLeave'>['body'],
) {
  const {db, me, now} = context;
  const {owner, type, charged, days, years} = await lockAndPlan(context, leave);
  if (years.some(({remaining}) => remaining < 0)) {
    throw new Refusal(422, 'not_enough_balance');
  }
  await refuseTooManyPending(context, owner.id);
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
    id: newId(),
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
  await notifyDeciders(context, 'leave', owner, {
    id: request.id,
    date: leave.startDate,
  });
  db.publish(owner.id, 'leave_changed', request.id);
  return readLeave(db, request.id);
}
