import {expect, test} from 'vitest';
import {mondayTeam, punchesOf} from '../../server/test/support/workweek.js';
import {button, inspect, see} from '../support/page.js';
import {useSite} from '../support/site.js';

const site = useSite({mail: false});

test('Acceptance check 5, location denied: the punch succeeds, with the off-site flag', async () => {
  const {employee, manager} = await mondayTeam(site.server);
  const home = await site.open('', {as: employee});
  const team = await site.open('team', {as: manager});
  await see(team, 'Eli Roth');

  await button(home, 'Punch In').click();
  await see(home, /Punched in at/);
  await see(home, 'Off-site: no location was shared');
  await see(team, /^Off-site$/);
  expect(await punchesOf(employee)).toMatchObject([
    {type: 'in', lat: null, lng: null, offSite: true},
  ]);
  await inspect(home, 'acceptance-5-home');
  await inspect(team, 'acceptance-5-team');
});
