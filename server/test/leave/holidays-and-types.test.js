import {expect, test} from 'vitest';
import {addEmployee, foundCompany} from '../support/company.js';
import {refusal, statusesOf, useLeaveTeam} from './support.js';

const team = useLeaveTeam();
const {pending, approved, balance, reread, addHoliday, addType} = team;

const daysOf = async (request) => (await reread(request)).days;
const editType = (fields) =>
  team.admin.ok.put(`/leave-types/${team.annual.id}`, {
    ...team.annual,
    version: undefined,
    ...fields,
  });

test("everyone reads a year's holidays in date order, and only an admin edits them", async () => {
  const {manager, employee} = team;
  const eve = await addHoliday('2026-12-31', {optional: true});
  const may = await addHoliday('2026-05-01');
  const next = await addHoliday('2027-01-01');
  expect((await employee.ok.get('/holidays')).items).toEqual([may, eve]);
  expect((await employee.ok.get('/holidays?year=2027')).items).toEqual([next]);
  const outsider = await foundCompany(team.server);
  expect(
    await statusesOf([
      manager.post('/holidays', {date: '2027-02-01', name: 'Mine'}),
      manager.delete(`/holidays/${may.id}`),
      outsider.put(`/holidays/${may.id}`, may),
      outsider.delete(`/leave-types/${team.annual.id}`),
    ]),
  ).toEqual([403, 403, 404, 404]);
});

test('a date holds one holiday, even when two are added at once', async () => {
  const {admin} = team;
  const add = () =>
    admin.post('/holidays', {date: '2027-05-01', name: 'May Day'});
  expect(await statusesOf([add(), add()])).toEqual([201, 409]);
  const other = await addHoliday('2027-05-02');
  expect(
    await admin.put(`/holidays/${other.id}`, {...other, date: '2027-05-01'}),
  ).toMatchObject(refusal(409, 'holiday_date_taken'));
});

test('L2 adding, moving and removing a holiday recounts the leave that covers it', async () => {
  const {admin} = team;
  const first = await approved('2027-03-01', '2027-03-05');
  const second = await pending('2027-03-08', '2027-03-09');

  const holiday = await addHoliday('2027-03-03', {optional: true});
  expect([await daysOf(first), await daysOf(second)]).toEqual([4, 2]);
  expect(await balance()).toMatchObject({approved: 4, pending: 2, balance: 6});

  await admin.ok.put(`/holidays/${holiday.id}`, {
    ...holiday,
    date: '2027-03-09',
  });
  expect([await daysOf(first), await daysOf(second)]).toEqual([5, 1]);
  expect(await balance()).toMatchObject({approved: 5, pending: 1});

  await admin.ok.delete(`/holidays/${holiday.id}`);
  expect(await balance()).toMatchObject({approved: 5, pending: 2, balance: 5});
});

test('L2 a half day that becomes a holiday costs nothing until the holiday goes', async () => {
  const request = await approved('2027-03-01', '2027-03-01', {halfDay: true});
  const {id} = await addHoliday('2027-03-01');
  expect(await reread(request)).toMatchObject({status: 'approved', days: 0});
  await team.admin.ok.delete(`/holidays/${id}`);
  expect(await balance()).toMatchObject({approved: 0.5});
});

test('L2 a removed holiday charges nothing to cancelled leave', async () => {
  const holiday = await addHoliday('2027-03-02');
  const {id} = await pending('2027-03-01', '2027-03-03');
  await team.employee.ok.post(`/leave-requests/${id}/cancel`);
  await team.admin.ok.delete(`/holidays/${holiday.id}`);
  expect(await balance()).toMatchObject({balance: 12});
});

test('L2 a holiday that races a request is never charged', async () => {
  const [request] = await Promise.all([
    pending('2027-03-01', '2027-03-05'),
    addHoliday('2027-03-03'),
  ]);
  expect(await daysOf(request)).toBe(4);
  expect(await balance()).toMatchObject({pending: 4});
});

test('L2 a change of work days recounts only the leave days still to come', async () => {
  const request = await approved('2026-12-07', '2026-12-21');
  expect(request.days).toBe(11);
  // Both past Mondays stay; the last one, and this week's Friday, are now off.
  await team.admin.ok.patch('/organisation', {workDays: [2, 3, 4]});
  expect(await daysOf(request)).toBe(9);
  await team.admin.ok.patch('/organisation', {workDays: [2, 3, 4, 5, 6]});
  expect(await balance(2026)).toMatchObject({approved: 11});
});

test('L2 for someone not tracked yet, a change of work days recounts all their leave', async () => {
  const {admin} = team;
  const {id: employeeId} = await addEmployee(admin);
  const request = await pending('2026-12-07', '2026-12-15', {
    by: admin,
    employeeId,
  });
  await admin.ok.patch('/organisation', {workDays: [2, 3, 4, 5]});
  expect([request.days, await daysOf(request)]).toEqual([7, 5]);
});

test("L2 a change of one person's schedule recounts their leave alone", async () => {
  const {admin, manager, employee} = team;
  const own = await approved('2027-03-01', '2027-03-05');
  const other = await pending('2027-03-01', '2027-03-05', {by: manager});
  const record = await admin.ok.get(`/employees/${employee.id}`);
  const schedule = {workDays: [1, 2], shiftStart: '09:00', shiftEnd: '17:30'};
  await admin.ok.put(`/employees/${employee.id}`, {...record, schedule});
  expect([await daysOf(own), await daysOf(other)]).toEqual([2, 5]);
});

test('L3 a quota change holds from the current year on', async () => {
  const quotas = () =>
    Promise.all(
      [2025, 2026, 2027, 2028].map(async (year) => (await balance(year)).quota),
    );
  await editType({yearlyQuota: 15});
  await editType({yearlyQuota: 20});
  expect(await quotas()).toEqual([12, 20, 20, 20]);
  team.server.setClock('2027-01-04T09:00:00Z');
  await editType({yearlyQuota: 22.4});
  expect(await quotas()).toEqual([12, 20, 22.4, 22.4]);
  await pending('2027-03-01', '2027-03-30');
  expect(await balance()).toMatchObject({balance: 0.4});
});

test('L3 a type with requests is archived, and one without is deleted', async () => {
  const {admin, employee, annual} = team;
  const unused = await addType({name: 'Study'});
  const request = await pending('2027-03-01', '2027-03-01');
  for (const {id} of [annual, unused])
    await admin.ok.delete(`/leave-types/${id}`);

  expect((await employee.ok.get('/leave-types')).items).toEqual([]);
  expect((await admin.ok.get('/leave-types?archived=true')).items).toEqual([
    {...annual, archived: true, version: 2},
  ]);
  expect(await team.apply('2027-03-02', '2027-03-02')).toMatchObject(
    refusal(422, 'leave_type_unknown'),
  );
  expect((await team.decide(request)).body).toMatchObject({
    status: 'approved',
    leaveTypeName: 'Annual',
  });

  await editType({archived: false});
  expect(await balance()).toMatchObject({approved: 1});
});

test('leave types have different names, and there are at most 100', async () => {
  const add = (name) => team.admin.post('/leave-types', {name, yearlyQuota: 1});
  expect(await add(' annual')).toMatchObject(
    refusal(409, 'leave_type_name_taken'),
  );
  for (let count = 1; count < 100; count++)
    await addType({name: `Type ${count}`});
  expect(await add('One more')).toMatchObject(
    refusal(422, 'too_many_leave_types'),
  );
});
