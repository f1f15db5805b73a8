import {join} from 'node:path';
import {addDays} from '@hrms/core';
import {sortBy} from 'es-toolkit';
import {expect, onTestFinished, test} from 'vitest';
import {backUp} from '../../src/backup/back-up.ts';
import {restore} from '../../src/backup/restore.ts';
import {fillDemo} from '../../src/demo/fill.ts';
import {
  MIGRATION_NAMES,
  appliedMigrations,
  applyMigrations,
} from '../../src/platform/database/migrate.ts';
import {openDatabase} from '../../src/platform/database/open.ts';
import {readSettings} from '../../src/platform/settings.ts';
import {emptyStorage} from '../support/storage.js';

const FIRST_FORMAT = MIGRATION_NAMES.slice(0, 5);
const TABLES = ['employees', 'days', 'leaveRequests', 'leaveDays', 'history'];

async function newPlace() {
  const {env, folder, remove} = await emptyStorage();
  onTestFinished(remove);
  async function use(options, work) {
    const database = await openDatabase(readSettings(env), options);
    return work(database).finally(() => database.close());
  }
  return {folder, use};
}

async function contentsOf({reader}) {
  const tables = {};
  for (const table of TABLES) {
    const rows = await reader.kysely.selectFrom(table).selectAll().execute();
    const texts = rows.map(({entry, ...row}) => ({text: JSON.stringify(row)}));
    tables[table] = sortBy(texts, ['text']);
  }
  return {tables, migrations: await appliedMigrations(reader)};
}

test('a database in the first format, and its backup, open whole', async () => {
  const [old, fresh] = [await newPlace(), await newPlace()];
  const backup = join(old.folder, 'backup');
  const before = await old.use({asItIs: true}, async (database) => {
    await database.write((write) => applyMigrations(write, FIRST_FORMAT));
    await fillDemo(database, {
      seed: 3,
      employees: 40,
      now: Date.now(),
      datesUpTo: (today) => [4, 3, 2, 1].map((days) => addDays(today, -days)),
    });
    await backUp(database, backup);
    return contentsOf(database);
  });
  expect(before.migrations).toEqual(FIRST_FORMAT);
  expect(before.tables.days).not.toEqual([]);

  const after = {tables: before.tables, migrations: MIGRATION_NAMES};
  expect(await old.use({}, contentsOf)).toEqual(after);
  await fresh.use({asItIs: true}, (database) => restore(database, backup));
  expect(await fresh.use({asItIs: true}, contentsOf)).toEqual(after);
});
