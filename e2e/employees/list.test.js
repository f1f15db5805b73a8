import {beforeAll, describe, expect, test} from 'vitest';
import {
  addEmployee,
  foundCompany,
  foundTeam,
  uniqueEmail,
} from '../../server/test/support/company.js';
import {
  button,
  field,
  fill,
  heading,
  inspect,
  link,
  see,
  text,
} from '../support/page.js';
import {DESK, PHONE, useSite} from '../support/site.js';
import {acceptInvite, addPerson, LOOKS, sheet, tick} from './support.js';

const site = useSite({mail: false});

const STAFF = 130;
const staffName = (index) => `Worker ${String(index).padStart(3, '0')}`;
let large;

beforeAll(async () => {
  large = await foundCompany(site);
  await addEmployee(large, {name: 'John Lund', department: 'Office'});
  for (let index = 0; index < STAFF; index++) {
    await addEmployee(large, {name: staffName(index), department: 'Yard'});
  }
});

/** Turns the wheel over the list until a row has been drawn. */
async function scrollTo(page, row) {
  await button(page, /Worker 001/).hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 500);
      return row.count();
    })
    .toBe(1);
  await row.scrollIntoViewIfNeeded();
}

describe.each(LOOKS)('at $width px, $scheme', (look) => {
  const picture = (page, name) =>
    inspect(page, `employees-${name}-${look.width}`);

  test('the search and the scroll position survive opening a record', async () => {
    const page = await site.open('employees', {...look, as: large});
    await fill(page, {'Search people': 'worker'});
    await see(page, `${STAFF} people`);
    const row = button(page, /Worker 110/);
    await scrollTo(page, row);
    await row.click();
    await heading(page, 'Worker 110').waitFor();
    if (look.width === PHONE) await button(page, 'Back').click();
    await expect
      .poll(async () => (await row.boundingBox())?.y)
      .toSatisfy((y) => y > 100 && y < 800);
    expect(await field(page, 'Search people').inputValue()).toBe('worker');

    await fill(page, {'Search people': 'worker 0'});
    await expect
      .poll(async () => (await button(page, /Worker 000/).boundingBox())?.y)
      .toBeGreaterThan(100);
  });

  test('E12 near matches are marked, and filters are counted and survive a reload', async () => {
    const page = await site.open('employees', {...look, as: large});
    await fill(page, {'Search people': 'jonh'});
    await see(page, 'No exact match. These names are close.');
    await button(page, /John Lund/).waitFor();
    await picture(page, 'near');
    await button(page, 'Clear search').click();
    await button(page, 'Department').click();
    await picture(page, 'filter');
    await button(sheet(page), 'Office').click();
    await see(page, '1 person');
    await page.reload();
    await see(page, '1 person');
    await fill(page, {'Search people': 'xyzzy'});
    await see(page, 'Nobody fits these filters.');
    await picture(page, 'nobody');
  });

  test('several people are changed at once, and the result says who was skipped', async () => {
    const {admin} = await foundTeam(site);
    const page = await site.open('employees', {...look, as: admin});
    await button(page, 'More actions').click();
    await picture(page, 'menu');
    await page.keyboard.press('Escape');
    await button(page, 'Select people').click();
    await tick(page, 'Ada Lind');
    await tick(page, 'Eli Roth');
    await picture(page, 'selecting');
    for (const action of ['Manager', 'Department', 'Schedule']) {
      await button(page, action).last().click();
      await heading(page, `${action} for 2 people`).waitFor();
      await picture(page, `bulk-${action.toLowerCase()}`);
      await button(page, 'Close').click();
    }
    await button(page, 'Deactivate').click();
    await see(page, 'You are among them');
    await picture(page, 'bulk-deactivate');
    await button(sheet(page), 'Deactivate').click();
    await see(page, 'Done for 1 person.');
    await see(page, 'Ada Lind is the last admin.');
    await picture(page, 'bulk-result');
    await button(page, 'Done').click();
    await button(page, /Eli Roth.*Deactivated/).waitFor();
  });

  test('E8 with no mail server, the link is on screen straight after saving', async () => {
    const page = await site.open('employees', {
      ...look,
      as: await foundCompany(site),
    });
    await addPerson(page, 'Bo Berg', uniqueEmail('bo'));
    await see(sheet(page), 'This server sends no email');
    const shown = await text(page, /#code=/).innerText();
    await picture(page, 'no-mail');
    await button(page, 'Close').click();
    await see(page, 'Invite made, to hand over');
    await link(
      await acceptInvite(site, shown, 'walnut harbour violin'),
      'Home',
    ).waitFor();
  });
});

test('invite slips print in place of the app, each with a code that works', async () => {
  const admin = await foundCompany(site);
  const names = [
    'Bo Berg',
    'Łucja <b>Nowak</b>',
    'María del Carmen Fernández de la Vega y Montenegro',
    ...[1, 2, 3].map(staffName),
  ];
  const people = await Promise.all(
    names.map((name) => addEmployee(admin, {name})),
  );
  const page = await site.open('employees', {
    width: DESK,
    scheme: 'dark',
    as: admin,
  });
  await button(page, 'More actions').click();
  await button(page, /^Invite everyone waiting/).click();
  await see(page, '6 people');
  await button(page, 'Select all').click();
  await heading(page, '6 selected').waitFor();
  await button(page, 'Invite').click();
  await button(sheet(page), 'Invite').click();
  await see(page, 'Done for 6 people.');
  await inspect(page, 'employees-bulk-invites');

  await page.evaluate(
    () =>
      (window.print = () =>
        (window.printed = document.querySelectorAll('article').length)),
  );
  await button(page, 'Print 6 slips').click();
  await expect.poll(() => page.evaluate(() => window.printed)).toBe(6);
  await page.emulateMedia({media: 'print'});
  await page.pdf({
    path: `${import.meta.dirname}/../output/employees-slips.pdf`,
    format: 'A4',
  });
  expect(await page.getByRole('button').count()).toBe(0);
  for (const {name, email} of people) {
    const slip = page.getByRole('article').filter({hasText: email});
    expect(await slip.getByRole('heading').innerText()).toBe(name);
    expect(await slip.getByRole('img').count()).toBe(1);
  }
  const code = await page.getByRole('code').first().innerText();
  await link(
    await acceptInvite(site, `invite#code=${code}`, 'walnut harbour violin'),
    'Home',
  ).waitFor();
});
