import {readFileSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import {sum} from 'es-toolkit';
import moment from 'moment-timezone';
import {expect, test} from 'vitest';
import {trimZones} from '../app/web/build/zones.mjs';
import {foundCompany, PASSWORD} from '../server/test/support/company.js';
import {button, fill, heading, see} from './support/page.js';
import {useSite, WEB_ROOT} from './support/site.js';

const site = useSite({mail: false});

/** The page and the files that it has fetched by the time that the words show. */
async function filesUntil(page, words) {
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
  return ['index.html', ...new Set(assets)].map((file) => join(WEB_ROOT, file));
}

const sizeOf = (file) => statSync(file, {throwIfNoEntry: false})?.size;

test.each([
  ['the sign-in', 'Password', false],
  ['Home', 'Not punched', true],
])('%s loads at most 450 kB, also with gzip', async (name, words, signedIn) => {
  const as = signedIn ? await foundCompany(site) : undefined;
  const files = await filesUntil(await site.open('', {as}), words);
  const total = sum(files.map((file) => sizeOf(`${file}.gz`) ?? sizeOf(file)));
  console.info(`With gzip, ${name} is ${Math.round(total / 1000)} kB`);
  expect(total).toBeGreaterThan(100_000);
  expect(total).toBeLessThan(450_000);
  const withCities = (file) => readFileSync(file).includes('Barcelona');
  expect(files.filter(withCities)).toEqual([]);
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

test('with no network, Home reloads, and opens from each address that leads to it', async () => {
  const page = await openKept('', await foundCompany(site));
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('hrms.memory')))
    .toContain('getHome');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
  await page.context().setOffline(true);
  await page.reload();
  await see(page, 'Last updated');
  for (const path of ['/app', '/app/', '/']) {
    await page.goto(path);
    await see(page, 'Last updated');
  }
  // An address of the API starts with `/app` too.
  await expect(page.goto('/approvals/leave')).rejects.toThrow(/DISCONNECTED/);
});

test('a browser that holds a worker for `/app/` alone gets one for `/app` too', async () => {
  const page = await site.open('', {serviceWorkers: 'allow'});
  await page.evaluate(async () => {
    await navigator.serviceWorker.register('/app/serviceWorker.js');
    await navigator.serviceWorker.ready;
  });
  const {employee} = await foundCompany(site);
  await fill(page, {'Work email': employee.email, Password: PASSWORD});
  await button(page, 'Sign in').click();
  await expect
    .poll(() =>
      page.evaluate(async () => {
        const found = await navigator.serviceWorker.getRegistration('/app');
        return found?.active?.state;
      }),
    )
    .toBe('activated');
  await page.context().setOffline(true);
  await page.goto('/app');
  await see(page, 'Last updated');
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
