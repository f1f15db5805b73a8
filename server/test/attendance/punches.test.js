import {once} from 'node:events';
import {expect, test} from 'vitest';
import {hire} from '../support/company.js';
import {holdLock} from '../support/locks.js';
import {useServer} from '../support/server.js';
import {allPages, openWorkplace, outcome} from './workplace.js';

const server = useServer();

test('a working day of 09:00 to 17:30 is 510 minutes, present and pending', async () => {
  const w = await openWorkplace(server);
  w.at('2027-03-01 08:00');
  expect((await w.home()).today.state).toBe('not_punched');
  const {status, body} = await w.punch('in', '2027-03-01 09:00');
  expect(status).toBe(201);
  expect(body).toMatchObject({date: '2027-03-01', source: 'device'});
  expect(body.today).toMatchObject({state: 'in', since: body.at});
  await w.punch('out', '2027-03-01 17:30');

  expect((await w.home()).today).toMatchObject({state: 'out', workedMin: 510});
  const day = await w.day('2027-03-01');
  expect(day).toMatchObject({
    workedMin: 510,
    status: 'present',
    approval: 'pending',
    firstIn: body.at,
  });
  expect(await w.manager.ok.get('/approvals/attendance')).toMatchObject({
    total: 1,
    items: [{...day, actions: ['decide'], employee: {name: 'Eli Roth'}}],
  });
  expect((await w.home(w.manager)).approvals.attendance).toBe(1);
  expect((await w.home(w.admin)).approvals.attendance).toBe(1);
});

test('P1 a second "in", and an "out" with nothing to close, are refused', async () => {
  const w = await openWorkplace(server);
  expect(outcome(await w.punch('out', '2027-03-01 08:00'))).toEqual([
    409,
    'nothing_to_close',
  ]);
  await w.punch('in', '2027-03-01 09:00');
  expect(outcome(await w.punch('in', '2027-03-01 09:05'))).toEqual([
    409,
    'already_in',
  ]);
  await w.punch('out', '2027-03-01 12:00');
  expect((await w.punch('out', '2027-03-01 12:01')).status).toBe(409);
  expect((await w.day('2027-03-01')).punches).toHaveLength(2);
});

test('P1 twenty racing punches store one', async () => {
  const w = await openWorkplace(server);
  for (const [type, time] of [
    ['in', '09:00'],
    ['out', '17:00'],
  ]) {
    w.at(`2027-03-01 ${time}`);
    await w.home();
    const replies = await Promise.all(
      Array.from({length: 20}, () => w.employee.post('/punches', {type})),
    );
    expect(replies.map(({status}) => status).sort()).toEqual([
      201,
      ...Array(19).fill(409),
    ]);
  }
  expect((await w.day('2027-03-01')).punches).toHaveLength(2);
});

test('P1 a clock that steps back reorders no punches, even across midnight', async () => {
  const w = await openWorkplace(server);
  const first = await w.punch('in', '2027-03-02 00:02');
  expect((await w.punch('in', '2027-03-01 23:55')).status).toBe(409);
  const second = await w.punch('out', '2027-03-01 23:56');
  expect(second.body).toMatchObject({date: '2027-03-02', at: first.body.at});
  await w.shift('2027-03-02', '01:00', '09:00');
  expect(await w.day('2027-03-02')).toMatchObject({workedMin: 480, flags: []});
  expect((await w.day('2027-03-01')).punches).toEqual([]);
});

test('P1 a punch keeps its time of arrival while it waits for its turn', async () => {
  const w = await openWorkplace(server);
  w.at('2027-03-01 23:50');
  await w.home();
  const release = await holdLock(server, w.employee);
  const reply = w.employee.post('/punches', {type: 'in'});
  const [incoming] = await once(server.http, 'request');
  // A call has arrived when its last byte has.
  await expect.poll(() => incoming.complete).toBe(true);
  w.at('2027-03-02 00:10');
  release();
  const {body} = await reply;
  expect(body.date).toBe('2027-03-01');
  expect(body.at).toMatch(/^2027-03-01T22:5/);
});

test("P5 times come from the server's clock, with the organisation's zone", async () => {
  const w = await openWorkplace(server, {timeZone: 'Asia/Kolkata'});
  const {body} = await w.punch('in', '2027-03-01 10:30', {
    at: '2027-03-01T04:15:00Z',
  });
  expect(body.at).toMatch(/^2027-03-01T05:00/);
  expect(await w.home()).toMatchObject({
    timeZone: 'Asia/Kolkata',
    now: expect.stringMatching(/^2027-03-01T05:0/),
  });
});

test('P6 a request sent again returns the first punch, at once or days later', async () => {
  const w = await openWorkplace(server);
  const request = {type: 'in', requestId: '100%_"tap"'};
  w.at('2027-03-01 09:00');
  await w.home();
  const replies = await Promise.all(
    Array.from({length: 5}, () => w.employee.ok.post('/punches', request)),
  );
  const [{id, at}] = replies;
  expect(replies.map((reply) => reply.id)).toEqual(Array(5).fill(id));
  expect(
    (await w.punch('out', '2027-03-01 09:01', {requestId: request.requestId}))
      .body.id,
  ).toBe(id);
  const late = await w.punch('in', '2027-03-08 09:00', request);
  expect(late.body).toMatchObject({id, at, today: {state: 'not_punched'}});
  expect((await w.employee.ok.get('/punches')).items).toHaveLength(1);
  expect((await w.manager.ok.post('/punches', request)).id).not.toBe(id);
});

test('E10 someone who has yet to join can sign in, but not punch', async () => {
  const w = await openWorkplace(server);
  const joiner = await hire(w.admin, {joinDate: '2027-03-02'});
  expect(outcome(await w.punch('in', '2027-03-01 23:00', {}, joiner))).toEqual([
    422,
    'not_joined',
  ]);
  expect((await w.home(joiner)).today.blocked).toBe('not_joined');
  expect((await w.punch('in', '2027-03-02 09:00', {}, joiner)).status).toBe(
    201,
  );
});

test('the punch list pages newest first, without skipping or repeating', async () => {
  const w = await openWorkplace(server);
  await w.shift('2027-03-01', '09:00', '12:00');
  await w.shift('2027-03-01', '13:00', '17:00');
  await w.punch('in', '2027-03-02 09:00');
  await w.shift('2027-03-03', '09:00', '17:00');
  const {items} = await w.employee.ok.get('/punches');
  expect(items.map(({at}) => at)).toEqual(
    items
      .map(({at}) => at)
      .sort()
      .reverse(),
  );
  expect(items).toHaveLength(7);
  for (const limit of [1, 2, 3]) {
    expect(await allPages(w.employee, `/punches?limit=${limit}`)).toEqual(
      items,
    );
  }
});
