import {setImmediate} from 'node:timers/promises';
import type {RouteRequest} from '@hrms/core';
import {sql} from 'kysely';
import type {Context} from '../../platform/context';
import {countRows, decodeCursor, encodeCursor} from '../../platform/paging';
import {findPerson} from '../../platform/people';
import {Refusal, found} from '../../platform/refusal';
import {decidesForEveryone} from '../../requests';
import {readDays} from '../days/day-store';
import {dateDescriber, personRefOf} from '../days/describe';
import {decidableDays} from './pending';

const ROWS_PER_COUNT = 20_000;

type DayQuery = ReturnType<typeof decidableDays>;

interface DayKey {
  startedAt: number;
  employeeId: string;
  date: string;
}

const after = (query: DayQuery, {startedAt, employeeId, date}: DayKey) =>
  query.where(
    sql<boolean>`("startedAt", "employeeId", date) > (${startedAt}, ${employeeId}, ${date})`,
  );

const inOrder = (query: DayQuery) =>
  query.selectAll().orderBy('startedAt').orderBy('employeeId').orderBy('date');

const cursorOf = ({startedAt, employeeId, date}: DayKey) =>
  encodeCursor([`${startedAt}`, employeeId, date]);

function keyIn(cursor: string): DayKey {
  const [startedAt = '', employeeId = '', date = ''] = decodeCursor(cursor, 3);
  if (!/^\d{1,15}$/.test(startedAt)) {
    throw new Refusal(422, 'bad_cursor', {field: 'cursor'});
  }
  return {startedAt: Number(startedAt), employeeId, date};
}

/** A whole workforce can have a million days waiting, so they are counted in parts. */
async function countInParts(query: DayQuery) {
  let rest = query;
  for (let counted = 0; ; counted += ROWS_PER_COUNT) {
    const edge = await inOrder(rest)
      .limit(1)
      .offset(ROWS_PER_COUNT - 1)
      .executeTakeFirst();
    if (!edge) return counted + (await countRows(rest));
    rest = after(query, edge);
    await setImmediate();
  }
}

async function describePending(context: Context, {employeeId, date}: DayKey) {
  const owner = found(await findPerson(context.db, employeeId));
  const dates = {employeeId, from: date, to: date};
  const days = await readDays(context.db, dates);
  const describe = await dateDescriber(context, owner, date);
  return {...describe(days), employee: personRefOf(owner)};
}

/** The days that the caller may decide, those that began first at the top. */
export async function listPendingDays(
  context: Context,
  {managerId, limit, cursor}: RouteRequest<'listPendingDays'>['query'],
) {
  const {db, me, now} = context;
  const query = decidableDays(db, me, now, managerId);
  const rows = await inOrder(cursor ? after(query, keyIn(cursor)) : query)
    .limit(limit + 1)
    .execute();
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const nextCursor = last ? cursorOf(last) : null;

  const shown = rows.slice(0, limit);
  const items = await Promise.all(
    shown.map((day) => describePending(context, day)),
  );
  if (cursor) return {items, nextCursor};
  const everyone = decidesForEveryone(me, managerId);
  const total = await (everyone ? countInParts(query) : countRows(query));
  return {items, nextCursor, total};
}
