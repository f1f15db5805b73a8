import {addDays} from '@hrms/core';
import {describe, expect, test} from 'vitest';
import {foundCompany, foundTeam} from '../../server/test/support/company.js';
import {OFFICE} from '../../server/test/support/workweek.js';
import {checkbox} from '../attendance/support.js';
import {LOOKS, radio, sheet, tick} from '../employees/support.js';
import {foundLeaveTeam} from '../support/leave.js';
import {button, field, fill, inspect, see} from '../support/page.js';
import {useSite} from '../support/site.js';
import {freeze} from './support.js';

const site = useSite({mail: false});
const SIX_DAYS = [1, 2, 3, 4, 5, 6];

const closed = (page) => sheet(page).waitFor({state: 'detached'});

async function teamWithDates() {
  const team = await foundTeam(site);
  const path = `/employees/${team.employee.id}`;
  const [mine, theirs] = [14, 28].map((days) =>
    addDays(team.admin.employee.joinDate, days),
  );
  return {...team, path, mine, theirs};
}

test('an open Settings follows a change made elsewhere, and its save keeps that', async () => {
  const admin = await foundCompany(site);
  const page = await site.open('settings', {as: admin});
  await button(page, 'Holiday list').click();
  await admin.ok.patch('/organisation', {workDays: SIX_DAYS});
  await button(page, 'Back').click();
  await expect
    .poll(() => checkbox(page, 'Saturday').isChecked(), {timeout: 30_000})
    .toBe(true);
  await checkbox(page, 'Monday').click();
  await button(page, 'Save').click();
  await see(page, /^Saved$/);
  expect((await admin.ok.get('/organisation')).workDays).toEqual([
    2, 3, 4, 5, 6,
  ]);
});

describe.each(LOOKS)('at $width px, $scheme', (look) => {
  const picture = (page, name) => inspect(page, `saving-${name}-${look.width}`);

  test('an office that two admins edit stays one, with the changes of both', async () => {
    const admin = await foundCompany(site);
    const {
      offices: [office],
    } = await admin.ok.patch('/organisation', {
      offices: [{...OFFICE, name: 'Yard'}],
    });
    const page = await site.open('settings', {...look, as: admin});
    await button(page, /^Yard/).click();
    await fill(page, {'Radius in metres': '300'});
    await admin.ok.patch('/organisation', {
      offices: [{...office, name: 'North yard', radiusM: 500}],
    });
    await button(page, 'Save location').click();
    await see(page, 'Office name changed from Yard to North yard');
    await see(page, 'Radius in metres: you both changed it.');
    await picture(page, 'office');
    await button(page, 'Save my changes').click();
    await closed(page);
    expect((await admin.ok.get('/organisation')).offices).toEqual([
      {...office, name: 'North yard', radiusM: 300},
    ]);
  });

  test("a bulk deactivation shows another admin's last day, and replaces it only when told to", async () => {
    const {admin, path, mine, theirs} = await teamWithDates();
    const page = await site.open('employees', {...look, as: admin});
    await button(page, 'Select people').click();
    await tick(page, 'Eli Roth');
    await tick(page, 'Mia Holm');
    await button(page, 'Deactivate').click();
    await radio(page, 'On a last day').click();
    await field(page, 'Last day').fill(mine);
    await admin.ok.post(`${path}/deactivate`, {lastDay: theirs});
    await button(sheet(page), 'Deactivate').click();
    await see(page, 'This record has changed since you chose it.');
    await picture(page, 'bulk');
    expect((await admin.ok.get(path)).lastDay).toBe(theirs);
    await button(page, 'Change this person too').click();
    await see(page, 'Done for 2 people.');
    expect((await admin.ok.get(path)).lastDay).toBe(mine);
  });
});

test('an edit does not bring back an office that was removed', async () => {
  const admin = await foundCompany(site);
  await admin.ok.patch('/organisation', {offices: [{...OFFICE, name: 'Yard'}]});
  const page = await site.open('settings', {as: admin});
  await button(page, /^Yard/).click();
  await fill(page, {'Office name': 'Depot'});
  await admin.ok.patch('/organisation', {offices: []});
  await button(page, 'Save location').click();
  await see(page, 'Someone has removed this office.');
  expect((await admin.ok.get('/organisation')).offices).toEqual([]);
});

test("a leave type's open sheet undoes neither a new quota nor an archiving", async () => {
  const {admin, annual, ask} = await foundLeaveTeam(site);
  await ask('2027-03-15', '2027-03-16');
  const path = `/leave-types/${annual.id}`;
  const page = await site.open('settings', {as: admin});
  await button(page, 'Leave types and quotas').click();
  await button(page, /^Annual leave/).click();
  await fill(page, {Name: 'Vacation'});
  await admin.ok.put(path, {...annual, yearlyQuota: 25});
  await admin.ok.delete(path);
  await button(page, 'Save').click();
  await see(page, 'Days a year changed from 12 to 25');
  await see(page, 'Archived changed from No to Yes');
  await button(page, 'Save my changes').click();
  await closed(page);
  expect(await admin.ok.get(path)).toMatchObject({
    name: 'Vacation',
    yearlyQuota: 25,
    archived: true,
  });
});

test('the second admin to schedule a last day is asked which one stays', async () => {
  const {admin, path, mine, theirs} = await teamWithDates();
  const page = await site.open(path.slice(1), {as: admin});
  await button(page, /^Deactivate/).click();
  await radio(page, 'On a last day').click();
  await field(page, 'Last day').fill(mine);
  await admin.ok.post(`${path}/deactivate`, {lastDay: theirs});
  await button(page, 'Schedule deactivation').click();
  await see(page, 'Last day: you both changed it.');
  expect((await admin.ok.get(path)).lastDay).toBe(theirs);
  await button(page, 'Save my changes').click();
  await closed(page);
  expect((await admin.ok.get(path)).lastDay).toBe(mine);
});

test('an edit that deactivates shows a last day that was scheduled meanwhile', async () => {
  const {admin, employee, path, theirs} = await teamWithDates();
  const page = await site.open(`employees/edit?id=${employee.id}`, {as: admin});
  await page.getByRole('switch', {name: 'Active'}).click();
  await admin.ok.post(`${path}/deactivate`, {lastDay: theirs});
  await button(page, 'Save and deactivate').click();
  await see(page, 'Last day: you both changed it.');
  expect(await admin.ok.get(path)).toMatchObject({
    active: true,
    lastDay: theirs,
  });
});

test('"Call off" does not rehire someone who was deactivated meanwhile', async () => {
  const {admin, path, mine} = await teamWithDates();
  await admin.ok.post(`${path}/deactivate`, {lastDay: mine});
  const page = await site.open(path.slice(1), {as: admin});
  await button(page, 'Call off').waitFor();
  await freeze(page, `**${path}`);
  const left = await admin.ok.post(`${path}/deactivate`, {});
  await button(page, 'Call off').click();
  await see(page.getByRole('status'), /has changed since|deactivated/);
  expect(await admin.ok.get(path)).toMatchObject({
    active: false,
    version: left.version,
  });
});
