import {
  type RouteRequest,
  type WorkDay,
  datesBetween,
  monthRange,
  totalsOf,
} from '@hrms/core';
import {requireAccess} from '../../platform/access';
import type {Context} from '../../platform/context';
import {decodeCursor, encodeCursor} from '../../platform/paging';
import type {Person} from '../../platform/people';
import {DAY_COLUMNS, toWorkDay} from './day-row';
import {readDays} from './day-store';
import {dayDescriber, describePunch, personRefOf} from './describe';
import {factFinderFor} from './facts';

export async function listDays(
  context: Context,
  {month, employeeId}: RouteRequest<'listDays'>['query'],
) {
  const person = await requireAccess(context, 'day.read', {employeeId});
  const {from, to} = monthRange(month);
  const dates = {employeeId: person.id, from, to};
  const days = await readDays(context.db, dates);
  const factsOn = await factFinderFor(context, dates);
  const describe = dayDescriber(context, person);
  const items = datesBetween(from, to).map((date) =>
    describe(factsOn(date, days)),
  );
  return {items, employee: personRefOf(person), totals: totalsOf(items)};
}

/** Gives the function that describes one date, as any version of the days has it. */
export async function dateDescriber(
  context: Context,
  person: Person,
  date: string,
) {
  const dates = {employeeId: person.id, from: date, to: date};
  const factsOn = await factFinderFor(context, dates);
  const describe = dayDescriber(context, person);
  return (days: WorkDay[]) => describe(factsOn(date, days));
}

/** Newest first. The cursor is a date, and the last punch given from it. */
export async function listPunches(
  context: Context,
  {employeeId, limit, cursor}: RouteRequest<'listPunches'>['query'],
) {
  const {db, org} = context;
  const {id} = await requireAccess(context, 'day.read', {employeeId});
  const [date = '9', lastId] = cursor ? decodeCursor(cursor, 2) : [];
  // Every row has a punch, so these fill the page and show whether more follow.
  const rows = await db
    .from('days')
    .select(DAY_COLUMNS)
    .where('employeeId', '=', id)
    .where('date', '<=', date)
    .orderBy('date', 'desc')
    .limit(limit + 2)
    .execute();
  const punches = rows
    .map(toWorkDay)
    .flatMap((day) =>
      day.tally.ordered
        .toReversed()
        .map((punch) => describePunch(org.id, id, day, punch)),
    );
  const rest = punches.slice(punches.findIndex((p) => p.id === lastId) + 1);
  const last = rest.length > limit ? rest[limit - 1] : undefined;
  return {
    items: rest.slice(0, limit),
    nextCursor: last ? encodeCursor([last.date, last.id]) : null,
  };
}
