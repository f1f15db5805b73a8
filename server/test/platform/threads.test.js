import {randomBytes} from 'node:crypto';
import {statSync} from 'node:fs';
import {join} from 'node:path';
import {MEGABYTE} from '@hrms/core';
import {range} from 'es-toolkit';
import {expect, inject, onTestFinished, test} from 'vitest';
import {addEmployee, foundCompany} from '../support/company.js';
import {useServer} from '../support/server.js';

const server = useServer();
const sideBySide = (count, work) => Promise.all(range(count).map(work));
const runSql = (sql, values = []) =>
  server.database.write(async ({store}) => store.execute({sql}, values));

test('every thread sees a write as soon as it is acknowledged', async () => {
  const admin = await foundCompany(server);
  for (const round of range(10)) {
    const name = `Round ${round}`;
    await admin.ok.patch('/organisation', {name});
    await addEmployee(admin, {name: `Bo ${name}`});
    await sideBySide(8, async () => {
      expect((await admin.ok.get('/home')).organisationName).toBe(name);
      expect((await admin.ok.get('/employees?q=round')).total).toBe(round + 1);
    });
  }
});

test('writes on different threads take turns, and the history keeps their order', async () => {
  const admin = await foundCompany(server);
  // Behind the clock of the other threads, which this does not move.
  server.setClock('2021-05-03T08:00:00Z');
  await admin.ok.get('/me');
  await sideBySide(24, async () => {
    const {id, version} = await addEmployee(admin);
    const path = `/employees/${id}`;
    await admin.ok.post(`${path}/invite`);
    await admin.ok.put(path, {version, jobTitle: 'Cook'});
    await admin.ok.delete(`${path}/invite`);
    const {items} = await admin.ok.get(`${path}/history`);
    expect(items.map(({action}) => action)).toEqual([
      'invite_revoked',
      'updated',
      'invited',
      'created',
    ]);
  });
});

test('a fault on a thread is answered without its details, and the thread goes on', async () => {
  const admin = await foundCompany(server);
  await runSql('alter table payslips rename to hidden');
  const response = await fetch(`${server.url}/payslips`, {
    headers: {authorization: `Bearer ${admin.accessToken}`},
  });
  await runSql('alter table hidden rename to payslips');
  expect(response.status).toBe(500);
  expect(await response.json()).toEqual({
    code: 'server_fault',
    message: expect.not.stringContaining('payslips'),
  });
  expect((await admin.ok.get('/payslips')).items).toEqual([]);
});

test.skipIf(inject('postgresUrl'))(
  'the log starts anew while reads and writes go on',
  async () => {
    const admin = await foundCompany(server);
    await runSql('create table ballast (data blob)');
    onTestFinished(() => runSql('drop table ballast'));
    const log = join(server.env.DATA_DIR, 'hrms.sqlite-wal');
    let writing = true;
    const calls = sideBySide(6, async (index) => {
      while (writing)
        await (index % 2 ? addEmployee(admin) : admin.ok.get('/employees'));
    });
    // Only a log that has started anew can be far smaller than what went into it.
    let megabytes = 0;
    while (
      megabytes < 400 &&
      megabytes * MEGABYTE <= 2 * statSync(log).size + 64 * MEGABYTE
    ) {
      await runSql('insert into ballast values (?)', [randomBytes(MEGABYTE)]);
      megabytes++;
    }
    writing = false;
    await calls;
    expect(megabytes).toBeLessThan(400);
  },
);
