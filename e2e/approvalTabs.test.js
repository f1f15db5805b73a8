import {expect, test} from 'vitest';
import {hire} from '../server/test/support/company.js';
import {tab} from './attendance/support.js';
import {foundLeaveTeam} from './support/leave.js';
import {button, inspect, link, see} from './support/page.js';
import {DESK, PHONE, useSite} from './support/site.js';

const site = useSite({mail: false});

const openTab = (page) => page.getByRole('tab', {selected: true}).textContent();
const allTabs = (page) => tab(page).allTextContents();

test('with no tab named, Approvals opens where something waits, and stays there once it is decided', async () => {
  const {manager, ask} = await foundLeaveTeam(site);
  const {id} = await ask('2027-03-15', '2027-03-16');
  const page = await site.open('', {as: manager});
  await link(page, 'Approvals').click();
  await button(page, /Eli Roth/).waitFor();
  expect(await openTab(page)).toBe('Leave1');

  await manager.ok.post(`/leave-requests/${id}/decision`, {
    status: 'approved',
  });
  await expect.poll(() => openTab(page)).toBe('Leave');
});

test('an address with no tab opens where something waits, and one that names a tab opens that', async () => {
  const {manager, ask} = await foundLeaveTeam(site);
  await ask('2027-03-15', '2027-03-16');
  const page = await site.open('approvals', {as: manager});
  await button(page, /Eli Roth/).waitFor();
  await page.goto('approvals?tab=corrections');
  await expect
    .poll(() => allTabs(page))
    .toEqual(['Attendance', 'Leave1', 'Corrections']);
  expect(await openTab(page)).toBe('Corrections');
});

test.each([PHONE, DESK])(
  "at %i px, a manager filter changes the tabs' counts",
  async (width) => {
    const {admin, annual, ask} = await foundLeaveTeam(site);
    await ask('2027-03-15', '2027-03-16');
    const other = await hire(admin, {name: 'Uma Lind'});
    await other.ok.post('/leave-requests', {
      leaveTypeId: annual.id,
      startDate: '2027-03-15',
      endDate: '2027-03-15',
      reason: 'Moving house',
    });
    const page = await site.open('approvals', {as: admin, width});
    await expect.poll(() => openTab(page)).toBe('Leave2');

    await button(page, 'Filter by manager').click();
    await button(page, /Mia Holm/).click();
    await expect.poll(() => openTab(page)).toBe('Leave1');
    await see(page, 'Eli Roth');
    await inspect(page, `approvals-filtered-${width}`);

    await ask('2027-03-22', '2027-03-22');
    await expect.poll(() => openTab(page)).toBe('Leave2');
    await button(page, /all managers/i).click();
    await expect.poll(() => openTab(page)).toBe('Leave3');
  },
);
