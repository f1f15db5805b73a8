import {expect, test} from 'vitest';
import {useServer} from '../support/server.js';
import {NIGHT_SHIFT, openWorkplace} from './workplace.js';

const server = useServer();

test('P2 a punch belongs to the local date, not the one in UTC', async () => {
  const w = await openWorkplace(server, {timeZone: 'Australia/Brisbane'});
  await w.shift('2027-03-02', '07:30', '09:30');
  expect((await w.day('2027-03-02')).workedMin).toBe(120);
  expect((await w.day('2027-03-01')).punches).toEqual([]);
});

test('P2 an "in" that ends a break over midnight stays on its date, and so does its double', async () => {
  const w = await openWorkplace(server);
  await w.work(['2027-03-01 19:00', '2027-03-01 23:30']);
  const back = await w.punch('in', '2027-03-02 00:15');
  expect(back.body.date).toBe('2027-03-01');
  expect(back.body.today.canStartNewDay).toBe(false);
  expect((await w.punch('in', '2027-03-02 00:15:01')).status).toBe(409);
  await w.punch('out', '2027-03-02 04:00');
  expect(await w.day('2027-03-01')).toMatchObject({
    workedMin: 495,
    status: 'present',
  });
});

test('P2 a break of two hours, or after an approved date, starts a new one', async () => {
  const w = await openWorkplace(server);
  await w.work(['2027-03-01 19:00', '2027-03-01 23:30']);
  expect((await w.punch('in', '2027-03-02 01:31')).body.date).toBe(
    '2027-03-02',
  );
  await w.shift('2027-03-03', '15:00', '23:30');
  await w.decideDay('2027-03-03');
  expect((await w.punch('in', '2027-03-04 00:15')).body.date).toBe(
    '2027-03-04',
  );
});

test('P2 P3 a late "out" makes Monday long, and Tuesday has its own hours', async () => {
  const w = await openWorkplace(server);
  await w.work([
    '2027-03-01 09:00',
    '2027-03-01 17:00',
    '2027-03-01 17:20',
    '2027-03-02 08:55',
    '2027-03-02 08:56',
    '2027-03-02 17:30',
  ]);
  expect(await w.day('2027-03-01')).toMatchObject({
    flags: ['long'],
    workedMin: 480 + 935,
  });
  expect(await w.day('2027-03-02')).toMatchObject({flags: [], workedMin: 514});
});

test.each([{}, NIGHT_SHIFT])(
  'P3 a night belongs to the day it began, with shift %j',
  async (shift) => {
    const w = await openWorkplace(server, shift);
    await w.work(['2027-03-01 22:00', '2027-03-02 06:00']);
    expect(await w.day('2027-03-01')).toMatchObject({
      workedMin: 480,
      status: 'present',
      flags: [],
    });
    expect((await w.day('2027-03-02')).punches).toEqual([]);
  },
);

test('P3 an "in" can be closed until its date ends or for 16 hours, whichever is later', async () => {
  const w = await openWorkplace(server);
  await w.shift('2027-03-01', '01:00', '23:59');
  await w.work(['2027-03-03 12:00', '2027-03-04 03:59']);
  await w.punch('in', '2027-03-08 12:00');
  expect((await w.punch('out', '2027-03-09 04:01')).status).toBe(409);
  expect((await w.day('2027-03-03')).workedMin).toBe(959);
});

test('P4 a forgotten punch-out leaves the day incomplete, and does not block the next', async () => {
  const w = await openWorkplace(server);
  await w.punch('in', '2027-03-01 09:00');
  w.at('2027-03-02 09:05');
  expect((await w.home()).today).toMatchObject({
    date: '2027-03-02',
    state: 'not_punched',
    blocked: null,
  });
  expect(await w.day('2027-03-01')).toMatchObject({
    status: 'incomplete',
    workedMin: 0,
    approval: 'pending',
  });
  expect((await w.punch('in', '2027-03-02 09:05')).status).toBe(201);
});

test('P4 while both are possible, Home offers to punch out and to start a new day', async () => {
  const w = await openWorkplace(server);
  const {body} = await w.punch('in', '2027-03-01 20:00');
  expect(body.today.canStartNewDay).toBe(false);
  w.at('2027-03-02 08:00');
  expect((await w.home()).today).toMatchObject({
    date: '2027-03-01',
    state: 'in',
    canStartNewDay: true,
  });
  expect(await w.day('2027-03-01')).toMatchObject({
    status: 'incomplete',
    approval: null,
  });

  await w.shift('2027-03-02', '08:00', '09:00');
  expect((await w.punch('out', '2027-03-02 09:01')).status).toBe(409);
  expect(await w.day('2027-03-01')).toMatchObject({
    workedMin: 0,
    approval: 'pending',
  });
  expect((await w.day('2027-03-02')).workedMin).toBe(60);
});

test('P4 P10 a break in a night shift leaves the day neither incomplete nor pending', async () => {
  const w = await openWorkplace(server, NIGHT_SHIFT);
  const open = {status: null, approval: null, flags: []};
  await w.work(['2027-03-01 22:00', '2027-03-02 02:00']);
  expect(await w.day('2027-03-01')).toMatchObject(open);
  await w.punch('in', '2027-03-02 02:30');
  expect(await w.day('2027-03-01')).toMatchObject(open);
});

test.each([
  ['2027-10-31', 510],
  ['2027-03-28', 390],
])('P5 00:30 to 08:00 in Berlin on %s is %i minutes', async (date, minutes) => {
  const w = await openWorkplace(server, {founded: `${date.slice(0, 8)}01`});
  await w.shift(date, '00:30', '08:00');
  expect((await w.day(date)).workedMin).toBe(minutes);
});

test('P5 each punch counts at its whole minute', async () => {
  const w = await openWorkplace(server);
  await w.shift('2027-03-01', '09:00:40', '17:00:10');
  expect(await w.day('2027-03-01')).toMatchObject({
    workedMin: 480,
    status: 'present',
  });
});
