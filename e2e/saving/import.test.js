import {expect, test} from 'vitest';
import {edit} from '../../server/test/employees/support.js';
import {people} from '../../server/test/import/support.js';
import {addEmployee, foundCompany} from '../../server/test/support/company.js';
import {checkbox} from '../attendance/support.js';
import {chooseFile} from '../support/leave.js';
import {button, inspect, see} from '../support/page.js';
import {useSite} from '../support/site.js';
import {openThroughProxy} from './support.js';

const site = useSite();
const STAFF = 'Name,Email\nBo Dahl,bo@example.com\nCy Eng,cy@example.com';

async function previewWithInvites(width) {
  const admin = await foundCompany(site);
  const opened = await openThroughProxy(site, 'employees/import', {
    as: admin,
    width,
  });
  const {page} = opened;
  await chooseFile(page, 'Choose a file', 'staff.csv', Buffer.from(STAFF));
  await button(page, 'Continue').click();
  await checkbox(page, /invite/i).click();
  return {...opened, admin};
}

async function loseReply({page, proxy}) {
  void proxy.dropReply(/^POST \/employees\/import$/);
  await button(page, 'Import 2 people').click();
  await see(page, 'No answer came');
}

test.each([390, 1280])(
  'I1 at %i px, a stopped import shows the new preview and keeps the choices',
  async (width) => {
    const {page, admin} = await previewWithInvites(width);
    await addEmployee(admin, {name: 'Bo Berg', email: 'bo@example.com'});
    await button(page, 'Import 2 people').click();
    await see(page, 'records have changed since the preview');
    await inspect(page, `import-changed-${width}`);
    expect((await people(admin)).bo.name).toBe('Bo Berg');
    expect(await checkbox(page, /invite/i).isChecked()).toBe(true);
    await button(page, 'Import 2 people').click();
    await see(page, 'Import complete');
    expect((await people(admin)).bo.name).toBe('Bo Dahl');
  },
);

test('I1 a second press after a lost reply tells what the first one did', async () => {
  const form = await previewWithInvites();
  await loseReply(form);
  await button(form.page, 'Import 2 people').click();
  await see(form.page, 'Import complete');
  await see(form.page, /2 invites/);
  await inspect(form.page, 'import-repeated');
});

test('I1 a second press does not undo an edit made since the first', async () => {
  const form = await previewWithInvites();
  await loseReply(form);
  await edit(form.admin, (await people(form.admin)).bo, {name: 'Bo Berg'});
  await button(form.page, 'Import 2 people').click();
  await see(form.page, 'Your earlier try may have been applied');
  expect((await people(form.admin)).bo.name).toBe('Bo Berg');
});
