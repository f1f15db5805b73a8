import {
  type RouteRequest,
  datesBetween,
  monthRange,
  totalsOf,
} from '@hrms/core';
import {requireAccess} from '../../platform/access';
import type {Context} from '../../platform/context';
import {decodeCursor, encodeCursor} from '../../platform/paging';
import {DAY_COLUMNS, toWorkDay} from './day-row';
import {readDays} from './day-store';
import {dayDescriber, describePunch, personRefOf} from './describe';

export async function listDays(
  context: Context,
  {month, employeeId}: RouteRequest<'listDays'>['query'],
) {
  const person = await requireAccess(context, 'day.read', {employeeId});
  const {from, to} = monthRange(month);
  const days = await readDays(context.db, {employeeId: person.id, from, to});
  const describe = await dayDescriber(context, person, {from, to});
  const items = datesBetween(from, to).map((date) => describe(days, date));
  return {items, employee: personRefOf(person), totals: totalsOf(items)};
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
