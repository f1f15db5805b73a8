import {chunk, range} from 'es-toolkit';
import {beforeAll, expect, test} from 'vitest';
import {addEmployee, foundCompany} from '../server/test/support/company.js';
import {button, fill, inspect, see, text} from './support/page.js';
import {wheelTo} from './support/scroll.js';
import {DESK, PHONE, useSite} from './support/site.js';

const site = useSite({mail: false});

const CUT_SHORT = 'the rest could not be loaded';
const nameOf = (index) => `Worker ${String(index).padStart(3, '0')}`;

let admin;
beforeAll(async () => {
  admin = await foundCompany(site);
  for (const batch of chunk(range(120), 20)) {
    const add = (index) => addEmployee(admin, {name: nameOf(index)});
    await Promise.all(batch.map(add));
  }
});

test.each([PHONE, DESK])(
  'at %i px, a list with no network says that it goes on, and does once there is one',
  async (width) => {
    const page = await site.open('employees', {as: admin, width});
    await see(page, nameOf(0));
    expect(await text(page, CUT_SHORT).count()).toBe(0);
    await page.context().setOffline(true);
    await wheelTo(page, button(page, /Worker 048/), 500);
    await text(page, CUT_SHORT).scrollIntoViewIfNeeded();
    await inspect(page, `list-cut-short-${width}`);

    await page.context().setOffline(false);
    await wheelTo(page, button(page, /Worker 119/), 500);
    await page.context().setOffline(true);
    await see(page, 'Last updated');
    expect(await text(page, CUT_SHORT).count()).toBe(0);
  },
);

test('a list that is shown from the device says that it goes on', async () => {
  const page = await site.open('employees', {as: admin});
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('hrms.memory')))
    .toContain(nameOf(0));
  await page.route(
    ({pathname}) => pathname === '/employees',
    (route) => route.abort(),
  );
  await page.reload();
  await see(page, CUT_SHORT);
});

/** The rows that the key reaches, one after another. */
async function walk(page, key, count) {
  const reached = [];
  for (let step = 0; step < count; step++) {
    await page.keyboard.press(key);
    await page.evaluate(() => new Promise(requestAnimationFrame));
    const words = await page.evaluate(() => document.activeElement.textContent);
    reached.push(/Worker \d+/.exec(words)?.[0]);
  }
  return reached;
}

test('Tab visits reused rows in the order in which they are shown', async () => {
  const page = await site.open('employees', {as: admin});
  await wheelTo(page, button(page, /Worker 110/), 500);
  await wheelTo(page, button(page, /Worker 060/), -300);
  await button(page, /Worker 060/).focus();
  expect(await walk(page, 'Tab', 30)).toEqual(range(61, 91).map(nameOf));
  expect(await walk(page, 'Shift+Tab', 50)).toEqual(
    range(40, 90).reverse().map(nameOf),
  );
});

test.each([
  [PHONE, 'en', /^Time zone/, 'Search by city or country', 'Mumbai', 'Kolkata'],
  [DESK, 'es', /^Zona horaria/, 'Buscar por ciudad o país', 'espana', 'Canary'],
])(
  'at %i px in %s, the time zones are searched by city and country',
  async (width, language, picker, label, search, city) => {
    const as = await foundCompany(site);
    const page = await site.open('settings', {as, width, language});
    await button(page, picker).click();
    await fill(page, {[label]: search});
    const row = button(page, new RegExp(`/${city}`));
    await row.waitFor();
    await inspect(page, `zone-search-${language}`);
    await row.click();
    await button(page, new RegExp(`: ${city} \\(UTC`)).waitFor();
  },
);
