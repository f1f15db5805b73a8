import {setImmediate} from 'node:timers/promises';
import type {PendingDay, RouteRequest} from '@hrms/core';
import {sql} from 'kysely';
import type {Context} from '../platform/context';
import {countRows, decodeCursor, readPage} from '../platform/paging';
import {type Person, findPerson} from '../platform/people';
import {Refusal, found} from '../platform/refusal';
import {readDays} from './day-store';
import {personRefOf} from './describe';
import {dateDescriber} from './history';
import {decidableDays} from './pending';

const ROWS_PER_COUNT = 20_000;
const ORDER = ['closesAt', 'employeeId', 'date'] as const;

type DayQuery = ReturnType<typeof decidableDays>;

const keysOf = (query: DayQuery) => query.select(ORDER);

const byClosing = {
  by: [...ORDER],
  keyOf: (row: {closesAt: number; employeeId: string; date: string}) =>
    ORDER.map((column) => String(row[column])),
};

/** A whole workforce can have a million days waiting, so they are counted in parts. */
async function countInParts(query: DayQuery) {
  let rest = query;
  for (let counted = 0; ; counted += ROWS_PER_COUNT) {
    const edge = await keysOf(rest)
      .orderBy(sql.join(ORDER.map((column) => sql.ref(column))))
      .limit(1)
      .offset(ROWS_PER_COUNT - 1)
      .executeTakeFirst();
    if (!edge) return counted + (await countRows(rest));
    rest = query.where(
      sql<boolean>`("closesAt", "employeeId", date) > (${edge.closesAt}, ${edge.employeeId}, ${edge.date})`,
    );
    await setImmediate();
  }
}

async function describePending(context: Context, owner: Person, date: string) {
  const dates = {employeeId: owner.id, from: date, to: date};
  const days = await readDays(context.db, dates);
  const describe = await dateDescriber(context, owner, date);
  return {...describe(days), employee: personRefOf(owner)};
}

/** The days that the caller may decide, those that closed first at the top. */
export async function listPendingDays(
  context: Context,
  {managerId, ...page}: RouteRequest<'listPendingDays'>['query'],
) {
  const {db, me, now} = context;
  const [closesAt = '0'] = page.cursor ? decodeCursor(page.cursor, 3) : [];
  if (!/^\d{1,15}$/.test(closesAt)) {
    throw new Refusal(422, 'bad_cursor', {field: 'cursor'});
  }
  const query = decidableDays(db, me, now, managerId);
  const {rows, nextCursor} = await readPage(keysOf(query), page, byClosing);

  const items: PendingDay[] = await Promise.all(
    rows.map(async ({employeeId, date}) =>
      describePending(context, found(await findPerson(db, employeeId)), date),
    ),
  );
  if (page.cursor) return {items, nextCursor};
  const everyone = me.role === 'admin' && !managerId;
  const total = await (everyone ? countInParts(query) : countRows(query));
  return {items, nextCursor, total};
}
