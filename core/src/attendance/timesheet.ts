import type {MonthTotals} from '../contract/attendance-records';
import {
  type CalendarAtInstant,
  type DateFacts,
  type JudgedDate,
  judgeDate,
} from './status';

/** What a month adds up to, for its person and for the timesheet alike. */
export function totalsOf(dates: JudgedDate[]): MonthTotals {
  const days = {
    present: 0,
    half_day: 0,
    absent: 0,
    leave: 0,
    holiday: 0,
    weekend: 0,
    incomplete: 0,
  };
  const totals = {days, flaggedDays: 0, workedMin: 0};
  for (const {status, leaveDays, flags, workedMin} of dates) {
    if (status) days[status] += status === 'leave' ? leaveDays : 1;
    if (flags.some((flag) => flag !== status)) totals.flaggedDays++;
    totals.workedMin += workedMin;
  }
  return totals;
}

/** One person's month, with all that payroll needs beyond its totals (P15). */
export function sumMonth(view: CalendarAtInstant, dates: DateFacts[]) {
  const minutes = {approved: 0, pending: 0, rejected: 0};
  const offDayMinutes = {weekend: 0, holiday: 0};
  const leaveByType = new Map<string, number>();
  const judged = [];
  let untracked = 0;
  let missingPunches = 0;

  for (const facts of dates) {
    const date = judgeDate(view, facts);
    judged.push(date);
    const {status, approval, workedMin, leaveDays, employed, tracked} = date;
    if (!status && employed && !tracked && facts.date < view.today) untracked++;

    // The hours of a day that is still open are not approved yet either.
    minutes[approval ?? 'pending'] += workedMin;
    const offDay = status === 'weekend' || status === 'holiday';
    if (offDay && approval !== 'rejected') offDayMinutes[status] += workedMin;

    if (facts.leave) {
      const type = facts.leave.leaveTypeId;
      leaveByType.set(type, (leaveByType.get(type) ?? 0) + leaveDays);
    }
    if (date.flags.includes('incomplete')) missingPunches++;
  }
  const days = {...totalsOf(judged).days, untracked};
  return {days, minutes, offDayMinutes, leaveByType, missingPunches};
}

export type MonthSums = ReturnType<typeof sumMonth>;
