import {screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {createClient} from '../../../../server/test/support/client';
import {
  addEmployee,
  foundCompany,
  foundTeam,
  PASSWORD,
} from '../../../../server/test/support/company';
import {openApp, press, see, useServer} from '../../support/app';
import {device} from '../../support/device';

const server = useServer();

const open = (admin, {id}) => openApp({as: admin, at: `employees/${id}`});
const accept = (code) =>
  createClient(server.url).post('/auth/invite/accept', {
    code,
    password: PASSWORD,
  });

test('a record calls, mails, and leads up to the manager and down to the reports', async () => {
  const {admin, manager} = await foundTeam(server);
  const bo = await addEmployee(admin, {
    phone: '+49 30 5550 100',
    managerId: manager.id,
  });
  Linking.openURL.mockResolvedValue();
  await open(admin, bo);
  await press(/5550 100/);
  await press(/^Work email/);
  expect(Linking.openURL.mock.calls.slice(-2)).toEqual([
    ['tel:+49305550100'],
    [`mailto:${bo.email}`],
  ]);
  await press(/Mia Holm/);
  await see('Direct reports (2)');
  await press(/Eli Roth/);
  await screen.findByRole('heading', {name: 'Eli Roth'});
});

test('E8 an invite is handed over by the share sheet, and E7 a revoked one is void', async () => {
  const admin = await foundCompany(server);
  await open(admin, await addEmployee(admin));
  await see('No invite yet');
  await press('Hand over');
  await screen.findByRole('img', {name: 'QR code of the invite link'});
  await press('Share');
  await waitFor(() => expect(device.shared).toHaveLength(1));
  const [, code] = /#code=(\S+)/.exec(device.shared[0].message);
  expect(screen.getByText(code)).toBeOnTheScreen();
  await press('Close');
  await press('Revoke');
  await see('Revoke the invite?');
  await press('Revoke');
  await see('Invite revoked by Ada Lind');
  expect((await accept(code)).status).toBe(422);
});

test('E11 only a record that was never signed into offers Delete', async () => {
  const {admin, employee} = await foundTeam(server);
  await open(admin, employee);
  await see('Reset access');
  expect(screen.queryByText('Delete record')).toBeNull();

  const mistake = await addEmployee(admin);
  await open(admin, mistake);
  await press(/^Delete record/);
  await press('Delete');
  await see('Bo Berg was deleted.');
  expect((await admin.get(`/employees/${mistake.id}`)).status).toBe(404);
});

test('E11 the history is read ten changes at a time, back to the first', async () => {
  const admin = await foundCompany(server);
  let bo = await addEmployee(admin);
  for (let grade = 1; grade <= 11; grade++) {
    bo = await admin.ok.put(`/employees/${bo.id}`, {
      version: bo.version,
      jobTitle: `Grade ${grade}`,
    });
  }
  await open(admin, bo);
  await see('Job title changed from Grade 10 to Grade 11');
  await press('Show earlier changes');
  await see('Job title set to Grade 1');
  expect(screen.queryByText('Show earlier changes')).toBeNull();
});

test('E5 the last admin cannot confirm their own deactivation', async () => {
  const admin = await foundCompany(server);
  await open(admin, admin);
  await press(/^Deactivate/);
  await see(/Ada Lind is the last admin/);
  expect(
    screen.getAllByRole('button', {name: 'Deactivate'}).at(-1),
  ).toBeDisabled();
});

test('E9 an open "in" is offered its correction before the deactivation', async () => {
  const {admin, employee} = await foundTeam(server);
  await employee.ok.post('/punches', {
    type: 'in',
    lat: null,
    lng: null,
    accuracyM: null,
  });
  await open(admin, employee);
  await press(/^Deactivate/);
  await see(/has no punch-out/);
  await press('Add the punch-out');
  await screen.findByLabelText('Reason');
  expect((await admin.ok.get(`/employees/${employee.id}`)).active).toBe(true);
});
