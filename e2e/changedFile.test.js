import {mkdtempSync, rmSync, utimesSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {foundCompany} from '../server/test/support/company.js';
import {pdf} from '../server/test/support/files.js';
import {foundLeaveTeam} from './support/leave.js';
import {button, heading, inspect, see} from './support/page.js';
import {DESK, useSite} from './support/site.js';

const site = useSite({mail: false});

/** A file on disk, last saved an hour ago. */
function savedFile(name, content) {
  const folder = mkdtempSync(join(tmpdir(), 'hrms-picked-'));
  onTestFinished(() => rmSync(folder, {recursive: true}));
  const path = join(folder, name);
  writeFileSync(path, content);
  const earlier = new Date(Date.now() - 3_600_000);
  utimesSync(path, earlier, earlier);
  return path;
}

async function pick(page, label, path) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles(path);
}

test('a staff list that is saved again is picked again, and keeps its mapping', async () => {
  const admin = await foundCompany(site);
  const path = savedFile(
    'staff.csv',
    'Who,Work email,Desk\nJose Nunez,jose@example.com,Finance',
  );
  const page = await site.open('employees/import', {as: admin, width: DESK});
  await pick(page, 'Choose a file', path);
  await button(page, 'Who: Do not import').click();
  await button(page, 'Full name').click();
  await button(page, 'Desk: Do not import').click();
  await button(page, 'Department').click();

  writeFileSync(path, 'Who,Work email\nJosé Núñez,jose@example.com');
  await button(page, 'Continue').click();
  await see(page, 'The file has changed');
  await inspect(page, 'import-file-changed');
  await pick(page, 'Choose the file again', path);
  await button(page, /^Desk:/).waitFor({state: 'hidden'});
  await button(page, 'Who: Full name').waitFor();
  await button(page, 'Continue').click();
  await button(page, 'Import 1 person').click();
  await heading(page, 'Import complete').waitFor();
  expect((await admin.ok.get('/employees?q=jose')).items).toMatchObject([
    {name: 'José Núñez'},
  ]);
});

test('a payslip that is saved again is picked again', async () => {
  const {admin, employee} = await foundLeaveTeam(site);
  const path = savedFile('march.pdf', pdf('Draft'));
  const page = await site.open(`payslips/upload?employeeId=${employee.id}`, {
    as: admin,
  });
  await button(page, 'Employee: Eli Roth').waitFor();
  await pick(page, 'Choose PDF', path);
  await see(page, 'march.pdf');

  writeFileSync(path, pdf('Final'));
  await button(page, 'Upload payslip').click();
  await see(page, 'The file has changed');
  await inspect(page, 'payslip-file-changed');
  await pick(page, 'Choose PDF', path);
  await button(page, 'Choose PDF').waitFor({state: 'hidden'});
  await button(page, 'Upload payslip').click();
  await see(page, 'payslip uploaded for Eli Roth');
  const [{id}] = (await employee.ok.get('/payslips')).items;
  expect(await employee.ok.get(`/payslips/${id}/file`)).toEqual(pdf('Final'));
});
