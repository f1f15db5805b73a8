import {expect, test} from 'vitest';
import {
  MONDAY,
  mondayTeam,
  punchesOf,
  turnClock,
} from '../../server/test/support/workweek.js';
import {button, inspect, see, text} from '../support/page.js';
import {useSite} from '../support/site.js';
import {AT_OFFICE, preloaded} from './support.js';

const NOT_RECORDED = 'No connection — punch not recorded, try again';

const site = useSite({mail: false});

async function openHome() {
  const {employee} = await mondayTeam(site.server);
  const proxy = await site.proxy();
  const page = await site.open('', {
    as: employee,
    position: AT_OFFICE,
    through: proxy,
  });
  await see(page, 'Not punched');
  await preloaded(page);
  return {employee, proxy, page};
}

const nextPunch = (page) =>
  page.waitForRequest('**/punches').then((request) => request.postDataJSON());

test('P6 a punch that the network holds past the wait stays "not recorded" when traffic resumes', async () => {
  const {employee, proxy, page} = await openHome();
  proxy.hold();
  await button(page, 'Punch In').click();
  await see(page, NOT_RECORDED);
  expect(proxy.requests).toContain('POST /punches');
  const answered = page.waitForResponse('**/home');
  proxy.resume();
  await answered;
  // It has had its turn by the time a later write of the same person is done.
  await employee.ok.patch('/me', {phone: '030 1234567'});
  expect(await punchesOf(employee)).toEqual([]);
  await see(page, NOT_RECORDED);

  await button(page, 'Punch In').click();
  await see(page, /Punched in at/);
  expect(await punchesOf(employee)).toHaveLength(1);
});

test('P6 a punch whose reply alone is lost is never called "not recorded"', async () => {
  const {employee, proxy, page} = await openHome();
  void proxy.dropReply(/POST \/punches/);
  await button(page, 'Punch In').click();
  await see(page, /not recorded|did arrive/);
  expect(await text(page, NOT_RECORDED).isVisible()).toBe(false);
  await button(page, 'Punch Out').waitFor();
  expect(await punchesOf(employee)).toHaveLength(1);
});

test('P6 where the server cannot be asked either, Home tells the truth once it can', async () => {
  const {proxy, page} = await openHome();
  await page.route('**/home', (route) => route.abort());
  void proxy.dropReply(/POST \/punches/);
  await button(page, 'Punch In').click();
  await see(page, /If it reached the server after all/);
  await inspect(page, 'home-punch-unconfirmed');
  await page.unroute('**/home');
  proxy.cut();
  await see(page, /your punch did arrive/);
});

test('P6 a refresh of the token within a punch does not move its deadline', async () => {
  const {page} = await openHome();
  const deadlines = [];
  await page.route('**/punches', (route) => {
    const first = deadlines.push(route.request().postDataJSON().notAfter) === 1;
    const json = {code: 'not_signed_in', message: 'Sign in.'};
    return first ? route.fulfill({status: 401, json}) : route.continue();
  });
  await button(page, 'Punch In').click();
  await see(page, /Punched in at/);
  expect(deadlines[0]).toMatch(/^2027-03-01T07:0/);
  expect(deadlines[1]).toBe(deadlines[0]);
});

test('P6 a device whose clock has jumped sends no deadline, and still punches', async () => {
  const {page} = await openHome();
  await page.route('**/home', (route) => route.abort());
  await page.evaluate(() => {
    const {now} = Date;
    Date.now = () => now() - 3_600_000;
  });
  const [sent] = await Promise.all([
    nextPunch(page),
    button(page, 'Punch In').click(),
  ]);
  expect(sent).not.toHaveProperty('notAfter');
  await see(page, /Punched in at/);
});

test("P6 a server's clock that has been put forward costs no punch", async () => {
  const {employee, page} = await openHome();
  await turnClock(site.server, MONDAY, '08:10');
  await button(page, 'Punch In').click();
  await see(page, 'Punched in at 08:10');
  expect(await punchesOf(employee)).toHaveLength(1);
});

test('A5 the reply to a refresh is lost, and a punch three minutes later is recorded', async () => {
  const {employee, proxy, page} = await openHome();
  // Otherwise a read of Home would repeat the refresh at once.
  await page.route('**/home', (route) => route.abort());
  await turnClock(site.server, MONDAY, '09:00');
  const lost = proxy.dropReply(/POST \/auth\/refresh/);
  await button(page, 'Punch In').click();
  await lost;
  await see(page, NOT_RECORDED);
  await turnClock(site.server, MONDAY, '09:03');
  await button(page, 'Punch In').click();
  await see(page, 'Punched in at 09:03');
  expect(await punchesOf(employee)).toHaveLength(1);
});
