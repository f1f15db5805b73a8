import {expect, test} from 'vitest';
import {
  MONDAY,
  mondayTeam,
  turnClock,
  work,
} from '../../server/test/support/workweek.js';
import {foundLeaveTeam} from '../support/leave.js';
import {button, inspect, see, text} from '../support/page.js';
import {DESK, PHONE, useSite} from '../support/site.js';
import {checkbox, preloaded, tab} from './support.js';

const site = useSite({mail: false});

/** Lets minutes pass for the server and the page alike, with nobody touching either. */
async function letPass(page, person, minutes) {
  const {now} = await person.ok.get('/home');
  await site.server.setClock(Date.parse(now) + minutes * 60_000);
  await page.evaluate((ms) => {
    const {now: before} = Date;
    Date.now = () => before() + ms;
  }, minutes * 60_000);
}

async function leaveOpen(path, as, words) {
  const page = await site.open(path, {as});
  await see(page, words);
  await preloaded(page);
  return page;
}

test("Team today follows the shift's start", async () => {
  const {manager} = await mondayTeam(site.server);
  await turnClock(site.server, MONDAY, '08:55');
  const page = await leaveOpen('team', manager, 'Eli Roth');
  await checkbox(page, 'Absent: 0').waitFor();
  await letPass(page, manager, 6);
  await checkbox(page, 'Absent: 1').waitFor();
});

test('P3 P4 Home follows midnight, and then the limit of an "in"', async () => {
  const {employee} = await mondayTeam(site.server);
  await work(site.server, employee, MONDAY, ['08:10']);
  await turnClock(site.server, MONDAY, '23:55');
  const page = await leaveOpen('', employee, 'In since 08:10');
  await letPass(page, employee, 6);
  await button(page, 'I forgot: start a new day').waitFor();
  await letPass(page, employee, 10);
  await see(page, 'Not punched');
  await see(page, 'No punch-out on Mon 1 Mar');
});

test('P4 a day that is open at midnight shows as incomplete after it', async () => {
  const {employee} = await mondayTeam(site.server);
  await work(site.server, employee, MONDAY, ['09:00']);
  await turnClock(site.server, MONDAY, '23:55');
  const page = await leaveOpen(`history/${MONDAY}`, employee, 'Punch-in');
  expect(await text(page, 'Incomplete').isVisible()).toBe(false);
  await letPass(page, employee, 6);
  await see(page, 'Incomplete');
});

test.each([PHONE, DESK])(
  'at %i px, Leave says so when only its balances fail',
  async (width) => {
    const {employee} = await foundLeaveTeam(site);
    const page = await site.open('', {as: employee, width});
    const failBalances = () =>
      page.route('**/leave-balances*', (route) => route.abort());
    await failBalances();
    await page.goto('leave');
    await see(page, 'Part of this screen could not be loaded');
    await inspect(page, `leave-part-missing-${width}`);
    await page.unrouteAll();
    await button(page, 'Try again').click();
    await see(page, 'Annual leave');
    await page.waitForFunction(() =>
      localStorage.getItem('hrms.memory').includes('Balances'),
    );

    await failBalances();
    await page.reload();
    await see(page, 'Last updated');
    await see(page, 'Annual leave');
    await page.unrouteAll();
    await button(page, 'Try again').click();
    await text(page, 'Last updated').waitFor({state: 'hidden'});
  },
);

test('"Waiting for your decision" opens the tab in which something waits', async () => {
  const {manager, ask} = await foundLeaveTeam(site);
  await ask('2027-03-08', '2027-03-09');
  const page = await site.open('', {as: manager});
  await button(page, /Waiting for your decision/).click();
  await see(page, 'Eli Roth');
  expect(await tab(page, /^Leave/).getAttribute('aria-selected')).toBe('true');
});
