import {expect, test} from 'vitest';
import {foundCompany} from '../server/test/support/company.js';
import {button, heading, inspect, link, text} from './support/page.js';
import {DESK, PHONE, useSite} from './support/site.js';

const site = useSite({mail: false});

const INSETS = {top: 59, bottom: 34};

async function openWithNotch(path, options) {
  const page = await site.open(path, options);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets: INSETS});
  await page.reload();
  return page;
}

/** How far a part reaches under the status bar or the home bar. */
async function overlapOf(part) {
  const {y, height} = await part.boundingBox();
  const floor = part.page().viewportSize().height - INSETS.bottom;
  return Math.max(0, INSETS.top - y, y + height - floor);
}

async function expectClear(...parts) {
  for (const part of parts) {
    await expect.poll(() => overlapOf(part), {message: `${part}`}).toBe(0);
  }
}

test.each([PHONE, DESK])(
  'at %i px, the header, the menu and a pinned button stay clear of the notch and the home bar',
  async (width) => {
    const admin = await foundCompany(site);
    const page = await openWithNotch('employees', {as: admin, width});
    const lastInMenu = link(page, width === PHONE ? 'More' : 'Profile');
    await lastInMenu.scrollIntoViewIfNeeded();
    await expectClear(
      heading(page, 'Employees'),
      text(page, admin.employee.name),
      lastInMenu,
    );
    await inspect(page, `safe-areas-${width}`);
    await button(page, 'Add employee').click();
    await expectClear(button(page, 'Back'), button(page, 'Save and invite'));
  },
);

test('a card before the sign-in starts under the notch', async () => {
  const page = await openWithNotch('');
  await button(page, 'Create organisation').click();
  await expectClear(text(page, 'Hrms'));
});
