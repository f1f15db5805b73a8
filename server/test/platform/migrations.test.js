import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {expect, inject, onTestFinished, test} from 'vitest';
import {restore} from '../../src/backup/restore.ts';
import {applyMigrations} from '../../src/platform/database/migrate.ts';
import {firstRelease} from '../../src/platform/database/migrations/released/0.1.0.ts';
import {openDatabase} from '../../src/platform/database/open.ts';
import {readSettings} from '../../src/platform/settings.ts';
import {createClient} from '../support/client.js';
import {setClock} from '../support/clock.js';
import {PASSWORD} from '../support/company.js';
import {startServer} from '../support/server.js';
import {emptyStorage} from '../support/storage.js';

const frozen = (name) => join(import.meta.dirname, '../fixtures/0.1.0', name);
const {clock, invite, people} = JSON.parse(
  readFileSync(frozen('answers.json')),
);

async function serve(fill) {
  const {env, remove} = await emptyStorage();
  setClock(clock);
  await fill(env);
  const server = await startServer(env);
  onTestFinished(() => server.stop().finally(remove));
  return server;
}

function copyDatabase({DATA_DIR}) {
  mkdirSync(DATA_DIR);
  writeFileSync(
    join(DATA_DIR, 'hrms.sqlite'),
    gunzipSync(readFileSync(frozen('hrms.sqlite.gz'))),
  );
}

async function restoreBackup(env) {
  const database = await openDatabase(readSettings(env), {asItIs: true});
  await restore(database, frozen('backup.gz')).finally(() => database.close());
}

/** Every answer has at least what the release gave, and every way in still works. */
async function expectWhole({url, guest}) {
  for (const {email, refreshToken, replies, files} of Object.values(people)) {
    const person = createClient(
      url,
      await guest.ok.post('/auth/refresh', {refreshToken}),
    );
    for (const [path, reply] of Object.entries(replies))
      expect(await person.ok.get(path), path).toMatchObject(reply);
    for (const [path, content] of Object.entries(files))
      expect((await person.ok.get(path)).toString('latin1'), path).toBe(
        content,
      );
    await guest.ok.post('/auth/login', {email, password: PASSWORD});
  }
  const {employee} = await guest.ok.post('/auth/invite/accept', {
    code: invite.code,
    password: PASSWORD,
  });
  expect(employee.id).toBe(invite.employeeId);
}

test.skipIf(inject('postgresUrl'))(
  'a database that 0.1.0 wrote opens whole',
  async () => expectWhole(await serve(copyDatabase)),
);

async function schemaAfter(fill, work = async () => undefined) {
  const {env, remove} = await emptyStorage();
  await fill(env);
  const database = await openDatabase(readSettings(env), {asItIs: true});
  onTestFinished(() => database.close().finally(remove));
  await database.write(work);
  const {rows} = await database.reader.execute(
    {sql: 'select sql from sqlite_schema where sql is not null order by name'},
    [],
  );
  return rows.map(({sql}) => sql.replace(/["\s]/g, ''));
}

test.skipIf(inject('postgresUrl'))(
  'the released migrations still make the tables that 0.1.0 made',
  async () => {
    const released = Object.keys(firstRelease('sqlite'));
    expect(
      await schemaAfter(
        () => undefined,
        (transaction) => applyMigrations(transaction, released),
      ),
    ).toEqual(await schemaAfter(copyDatabase));
  },
);

test('a backup that 0.1.0 wrote is restored whole', async () =>
  expectWhole(await serve(restoreBackup)));

test('a notice that 0.1.0 stored learns whom it is about', async () => {
  const {url, guest} = await serve(restoreBackup);
  const {refreshToken} = people.admin;
  const admin = createClient(
    url,
    await guest.ok.post('/auth/refresh', {refreshToken}),
  );
  expect((await admin.ok.get('/notifications')).items).toMatchObject([
    {kind: 'leave_rejected', aboutName: 'Eli Roth'},
  ]);
});
