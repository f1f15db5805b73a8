import {mkdirSync, readdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {addDays, localTime} from '@hrms/core';
import {countBy, sumBy} from 'es-toolkit';
import {beforeAll, expect, onTestFinished, test} from 'vitest';
import {inventCompany} from '../../src/demo/company.ts';
import {DEMO_PASSWORD, fillDemo} from '../../src/demo/fill.ts';
import {renewFolder} from '../../src/demo/folder.ts';
import {SIGN_INS, inventStaff} from '../../src/demo/staff.ts';
import {createClient, upload} from '../support/client.js';
import {startServer, useServer} from '../support/server.js';
import {emptyStorage} from '../support/storage.js';

// The two months before it hold Christmas, New Year and their holidays.
const NOW = '2027-01-20T11:00:00Z';
const TODAY = '2027-01-20';
const MONTHS = ['2026-11', '2026-12', '2027-01'];

const server = useServer();
let as, people;

const itemsOf = async (path) => (await as.admin.ok.get(path)).items;

async function daysOf({id}) {
  const months = MONTHS.map((month) =>
    itemsOf(`/attendance-days?month=${month}&employeeId=${id}`),
  );
  return (await Promise.all(months)).flat();
}

const ofEveryone = async (read) => (await Promise.all(people.map(read))).flat();

async function fill({database, guest, url, setClock}, employees) {
  setClock(NOW);
  await fillDemo(database, {seed: 1, employees, now: Date.parse(NOW)});
  const clients = {};
  for (const [role, email] of Object.entries(SIGN_INS)) {
    const form = {email, password: DEMO_PASSWORD};
    clients[role] = createClient(url, await guest.ok.post('/auth/login', form));
  }
  return clients;
}

beforeAll(async () => {
  as = await fill(server, 45);
  people = await itemsOf('/employees');
});

test('each printed sign-in has its role, and can still punch in today', async () => {
  for (const [role, client] of Object.entries(as)) {
    const {me, today} = await client.ok.get('/home');
    expect([me.role, today.state]).toEqual([role, 'not_punched']);
  }
  expect((await as.employee.post('/punches', {type: 'in'})).status).toBe(201);
});

test('the staff has every state, a night shift and names in several scripts', () => {
  expect(countBy(people, ({status}) => status)).toEqual({
    active: 41,
    invited: 2,
    inactive: 2,
  });
  expect(people.some(({active, lastDay}) => active && lastDay > TODAY)).toBe(
    true,
  );
  expect(people.some(({schedule}) => schedule?.shiftStart === '22:00')).toBe(
    true,
  );
  expect(people.some(({name}) => /^\P{Script=Latin}+$/u.test(name))).toBe(true);
});

test('every record passes the checks of an edit as it is', async () => {
  for (const person of people) {
    const saved = await as.admin.ok.put(`/employees/${person.id}`, person);
    expect(saved).toEqual(person);
  }
});

test('the days are mostly present and approved, with some of every other kind', async () => {
  const days = await ofEveryone(daysOf);
  const worked = days.filter(({punches}) => punches.length > 0);
  const approvals = countBy(worked, ({approval}) => approval);
  expect(approvals.approved).toBeGreaterThan(0.85 * worked.length);
  expect(approvals.pending).toBe(
    (await as.admin.ok.get('/approvals/attendance')).total +
      (await daysOf(as.admin)).filter(({approval}) => approval === 'pending')
        .length,
  );
  expect(new Set(days.map(({status}) => status))).toEqual(
    new Set([
      null,
      'present',
      'half_day',
      'absent',
      'leave',
      'holiday',
      'weekend',
      'incomplete',
    ]),
  );
  expect(worked.some(({flags}) => flags.includes('off_site'))).toBe(true);
  for (const day of worked) {
    expect(day.employed && day.leaveDays < 1 && day.status !== 'weekend').toBe(
      true,
    );
    expect(Date.parse(day.punches.at(-1).at)).toBeLessThanOrEqual(Date.now());
  }
});

test('an approved correction has added its punch, and a pending one would complete the day', async () => {
  const corrections = await ofEveryone(({id}) =>
    itemsOf(`/corrections?employeeId=${id}`),
  );
  expect(new Set(corrections.map(({status}) => status))).toEqual(
    new Set(['approved', 'pending']),
  );
  for (const {id, status, at, time} of corrections) {
    const {before, after} = await as.admin.ok.get(`/corrections/${id}`);
    expect(localTime(Date.parse(at), 'Europe/London')).toBe(time);
    expect(after.punches.at(-1)).toMatchObject({at, source: 'correction'});
    expect(after.flags).not.toContain('incomplete');
    if (status === 'pending') expect(before.flags).toContain('incomplete');
  }
});

test('leave costs what the calendar and the balances say', async () => {
  for (const person of people) {
    const requests = await itemsOf(`/leave-requests?employeeId=${person.id}`);
    const balances = await Promise.all(
      [2026, 2027].map((year) =>
        itemsOf(`/leave-balances?year=${year}&employeeId=${person.id}`),
      ),
    );
    for (const status of ['approved', 'pending']) {
      const asked = requests.filter((request) => request.status === status);
      expect(sumBy(balances.flat(), (each) => each[status])).toBe(
        sumBy(asked, ({days}) => days),
      );
    }
    expect(balances.flat().every(({balance}) => balance >= 0)).toBe(true);
  }

  const {items} = await as.employee.ok.get('/leave-requests?status=pending');
  await as.employee.ok.post(`/leave-requests/${items[0].id}/cancel`);
  const preview = await as.employee.ok.post(
    '/leave-requests/preview',
    items[0],
  );
  expect(preview.days).toBe(items[0].days);
});

test('a payslip is a PDF that an upload accepts, and the inbox points to it', async () => {
  const {items} = await as.employee.ok.get('/payslips');
  expect(items.map(({month}) => month)).toEqual([12, 11]);
  const pdf = await as.employee.ok.get(`/payslips/${items[0].id}/file`);
  expect(await as.admin.ok.post('/files', upload(pdf))).toMatchObject({
    mime: 'application/pdf',
  });
  expect((await as.employee.ok.get('/notifications')).items).toContainEqual(
    expect.objectContaining({kind: 'payslip_uploaded', refId: items[0].id}),
  );
});

test('E9 the scheduled leaver is deactivated when their last day has ended', async () => {
  const own = await startServer();
  onTestFinished(own.stop);
  const {admin} = await fill(own, 9);
  const {id, lastDay} = (await admin.ok.get('/employees')).items.find(
    (person) => person.active && person.lastDay,
  );
  own.setClock(`${addDays(lastDay, 1)}T12:00:00Z`);
  expect((await admin.ok.get(`/employees/${id}`)).status).toBe('inactive');
});

test('one seed gives one company', () => {
  const rowsOf = (seed) =>
    inventStaff(inventCompany(seed, Date.parse(NOW)), 30, 'founder').map(
      ({row}) => row,
    );
  expect(rowsOf(7)).toEqual(rowsOf(7));
  expect(rowsOf(7)).not.toEqual(rowsOf(8));
});

test('the demo empties its own folder, and refuses any other', async () => {
  const {folder, remove} = await emptyStorage();
  onTestFinished(remove);
  const [own, other] = [join(folder, 'own'), join(folder, 'other')];
  renewFolder(own);
  mkdirSync(other);
  for (const each of [own, other]) writeFileSync(join(each, 'hrms.sqlite'), '');

  renewFolder(own);
  expect(() => renewFolder(other)).toThrow('was not made by the demo');
  expect([readdirSync(own), readdirSync(other)]).toEqual([
    ['DEMO.txt'],
    ['hrms.sqlite'],
  ]);
});
