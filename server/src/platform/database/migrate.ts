import {OperatorError} from '../refusal';
import {createPeople} from './migrations/001-people';
import {createAccounts} from './migrations/002-accounts';
import {createSearchIndex} from './migrations/003-search';
import {createAttendance} from './migrations/004-attendance';
import {createLeave} from './migrations/005-leave';
import type {Database} from './store';

/** In order. One that has been released is never changed: add another. */
const MIGRATIONS = {
  '001-people': createPeople,
  '002-accounts': createAccounts,
  '003-search': createSearchIndex,
  '004-attendance': createAttendance,
  '005-leave': createLeave,
};

/** Brings the database up to date in one transaction, on one node at a time. */
export const migrate = (database: Database) =>
  database.write(async ({store, lock}) => {
    await lock('migrations');
    const {kysely} = store;
    await kysely.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', 'text', (column) => column.primaryKey())
      .execute();
    const rows = await kysely.selectFrom('migrations').select('name').execute();
    const applied = rows.map(({name}) => name);
    if (applied.some((name) => !(name in MIGRATIONS))) {
      throw new OperatorError(
        'This database was written by a newer version of hrms: install that version, or restore a backup made by this one.',
      );
    }
    for (const [name, apply] of Object.entries(MIGRATIONS)) {
      if (applied.includes(name)) continue;
      await apply(store);
      await kysely.insertInto('migrations').values({name}).execute();
    }
  });
