import * as z from 'zod';
import {daysBetween} from '../calendar/dates';
import {
  byId,
  countedListOf,
  date,
  guardedEdit,
  guardedQuery,
  id,
  listOf,
  paging,
  paragraph,
  queryFlag,
  queryYear,
  repeatable,
} from './fields';
import {
  holiday,
  holidayFields,
  leaveBalance,
  leaveRequest,
  leaveType,
  leaveTypeFields,
} from './leave-records';
import {approvalsQuery, decision, requestsQuery} from './requests';
import type {RouteTable} from './route';

export const MAX_LEAVE_SPAN_DAYS = 366;

/** These lists are short, and come whole unless a `limit` is given. */
const optionalPaging = {...paging, limit: paging.limit.unwrap().optional()};

const plannedLeave = z
  .object({
    employeeId: id.optional(),
    leaveTypeId: id,
    startDate: date,
    endDate: date,
    halfDay: z.boolean().default(false),
  })
  .refine(({startDate, endDate}) => !(endDate < startDate), {
    error: 'leave_ends_first',
    path: ['endDate'],
  })
  .refine(
    ({startDate, endDate}) =>
      !(daysBetween(startDate, endDate) >= MAX_LEAVE_SPAN_DAYS),
    {error: 'leave_too_long', path: ['endDate']},
  )
  .refine(
    ({startDate, endDate, halfDay}) => !halfDay || startDate === endDate,
    {
      error: 'half_day_one_date',
      path: ['halfDay'],
    },
  );
export type PlannedLeave = z.infer<typeof plannedLeave>;

const leavePreview = z.object({
  days: z.number(),
  /** Each calendar year that is charged (L1). `remaining` may be below zero. */
  years: z.array(
    z.object({year: z.int(), days: z.number(), remaining: z.number()}),
  ),
});

export const leaveRoutes = {
  listLeaveRequests: {
    method: 'GET',
    path: '/leave-requests',
    summary: "A person's leave requests, newest first",
    access: 'signed_in',
    query: requestsQuery,
    reply: listOf(leaveRequest),
  },
  previewLeave: {
    method: 'POST',
    path: '/leave-requests/preview',
    summary: 'The days that a request would cost, and what would remain',
    access: 'signed_in',
    queue: 'read',
    body: plannedLeave,
    reply: leavePreview,
  },
  requestLeave: {
    method: 'POST',
    path: '/leave-requests',
    summary: 'Apply for leave; an admin can apply for anyone',
    access: 'signed_in',
    body: plannedLeave.safeExtend({
      ...repeatable,
      reason: paragraph(1000).default(''),
      attachmentFileId: id.nullish(),
    }),
    reply: leaveRequest,
    status: 201,
  },
  getLeaveRequest: {
    method: 'GET',
    path: '/leave-requests/:id',
    summary: 'A leave request',
    access: 'signed_in',
    params: byId,
    reply: leaveRequest,
  },
  getLeaveAttachment: {
    method: 'GET',
    path: '/leave-requests/:id/attachment',
    summary:
      "A request's attachment, for its owner and those who may decide it",
    access: 'signed_in',
    params: byId,
    reply: 'file',
  },
  decideLeave: {
    method: 'POST',
    path: '/leave-requests/:id/decision',
    summary: 'Approve or reject a leave request',
    access: 'manager',
    params: byId,
    body: decision,
    reply: leaveRequest,
  },
  cancelLeave: {
    method: 'POST',
    path: '/leave-requests/:id/cancel',
    summary: 'Withdraw a pending leave request',
    access: 'signed_in',
    params: byId,
    reply: leaveRequest,
  },
  listPendingLeave: {
    method: 'GET',
    path: '/approvals/leave',
    summary: 'The leave requests that the caller may decide, oldest first',
    access: 'manager',
    query: approvalsQuery,
    reply: countedListOf(leaveRequest),
  },
  listLeaveBalances: {
    method: 'GET',
    path: '/leave-balances',
    summary: "A person's balance of each leave type, by default this year's",
    access: 'signed_in',
    query: z.object({year: queryYear.optional(), employeeId: id.optional()}),
    reply: z.object({items: z.array(leaveBalance)}),
  },

  listLeaveTypes: {
    method: 'GET',
    path: '/leave-types',
    summary: 'Every leave type in use; with `archived`, the archived ones too',
    access: 'signed_in',
    query: z.object({...optionalPaging, archived: queryFlag}),
    reply: listOf(leaveType),
  },
  addLeaveType: {
    method: 'POST',
    path: '/leave-types',
    summary: 'Add a leave type',
    access: 'admin',
    body: leaveTypeFields.extend(repeatable),
    reply: leaveType,
    status: 201,
  },
  getLeaveType: {
    method: 'GET',
    path: '/leave-types/:id',
    summary: 'A leave type, archived or not',
    access: 'signed_in',
    params: byId,
    reply: leaveType,
  },
  updateLeaveType: {
    method: 'PUT',
    path: '/leave-types/:id',
    summary: 'Change a leave type; a new quota holds from this year on',
    access: 'admin',
    params: byId,
    body: leaveTypeFields.extend({
      ...guardedEdit,
      archived: z.boolean().optional(),
    }),
    reply: leaveType,
  },
  removeLeaveType: {
    method: 'DELETE',
    path: '/leave-types/:id',
    summary: 'Delete a leave type, or archive it if it has requests',
    access: 'admin',
    params: byId,
    query: guardedQuery,
  },

  listHolidays: {
    method: 'GET',
    path: '/holidays',
    summary: "All of a year's holidays, by default this year's",
    access: 'signed_in',
    query: z.object({...optionalPaging, year: queryYear.optional()}),
    reply: listOf(holiday),
  },
  addHoliday: {
    method: 'POST',
    path: '/holidays',
    summary: 'Add a holiday, and recount the leave that covers it',
    access: 'admin',
    queue: 'bulk',
    body: holidayFields.extend(repeatable),
    reply: holiday,
    status: 201,
  },
  getHoliday: {
    method: 'GET',
    path: '/holidays/:id',
    summary: 'A holiday',
    access: 'signed_in',
    params: byId,
    reply: holiday,
  },
  updateHoliday: {
    method: 'PUT',
    path: '/holidays/:id',
    summary: 'Change or move a holiday',
    access: 'admin',
    queue: 'bulk',
    params: byId,
    body: holidayFields.extend(guardedEdit),
    reply: holiday,
  },
  removeHoliday: {
    method: 'DELETE',
    path: '/holidays/:id',
    summary: 'Remove a holiday, and recount the leave that covers it',
    access: 'admin',
    queue: 'bulk',
    params: byId,
    query: guardedQuery,
  },
} as const satisfies RouteTable;
