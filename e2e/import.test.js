import {readFile} from 'node:fs/promises';
import {describe, expect, test} from 'vitest';
import {foundCompany} from '../server/test/support/company.js';
import {button, heading, inspect, see} from './support/page.js';
import {DESK, PHONE, useSite} from './support/site.js';

const site = useSite({mail: true});

const STAFF = [
  'Staff no;Who;Work email;Manager;Join date;Department;Salary',
  '007;José Núñez;jose@example.com;Zoë Müller;03/04/2024;Warehouse;1900',
  '008;Zoë Müller;zoe@example.com;ADMIN;11/12/2023;Warehouse;2400',
  '009;Cy Lind;cy@example;;01/02/2022;Finance;2100',
].join('\r\n');

async function pick(page, name, text) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  const buffer = Buffer.from(text, 'latin1');
  await (await chooser).setFiles({name, mimeType: 'text/csv', buffer});
}

async function downloaded(page, name) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, name).click(),
  ]);
  return {
    name: file.suggestedFilename(),
    text: await readFile(await file.path(), 'utf8'),
  };
}

describe.each([
  {width: PHONE, scheme: 'light'},
  {width: DESK, scheme: 'dark'},
])('at $width px, $scheme', (look) => {
  test('I1 I2 I3 I7 an admin imports their own sheet, and exports it again', async () => {
    const admin = await foundCompany(site);
    const page = await site.open('employees', {as: admin, ...look});
    const picture = (name) => inspect(page, `import-${name}-${look.width}`);
    await button(page, 'More actions').click();
    await button(page, /^Import a spreadsheet Add/).click();
    expect((await downloaded(page, 'CSV template')).text).toContain(
      'Work email',
    );

    await pick(page, 'scan.csv', '%PDF-1.7\n');
    await see(page, 'This is a PDF file');
    await picture('pick');

    await pick(page, 'staff.csv', STAFF);
    await button(page, 'Who: Do not import').click();
    await button(page, 'Full name').click();
    await button(page, 'Text encoding: WINDOWS-1252').waitFor();
    await page.getByRole('dialog').waitFor({state: 'hidden'});
    await picture('columns');
    await button(page, 'Continue').click();

    await page.getByRole('radio', {name: /Day first/}).click();
    await picture('dates');
    await button(page, 'Continue').click();

    await see(page, 'Row 4 · Work email');
    expect(await button(page, 'Import 2 people').isDisabled()).toBe(true);
    await picture('errors');
    expect(
      (await downloaded(page, 'Download rows with errors')).text,
    ).toContain('009,Cy Lind');
    await page.getByRole('checkbox', {name: /Leave out/}).click();
    await page.getByRole('checkbox', {name: /Mail invites/}).click();
    await page.getByRole('tab', {name: 'New'}).click();
    await picture('preview');
    await button(page, 'Import 2 people').click();

    await heading(page, 'Import complete').waitFor();
    await see(page, '2 invites are on their way.');
    await picture('done');
    await button(page, 'See employees').click();
    await see(page, 'José Núñez');

    await button(page, 'More actions').click();
    await picture('menu');
    const {name, text} = await downloaded(page, /^Export as CSV/);
    expect(name).toMatch(/^employees-[\d-]+\.csv$/);
    expect(text).toContain(
      '007,José Núñez,jose@example.com,Employee,zoe@example.com,2024-04-03',
    );
  });
});
