import {utcDate} from '../calendar/dates';
import {
  type WorkCalendar,
  hoursOn,
  isEmployedOn,
  isWorkDay,
  workDateAt,
} from '../calendar/work-calendar';
import {localDate} from '../calendar/zones';
import type {AttendanceDay, DayStatus} from '../contract/attendance-records';
import {
  FULL_DAY_MIN,
  type WorkDay,
  approvalOfDay,
  flagsOfDay,
  isIncomplete,
} from './work-day';

const HALF_DAY_MIN = 240;

/** A person's calendar at an instant, worked out once for any number of dates. */
export interface CalendarAtInstant {
  calendar: WorkCalendar;
  now: number;
  /** The work date that is running. */
  today: string;
  /** The day that they first accepted an invite (E10). */
  trackedFrom: string | null;
}

function trackedFrom(calendar: WorkCalendar) {
  const {acceptedAt} = calendar.person;
  return acceptedAt === null
    ? null
    : localDate(acceptedAt, hoursOn(calendar, utcDate(acceptedAt)).timeZone);
}

export const calendarAt = (
  calendar: WorkCalendar,
  now: number,
): CalendarAtInstant => ({
  calendar,
  now,
  today: workDateAt(calendar, now),
  trackedFrom: trackedFrom(calendar),
});

/** What is on record for one person and date. */
export interface DateFacts {
  date: string;
  day: WorkDay | undefined;
  holiday: {name: string} | undefined;
  /** Approved leave: 1 day, or 0.5. */
  leave: {leaveTypeId: string; name: string; amount: number} | undefined;
}

export type JudgedDate = Pick<
  AttendanceDay,
  | 'date'
  | 'workedMin'
  | 'status'
  | 'employed'
  | 'tracked'
  | 'flags'
  | 'note'
  | 'leaveDays'
  | 'approval'
>;

function statusFromHours(day: WorkDay, now: number): DayStatus | null {
  if (isIncomplete(day, now)) return 'incomplete';
  if (now < day.closesAt && now < day.endsAt) return null;
  const {workedMin} = day.tally;
  if (workedMin >= FULL_DAY_MIN) return 'present';
  return workedMin >= HALF_DAY_MIN ? 'half_day' : 'absent';
}

/** A holiday outranks a weekend, which outranks leave, which outranks the hours worked (P9). */
function statusOf(
  {calendar, now, today}: CalendarAtInstant,
  {date, day, holiday, leave}: DateFacts,
  tracked: boolean,
): DayStatus | null {
  if (holiday) return 'holiday';
  if (!isWorkDay(calendar, date)) return 'weekend';
  if (leave) return 'leave';
  if (day) return statusFromHours(day, now);
  return tracked && date < today ? 'absent' : null;
}

/** What a date means for a person: in their month, the timesheet and approvals. */
export function judgeDate(
  view: CalendarAtInstant,
  facts: DateFacts,
): JudgedDate {
  const {date, day, holiday, leave} = facts;
  const employed = isEmployedOn(view.calendar.person, date);
  const accepted = view.trackedFrom !== null && date >= view.trackedFrom;
  const tracked = employed && (accepted || day !== undefined);
  return {
    date,
    workedMin: day?.tally.workedMin ?? 0,
    status: employed ? statusOf(view, facts, tracked) : null,
    employed,
    tracked,
    flags: day ? flagsOfDay(day, view.now) : [],
    note: (employed && (holiday ?? leave)?.name) || null,
    leaveDays: employed && leave ? leave.amount : 0,
    approval: day ? approvalOfDay(day, view.now) : null,
  };
}
