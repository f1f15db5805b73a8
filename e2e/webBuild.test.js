import {statSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import moment from 'moment-timezone';
import {expect, test} from 'vitest';
import {trimZones} from '../app/web/build/zones.mjs';
import {foundCompany} from '../server/test/support/company.js';
import {heading, see} from './support/page.js';
import {useSite, WEB_ROOT} from './support/site.js';

const site = useSite({mail: false});

/** The page and the files that it has fetched by the time that the words show, in gzip. */
async function bytesUntil(page, words) {
  await page.addInitScript((wanted) => {
    new MutationObserver(() => {
      if (!document.body?.textContent.includes(wanted)) return;
      window.fetched ??= performance.getEntriesByType('resource');
    }).observe(document, {childList: true, subtree: true});
  }, words);
  await page.reload();
  await see(page, words);
  const urls = await page.evaluate(() => window.fetched.map(({name}) => name));
  const assets = urls.flatMap((url) => url.match(/assets\/.*/) ?? []);
  const sizeOf = (file) =>
    statSync(join(WEB_ROOT, file), {throwIfNoEntry: false})?.size;
  return ['index.html', ...new Set(assets)]
    .map((file) => sizeOf(`${file}.gz`) ?? sizeOf(file))
    .reduce((sum, size) => sum + size);
}

test.each([
  ['the sign-in', 'Password', false],
  ['Home', 'Not punched', true],
])('%s loads at most 450 kB, also with gzip', async (name, words, signedIn) => {
  const as = signedIn ? await foundCompany(site) : undefined;
  const total = await bytesUntil(await site.open('', {as}), words);
  console.info(`With gzip, ${name} is ${Math.round(total / 1000)} kB`);
  expect(total).toBeGreaterThan(100_000);
  expect(total).toBeLessThan(450_000);
});

test("the browser's time zones agree with the server's from 2000 to 2100", () => {
  const whole = createRequire(import.meta.url)(
    'moment-timezone/data/packed/latest.json',
  );
  const trimmed = trimZones(whole);
  const [from, to] = [Date.UTC(2000, 0, 1), Date.UTC(2100, 0, 1)];
  const offsets = (packed, index) => {
    const zone = new moment.tz.Zone(packed);
    const changes = moment.tz.unpack(whole.zones[index]).untils;
    const instants = changes
      .filter((at) => at > from && at < to)
      .flatMap((at) => [at - 1, at]);
    return [from, ...instants, to].map((at) => zone.utcOffset(at));
  };
  expect(trimmed.zones.map(offsets)).toEqual(whole.zones.map(offsets));
  expect(trimmed.links).toEqual(whole.links);
});

async function openKept(path, as) {
  const page = await site.open(path, {as, serviceWorkers: 'allow'});
  await page.evaluate(() => navigator.serviceWorker.ready);
  return page;
}

test('a reload with no network shows the last list, and opens screens not seen before', async () => {
  await site.server.setClock('2027-03-01T08:00:00Z');
  const admin = await foundCompany(site);
  await admin.ok.post('/holidays', {date: '2027-06-24', name: 'Midsummer'});
  const page = await openKept('holidays', admin);
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('hrms.memory')))
    .toContain('Midsummer');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
  await page.context().setOffline(true);
  const reply = await page.reload();
  expect(reply.headers()).toHaveProperty('content-security-policy');
  await see(page, 'Midsummer');
  await see(page, 'Last updated');
  await page.goto('profile');
  await heading(page, 'Profile').waitFor();
});

test("with a network the page is the server's, and no reply of the API is kept", async () => {
  const page = await openKept('', await foundCompany(site));
  await page.evaluate(async () => {
    const cache = await caches.open('hrms.app');
    await cache.put('/app/', new Response('An older build'));
  });
  expect((await page.reload()).fromServiceWorker()).toBe(true);
  await see(page, 'Not punched');
  const kept = await page.evaluate(async () => {
    const requests = await (await caches.open('hrms.app')).keys();
    return requests.map(({url}) => new URL(url).pathname);
  });
  expect(kept.filter((path) => !path.startsWith('/app/assets/'))).toEqual([
    '/app/',
  ]);
});
