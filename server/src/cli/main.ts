#!/usr/bin/env node
import {existsSync} from 'node:fs';
import {Command} from 'commander';
import manifest from '../../../package.json';
import {OperatorError} from '../platform/refusal';
import {readSettings} from '../platform/settings';
import {serve} from './serve';

if (existsSync('.env')) process.loadEnvFile('.env');
const settings = () => readSettings(process.env);

const program = new Command('hrms')
  .description(
    'Attendance, leave and payslips. Settings come from the environment, or .env.',
  )
  .version(manifest.version);

program
  .command('serve')
  .description('serve the API and the app')
  .action(() => serve(settings()));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exit(1);
}
