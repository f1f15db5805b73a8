import {setImmediate} from 'node:timers/promises';
import type {WorkDay} from '@hrms/core';
import {groupBy} from 'es-toolkit';
import {type SqlBool, type Expression, sql} from 'kysely';
import type {Context} from '../platform/context';
import type {Db} from '../platform/database/scope';
import {readPage} from '../platform/paging';
import {PERSON_COLUMNS} from '../platform/people';
import {DAY_COLUMNS, toWorkDay} from './day-row';
import {type LeaveOnDate, approvedLeave} from './facts';

/** E13: an admin's whole workforce, or a manager's reports. */
export function overseenPeople({db, me}: Context) {
  const everyone = db
    .from('employees')
    .select(PERSON_COLUMNS)
    .select(['department', 'sortKey']);
  return me.role === 'admin'
    ? everyone
    : everyone.where('managerId', '=', me.id);
}

export type PeopleQuery = ReturnType<typeof overseenPeople>;

export const nameKeyOf = (row: {sortKey: string; id: string}) => [
  row.sortKey,
  row.id,
];

/** People by name, a batch at a time. Other calls are answered in between. */
export async function* inBatches(
  people: PeopleQuery,
  limit: number,
  start?: string,
) {
  let cursor = start;
  do {
    const {rows, nextCursor} = await readPage(
      people,
      {limit, cursor},
      {by: ['sortKey', 'id'], keyOf: (row) => nameKeyOf(row)},
    );
    if (rows.length > 0) yield rows;
    cursor = nextCursor ?? undefined;
    await setImmediate();
  } while (cursor);
}

/** For `.where()`: these people's rows in a range of dates. */
export const datedRowsOf = (
  people: {id: string}[],
  {from, to}: {from: string; to: string},
) =>
  sql<SqlBool>`"employeeId" in (${sql.join(people.map(({id}) => id))})
    and date between ${from} and ${to}`;

/** Gives the function that has each person's days and approved leave. */
export async function readRecords(
  db: Db,
  rows: Expression<SqlBool>,
  wantedDays: Expression<SqlBool> = sql.lit(true),
) {
  const byPerson = <Row extends {employeeId: string}>(found: Row[]) =>
    groupBy(found, (row) => row.employeeId);
  const days = byPerson(
    await db
      .from('days')
      .select(['employeeId', ...DAY_COLUMNS])
      .where(rows)
      .where(wantedDays)
      .orderBy('employeeId')
      .orderBy('date')
      .execute(),
  );
  const leave = byPerson(await approvedLeave(db).where(rows).execute());
  return (id: string): {days: WorkDay[]; leave: LeaveOnDate[]} => ({
    days: days[id]?.map(toWorkDay) ?? [],
    leave: leave[id] ?? [],
  });
}
