import {readFile} from 'node:fs/promises';
import {expect, test} from 'vitest';
import {hire} from '../../server/test/support/company.js';
import {
  MONDAY,
  mondayTeam,
  OFFICE,
  punch,
  TUESDAY,
  turnClock,
  work,
} from '../../server/test/support/workweek.js';
import {button, fill, inspect, see} from '../support/page.js';
import {DESK, useSite} from '../support/site.js';
import {checkbox, watchCalls} from './support.js';

const site = useSite({mail: false});

test("a morning rush does not make a manager's screen read again for every punch", async () => {
  const {admin, manager} = await mondayTeam(site.server);
  const people = [];
  for (let count = 1; count <= 30; count++) {
    people.push(
      await hire(admin, {name: `Worker ${count}`, managerId: manager.id}),
    );
  }
  const page = await site.open('team', {as: manager, width: DESK});
  await checkbox(page, 'Not punched: 31').waitFor();

  const calls = watchCalls(page);
  for (const person of people) await punch(person, 'in');
  await checkbox(page, 'In: 30').waitFor();
  expect(
    calls.filter((call) => call === 'GET /team/today').length,
  ).toBeLessThan(10);

  await checkbox(page, 'Not punched: 1').click();
  await expect.poll(() => button(page, /Worker/).count()).toBe(0);
  await see(page, 'Eli Roth');
  await checkbox(page, 'Not punched: 1').click();
  await see(page, 'Worker 1');
  await fill(page, {'Search the team': 'roth'});
  await expect.poll(() => button(page, /Worker/).count()).toBe(0);
  await see(page, 'Eli Roth');
});

test('P12 a flagged day is left out of "Select all", and its rejection needs a comment', async () => {
  const {employee, manager} = await mondayTeam(site.server);
  await work(site.server, employee, MONDAY, ['09:00', '17:30']);
  await work(site.server, employee, TUESDAY, ['09:00', '17:30'], {
    ...OFFICE,
    lat: 53,
  });
  const page = await site.open('approvals', {as: manager});
  await checkbox(page, 'Select all').click();
  await see(page, '1 flagged day left out');
  await inspect(page, 'approvals-bulk');
  await button(page, 'Approve 1 day').click();
  await see(page, '1 day approved');

  await button(page, /Tue 2 Mar/).click();
  await button(page, 'Reject').click();
  await button(page, 'Confirm rejection').click();
  await see(page, 'Add a comment to say why it is rejected.');
  await inspect(page, 'approvals-reject');
  await fill(page, {Comment: 'You were not at the office'});
  await button(page, 'Confirm rejection').click();
  await see(page, 'Nothing to decide');

  const day = await site.open(`history/${TUESDAY}`, {as: employee});
  await see(day, /^Rejected$/);
  await see(day, 'You were not at the office');
});

test('R1 an admin narrows approvals to the reports of one manager', async () => {
  const {admin, employee, manager} = await mondayTeam(site.server);
  await work(site.server, employee, MONDAY, ['09:00', '17:30']);
  await work(site.server, manager, TUESDAY, ['09:00', '17:30']);
  const page = await site.open('approvals', {as: admin, width: DESK});
  await see(page, '2 waiting');
  await button(page, 'Filter by manager').click();
  await button(page.getByRole('dialog'), /Mia Holm/).click();
  await see(page, '1 waiting');
  await see(page, 'Eli Roth');
  await button(page, 'Show all managers').click();
  await see(page, '2 waiting');
});

test('P13 Settings says from when a new shift holds, and keeps several offices', async () => {
  const {admin, employee} = await mondayTeam(site.server);
  await work(site.server, employee, MONDAY, ['09:00']);
  const page = await site.open('settings', {as: admin});
  await fill(page, {'Shift starts': '08:00'});
  await button(page, 'Save').click();
  await see(page, /hold from Tuesday, 2 March 2027/);

  await button(page, 'Add office').click();
  await fill(page, {
    'Office name': 'Depot',
    Latitude: '52.4',
    Longitude: '13.1',
  });
  await button(page, 'Save location').click();
  await button(page, 'Remove Depot').waitFor();
  await inspect(page, 'settings');
  await button(page, /^Remove (?!Depot)/).click();
  await button(page, 'Remove').click();
  await expect
    .poll(() => admin.ok.get('/organisation'))
    .toMatchObject({
      shiftStart: '08:00',
      offices: [{name: 'Depot', lat: 52.4}],
    });
});

test('P15 the timesheet says what is unresolved, and exports each kind of file', async () => {
  const {admin, employee} = await mondayTeam(site.server);
  await work(site.server, employee, MONDAY, ['09:00', '17:30']);
  await turnClock(site.server, '2027-04-02', '10:00');
  const page = await site.open('timesheet', {as: admin, width: DESK});
  await see(page, 'Nothing is unresolved in this month.');
  await button(page, 'Previous month').click();
  await see(page, 'Days awaiting approval');
  await inspect(page, 'timesheet');

  for (const [kind, name, content] of [
    ['Excel (XLSX)', 'timesheet-2027-03.xlsx', /^PK/],
    ['CSV', 'timesheet-2027-03.csv', /Eli Roth.*510/],
    [
      'Daily detail (CSV)',
      'timesheet-days-2027-03.csv',
      /Eli Roth.*2027-03-01.*510/,
    ],
  ]) {
    await page.getByRole('radio', {name: kind, exact: true}).click();
    const [file] = await Promise.all([
      page.waitForEvent('download'),
      button(page, 'Export').click(),
    ]);
    expect(file.suggestedFilename()).toBe(name);
    expect(await readFile(await file.path(), 'utf8')).toMatch(content);
  }
});
