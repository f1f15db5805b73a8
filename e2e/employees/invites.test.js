import {DAY_MS} from '@hrms/core';
import {expect, test} from 'vitest';
import {addEmployee, foundCompany} from '../../server/test/support/company.js';
import {button, inspect, see} from '../support/page.js';
import {useSite} from '../support/site.js';

const site = useSite();

test('E7 a failed mail shows with its reason, and can be sent again', async () => {
  const admin = await foundCompany(site);
  site.mailbox.refusal = 'No such mailbox';
  const bo = await addEmployee(admin);
  const page = await site.open('employees', {as: admin});
  await button(page, /Bo Berg.*Mail failed/).click();
  await see(page, /The mail server said: .*No such mailbox/);
  await inspect(page, 'employees-mail-failed');
  site.mailbox.refusal = null;
  await button(page, 'Resend').click();
  await see(page, 'Invite sent');
  expect((await site.mailbox.next(bo.email)).code).toBeTruthy();
});

test('"Invite everyone waiting" mails those whose invite has expired', async () => {
  const admin = await foundCompany(site);
  const bo = await addEmployee(admin);
  const first = await site.mailbox.next(bo.email);
  await site.server.setClock(Date.now() + 8 * DAY_MS);
  const page = await site.open('employees', {as: admin});
  await button(page, /Bo Berg.*Invite expired/).waitFor();
  await button(page, 'More actions').click();
  await button(page, /^Invite everyone waiting/).click();
  await button(page, 'Send invites').waitFor();
  await inspect(page, 'employees-invite-waiting');
  await button(page, 'Send invites').click();
  await see(page, '1 invite is on its way.');
  expect((await site.mailbox.next(bo.email)).code).not.toBe(first.code);
});
