import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {addEmployee, foundTeam} from '../support/company.js';
import {useServer} from '../support/server.js';
import {accept, historyOf, namesFound, open} from './support.js';

const server = useServer();
const change = (admin, action, people, more) =>
  admin.ok.post('/employees/bulk', {
    action,
    ids: people.map(({id}) => id),
    ...more,
  });

test('a bulk invite gives the slips, and says who was skipped and why', async () => {
  const {admin, employee} = await foundTeam(server);
  const [bo, unknown] = [await addEmployee(admin), {id: randomUUID()}];
  const result = await change(admin, 'invite', [bo, employee, unknown, bo]);
  expect(result).toMatchObject({
    done: [bo.id],
    invites: [{id: bo.id, name: bo.name, email: bo.email}],
    skipped: [
      {
        id: employee.id,
        name: 'Eli Roth',
        message: expect.stringMatching(/already accepted/),
      },
      {...unknown, name: null},
    ],
  });
  expect((await accept(server, result.invites[0].code)).status).toBe(200);
});

test('E4 a bulk change of manager skips those whom it would put in a loop', async () => {
  const {admin, manager} = await foundTeam(server);
  const bo = await addEmployee(admin);
  await change(admin, 'manager', [manager], {managerId: admin.id});
  expect(
    await change(admin, 'manager', [admin, manager, bo], {
      managerId: manager.id,
    }),
  ).toMatchObject({
    done: [bo.id],
    skipped: [{id: admin.id}, {id: manager.id}],
  });
  expect(await namesFound(admin, {managerId: manager.id})).toEqual([
    'Bo Berg',
    'Eli Roth',
  ]);
});

test('E11 a bulk change of department or schedule is logged where it changes something', async () => {
  const {admin, employee} = await foundTeam(server);
  const bo = await addEmployee(admin, {department: 'Yard'});
  await change(admin, 'department', [employee, bo], {department: 'Yard'});
  expect(await namesFound(admin, {q: 'yard'})).toEqual(['Bo Berg', 'Eli Roth']);
  expect((await historyOf(admin, employee))[0].changes).toEqual([
    {field: 'department', from: null, to: 'Yard'},
  ]);
  expect((await open(admin, bo)).version).toBe(1);
  const schedule = {workDays: [1], shiftStart: '06:00', shiftEnd: '14:00'};
  await change(admin, 'schedule', [bo], {schedule});
  expect((await open(admin, bo)).schedule).toEqual(schedule);
});

test('E5 deactivating everyone leaves the last admin', async () => {
  const {admin, manager, employee} = await foundTeam(server);
  expect(
    await change(admin, 'deactivate', [admin, manager, employee]),
  ).toMatchObject({
    done: [manager.id, employee.id],
    skipped: [{id: admin.id, message: expect.stringMatching(/last admin/)}],
  });
  expect(await namesFound(admin, {current: true})).toEqual(['Ada Lind']);
});
