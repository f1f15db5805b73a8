import {describe, expect, test, vi} from 'vitest';
import {useDemoSite} from '../support/demo.js';
import {inspect} from '../support/page.js';
import {DESK} from '../support/site.js';
import {addresses} from './addresses.js';

// The browser's twin, as its build would choose.
vi.mock(
  'services/api/server',
  () => import('../../app/src/services/api/server.web.ts'),
);

const screens = Object.values(
  import.meta.glob('../../app/src/screens/*/navigators/screens.ts', {
    eager: true,
    import: 'screens',
  }),
).flatMap(Object.entries);

const ACCESS = {
  guest: ['signed_out', 'public'],
  employee: ['signed_in'],
  manager: ['signed_in', 'manager'],
  admin: ['signed_in', 'manager', 'admin'],
};

const SMALL = 320;

// Every screen is seen at both widths, in both schemes and in both languages.
const VISITS = [
  ['guest', SMALL, 'light', 'es'],
  ['guest', DESK, 'dark', 'en'],
  ['employee', SMALL, 'dark', 'en'],
  ['manager', DESK, 'light', 'es'],
  ['admin', SMALL, 'light', 'es'],
  ['admin', DESK, 'dark', 'en'],
];

const site = useDemoSite();

/** Words that stick out of the box around them, unless that is made to scroll sideways. */
const overflowOf = (page) =>
  page.evaluate(() => {
    const sticksOut = (element) => {
      const own = element.getBoundingClientRect();
      const around = element.parentElement.getBoundingClientRect();
      return (
        own.right > around.right + 1 &&
        getComputedStyle(element).position !== 'absolute' &&
        getComputedStyle(element.parentElement).overflowX !== 'auto'
      );
    };
    return [...document.querySelectorAll('body *')]
      .filter((element) => element.textContent && sticksOut(element))
      .map((element) => element.textContent.slice(0, 100));
  });

/** Gives a function that goes to an address without a reload, and waits for its data. */
async function tourOf(page) {
  const open = new Set();
  page.on('request', (request) => open.add(request));
  page.on('requestfinished', (request) => open.delete(request));
  page.on('requestfailed', (request) => open.delete(request));
  const title = page.getByRole('heading', {level: 1, name: /./}).last();
  await title.waitFor();
  return async (address) => {
    await page.evaluate(async (url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
      await new Promise((drawn) =>
        requestAnimationFrame(() => setTimeout(drawn)),
      );
    }, `/app/${address}`);
    await title.waitFor();
    await expect
      .poll(
        async () => (await page.getByRole('progressbar').count()) + open.size,
      )
      .toBe(0);
  };
}

test('every screen of the app has an address to be checked at', () => {
  expect(Object.keys(addresses).sort()).toEqual(
    screens.map(([name]) => name).sort(),
  );
});

describe(
  'axe-core finds nothing, and nothing overflows',
  {timeout: 400_000},
  () => {
    test.each(VISITS)(
      '%s, %i px, %s, %s',
      async (role, width, scheme, language) => {
        const {people} = site;
        const me = people[role];
        const page = await site.open('', {as: me, width, scheme, language});
        const show = await tourOf(page);
        for (const [name, {path, access = 'signed_in'}] of screens) {
          if (!ACCESS[role].includes(access)) continue;
          const list = await addresses[name]({path, me, people});
          for (const [index, address] of list.entries()) {
            await show(address);
            await inspect(page, `screen-${role}-${width}-${name}-${index}`);
            expect
              .soft(await overflowOf(page), `Overflow of ${address}`)
              .toEqual([]);
            expect
              .soft(
                await page.getByRole('alert').allTextContents(),
                `Errors at ${address}`,
              )
              .toEqual([]);
            // A screen that the role may not open would have led to Home.
            expect.soft(page.url()).toContain(address.split('?')[0]);
          }
        }
      },
    );
  },
);
