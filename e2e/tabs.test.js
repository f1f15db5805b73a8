import {expect, test} from 'vitest';
import {createClient} from '../server/test/support/client.js';
import {foundCompany, hire, PASSWORD} from '../server/test/support/company.js';
import {punchesOf} from '../server/test/support/workweek.js';
import {AT_OFFICE, preloaded} from './attendance/support.js';
import {button, fill, heading, link, see, text} from './support/page.js';
import {DESK, useSite} from './support/site.js';

const site = useSite();
const look = {width: DESK, position: AT_OFFICE};

async function kaiAndZoe() {
  await site.server.setClock('2027-03-01T08:00:00Z');
  const admin = await foundCompany(site);
  const kai = await hire(admin, {name: 'Kai Berg'});
  const zoe = await hire(admin, {name: 'Zoe Marsh'});
  return {admin, kai, zoe};
}

const expireAccessTokens = () => site.server.setClock('2027-03-01T09:00:00Z');

async function newTab(page, path = '') {
  const tab = await page.context().newPage();
  await tab.goto(path);
  return tab;
}

async function signIn(page, {employee}, password = PASSWORD) {
  await fill(page, {'Work email': employee.email, Password: password});
  await button(page, 'Sign in').click();
  await see(page, employee.name);
}

async function signOut(page) {
  await link(page, 'Sign out').click();
  await heading(page, 'Sign in').waitFor();
}

async function punchIn(page) {
  await button(page, 'Punch In').click();
  await see(page, /Punched in at/);
}

const storageOf = (page) =>
  page.evaluate(() => JSON.stringify({...localStorage}));
const tokensOf = (page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('hrms.tokens')));

/** Opens a tab that hears of no other, as one does that the browser has frozen. */
async function deafTab(page) {
  const tab = await page.context().newPage();
  await tab.addInitScript(() => {
    for (const name of ['storage', 'visibilitychange']) {
      addEventListener(name, (event) => event.stopImmediatePropagation());
    }
  });
  await tab.goto('');
  return tab;
}

/** Keeps back the reply to a page's next call of a path, until `release`. */
async function holdReply(page, path) {
  const hold = {};
  const released = new Promise((resolve) => (hold.release = resolve));
  hold.answered = new Promise((resolve) => (hold.onAnswer = resolve));
  await page.route(
    `**${path}`,
    async (route) => {
      const response = await route.fetch();
      hold.onAnswer();
      await released;
      await route.fulfill({response});
    },
    {times: 1},
  );
  return hold;
}

test("A10 Kai's reset link opens a second tab, and Zoe's punch is still hers", async () => {
  const {admin, kai, zoe} = await kaiAndZoe();
  const first = await site.open('', look);
  const {email} = kai.employee;
  await createClient(site.url).ok.post('/auth/password/forgot', {email});
  let mail;
  // His invite may have been mailed too.
  do mail = await site.mailbox.next(email);
  while (!mail.link.includes('reset'));
  const second = await newTab(first, mail.link);
  const password = 'walnut harbour violin';
  await fill(second, {'New password': password});
  const [socket] = await Promise.all([
    second.waitForEvent('websocket'),
    second.keyboard.press('Enter'),
  ]);
  await see(first, 'Kai Berg');

  await signOut(first);
  await heading(second, 'Sign in').waitFor();
  await expect.poll(() => socket.isClosed()).toBe(true);
  await signIn(first, zoe);
  await see(second, 'Zoe Marsh');
  await expireAccessTokens();
  await admin.ok.patch('/organisation', {name: 'Alder & Birch'});
  await see(second, 'Alder & Birch');

  await first.reload();
  await punchIn(first);
  await see(second, /In since/);
  expect(await punchesOf(zoe)).toHaveLength(1);
  expect((await admin.ok.get(`/punches?employeeId=${kai.id}`)).items).toEqual(
    [],
  );
  expect(await storageOf(first)).not.toMatch(new RegExp(`Kai|${kai.id}`));
});

