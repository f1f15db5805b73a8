import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {foundCompany, hire, uniqueEmail} from '../support/company.js';
import {openLive} from '../support/live.js';
import {useServer} from '../support/server.js';
import {allPages, openWorkplace, outcome} from './workplace.js';

const server = useServer();
const MONDAY = '2027-03-01';

async function afterFullMonday() {
  const w = await openWorkplace(server);
  await w.shift(MONDAY, '09:00', '17:00');
  return {...w, dayId: (await w.day(MONDAY)).id};
}

const inboxOf = async (who) => (await who.ok.get('/notifications')).items;

test('P11 an approved day takes no "in"', async () => {
  const w = await afterFullMonday();
  expect((await w.decideDay(MONDAY)).body).toMatchObject({
    approval: 'approved',
    approvedBy: w.manager.id,
  });
  expect(outcome(await w.punch('in', `${MONDAY} 18:00`))).toEqual([
    409,
    'day_locked',
  ]);
  expect((await w.home()).today).toMatchObject({
    state: 'out',
    blocked: 'approved',
  });
  expect(await inboxOf(w.employee)).toMatchObject([
    {kind: 'day_approved', refId: w.dayId, date: MONDAY},
  ]);
});

test('P11 a correction leaves an approved day approved, and its "out" makes it pending', async () => {
  const w = await afterFullMonday();
  await w.decideDay(MONDAY);
  w.at(`${MONDAY} 19:00`);
  await w.correct(MONDAY, 'in', '08:00');
  expect(await w.day(MONDAY)).toMatchObject({
    approval: 'approved',
    workedMin: 540,
  });
  await w.correct(MONDAY, 'in', '18:00');
  expect((await w.day(MONDAY)).approval).toBe('approved');
  expect((await w.punch('out', `${MONDAY} 20:00`)).status).toBe(201);
  expect(await w.day(MONDAY)).toMatchObject({
    approval: 'pending',
    approvedBy: null,
    workedMin: 660,
  });
});

test('P11 a rejection needs a comment, and a correction makes the day pending again', async () => {
  const w = await afterFullMonday();
  for (const empty of [undefined, '', ' \n ']) {
    const {status, body} = await w.decideDay(MONDAY, 'rejected', empty);
    expect([status, Object.keys(body.fields)]).toEqual([422, ['comment']]);
  }
  await w.decideDay(MONDAY, 'rejected', 'You left at 16:00');
  expect(await w.day(MONDAY)).toMatchObject({
    approval: 'rejected',
    comment: 'You left at 16:00',
  });
  w.at('2027-03-02 09:00');
  await w.correct(MONDAY, 'out', '16:00');
  expect(await w.day(MONDAY)).toMatchObject({
    approval: 'pending',
    comment: null,
    workedMin: 420,
  });
  expect((await w.manager.ok.get('/approvals/attendance')).total).toBe(1);
});

test('P10 a day that is open, or has no punches, cannot be decided', async () => {
  const w = await openWorkplace(server);
  await w.shift('2027-03-02', '09:00', '12:00');
  expect(outcome(await w.decideDay('2027-03-02'))).toEqual([
    409,
    'day_still_open',
  ]);
  expect(outcome(await w.decideDay(MONDAY))).toEqual([
    409,
    'day_without_punches',
  ]);
});

test('P12 bulk approve says what it approved, and what it skipped and why', async () => {
  const w = await afterFullMonday();
  await w.shift('2027-03-02', '09:00', '17:00', w.manager);
  await w.shift('2027-03-02', '09:00', '17:00');
  await w.punch('in', '2027-03-03 09:00');
  await w.shift('2027-03-04', '09:00', '17:00');
  await w.punch('in', '2027-03-05 09:00');
  await w.decideDay(MONDAY);
  const [done, full, incomplete, other, open] = (await w.month('2027-03')).map(
    ({id}) => id,
  );
  const own = (await w.day('2027-03-02', w.manager)).id;
  const unknown = [randomUUID(), `${full.slice(0, -5)}fffff`];

  const ids = [other, done, full, full, incomplete, open, own, ...unknown];
  expect(
    await w.manager.ok.post('/attendance-days/bulk-approve', {ids}),
  ).toEqual({
    approved: [other, full, incomplete],
    skipped: [
      {id: done, message: 'This is no longer pending.', approvedByCaller: true},
      {id: open, message: expect.stringContaining('still open')},
      {id: own, message: expect.stringContaining('your own')},
      ...unknown.map((id) => ({
        id,
        message: expect.stringContaining('does not exist'),
      })),
    ],
  });
  expect((await w.manager.ok.get('/approvals/attendance')).total).toBe(0);
  expect(await inboxOf(w.employee)).toMatchObject([
    {kind: 'day_approved', refId: full},
    {kind: 'day_approved', refId: done},
  ]);
});

test('people whose ids differ in one digit have separate days', async () => {
  const w = await openWorkplace(server);
  w.at('2027-03-02 09:00');
  const twins = [];
  for (const digit of [1, 2]) {
    const twin = await w.admin.ok.put(
      `/employees/00000000-0000-4000-8000-00000000000${digit}`,
      {
        name: 'Twin',
        email: uniqueEmail(),
        role: 'employee',
        joinDate: '2020-01-06',
        managerId: w.manager.id,
      },
    );
    await w.correct(MONDAY, 'in', '09:00', {employeeId: twin.id}, w.admin);
    twins.push(twin);
  }
  await w.approve('attendance-days', (await w.day(MONDAY, twins[1])).id);
  expect((await w.day(MONDAY, twins[0])).approval).toBe('pending');
  expect((await w.day(MONDAY, twins[1])).approval).toBe('approved');
});

