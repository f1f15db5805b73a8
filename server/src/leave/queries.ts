import type {LeaveDay} from '@hrms/core';
import type {Db, NewRow} from '../platform/database/scope';
import {flag} from '../platform/database/tables/columns';
import type {LeaveRequestRow} from '../platform/database/tables/leave';

/**
 * The pending and approved requests: those that hold days. Written as "not in",
 * so that SQLite picks the index of the person, not that of the status.
 */
export const standingRequests = (db: Db) =>
  db
    .from('leaveRequests')
    .where('leaveRequests.status', 'not in', ['rejected', 'cancelled']);

export const dayRows = (
  request: Pick<
    LeaveRequestRow,
    'id' | 'employeeId' | 'leaveTypeId' | 'status'
  >,
  days: LeaveDay[],
): NewRow<'leaveDays'>[] =>
  days.map((day) => ({
    ...day,
    employeeId: request.employeeId,
    requestId: request.id,
    leaveTypeId: request.leaveTypeId,
    approved: flag(request.status === 'approved'),
  }));
