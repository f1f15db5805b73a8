import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll, beforeAll} from 'vitest';
import {DEMO_PASSWORD, fillDemo} from '../../server/src/demo/fill.ts';
import {SIGN_INS} from '../../server/src/demo/staff.ts';
import {openDatabase} from '../../server/src/platform/database/open.ts';
import {readSettings} from '../../server/src/platform/settings.ts';
import {createClient} from '../../server/test/support/client.js';
import {useSite} from './site.js';

const NOW = '2027-03-24T14:20:00Z';

/** A site with the demo company on a Wednesday afternoon, and `site.people` by role. */
export function useDemoSite() {
  const env = {START_CLOCK: NOW};
  beforeAll(async () => {
    env.DATA_DIR = mkdtempSync(join(tmpdir(), 'hrms-demo-'));
    const database = await openDatabase(readSettings(env));
    await fillDemo(database, {seed: 1, employees: 40, now: Date.parse(NOW)});
    await database.close();
  });
  // These hooks run last to first, so the server has stopped by then.
  afterAll(() => rmSync(env.DATA_DIR, {recursive: true, force: true}));

  const site = useSite({mail: false, env});
  beforeAll(async () => {
    site.people = {};
    for (const [role, email] of Object.entries(SIGN_INS)) {
      const account = {email, password: DEMO_PASSWORD};
      const signIn = await createClient(site.url).ok.post(
        '/auth/login',
        account,
      );
      site.people[role] = createClient(site.url, {...signIn, ...account});
    }
  });
  return site;
}
