import {expect, test} from 'vitest';
import {addEmployee, hire} from '../support/company.js';
import {useServer} from '../support/server.js';
import {
  BERLIN_OFFICE,
  NIGHT_SHIFT,
  afterForgottenOut,
  allPages,
  openWorkplace,
} from './workplace.js';

const server = useServer();
const [MONDAY, TUESDAY, WEDNESDAY] = ['01', '02', '03'].map(
  (day) => `2027-03-${day}`,
);

const noticesOf = async (who, kind) =>
  (await who.ok.get('/notifications')).items
    .filter((notice) => notice.kind === kind)
    .map(({refId}) => refId);

test('P13 after a change of zone, each day names the zone that it was worked in', async () => {
  const w = await openWorkplace(server);
  await w.shift(MONDAY, '09:00', '17:00');
  expect(await w.day(MONDAY)).not.toHaveProperty('timeZone');

  await w.admin.ok.patch('/organisation', {timeZone: 'Asia/Tokyo'});
  w.at(`${WEDNESDAY} 03:00`);
  const berlin = {timeZone: 'Europe/Berlin'};
  expect((await w.month('2027-03')).slice(0, 2)).toMatchObject([
    berlin,
    {timeZone: 'Asia/Tokyo'},
  ]);
  const queue = await w.manager.ok.get('/approvals/attendance');
  expect(queue.items).toMatchObject([berlin]);
  const {body} = await w.ask(MONDAY, 'out', '18:00');
  expect(await w.manager.ok.get(`/corrections/${body.id}`)).toMatchObject({
    at: `${MONDAY}T17:00:00.000Z`,
    before: berlin,
    after: {...berlin, workedMin: 540},
  });
});

test("P13 Home's clock is that of the person's running date", async () => {
  const w = await openWorkplace(server, NIGHT_SHIFT);
  w.at(`${MONDAY} 12:00`);
  await w.admin.ok.patch('/organisation', {timeZone: 'Europe/London'});
  await w.punch('in', `${MONDAY} 22:00`);
  w.at(`${TUESDAY} 03:00`);
  expect((await w.home()).timeZone).toBe('Europe/Berlin');
  w.at(`${TUESDAY} 12:00`);
  expect((await w.home()).timeZone).toBe('Europe/London');
});

test('P13 L2 corrected days and past leave of someone who never signed in keep what they were', async () => {
  const w = await openWorkplace(server);
  const {id} = await addEmployee(w.admin, {managerId: w.manager.id});
  const forThem = {employeeId: id};
  w.at(`${WEDNESDAY} 09:00`);
  await w.correct(MONDAY, 'in', '09:00', forThem, w.admin);
  await w.correct(MONDAY, 'out', '17:00', forThem, w.admin);
  const type = {name: 'Sick', yearlyQuota: 5};
  const leave = await w.admin.ok.post('/leave-requests', {
    ...forThem,
    leaveTypeId: (await w.admin.ok.post('/leave-types', type)).id,
    startDate: TUESDAY,
    endDate: TUESDAY,
  });

  await w.admin.ok.patch('/organisation', {
    workDays: [4, 5, 6],
    timeZone: 'Asia/Tokyo',
  });
  expect(await w.day(MONDAY, {id})).toMatchObject({
    status: 'present',
    timeZone: 'Europe/Berlin',
  });
  expect((await w.admin.ok.get(`/leave-requests/${leave.id}`)).days).toBe(1);
});

test('paging through pending days neither repeats nor skips one that changes meanwhile', async () => {
  const w = await openWorkplace(server);
  const others = [];
  for (const name of ['Bo', 'Cy', 'Di'])
    others.push(await hire(w.admin, {name, managerId: w.manager.id}));
  const [bo, , di] = others;
  const team = [w.employee, ...others];
  for (const [index, who] of team.entries())
    await w.punch('in', `${MONDAY} 08:0${index}`, {}, who);
  for (const [index, who] of team.entries())
    await w.punch('out', `${MONDAY} 17:0${index}`, {}, who);

  const path = '/approvals/attendance?limit=2';
  const first = await w.admin.ok.get(path);
  await w.shift(MONDAY, '18:00', '19:00');
  await w.correct(MONDAY, 'out', '17:30', {}, bo);
  await w.correct(MONDAY, 'out', '16:30', {}, di);
  for (const who of [w.admin, w.manager]) {
    const rest = await allPages(who, path, first.nextCursor);
    expect([...first.items, ...rest].map((day) => day.employeeId)).toEqual(
      team.map(({id}) => id),
    );
  }
});

test("R1 the admins are told on a weekend within the manager's leave", async () => {
  const w = await afterForgottenOut(server);
  await w.grantLeave('2027-03-04', '2027-03-12', {who: w.manager});
  w.at('2027-03-06 10:00');
  const {body} = await w.ask(MONDAY, 'out', '17:00');
  w.at('2027-03-13 10:00');
  await w.ask(MONDAY, 'in', '08:00');
  expect(await noticesOf(w.admin, 'correction_requested')).toEqual([body.id]);
});

test('C5 an admin who asked for someone is told of the decision, unless they made it', async () => {
  const w = await afterForgottenOut(server);
  const forEli = {employeeId: w.employee.id};
  const {id} = await w.correct(MONDAY, 'out', '17:00', forEli, w.admin);
  const {body} = await w.ask(MONDAY, 'in', '08:00', forEli, w.admin);
  await w.approve('corrections', body.id, w.admin);
  expect(await noticesOf(w.admin, 'correction_approved')).toEqual([id]);
  expect(await noticesOf(w.employee, 'correction_approved')).toEqual([
    body.id,
    id,
  ]);
});

test('P7 an organisation that is read and sent back whole keeps the edit to its geofence or offices', async () => {
  const w = await openWorkplace(server, {geofence: BERLIN_OFFICE});
  const resend = async (edit) =>
    w.admin.ok.patch('/organisation', {
      ...(await w.admin.ok.get('/organisation')),
      ...edit,
    });
  const wider = {...BERLIN_OFFICE, radiusM: 900};
  expect((await resend({geofence: wider})).offices).toMatchObject([wider]);
  const offices = [{...BERLIN_OFFICE, name: 'Depot'}];
  expect((await resend({offices})).geofence).toEqual(BERLIN_OFFICE);
});
