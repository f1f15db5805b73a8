import {randomUUID} from 'node:crypto';
import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {
  addEmployee,
  foundCompany,
  foundTeam,
  hire,
  uniqueEmail,
} from '../support/company.js';
import {useServer} from '../support/server.js';
import {
  act,
  addManager,
  edit,
  historyOf,
  login,
  open,
  refused,
  search,
  statusesOf,
} from './support.js';

const server = useServer();
const form = (fields) => ({
  name: 'Bo Berg',
  email: uniqueEmail(),
  role: 'employee',
  joinDate: '2020-01-06',
  ...fields,
});
const add = (admin, fields, id = randomUUID()) =>
  admin.put(`/employees/${id}`, form(fields));
const codeOfNext = async (admin) => (await addEmployee(admin)).code;

test('E1 an email is unique whatever its case, and the clash names its holder', async () => {
  const admin = await foundCompany(server);
  const ana = await hire(admin, {
    name: 'Ana Ruiz',
    email: 'Ana.Ruiz@Example.com',
  });
  expect((await login(server, 'ana.ruiz@example.com')).status).toBe(200);
  const clash = refused(409, 'email_taken', {
    fields: {email: 'Ana Ruiz (E001) already has this email.'},
    holder: {id: ana.id, name: 'Ana Ruiz', code: 'E001', status: 'active'},
  });
  expect(await add(admin, {email: 'ana.ruiz@example.com'})).toMatchObject(
    clash,
  );
  expect(
    await edit(admin, await addEmployee(admin), {
      email: 'ANA.ruiz@example.com',
    }),
  ).toMatchObject(clash);
  expect(
    (await add(await foundCompany(server), {email: 'ana.ruiz@example.com'}))
      .status,
  ).toBe(201);
});

test('E1 a leaver keeps their code, and the clash offers to reactivate them', async () => {
  const admin = await foundCompany(server);
  const leaver = await addEmployee(admin, {code: 'E006'});
  await act(admin, leaver, 'deactivate');
  expect(await add(admin, {code: 'e006'})).toMatchObject(
    refused(409, 'code_taken_by_leaver', {
      fields: {code: expect.stringMatching(/Bo Berg.*Reactivate/)},
      holder: {id: leaver.id, status: 'inactive'},
    }),
  );
  expect((await edit(admin, leaver, {code: 'e006'})).body.code).toBe('e006');
});

test.each([{email: 'twin@example.com'}, {code: 'T-1'}])(
  'E1 of racing adds with %j, one is stored',
  async (same) => {
    const admin = await foundCompany(server);
    expect(await statusesOf(range(6).map(() => add(admin, same)))).toEqual([
      201, 409, 409, 409, 409, 409,
    ]);
  },
);

test('E2 a code is text', async () => {
  const admin = await foundCompany(server);
  for (const code of ['00123', '123', '12E3', '007', '7']) {
    expect((await addEmployee(admin, {code})).code).toBe(code);
  }
});

test('E2 an empty code becomes the next free one in the usual pattern', async () => {
  const admin = await foundCompany(server);
  expect(await codeOfNext(admin)).toBe('E001');
  for (const code of ['HR-0099', 'HR-0007', 'HR-0042', 'TEMP9000'])
    await addEmployee(admin, {code});
  expect((await admin.ok.get('/employees/suggestions')).nextCode).toBe(
    'HR-0100',
  );
  expect((await addEmployee(admin, {code: ''})).code).toBe('HR-0100');
  expect(await codeOfNext(admin)).toBe('HR-0101');
});

test('E2 racing adds get different codes, with none left out', async () => {
  const admin = await foundCompany(server);
  const codes = await Promise.all(range(25).map(() => codeOfNext(admin)));
  expect(codes.sort()).toEqual(
    range(1, 26).map((n) => `E${String(n).padStart(3, '0')}`),
  );
});

test('E2 a name is up to 200 characters of any script, with its spaces tidied', async () => {
  const admin = await foundCompany(server);
  expect((await addEmployee(admin, {name: '\u3000王\u00a0 小明\t'})).name).toBe(
    '王 小明',
  );
  const expanding = range(200)
    .map((n) =>
      String.fromCharCode([0xfdfa, 0xfdfb, 0x3300 + ((n * 37) % 88)][n % 3]),
    )
    .join('');
  for (const name of ['Sukarno', expanding])
    expect((await addEmployee(admin, {name})).name).toBe(name);
  for (const name of [' ', 'x'.repeat(201), 'Bo\u0000Berg']) {
    expect(await add(admin, {name})).toMatchObject(
      refused(422, 'invalid', {fields: {name: expect.any(String)}}),
    );
  }
});

