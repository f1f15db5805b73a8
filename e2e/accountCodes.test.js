import {describe, expect, test} from 'vitest';
import {createClient} from '../server/test/support/client.js';
import {
  addEmployee,
  foundCompany,
  hire,
  PASSWORD,
} from '../server/test/support/company.js';
import {atHome, NEW_PASSWORD, signInStatus} from './support/account.js';
import {button, field, fill, heading, inspect, see} from './support/page.js';
import {DESK, PHONE, useSite} from './support/site.js';

const site = useSite();

async function invite(admin, record) {
  const person = await addEmployee(admin, record);
  return {...person, mail: await site.mailbox.next(person.email)};
}

describe.each([PHONE, DESK])('at %i px', (width) => {
  test("a link that is pasted over someone else's open invite sets its own holder's password", async () => {
    const admin = await foundCompany(site);
    const sofia = await invite(admin, {name: 'Sofía Paz'});
    const tom = await invite(admin, {name: 'Tom Reed'});
    const page = await site.open(sofia.mail.link, {width});
    await see(page, 'This invite is for Sofía Paz');
    await fill(page, {'New password': 'what Sofía began to type'});

    await page.goto(tom.mail.link);
    await see(page, 'This invite is for Tom Reed');
    await see(page, `At Alder Works, as ${tom.email}.`);
    expect(await field(page, 'New password').inputValue()).toBe('');
    await inspect(page, `account-whose-${width}`);
    await page.goBack();
    await see(page, 'This invite is for Sofía Paz');
    await page.goForward();
    await see(page, 'This invite is for Tom Reed');
    await fill(page, {'New password': PASSWORD});
    await button(page, 'Accept invite').click();
    await atHome(page);

    const statusOf = async ({id}) =>
      (await admin.ok.get(`/employees/${id}`)).status;
    expect([await statusOf(sofia), await statusOf(tom)]).toEqual([
      'invited',
      'active',
    ]);
  });
});

test("a link's code is gone once its screen is left, and a used link says so at once", async () => {
  const {mail} = await invite(await foundCompany(site));
  const page = await site.open(mail.link);
  await see(page, 'This invite is for Bo Berg');
  await button(page, 'Back').click();
  await button(page, 'I have an invite code').click();
  expect(await field(page, 'Invite code').inputValue()).toBe('');

  const body = {code: mail.code, password: PASSWORD};
  await createClient(site.url).ok.post('/auth/invite/accept', body);
  await page.goto(mail.link);
  await see(page, 'If you have chosen a password already, sign in with it.');
  await inspect(page, 'account-used-390');
});

test('a code from "Reset access" works as a reset code, and a reset code as an invite code', async () => {
  const admin = await foundCompany(site);
  const {id, employee} = await hire(admin);
  const {code} = await admin.ok.post(`/employees/${id}/reset-access`);
  const page = await site.open('forgot-password');
  await button(page, 'I have a reset code').click();
  await fill(page, {'Reset code': code, 'New password': NEW_PASSWORD});
  await button(page, 'Save password').click();
  await atHome(page);
  expect(await signInStatus(site, employee.email, NEW_PASSWORD)).toBe(200);

  const {email} = admin.employee;
  await admin.ok.post('/auth/password/forgot', {email});
  const other = await site.open('invite');
  await fill(other, {
    'Invite code': (await site.mailbox.next(email)).code,
    'New password': NEW_PASSWORD,
  });
  await see(other, 'This code is for Ada Lind');
  await button(other, 'Accept invite').click();
  await atHome(other);
  expect(await signInStatus(site, email, NEW_PASSWORD)).toBe(200);
});

test("an English browser leaves a record's Spanish, until English is chosen on the screen", async () => {
  const admin = await foundCompany(site);
  const {id, email, mail} = await invite(admin, {language: 'es'});
  const language = async () =>
    (await admin.ok.get(`/employees/${id}`)).language;
  const page = await site.open(mail.link);
  await fill(page, {'New password': PASSWORD});
  await button(page, 'Accept invite').click();
  await atHome(page, 'Inicio');
  expect(await language()).toBe('es');

  await admin.ok.post('/auth/password/forgot', {email});
  const {link} = await site.mailbox.next(email);
  const other = await site.open(link, {language: 'es'});
  await heading(other, 'Elige una contraseña nueva').waitFor();
  await see(other, 'Este código es para Bo Berg');
  await inspect(other, 'account-whose-es-390');
  await button(other, 'English').click();
  await fill(other, {'New password': NEW_PASSWORD});
  await button(other, 'Save password').click();
  await atHome(other);
  expect(await language()).toBe('en');
});
