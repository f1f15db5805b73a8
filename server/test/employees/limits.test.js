import {expect, test} from 'vitest';
import {createClient} from '../support/client.js';
import {addEmployee, foundCompany, hire} from '../support/company.js';
import {useServer} from '../support/server.js';
import {
  accept,
  act,
  edit,
  historyOf,
  login,
  open,
  refused,
  statusesOf,
} from './support.js';

const server = useServer();
const hours = (shiftEnd) => ({workDays: [1], shiftStart: '09:00', shiftEnd});
const changes = (length, value) =>
  Array(length).fill({at: 0, from: '2020-01-06', value});

const store = (table, where, column, value) =>
  server.database.write((transaction) =>
    transaction.store.kysely
      .updateTable(table)
      .set(column, JSON.stringify(value))
      .where(({and}) => and(where))
      .execute(),
  );

test('E7 a record is invited at most 100 times a day, and its last code stays good', async () => {
  const admin = await foundCompany(server);
  const [bo, cy] = [await addEmployee(admin), await addEmployee(admin)];
  let last;
  for (let count = 0; count < 100; count++)
    last = await admin.ok.post(`/employees/${bo.id}/invite`);
  expect(await act(admin, bo, 'invite')).toMatchObject(
    refused(429, 'too_many_invites'),
  );
  const bulk = {action: 'invite', ids: [bo.id, cy.id]};
  expect((await admin.ok.post('/employees/bulk', bulk)).done).toEqual([cy.id]);
  expect((await accept(server, last.code)).status).toBe(200);
});

test("P13 a person's hours change at most 2,000 times, and other edits go on", async () => {
  const admin = await foundCompany(server);
  const bo = await addEmployee(admin);
  const history = changes(1999, hours('15:00'));
  await store('employees', {id: bo.id}, 'schedules', history);
  expect((await edit(admin, bo, {schedule: hours('16:00')})).status).toBe(200);
  expect(await edit(admin, bo, {schedule: hours('17:00')})).toMatchObject(
    refused(422, 'too_many_schedules'),
  );
  const rename = {name: 'Bo Ek', schedule: hours('16:00')};
  expect((await edit(admin, bo, rename)).status).toBe(200);
});

test("P13 an organisation's hours change at most 2,000 times", async () => {
  const admin = await foundCompany(server);
  const initial = {...hours('15:00'), timeZone: 'UTC'};
  await store('organisations', {orgId: admin.employee.orgId}, 'hours', {
    initial,
    changes: changes(2000, initial),
  });
  expect(await admin.patch('/organisation', hours('16:00'))).toMatchObject(
    refused(422, 'too_many_schedules'),
  );
  expect((await admin.patch('/organisation', {name: 'Ash'})).status).toBe(200);
});

test('E10 a person is rehired at most 1,000 times', async () => {
  const admin = await foundCompany(server);
  const bo = await addEmployee(admin, {active: false});
  const periods = Array(999).fill({from: '2019-01-07', to: '2019-01-08'});
  await store('employees', {id: bo.id}, 'pastPeriods', periods);
  expect((await act(admin, bo, 'reactivate')).status).toBe(200);
  await act(admin, bo, 'deactivate');
  expect(await act(admin, bo, 'reactivate')).toMatchObject(
    refused(422, 'too_many_rehires'),
  );
});

test('E11 a person edits their own record at most 200 times in 30 days, also in a race', async () => {
  server.setClock('2027-03-01T08:00:00Z');
  const admin = await foundCompany(server);
  const bo = await hire(admin);
  const setPhone = (number) => bo.patch('/me', {phone: `+49 ${number}`});
  for (let count = 0; count < 198; count++) await setPhone(count);
  expect(await statusesOf([1001, 1002, 1003, 1004].map(setPhone))).toEqual([
    200, 200, 429, 429,
  ]);

  const before = await open(admin, bo);
  const history = await historyOf(admin, bo);
  expect(await setPhone(2000)).toMatchObject(
    refused(429, 'too_many_own_edits', {
      message: expect.stringContaining('200 times within 30 days'),
    }),
  );
  expect(await open(admin, bo)).toEqual(before);
  expect(await historyOf(admin, bo)).toEqual(history);

  expect((await edit(admin, bo, {phone: '+49 2001'})).status).toBe(200);
  server.setClock('2027-03-31T09:00:00Z');
  const later = createClient(
    server.url,
    (await login(server, bo.employee.email)).body,
  );
  expect((await later.patch('/me', {phone: '+49 2002'})).status).toBe(200);
});
