import {expect, test} from 'vitest';
import {hire} from '../support/company.js';
import {useLeaveTeam} from './support.js';

const team = useLeaveTeam();

const inboxOf = async (person) => {
  const {items, unread} = await person.ok.get('/notifications');
  const home = await person.ok.get('/home');
  expect([unread, home.unread]).toEqual([items.length, items.length]);
  return items;
};

async function edit({id}, changes) {
  const record = await team.admin.ok.get(`/employees/${id}`);
  await team.admin.ok.put(`/employees/${id}`, {...record, ...changes});
}

test('R1 a request made for someone tells them, and its decision names them', async () => {
  const {admin, manager, employee} = team;
  const request = await team.pending('2027-03-01', '2027-03-02', {
    by: admin,
    employeeId: employee.id,
  });
  await team.decide(request, {status: 'rejected', comment: 'Stocktake'});

  const eli = {aboutId: employee.id, aboutName: 'Eli Roth'};
  const own = {aboutId: null, aboutName: null, refId: request.id};
  expect(await inboxOf(admin)).toMatchObject([
    {kind: 'leave_rejected', actorName: 'Mia Holm', ...eli},
  ]);
  expect(await inboxOf(manager)).toMatchObject([
    {kind: 'leave_requested', ...eli},
  ]);
  expect(await inboxOf(employee)).toMatchObject([
    {kind: 'leave_rejected', actorName: 'Mia Holm', ...own},
    {kind: 'leave_requested', actorName: 'Ada Lind', ...own},
  ]);
});

test('L4 a notice about a report shows only while the reader manages them', async () => {
  const {admin, manager, employee} = team;
  await team.pending('2027-03-01', '2027-03-02');
  await team.decide(
    await team.pending('2027-04-01', '2027-04-01', {by: manager}),
    undefined,
    admin,
  );
  const kinds = async () => (await inboxOf(manager)).map(({kind}) => kind);
  expect(await kinds()).toEqual(['leave_approved', 'leave_requested']);

  const successor = await hire(admin, {name: 'Uma Ek', role: 'manager'});
  await edit(employee, {managerId: successor.id});
  expect(await kinds()).toEqual(['leave_approved']);
  await edit(employee, {managerId: manager.id});
  expect(await kinds()).toEqual(['leave_approved', 'leave_requested']);
  await edit(employee, {managerId: null});
  await edit(manager, {role: 'employee'});
  expect(await kinds()).toEqual(['leave_approved']);
});

test('P12 the notice of a bulk approval covers all its days', async () => {
  const {server, manager, employee} = team;
  for (const date of ['2026-12-14', '2026-12-15', '2026-12-17']) {
    server.setClock(`${date}T10:00:00Z`);
    await employee.ok.post('/punches', {type: 'in'});
    await employee.ok.post('/punches', {type: 'out'});
  }
  server.setClock('2026-12-19T10:00:00Z');
  const {items} = await manager.ok.get('/approvals/attendance');
  await manager.ok.post('/attendance-days/bulk-approve', {
    ids: items.map(({id}) => id),
  });
  expect(await inboxOf(employee)).toMatchObject([
    {kind: 'day_approved', date: '2026-12-14', lastDate: '2026-12-17', days: 3},
  ]);
});
