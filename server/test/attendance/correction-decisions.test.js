import {expect, test} from 'vitest';
import {foundCompany, hire} from '../support/company.js';
import {openLive} from '../support/live.js';
import {useServer} from '../support/server.js';
import {afterForgottenOut, allPages, outcome} from './workplace.js';

const server = useServer();
const MONDAY = '2027-03-01';
const TUESDAY = '2027-03-02';

test('an approved "out" makes an incomplete day present, and both sides are told', async () => {
  const w = await afterForgottenOut(server);
  const [own, managers] = await Promise.all(
    [w.employee, w.manager].map(openLive),
  );
  const {status, body} = await w.ask(MONDAY, 'out', '18:00');
  expect([status, body.status]).toEqual([201, 'pending']);
  await expect
    .poll(() => managers.messages)
    .toContainEqual({kind: 'correction_requested', refId: body.id});
  expect(await w.manager.ok.get('/approvals/corrections')).toMatchObject({
    total: 1,
    items: [{...body, actions: ['decide']}],
  });
  expect((await w.home(w.manager)).approvals.corrections).toBe(1);

  await w.approve('corrections', body.id);
  await expect
    .poll(() => own.messages)
    .toContainEqual({kind: 'correction_approved', refId: body.id});
  expect(await w.day(MONDAY)).toMatchObject({
    status: 'present',
    workedMin: 540,
    flags: [],
  });
  own.close();
  managers.close();
});

test('C4 requester and approver see the day as it is and as it would be', async () => {
  const w = await afterForgottenOut(server);
  const change = {
    before: {status: 'incomplete', workedMin: 0},
    after: {status: 'present', workedMin: 540},
  };
  const missed = {date: MONDAY, type: 'out', time: '18:00'};
  expect(
    await w.employee.ok.post('/corrections/preview', missed),
  ).toMatchObject(change);
  const {body} = await w.ask(MONDAY, 'out', '18:00');
  const path = `/corrections/${body.id}`;
  expect(await w.manager.ok.get(path)).toMatchObject(change);
  expect((await w.day(MONDAY)).punches).toHaveLength(1);

  await w.approve('corrections', body.id);
  expect(await w.employee.ok.get(path)).toMatchObject({
    ...change,
    after: {...(await w.day(MONDAY)), actions: ['correct']},
  });
  expect((await (await hire(w.admin)).get(path)).status).toBe(403);
  expect((await (await foundCompany(server)).get(path)).status).toBe(404);
});

test('C5 an admin asks for a leaver, and the request shows who asked', async () => {
  const w = await afterForgottenOut(server);
  const forEli = {employeeId: w.employee.id};
  expect((await w.ask(MONDAY, 'out', '17:00', forEli, w.manager)).status).toBe(
    403,
  );
  await w.admin.ok.post(`/employees/${w.employee.id}/deactivate`, {
    lastDay: MONDAY,
  });
  expect(
    await w.correct(MONDAY, 'out', '17:00', forEli, w.admin),
  ).toMatchObject({
    ...forEli,
    requestedByName: 'Ada Lind',
    decidedByName: 'Mia Holm',
  });
  expect((await w.day(MONDAY)).status).toBe('present');
});

test('R1 the admins are told when there is no manager, or the manager is on leave', async () => {
  const w = await afterForgottenOut(server);
  const told = async () =>
    (await w.admin.ok.get('/notifications')).items
      .filter(({kind}) => kind === 'correction_requested')
      .map(({refId}) => refId);
  await w.ask(MONDAY, 'out', '17:00');
  expect(await told()).toEqual([]);
  const managers = await w.ask(MONDAY, 'in', '09:00', {}, w.manager);
  expect(outcome(await w.approve('corrections', managers.body.id))).toEqual([
    403,
    'own_request',
  ]);
  await w.grantLeave(TUESDAY, TUESDAY, {who: w.manager});
  const meanwhile = await w.ask(MONDAY, 'in', '08:00');
  expect(await told()).toEqual([meanwhile.body.id, managers.body.id]);
});

test('R2 racing approvals of a correction add one punch', async () => {
  const w = await afterForgottenOut(server);
  const {body} = await w.ask(MONDAY, 'out', '18:00');
  const replies = await Promise.all(
    [w.manager, w.admin, w.manager, w.admin].map((who) =>
      w.approve('corrections', body.id, who),
    ),
  );
  expect(replies.map(({status}) => status).sort()).toEqual([
    200, 409, 409, 409,
  ]);
  expect((await w.day(MONDAY)).punches).toHaveLength(2);
});

test('a rejected or cancelled request changes no day, and stays in the list', async () => {
  const w = await afterForgottenOut(server);
  const first = (await w.ask(MONDAY, 'out', '23:00')).body;
  await w.manager.ok.post(`/corrections/${first.id}/decision`, {
    status: 'rejected',
    comment: 'Too late',
  });
  expect(
    (await w.employee.post(`/corrections/${first.id}/cancel`)).status,
  ).toBe(409);
  const second = (await w.ask(MONDAY, 'out', '22:00')).body;
  expect(
    (await w.manager.post(`/corrections/${second.id}/cancel`)).status,
  ).toBe(403);
  await w.employee.ok.post(`/corrections/${second.id}/cancel`);

  expect((await w.day(MONDAY)).status).toBe('incomplete');
  expect(await allPages(w.employee, '/corrections?limit=1')).toMatchObject([
    {status: 'cancelled'},
    {status: 'rejected', comment: 'Too late'},
  ]);
  expect(
    (await w.employee.ok.get('/corrections?status=rejected')).items,
  ).toHaveLength(1);
});
