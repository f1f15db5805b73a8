import {execFileSync} from 'node:child_process';
import {resolve} from 'node:path';
import {chromium} from 'playwright-core';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  expect,
  onTestFinished,
} from 'vitest';
import {spawnServer} from '../../server/test/support/child.cjs';
import {createClient} from '../../server/test/support/client.js';
import {PASSWORD} from '../../server/test/support/company.js';
import {startMailbox} from '../../server/test/support/mailbox.js';
import {startProxy} from '../../server/test/support/proxy.js';

export const PHONE = 390;
export const DESK = 1280;

export const WEB_ROOT = resolve(
  process.env.WEB_ROOT ?? resolve(import.meta.dirname, '../../dist/web'),
);

// Chromium reports each refusal and each lost connection, which tests cause on purpose.
const EXPECTED =
  /Failed to load resource: (the server responded with a status of 4|net::)|WebSocket connection to/;

export const findChromium = () =>
  execFileSync(
    'sh',
    [
      '-c',
      'command -v chromium || command -v chromium-browser || command -v google-chrome',
    ],
    {encoding: 'utf8'},
  ).trim();

/** The browser's storage as it is after this person has signed in on it. */
async function storageOf(
  {url, employee, password = PASSWORD},
  language,
  origin,
) {
  const {email, orgId} = employee;
  const signIn = await createClient(url).ok.post('/auth/login', {
    email,
    orgId,
    password,
  });
  const {accessToken, refreshToken} = signIn;
  const me = language
    ? await createClient(url, signIn).ok.patch('/me', {language})
    : signIn.employee;
  const values = {
    'hrms.tokens': {employeeId: me.id, accessToken, refreshToken},
    'hrms.memory': {account: {me}, cache: []},
  };
  const localStorage = Object.entries(values).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  return {cookies: [], origins: [{origin, localStorage}]};
}

/** What a failed test left on screen. */
async function picturesOf(contexts, testName) {
  const name = testName.replace(/\W+/g, '-').slice(0, 60);
  for (const [index, page] of contexts
    .flatMap((each) => each.pages())
    .entries()) {
    await page.screenshot({
      path: resolve(
        import.meta.dirname,
        `../output/failed-${name}-${index}.png`,
      ),
    });
  }
}

const liveConnection = (page) =>
  page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived'));

/**
 * The real server, a mail server and Chromium, for the tests of one file. A test
 * fails if one of its pages logs an error or breaks the content security policy.
 */
export function useSite({mail = true, env = {}} = {}) {
  const contexts = [];
  const faults = [];
  let browser;

  const site = {
    /** A bad network in front of the server, for this test. */
    async proxy() {
      const proxy = await startProxy(site.url);
      onTestFinished(proxy.stop);
      return proxy;
    },
    /**
     * Opens a page in a browser of its own. `as` is a client from `company.js`,
     * and `position` is `{latitude, longitude, accuracy}`; without one, location is denied.
     * `through` is a relay from `site.proxy()`.
     */
    async open(
      path = '',
      {
        as,
        width = PHONE,
        scheme = 'light',
        language,
        position,
        serviceWorkers = 'block',
        through = site,
      } = {},
    ) {
      const context = await browser.newContext({
        baseURL: `${through.url}/app/`,
        viewport: {width, height: width < 768 ? 844 : 800},
        colorScheme: scheme,
        serviceWorkers,
        locale: language === 'es' ? 'es-ES' : 'en-GB',
        timezoneId: 'America/Los_Angeles',
        storageState: as && (await storageOf(as, language, through.url)),
        ...(position && {geolocation: position, permissions: ['geolocation']}),
      });
      contexts.push(context);
      context.setDefaultTimeout(Number(process.env.WAIT_MS ?? 30_000));
      context.on('weberror', (event) => faults.push(event.error().stack));
      context.on('console', (entry) => {
        if (entry.type() === 'error' && !EXPECTED.test(entry.text()))
          faults.push(entry.text());
      });
      await context.addInitScript(() =>
        addEventListener('securitypolicyviolation', (event) =>
          console.error(
            `Policy broken: ${event.violatedDirective} by ${event.sourceFile}`,
          ),
        ),
      );
      const page = await context.newPage();
      await Promise.all([as && liveConnection(page), page.goto(path)]);
      return page;
    },
  };

  beforeAll(async () => {
    site.mailbox = mail ? await startMailbox() : undefined;
    const mailing = mail && {
      SMTP_URL: site.mailbox.url,
      MAIL_FROM: 'hr@example.com',
    };
    [site.server, browser] = await Promise.all([
      spawnServer({WEB_ROOT, ...mailing, ...env}),
      chromium.launch({executablePath: findChromium()}),
    ]);
    site.url = site.server.url;
  });

  beforeEach(() => site.server.markClock());

  afterEach(async ({task}) => {
    if (task.result?.state === 'fail') await picturesOf(contexts, task.name);
    await Promise.all(contexts.splice(0).map((context) => context.close()));
    await site.server.restoreClock();
    if (mail) site.mailbox.refusal = null;
    expect(faults.splice(0)).toEqual([]);
  });

  afterAll(() =>
    Promise.all([browser?.close(), site.server?.stop(), site.mailbox?.stop()]),
  );

  return site;
}
