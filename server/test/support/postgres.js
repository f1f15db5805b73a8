import {execFile, execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {chownSync, existsSync, mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import pg from 'pg';
import {freePort} from './ports.js';

// Debian keeps PostgreSQL's programs off the PATH.
const DEBIAN = '/usr/lib/postgresql';
const program = (name) =>
  existsSync(DEBIAN)
    ? join(DEBIAN, readdirSync(DEBIAN).sort().at(-1), 'bin', name)
    : name;

// PostgreSQL refuses to run as root.
const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
const owner = () =>
  process.getuid?.() === 0 ? {uid: idOf('-u'), gid: idOf('-g')} : {};

/** A throwaway cluster on loopback. `settings` are further `-c name=value` options. */
export async function startPostgres(settings = '') {
  const folder = mkdtempSync(join(tmpdir(), 'hrms-pg-'));
  const user = owner();
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const run = (name, ...args) =>
    promisify(execFile)(program(name), ['-D', join(folder, 'data'), ...args], {
      ...user,
      cwd: folder,
    });
  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300 ${settings}`;
  const start = () =>
    run('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', options);
  const crash = () => run('pg_ctl', 'stop', '-w', '-m', 'immediate');

  await run(
    'initdb',
    '-U',
    'hrms',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  );
  await start();
  return {
    url: `postgres://hrms@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async stop() {
      await crash();
      rmSync(folder, {recursive: true});
    },
  };
}

/** Gives the URL of a new, empty database in the cluster. */
export async function createDatabase(clusterUrl) {
  const name = `hrms_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(name, clusterUrl).href;
}
