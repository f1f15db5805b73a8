import {createReadStream} from 'node:fs';
import {pipeline} from 'node:stream';
import {createGunzip} from 'node:zlib';
import {MEGABYTE} from '@hrms/core';
import split from 'split2';
import {insertRows} from '../platform/database/insert';
import {
  MIGRATION_NAMES,
  appliedMigrations,
  applyMigrations,
} from '../platform/database/migrate';
import type {Schema} from '../platform/database/schema';
import type {Database, Store, Transaction} from '../platform/database/store';
import {OperatorError, reasonOf} from '../platform/refusal';
import {batch, fromCell, header} from './format';

/** Node's readline would buffer a thousand lines, and one line can hold a 5 MB upload. */
async function* readLines(file: string): AsyncGenerator<unknown> {
  // A failure on the way reaches the reader through the last stream.
  const lines = pipeline(
    createReadStream(file),
    createGunzip({chunkSize: MEGABYTE}),
    split('\n'),
    () => undefined,
  );
  for await (const line of lines) yield JSON.parse(line as string);
}

async function refuseUsed(store: Store, migrations: string[]) {
  const applied = await appliedMigrations(store);
  if (applied.length === 0) return;
  const any = await store.kysely
    .selectFrom('organisations')
    .select('orgId')
    .limit(1)
    .executeTakeFirst();
  if (any || applied.length > migrations.length) {
    throw new OperatorError(
      'This database is in use already: point DATA_DIR or DATABASE_URL at an empty one.',
    );
  }
  await store.kysely.deleteFrom('attempts').execute();
}

function readHeader(line: unknown) {
  const parsed = header.safeParse(line);
  if (!parsed.success) throw new Error('it does not start like an hrms backup');
  const {migrations} = parsed.data;
  if (migrations.some((name) => !MIGRATION_NAMES.includes(name))) {
    throw new OperatorError(
      'This backup was made by a newer version of hrms: restore it with that version.',
    );
  }
  return migrations;
}

async function fill(transaction: Transaction, file: string) {
  const lines = readLines(file);
  const migrations = readHeader((await lines.next()).value);
  await refuseUsed(transaction.store, migrations);
  // The rows fit the tables of the backup's own version, so newer migrations run after them.
  await applyMigrations(transaction, migrations);
  let count = 0;
  for await (const line of lines) {
    const {table, columns, rows} = batch.parse(line);
    const records = rows.map((row) =>
      Object.fromEntries(
        columns.map((column, index) => [column, fromCell(row[index])]),
      ),
    );
    await insertRows(transaction.store, table as keyof Schema, records);
    count += rows.length;
  }
  await applyMigrations(transaction);
  return count;
}

/** Fills an empty database, all or nothing, and counts the rows. */
export async function restore(database: Database, file: string) {
  try {
    return await database.write((transaction) => fill(transaction, file), {
      size: 'huge',
    });
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(
      `Nothing was restored from ${file} (${reasonOf(error)}): check that it is a whole backup.`,
    );
  }
}
