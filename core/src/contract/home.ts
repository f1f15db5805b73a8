import * as z from 'zod';
import {punchType, today} from './attendance-records';
import {date, id, instant, language, role} from './fields';
import {holiday, leaveBalance} from './leave-records';
import type {RouteTable} from './route';

const home = z.object({
  /** The server's clock, which the app's clocks follow. */
  now: instant,
  timeZone: z.string(),
  organisationName: z.string(),
  me: z.object({id, name: z.string(), role, language}),
  today,
  /** Incomplete days of the last 30 with no correction pending (P14). */
  incompleteDays: z.array(z.object({date, missing: punchType})),
  balances: z.array(leaveBalance),
  nextHoliday: holiday.nullable(),
  /** The caller's own pending leave and correction requests. */
  pendingRequests: z.int(),
  /** The caller is the only admin and has no manager (R1). */
  noApprover: z.boolean(),
  /** What the caller may decide, each counted up to 100. */
  approvals: z.object({
    attendance: z.int(),
    corrections: z.int(),
    leave: z.int(),
  }),
  /** Counted up to 100. */
  unread: z.int(),
  /** For an admin: which first steps are done. */
  setup: z
    .object({people: z.boolean(), office: z.boolean(), leaveTypes: z.boolean()})
    .nullable(),
});
export type Home = z.infer<typeof home>;

export const homeRoutes = {
  getHome: {
    method: 'GET',
    path: '/home',
    summary: 'All of Home in one call',
    access: 'signed_in',
    reply: home,
  },
} as const satisfies RouteTable;