test("R1 the owner's current manager or an admin decides a day, never the owner", async () => {
  const w = await afterFullMonday();
  const successor = await hire(w.admin, {role: 'manager'});
  const decide = async (who) =>
    (await w.approve('attendance-days', w.dayId, who)).status;
  expect(await decide(w.employee)).toBe(403);
  expect(await decide(successor)).toBe(403);
  expect(await decide(await foundCompany(server))).toBe(404);

  const path = `/employees/${w.employee.id}`;
  await w.admin.ok.put(path, {
    ...(await w.admin.ok.get(path)),
    managerId: successor.id,
  });
  expect(await decide(w.manager)).toBe(403);
  expect((await w.manager.ok.get('/approvals/attendance')).items).toEqual([]);
  expect(await decide(successor)).toBe(200);
});

test("R1 a sole admin's own day stays pending until there is a second admin", async () => {
  const w = await openWorkplace(server);
  await w.shift(MONDAY, '09:00', '17:00', w.admin);
  const {id} = await w.day(MONDAY, w.admin);
  expect(outcome(await w.approve('attendance-days', id, w.admin))).toEqual([
    403,
    'own_request',
  ]);
  expect(await w.home(w.admin)).toMatchObject({
    noApprover: true,
    approvals: {attendance: 0},
  });
  const second = await hire(w.admin, {role: 'admin'});
  expect((await w.home(w.admin)).noApprover).toBe(false);
  expect((await w.approve('attendance-days', id, second)).status).toBe(200);
});

test('R1 an admin sees all pending days, oldest first, and can filter by manager', async () => {
  const w = await afterFullMonday();
  await w.shift('2027-03-02', '09:00', '17:00', w.manager);
  await w.shift('2027-03-03', '09:00', '17:00');
  const dates = async (who, query = '') =>
    (await allPages(who, `/approvals/attendance?limit=1${query}`)).map(
      ({date}) => date.slice(8),
    );
  expect(await dates(w.admin)).toEqual(['01', '02', '03']);
  expect(await dates(w.admin, `&managerId=${w.manager.id}`)).toEqual([
    '01',
    '03',
  ]);
  expect(await dates(w.manager)).toEqual(['01', '03']);
  expect(await dates(w.manager, `&managerId=${w.admin.id}`)).toEqual([]);

  const cursor = Buffer.from('["soon","a","b"]').toString('base64url');
  expect(
    outcome(await w.admin.get(`/approvals/attendance?cursor=${cursor}`)),
  ).toEqual([422, 'bad_cursor']);
});

test('R2 of racing decisions on a day, one is taken', async () => {
  const w = await afterFullMonday();
  await Promise.all([w.home(w.manager), w.home(w.admin)]);
  const path = `/attendance-days/${w.dayId}/decision`;
  const replies = await Promise.all(
    Array.from({length: 10}, (_, index) =>
      index % 2
        ? w.manager.post(path, {status: 'approved'})
        : w.admin.post(path, {status: 'rejected', comment: 'No'}),
    ),
  );
  expect(replies.map(({status}) => status).sort()).toEqual([
    200,
    ...Array(9).fill(409),
  ]);
  // As its owner reads it, whoever won.
  expect(await w.day(MONDAY)).toEqual({
    ...replies.find(({status}) => status === 200).body,
    actions: ['correct'],
  });
  expect(await inboxOf(w.employee)).toHaveLength(1);
});

test('P11 an approval that races an "in" never locks an open day', async () => {
  const w = await afterFullMonday();
  await w.home(w.manager);
  const replies = await Promise.all([
    w.employee.post('/punches', {type: 'in'}),
    w.approve('attendance-days', w.dayId),
  ]);
  expect(replies.filter(({status}) => status === 409)).toHaveLength(1);
});

test('a punch and a decision reach those who see them, live, and nobody else', async () => {
  const w = await openWorkplace(server);
  await w.punch('in', `${MONDAY} 09:00`);
  w.at(`${MONDAY} 17:00`);
  const bystander = await hire(w.admin, {role: 'manager'});
  const people = [w.employee, w.manager, w.admin, bystander];
  await Promise.all(people.map((who) => w.home(who)));
  const sockets = await Promise.all(people.map(openLive));
  const [own, managers, admins, bystanders] = sockets.map(
    ({messages}) => messages,
  );

  await w.employee.ok.post('/punches', {type: 'out'});
  const {id} = (await w.decideDay(MONDAY)).body;
  const punch = {kind: 'punch', refId: w.employee.id};
  await expect
    .poll(() => own)
    .toEqual([punch, {kind: 'day_approved', refId: id}]);
  for (const messages of [managers, admins]) {
    await expect
      .poll(() => messages)
      .toEqual([punch, {kind: 'approvals_changed', refId: id}]);
  }
  expect(bystanders).toEqual([]);
  for (const socket of sockets) socket.close();
});
