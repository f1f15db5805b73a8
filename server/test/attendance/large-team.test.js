import {addDays, instantAt} from '@hrms/core';
import {countBy, omitBy} from 'es-toolkit';
import {beforeAll, expect, test} from 'vitest';
import {HOURS} from '../../src/demo/company.ts';
import {DEMO_PASSWORD, fillDemo} from '../../src/demo/fill.ts';
import {SIGN_INS} from '../../src/demo/staff.ts';
import {createClient} from '../support/client.js';
import {useServer} from '../support/server.js';
import {allPages} from './workplace.js';

const server = useServer();
const THURSDAY = '2027-03-11';
let admin, at, staff;

// More people than are counted in one part, some in and some out.
beforeAll(async () => {
  server.setClock(`${THURSDAY}T16:45:00Z`);
  const demo = await fillDemo(server.database, {
    seed: 7,
    employees: 2200,
    now: Date.now(),
    datesUpTo: (today) => [today],
  });
  const form = {email: SIGN_INS.admin, password: DEMO_PASSWORD};
  const signIn = await server.guest.ok.post('/auth/login', form);
  admin = createClient(server.url, signIn);
  staff = demo.staff;
  at = (days, time) =>
    server.setClock(instantAt(addDays(THURSDAY, days), time, HOURS.timeZone));
});

/** Counts come from groups, and a filter from sorted rows; pages judge each person. */
async function expectAgreement(...states) {
  const {counts} = await admin.ok.get('/team/today');
  const everyone = await allPages(admin, '/team/today?limit=200');
  expect(everyone.length).toBeGreaterThan(2000);
  expect(omitBy(counts, (count) => count === 0)).toEqual(
    countBy(everyone, ({state}) => state),
  );
  for (const state of states) {
    expect(counts[state]).toBeGreaterThan(0);
    expect(
      await allPages(admin, `/team/today?limit=200&state=${state}`),
    ).toEqual(everyone.filter((member) => member.state === state));
  }
}

test("a large team's counts and filters agree with its pages, by day, by night and after new hours", async () => {
  at(0, '23:00');
  const lone = staff.find(({accepts}) => accepts === 'never').row;
  await admin.ok.put(`/employees/${lone.id}`, {
    ...(await admin.ok.get(`/employees/${lone.id}`)),
    joinDate: '2027-01-04',
  });
  const {id} = await admin.ok.post('/corrections', {
    employeeId: lone.id,
    date: THURSDAY,
    type: 'out',
    time: '12:00',
    reason: 'No phone',
  });
  await admin.ok.post(`/corrections/${id}/decision`, {status: 'approved'});
  await expectAgreement('out', 'on_leave');

  await admin.ok.patch('/organisation', {shiftStart: '07:00'});
  at(1, '00:30');
  await expectAgreement('in');
  at(1, '07:30');
  await expectAgreement('absent', 'not_punched');
}, 120_000);
