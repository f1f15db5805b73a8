import {expect, test} from 'vitest';
import {
  addEmployee,
  foundCompany,
  PASSWORD,
} from '../server/test/support/company.js';
import {button, fill, heading, inspect, link, see} from './support/page.js';
import {DESK, useSite} from './support/site.js';

const site = useSite();

test('a change on the server reaches an open page, also after its token has expired', async () => {
  const admin = await foundCompany(site);
  const page = await site.open('', {as: admin, width: DESK});
  await see(page, 'Alder Works');
  await site.server.setClock(Date.now() + 20 * 60_000);
  await admin.ok.patch('/organisation', {name: 'Alder & Ash'});
  await see(page, 'Alder & Ash');
  await inspect(page, 'shell-1280');
});

test('a page that loses its network says when it was last updated, until the network is back', async () => {
  const page = await site.open('', {as: await foundCompany(site), width: DESK});
  await see(page, 'Alder Works');
  await page.context().setOffline(true);
  await see(page, 'Last updated');
  await page.context().setOffline(false);
  await page.getByText('Last updated').waitFor({state: 'detached'});
});

test("the menu works by keyboard, and the browser's Back returns", async () => {
  const page = await site.open('', {as: await foundCompany(site)});
  await link(page, 'More').press('Enter');
  await heading(page, 'More').waitFor();
  expect(page.url()).toBe(`${site.url}/app/more`);
  expect(await page.title()).toBe('More · Hrms');
  await page.goBack();
  await heading(page, 'More').waitFor({state: 'hidden'});
});

test('A10 an invite accepted in a second tab takes the first tab along', async () => {
  const admin = await foundCompany(site);
  const {email} = await addEmployee(admin, {name: 'Bo Berg'});
  const first = await site.open('', {as: admin, width: DESK});
  const second = await first.context().newPage();
  await second.goto((await site.mailbox.next(email)).link);
  await fill(second, {'New password': PASSWORD});
  await button(second, 'Accept invite').click();
  await see(first, 'Bo Berg');
  await see(second, 'Alder Works');
  await expect
    .poll(() => second.evaluate(() => localStorage.getItem('hrms.memory')))
    .toContain('Bo Berg');
  await second.reload();
  await see(second, 'Bo Berg');
});

test('a dropped live connection comes back with a new token, and catches up on what it missed', async () => {
  const admin = await foundCompany(site);
  const page = await site.open('', {as: admin, width: DESK});
  const sockets = [];
  await page.routeWebSocket('**/live', (socket) => {
    // The first connection hears nothing; later ones reach the server.
    if (sockets.push(socket) > 1) socket.connectToServer();
  });
  await Promise.all([page.waitForResponse('**/home'), page.reload()]);
  await expect.poll(() => sockets.length).toBe(1);
  await admin.ok.patch('/organisation', {name: 'Alder & Birch'});
  await site.server.setClock(Date.now() + 60 * 60_000);
  await sockets[0].close();
  await see(page, 'Alder & Birch');
});
