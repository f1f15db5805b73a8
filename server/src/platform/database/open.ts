import {chmodSync, closeSync, mkdirSync, openSync} from 'node:fs';
import {join} from 'node:path';
import {OperatorError, reasonOf} from '../refusal';
import type {Settings} from '../settings';
import {MIGRATION_NAMES, appliedMigrations, migrate} from './migrate';
import {claimFolder} from './sole-server';
import {openSqlite} from './sqlite';
import type {Database} from './store';
import {newTurns} from './turns';

function openEmbedded(dataDir: string, toServe: boolean): Database {
  const file = join(dataDir, 'hrms.sqlite');
  mkdirSync(dataDir, {recursive: true, mode: 0o700});
  chmodSync(dataDir, 0o700);
  const letGo = toServe ? claimFolder(dataDir) : undefined;
  // SQLite gives its journal files the mode of this one.
  const descriptor = openSync(file, 'a', 0o600);
  const database = openSqlite({file, descriptor, turns: newTurns()});
  return {
    ...database,
    close: () =>
      database.close().finally(() => {
        closeSync(descriptor);
        letGo?.();
      }),
  };
}

type Place = Pick<Settings, 'databaseUrl' | 'dataDir'>;

/**
 * Opens the database and migrates it, or with `asItIs` only checks its version.
 * Only one process at a time can open a data folder `toServe`.
 */
export async function openDatabase(
  {databaseUrl, dataDir}: Place,
  {asItIs = false, toServe = false} = {},
) {
  let database: Database | undefined;
  try {
    database = databaseUrl
      ? (await import('./postgres')).openPostgres(databaseUrl)
      : openEmbedded(dataDir, toServe);
    const applied = await appliedMigrations(database.reader);
    if (!asItIs && applied.length < MIGRATION_NAMES.length)
      await migrate(database);
    return database;
  } catch (error) {
    await database?.close();
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(
      databaseUrl
        ? `Cannot use PostgreSQL (${reasonOf(error)}): check DATABASE_URL, and that the server is running; another machine needs a trusted certificate, or an sslmode in the address.`
        : `Cannot use the data folder ${dataDir} (${reasonOf(error)}): set DATA_DIR to a folder that this user owns.`,
    );
  }
}
