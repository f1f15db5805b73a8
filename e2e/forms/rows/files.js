import {upload} from '../../../server/test/support/client.js';
import {addEmployee} from '../../../server/test/support/company.js';
import {pdf} from '../../../server/test/support/files.js';
import {chooseFile} from '../../support/leave.js';
import {button, see} from '../../support/page.js';
import {NO_ANSWER, STALE, itemsOf, tap} from '../steps.js';

const STAFF =
  'Name,Work email,Department\r\nJosé Núñez,jose@example.com,Stores';

async function givePayslip({admin, employee}, text = 'theirs') {
  const {id: fileId} = await admin.ok.post('/files', upload(pdf(text)));
  return admin.ok.post('/payslips', {
    employeeId: employee.id,
    year: 2027,
    month: 3,
    fileId,
    replace: true,
  });
}

/** The employee's payslips as files, and the notices of them. */
async function payslipsOf({employee}) {
  const payslips = await itemsOf(employee, '/payslips');
  return {
    files: await Promise.all(
      payslips.map(({id}) => employee.ok.get(`/payslips/${id}/file`)),
    ),
    notices: (await itemsOf(employee, '/notifications')).length,
  };
}

const uploading = {
  as: 'admin',
  at: ({employee}) => `payslips/upload?employeeId=${employee.id}`,
  async open(page) {
    await button(page, 'Employee: Eli Roth').waitFor();
    await chooseFile(page, 'Choose PDF', 'march.pdf', pdf('mine'));
    await see(page, 'march.pdf');
  },
  press: 'Upload payslip',
  told: 'payslip uploaded for Eli Roth',
  read: payslipsOf,
  stored: {files: [pdf('mine')], notices: 1},
};

export const fileRows = [
  {
    ...uploading,
    name: 'Upload a payslip',
    form: 'screens/payslips/PayslipUploadScreen.tsx',
    route: 'addPayslip',
    meanwhile: {
      change: givePayslip,
      told: 'Replace this payslip?',
      stored: {files: [pdf('theirs')]},
    },
  },
  {
    ...uploading,
    name: "Send a payslip's file",
    route: 'uploadFile',
    again: {told: NO_ANSWER},
    meanwhile: 'A file is new, and belongs to nothing until it is attached.',
  },
  {
    name: 'Delete a payslip',
    route: 'removePayslip',
    as: 'admin',
    given: givePayslip,
    at: ({employee}) => `payslips?employeeId=${employee.id}`,
    press: ['Delete payslip: March 2027', 'Delete'],
    told: 'No payslips yet',
    read: payslipsOf,
    stored: {files: []},
    meanwhile: {
      change: (world) => givePayslip(world, 'corrected'),
      told: STALE,
      stored: {files: [pdf('corrected')]},
    },
  },
  {
    name: 'Import employees',
    route: 'importEmployees',
    as: 'admin',
    at: 'employees/import',
    async open(page) {
      await chooseFile(page, 'Choose a file', 'staff.csv', Buffer.from(STAFF));
      await tap('Continue')(page);
      await button(page, 'Import 1 person').waitFor();
    },
    press: 'Import 1 person',
    again: {told: NO_ANSWER},
    told: 'Import complete',
    read: ({admin}) => itemsOf(admin, '/employees?q=jose@example.com'),
    stored: [{name: 'José Núñez', version: 1}],
    meanwhile: {
      change: ({admin}) =>
        addEmployee(admin, {email: 'jose@example.com', department: 'Sales'}),
      told: 'records have changed since the preview',
      stored: [{department: 'Sales', version: 1}],
    },
  },
];
