import {parse} from 'csv-parse/sync';
import {expect, test} from 'vitest';
import {openWorkplace} from '../attendance/workplace.js';
import {useServer} from '../support/server.js';
import {buildWorld} from '../support/world.js';

const server = useServer();

/** The actions that the employee, their manager and the admin are each offered. */
const offered = (world, path, pick = (reply) => reply) =>
  Promise.all(
    [world.employee, world.manager, world.admin].map(
      async (caller) => pick(await caller.ok.get(path)).actions,
    ),
  );

test.each([
  ['corrections', 'correction'],
  ['leave-requests', 'leave'],
])('one of the %s offers actions while it is pending', async (path, name) => {
  const world = await buildWorld(server);
  const one = `/${path}/${world[name].id}`;
  const list = `/${path}?employeeId=${world.employee.id}`;
  const expected = [['cancel'], ['decide'], ['decide']];
  expect(await offered(world, one)).toEqual(expected);
  expect(await offered(world, list, ({items}) => items[0])).toEqual(expected);

  await world.employee.ok.post(`${one}/cancel`);
  expect(await offered(world, one)).toEqual([[], [], []]);
});

test('an admin may cancel what they sent, and never decide their own', async () => {
  const w = await openWorkplace(server);
  w.at('2027-03-02 09:00');
  const ask = async (employeeId) =>
    (await w.ask('2027-03-01', 'in', '09:00', {employeeId}, w.admin)).body;
  expect((await ask(w.employee.id)).actions).toEqual(['decide', 'cancel']);
  expect((await ask(w.admin.id)).actions).toEqual(['cancel']);
});

test('a day can be decided while it is pending, and corrected for 30 days', async () => {
  const w = await openWorkplace(server);
  await w.shift('2027-03-01', '09:00', '17:30');
  const month = `/attendance-days?month=2027-03&employeeId=${w.employee.id}`;
  const onDay = (day) => offered(w, month, ({items}) => items[day - 1]);
  expect(await onDay(2)).toEqual([[], [], []]);

  w.at('2027-03-31 09:00');
  expect(await onDay(1)).toEqual([
    ['correct'],
    ['decide'],
    ['decide', 'correct'],
  ]);
  await w.decideDay('2027-03-01');
  expect(await onDay(1)).toEqual([['correct'], [], ['correct']]);
  w.at('2027-04-01 09:00');
  expect(await onDay(1)).toEqual([[], [], []]);
});

test('a record offers what its reader may do, and its state allows', async () => {
  const world = await buildWorld(server);
  const always = ['history', 'request', 'payslips', 'managePayslips'];
  expect(await offered(world, `/employees/${world.employee.id}`)).toEqual([
    ['request', 'payslips'],
    [],
    ['edit', 'resetAccess', 'deactivate', ...always],
  ]);
  for (const [person, actions] of [
    [world.invited, ['edit', 'invite', 'deactivate', 'delete']],
    [world.leaver, ['edit', 'reactivate']],
    [world.admin, ['edit', 'deactivate']],
  ]) {
    const record = await world.admin.ok.get(`/employees/${person.id}`);
    expect(record.actions).toEqual([...actions, ...always]);
  }
});

test("P15 a month's totals are the timesheet's", async () => {
  const w = await openWorkplace(server, {
    geofence: {lat: 52.52, lng: 13.405, radiusM: 200},
  });
  const atOffice = [w.employee, {lat: 52.52, lng: 13.405}];
  await w.addHoliday('2027-03-08');
  await w.grantLeave('2027-03-04', '2027-03-04', {halfDay: true});
  await w.shift('2027-03-01', '09:00', '17:30', ...atOffice);
  await w.shift('2027-03-02', '09:00', '13:30', w.employee, {lat: 0, lng: 0});
  await w.work(['2027-03-03 09:00'], ...atOffice);
  w.at('2027-03-09 09:00');

  const {totals} = await w.employee.ok.get('/attendance-days?month=2027-03');
  expect(totals).toEqual({
    days: {
      present: 1,
      half_day: 1,
      absent: 1,
      leave: 0.5,
      holiday: 1,
      weekend: 8,
      incomplete: 1,
    },
    flaggedDays: 1,
    workedMin: 780,
  });
  const [, line] = parse(
    await w.manager.ok.get('/attendance-days/export?month=2027-03&format=csv'),
    {bom: true},
  );
  expect(line.slice(3, 10).map(Number)).toEqual(Object.values(totals.days));
});
