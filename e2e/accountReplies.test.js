import {describe, expect, test} from 'vitest';
import {
  addEmployee,
  foundCompany,
  PASSWORD,
  uniqueEmail,
} from '../server/test/support/company.js';
import {
  atHome,
  fillOrganisation,
  NEW_PASSWORD,
  signIn,
  signInStatus,
} from './support/account.js';
import {button, fill, inspect, see} from './support/page.js';
import {useSite} from './support/site.js';

const site = useSite();
const UNKNOWN = 'it is not known whether this was saved';
const NOT_SAVED = 'so far this is not saved';

async function openThroughProxy(path) {
  const proxy = await site.proxy();
  return {proxy, page: await site.open(path, {through: proxy})};
}

const timesSent = (proxy, line) =>
  proxy.requests.filter((each) => line.test(each)).length;

describe('Create organisation', () => {
  const CREATE = /POST \/auth\/organisations/;

  async function filledForm() {
    const {proxy, page} = await openThroughProxy('create-organisation');
    const email = uniqueEmail('noor');
    await fillOrganisation(page, email);
    const press = () => button(page, 'Create organisation').click();
    return {proxy, page, email, press};
  }

  test('with its reply lost, ends at Home with one organisation', async () => {
    const {proxy, page, email, press} = await filledForm();
    await Promise.all([proxy.dropReply(CREATE), press()]);
    await atHome(page);
    expect(await signInStatus(site, email)).toBe(200);
  });

  test('with its first request late, makes one organisation', async () => {
    const {proxy, page, email, press} = await filledForm();
    const first = page.waitForRequest('**/auth/organisations');
    await Promise.all([proxy.dropRequest(CREATE), press()]);
    await see(page, NOT_SAVED);
    await press();
    await atHome(page);

    const late = await page.request.post(`${site.url}/auth/organisations`, {
      data: (await first).postDataJSON(),
    });
    expect(late.status()).toBe(201);
    expect(await signInStatus(site, email)).toBe(200);
  });

  test('renamed after a lost reply, says what was made, and makes no second', async () => {
    const {proxy, page, email, press} = await filledForm();
    void proxy.dropRequest(/login/);
    await Promise.all([proxy.dropReply(CREATE), press()]);
    await see(page, UNKNOWN);
    await fill(page, {'Organisation name': 'Birch & Sons'});
    for (let round = 0; round < 2; round++) {
      await Promise.all([page.waitForResponse('**/organisations'), press()]);
      await see(page, 'An earlier try created this organisation');
    }
    await inspect(page, 'account-exists-390');
    expect(await signInStatus(site, email)).toBe(200);
  });
});

describe.each([
  {
    label: 'Accept invite',
    route: /POST \/auth\/invite\/accept/,
    askForMail: async (admin) => (await addEmployee(admin)).email,
  },
  {
    label: 'Save password',
    route: /POST \/auth\/password\/reset/,
    async askForMail({ok, employee: {email}}) {
      await ok.post('/auth/password/forgot', {email});
      return email;
    },
  },
])('$label', ({label, route, askForMail}) => {
  async function filledForm(password = NEW_PASSWORD) {
    const email = await askForMail(await foundCompany(site));
    const {link} = await site.mailbox.next(email);
    const {proxy, page} = await openThroughProxy(link.split('/app/')[1]);
    await see(page, email);
    await fill(page, {'New password': password});
    return {proxy, page, email, press: () => button(page, label).click()};
  }

  test('with its reply lost, signs in with what was typed', async () => {
    const {proxy, page, press} = await filledForm();
    await Promise.all([proxy.dropReply(route), press()]);
    await atHome(page);
    expect(timesSent(proxy, route)).toBe(1);
  });

  test.each([NEW_PASSWORD, 'a second thought entirely'])(
    'with the network gone for longer, a second press with "%s" succeeds',
    async (password) => {
      const {proxy, page, email, press} = await filledForm();
      void proxy.dropRequest(/login/);
      await Promise.all([proxy.dropReply(route), press()]);
      await see(page, UNKNOWN);
      await fill(page, {'New password': password});
      await press();
      await atHome(page);
      expect(await signInStatus(site, email, password)).toBe(200);
    },
  );

  test('with its request lost, claims nothing, even if the password is the old one', async () => {
    const {proxy, page, press} = await filledForm(PASSWORD);
    await Promise.all([proxy.dropRequest(route), press()]);
    await see(page, NOT_SAVED);
    await press();
    await atHome(page);
    expect(timesSent(proxy, route)).toBe(2);
  });

  test('sent twice on the way, succeeds though only the second reply comes', async () => {
    const {page, press} = await filledForm();
    await page.route(/accept$|password\/reset$/, async (request) => {
      await request.fetch();
      await request.continue();
    });
    await press();
    await atHome(page);
  });
});

test('Sign in with its reply lost works at the second press', async () => {
  const {email} = (await foundCompany(site)).employee;
  const {proxy, page} = await openThroughProxy('');
  await Promise.all([proxy.dropReply(/login/), signIn(page, email)]);
  await see(page, 'cannot be reached');
  await button(page, 'Sign in').click();
  await atHome(page);
});

test('Forgot with its reply lost works at the second press, and the first mail still does', async () => {
  const {email} = (await foundCompany(site)).employee;
  const {proxy, page} = await openThroughProxy('forgot-password');
  const press = () => button(page, 'Send reset email').click();
  await fill(page, {'Work email': email});
  await Promise.all([proxy.dropReply(/POST .*forgot/), press()]);
  await see(page, 'cannot be reached');
  const {link} = await site.mailbox.next(email);
  await press();
  await see(page, 'an email is on its way');
  await page.goto(link);
  await see(page, 'This code is for Ada Lind');
});
