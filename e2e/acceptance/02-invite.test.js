import {expect, test} from 'vitest';
import {
  foundCompany,
  PASSWORD,
  uniqueEmail,
} from '../../server/test/support/company.js';
import {acceptInvite, addPerson} from '../employees/support.js';
import {fill, inspect, link, see} from '../support/page.js';
import {useSite} from '../support/site.js';

const site = useSite();

test('Acceptance check 2, invite: the mail arrives, and the employee signs in to a Home that says "Not punched"', async () => {
  const email = uniqueEmail('bo');
  const admin = await site.open('', {as: await foundCompany(site)});
  await link(admin, 'Employees').click();
  await addPerson(admin, 'Bo Berg', email);

  const mail = await site.mailbox.next(email);
  expect(mail.subject).toContain('Alder Works');
  const employee = await acceptInvite(site, mail.link, PASSWORD);
  await see(employee, 'Not punched');
  await inspect(employee, 'acceptance-2-home');

  const elsewhere = await site.open();
  await fill(elsewhere, {'Work email': email, Password: PASSWORD});
  await elsewhere.keyboard.press('Enter');
  await see(elsewhere, 'Not punched');
});
