import {statSync} from 'node:fs';
import {readdir} from 'node:fs/promises';
import {join} from 'node:path';
import pg from 'pg';
import {expect, onTestFinished, test} from 'vitest';
import {spawnServer} from '../support/child.cjs';
import {foundCompany} from '../support/company.js';
import {startServer} from '../support/server.js';
import {emptyStorage} from '../support/storage.js';
import {apply, workforce} from './support.js';

const ROWS = 20_000;
const WELL_UNDER_WAY = 2_000_000;

/** How many bytes the database has written, committed or not. */
async function bytesWritten({DATABASE_URL, DATA_DIR}) {
  if (!DATABASE_URL) {
    const log = (await readdir(DATA_DIR)).find((name) => name.endsWith('-wal'));
    return statSync(join(DATA_DIR, log)).size;
  }
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  const {rows} = await client.query(
    `select pg_total_relation_size('employees') as size`,
  );
  await client.end();
  return Number(rows[0].size);
}

test('I1 a kill in mid-import leaves all of it or none, and a second run completes it', async () => {
  const {env, remove} = await emptyStorage();
  let server = await spawnServer(env);
  onTestFinished(() => server.stop().then(remove));
  const admin = await foundCompany(server);
  const file = workforce(ROWS);

  const before = await bytesWritten(env);
  const attempt = apply(admin, file).catch(() => 'cut off');
  await expect
    .poll(() => bytesWritten(env), {interval: 10, timeout: 90_000})
    .toBeGreaterThan(before + WELL_UNDER_WAY);
  await server.stop();
  await attempt;

  server = await spawnServer(env);
  admin.url = server.url;
  const kept = (await admin.ok.get('/employees')).total - 1;
  expect([0, ROWS]).toContain(kept);
  expect(await apply(admin, file)).toMatchObject({
    created: ROWS - kept,
    unchanged: kept,
  });
});

test('I1 a large write that fails part-way leaves nothing, and spares the writes beside it', async () => {
  const server = await startServer();
  onTestFinished(() => server.stop());
  const note = (key) => (transaction) =>
    transaction.store.kysely
      .insertInto('attempts')
      .values({key, count: 1, expiresAt: Number.MAX_SAFE_INTEGER})
      .execute();
  const failing = (transaction) =>
    note('large')(transaction).then(() =>
      Promise.reject(new Error('part-way')),
    );
  const {database} = server;
  const outcomes = await Promise.allSettled([
    database.write(note('before')),
    database.write(failing, {alone: true}),
    database.write(note('later')),
  ]);
  expect(outcomes.map(({status}) => status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
  const kept = await database.reader.kysely
    .selectFrom('attempts')
    .select('key')
    .orderBy('key')
    .execute();
  expect(kept).toEqual([{key: 'before'}, {key: 'later'}]);
});
