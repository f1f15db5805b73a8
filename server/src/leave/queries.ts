import type {LeaveDay, Period} from '@hrms/core';
import {sql} from 'kysely';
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

/*
 * The states below are literals. With a bound value, SQLite would use no partial
 * index, or plan the statement anew on every run.
 */

export const approvedLeave = (db: Db) =>
  db
    .from('leaveDays')
    .select(['leaveDays.employeeId', 'leaveDays.date', 'leaveTypeId', 'amount'])
    .select(({selectFrom}) =>
      selectFrom('leaveTypes')
        .select('name')
        .whereRef('leaveTypes.orgId', '=', 'leaveDays.orgId')
        .whereRef('leaveTypes.id', '=', 'leaveDays.leaveTypeId')
        .$asScalar()
        .as('name'),
    )
    .where('approved', '=', sql.lit(1 as const));

export const pendingLeaveDays = (db: Db) =>
  db.from('leaveDays').where('approved', '=', sql.lit(0 as const));

/** As a column of `employees`: their dates of approved leave in a period, as one text. */
export const leaveDatesIn = ({from, to}: Period) =>
  sql<string>`coalesce((select string_agg(date, ' ') from "leaveDays"
    where "orgId" = employees."orgId" and "employeeId" = employees.id
      and date between ${from} and ${to} and approved = 1), '')`;
