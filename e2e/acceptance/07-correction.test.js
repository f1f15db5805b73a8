import {expect, test} from 'vitest';
import {
  MONDAY,
  mondayTeam,
  TUESDAY,
  turnClock,
  work,
} from '../../server/test/support/workweek.js';
import {group, tab} from '../attendance/support.js';
import {button, field, fill, inspect, link, see} from '../support/page.js';
import {DESK, useSite} from '../support/site.js';

const site = useSite({mail: false});

test('Acceptance check 7, correction: an approved "out" at 18:00 makes the day Present, and the employee gets a push', async () => {
  const {employee, manager} = await mondayTeam(site.server);
  await work(site.server, employee, MONDAY, ['09:00']);
  await turnClock(site.server, TUESDAY, '08:50');
  const page = await site.open('', {as: employee});
  const approvals = await site.open('approvals', {as: manager, width: DESK});
  await tab(approvals, /Corrections/).click();
  await see(approvals, 'Nothing to decide');

  await button(page, /No punch-out on Mon 1 Mar/).click();
  expect(await field(page, 'Date').inputValue()).toBe(MONDAY);
  await fill(page, {Time: '18:00', Reason: 'I left for the train'});
  await see(page, 'Monday, 1 March 2027, 18:00');
  await see(group(page, 'Before'), 'Incomplete');
  await see(group(page, 'After'), '540 min');
  await inspect(page, 'acceptance-7-form');
  await button(page, 'Send request').click();
  await see(page, /^Pending$/);

  await button(approvals, /Eli Roth/).click();
  await see(group(approvals, 'Before'), 'Incomplete');
  await see(group(approvals, 'After'), 'Present');
  await inspect(approvals, 'acceptance-7-approvals');
  await button(approvals, 'Approve').click();

  await see(page, /^Approved$/);
  await inspect(page, 'acceptance-7-list');
  await button(page, 'Back').click();
  await button(page, 'Inbox, 1 unread').click();
  await see(page, 'Mia Holm approved your correction for Mon 1 Mar.');
  await inspect(page, 'acceptance-7-inbox');
  await button(page, 'Back').click();
  await link(page, 'History').click();
  await button(page, 'Mon 1 Mar, Present').click();
  await see(page, 'Added by a correction');
});
