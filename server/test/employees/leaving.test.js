import {range} from 'es-toolkit';
import {beforeEach, expect, test} from 'vitest';
import {settleDue} from '../../src/employees/leaving/leaver-check.ts';
import {createClient} from '../support/client.js';
import {
  addEmployee,
  foundCompany,
  foundTeam,
  hire,
} from '../support/company.js';
import {openLive} from '../support/live.js';
import {useServer} from '../support/server.js';
import {
  accept,
  act,
  addManager,
  edit,
  historyOf,
  login,
  open,
  refused,
} from './support.js';

const server = useServer();
/** Berlin's clocks in March 2027, whose first day is a Monday. */
const at = (day, time) => server.setClock(`2027-03-${day}T${time}:00+01:00`);
beforeEach(() => at('01', '09:00'));

const statusOf = async (admin, person) => (await open(admin, person)).status;
const managerOf = async (admin, person) =>
  (await open(admin, person)).managerId;
const punch = (person, type) =>
  person.ok.post('/punches', {type, lat: null, lng: null, accuracyM: null});
const leaveOf = async (admin, {id}) =>
  (await admin.ok.get(`/leave-requests?employeeId=${id}`)).items.reverse();

async function applyForLeave(admin, person, ...spans) {
  const type = await admin.ok.post('/leave-types', {
    name: 'Annual',
    yearlyQuota: 30,
    allowHalfDay: true,
    requiresAttachment: false,
  });
  for (const [from, to] of spans) {
    await person.ok.post('/leave-requests', {
      leaveTypeId: type.id,
      startDate: `2027-03-${from}`,
      endDate: `2027-03-${to}`,
      halfDay: false,
      reason: 'Rest',
    });
  }
}

async function dayStatuses(admin, {id}, month) {
  const {items} = await admin.ok.get(
    `/attendance-days?month=${month}&employeeId=${id}`,
  );
  return items.map(({status}) => status);
}

test('E9 a leaver is out at their next call, refresh and live connection', async () => {
  const {admin, manager, employee} = await foundTeam(server);
  await employee.ok.post('/devices', {token: 'phone'});
  const live = await openLive(employee);
  expect((await act(admin, employee, 'deactivate')).body).toMatchObject({
    status: 'inactive',
    active: false,
    lastDay: '2027-03-01',
  });
  const out = refused(403, 'deactivated');
  expect(await employee.get('/me')).toMatchObject(out);
  expect(
    await server.guest.post('/auth/refresh', {
      refreshToken: employee.refreshToken,
    }),
  ).toMatchObject(out);
  expect(await login(server, employee.employee.email)).toMatchObject(out);
  expect(await live.closed).toBe(4401);
  expect(
    await server.database.reader.kysely
      .selectFrom('devices')
      .selectAll()
      .execute(),
  ).toEqual([]);
  expect((await manager.ok.get('/team/today')).items).toEqual([]);
  expect(await act(admin, employee, 'deactivate')).toMatchObject(
    refused(409, 'already_deactivated'),
  );
});

test('E9 the successor gets the reports and their pending leave, as the preview says', async () => {
  const {admin, manager, employee} = await foundTeam(server);
  const successor = await hire(admin, {name: 'Sol', role: 'manager'});
  await applyForLeave(admin, employee, ['08', '09']);
  await punch(manager, 'in');
  const leaving = {reassignTo: successor.id};
  expect(
    (await act(admin, manager, 'deactivate/preview', leaving)).body,
  ).toEqual({
    lastDay: '2027-03-01',
    immediate: true,
    reports: 1,
    pendingItems: 1,
    successor: {id: successor.id, name: 'Sol', code: successor.employee.code},
    leaveCancelled: 0,
    leaveShortened: 0,
    openDate: '2027-03-01',
  });
  expect(await statusOf(admin, manager)).toBe('active');
  await act(admin, manager, 'deactivate', leaving);
  expect((await successor.ok.get('/approvals/leave')).items).toMatchObject([
    {employeeId: employee.id},
  ]);
  expect((await historyOf(admin, employee))[0].changes).toEqual([
    {field: 'managerId', from: 'Mia Holm', to: 'Sol'},
  ]);
  expect((await edit(admin, employee, {phone: '1'})).status).toBe(200);
});

