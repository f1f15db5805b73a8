import {
  addEmployee,
  foundCompany,
} from '../../../../server/test/support/company';
import {openApp, press, see, useServer} from '../../support/app';
import {device} from '../../support/device';
import {waitFor} from '@testing-library/react-native';

const server = useServer();

async function choose(...lines) {
  const bytes = Buffer.from(lines.join('\n'));
  device.pickedDocument = {name: 'my staff.csv', type: 'text/csv', bytes};
  await press('Choose a file');
  await see('Check the columns');
}

async function sharedText() {
  await waitFor(() => expect(device.shared).toHaveLength(1));
  return device.shared[0].bytes.toString();
}

test('I1 I2 a file is mapped, previewed, and applied without its bad row', async () => {
  const admin = await foundCompany(server);
  await addEmployee(admin, {
    name: 'Bo',
    email: 'bo@example.com',
    department: 'Sales',
  });
  await openApp({as: admin, at: 'employees/import'});
  await choose(
    'Name,A,B,Department',
    'Bo,bo@example.com,x@example.org,Stock',
    'Cy,cy@example,y@example.org,',
  );
  await see(/No column of email addresses/);
  await press('A: Do not import');
  await press('Work email');
  await press('Continue');

  await see('Row 3 · A');
  await press('Download rows with errors');
  expect(await sharedText()).toContain('Cy,cy@example,');
  await press('Changed', 'tab');
  await see(/Sales.*Stock/);
  await press('Leave out the rows with errors', 'checkbox');
  await press('Import 1 person');
  await see('Import complete');
  expect((await admin.ok.get('/employees?department=Stock')).total).toBe(1);
});

test('I1 a record that changed after the preview brings the preview up to date', async () => {
  const admin = await foundCompany(server);
  await openApp({as: admin, at: 'employees/import'});
  await choose(
    'Code,Name,Email',
    'X1,Bo,bo@example.com',
    'X2,Cy,cy@example.com',
  );
  await press('Continue');
  await addEmployee(admin, {name: 'Someone Else', code: 'X1'});
  await press('Import 2 people');
  await see(/Nothing was imported/);
  await see('Import 1 person');
  expect((await admin.ok.get('/employees')).total).toBe(2);
});

test('I7 the list exports its current search through the share sheet', async () => {
  const admin = await foundCompany(server);
  await addEmployee(admin, {name: 'Bo Berg'});
  await openApp({as: admin, at: 'employees?q=berg'});
  await press('More actions');
  await press(/Export as CSV/);
  const text = await sharedText();
  expect([text.includes('Bo Berg'), text.includes('Ada Lind')]).toEqual([
    true,
    false,
  ]);
});
