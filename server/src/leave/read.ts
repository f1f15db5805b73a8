import {
  type LeaveRequest,
  type RouteRequest,
  attachmentFileName,
} from '@hrms/core';
import {sql} from 'kysely';
import {mimeOf, readFile} from '../files';
import {visiblePerson} from '../platform/access';
import type {Context} from '../platform/context';
import type {Db} from '../platform/database/scope';
import {countRows} from '../platform/paging';
import {Refusal, found} from '../platform/refusal';
import {
  decidableBy,
  describeRequest,
  pageOfRequests,
  requestNames,
} from '../requests';

const requests = (db: Db) =>
  db
    .from('leaveRequests')
    .selectAll()
    .select(requestNames('leaveRequests'))
    .select([
      sql<string>`(select name from "leaveTypes"
        where "orgId" = ${db.orgId} and id = "leaveRequests"."leaveTypeId")`.as(
        'leaveTypeName',
      ),
      mimeOf(db, 'leaveRequests.attachmentFileId').as('attachmentMime'),
    ]);

type Requests = ReturnType<typeof requests>;
type Row = Awaited<ReturnType<Requests['execute']>>[number];

const describeLeave = (row: Row): LeaveRequest => ({
  ...describeRequest(row),
  leaveTypeId: row.leaveTypeId,
  leaveTypeName: row.leaveTypeName,
  startDate: row.startDate,
  endDate: row.endDate,
  halfDay: row.halfDay === 1,
  days: row.days,
  attachmentFileId: row.attachmentFileId,
  attachmentMime: row.attachmentMime,
});

/** With no check of access: for a job that has made its own. */
export async function findLeave(db: Db, id: string) {
  const row = await requests(db).where('id', '=', id).executeTakeFirst();
  return row && describeLeave(row);
}

export const readLeave = async (db: Db, id: string) =>
  found(await findLeave(db, id));

/** The attachment of a cancelled request is its owner's alone (F3). */
const hidesAttachment = ({me}: Context, request: LeaveRequest) =>
  request.status === 'cancelled' && request.employeeId !== me.id;

export const showLeave = (context: Context, request: LeaveRequest) =>
  hidesAttachment(context, request)
    ? {...request, attachmentFileId: null, attachmentMime: null}
    : request;

/** L4: leave is seen by its owner, their manager and the admins. */
export async function getLeaveRequest(context: Context, id: string) {
  const request = await readLeave(context.db, id);
  await visiblePerson(context, request.employeeId);
  return showLeave(context, request);
}

export async function listLeaveRequests(
  context: Context,
  {employeeId, status, ...page}: RouteRequest<'listLeaveRequests'>['query'],
) {
  const {id} = await visiblePerson(context, employeeId);
  const own = requests(context.db).where('employeeId', '=', id);
  return pageOfRequests(
    status ? own.where('status', '=', status) : own,
    page,
    'desc',
    (row) => showLeave(context, describeLeave(row)),
  );
}

export async function listPendingLeave(
  context: Context,
  {managerId, ...page}: RouteRequest<'listPendingLeave'>['query'],
) {
  const {db, me} = context;
  const pending = requests(db)
    .where('status', '=', 'pending')
    .where(decidableBy(context, 'leaveRequests', managerId));
  // One team's ids are found first, or SQLite would pass everyone's in id order.
  const listed =
    me.role === 'admin' && !managerId
      ? pending
      : requests(db).where('id', 'in', pending.clearSelect().select('id'));
  return {
    ...(await pageOfRequests(listed, page, 'asc', describeLeave)),
    ...(!page.cursor && {total: await countRows(pending)}),
  };
}

/** F2: an attachment is read through its request, by those who see that. */
export async function downloadAttachment(context: Context, id: string) {
  const request = await getLeaveRequest(context, id);
  if (hidesAttachment(context, request)) throw new Refusal(403, 'forbidden');
  const {attachmentFileId, startDate} = request;
  const file = await readFile(context.db, found(attachmentFileId));
  return {
    ...file,
    name: attachmentFileName(context.language, startDate, file.mime),
  };
}
