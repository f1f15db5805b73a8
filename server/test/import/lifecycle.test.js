import {expect, test} from 'vitest';
import {addEmployee, hire} from '../support/company.js';
import {useServer} from '../support/server.js';
import {apply, companyAt, csv, errorsIn, people} from './support.js';

const server = useServer({mail: true});
const companyWith = companyAt(server, '2027-03-10T11:00:00Z');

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

test('I5 E7 a new email re-invites the invited, and tells the old address of the active', async () => {
  const admin = await companyWith('Code,Name,Email', 'W,Wim,wim@example.com');
  await hire(admin, {code: 'K', email: 'kai@example.com'});
  const file = csv('Code,Email', 'W,wim2@example.com', 'K,kai2@example.com');
  expect(await apply(admin, file, {invite: true})).toMatchObject({
    updated: 2,
    invited: 1,
  });
  expect((await server.mailbox.next('wim2@example.com')).code).toBeDefined();
  const notices = () =>
    server.mailbox.mails.filter(
      ({recipient, code}) => recipient === 'kai@example.com' && !code,
    );
  await expect.poll(notices).toHaveLength(1);
  expect((await admin.ok.get('/employees?q=kai2')).total).toBe(1);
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
