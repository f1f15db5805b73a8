import {expect, test} from 'vitest';
import {
  MONDAY,
  mondayTeam,
  TUESDAY,
  turnClock,
  work,
} from '../../server/test/support/workweek.js';
import {button, fill, inspect, see} from '../support/page.js';
import {useSite} from '../support/site.js';

const site = useSite({mail: false});

test('C2 an "out" at 02:00 is shown as the next morning, with the day that it makes', async () => {
  const {employee} = await mondayTeam(site.server);
  await work(site.server, employee, MONDAY, ['09:00', '17:30', '21:00']);
  await turnClock(site.server, TUESDAY, '15:00');
  const page = await site.open(`corrections/new?date=${MONDAY}`, {
    as: employee,
  });
  await see(page, 'No punch-out');
  await fill(page, {Time: '02:00'});
  await see(page, 'Tuesday, 2 March 2027, 02:00');
  await see(page, '810 min');
  const nextDay = page.getByRole('switch', {name: 'After midnight'});
  expect(await nextDay.isChecked()).toBe(true);
  await nextDay.click();
  await see(page, 'Monday, 1 March 2027, 02:00');
});

test('C1 a time still to come and a missing reason are each said at their field', async () => {
  const {employee} = await mondayTeam(site.server);
  await work(site.server, employee, MONDAY, ['09:00']);
  await turnClock(site.server, MONDAY, '15:00');
  const page = await site.open('corrections/new', {as: employee});
  await fill(page, {Time: '18:00'});
  await see(page, /This time is still in the future/);
  await button(page, 'Send request').click();
  await page.locator('textarea[aria-invalid=true]').waitFor();
  await inspect(page, 'correction-refused');
  expect((await employee.ok.get('/corrections')).items).toEqual([]);
});

test('C5 an admin asks for someone else, and the request shows who asked', async () => {
  const {admin, employee} = await mondayTeam(site.server);
  await work(site.server, employee, MONDAY, ['09:00']);
  await turnClock(site.server, TUESDAY, '09:00');
  const page = await site.open('corrections', {as: admin});
  await see(page, 'No corrections yet');
  await inspect(page, 'corrections-empty');
  await button(page, 'Request correction').click();
  await button(page, /^Employee: /).click();
  await button(page, /Eli Roth/).click();
  await fill(page, {Date: MONDAY, Time: '17:00', Reason: 'Eli phoned'});
  await see(page, 'If approved: 8 h');
  await button(page, 'Send request').click();
  await button(page, /Punch-out at 17:00/).click();
  await see(page, /^Ada Lind · /);
  await inspect(page, 'correction-for-another');
  expect((await employee.ok.get('/corrections')).items).toMatchObject([
    {requestedBy: admin.id, time: '17:00'},
  ]);
});
