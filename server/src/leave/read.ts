import {
  type FileMime,
  type LeaveRequest,
  type RouteRequest,
  attachmentFileName,
} from '@hrms/core';
import {sql} from 'kysely';
import {readFile} from '../files/store';
import {visiblePerson} from '../platform/access';
import type {Context} from '../platform/context';
import type {Db} from '../platform/database/scope';
import {type PageQuery, countRows, readPage} from '../platform/paging';
import {found} from '../platform/refusal';
import {decidableBy, describeRequest, requestNames} from '../requests/describe';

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
      sql<FileMime | null>`(select mime from files
        where "orgId" = ${db.orgId} and id = "leaveRequests"."attachmentFileId")`.as(
        'attachmentMime',
      ),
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

async function readList(
  query: Requests,
  page: PageQuery,
  direction: 'asc' | 'desc',
) {
  const {rows, nextCursor} = await readPage(query, page, {
    by: ['id'],
    keyOf: ({id}) => [id],
    direction,
  });
  return {items: rows.map(describeLeave), nextCursor};
}

/** With no check of access: for a job that has made its own. */
export const readLeave = async (db: Db, id: string) =>
  describeLeave(
    found(await requests(db).where('id', '=', id).executeTakeFirst()),
  );

/** L4: leave is seen by its owner, their manager and the admins. */
export async function getLeaveRequest(context: Context, id: string) {
  const request = await readLeave(context.db, id);
  await visiblePerson(context, request.employeeId);
  return request;
}

export async function listLeaveRequests(
  context: Context,
  {employeeId, status, ...page}: RouteRequest<'listLeaveRequests'>['query'],
) {
  const {id} = await visiblePerson(context, employeeId);
  const own = requests(context.db).where('employeeId', '=', id);
  return readList(
    status ? own.where('status', '=', status) : own,
    page,
    'desc',
  );
}

export async function listPendingLeave(
  context: Context,
  {managerId, ...page}: RouteRequest<'listPendingLeave'>['query'],
) {
  const pending = requests(context.db)
    .where('status', '=', 'pending')
    .where(decidableBy(context, 'leaveRequests', managerId));
  return {
    ...(await readList(pending, page, 'asc')),
    ...(!page.cursor && {total: await countRows(pending)}),
  };
}

/** F2: an attachment is read through its request, by those who see that. */
export async function downloadAttachment(context: Context, id: string) {
  const {attachmentFileId, startDate} = await getLeaveRequest(context, id);
  const file = await readFile(context.db, found(attachmentFileId));
  return {
    ...file,
    name: attachmentFileName(context.language, startDate, file.mime),
  };
}
