import {addDays} from '@hrms/core';
import {parse} from 'csv-parse/sync';
import {chunk, countBy, sum, sumBy} from 'es-toolkit';
import {beforeEach, expect, onTestFinished, test} from 'vitest';
import {DEMO_PASSWORD, fillDemo} from '../../src/demo/fill.ts';
import {SIGN_INS} from '../../src/demo/staff.ts';
import {createClient} from '../support/client.js';
import {startServer} from '../support/server.js';
import {allPages} from './workplace.js';

let admin;

// More people than one batch holds, at a time when no day is about to close.
beforeEach(async () => {
  const server = await startServer();
  onTestFinished(server.stop);
  server.setClock('2027-03-10T11:10:00Z');
  await fillDemo(server.database, {
    seed: 5,
    employees: 1100,
    now: Date.now(),
    datesUpTo: (today) => [addDays(today, -2), addDays(today, -1), today],
  });
  const form = {email: SIGN_INS.admin, password: DEMO_PASSWORD};
  admin = createClient(
    server.url,
    await server.guest.ok.post('/auth/login', form),
  );
});

const sheet = async (query = '') =>
  parse(await admin.ok.get(`/attendance-days/export?month=2027-03${query}`), {
    bom: true,
    columns: true,
  });

const total = (rows, column) => sumBy(rows, (row) => Number(row[column]));

test("Team today's counts are those of its pages, which hold each person once", async () => {
  const {counts} = await admin.ok.get('/team/today');
  const everyone = await allPages(admin, '/team/today?limit=70');
  expect(everyone.length).toBeGreaterThan(250);
  expect(new Set(everyone.map(({id}) => id)).size).toBe(
    sum(Object.values(counts)),
  );
  expect(counts).toMatchObject(countBy(everyone, ({state}) => state));
  expect(await allPages(admin, '/team/today?limit=70&state=in')).toEqual(
    everyone.filter(({state}) => state === 'in'),
  );
});

test('P15 the sheet, its detail and the unresolved counts agree', async () => {
  const [people, days] = [await sheet(), await sheet('&detail=true')];
  const minutes = ['Approved', 'Pending', 'Rejected'].map((kind) =>
    total(people, `${kind} minutes`),
  );
  expect(people.length).toBeGreaterThan(250);
  expect(sum(minutes)).toBe(total(days, 'Worked minutes'));
  expect(
    await admin.ok.get('/attendance-days/unresolved?month=2027-03'),
  ).toMatchObject({
    pendingDays: days.filter((day) => day.Approval === 'pending').length,
    rejectedDays: days.filter((day) => day.Approval === 'rejected').length,
    incompleteDays: total(people, 'Days missing a punch'),
  });
});

test("P12 a whole workforce's days are approved, a thousand in a call", async () => {
  const {total: waiting} = await admin.ok.get('/approvals/attendance');
  expect((await admin.ok.get('/home')).approvals.attendance).toBe(100);
  const ids = (await allPages(admin, '/approvals/attendance?limit=200')).map(
    ({id}) => id,
  );
  expect(ids).toHaveLength(waiting);
  for (const some of chunk(ids, 1000)) {
    expect(
      await admin.ok.post('/attendance-days/bulk-approve', {ids: some}),
    ).toEqual({approved: some, skipped: []});
  }
  const incompleteDays = total(await sheet(), 'Days missing a punch');
  expect(incompleteDays).toBeGreaterThan(0);
  expect(
    await admin.ok.get('/attendance-days/unresolved?month=2027-03'),
  ).toMatchObject({incompleteDays});
  expect((await admin.ok.get('/approvals/attendance')).total).toBe(0);
});