test('a new record names each missing field, and an impossible date', async () => {
  const admin = await foundCompany(server);
  const {status, body} = await admin.put(`/employees/${randomUUID()}`, {
    phone: '1',
  });
  expect([status, ...Object.keys(body.fields).sort()]).toEqual([
    422,
    'email',
    'joinDate',
    'name',
    'role',
  ]);
  expect(body.fields.name).toBe('Fill this in.');
  expect(
    (await add(admin, {joinDate: '2027-02-30'})).body.fields.joinDate,
  ).toMatch(/real date/);
  expect((await search(admin, {})).total).toBe(1);
});

test('an add that is sent again, even at the same moment, adds one person', async () => {
  const admin = await foundCompany(server);
  const [id, fields] = [randomUUID(), form({code: '', department: 'Sales'})];
  expect(await statusesOf(range(4).map(() => add(admin, fields, id)))).toEqual([
    200, 200, 200, 201,
  ]);
  expect(await open(admin, {id})).toMatchObject({code: 'E001', version: 1});
  expect(await historyOf(admin, {id})).toHaveLength(1);
});

test('E3 the departments and job titles in use are suggested, the most common first', async () => {
  const admin = await foundCompany(server);
  for (const department of ['Audit', 'Sales', 'Sales'])
    await addEmployee(admin, {department, jobTitle: 'Clerk'});
  expect(await admin.ok.get('/employees/suggestions')).toMatchObject({
    departments: ['Sales', 'Audit'],
    jobTitles: ['Clerk'],
  });
});

test('E6 a field left out keeps its value, and an empty one is cleared', async () => {
  const admin = await foundCompany(server);
  const bo = await addEmployee(admin, {
    phone: '555',
    department: 'Sales',
    managerId: admin.id,
  });
  expect((await edit(admin, bo, {phone: '', code: ''})).body).toEqual({
    ...bo,
    phone: null,
    version: 2,
  });
});

test('E6 the second of two admins sees the conflict, and nothing reverts', async () => {
  const admin = await foundCompany(server);
  const other = await hire(admin, {role: 'admin'});
  const bo = await addEmployee(admin);
  const path = `/employees/${bo.id}`;
  const current = await admin.ok.put(path, {...bo, role: 'manager'});
  const conflict = refused(409, 'stale_record', {current});
  expect(await other.put(path, {...bo, managerId: other.id})).toMatchObject(
    conflict,
  );
  expect(await other.put(path, {managerId: other.id})).toMatchObject(conflict);
  expect(await other.ok.put(path, {...bo, role: 'manager'})).toEqual(current);
});

test('E6 of racing edits on one version, one is stored', async () => {
  const admin = await foundCompany(server);
  const {id, version} = await addEmployee(admin);
  const edits = range(4).map((n) =>
    admin.put(`/employees/${id}`, {phone: `${n}`, version}),
  );
  expect(await statusesOf(edits)).toEqual([200, 409, 409, 409]);
});

test("E6 an admin's open form does not undo what the employee changed", async () => {
  const {admin, employee} = await foundTeam(server);
  const seen = await open(admin, employee);
  await employee.ok.patch('/me', {phone: '555 0100'});
  expect(
    (await admin.put(`/employees/${seen.id}`, {...seen, jobTitle: 'Cook'}))
      .status,
  ).toBe(409);
});

test('E11 each change is logged with who, when, and the old and new value', async () => {
  server.setClock('2027-03-01T09:00:00Z');
  const {admin, manager, employee} = await foundTeam(server);
  const schedule = {workDays: [6], shiftStart: '22:00', shiftEnd: '06:00'};
  await edit(admin, employee, {
    jobTitle: 'Cook',
    managerId: admin.id,
    schedule,
  });
  await employee.ok.patch('/me', {phone: '555'});
  const entries = await historyOf(admin, employee);
  expect(entries.map(({action}) => action)).toEqual([
    'updated',
    'updated',
    'invite_accepted',
    'invited',
    'created',
  ]);
  expect(entries[0]).toMatchObject({
    actorName: 'Eli Roth',
    changes: [{field: 'phone', from: null, to: '555'}],
  });
  expect(entries[1]).toMatchObject({
    actorId: admin.id,
    at: expect.stringMatching(/^2027-03-01T09/),
    changes: [
      {field: 'jobTitle', from: null, to: 'Cook'},
      {field: 'managerId', from: manager.employee.name, to: 'Ada Lind'},
      {field: 'schedule', from: null, to: JSON.stringify(schedule)},
    ],
  });
  const path = `/employees/${employee.id}/history`;
  const {nextCursor} = await admin.ok.get(`${path}?limit=2`);
  expect((await admin.ok.get(`${path}?cursor=${nextCursor}`)).items).toEqual(
    entries.slice(2),
  );
  expect((await admin.delete(path)).status).toBe(404);
});

