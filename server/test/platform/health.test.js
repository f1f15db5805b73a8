import {DAY_MS, MINUTE_MS} from '@hrms/core';
import {expect, inject, onTestFinished, test} from 'vitest';
import {createClient} from '../support/client.js';
import {PASSWORD, foundCompany} from '../support/company.js';
import {startServer} from '../support/server.js';

test('P23 a clock over an hour behind the newest record is told, and the node stays in service', async () => {
  const server = await startServer();
  onTestFinished(server.stop);
  const warnings = async () => (await server.guest.ok.get('/health')).warnings;
  const start = Date.parse('2027-03-01T08:00:00Z');
  server.setClock(start);
  const {email} = (await foundCompany(server)).employee;

  server.setClock(start + DAY_MS);
  const signIn = await server.guest.ok.post('/auth/login', {
    email,
    password: PASSWORD,
  });
  server.setClock(start);
  await expect.poll(warnings).toEqual(['clock_behind']);
  server.setClock(start + DAY_MS - 50 * MINUTE_MS);
  expect(await warnings()).toEqual([]);

  // A punch counts by itself, whatever becomes of its sign-in.
  server.setClock(start + DAY_MS + 10 * MINUTE_MS);
  await createClient(server.url, signIn).ok.post('/punches', {type: 'in'});
  await server.database.write(({store}) =>
    store.kysely.deleteFrom('tokens').execute(),
  );
  server.setClock(start + DAY_MS - 55 * MINUTE_MS);
  await expect.poll(warnings).toEqual(['clock_behind']);
});

test.skipIf(inject('postgresUrl'))(
  'once a route thread has ended, the health check and its calls get 503',
  async () => {
    const threads = [];
    const collect = (thread) => threads.push(thread);
    process.on('worker', collect);
    const server = await startServer();
    process.off('worker', collect);
    onTestFinished(server.stop);
    const admin = await foundCompany(server);
    expect((await server.guest.get('/health')).status).toBe(200);

    await Promise.all(threads.map((thread) => thread.terminate()));
    expect((await server.guest.get('/health')).status).toBe(503);
    expect((await admin.post('/punches', {type: 'in'})).status).toBe(503);
  },
);
