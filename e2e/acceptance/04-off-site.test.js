import {expect, test} from 'vitest';
import {mondayTeam, punchesOf} from '../../server/test/support/workweek.js';
import {A_KILOMETRE_AWAY} from '../attendance/support.js';
import {button, inspect, see} from '../support/page.js';
import {DESK, useSite} from '../support/site.js';

const site = useSite({mail: false});

test('Acceptance check 4, off-site punch: from 1 km away it is recorded, and the manager sees the flag', async () => {
  const {employee, manager} = await mondayTeam(site.server);
  const home = await site.open('', {as: employee, position: A_KILOMETRE_AWAY});
  const team = await site.open('team', {as: manager, width: DESK});
  await see(team, 'Eli Roth');

  await button(home, 'Punch In').click();
  await see(home, /Off-site: 1 km from/);
  await see(team, /^Off-site$/);
  await button(team, /Eli Roth/).click();
  await see(team, /Off-site: 1 km from/);
  expect(await punchesOf(employee)).toMatchObject([{offSite: true}]);
  await inspect(home, 'acceptance-4-home');
  await inspect(team, 'acceptance-4-team');
});
