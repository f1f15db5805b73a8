import {describe, expect, test, vi} from 'vitest';
import {PASSWORD} from '../support/company.js';
import {holdLock} from '../support/locks.js';
import {useServer} from '../support/server.js';
import {openWorkplace, outcome} from './workplace.js';

const server = useServer();
const berlin = (local) => new Date(`${local}+01:00`).toISOString();
const punchesOf = async ({employee}) =>
  (await employee.ok.get('/punches')).items;

describe('P6 a deadline', () => {
  const request = {notAfter: berlin('2027-03-01T09:00:10'), requestId: 'tap'};

  test('that has passed stores nothing, and the refusal tells the time', async () => {
    const w = await openWorkplace(server);
    const late = await w.punch('in', '2027-03-01 09:00:45', request);
    expect(outcome(late)).toEqual([422, 'too_late']);
    expect(late.body.now).toMatch(/^2027-03-01T08:0/);
    expect(await punchesOf(w)).toEqual([]);
  });

  test('does not keep a known request from its first punch', async () => {
    const w = await openWorkplace(server);
    const first = await w.punch('in', '2027-03-01 08:59', request);
    const again = await w.punch('in', '2027-03-01 09:05', request);
    expect([again.status, again.body.id]).toEqual([201, first.body.id]);
  });

  test('can pass while the punch waits for its turn', async () => {
    const w = await openWorkplace(server);
    w.at('2027-03-01 08:59');
    await w.home();
    const release = await holdLock(server, w.employee);
    const deadline = Date.now() + 1000;
    const notAfter = new Date(deadline).toISOString();
    const reply = w.employee.post('/punches', {type: 'in', notAfter});
    await vi.waitUntil(() => Date.now() > deadline + 100, {timeout: 30_000});
    release();
    expect(outcome(await reply)).toEqual([422, 'too_late']);
    expect(await punchesOf(w)).toEqual([]);
  });
});

describe('P23 after a clock that was ahead', () => {
  test.each([
    ['a day, with an "in"', ['2027-03-02 08:30']],
    ['a day, with a pair', ['2027-03-02 08:30', '2027-03-02 08:40']],
    ['a year', ['2028-03-01 08:30']],
    ['three hours', ['2027-03-01 11:30']],
  ])("by %s, the real day's 8.5 hours count", async (_, wrongTimes) => {
    const w = await openWorkplace(server);
    // A year on, the first sign-in has expired.
    w.at(wrongTimes[0]);
    const {email} = w.employee.employee;
    Object.assign(
      w.employee,
      await server.guest.ok.post('/auth/login', {email, password: PASSWORD}),
    );
    await w.work(wrongTimes);

    w.at('2027-03-01 09:00');
    expect((await w.home()).today).toMatchObject({
      date: '2027-03-01',
      state: 'not_punched',
    });
    const team = await w.manager.ok.get('/team/today');
    expect(team.counts).toMatchObject({in: 0, out: 0});
    await w.shift('2027-03-01', '09:00', '17:30');
    expect(await w.day('2027-03-01')).toMatchObject({
      workedMin: 510,
      status: 'present',
    });
    expect(await punchesOf(w)).toHaveLength(wrongTimes.length + 2);
  });

  test('an "in" from before is still closed at the right time', async () => {
    const w = await openWorkplace(server);
    await w.work(['2027-03-01 09:00']);
    await w.punch('in', '2027-03-02 11:00');
    const {body} = await w.punch('out', '2027-03-01 17:30');
    expect(body.today).toMatchObject({date: '2027-03-01', workedMin: 510});
  });

  test('the date that got a wrong "in" counts from the real one', async () => {
    const w = await openWorkplace(server);
    await w.work(['2027-03-02 14:00']);
    await w.shift('2027-03-02', '09:00', '17:30');
    expect((await w.day('2027-03-02')).workedMin).toBe(510);
  });
});

test('Home says when time alone will change today', async () => {
  const w = await openWorkplace(server);
  async function changesAt(local) {
    w.at(local);
    return (await w.home()).today.changesAt;
  }
  expect(await changesAt('2027-03-01 08:00')).toBe(berlin('2027-03-02T00:00'));
  const {body} = await w.punch('in', '2027-03-01 18:00');
  expect(body.today.changesAt).toBe(berlin('2027-03-02T00:00'));
  const limit = new Date(Date.parse(body.at) + 16 * 3_600_000).toISOString();
  expect(await changesAt('2027-03-02 08:00')).toBe(limit);
  expect(await changesAt('2027-03-02 10:05')).toBe(berlin('2027-03-03T00:00'));
});
