import {needsOwnLook} from '@hrms/core';
import {expect, test} from 'vitest';
import * as z from 'zod';
import {addEmployee, foundCompany, hire} from '../support/company.js';
import {useServer} from '../support/server.js';
import {NIGHT_SHIFT, openWorkplace} from './workplace.js';

const server = useServer();

const statuses = (days) => days.map(({status}) => status);

test.each([
  ['17:00', 'present'],
  ['16:59', 'half_day'],
  ['13:00', 'half_day'],
  ['12:59', 'absent'],
])('09:00 to %s is %s', async (end, status) => {
  const w = await openWorkplace(server);
  await w.shift('2027-03-01', '09:00', end);
  w.at('2027-03-02 08:00');
  expect((await w.day('2027-03-01')).status).toBe(status);
});

test('every date has an id of its own, which its first punch does not change', async () => {
  const w = await openWorkplace(server);
  const ids = async (who) => (await w.month('2027-03', who)).map(({id}) => id);
  const before = await ids();
  await w.shift('2027-03-01', '09:00', '17:00');
  expect(await ids()).toEqual(before);
  expect(new Set([...before, ...(await ids(w.manager))]).size).toBe(62);
  for (const id of before) expect(z.uuid().parse(id)).toBe(id);
});

test('P9 nobody is absent today or in the future', async () => {
  const w = await openWorkplace(server);
  await w.shift('2027-03-02', '09:00', '10:00');
  w.at('2027-03-02 23:58');
  expect(statuses(await w.month('2027-03')).slice(0, 7)).toEqual([
    'absent',
    null,
    null,
    null,
    null,
    'weekend',
    'weekend',
  ]);
});

test('P9 P12 an "in" on a Saturday that is never closed is a weekend, flagged and left out of "Select all"', async () => {
  const w = await openWorkplace(server);
  await w.punch('in', '2027-03-06 09:00');
  w.at('2027-03-08 09:00');
  expect((await w.manager.ok.get('/approvals/attendance')).items).toMatchObject(
    [{status: 'weekend', flags: ['incomplete']}],
  );
  expect(needsOwnLook(await w.day('2027-03-06'))).toBe(true);
  expect((await w.home()).incompleteDays).toEqual([
    {date: '2027-03-06', missing: 'out'},
  ]);
});

test('P9 holiday overrides weekend and leave, leave overrides the hours, and the minutes stay', async () => {
  const w = await openWorkplace(server);
  await w.grantLeave('2027-03-01', '2027-03-02');
  await w.grantLeave('2027-03-03', '2027-03-03', {halfDay: true});
  await w.grantLeave('2027-03-04', '2027-03-04', {pending: true});
  await w.addHoliday('2027-03-02');
  await w.addHoliday('2027-03-06');
  for (const day of ['01', '02', '03', '04', '06', '07']) {
    await w.shift(`2027-03-${day}`, '09:00', '17:00');
  }
  const week = (await w.month('2027-03')).slice(0, 7);
  expect(
    week.map((day) => [day.status, day.workedMin, day.leaveDays, day.note]),
  ).toEqual([
    ['leave', 480, 1, 'Annual'],
    ['holiday', 480, 0, 'Spring day'],
    ['leave', 480, 0.5, 'Annual'],
    ['present', 480, 0, null],
    ['absent', 0, 0, null],
    ['holiday', 480, 0, 'Spring day'],
    ['weekend', 480, 0, null],
  ]);
});

test('P10 a full day is pending at once, and a further "in" reopens it', async () => {
  const w = await openWorkplace(server);
  await w.shift('2027-03-01', '09:00', '17:00');
  expect((await w.day('2027-03-01')).approval).toBe('pending');
  await w.punch('in', '2027-03-01 18:00');
  expect(await w.day('2027-03-01')).toMatchObject({
    approval: null,
    status: null,
  });
  expect((await w.manager.ok.get('/approvals/attendance')).total).toBe(0);
});

test('P10 a short day closes when no "in" can belong to it any more', async () => {
  const w = await openWorkplace(server);
  const pendingAt = async (local) => {
    w.at(local);
    return (await w.manager.ok.get('/approvals/attendance')).total;
  };
  await w.shift('2027-03-01', '09:00', '14:00');
  expect(await pendingAt('2027-03-01 23:58')).toBe(0);
  expect(await pendingAt('2027-03-02 00:00')).toBe(1);
  await w.shift('2027-03-02', '18:00', '23:00');
  expect(await pendingAt('2027-03-03 00:58')).toBe(1);
  expect(await pendingAt('2027-03-03 01:01')).toBe(2);
  expect(await pendingAt('2027-03-20 12:00')).toBe(2);
  expect((await w.day('2027-03-10')).approval).toBeNull();
});

