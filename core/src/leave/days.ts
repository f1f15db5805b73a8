import {datesBetween} from '../calendar/dates';
import {type WorkCalendar, isWorkDay} from '../calendar/work-calendar';

export interface LeaveSpan {
  startDate: string;
  endDate: string;
  halfDay: boolean;
}

export interface LeaveDay {
  date: string;
  amount: number;
}

/** A request costs the person's work days in it that are no holiday (L1, L2). */
export const leaveDaysOf = (
  {startDate, endDate, halfDay}: LeaveSpan,
  calendar: WorkCalendar,
  holidays: {has(date: string): boolean},
): LeaveDay[] =>
  datesBetween(startDate, endDate)
    .filter((date) => isWorkDay(calendar, date) && !holidays.has(date))
    .map((date) => ({date, amount: halfDay ? 0.5 : 1}));

export const totalDays = (days: {amount: number}[]) =>
  days.reduce((sum, {amount}) => sum + amount, 0);