test('A10 of two sign-in tabs the later one wins, and ends the earlier sign-in', async () => {
  const {kai, zoe} = await kaiAndZoe();
  const first = await site.open('', look);
  const second = await deafTab(first);
  await heading(second, 'Sign in').waitFor();
  await signIn(first, kai);
  const {accessToken} = await tokensOf(first);
  await signIn(second, zoe);
  await see(first, 'Zoe Marsh');
  await punchIn(first);
  expect(await punchesOf(zoe)).toHaveLength(1);
  const earlier = createClient(site.url, {accessToken, employee: kai.employee});
  await expect.poll(async () => (await earlier.get('/me')).status).toBe(401);
});

test('A10 every tab follows a sign-out while offline, and the server hears of it later', async () => {
  const {kai} = await kaiAndZoe();
  const first = await site.open('', {...look, as: kai});
  const second = await newTab(first);
  await Promise.all([first, second].map(preloaded));
  const {accessToken} = await tokensOf(first);
  await first.context().setOffline(true);
  await signOut(first);
  await heading(second, 'Sign in').waitFor();
  await expect.poll(() => storageOf(second)).toBe('{}');

  const old = createClient(site.url, {accessToken, employee: kai.employee});
  expect((await old.get('/me')).status).toBe(200);
  await first.context().setOffline(false);
  await expect.poll(async () => (await old.get('/me')).status).toBe(401);
});

/** Kai in two tabs. The server never hears of his sign-out, so only the browser can stop him. */
async function kaiInADeafTab(kai) {
  const first = await site.open('', {...look, as: kai});
  await first.route('**/auth/logout', (route) => route.abort());
  const second = await deafTab(first);
  await see(second, 'Not punched');
  return {first, second};
}

test('A10 a tab that has missed the change sends a punch for neither person', async () => {
  const {kai, zoe} = await kaiAndZoe();
  const {first, second} = await kaiInADeafTab(kai);
  await preloaded(second);
  await signOut(first);
  await signIn(first, zoe);
  expect(await text(second, 'Kai Berg').isVisible()).toBe(true);
  await button(second, 'Punch In').click();
  await see(second, 'Zoe Marsh');
  await see(second, 'Not punched');
  expect([...(await punchesOf(kai)), ...(await punchesOf(zoe))]).toEqual([]);
});

test("A10 a refresh that is on its way during a change of person does not overwrite the next one's tokens", async () => {
  const {kai, zoe} = await kaiAndZoe();
  const {first, second} = await kaiInADeafTab(kai);
  const refresh = await holdReply(second, '/auth/refresh');
  await expireAccessTokens();
  await button(second, 'Punch In').click();
  await refresh.answered;
  await signOut(first);
  await signIn(first, zoe);
  refresh.release();
  await see(second, 'Zoe Marsh');
  expect((await tokensOf(second)).employeeId).toBe(zoe.id);
  expect([...(await punchesOf(kai)), ...(await punchesOf(zoe))]).toEqual([]);
});

test('A5 a tab goes on with the tokens that another has refreshed', async () => {
  const {kai} = await kaiAndZoe();
  const {first, second} = await kaiInADeafTab(kai);
  await expireAccessTokens();
  await Promise.all([
    first.waitForResponse(
      (reply) => reply.url().endsWith('/home') && reply.ok(),
    ),
    first.reload(),
  ]);
  await site.server.setClock('2027-03-01T10:00:00Z');
  await punchIn(second);
  await see(first, /In since/);
});

test('a language chosen at sign-in survives a reload, and one changed elsewhere arrives', async () => {
  const {kai} = await kaiAndZoe();
  const visitor = await site.open('');
  await button(visitor, 'Español').click();
  await button(visitor, 'English').waitFor();
  await visitor.reload();
  await see(visitor, 'Correo de trabajo');

  const page = await site.open('', {as: kai});
  await see(page, 'Not punched');
  await kai.ok.patch('/me', {language: 'es'});
  await button(page, 'Fichar entrada').waitFor();
});
