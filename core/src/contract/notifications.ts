import * as z from 'zod';
import {listOf, date, id, instant, paging} from './fields';
import type {RouteTable} from './route';

const notificationKind = z.enum([
  'correction_requested',
  'correction_approved',
  'correction_rejected',
  'leave_requested',
  'leave_approved',
  'leave_rejected',
  'day_approved',
  'day_rejected',
  'payslip_uploaded',
]);
export type NotificationKind = z.infer<typeof notificationKind>;

/** Says only that something on screen is stale; the inbox does not keep it. */
export type ChangeKind =
  | 'punch'
  | 'approvals_changed'
  | 'employee_changed'
  | 'invite_changed'
  | 'organisation_changed'
  | 'holidays_changed'
  | 'leave_changed'
  | 'payslips_changed';

/** What `GET /live` sends, after the client's first message `{accessToken}`. */
export interface LiveMessage {
  /** `ready` comes once, when the token has been accepted. */
  kind: NotificationKind | ChangeKind | 'ready';
  refId: string;
}

/** The close code of a live connection whose token is not, or no longer, good. */
export const LIVE_SIGNED_OUT = 4401;

const notification = z.object({
  id,
  employeeId: id,
  kind: notificationKind,
  refId: id,
  /** Who asked, decided or uploaded. */
  actorName: z.string(),
  /** Whose request it is, where that is not the reader. */
  aboutId: id.nullable(),
  aboutName: z.string().nullable(),
  /** The day that it is about, or the first of them. */
  date,
  /** Where several days were approved at once: the last of them, and how many. */
  lastDate: date.nullable(),
  days: z.int().nullable(),
  read: z.boolean(),
  createdAt: instant,
});
export type Notification = z.infer<typeof notification>;

export const notificationRoutes = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: "The caller's inbox, newest first",
    access: 'signed_in',
    query: z.object(paging),
    reply: listOf(notification).extend({unread: z.int()}),
  },
  readNotifications: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark some as read, or all when `ids` is left out',
    access: 'signed_in',
    body: z.object({ids: z.array(id).max(200).optional()}),
  },
} as const satisfies RouteTable;