test("P13 a person's own schedule decides their weekends and their nights", async () => {
  const w = await openWorkplace(server);
  const nurse = await hire(w.admin, {
    schedule: {workDays: [0, 6], ...NIGHT_SHIFT},
  });
  expect((await w.punch('in', '2027-03-07 01:00', {}, nurse)).body.date).toBe(
    '2027-03-06',
  );
  expect((await w.punch('in', '2027-03-07 01:00')).body.date).toBe(
    '2027-03-07',
  );
  expect(statuses(await w.month('2027-03', nurse)).slice(4, 8)).toEqual([
    'weekend',
    null,
    null,
    'weekend',
  ]);
});

test('P13 new work days and a new zone hold from the next day, and past days stay', async () => {
  const w = await openWorkplace(server);
  await w.punch('in', '2027-03-02 09:00');
  await w.admin.ok.patch('/organisation', {
    workDays: [4, 5, 6],
    timeZone: 'Asia/Tokyo',
  });
  await w.punch('out', '2027-03-02 18:00');
  expect((await w.home()).today.date).toBe('2027-03-02');
  expect((await w.punch('in', '2027-03-03 17:00')).body.date).toBe(
    '2027-03-04',
  );
  w.at('2027-03-08 12:00');
  expect(statuses(await w.month('2027-03')).slice(0, 6)).toEqual([
    'absent',
    'present',
    'weekend',
    'incomplete',
    'absent',
    'absent',
  ]);
});

test('E10 nobody is absent before they accept their invite, and such a day can be corrected', async () => {
  const w = await openWorkplace(server);
  w.at('2027-03-04 15:00');
  const veteran = await hire(w.admin, {managerId: w.manager.id});
  const invited = await addEmployee(w.admin);
  w.at('2027-03-06 09:00');
  await w.correct('2027-03-02', 'in', '09:00', {}, veteran);
  await w.correct('2027-03-02', 'out', '17:00', {}, veteran);
  const days = (await w.month('2027-03', veteran)).slice(0, 5);
  expect(days.map(({status, tracked}) => [status, tracked])).toEqual([
    [null, false],
    ['present', true],
    [null, false],
    ['absent', true],
    ['absent', true],
  ]);
  expect(statuses(await w.month('2027-02', veteran))).not.toContain('absent');
  expect(statuses(await w.month('2027-03', invited))).not.toContain('absent');
});

test('E10 the days between leaving and a rehire have no status', async () => {
  const w = await openWorkplace(server);
  const path = `/employees/${w.employee.id}`;
  await w.shift('2027-03-01', '09:00', '17:00');
  w.at('2027-03-04 09:00');
  await w.admin.ok.post(`${path}/deactivate`, {lastDay: '2027-03-02'});
  await w.admin.ok.post(`${path}/reactivate`, {joinDate: '2027-03-08'});
  w.at('2027-03-10 09:00');
  const days = (await w.month('2027-03')).slice(0, 8);
  expect(statuses(days)).toEqual([
    'present',
    'absent',
    ...Array(5).fill(null),
    'absent',
  ]);
  expect(days[5].employed).toBe(false);
});

test('E9 a last day waits for an "in" that can still be closed, and starts no new day', async () => {
  const w = await openWorkplace(server);
  await w.punch('in', '2027-03-01 20:00');
  await w.admin.ok.post(`/employees/${w.employee.id}/deactivate`, {
    lastDay: '2027-03-01',
  });
  w.at('2027-03-02 04:00');
  expect((await w.home()).today).toMatchObject({
    state: 'in',
    canStartNewDay: false,
  });
  expect((await w.punch('in', '2027-03-02 04:00')).body.code).toBe(
    'employment_over',
  );
  expect((await w.punch('out', '2027-03-02 04:00')).status).toBe(201);
  expect((await w.employee.get('/home')).body.code).toBe('deactivated');
  expect((await w.day('2027-03-01')).workedMin).toBe(480);
});

test("E13 a month and its punches are for their owner, the owner's manager and admins", async () => {
  const w = await openWorkplace(server);
  const otherManager = await hire(w.admin, {role: 'manager'});
  const stranger = await foundCompany(server);
  const people = [w.employee, w.manager, w.admin, otherManager, stranger];
  for (const path of [
    '/attendance-days?month=2027-03&',
    '/punches?',
    '/corrections?',
  ]) {
    const replies = await Promise.all(
      people.map((who) => who.get(`${path}employeeId=${w.employee.id}`)),
    );
    expect(replies.map(({status}) => status)).toEqual([
      200, 200, 200, 403, 404,
    ]);
  }
});