test("E9 reports go to the leaver's manager by default, also when `active` is switched", async () => {
  const admin = await foundCompany(server);
  const top = await addManager(admin, 'Top', admin);
  const middle = await addManager(admin, 'Middle', top);
  const bo = await addEmployee(admin, {managerId: middle.id});
  expect((await edit(admin, middle, {active: false})).body.status).toBe(
    'inactive',
  );
  expect(await managerOf(admin, bo)).toBe(top.id);
  await act(admin, top, 'deactivate', {reassignTo: null});
  expect(await managerOf(admin, bo)).toBeNull();
});

test("E9 a successor from below takes the leaver's manager", async () => {
  const admin = await foundCompany(server);
  const leaver = await addManager(admin, 'L', admin);
  const middle = await addManager(admin, 'M', leaver);
  const successor = await addManager(admin, 'S', middle);
  await act(admin, leaver, 'deactivate', {reassignTo: successor.id});
  expect(await managerOf(admin, successor)).toBe(admin.id);
  expect(await managerOf(admin, middle)).toBe(successor.id);
});

test('E9 an unfit successor or an impossible last day changes nothing', async () => {
  const {admin, manager, employee} = await foundTeam(server);
  for (const [leaving, code] of [
    [{reassignTo: manager.id}, 'own_successor'],
    [{reassignTo: employee.id}, 'manager_lacks_role'],
    [{lastDay: '2019-12-31'}, 'leaves_before_joining'],
  ]) {
    const fields = {[Object.keys(leaving)[0]]: expect.any(String)};
    expect(await act(admin, manager, 'deactivate', leaving)).toMatchObject(
      refused(422, code, {fields}),
    );
  }
  expect(await statusOf(admin, manager)).toBe('active');
  expect(
    (await act(admin, manager, 'deactivate', {lastDay: '2027-02-26'})).body,
  ).toMatchObject({status: 'inactive', lastDay: '2027-02-26'});
  expect(await edit(admin, manager, {joinDate: '2027-02-27'})).toMatchObject(
    refused(422, 'leaves_before_joining'),
  );
});

test('E9 a last day takes effect when it ends, once, and only then cuts the leave', async () => {
  const {admin, employee} = await foundTeam(server);
  await applyForLeave(admin, employee, ['02', '05'], ['15', '16']);
  const leaving = {lastDay: '2027-03-03'};
  expect(
    (await act(admin, employee, 'deactivate/preview', leaving)).body,
  ).toMatchObject({immediate: false, leaveCancelled: 1, leaveShortened: 1});
  await act(admin, employee, 'deactivate', leaving);
  at('03', '23:50');
  expect(await employee.ok.get('/me')).toMatchObject({
    status: 'active',
    ...leaving,
  });
  expect(await leaveOf(admin, employee)).toMatchObject([
    {days: 4},
    {status: 'pending'},
  ]);
  at('04', '00:00');
  await Promise.all(
    range(5).map(() => settleDue(server.services, admin.employee.orgId)),
  );
  expect(await employee.get('/me')).toMatchObject(refused(403, 'deactivated'));
  expect(await leaveOf(admin, employee)).toMatchObject([
    {endDate: '2027-03-03', days: 2},
    {status: 'cancelled'},
  ]);
  expect((await historyOf(admin, employee)).slice(0, 2)).toMatchObject([
    {action: 'deactivated', actorId: null},
    {action: 'deactivation_scheduled', actorId: admin.id},
  ]);
});

test('E9 a scheduled deactivation can be moved, and called off', async () => {
  const {admin, manager, employee} = await foundTeam(server);
  for (const person of [manager, employee])
    await act(admin, person, 'deactivate', {lastDay: '2027-03-01'});
  await act(admin, manager, 'deactivate', {lastDay: '2027-03-02'});
  expect((await act(admin, employee, 'reactivate')).body).toMatchObject({
    lastDay: null,
    joinDate: '2020-01-06',
  });
  at('02', '12:00');
  expect(await statusOf(admin, manager)).toBe('active');
  at('03', '12:00');
  expect(await statusOf(admin, manager)).toBe('inactive');
  expect((await employee.get('/me')).status).toBe(200);
  expect(await act(admin, employee, 'reactivate')).toMatchObject(
    refused(409, 'not_leaving'),
  );
});

test('E9 it waits for an "in" until that is closed, or no longer can be', async () => {
  const {admin, manager: forgetful, employee} = await foundTeam(server);
  at('01', '22:00');
  for (const person of [forgetful, employee]) {
    await act(admin, person, 'deactivate', {lastDay: '2027-03-01'});
    await punch(person, 'in');
  }
  at('02', '06:00');
  await punch(employee, 'out');
  expect(await employee.get('/me')).toMatchObject(refused(403, 'deactivated'));
  expect((await dayStatuses(admin, employee, '2027-03'))[0]).toBe('present');
  at('02', '13:50');
  expect(await statusOf(admin, forgetful)).toBe('active');
  at('02', '14:05');
  expect(await statusOf(admin, forgetful)).toBe('inactive');
});

