import {memoize} from 'es-toolkit';
import type {Schedule} from '../contract/fields';
import {addDays, utcDate, weekdayOf} from './dates';
import {instantAt} from './zones';

/** A setting changed at the instant `at`, which holds from the date `from`. */
export interface Change<Value> {
  at: number;
  from: string;
  value: Value;
}

export interface WorkingHours extends Schedule {
  timeZone: string;
}

/** What an organisation started with, and each change since, oldest first. */
export interface HoursHistory {
  initial: WorkingHours;
  changes: Change<WorkingHours>[];
}

export interface Period {
  from: string;
  to: string;
}

/** The part of an employee record that decides what each date means for them. */
export interface Employment {
  joinDate: string;
  lastDay: string | null;
  /** Periods of employment before a rehire. */
  pastPeriods: Period[];
  /** When they first accepted an invite. */
  acceptedAt: number | null;
  /** When a correction gave them their first day, if that came before. */
  correctedAt: number | null;
  /** Their own schedules, oldest first; null returns to the organisation's. */
  schedules: Change<Schedule | null>[];
}

export interface WorkCalendar {
  hours: HoursHistory;
  person: Employment;
}

/** When a person got their first tracked day. */
export const trackedAt = (person: Employment) =>
  person.correctedAt ?? person.acceptedAt;

/** A change holds from its date, or at once for someone not yet tracked (P13). */
function inForce<Value>(
  changes: Change<Value>[],
  date: string,
  tracked: number | null,
) {
  let value: Value | undefined;
  for (const change of changes) {
    if (change.from <= date || tracked === null || tracked > change.at) {
      value = change.value;
    }
  }
  return value;
}

/** The time zone, work days and shift that apply to a person on a date. */
export function hoursOn(
  {hours, person}: WorkCalendar,
  date: string,
): WorkingHours {
  const tracked = trackedAt(person);
  const shared = inForce(hours.changes, date, tracked) ?? hours.initial;
  const own = inForce(person.schedules, date, tracked);
  return own ? {...own, timeZone: shared.timeZone} : shared;
}

export const hasChangedZone = ({initial, changes}: HoursHistory) =>
  changes.some(({value}) => value.timeZone !== initial.timeZone);

export const isOvernight = ({shiftStart, shiftEnd}: Schedule) =>
  shiftEnd < shiftStart;

export const isWorkDay = (calendar: WorkCalendar, date: string) =>
  hoursOn(calendar, date).workDays.includes(weekdayOf(date));

/** Kept, since every call asks for the same few, and a zone is slow to search. */
const nextDayAt = memoize((timeZone: string) =>
  memoize((time: string) =>
    memoize((date: string) => instantAt(addDays(date, 1), time, timeZone)),
  ),
);

/** A work date ends at local midnight, or when its overnight shift does. */
export function endOfWorkDate(calendar: WorkCalendar, date: string): number {
  const hours = hoursOn(calendar, date);
  const time = isOvernight(hours) ? hours.shiftEnd : '00:00';
  return nextDayAt(hours.timeZone)(time)(date);
}

/** The work date that is running at an instant. */
export function workDateAt(calendar: WorkCalendar, instant: number): string {
  let date = utcDate(instant);
  while (endOfWorkDate(calendar, addDays(date, -1)) > instant) {
    date = addDays(date, -1);
  }
  while (endOfWorkDate(calendar, date) <= instant) date = addDays(date, 1);
  return date;
}

export const isEmployedOn = (person: Employment, date: string) =>
  (date >= person.joinDate &&
    (person.lastDay === null || date <= person.lastDay)) ||
  person.pastPeriods.some(({from, to}) => date >= from && date <= to);

/** Adds a change that holds from the day after `today`. */
export const withChange = <Value>(
  changes: Change<Value>[],
  value: Value,
  {now, today}: {now: number; today: string},
): Change<Value>[] => [...changes, {at: now, from: addDays(today, 1), value}];
