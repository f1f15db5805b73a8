import {test} from 'vitest';
import {
  MONDAY,
  mondayTeam,
  turnClock,
} from '../../server/test/support/workweek.js';
import {AT_OFFICE} from '../attendance/support.js';
import {button, inspect, link, see} from '../support/page.js';
import {DESK, useSite} from '../support/site.js';

const site = useSite({mail: false});

test('Acceptance check 6, working day: 09:00 to 17:30 shows 510 min and Present, and is pending for the manager', async () => {
  const {employee, manager} = await mondayTeam(site.server);
  const page = await site.open('', {as: employee, position: AT_OFFICE});
  const approvals = await site.open('approvals', {as: manager, width: DESK});
  await see(approvals, 'Nothing to decide');

  await turnClock(site.server, MONDAY, '09:00');
  await button(page, 'Punch In').click();
  await see(page, 'Punched in at 09:00');
  await turnClock(site.server, MONDAY, '17:30');
  await button(page, 'Punch Out').click();
  await see(page, 'Punched out at 17:30');

  await link(page, 'History').click();
  await button(page, 'Mon 1 Mar, today, Present').waitFor();
  await inspect(page, 'acceptance-6-history');
  await button(page, /^Mon 1 Mar/).click();
  await see(page, 'Awaiting approval');
  await see(page, '510 min');
  await see(page, /^Present$/);
  await inspect(page, 'acceptance-6-day');

  await button(approvals, /Eli Roth.*8 h 30 min/).click();
  await see(approvals, '510 min');
  await inspect(approvals, 'acceptance-6-approvals');
  await button(approvals, 'Approve').click();
  await see(approvals, 'Nothing to decide');
  await see(page, /^Approved$/);
});
