import {expect, test} from 'vitest';
import {foundCompany, hire} from '../support/company.js';
import {openLive} from '../support/live.js';
import {useServer} from '../support/server.js';
import {NIGHT_SHIFT, allPages, openWorkplace, outcome} from './workplace.js';

const server = useServer();
const MONDAY = '2027-03-01';
const TUESDAY = '2027-03-02';

async function afterForgottenOut(settings) {
  const w = await openWorkplace(server, settings);
  await w.punch('in', `${MONDAY} 09:00`);
  w.at(`${TUESDAY} 09:00`);
  await Promise.all([w.employee, w.manager, w.admin].map((who) => w.home(who)));
  return w;
}

test('an approved "out" makes an incomplete day present, and both sides are told', async () => {
  const w = await afterForgottenOut();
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
    items: [body],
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
  const w = await afterForgottenOut();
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
  const w = await afterForgottenOut();
  const {body} = await w.ask(MONDAY, 'out', '18:00');
  await w.admin.ok.patch('/organisation', {timeZone: 'Asia/Tokyo'});
  w.at('2027-04-20 09:00');
  expect((await w.approve('corrections', body.id)).status).toBe(200);
  expect((await w.day(MONDAY)).lastOut).toBe('2027-03-01T17:00:00.000Z');
});

test('one request can be pending for a date and type, even when they race', async () => {
  const w = await afterForgottenOut();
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
  const w = await afterForgottenOut();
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
  const w = await afterForgottenOut();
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

test('C4 requester and approver see the day as it is and as it would be', async () => {
  const w = await afterForgottenOut();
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
    after: await w.day(MONDAY),
  });
  expect((await (await hire(w.admin)).get(path)).status).toBe(403);
  expect((await (await foundCompany(server)).get(path)).status).toBe(404);
});

test('C5 an admin asks for a leaver, and the request shows who asked', async () => {
  const w = await afterForgottenOut();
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
  const w = await afterForgottenOut();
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
  const w = await afterForgottenOut();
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
  const w = await afterForgottenOut();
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
