import {expect, test} from 'vitest';
import {upload} from '../server/test/support/client.js';
import {PNG, pdf, pdfOfSize} from '../server/test/support/files.js';
import {
  chooseFile,
  downloadFrom,
  foundLeaveTeam,
  pickDays,
} from './support/leave.js';
import {button, field, fill, inspect, see} from './support/page.js';
import {DESK, PHONE, useSite} from './support/site.js';

const site = useSite({mail: false});

test('each bad request gets its own message, the form keeps its input, and the manager opens the attachment', async () => {
  const {admin, manager, employee, ask} = await foundLeaveTeam(site);
  await admin.ok.post('/leave-types', {
    name: 'Sick leave',
    yearlyQuota: 5,
    requiresAttachment: true,
  });
  await ask('2027-03-15', '2027-03-16');
  const page = await site.open('leave/apply', {as: employee});
  const refused = async (words) => {
    await button(page, 'Submit request').click();
    await page.getByRole('alert').getByText(words).first().waitFor();
  };
  const halfDay = page.getByRole('switch', {name: 'Half day'});

  await fill(page, {Reason: 'Dentist'});
  await refused('Choose a leave type.');
  await page.getByRole('radio', {name: /Annual/}).click();
  await pickDays(page, 16, 17);
  await halfDay.click();
  await refused('A half day must start and end on the same date.');
  await pickDays(page, 16);
  await refused(/overlap the leave from/);
  await pickDays(page, 17);
  await page.getByRole('radio', {name: /Sick/}).click();
  await refused('Sick leave can only be taken in whole days.');
  await halfDay.click();
  await refused(/Sick leave needs an attachment/);
  await inspect(page, 'leave-refused');
  await chooseFile(page, 'Choose PDF', 'big.pdf', pdfOfSize(6_000_000));
  await see(page, 'The file is larger than 5 MB.');
  await chooseFile(page, 'Choose PDF', 'fake.pdf', Buffer.from('plain text'));
  await refused(/not a PDF, JPEG or PNG/);
  expect(await field(page, 'Reason').inputValue()).toBe('Dentist');

  await button(page, 'Clear Attachment').click();
  await chooseFile(page, 'Choose photo', 'note.png', PNG);
  await button(page, 'Clear Attachment').waitFor();
  await button(page, 'Submit request').click();
  await see(page, 'Leave request sent');

  const desk = await site.open('approvals?tab=leave', {
    as: manager,
    width: DESK,
  });
  await button(desk, /Sick leave/).click();
  const {name, bytes} = await downloadFrom(desk, 'Open attachment');
  expect([name, bytes.toString('hex', 0, 3)]).toEqual([
    'leave-2027-03-17.jpg',
    'ffd8ff',
  ]);
  await button(desk, 'Approve').click();
  await button(page, /Sick leave.*Approved/).waitFor();
});

test('L4 an admin applies for someone, who can cancel it, and their manager only reads', async () => {
  const {admin, manager, employee} = await foundLeaveTeam(site);
  const theirs = `leave?employeeId=${employee.id}`;
  const office = await site.open(theirs, {as: admin});
  await button(office, 'Apply for leave').click();
  await pickDays(office, 3);
  await button(office, 'Submit request').click();
  await button(office, /3 Mar 2027.*Pending/).waitFor();

  const watching = await site.open(theirs, {as: manager});
  await button(watching, /Pending/).waitFor();
  expect(await button(watching, 'Apply for leave').count()).toBe(0);

  const page = await site.open('leave', {as: employee});
  await button(page, /Pending/).click();
  await see(page, /Ada Lind/);
  await button(page, 'Cancel request').click();
  await button(page, 'Yes, cancel it').click();
  await button(watching, /Cancelled/).waitFor();
});

