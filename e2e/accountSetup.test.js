import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll, expect, test} from 'vitest';
import {issueSetupLink} from '../server/src/accounts/setup-codes.ts';
import {openDatabase} from '../server/src/platform/database/open.ts';
import {uniqueEmail} from '../server/test/support/company.js';
import {atHome, fillOrganisation} from './support/account.js';
import {button, field, inspect, see} from './support/page.js';
import {DESK, useSite} from './support/site.js';

const dataDir = mkdtempSync(join(tmpdir(), 'hrms-setup-'));
afterAll(() => rmSync(dataDir, {recursive: true}));

// A public server takes plain HTTP from its own machine.
const site = useSite({
  mail: false,
  env: {DATA_DIR: dataDir, PUBLIC_URL: 'https://hr.example.com'},
});

async function printedLink() {
  const database = await openDatabase({dataDir});
  const server = {database, origin: site.url, trial: false, signup: 'first'};
  return issueSetupLink(server).finally(() => database.close());
}

test('A9 a stranger is asked for the set-up code, and the printed link brings it along', async () => {
  const link = await printedLink();
  const stranger = await site.open();
  await button(stranger, 'Create organisation').click();
  await fillOrganisation(stranger, uniqueEmail());
  await button(stranger, 'Create organisation').click();
  await see(stranger, 'Enter the set-up code from the link');
  await inspect(stranger, 'account-setup-390');

  const owner = await site.open(link, {width: DESK});
  expect(await field(owner, 'Set-up code').inputValue()).toBe(
    link.split('#code=')[1],
  );
  await fillOrganisation(owner, uniqueEmail());
  await inspect(owner, 'account-setup-1280');
  await button(owner, 'Create organisation').click();
  await atHome(owner);
  expect(owner.url()).not.toContain('#code');
});
