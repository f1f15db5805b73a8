import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {
  foundCompany,
  PASSWORD,
  uniqueEmail,
} from '../server/test/support/company.js';
import {atHome, signIn} from './support/account.js';
import {useSite} from './support/site.js';

const site = useSite({mail: false});

/** What the server answers when more sign-ins come than it can hash in time. */
async function refusalInARush() {
  // An email in many organisations takes a hash for each, so the queue moves slowly.
  const admin = {email: uniqueEmail()};
  for (let n = 0; n < 20; n++) await foundCompany(site, {admin});
  const replies = await Promise.all(
    range(300).map(async () => {
      const reply = await fetch(`${site.url}/auth/login`, {
        method: 'POST',
        headers: {'content-type': 'application/json'},
        body: JSON.stringify({...admin, password: PASSWORD}),
      });
      const headers = Object.fromEntries(reply.headers);
      return {status: reply.status, headers, body: await reply.text()};
    }),
  );
  return replies.find(({status}) => status === 429);
}

test('on a first morning, Sign in waits out a busy server with no second press', async () => {
  const {email} = (await foundCompany(site)).employee;
  const refusal = await refusalInARush();
  expect(refusal.headers).toHaveProperty('retry-after');

  // Whom a full queue refuses is chance, so its refusal is handed on to the page.
  const page = await site.open();
  let tries = 0;
  await page.route('**/auth/login', (route) =>
    ++tries <= 2 ? route.fulfill(refusal) : route.continue(),
  );
  await signIn(page, email);
  await atHome(page);
  expect(tries).toBe(3);
});
