import {expect, test} from 'vitest';
import {foundTeam} from '../../server/test/support/company.js';
import {sheet, tick} from '../employees/support.js';
import {foundLeaveTeam} from '../support/leave.js';
import {button, field, fill, see} from '../support/page.js';
import {useSite} from '../support/site.js';

const site = useSite({mail: false});

const sheets = {
  office: {
    path: 'settings',
    open: (page) => button(page, 'Add office').click(),
    label: 'Office name',
  },
  bulk: {
    path: 'employees',
    async open(page) {
      await button(page, 'Select people').click();
      await tick(page, 'Eli Roth');
      await button(page, 'Department').last().click();
    },
    label: 'Department',
  },
};

test.each(Object.entries(sheets))(
  'the %s sheet asks before it drops typed text',
  async (_name, {path, open, label}) => {
    const {admin} = await foundTeam(site);
    const page = await site.open(path, {as: admin});
    await open(page);
    await fill(sheet(page), {[label]: 'Yard'});
    await button(page, 'Close').click();
    await button(page, 'Keep editing').click();
    expect(await field(sheet(page), label).inputValue()).toBe('Yard');
    await button(page, 'Close').click();
    await button(page, 'Discard').click();
    await sheet(page).waitFor({state: 'detached'});
  },
);

/** Taps a button, and says what control lies at that spot in the frame in which the button has gone. */
async function controlAfterTap(control) {
  const {x, y, width, height} = await control.boundingBox();
  await control.evaluate(
    (element, spot) => {
      globalThis.found = new Promise((resolve) => {
        const look = () =>
          element.checkVisibility()
            ? requestAnimationFrame(look)
            : resolve(
                document
                  .elementFromPoint(...spot)
                  .closest('a, button, [role=button], [role=link]')
                  ?.textContent ?? null,
              );
        look();
      });
    },
    [x + width / 2, y + height / 2],
  );
  await control.click();
  return control.page().evaluate(() => globalThis.found);
}

test('a second tap on Approve hits nothing, and the bar beneath then works', async () => {
  const {manager, ask} = await foundLeaveTeam(site);
  await ask('2027-03-15', '2027-03-16');
  const page = await site.open('approvals?tab=leave', {as: manager});
  await button(page, /Annual leave/).click();
  const approve = button(page, 'Approve');
  await approve.hover();
  const {x, y, width, height} = await approve.boundingBox();
  expect(await controlAfterTap(approve)).toBeNull();
  await see(page, 'Nothing to decide');
  const before = page.url();
  await expect
    .poll(
      async () => {
        await page.mouse.click(x + width / 2, y + height / 2);
        return page.url();
      },
      {timeout: 30_000},
    )
    .not.toBe(before);
});

test('a second tap on the button that closes a sheet hits nothing', async () => {
  const {admin} = await foundTeam(site);
  // The tiles of the bulk actions lie beneath.
  const page = await site.open('employees', {as: admin});
  await sheets.bulk.open(page);
  await fill(sheet(page), {Department: 'Yard'});
  await button(page, 'Close').click();
  await button(page, 'Discard').hover();
  expect(await controlAfterTap(button(page, 'Discard'))).toBeNull();
});
