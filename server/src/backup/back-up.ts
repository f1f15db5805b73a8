import {createWriteStream, existsSync} from 'node:fs';
import {rename, rm} from 'node:fs/promises';
import {pipeline} from 'node:stream/promises';
import {createGzip} from 'node:zlib';
import type {z} from 'zod';
import {appliedMigrations, tableNames} from '../platform/database/migrate';
import type {Schema} from '../platform/database/schema';
import type {Database, ReadTable} from '../platform/database/store';
import owners from '../platform/database/tables/owners.json';
import {OperatorError, reasonOf} from '../platform/refusal';
import {type batch, type header, toCell} from './format';

const ROWS_PER_BATCH = 500;

/** Listed after the tables that they refer to, so they restore in order. The type lets none be forgotten. */
const TABLES: Record<Exclude<keyof Schema, 'migrations'>, string> = owners;

const line = (value: z.infer<typeof header | typeof batch>) =>
  `${JSON.stringify(value)}\n`;

async function* batchesOf(read: ReadTable, table: string, size: number) {
  let rows: object[] = [];
  for await (const row of read(table, size)) {
    // `entry` is SQLite's own row number, which each database gives out anew.
    const {entry, ...columns} = row as {entry?: number};
    if (rows.push(columns) < size) continue;
    yield rows;
    rows = [];
  }
  if (rows.length > 0) yield rows;
}

/** Writes one consistent file while the server runs, and counts its rows. */
export async function backUp(database: Database, file: string) {
  if (existsSync(file))
    throw new OperatorError(`${file} exists already: choose a new name.`);
  const migrations = await appliedMigrations(database.reader);
  if (migrations.length === 0) {
    throw new OperatorError(
      'There is no database here to back up: set DATA_DIR or DATABASE_URL as the server has them.',
    );
  }
  const present = await tableNames(database.reader);
  let count = 0;

  async function* lines(read: ReadTable) {
    yield line({hrmsBackup: 1, migrations});
    for (const table of Object.keys(TABLES)) {
      // A set-up code must open only the server that printed it (A9).
      if (!present.includes(table) || table === 'setupCodes') continue;
      const size = table === 'files' ? 1 : ROWS_PER_BATCH;
      for await (const rows of batchesOf(read, table, size)) {
        count += rows.length;
        const columns = Object.keys(rows[0] ?? {});
        yield line({
          table,
          columns,
          rows: rows.map((row) => Object.values(row).map(toCell)),
        });
      }
    }
  }

  // It gets its real name once it is whole, so half a backup never passes for one.
  const partial = `${file}.${process.pid}.partial`;
  try {
    await database.snapshot((read) =>
      pipeline(
        lines(read),
        createGzip({level: 3}),
        createWriteStream(partial, {mode: 0o600, flush: true}),
      ),
    );
    await rename(partial, file);
  } catch (error) {
    await rm(partial, {force: true});
    throw new OperatorError(
      `No backup was written (${reasonOf(error)}): check the folder and its free space.`,
    );
  }
  return count;
}
