import type {Period} from '@hrms/core';
import {groupBy} from 'es-toolkit';
import {
  type Expression,
  type SelectQueryBuilder,
  type SqlBool,
  sql,
} from 'kysely';
import {approvedLeave} from '../../leave';
import {overseenBy} from '../../platform/access';
import type {Context} from '../../platform/context';
import type {Schema} from '../../platform/database/schema';
import type {Db} from '../../platform/database/scope';
import {readPages} from '../../platform/paging';
import {EMPLOYMENT_COLUMNS} from '../../platform/people';
import {DAY_COLUMNS, toWorkDay} from './day-row';

interface NameKey {
  sortKey: string;
  id: string;
}

export const overseenPeople = ({db, me}: Context) =>
  db.from('employees').select(['id', 'sortKey']).where(overseenBy(me));

/** As `overseenPeople`, with what it takes to name them and judge their dates. */
export const overseenStaff = (context: Context) =>
  overseenPeople(context)
    .select(['name', 'code', 'department'])
    .select(EMPLOYMENT_COLUMNS);

export const nameKeyOf = ({sortKey, id}: NameKey) => [sortKey, id];

/** People by name, a batch at a time. Other calls are answered in between. */
export const inBatches = <Row extends NameKey>(
  people: SelectQueryBuilder<Schema, 'employees', Row>,
  limit: number,
  cursor?: string,
) =>
  readPages(
    people,
    {limit, cursor},
    {by: ['sortKey', 'id'], keyOf: (row: Row) => nameKeyOf(row)},
  );

/** The ids go as one value: a parameter for each costs more than reading their rows. */
export function isAmong({store}: Db, column: string, people: {id: string}[]) {
  const ids = people.map(({id}) => id);
  return store.dialect === 'postgres'
    ? sql<SqlBool>`${sql.ref(column)} = any(${ids})`
    : sql<SqlBool>`${sql.ref(column)} in (select value from json_each(${JSON.stringify(ids)}))`;
}

/** For `.where()`: these people's rows in a range of dates. */
export const datedRowsOf = (
  db: Db,
  people: {id: string}[],
  {from, to}: Period,
) =>
  sql<SqlBool>`${isAmong(db, 'employeeId', people)} and date between ${from} and ${to}`;

function byPerson<Row extends {employeeId: string}>(rows: Row[]) {
  const groups = groupBy(rows, (row) => row.employeeId);
  return (id: string) => groups[id] ?? [];
}

/** Gives the function that has each person's days, oldest first. */
export async function readDaysAmong(db: Db, rows: Expression<SqlBool>) {
  const rowsOf = byPerson(
    await db
      .from('days')
      .select(['employeeId', ...DAY_COLUMNS])
      .where(rows)
      .orderBy('employeeId')
      .orderBy('date')
      .execute(),
  );
  return (id: string) => rowsOf(id).map(toWorkDay);
}

/** Gives the function that has each person's approved leave. */
export const readLeaveAmong = async (db: Db, rows: Expression<SqlBool>) =>
  byPerson(await approvedLeave(db).where(rows).execute());
