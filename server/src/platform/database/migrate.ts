import {mapValues} from 'es-toolkit';
import {OperatorError} from '../refusal';
import {addGuards} from './migrations/007-guards';
import {firstRelease} from './migrations/released/0.1.0';
import type {Database, Store, Transaction} from './store';

const ofFirstRelease = mapValues(
  firstRelease('sqlite'),
  (_, name) => async (store: Store) => {
    for (const sql of firstRelease(store.dialect)[name])
      await store.execute({sql}, []);
  },
);

/** In order. One that has been released is never changed: add another. */
const MIGRATIONS = {...ofFirstRelease, '007-guards': addGuards};

export const MIGRATION_NAMES = Object.keys(MIGRATIONS);

export async function tableNames({dialect, execute}: Store) {
  const sql = {
    sqlite: "select name from sqlite_schema where type = 'table'",
    postgres:
      'select tablename as name from pg_tables where schemaname = current_schema()',
  }[dialect];
  const {rows} = await execute({sql}, []);
  return (rows as {name: string}[]).map(({name}) => name);
}

/** Refuses a database that has had a migration which this version lacks. */
export async function appliedMigrations(store: Store) {
  if (!(await tableNames(store)).includes('migrations')) return [];
  const rows = await store.kysely
    .selectFrom('migrations')
    .select('name')
    .orderBy('name')
    .execute();
  if (rows.some(({name}) => !MIGRATION_NAMES.includes(name))) {
    throw new OperatorError(
      'This database was written by a newer version of hrms: install that version, or restore a backup made by this one.',
    );
  }
  return rows.map(({name}) => name);
}

/** Applies those of the named migrations that are missing, on one node at a time. */
export async function applyMigrations(
  {store, lock}: Transaction,
  names = MIGRATION_NAMES,
) {
  await lock('migrations');
  const applied = await appliedMigrations(store);
  await store.execute(
    {sql: 'create table if not exists migrations (name text primary key)'},
    [],
  );
  for (const [name, apply] of Object.entries(MIGRATIONS)) {
    if (applied.includes(name) || !names.includes(name)) continue;
    await apply(store);
    await store.kysely.insertInto('migrations').values({name}).execute();
  }
}

/** Brings the database up to date, all or nothing. */
export const migrate = (database: Database) =>
  database.write(applyMigrations, {size: 'huge'});
