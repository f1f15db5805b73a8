import * as z from 'zod';
import {clockTime, date, id, instant, personRef} from './fields';
import {requestFields} from './requests';

export const punchType = z.enum(['in', 'out']);
export type PunchType = z.infer<typeof punchType>;

export const punch = z.object({
  id,
  orgId: id,
  employeeId: id,
  type: punchType,
  at: instant,
  /** The work date that it belongs to (P1). */
  date,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  offSite: z.boolean(),
  mocked: z.boolean(),
  lowAccuracy: z.boolean(),
  /** The nearest office when the punch was made, and how far away it was. */
  officeName: z.string().nullable(),
  distanceM: z.number().nullable(),
  source: z.enum(['device', 'correction']),
  /** A correction counts in its place (C3). */
  replaced: z.boolean(),
});
export type Punch = z.infer<typeof punch>;

export const dayStatus = z.enum([
  'present',
  'half_day',
  'absent',
  'leave',
  'holiday',
  'weekend',
  'incomplete',
]);
export type DayStatus = z.infer<typeof dayStatus>;

const dayFlag = z.enum([
  'off_site',
  'low_accuracy',
  'mocked',
  'long',
  'incomplete',
]);
export type DayFlag = z.infer<typeof dayFlag>;

export const attendanceDay = z.object({
  id,
  employeeId: id,
  date,
  /** Whose clocks the day ran on (P13). Left out until the zone is first changed. */
  timeZone: z.string().optional(),
  firstIn: instant.nullable(),
  lastOut: instant.nullable(),
  workedMin: z.int(),
  /** Null while the day is open or to come, and when it is not tracked. */
  status: dayStatus.nullable(),
  employed: z.boolean(),
  tracked: z.boolean(),
  flags: z.array(dayFlag),
  /** The holiday's name, or the leave type's. */
  note: z.string().nullable(),
  leaveDays: z.number(),
  approval: z.enum(['pending', 'approved', 'rejected']).nullable(),
  approvedBy: id.nullable(),
  comment: z.string().nullable(),
  punches: z.array(punch),
  /** What the caller may do with it. */
  actions: z.array(z.enum(['decide', 'correct'])),
});
export type AttendanceDay = z.infer<typeof attendanceDay>;

export const monthTotals = z.object({
  /** Half a day of leave counts a half (P9). */
  days: z.record(dayStatus, z.number()),
  /** The days with a flag that their status does not already show. */
  flaggedDays: z.int(),
  workedMin: z.int(),
});
export type MonthTotals = z.infer<typeof monthTotals>;

export const pendingDay = attendanceDay.extend({employee: personRef});
export type PendingDay = z.infer<typeof pendingDay>;

export const correction = z.object({
  ...requestFields,
  date,
  type: punchType,
  time: clockTime,
  nextDay: z.boolean(),
  at: instant,
});
export type Correction = z.infer<typeof correction>;

/** A day as it is, and as a correction would leave it (C4). */
export const correctedDay = z.object({
  before: attendanceDay,
  after: attendanceDay,
});

export const today = z.object({
  date,
  state: z.enum(['not_punched', 'in', 'out']),
  /** When the last punch was made. */
  since: instant.nullable(),
  /** The closed pairs. The app adds the running one, on the server's clock. */
  workedMin: z.int(),
  flags: z.array(dayFlag),
  /** The open "in" is from a date that has ended, so an "in" works too (P4). */
  canStartNewDay: z.boolean(),
  /** Why an "in" would be refused. */
  blocked: z.enum(['approved', 'not_joined', 'left']).nullable(),
  /** When time alone may next change any of this, so that it should be read again. */
  changesAt: instant,
});
export type Today = z.infer<typeof today>;

export const teamState = z.enum([
  'in',
  'out',
  'on_leave',
  'absent',
  'not_punched',
]);
export type TeamState = z.infer<typeof teamState>;

export const teamMember = personRef.extend({
  department: z.string().nullable(),
  state: teamState,
  date,
  since: instant.nullable(),
  offSite: z.boolean(),
});
export type TeamMember = z.infer<typeof teamMember>;
