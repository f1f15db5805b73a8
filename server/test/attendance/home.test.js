import {expect, test} from 'vitest';
import {useServer} from '../support/server.js';
import {openWorkplace} from './workplace.js';

const server = useServer();

test('P14 Home points to incomplete days of the last 30, until their punch is asked for', async () => {
  const w = await openWorkplace(server);
  await w.punch('in', '2027-03-01 09:00');
  await w.punch('in', '2027-03-02 09:00');
  w.at('2027-03-31 09:00');
  await w.correct('2027-03-10', 'out', '17:00');
  expect((await w.home()).incompleteDays).toEqual([
    {date: '2027-03-10', missing: 'in'},
    {date: '2027-03-02', missing: 'out'},
    {date: '2027-03-01', missing: 'out'},
  ]);
  w.at('2027-04-01 09:00');
  await w.ask('2027-03-10', 'in', '09:00');
  expect(await w.home()).toMatchObject({
    incompleteDays: [{date: '2027-03-02'}],
    pendingRequests: 1,
  });
});

test('Home shows balances, the next holiday, and what waits for the caller', async () => {
  const w = await openWorkplace(server);
  expect((await w.home(w.admin)).setup).toEqual({
    people: true,
    office: false,
    leaveTypes: false,
  });
  await w.addHoliday('2027-01-01');
  await w.addHoliday('2027-05-03');
  await w.grantLeave('2027-03-01', '2027-03-02', {pending: true});
  expect(await w.home()).toMatchObject({
    balances: [{quota: 20, pending: 2, balance: 18}],
    nextHoliday: {date: '2027-05-03'},
    pendingRequests: 1,
    approvals: {attendance: 0, corrections: 0, leave: 0},
    setup: null,
  });
  expect(await w.home(w.manager)).toMatchObject({
    approvals: {leave: 1},
    unread: 1,
    pendingRequests: 0,
  });
});
