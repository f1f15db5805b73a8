import {chmodSync, closeSync, mkdirSync, openSync} from 'node:fs';
import {join} from 'node:path';
import {OperatorError, reasonOf} from '../refusal';
import type {Settings} from '../settings';
import {MIGRATION_NAMES, appliedMigrations, migrate} from './migrate';
import {openSqlite} from './sqlite';
import type {Database} from './store';
import {newTurns} from './turns';

function openEmbedded(dataDir: string): Database {
  const file = join(dataDir, 'hrms.sqlite');
  mkdirSync(dataDir, {recursive: true, mode: 0o700});
  chmodSync(dataDir, 0o700);
  // SQLite gives its journal files the mode of this one.
  const descriptor = openSync(file, 'a', 0o600);
  const database = openSqlite({file, descriptor, turns: newTurns()});
  return {
    ...database,
    close: () => database.close().finally(() => closeSync(descriptor)),
  };
}

type Place = Pick<Settings, 'databaseUrl' | 'dataDir'>;

/** Opens the database and migrates it, or with `asItIs` only checks its version. */
export async function openDatabase(
  {databaseUrl, dataDir}: Place,
  {asItIs = false} = {},
) {
  let database: Database | undefined;
  try {
    database = databaseUrl
      ? (await import('./postgres')).openPostgres(databaseUrl)
      : openEmbedded(dataDir);
    const applied = await appliedMigrations(database.reader);
    if (!asItIs && applied.length < MIGRATION_NAMES.length)
      await migrate(database);
    return database;
  } catch (error) {
    await database?.close();
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(
      databaseUrl
        ? `Cannot use PostgreSQL (${reasonOf(error)}): check DATABASE_URL, and that the server is running.`
        : `Cannot use the data folder ${dataDir} (${reasonOf(error)}): set DATA_DIR to a folder that this user owns.`,
    );
  }
}
