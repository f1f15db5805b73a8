import {expect, test} from 'vitest';
import {hire} from '../support/company.js';
import {useServer} from '../support/server.js';
import {
  NIGHT_SHIFT,
  afterForgottenOut,
  openWorkplace,
  outcome,
} from './workplace.js';

const server = useServer();
const MONDAY = '2027-03-01';
const TUESDAY = '2027-03-02';

test('C1 today and the 30 days before it can be corrected, up to now', async () => {
  const w = await openWorkplace(server);
  w.at('2027-04-02 15:00');
  for (const [date, time, expected] of [
    ['2027-04-03', '09:00', [422, 'correction_date_future']],
    ['2027-04-02', '18:00', [422, 'correction_time_future']],
    ['2027-03-02', '09:00', [422, 'correction_too_old']],
    ['2027-03-28', '02:30', [422, 'correction_time_skipped']],
    ['2027-03-03', '09:00', [201, undefined]],
    ['2027-04-02', '15:00', [201, undefined]],
  ]) {
    expect(outcome(await w.ask(date, 'out', time))).toEqual(expected);
  }
  expect((await w.employee.ok.get('/corrections')).items).toHaveLength(2);
});

test('C1 a day before the join date cannot be corrected', async () => {
  const w = await afterForgottenOut(server);
  const joiner = await hire(w.admin, {joinDate: TUESDAY});
  expect(outcome(await w.ask(MONDAY, 'in', '09:00', {}, joiner))).toEqual([
    422,
    'correction_not_employed',
  ]);
});

test('C1 a time that occurs twice means the first', async () => {
  const w = await openWorkplace(server, {founded: '2027-10-25'});
  w.at('2027-11-01 09:00');
  expect((await w.ask('2027-10-31', 'in', '02:30')).body.at).toBe(
    '2027-10-31T00:30:00.000Z',
  );
});

test('C1 C2 a request keeps its instant, and can be decided after the window', async () => {
  const w = await afterForgottenOut(server);
  const {body} = await w.ask(MONDAY, 'out', '18:00');
  await w.admin.ok.patch('/organisation', {timeZone: 'Asia/Tokyo'});
  w.at('2027-04-20 09:00');
  expect((await w.approve('corrections', body.id)).status).toBe(200);
  expect((await w.day(MONDAY)).lastOut).toBe('2027-03-01T17:00:00.000Z');
});

test('one request can be pending for a date and type, even when they race', async () => {
  const w = await afterForgottenOut(server);
  const replies = await Promise.all(
    Array.from({length: 5}, () => w.ask(MONDAY, 'out', '18:00')),
  );
  expect(replies.map(({status}) => status).sort()).toEqual([
    201, 409, 409, 409, 409,
  ]);
  expect((await w.ask(MONDAY, 'in', '08:00')).status).toBe(201);
  expect((await w.ask(TUESDAY, 'in', '08:00', {reason: '  '})).status).toBe(
    422,
  );
});

test('C2 an "out" at 02:00 after an "in" at 21:00 is the next morning', async () => {
  const w = await openWorkplace(server);
  await w.work([`${MONDAY} 09:00`, `${MONDAY} 17:30`, `${MONDAY} 21:00`]);
  w.at(`${TUESDAY} 09:00`);
  expect((await w.correct(MONDAY, 'out', '02:00')).nextDay).toBe(true);
  expect((await w.day(MONDAY)).workedMin).toBe(810);
});

test('C2 on a night shift, the small hours are on the next day unless the request says otherwise', async () => {
  const w = await openWorkplace(server, NIGHT_SHIFT);
  w.at('2027-03-03 12:00');
  const nextDay = async (type, time, extra) =>
    (
      await w.employee.ok.post('/corrections/preview', {
        date: MONDAY,
        type,
        time,
        ...extra,
      })
    ).nextDay;
  expect(await nextDay('in', '22:00')).toBe(false);
  expect(await nextDay('in', '01:00')).toBe(true);
  expect(await nextDay('in', '01:00', {nextDay: false})).toBe(false);
  expect(await nextDay('out', '06:00')).toBe(true);
  await w.correct(MONDAY, 'in', '22:00');
  expect(await nextDay('out', '07:30')).toBe(true);
  expect(await nextDay('out', '23:30')).toBe(false);
});

test('C3 a lone "in" at 17:30:20 gives way to corrections of 09:00 and 17:30', async () => {
  const w = await openWorkplace(server);
  await w.punch('in', `${MONDAY} 17:30:20`);
  w.at(`${TUESDAY} 09:00`);
  await w.correct(MONDAY, 'out', '17:30');
  await w.correct(MONDAY, 'in', '09:00');
  expect(await w.day(MONDAY)).toMatchObject({
    workedMin: 510,
    status: 'present',
    punches: [
      {type: 'in', source: 'correction', replaced: false},
      {type: 'in', source: 'device', replaced: true},
      {type: 'out', source: 'correction', replaced: false},
    ],
  });
});

test('C3 the correction approved last counts, and no punch is removed', async () => {
  const w = await afterForgottenOut(server);
  for (const time of ['19:00', '16:00', '17:00'])
    await w.correct(MONDAY, 'out', time);
  const {workedMin, punches} = await w.day(MONDAY);
  expect(workedMin).toBe(480);
  expect(punches.map(({replaced}) => replaced)).toEqual([
    false,
    true,
    false,
    true,
  ]);
});

test('C3 an "out" with no "in" before it makes the day incomplete', async () => {
  const w = await afterForgottenOut(server);
  await w.correct('2027-02-26', 'out', '17:00');
  expect(await w.day('2027-02-26')).toMatchObject({
    status: 'incomplete',
    workedMin: 0,
  });
});

test('C3 a corrected "in" can be closed by a punch, even in the same minute', async () => {
  const w = await openWorkplace(server);
  w.at(`${MONDAY} 09:00`);
  await w.correct(MONDAY, 'in', '09:00');
  expect((await w.punch('out', `${MONDAY} 09:00:40`)).body.today).toMatchObject(
    {state: 'out', flags: []},
  );
});

test('no correction makes the same minutes count on two dates', async () => {
  const w = await openWorkplace(server);
  await w.punch('in', `${MONDAY} 20:00`);
  w.at(`${TUESDAY} 12:00`);
  const early = await w.ask(MONDAY, 'out', '10:00');
  await w.correct(TUESDAY, 'in', '09:00');
  expect(outcome(await w.approve('corrections', early.body.id))).toEqual([
    409,
    'correction_overlaps',
  ]);
  await w.employee.ok.post(`/corrections/${early.body.id}/cancel`);
  expect(outcome(await w.ask(MONDAY, 'out', '09:01'))).toEqual([
    422,
    'correction_overlaps',
  ]);
  await w.correct(MONDAY, 'out', '09:00');
  expect(outcome(await w.ask(TUESDAY, 'in', '08:00'))).toEqual([
    422,
    'correction_overlaps',
  ]);
});
