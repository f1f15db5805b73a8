import {expect, test} from 'vitest';
import {foundCompany} from '../../server/test/support/company.js';
import {
  MONDAY,
  mondayTeam,
  punchesOf,
  TUESDAY,
  turnClock,
  WEDNESDAY,
  work,
} from '../../server/test/support/workweek.js';
import {button, inspect, see} from '../support/page.js';
import {useSite} from '../support/site.js';
import {AT_OFFICE, watchCalls} from './support.js';

const site = useSite({mail: false});

test('Home shows from the cache while no reply comes', async () => {
  const {employee} = await mondayTeam(site.server);
  await work(site.server, employee, MONDAY, ['09:00']);
  const page = await site.open('', {as: employee});
  await page.waitForFunction(() =>
    localStorage.getItem('hrms.memory').includes('getHome'),
  );
  await page.route('**/home', () => {});
  await page.reload();
  await see(page, 'In since 09:00');
  await see(page, 'Monday, 1 March 2027');
});

test('offline a punch says that it was not recorded, and is not sent later', async () => {
  const {employee} = await mondayTeam(site.server);
  const page = await site.open('', {as: employee, position: AT_OFFICE});
  await see(page, 'Not punched');
  await page.context().setOffline(true);
  await button(page, 'Punch In').click();
  await see(page, 'No connection — punch not recorded, try again');
  await inspect(page, 'home-offline');

  const calls = watchCalls(page);
  await page.context().setOffline(false);
  await page.getByText(/Last updated/).waitFor({state: 'hidden'});
  expect(calls).not.toContain('POST /punches');
  expect(await punchesOf(employee)).toEqual([]);
});

test('P4 P14 a small phone has room for a forgotten day and both ways out of the night', async () => {
  const {employee} = await mondayTeam(site.server);
  await work(site.server, employee, MONDAY, ['09:00']);
  await work(site.server, employee, TUESDAY, ['22:00']);
  await turnClock(site.server, WEDNESDAY, '06:00');
  const page = await site.open('', {
    as: employee,
    width: 320,
    position: AT_OFFICE,
  });
  await see(page, 'No punch-out on Mon 1 Mar');
  await button(page, 'I forgot: start a new day').waitFor();
  await inspect(page, 'home-night');
  await button(page, 'Punch Out').click();
  await see(page, 'Punched out at 06:00');
  await see(page, 'Worked on Tue 2 Mar');
});

test("a new admin's Home leads through the first steps, in Spanish too", async () => {
  const admin = await foundCompany(site);
  const page = await site.open('', {as: admin, language: 'es', scheme: 'dark'});
  await see(page, 'Primeros pasos');
  await inspect(page, 'home-first-steps');
  await button(page, /Define una oficina/).click();
  await see(page, 'Añadir oficina');
});
