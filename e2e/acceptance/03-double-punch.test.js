import {expect, test} from 'vitest';
import {
  MONDAY,
  mondayTeam,
  punchesOf,
  turnClock,
} from '../../server/test/support/workweek.js';
import {AT_OFFICE} from '../attendance/support.js';
import {button, inspect, see} from '../support/page.js';
import {DESK, useSite} from '../support/site.js';

const site = useSite({mail: false});

test('Acceptance check 3, punch and double-punch: a second "in" is not offered, because the button reads Punch Out', async () => {
  const {employee, manager} = await mondayTeam(site.server);
  await turnClock(site.server, MONDAY, '08:55');
  const home = await site.open('', {as: employee, position: AT_OFFICE});
  const team = await site.open('team', {as: manager, width: DESK});
  await see(home, 'Not punched');
  await see(team, 'Eli Roth');
  await inspect(home, 'acceptance-3-before');

  await button(home, 'Punch In').dblclick();
  await see(home, /Punched in at 08:5\d/);
  await see(home, /In since 08:5\d/);
  await button(home, 'Punch Out').waitFor();
  expect(await button(home, 'Punch In').count()).toBe(0);
  await see(team, /In since 08:5\d/);
  expect(await punchesOf(employee)).toMatchObject([
    {type: 'in', offSite: false},
  ]);
  await inspect(home, 'acceptance-3-after');
  await inspect(team, 'acceptance-3-team');
});
