import {expect, test} from 'vitest';
import {addEmployee, foundCompany, hire} from '../support/company.js';
import {useServer} from '../support/server.js';
import {apply, companyAt, csv, errorsIn, people} from './support.js';

const server = useServer({mail: true});
const companyWith = companyAt(server, '2027-03-10T11:00:00Z');
const historyOf = async (admin, {id}) =>
  (await admin.ok.get(`/employees/${id}/history`)).items;

test('I4 a row matches by code, else by email, and an empty cell leaves the value', async () => {
  const admin = await companyWith(
    'Code,Name,Email,Phone',
    '007,Bo,bo@example.com,1',
    '7,Cy,cy@example.com,2',
    '8,Di,di@example.com,3',
  );
  const report = await apply(
    admin,
    csv(
      'Code,Name,Email,Phone',
      '007,Bo,bo2@example.com,',
      '9,,CY@example.com,5',
    ),
  );
  expect(report).toMatchObject({created: 0, updated: 2});
  expect(await people(admin)).toMatchObject({
    bo2: {code: '007', phone: '1'},
    cy: {code: '9', name: 'Cy', phone: '5'},
    di: {active: true, version: 1},
  });
});

test('I4 a code and an email that point to different people are an error', async () => {
  const admin = await companyWith(
    'Code,Name,Email',
    '1,Bo,bo@example.com',
    '2,Cy,cy@example.com',
    '3,Di,di@example.com',
  );
  expect(
    await errorsIn(
      admin,
      'Code,Name,Email',
      '1,Bo,cy@example.com',
      '2,Zed,zed@example.com',
      '3,Di,di2@example.com',
      ',Di,di@example.com',
      'a,Ed,ed@example.com',
      'A,Fi,fi@example.com',
    ),
  ).toEqual([
    [2, 'Code'],
    [3, 'Code'],
    [5, null],
    [7, 'Code'],
  ]);
});

test('I5 a manager is named by email, code or name, and becomes a manager', async () => {
  const admin = await companyWith(
    'Code,Name,Email',
    'M1,Mia Holm,mia@example.com',
  );
  const report = await apply(
    admin,
    csv(
      'Name,Email,Manager',
      'A,a@example.com,ZOE@example.com',
      'B,b@example.com,m1',
      'C,c@example.com,"Müller, Zoe"',
      'D,d@example.com,Mia Holm (M1)',
      'Zoë Müller,zoe@example.com,',
    ),
  );
  expect(report.rows.at(-1)).toMatchObject({
    row: null,
    name: 'Mia Holm',
    changes: [{field: 'role', from: 'employee', to: 'manager'}],
  });
  const {a, b, c, d, zoe, mia} = await people(admin);
  expect([a, b, c, d].map(({managerId}) => managerId)).toEqual([
    zoe.id,
    mia.id,
    zoe.id,
    mia.id,
  ]);
  expect([zoe.role, mia.role]).toEqual(['manager', 'manager']);
  expect([a.code, b.code, a.joinDate]).toEqual(['M2', 'M3', '2027-03-10']);
});

test('I5 E4 a manager must be one person, still here, no employee and not below', async () => {
  const admin = await companyWith(
    'Name,Email,Manager,Status',
    'Top,top@example.com,,',
    'Mid,mid@example.com,Top,',
    'Gone,gone@example.com,,left',
  );
  expect(
    await errorsIn(
      admin,
      'Name,Email,Manager,Role',
      'Twin,t1@example.com,,employee',
      'Twin,t2@example.com,,',
      'A,a@example.com,Twin,',
      'B,b@example.com,t1@example.com,',
      'C,c@example.com,Gone,',
      'D,d@example.com,D,',
      'Top,top@example.com,Mid,',
    ),
  ).toEqual([4, 5, 6, 7, 8].map((row) => [row, 'Manager']));
  expect(
    await errorsIn(admin, 'Email,Role', 'top@example.com,employee'),
  ).toEqual([[2, 'Role']]);
});

test('I5 E5 E7 the last admin stays, and another admin keeps their email', async () => {
  const admin = await companyWith();
  const own = admin.employee.email;
  expect(await errorsIn(admin, 'Email,Status', `${own},left`)).toEqual([
    [2, null],
  ]);
  const second = await hire(admin, {role: 'admin', code: 'A2'});
  expect(
    await errorsIn(
      admin,
      'Email,Role',
      `${own},manager`,
      `${second.employee.email},manager`,
    ),
  ).toEqual([
    [2, 'Role'],
    [3, 'Role'],
  ]);
  expect(await errorsIn(admin, 'Code,Email', 'A2,mine@example.com')).toEqual([
    [2, 'Email'],
  ]);
});

test('I1 I5 rows that depend on a row that is left out are left out too', async () => {
  const admin = await companyWith(
    'Name,Email,Manager',
    'X,x@example.com,Y',
    'Y,y@example.com,',
  );
  const report = await apply(
    admin,
    csv(
      'Name,Email,Manager,Join date',
      'Low,low@example.com,Mid,',
      'Mid,mid@example.com,Top,',
      'Top,top@example.com,,never',
      // Sound only if X's row, which moves X away from Y, were applied.
      'Y,y@example.com,X,',
      'X,x@example.com,Ada Lind,never',
      'Ok,ok@example.com,Y,',
    ),
    {skipErrors: true},
  );
  expect(report.errors.map(({row}) => row)).toEqual([2, 3, 4, 5, 6]);
  expect(report.errors[0].message).toContain('row 3');
  const stored = await people(admin);
  expect(Object.keys(stored)).toEqual(['ok', 'x', 'y']);
  expect([stored.x.role, stored.y.managerId]).toEqual(['employee', null]);
});

test('I5 E11 an imported record has the history of one from the form', async () => {
  const admin = await companyWith();
  const typed = await addEmployee(admin, {
    name: 'Bo',
    email: 'bo@example.com',
    code: 'B',
    managerId: admin.id,
  });
  await admin.ok.put(`/employees/${typed.id}`, {
    phone: '5',
    version: typed.version,
  });
  const other = await foundCompany(server);
  await apply(
    other,
    csv(
      'Code,Name,Email,Manager,Join date',
      'B,Bo,bo@example.com,ADMIN,2020-01-06',
    ),
    {invite: true},
  );
  await apply(other, csv('Email,Phone', 'bo@example.com,5'));
  const told = (entries) =>
    entries.map(({action, actorName, changes}) => ({
      action,
      actorName,
      changes,
    }));
  const {bo} = await people(other);
  expect(told(await historyOf(other, bo))).toEqual(
    told(await historyOf(admin, typed)),
  );
  expect(bo.version).toBe(2);
});
