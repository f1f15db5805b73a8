import {expect, test} from 'vitest';
import {hire} from '../support/company.js';
import {openLive} from '../support/live.js';
import {refusal, statusesOf, useLeaveTeam} from './support.js';

const team = useLeaveTeam();
const {pending, approved, decide, balance, reread} = team;

const REJECT = {status: 'rejected', comment: 'Stocktaking week'};
const APPROVE = {status: 'approved'};
const march = (fields) => pending('2027-03-01', '2027-03-03', fields);
const cancel = ({id}, by) => by.post(`/leave-requests/${id}/cancel`);
const inboxOf = async (client) =>
  (await client.ok.get('/notifications')).items.map(({kind}) => kind);
const queueOf = async (client, query = '') => {
  const {items, total} = await client.ok.get(`/approvals/leave${query}`);
  expect(total).toBe(items.length);
  return items.map(({id}) => id);
};

test('the manager is told of a request, and the employee of the decision', async () => {
  const {admin, manager, employee} = team;
  const live = await openLive(employee);
  const request = await march();
  expect([await inboxOf(manager), await inboxOf(admin)]).toEqual([
    ['leave_requested'],
    [],
  ]);
  expect((await decide(request)).body).toMatchObject({
    status: 'approved',
    decidedByName: 'Mia Holm',
  });
  await expect
    .poll(() => live.messages)
    .toContainEqual({kind: 'leave_approved', refId: request.id});
  expect(await balance()).toMatchObject({approved: 3, pending: 0, balance: 9});
  expect(await queueOf(manager)).toEqual([]);
  live.close();
});

test('R2 a rejection needs a comment of more than spaces, and frees the days', async () => {
  const request = await march();
  for (const comment of [undefined, '', ' \n ']) {
    const {status, body} = await decide(request, {status: 'rejected', comment});
    expect([status, Object.keys(body.fields)]).toEqual([422, ['comment']]);
  }
  expect((await decide(request, REJECT)).body).toMatchObject(REJECT);
  expect(await balance()).toMatchObject({pending: 0, balance: 12});
  await march();
});

test('R2 of two racing decisions the second gets 409, and the balance follows the first', async () => {
  const request = await march();
  expect(
    await statusesOf([decide(request), decide(request, REJECT, team.admin)]),
  ).toEqual([200, 409]);
  const taken = (await reread(request)).status === 'approved' ? 3 : 0;
  expect(await balance()).toMatchObject({approved: taken, pending: 0});
});

test('R2 a cancellation that races a decision leaves one of them', async () => {
  const request = await march();
  expect(
    await statusesOf([decide(request), cancel(request, team.employee)]),
  ).toEqual([200, 409]);
});

test('R1 nobody decides their own leave, nor that of someone they do not manage', async () => {
  const {admin, manager} = team;
  const own = await march({by: admin});
  expect(await decide(own, APPROVE, admin)).toMatchObject(
    refusal(403, 'own_request'),
  );
  expect(await decide(own, APPROVE, manager)).toMatchObject(
    refusal(403, 'forbidden'),
  );
  expect(await queueOf(admin)).toEqual([]);
  const second = await hire(admin, {role: 'admin'});
  expect(await decide(own, APPROVE, second)).toMatchObject({status: 200});
});

test("R1 a manager's queue holds their reports, and an admin can filter by manager", async () => {
  const {admin, manager} = team;
  const [report, own] = [await march(), await march({by: manager})];
  expect(await queueOf(manager)).toEqual([report.id]);
  expect(await queueOf(admin)).toEqual([report.id, own.id]);
  expect(await queueOf(admin, `?managerId=${manager.id}`)).toEqual([report.id]);
});

test('R1 the admins are told when the manager is on leave', async () => {
  const {admin, manager} = team;
  await decide(
    await pending('2026-12-14', '2026-12-15', {by: manager}),
    APPROVE,
    admin,
  );
  await march();
  expect(await inboxOf(admin)).toEqual(['leave_requested', 'leave_requested']);
});

test('only its owner cancels a request, and only while it is pending', async () => {
  const {admin, manager, employee} = team;
  const request = await march();
  expect(
    await statusesOf([cancel(request, manager), cancel(request, admin)]),
  ).toEqual([403, 403]);
  expect((await cancel(request, employee)).body.status).toBe('cancelled');
  expect(await balance()).toMatchObject({balance: 12});
  const again = await approved('2027-03-01', '2027-03-03');
  expect(await cancel(again, employee)).toMatchObject(
    refusal(409, 'not_pending'),
  );
  expect(await balance()).toMatchObject({balance: 9});
});

test('an admin can withdraw what they asked for someone', async () => {
  const request = await march({by: team.admin, employeeId: team.employee.id});
  expect((await cancel(request, team.admin)).body.status).toBe('cancelled');
});

test('approved leave marks its days as leave, and pending leave does not', async () => {
  await approved('2026-12-04', '2026-12-07');
  await pending('2026-12-08', '2026-12-08');
  const {items} = await team.employee.ok.get('/attendance-days?month=2026-12');
  const onLeave = items.filter(({status}) => status === 'leave');
  expect(onLeave.map(({date}) => date)).toEqual(['2026-12-04', '2026-12-07']);
});

test("E9 a leaver's later leave is cancelled, and leave across the last day is cut short", async () => {
  const {admin, employee} = team;
  const before = await approved('2026-12-01', '2026-12-01');
  const across = await approved('2026-12-10', '2026-12-15');
  const after = await march();
  await admin.ok.post(`/employees/${employee.id}/deactivate`, {
    lastDay: '2026-12-11',
  });
  expect(await reread(before)).toEqual(before);
  expect(await reread(across)).toMatchObject({
    status: 'approved',
    endDate: '2026-12-11',
    days: 2,
  });
  expect(await reread(after)).toMatchObject({status: 'cancelled'});
  expect(await balance(2026)).toMatchObject({approved: 3});
  expect(await balance(2027)).toMatchObject({balance: 12});
  expect(
    await team.apply('2026-12-14', '2026-12-14', {
      by: admin,
      employeeId: employee.id,
    }),
  ).toMatchObject(refusal(422, 'leave_outside_employment'));
});

test('E9 pending leave moves to the manager who takes over', async () => {
  const {admin, manager} = team;
  const successor = await hire(admin, {role: 'manager'});
  const request = await march();
  await admin.ok.post(`/employees/${manager.id}/deactivate`, {
    reassignTo: successor.id,
  });
  expect(await queueOf(successor)).toEqual([request.id]);
  expect(await decide(request, APPROVE, successor)).toMatchObject({
    status: 200,
  });
});

test('E6 a closed request that is posted again is not passed off as a new one', async () => {
  const {id} = await team.pending('2027-03-01', '2027-03-02');
  await team.decide({id}, {status: 'rejected', comment: 'Stocktake'});
  expect(await team.apply('2027-03-01', '2027-03-02', {id})).toMatchObject({
    status: 409,
    body: {code: 'already_saved', current: {status: 'rejected'}},
  });
});
