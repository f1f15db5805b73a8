import {describe, expect, test} from 'vitest';
import {
  MONDAY,
  mondayTeam,
  TUESDAY,
  turnClock,
  work,
} from '../../server/test/support/workweek.js';
import {AT_OFFICE, checkbox, tab} from '../attendance/support.js';
import {foundLeaveTeam} from '../support/leave.js';
import {button, field, link, see} from '../support/page.js';
import {DESK, PHONE, useSite} from '../support/site.js';
import {expectFocusHeld, expectFocusOn, press, type} from './keyboard.js';

const site = useSite({mail: false});

describe.each([PHONE, DESK])('with only the keyboard, at %i px', (width) => {
  const open = (as) => site.open('', {as, width, position: AT_OFFICE});

  test('an employee punches in and out', async () => {
    const {employee} = await mondayTeam(site.server);
    const page = await open(employee);
    await turnClock(site.server, MONDAY, '09:00');
    await press(button(page, 'Punch In'));
    await see(page, 'Punched in at 09:00');
    await turnClock(site.server, MONDAY, '17:30');
    await expect.poll(() => button(page, 'Punch Out').isEnabled()).toBe(true);
    await press(button(page, 'Punch Out'), 'Space');
    await see(page, 'Punched out at 17:30');
  });

  test('an employee requests a correction', async () => {
    const {employee} = await mondayTeam(site.server);
    await work(site.server, employee, MONDAY, ['09:00']);
    await turnClock(site.server, TUESDAY, '08:50');
    const page = await open(employee);
    await press(button(page, /No punch-out on Mon 1 Mar/));
    // The same time on a 12-hour and on a 24-hour clock.
    await type(field(page, 'Time'), '1230P');
    await type(field(page, 'Reason'), 'I left for the train');
    await press(button(page, 'Send request'));
    await see(page, /^Pending$/);
    expect((await employee.ok.get('/corrections')).items).toMatchObject([
      {date: MONDAY, type: 'out', time: '12:30'},
    ]);
  });

  test('an employee applies for leave', async () => {
    const {employee} = await foundLeaveTeam(site);
    const page = await open(employee);
    await press(link(page, 'Leave'));
    await press(button(page, 'Apply for leave'));
    await press(button(page, /^Dates:/));
    await press(checkbox(page, /, 8 March/), 'Space');
    await press(button(page, 'Done'));
    await expectFocusOn(button(page, /^Dates:/));
    await press(page.getByRole('switch', {name: 'Half day'}), 'Space');
    await press(button(page, 'Submit request'));
    await see(page, /^Pending$/);
    expect((await employee.ok.get('/leave-requests')).items).toMatchObject([
      {startDate: '2027-03-08', days: 0.5},
    ]);
  });

  test('a manager approves one request and rejects another, in a sheet that holds the focus and gives it back', async () => {
    const {manager, employee, ask} = await foundLeaveTeam(site);
    const first = await ask('2027-03-08', '2027-03-08');
    const second = await ask('2027-03-15', '2027-03-15');
    const statusOf = async ({id}) =>
      (await employee.ok.get(`/leave-requests/${id}`)).status;
    const page = await open(manager);
    await press(link(page, 'Approvals'));
    await press(tab(page, /Leave/));
    await press(button(page, /Eli Roth.*8 Mar/));
    await press(button(page, 'Approve'));
    await expect.poll(() => statusOf(first)).toBe('approved');
    await button(page, /Eli Roth.*8 Mar/).waitFor({state: 'hidden'});

    await press(button(page, /Eli Roth.*15 Mar/));
    await press(button(page, 'Reject'));
    await expectFocusHeld(page.getByRole('dialog'));
    await page.keyboard.press('Escape');
    await expectFocusOn(button(page, 'Reject'));
    await page.keyboard.press('Enter');
    await type(field(page, 'Comment'), 'Stocktaking week');
    await press(button(page, 'Confirm rejection'));
    await see(page, 'Nothing to decide');
    expect(await statusOf(second)).toBe('rejected');
  });

  test('an admin searches for an employee and opens the record', async () => {
    const {admin, employee} = await mondayTeam(site.server);
    const page = await open(admin);
    await press(link(page, 'Employees'));
    await button(page, /Mia Holm/).waitFor();
    await type(field(page, 'Search people'), 'roth');
    await button(page, /Mia Holm/).waitFor({state: 'hidden'});
    await press(button(page, /Eli Roth/));
    await see(page, employee.employee.email);
  });
});
