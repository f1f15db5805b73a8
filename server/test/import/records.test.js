import {expect, test} from 'vitest';
import {addEmployee, foundCompany, hire} from '../support/company.js';
import {useServer} from '../support/server.js';
import {apply, csv, failedRows, people, send} from './support.js';

const server = useServer({mail: true});
const NOON = '2027-03-10T11:00:00Z';

async function companyWith(...lines) {
  server.setClock(NOON);
  const admin = await foundCompany(server);
  if (lines.length > 0) await apply(admin, csv(...lines));
  return admin;
}

const errorsIn = async (admin, ...lines) =>
  failedRows((await send(admin, csv(...lines))).body);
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

test('I2 E9 a manager who has left is signed out, and their reports move up', async () => {
  const admin = await companyWith();
  const mia = await hire(admin, {
    name: 'Mia',
    email: 'mia@example.com',
    role: 'manager',
    managerId: admin.id,
  });
  await addEmployee(admin, {
    name: 'Eli',
    email: 'eli@example.com',
    managerId: mia.id,
  });
  const file = csv(
    'Name,Email,Manager,Status,Last day',
    'Eli,eli@example.com,Mia,Active,',
    'Mia,mia@example.com,ADMIN,Terminated,2027-02-26',
    'Old,old@example.com,Mia,,2019-05-31',
  );
  expect(await apply(admin, file)).toMatchObject({
    created: 1,
    updated: 2,
    deactivated: 1,
  });
  expect(await people(admin)).toMatchObject({
    mia: {status: 'inactive', lastDay: '2027-02-26'},
    eli: {managerId: admin.id},
    old: {status: 'inactive', lastDay: '2019-05-31', managerId: null},
  });
  expect((await mia.get('/me')).body.code).toBe('deactivated');
  expect(await apply(admin, file)).toMatchObject({unchanged: 3, updated: 0});
});

test('I5 E9 a last day that is still to come takes effect when it ends', async () => {
  const admin = await companyWith(
    'Name,Email,Last day',
    'Bo,bo@example.com,2027-03-12',
    'Cy,cy@example.com,',
  );
  await apply(admin, csv('Email,Last day', 'cy@example.com,2027-03-19'));
  expect((await people(admin)).bo).toMatchObject({
    active: true,
    lastDay: '2027-03-12',
  });
  server.setClock('2027-03-13T11:00:00Z');
  expect(await people(admin)).toMatchObject({
    bo: {active: false},
    cy: {active: true, lastDay: '2027-03-19'},
  });
});

test('I5 E10 a rehire needs a new join date, so an old file brings nobody back', async () => {
  const header = 'Name,Email,Manager,Status,Join date,Last day';
  const admin = await companyWith(
    header,
    'Bo,bo@example.com,,left,2020-01-06,2021-01-29',
    'Cy,cy@example.com,,left,2020-01-06,2021-01-29',
  );
  expect(
    await errorsIn(admin, header, 'Bo,bo@example.com,,active,2020-01-06,'),
  ).toEqual([[2, 'Join date']]);
  const file = csv(
    header,
    'Bo,bo@example.com,Cy,active,2027-04-01,2021-01-29',
    'Cy,cy@example.com,,active,,',
  );
  await apply(admin, file);
  expect(await people(admin)).toMatchObject({
    bo: {
      status: 'invited',
      joinDate: '2027-04-01',
      lastDay: null,
      managerName: 'Cy',
    },
    cy: {status: 'invited', joinDate: '2027-03-10', role: 'manager'},
  });
  expect((await apply(admin, file)).unchanged).toBe(2);
});

test('P13 a row can give its own schedule, or a part of one', async () => {
  const header = 'Name,Email,Work days,Shift start,Shift end';
  const admin = await companyWith(
    header,
    'Bo,bo@example.com,Fri-Mon,10 pm,6:00',
    'Cy,cy@example.com,"lun, mié",,',
    'Di,di@example.com,,,',
  );
  await apply(admin, csv(header, 'Bo,bo@example.com,,21:00,'));
  expect(await people(admin)).toMatchObject({
    bo: {
      schedule: {
        workDays: [0, 1, 5, 6],
        shiftStart: '21:00',
        shiftEnd: '06:00',
      },
    },
    cy: {schedule: {workDays: [1, 3], shiftStart: '09:00', shiftEnd: '17:30'}},
    di: {schedule: null},
  });
  expect(await errorsIn(admin, header, 'Di,di@example.com,,17:30,')).toEqual([
    [2, 'Shift end'],
  ]);
});

test('I6 invites go out only when asked for, once, and never to leavers', async () => {
  const admin = await companyWith('Name,Email', 'Quiet,quiet@example.com');
  const file = csv(
    'Name,Email,Status',
    'Loud,loud@example.com,',
    'Left,left@example.com,left',
  );
  expect(await apply(admin, file, {invite: true})).toMatchObject({invited: 1});
  expect((await server.mailbox.next('loud@example.com')).code).toBeDefined();
  expect(await apply(admin, file, {invite: true})).toMatchObject({invited: 0});
  expect((await people(admin)).quiet.invite.state).toBe('not_sent');

  expect(await admin.ok.post('/employees/invite-waiting')).toEqual({
    invited: 1,
  });
  await server.mailbox.next('quiet@example.com');
  const recipients = server.mailbox.mails.map(({recipient}) => recipient);
  expect(recipients.filter((to) => /^(loud|left|quiet)@/.test(to))).toEqual([
    'loud@example.com',
    'quiet@example.com',
  ]);
});
