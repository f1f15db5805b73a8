import {
  CLOCK_SLACK_MS,
  DAY_MS,
  LONGEST_BREAK_MS,
  addDays,
  utcDate,
} from '@hrms/core';
import {type SqlBool, sql} from 'kysely';
import type {Scope} from '../../platform/context';
import {datesAround} from '../days/day-store';

/*
 * Columns of `employees` that sort a large team in the database, so that few of
 * its people have to be read. Whoever they can't place is judged on their own.
 */

// Longer than a change of hours waits, and than a date can take punches.
const SETTLING_MS = 7 * DAY_MS;

/** Every work date that can be running, in any zone and on any shift. */
export const possibleTodays = (now: number) => ({
  from: addDays(utcDate(now), -2),
  to: addDays(utcDate(now), 1),
});

/** For `days`: those that can still take a punch, or block one. */
export function isRunning(now: number) {
  const {from, to} = possibleTodays(now);
  return sql<SqlBool>`date between ${datesAround(from).from} and ${datesAround(to).to}
    and ("endsAt" > ${now} or "closesAt" > ${now - LONGEST_BREAK_MS})`;
}

const OWN_ROWS = sql`"orgId" = employees."orgId" and "employeeId" = employees.id`;

/** For `days`: whether a punch is too far ahead to be believed (P23). A packed one has its time second. */
function hasFuturePunch({db, now}: Scope) {
  const punches =
    db.store.dialect === 'postgres'
      ? sql`json_array_elements(punches::json)`
      : sql`json_each(punches)`;
  return sql`exists (select 1 from ${punches}
    where cast(value ->> 1 as bigint) > ${now + CLOCK_SLACK_MS})`;
}

/**
 * What the latest running day says. Until its date ends, `incompleteAt` tells
 * whether an "in" is open, or is 0 where the day starts with an "out".
 */
export const punchedAt = (scope: Scope) =>
  sql<'in' | 'out' | 'unclear' | 'none'>`coalesce((
    select case when "endsAt" <= ${scope.now} or "incompleteAt" = 0
      or ${hasFuturePunch(scope)} then 'unclear'
      when "incompleteAt" is null then 'out' else 'in' end
    from days where ${OWN_ROWS} and ${isRunning(scope.now)}
    order by date desc limit 1), 'none')`;

/**
 * The same for people to whom the dates around now mean the same. Null for
 * someone who is joining or leaving, or has only just come to be tracked.
 */
export function calendarKind(now: number) {
  const since = now - SETTLING_MS;
  return sql<string | null>`case
    when "lastDay" is not null or "joinDate" > ${utcDate(since)} then null
    when "acceptedAt" < ${since} then 'tracked' || schedules
    when "acceptedAt" is null and "correctedAt" is null then 'new' || schedules end`;
}
