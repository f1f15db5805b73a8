import {randomUUID} from 'node:crypto';
import {MAX_MANAGERS_ABOVE} from '@hrms/core';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  addEmployee,
  foundCompany,
  foundTeam,
  hire,
} from '../support/company.js';
import {useServer} from '../support/server.js';
import {
  act,
  addManager,
  edit,
  namesFound,
  open,
  refused,
  statusesOf,
} from './support.js';

const server = useServer();

const rowsOf = ({employee}) =>
  server.database.reader.kysely
    .selectFrom('employees')
    .selectAll()
    .where('orgId', '=', employee.orgId)
    .execute();

/** E4 and E5, read straight from the database. */
async function expectSound(admin) {
  const rows = await rowsOf(admin);
  const byId = new Map(rows.map((row) => [row.id, row]));
  for (let row of rows) {
    for (let steps = 0; row.managerId; steps++) {
      row = byId.get(row.managerId);
      expect(steps).toBeLessThan(rows.length);
      expect(row.role).not.toBe('employee');
      expect(row.status).not.toBe('inactive');
    }
  }
  expect(rows).toContainEqual(
    expect.objectContaining({role: 'admin', status: 'active', lastDay: null}),
  );
}

test('E4 a manager has the role, is here and is not deactivated; being invited is enough', async () => {
  const admin = await foundCompany(server);
  const bo = await addEmployee(admin);
  const leaver = await addManager(admin, 'Leaver');
  await act(admin, leaver, 'deactivate');
  for (const [{id}, code] of [
    [await addEmployee(admin), 'manager_lacks_role'],
    [leaver, 'manager_deactivated'],
    [await foundCompany(server), 'manager_unknown'],
  ]) {
    expect(await edit(admin, bo, {managerId: id})).toMatchObject(
      refused(422, code, {fields: {managerId: expect.any(String)}}),
    );
    await expect(addEmployee(admin, {managerId: id})).rejects.toThrow(code);
  }
  const invited = await addManager(admin, 'Ines');
  expect(
    (await edit(admin, bo, {managerId: invited.id})).body.managerName,
  ).toBe('Ines');
});

test('E4 nobody is their own manager, directly or through a chain', async () => {
  const admin = await foundCompany(server);
  const top = await addManager(admin, 'Top');
  const middle = await addManager(admin, 'Middle', top);
  const low = await addManager(admin, 'Low', middle);
  expect(await edit(admin, top, {managerId: top.id})).toMatchObject(
    refused(422, 'own_manager'),
  );
  for (const {id} of [middle, low])
    expect(await edit(admin, top, {managerId: id})).toMatchObject(
      refused(422, 'manager_loop'),
    );
  await addEmployee(admin);
  await act(admin, await addManager(admin, 'Gone'), 'deactivate');
  expect(await namesFound(admin, {managerFor: middle.id})).toEqual([
    'Ada Lind',
    'Top',
  ]);
  expect(await namesFound(admin, {managerFor: top.id, q: 'low'})).toEqual([]);
  expect(await namesFound(admin, {managerFor: randomUUID()})).toEqual([
    'Ada Lind',
    'Low',
    'Middle',
    'Top',
  ]);
  expect(await namesFound(admin, {successorFor: middle.id})).toEqual([
    'Ada Lind',
    'Low',
    'Top',
  ]);
});

test('E4 a chain of managers has a stated limit', async () => {
  const admin = await foundCompany(server);
  let last = admin;
  for (let level = 0; level < MAX_MANAGERS_ABOVE; level++)
    last = await addManager(admin, 'Next', last);
  expect((await open(admin, last)).managers).toHaveLength(MAX_MANAGERS_ABOVE);
  await expect(addManager(admin, 'Too low', last)).rejects.toThrow(
    'chain_too_long',
  );
});

test('E4 two racing edits make no loop', async () => {
  const admin = await foundCompany(server);
  for (let round = 0; round < 5; round++) {
    const [a, b] = [await addManager(admin, 'A'), await addManager(admin, 'B')];
    expect(
      await statusesOf([
        edit(admin, a, {managerId: b.id}),
        edit(admin, b, {managerId: a.id}),
      ]),
    ).toEqual([200, 422]);
  }
});

test("E4 an add that races its manager's deactivation is not left with them", async () => {
  const admin = await foundCompany(server);
  for (let round = 0; round < 5; round++) {
    const boss = await addManager(admin, 'Boss');
    const add = () => addEmployee(admin, {managerId: boss.id});
    await Promise.allSettled([add(), act(admin, boss, 'deactivate'), add()]);
  }
  await expectSound(admin);
});

