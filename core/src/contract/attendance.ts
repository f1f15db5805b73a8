import * as z from 'zod';
import {
  attendanceDay,
  correctedDay,
  correction,
  monthTotals,
  pendingDay,
  punch,
  punchType,
  teamMember,
  teamState,
  today,
} from './attendance-records';
import {
  byId,
  clockTime,
  countedListOf,
  date,
  filled,
  id,
  instant,
  latitude,
  line,
  listOf,
  longitude,
  month,
  paging,
  paragraph,
  personRef,
  queryFlag,
  repeatable,
  sheetFormat,
} from './fields';
import {approvalsQuery, decision, requestsQuery} from './requests';
import type {RouteTable} from './route';

const newPunch = z
  .object({
    type: punchType,
    lat: latitude.nullish(),
    lng: longitude.nullish(),
    accuracyM: z.number().min(0).max(40_000_000).nullish(),
    mocked: z.boolean().optional(),
    requestId: filled(line(100)).optional(),
    /** On the server's clock. A punch that comes later is not stored (P6). */
    notAfter: instant.optional(),
  })
  .refine(({lat, lng}) => (lat == null) === (lng == null), {
    error: 'half_coordinates',
    path: ['lng'],
  });

const missedPunch = z.object({
  date,
  type: punchType,
  time: clockTime,
  nextDay: z.boolean().optional(),
  employeeId: id.optional(),
});

export const attendanceRoutes = {
  punch: {
    method: 'POST',
    path: '/punches',
    summary: "Punch in or out, on the server's clock",
    access: 'signed_in',
    queue: 'punch',
    thread: 'writer',
    body: newPunch,
    reply: punch.extend({today}),
    status: 201,
  },
  listDays: {
    method: 'GET',
    path: '/attendance-days',
    summary: "Each date of a person's month, with its punches",
    access: 'signed_in',
    query: z.object({month, employeeId: id.optional()}),
    reply: z.object({
      items: z.array(attendanceDay),
      employee: personRef,
      totals: monthTotals,
    }),
  },
  decideDay: {
    method: 'POST',
    path: '/attendance-days/:id/decision',
    summary: 'Approve or reject a closed day',
    access: 'manager',
    params: byId,
    body: decision,
    reply: attendanceDay,
  },
  approveDays: {
    method: 'POST',
    path: '/attendance-days/bulk-approve',
    summary: 'Approve several days, and say which were skipped and why',
    access: 'manager',
    queue: 'bulk',
    body: z.object({ids: z.array(id).min(1).max(1000)}),
    reply: z.object({
      approved: z.array(id),
      skipped: z.array(
        z.object({
          id,
          message: z.string(),
          /** Set where the caller approved it before, as in a call whose reply was lost. */
          approvedByCaller: z.boolean().optional(),
        }),
      ),
    }),
  },
  getUnresolved: {
    method: 'GET',
    path: '/attendance-days/unresolved',
    summary: "What is still open in a month's timesheet",
    access: 'manager',
    query: z.object({month}),
    reply: z.object({
      pendingDays: z.int(),
      rejectedDays: z.int(),
      incompleteDays: z.int(),
      openCorrections: z.int(),
      openLeave: z.int(),
    }),
  },
  exportTimesheet: {
    method: 'GET',
    path: '/attendance-days/export',
    summary: "The month's timesheet; with `detail`, a CSV row per day",
    access: 'manager',
    queue: 'sheet',
    query: z.object({month, format: sheetFormat, detail: queryFlag}),
    reply: 'file',
  },
  listPendingDays: {
    method: 'GET',
    path: '/approvals/attendance',
    summary: 'The closed days that the caller may decide',
    access: 'manager',
    query: approvalsQuery,
    reply: countedListOf(pendingDay),
  },
  listTeamToday: {
    method: 'GET',
    path: '/team/today',
    summary: 'Who is in, out, on leave or absent',
    access: 'manager',
    query: approvalsQuery.extend({
      state: teamState.optional(),
      q: line(200).optional(),
    }),
    reply: listOf(teamMember).extend({
      /** On the first page. */
      counts: z.record(teamState, z.int()).optional(),
    }),
  },
  listPunches: {
    method: 'GET',
    path: '/punches',
    summary: "A person's punches, newest first",
    access: 'signed_in',
    query: z.object({...paging, employeeId: id.optional()}),
    reply: listOf(punch),
  },
} as const satisfies RouteTable;

export const correctionRoutes = {
  listCorrections: {
    method: 'GET',
    path: '/corrections',
    summary: "A person's correction requests, newest first",
    access: 'signed_in',
    query: requestsQuery,
    reply: listOf(correction),
  },
  previewCorrection: {
    method: 'POST',
    path: '/corrections/preview',
    summary: 'The day as a correction would leave it, or why it is refused',
    access: 'signed_in',
    queue: 'read',
    body: missedPunch,
    reply: correctedDay.extend(
      correction.pick({nextDay: true, at: true}).shape,
    ),
  },
  requestCorrection: {
    method: 'POST',
    path: '/corrections',
    summary: 'Ask for a missed punch to be added',
    access: 'signed_in',
    body: missedPunch.extend({...repeatable, reason: filled(paragraph(1000))}),
    reply: correction,
    status: 201,
  },
  getCorrection: {
    method: 'GET',
    path: '/corrections/:id',
    summary: 'A correction request, with its day before and after',
    access: 'signed_in',
    params: byId,
    reply: correction.extend(correctedDay.shape),
  },
  decideCorrection: {
    method: 'POST',
    path: '/corrections/:id/decision',
    summary: 'Approve or reject a correction',
    access: 'manager',
    params: byId,
    body: decision,
    reply: correction,
  },
  cancelCorrection: {
    method: 'POST',
    path: '/corrections/:id/cancel',
    summary: 'Withdraw a pending correction',
    access: 'signed_in',
    params: byId,
    reply: correction,
  },
  listPendingCorrections: {
    method: 'GET',
    path: '/approvals/corrections',
    summary: 'The corrections that the caller may decide',
    access: 'manager',
    query: approvalsQuery,
    reply: countedListOf(correction),
  },
} as const satisfies RouteTable;