test('E9 the last day follows a later change of time zone or own schedule', async () => {
  const {admin, manager, employee} = await foundTeam(server);
  await edit(admin, employee, {
    schedule: {workDays: [3], shiftStart: '22:00', shiftEnd: '06:00'},
  });
  await act(admin, employee, 'deactivate', {lastDay: '2027-03-03'});
  await edit(admin, employee, {schedule: null});
  at('04', '00:05');
  expect(await statusOf(admin, employee)).toBe('inactive');

  await act(admin, manager, 'deactivate', {lastDay: '2027-03-08'});
  await admin.ok.patch('/organisation', {timeZone: 'Asia/Tokyo'});
  at('08', '16:05');
  expect(await statusOf(admin, manager)).toBe('inactive');
});

test('E9 a successor who no longer fits on the day gives way to the default', async () => {
  const {admin, manager, employee} = await foundTeam(server);
  await edit(admin, manager, {managerId: admin.id});
  const chosen = await addManager(admin, 'Chosen');
  await act(admin, manager, 'deactivate', {
    lastDay: '2027-03-02',
    reassignTo: chosen.id,
  });
  await edit(admin, chosen, {role: 'employee'});
  at('03', '09:00');
  expect(await managerOf(admin, employee)).toBe(admin.id);
});

test('E10 a rehire has the same record, a new invite, and no status for the days between', async () => {
  const {admin, employee} = await foundTeam(server);
  at('03', '09:00');
  await act(admin, employee, 'deactivate', {lastDay: '2027-03-02'});
  at('10', '09:00');
  expect(
    await act(admin, employee, 'reactivate', {joinDate: '2027-03-01'}),
  ).toMatchObject(refused(422, 'rejoins_too_early'));
  expect(
    (await act(admin, employee, 'reactivate', {joinDate: '2027-03-09'})).body,
  ).toMatchObject({
    id: employee.id,
    status: 'invited',
    joinDate: '2027-03-09',
    lastDay: null,
  });
  expect((await login(server, employee.employee.email)).status).toBe(401);
  expect((await employee.get('/me')).status).toBe(401);
  expect(
    (await accept(server, (await act(admin, employee, 'invite')).body.code))
      .status,
  ).toBe(200);
  expect((await dayStatuses(admin, employee, '2027-03')).slice(1, 9)).toEqual([
    'absent',
    ...Array(6).fill(null),
    'absent',
  ]);
});

test('E10 switching `active` on rehires from today, or from the join date given', async () => {
  const admin = await foundCompany(server);
  const bo = await addEmployee(admin);
  await edit(admin, bo, {active: false});
  expect((await edit(admin, bo, {...bo, active: true})).body).toMatchObject({
    status: 'invited',
    joinDate: '2027-03-01',
  });
  await edit(admin, bo, {active: false});
  expect(
    (await edit(admin, bo, {active: true, joinDate: '2027-04-01'})).body,
  ).toMatchObject({status: 'invited', joinDate: '2027-04-01'});
});

test('E10 someone who joined years ago has no absences before they accept', async () => {
  const {admin, employee} = await foundTeam(server);
  for (const person of [employee, await addEmployee(admin)]) {
    expect(await dayStatuses(admin, person, '2027-02')).not.toContain('absent');
  }
});

test('E10 someone who joins next month can sign in, but not punch', async () => {
  const admin = await foundCompany(server);
  const {employee} = await hire(admin, {joinDate: '2027-04-01'});
  const starter = createClient(
    server.url,
    (await login(server, employee.email)).body,
  );
  await expect(punch(starter, 'in')).rejects.toThrow('not_joined');
});

test('P13, L2 an own schedule recounts the leave from tomorrow on', async () => {
  const {admin, employee} = await foundTeam(server);
  await applyForLeave(admin, employee, ['01', '07']);
  const schedule = {workDays: [0, 6], shiftStart: '08:00', shiftEnd: '16:00'};
  expect((await edit(admin, employee, {schedule})).body.schedule).toEqual(
    schedule,
  );
  expect(await leaveOf(admin, employee)).toMatchObject([{days: 3}]);
  await edit(admin, employee, {schedule: null});
  expect(await leaveOf(admin, employee)).toMatchObject([{days: 5}]);
});
