import {expect, test} from 'vitest';
import {foundTeam, PASSWORD} from '../server/test/support/company.js';
import {button, fill, heading, inspect, see} from './support/page.js';
import {useSite} from './support/site.js';

const site = useSite({mail: false});

test('E13 an employee changes their phone, address and language', async () => {
  const {employee} = await foundTeam(site);
  const page = await site.open('profile', {as: employee});
  await see(page, 'Mia Holm');
  await button(page, 'Edit contact details').click();
  await fill(page, {Phone: '+49 30 555 0100', Address: 'Lindenweg 4\nBerlin'});
  await button(page, 'Save').click();
  await page.getByRole('dialog').waitFor({state: 'detached'});
  await see(page, '+49 30 555 0100');
  await inspect(page, 'profile');
  await page.getByRole('radio', {name: 'Español'}).click();
  await heading(page, 'Perfil').waitFor();
  expect(await employee.ok.get('/me')).toMatchObject({
    address: 'Lindenweg 4\nBerlin',
    language: 'es',
  });
});

test('a wrong current password neither refreshes nor signs out, and the right one changes it', async () => {
  const {employee} = await foundTeam(site);
  const page = await site.open('profile', {as: employee});
  const posts = [];
  page.on(
    'request',
    (call) =>
      call.method() === 'POST' && posts.push(new URL(call.url()).pathname),
  );
  const password = 'walnut harbour violin';
  await button(page, 'Change password').click();
  await fill(page, {
    'Current password': 'not my password',
    'New password': password,
  });
  await button(page, 'Save password').click();
  await page.getByRole('alert').first().waitFor();
  await inspect(page, 'profile-password');
  expect(posts.filter((path) => path.startsWith('/auth'))).toEqual([
    '/auth/password/change',
  ]);

  await fill(page, {'Current password': PASSWORD});
  await button(page, 'Save password').click();
  await see(page, 'Password changed');
  await button(page, 'Sign out').click();
  await fill(page, {'Work email': employee.employee.email, Password: password});
  await button(page, 'Sign in').click();
  await heading(page, 'Sign in').waitFor({state: 'detached'});
});
