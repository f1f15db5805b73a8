import type {DayStatus} from '../contract/attendance-records';
import {type DateFacts, type CalendarAtInstant, judgeDate} from './status';

/** P15: one person's month, for payroll. */
export function sumMonth(view: CalendarAtInstant, dates: DateFacts[]) {
  const days: Record<DayStatus | 'untracked', number> = {
    present: 0,
    half_day: 0,
    absent: 0,
    leave: 0,
    holiday: 0,
    weekend: 0,
    incomplete: 0,
    untracked: 0,
  };
  const minutes = {approved: 0, pending: 0, rejected: 0};
  const offDayMinutes = {weekend: 0, holiday: 0};
  const leaveByType = new Map<string, number>();
  let missingPunches = 0;

  for (const facts of dates) {
    const {status, approval, workedMin, leaveDays, flags, employed, tracked} =
      judgeDate(view, facts);
    if (status) days[status] += status === 'leave' ? leaveDays : 1;
    else if (employed && !tracked && facts.date < view.today) days.untracked++;

    // The hours of a day that is still open are not approved yet either.
    minutes[approval ?? 'pending'] += workedMin;
    const offDay = status === 'weekend' || status === 'holiday';
    if (offDay && approval !== 'rejected') offDayMinutes[status] += workedMin;

    if (facts.leave) {
      const type = facts.leave.leaveTypeId;
      leaveByType.set(type, (leaveByType.get(type) ?? 0) + leaveDays);
    }
    if (flags.includes('incomplete')) missingPunches++;
  }
  return {days, minutes, offDayMinutes, leaveByType, missingPunches};
}

export type MonthSums = ReturnType<typeof sumMonth>;
