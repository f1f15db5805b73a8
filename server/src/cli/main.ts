#!/usr/bin/env node
import {existsSync} from 'node:fs';
import {Command} from 'commander';
import manifest from '../../../package.json';
import {backUp, restore} from '../backup';
import {openDatabase} from '../platform/database/open';
import type {Database} from '../platform/database/store';
import {OperatorError} from '../platform/refusal';
import {readSettings} from '../platform/settings';
import {resetLinks} from './reset-password';

if (existsSync('.env')) process.loadEnvFile('.env');
const settings = () => readSettings(process.env);

/** Runs a command on the database as it is, and prints what it says. */
async function report(command: (database: Database) => Promise<string>) {
  const database = await openDatabase(settings(), {asItIs: true});
  try {
    console.log(await command(database));
  } finally {
    await database.close();
  }
}

const program = new Command('hrms')
  .description(
    'Attendance, leave and payslips. Settings come from the environment, or .env.',
  )
  .version(manifest.version);

program
  .command('serve')
  .description('serve the API and the app')
  .action(async () => (await import('./serve')).serve(settings()));

program
  .command('backup')
  .description('write everything to one new file, while the server runs')
  .argument('<file>')
  .action((file: string) =>
    report(
      async (database) =>
        `Backed up ${await backUp(database, file)} rows to ${file}.`,
    ),
  );

program
  .command('restore')
  .description('fill an empty SQLite or PostgreSQL database from a backup')
  .argument('<file>')
  .action((file: string) =>
    report(
      async (database) =>
        `Restored ${await restore(database, file)} rows from ${file}.`,
    ),
  );

program
  .command('reset-password')
  .description(
    'print a one-time link with which that person chooses a new password',
  )
  .argument('<email>')
  .action((email: string) =>
    report((database) => resetLinks(database, settings(), email)),
  );

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exit(1);
}