test('an admin adds, edits and deletes holidays and leave types', async () => {
  const {admin, ask} = await foundLeaveTeam(site);
  await ask('2027-03-08', '2027-03-08');
  const page = await site.open('holidays', {as: admin});
  const remove = async (row) => {
    await button(page, row).click();
    await button(page, 'Delete').click();
    await button(page, 'Delete').last().click();
  };
  await button(page, 'Add holiday').click();
  await fill(page, {Name: 'New Year', Date: '2028-01-01'});
  await button(page, 'Save').click();
  await button(page, /New Year.*Sat 1 Jan.*Mandatory/).click();
  await page.getByRole('switch', {name: 'Optional'}).click();
  await inspect(page, 'holiday-edit');
  await button(page, 'Save').click();
  await remove(/New Year.*Optional/);
  await see(page, 'No holidays in 2028');

  await page.goto('leave-types');
  await button(page, 'Add leave type').click();
  await fill(page, {Name: 'Study', 'Days a year': '2,5'});
  await inspect(page, 'leave-type-add');
  await button(page, 'Save').click();
  await see(page, '2.5 days a year');
  await remove(/Annual leave/);
  await button(page, /Annual leave.*Archived/).click();
  await button(page, 'Restore').click();
  await expect
    .poll(async () => (await admin.ok.get('/leave-types')).items.length)
    .toBe(2);
});

async function givePayslip(admin, employee) {
  const {id: fileId} = await admin.ok.post('/files', upload(pdf('first')));
  return admin.ok.post('/payslips', {
    employeeId: employee.id,
    year: 2027,
    month: 3,
    fileId,
  });
}

test('a payslip is replaced only after the admin confirms', async () => {
  const {admin, employee} = await foundLeaveTeam(site);
  const {id} = await givePayslip(admin, employee);
  const stored = () => employee.ok.get(`/payslips/${id}/file`);
  const page = await site.open(`payslips/upload?employeeId=${employee.id}`, {
    as: admin,
  });
  await button(page, 'Employee: Eli Roth').waitFor();
  await chooseFile(page, 'Choose PDF', 'march.pdf', pdf('second'));
  await see(page, 'march.pdf');
  await button(page, 'Upload payslip').click();
  await see(page, 'Replace this payslip?');
  await inspect(page, 'payslip-replace');
  await button(page, 'Cancel').click();
  await page.getByRole('alert').waitFor();
  expect(await stored()).toEqual(pdf('first'));

  await button(page, 'Upload payslip').click();
  await button(page, 'Replace').click();
  await button(page, /^March 2027/).waitFor();
  expect(await stored()).toEqual(pdf('second'));
});

test.each([
  {width: PHONE, scheme: 'light'},
  {width: DESK, scheme: 'dark'},
])('the screens speak Spanish at $width px, $scheme', async (look) => {
  const {admin, employee, ask} = await foundLeaveTeam(site, {
    name: 'Vacaciones',
  });
  for (const name of [
    'Asuntos propios',
    'Cuidado de familiares de primer grado',
    'Mudanza',
  ]) {
    await admin.ok.post('/leave-types', {name, yearlyQuota: 2.5});
  }
  await admin.ok.post('/holidays', {date: '2027-03-19', name: 'San José'});
  await ask('2027-03-08', '2027-03-10');
  await givePayslip(admin, employee);
  const page = await site.open('', {as: admin, language: 'es', ...look});
  const whose = `?employeeId=${employee.id}`;
  for (const [path, words] of [
    [`leave${whose}`, 'Pendiente'],
    ['leave-types', '2,5 días al año'],
    ['holidays', 'Obligatorio'],
    [`payslips${whose}`, 'Marzo de 2027'],
    ['profile', 'Código de empleado'],
    ['leave/apply', 'Justificante'],
  ]) {
    await page.goto(path);
    await see(page, words);
    await inspect(
      page,
      `es-${path.match(/[\w/-]+/)[0].replace('/', '-')}-${look.width}`,
    );
  }
  await pickDays(page, 17, 23);
  await button(page, /^Fechas/).click();
  await page.getByRole('checkbox', {name: /San José/}).waitFor();
  await inspect(page, `es-calendar-${look.width}`);
});
