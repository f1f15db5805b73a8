import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  addEmployee,
  foundCompany,
  foundTeam,
  uniqueEmail,
} from '../../../../server/test/support/company';
import {fill, openApp, press, see, useServer} from '../../support/app';
import {device} from '../../support/device';

const server = useServer();

const input = (label) => screen.getByLabelText(label);
const read = (admin, id) => admin.ok.get(`/employees/${id}`);
const openAdd = (admin) => openApp({as: admin, at: 'employees/edit'});

async function openEdit(admin, id) {
  await openApp({as: admin, at: `employees/${id}`});
  await press('Edit');
  await screen.findByLabelText('Name');
}

async function saveElsewhere(admin, id, changes) {
  const {version} = await read(admin, id);
  await admin.ok.put(`/employees/${id}`, {...changes, version});
}

test('E2 and E3 the form suggests the next code and the departments in use', async () => {
  const admin = await foundCompany(server);
  await addEmployee(admin, {code: 'W-007', department: 'Fábrica'});
  await openAdd(admin);
  await screen.findByPlaceholderText('W-008');
  fireEvent(input('Department'), 'focus');
  await fill({
    Name: 'Cy Dahl',
    'Work email': uniqueEmail(),
    Department: 'fabr',
  });
  await press('Use Fábrica');
  await press('Save and invite');
  await see('Invite for Cy Dahl');
  expect((await admin.ok.get('/employees?q=dahl')).items).toMatchObject([
    {code: 'W-008', department: 'Fábrica'},
  ]);
});

test('"Save and add another" keeps the team, but not the person or their role', async () => {
  await openAdd(await foundCompany(server));
  await fill({
    Name: 'Cy Dahl',
    'Work email': uniqueEmail(),
    Department: 'Yard',
  });
  await press('Role: Employee');
  await press(/^Admin/);
  await press('Save and add another');
  await see('Invite for Cy Dahl');
  await press('Close');
  await waitFor(() => expect(input('Name')).toHaveDisplayValue(''));
  expect(input('Department')).toHaveDisplayValue('Yard');
  expect(
    screen.getByRole('button', {name: 'Role: Employee'}),
  ).toBeOnTheScreen();
});

test('a save whose reply was lost can be corrected and repeated, and adds one person', async () => {
  const admin = await foundCompany(server);
  await openAdd(admin);
  await fill({Name: 'Cy Dal', 'Work email': uniqueEmail()});
  const realFetch = globalThis.fetch;
  let lost = false;
  const losing = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async (url, options) => {
      const response = await realFetch(url, options);
      lost ||= options.method === 'PUT';
      if (!lost) return response;
      return new Response('', {status: 504});
    });
  await press('Save and invite');
  await see(/The server cannot be reached/);
  losing.mockRestore();
  await fill({Name: 'Cy Dahl'});
  await press('Save and invite');
  await see('Invite for Cy Dahl');
  expect(
    (await admin.ok.get('/employees')).items.map(({name}) => name),
  ).toEqual(['Ada Lind', 'Cy Dahl']);
});

test('offline, the form says so and keeps its input; leaving it asks first', async () => {
  await openAdd(await foundCompany(server));
  await fill({Name: 'Cy Dahl', 'Work email': uniqueEmail()});
  device.online = false;
  await press('Save and invite');
  await see(/The server cannot be reached/);
  await press('Back');
  await press('Keep editing');
  expect(input('Name')).toHaveDisplayValue('Cy Dahl');
});

test('E1 a code that a leaver holds names them, and reactivates them from the form', async () => {
  const admin = await foundCompany(server);
  const leaver = await addEmployee(admin, {code: 'E006'});
  await admin.ok.post(`/employees/${leaver.id}/deactivate`, {});
  await openAdd(admin);
  await fill({
    Name: 'Bo Berg',
    'Work email': uniqueEmail(),
    'Employee code': 'e006',
  });
  await press('Save and invite');
  await see(/The code E006 belongs to Bo Berg, who is deactivated/);
  await press('Reactivate Bo Berg');
  await press('Rehire');
  await see('Invite for Bo Berg');
  await press('Close');
  await see('Rehired by Ada Lind');
  expect((await admin.ok.get('/employees')).total).toBe(2);
});

test('E4 the picker offers neither employees nor anyone below', async () => {
  const {admin, manager} = await foundTeam(server);
  await addEmployee(admin, {
    name: 'Bo Below',
    role: 'manager',
    managerId: manager.id,
  });
  await addEmployee(admin, {name: 'Cy Beside', role: 'manager'});
  await openApp({as: admin, at: `employees/edit?id=${manager.id}`});
  await press('Manager: No manager');
  await see('Cy Beside');
  expect(screen.queryByText(/Bo Below|Eli Roth/)).toBeNull();
});

test('E5 the last admin who gives up the role is told why not, at the field', async () => {
  const admin = await foundCompany(server);
  await openEdit(admin, admin.id);
  await press('Role: Admin');
  await press('Also approves for their direct reports');
  await press('Save');
  await see(/Ada Lind is the last admin/);
  expect((await read(admin, admin.id)).role).toBe('admin');
});

test('E6 after a conflict, their changes stay, and either value of a contested field can be kept', async () => {
  const {admin, employee} = await foundTeam(server);
  await openEdit(admin, employee.id);
  await fill({Phone: '555 0100', 'Job title': 'Joiner'});
  await saveElsewhere(admin, employee.id, {
    department: 'Yard',
    jobTitle: 'Foreman',
  });
  await press('Save');
  await see('Department set to Yard');
  await press('Foreman', 'radio');
  await press('Back to the form');
  expect(input('Phone')).toHaveDisplayValue('555 0100');
  expect(input('Department')).toHaveDisplayValue('Yard');
  await press('Save');
  await see('Phone set to 555 0100');
  expect(await read(admin, employee.id)).toMatchObject({
    department: 'Yard',
    jobTitle: 'Foreman',
  });
});

test('E6 an edit does not bring back someone who was deactivated meanwhile', async () => {
  const {admin, employee} = await foundTeam(server);
  await openEdit(admin, employee.id);
  await fill({Phone: '555 0100'});
  await admin.ok.post(`/employees/${employee.id}/deactivate`, {});
  await press('Save');
  await see('Status changed from Active to Deactivated');
  await press('Save my changes');
  await see('Phone set to 555 0100');
  expect((await read(admin, employee.id)).status).toBe('inactive');
});

test('E9 and E10 the active switch lists the consequences, deactivates, and rehires', async () => {
  const {admin, manager} = await foundTeam(server);
  await openEdit(admin, manager.id);
  await press('Active', 'switch');
  await see('1 report is left to the admins.');
  await press('Save and deactivate');
  await see('Deactivated by Ada Lind');
  await press('Edit');
  await press('Active', 'switch');
  await press('Save');
  await see('Invite for Mia Holm');
  expect((await read(admin, manager.id)).status).toBe('invited');
});