test('E11 only a record that was never signed into or referred to is deleted', async () => {
  const {admin, employee} = await foundTeam(server);
  const remove = ({id}) => admin.delete(`/employees/${id}`);
  await act(admin, employee, 'reset-access');
  expect(await remove(employee)).toMatchObject(
    refused(409, 'delete_signed_in'),
  );

  const boss = await addManager(admin, 'Boss');
  const typo = await addEmployee(admin, {name: 'Typo', managerId: boss.id});
  await act(admin, typo, 'invite');
  expect(await remove(boss)).toMatchObject(refused(409, 'delete_referred_to'));
  expect((await remove(typo)).status).toBe(204);
  expect((await admin.put(`/employees/${typo.id}`, typo)).status).toBe(404);
  expect((await search(admin, {q: 'typo'})).total).toBe(0);

  const joinDate = '2020-01-06';
  const type = await admin.ok.post('/leave-types', {
    name: 'Annual',
    yearlyQuota: 5,
    allowHalfDay: false,
    requiresAttachment: false,
  });
  await admin.ok.post('/leave-requests', {
    employeeId: boss.id,
    leaveTypeId: type.id,
    startDate: joinDate,
    endDate: joinDate,
    halfDay: false,
    reason: 'Move',
  });
  expect(await remove(boss)).toMatchObject(refused(409, 'delete_referred_to'));
});

test('E13 a manager sees direct reports without the address, and an employee only themselves', async () => {
  const {admin, manager, employee} = await foundTeam(server);
  await edit(admin, manager, {managerId: admin.id});
  await employee.ok.patch('/me', {
    address: '1 Elm Row',
    role: 'admin',
    name: 'Boss',
  });
  expect(await open(employee, employee)).toMatchObject({
    address: '1 Elm Row',
    role: 'employee',
    name: 'Eli Roth',
    managers: [{id: manager.id}, {id: admin.id}],
  });
  expect(await open(admin, manager)).toMatchObject({reportCount: 1});
  expect((await open(admin, employee)).address).toBe('1 Elm Row');
  expect((await open(manager, employee)).address).toBeNull();
  expect(await search(manager, {})).toMatchObject({
    total: 1,
    items: [{id: employee.id, address: null}],
  });
  for (const query of [{q: 'ADMIN'}, {q: 'lnid'}, {managerId: admin.id}])
    expect((await search(manager, query)).items).toEqual([]);
  expect(
    await statusesOf([
      manager.get(`/employees/${admin.id}`),
      manager.put(`/employees/${employee.id}`, {name: 'X'}),
      employee.get(`/employees/${manager.id}`),
      employee.get('/employees'),
    ]),
  ).toEqual([403, 403, 403, 403]);
});

test("E13 another organisation's record does not exist", async () => {
  const [ours, theirs] = [
    await foundCompany(server),
    await foundCompany(server),
  ];
  const record = await addManager(theirs, 'Theirs');
  const path = `/employees/${record.id}`;
  const replies = [
    ours.get(path),
    ours.get(`${path}/history`),
    ours.delete(path),
    ours.delete(`${path}/invite`),
    ours.put(path, {...record, name: 'Ours'}),
    ...[
      'invite',
      'reset-access',
      'deactivate',
      'deactivate/preview',
      'reactivate',
    ].map((action) => act(ours, record, action)),
  ];
  expect(new Set(await statusesOf(replies))).toEqual(new Set([404]));
  expect((await search(ours, {q: 'theirs'})).total).toBe(0);
  expect((await add(ours, {}, record.id)).status).toBe(201);
  expect(await open(theirs, record)).toMatchObject(record);
});

test('A6 a new role holds from the next call', async () => {
  const {admin, employee} = await foundTeam(server);
  await edit(admin, employee, {role: 'admin'});
  expect((await search(employee, {})).total).toBe(3);
});