test('E4 a manager becomes an employee only once the reports are handed over', async () => {
  const {admin, manager, employee} = await foundTeam(server);
  expect(await edit(admin, manager, {role: 'employee'})).toMatchObject(
    refused(422, 'has_reports', {fields: {role: expect.any(String)}}),
  );
  await act(admin, employee, 'deactivate');
  expect((await edit(admin, manager, {role: 'employee'})).status).toBe(200);
  expect((await open(admin, employee)).managerId).toBeNull();
});

test('E5 the only admin cannot step down, leave or reset their access', async () => {
  const admin = await foundCompany(server);
  await addEmployee(admin, {role: 'admin'});
  const leaving = await hire(admin, {role: 'admin'});
  await act(admin, leaving, 'deactivate', {lastDay: '2199-01-01'});
  for (const reply of [
    edit(admin, admin, {role: 'manager'}),
    edit(admin, admin, {active: false}),
    act(admin, admin, 'deactivate'),
    act(admin, admin, 'deactivate', {lastDay: '2199-01-01'}),
    act(admin, admin, 'deactivate/preview'),
    act(admin, admin, 'reset-access'),
  ])
    expect(await reply).toMatchObject(refused(422, 'last_admin'));
  await act(admin, leaving, 'reactivate');
  expect((await edit(admin, admin, {role: 'manager'})).status).toBe(200);
});

test('E5 one of two admins remains when both step down at once', async () => {
  for (let round = 0; round < 3; round++) {
    const admin = await foundCompany(server);
    const other = await hire(admin, {role: 'admin'});
    const {version} = await open(other, other);
    expect(
      await statusesOf([
        act(admin, admin, 'deactivate'),
        other.put(`/employees/${other.id}`, {role: 'manager', version}),
      ]),
    ).toEqual([200, 422]);
  }
});

const PEOPLE = 7;
const anyone = fc.nat(PEOPLE - 1);
const step = fc.record({
  kind: fc.constantFrom(
    'manager',
    'manager',
    'manager',
    'role',
    'switch',
    'now',
    'later',
    'back',
    'bulk',
    'wait',
  ),
  who: anyone,
  other: fc.option(anyone),
  role: fc.constantFrom('employee', 'manager', 'admin'),
});

async function take({kind, who, other, role}, people, admins) {
  const rows = await rowsOf(admins[0]);
  const usable = ({id}) =>
    rows.some(
      (row) => row.id === id && row.role === 'admin' && row.status === 'active',
    );
  const admin = admins.find(usable);
  const {id, version, status} = rows.find((row) => row.id === people[who].id);
  const otherId = people[other]?.id;
  const put = (fields) => admin.put(`/employees/${id}`, {...fields, version});
  const inTwoDays = new Date(Date.now() + 48 * 3_600_000)
    .toISOString()
    .slice(0, 10);
  return {
    manager: () => put({managerId: otherId ?? null}),
    role: () => put({role}),
    switch: () =>
      put({active: status === 'inactive', role, managerId: otherId}),
    now: () => act(admin, {id}, 'deactivate', {reassignTo: otherId}),
    later: () =>
      act(admin, {id}, 'deactivate', {reassignTo: otherId, lastDay: inTwoDays}),
    back: () => act(admin, {id}, 'reactivate'),
    bulk: () =>
      admin.post('/employees/bulk', {
        action: 'deactivate',
        ids: [id, otherId ?? id],
        reassignTo: otherId,
      }),
    wait: () => {
      server.setClock(Date.now() + 96 * 3_600_000);
      return admin.get('/me');
    },
  }[kind]();
}

test('E4, E5, E9 random racing changes leave no loop, no deactivated manager, and an admin', async () => {
  const rounds = fc.array(fc.array(step, {minLength: 1, maxLength: 3}), {
    minLength: 12,
    maxLength: 12,
  });
  await fc.assert(
    fc.asyncProperty(rounds, async (script) => {
      server.setClock('2027-03-01T09:00:00Z');
      const founder = await foundCompany(server);
      const admins = [founder, await hire(founder, {role: 'admin'})];
      const people = [...admins];
      while (people.length < PEOPLE)
        people.push(await addManager(founder, 'Manager', people.at(-1)));
      for (const together of script) {
        await Promise.all(together.map((one) => take(one, people, admins)));
        await expectSound(founder);
      }
    }),
    {seed: 3, numRuns: 12, endOnFailure: true},
  );
});
