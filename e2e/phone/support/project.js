import {execFile} from 'node:child_process';
import {mkdtempSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

export const ROOT = path.resolve(import.meta.dirname, '../../..');
export const APP = path.join(ROOT, 'app');

export const requireFromApp = createRequire(path.join(APP, 'package.json'));

export const inApp = (...parts) => path.join(APP, ...parts);
export const readInApp = (...parts) => readFileSync(inApp(...parts), 'utf8');
export const inPackage = (...parts) =>
  path.join(ROOT, 'node_modules', ...parts);

export const newFolder = () => mkdtempSync(path.join(tmpdir(), 'hrms-phone-'));

/** Runs a program in the app's folder, and gives its output. */
export async function run(program, ...args) {
  const {stdout} = await promisify(execFile)(program, args, {
    cwd: APP,
    // Vitest sets "test", for which Babel would compile differently.
    env: {...process.env, NODE_ENV: 'production'},
    maxBuffer: 2 ** 26,
  });
  return stdout;
}

export const runReactNative = (script, ...args) =>
  run(process.execPath, inPackage('react-native', script), ...args);
