import {type LeaveRequest, attachmentFileName} from '@hrms/core';
import {type InferResult, sql} from 'kysely';
import {mimeOf, readFile} from '../files';
import type {Context} from '../platform/context';
import type {Db} from '../platform/database/scope';
import {Refusal, found} from '../platform/refusal';
import {
  type RequestKind,
  describeRequest,
  readRequest,
  requestNames,
} from '../requests';

const select = (db: Db) =>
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

type Row = InferResult<ReturnType<typeof select>>[number];

/** The attachment of a cancelled request is its owner's alone (F3). */
const hidesAttachment = ({me}: Context, {status, employeeId}: Row) =>
  status === 'cancelled' && employeeId !== me.id;

export const LEAVE = {
  name: 'leave',
  table: 'leaveRequests',
  select,
  dateOf: ({startDate}) => startDate,
  describe(context, row): LeaveRequest {
    const hidden = hidesAttachment(context, row);
    return {
      ...describeRequest(context, row),
      leaveTypeId: row.leaveTypeId,
      leaveTypeName: row.leaveTypeName,
      startDate: row.startDate,
      endDate: row.endDate,
      halfDay: row.halfDay === 1,
      days: row.days,
      attachmentFileId: hidden ? null : row.attachmentFileId,
      attachmentMime: hidden ? null : row.attachmentMime,
    };
  },
} satisfies RequestKind<Row>;

export const getLeaveRequest = async (context: Context, id: string) =>
  LEAVE.describe(context, (await readRequest(context, LEAVE, id)).row);

/** An attachment is read through its request, by those who see that (F2). */
export async function downloadAttachment(context: Context, id: string) {
  const {row} = await readRequest(context, LEAVE, id);
  if (hidesAttachment(context, row)) throw new Refusal(403, 'forbidden');
  const file = await readFile(context.db, found(row.attachmentFileId));
  const name = attachmentFileName(context.language, row.startDate, file.mime);
  return {...file, name};
}
