import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {request} from 'node:http';
import {json} from 'node:stream/consumers';
import {setTimeout} from 'node:timers/promises';
import {range} from 'es-toolkit';
import {describe, expect, onTestFinished, test} from 'vitest';
import {foundCompany, hire} from '../support/company.js';
import {useServer} from '../support/server.js';
import {buildWorld, uploadPdf} from '../support/world.js';

const server = useServer();

/** Sends a call's headers, and gives the function that sends its body. */
async function hold(person, method, path, body) {
  await person.ok.get('/me');
  const held = request(server.url + path, {
    method,
    agent: false,
    headers: {
      authorization: `Bearer ${person.accessToken}`,
      'content-type': 'application/json',
    },
  });
  const received = once(server.http, 'request');
  const answered = once(held, 'response');
  onTestFinished(() => void held.destroy());
  held.flushHeaders();
  const [incoming] = await received;
  // The server reads a body only from a caller whom it has admitted.
  await expect.poll(() => incoming.readableFlowing).toBe(true);
  return async () => {
    held.end(JSON.stringify(body));
    const [response] = await answered;
    return {status: response.statusCode, body: await json(response)};
  };
}

const deactivate = (admin, {id}) =>
  admin.ok.post(`/employees/${id}/deactivate`);

async function setRole(admin, {id}, role) {
  const {name, email, joinDate, version} = await admin.ok.get(
    `/employees/${id}`,
  );
  await admin.ok.put(`/employees/${id}`, {
    name,
    email,
    joinDate,
    version,
    role,
  });
}

const REMOVALS = [
  ['deactivated', deactivate, {status: 403, body: {code: 'deactivated'}}],
  [
    'demoted',
    (admin, person) => setRole(admin, person, 'employee'),
    {status: 403, body: {code: 'forbidden'}},
  ],
  [
    'signed out',
    (_, {refreshToken}) => server.guest.ok.post('/auth/logout', {refreshToken}),
    {status: 401, body: {code: 'not_signed_in'}},
  ],
];

describe('A12 a body that is held back', () => {
  test.each(REMOVALS)(
    'changes nothing once its sender is %s',
    async (_, remove, refusal) => {
      const {admin, employee, leave, payslip} = await buildWorld(server);
      const other = await hire(admin, {name: 'Oda Late', role: 'admin'});
      const organisation = await admin.ok.get('/organisation');
      const calls = [
        await hold(other, 'POST', '/payslips', {
          employeeId: employee.id,
          year: 2027,
          month: 2,
          fileId: await uploadPdf(other),
          replace: true,
        }),
        await hold(other, 'POST', `/leave-requests/${leave.id}/decision`, {
          status: 'approved',
        }),
        await hold(other, 'PATCH', '/organisation', {workDays: [1]}),
        await hold(other, 'PUT', `/employees/${randomUUID()}`, {
          name: 'Zed Back',
          email: 'zed@example.com',
          role: 'admin',
          joinDate: '2020-01-06',
        }),
      ];
      await remove(admin, other);

      for (const finish of calls) expect(await finish()).toMatchObject(refusal);
      expect((await employee.ok.get('/payslips')).items).toEqual([payslip]);
      expect(
        await employee.ok.get(`/leave-requests/${leave.id}`),
      ).toMatchObject({status: 'pending'});
      expect(await admin.ok.get('/organisation')).toEqual(organisation);
      expect((await admin.ok.get('/employees?q=zed')).items).toEqual([]);
    },
  );

  test('reads nothing once its sender is deactivated', async () => {
    await server.setClock('2027-03-01T08:00:00Z');
    const admin = await foundCompany(server);
    const other = await hire(admin, {role: 'admin'});
    const {id} = await hire(admin);
    const finish = await hold(
      other,
      'POST',
      `/employees/${id}/deactivate/preview`,
      {},
    );
    await deactivate(admin, other);
    await server.setClock(Date.now() + 60_000);
    expect(await finish()).toMatchObject({status: 403});
  });

  test('P6 does not backdate a punch', async () => {
    await server.setClock('2027-03-01T08:00:00Z');
    const admin = await foundCompany(server);
    const finish = await hold(admin, 'POST', '/punches', {type: 'in'});
    await server.setClock('2027-03-01T08:10:00Z');
    const {body} = await finish();
    expect(body.at >= '2027-03-01T08:10').toBe(true);
  });
});

test('A12 no punch lands after a deactivation that it races', async () => {
  await server.setClock('2027-03-01T08:00:00Z');
  const admin = await foundCompany(server);
  const punchesOf = async ({id}) =>
    (await admin.ok.get(`/punches?employeeId=${id}`)).items;

  for (const round of range(40)) {
    const person = await hire(admin);
    const [seen, punch] = await Promise.all([
      deactivate(admin, person).then(() => punchesOf(person)),
      setTimeout(round % 8).then(() => person.post('/punches', {type: 'in'})),
    ]);
    expect([201, 403]).toContain(punch.status);
    expect(seen).toHaveLength(punch.status === 201 ? 1 : 0);
    expect(await punchesOf(person)).toEqual(seen);
  }
});

test('A12 a write that waits for the one which removes its caller is refused', async () => {
  const admin = await foundCompany(server);
  const person = await hire(admin);
  const {orgId} = await server.database.reader.kysely
    .selectFrom('employees')
    .select('orgId')
    .where('id', '=', person.id)
    .executeTakeFirst();

  let waiting;
  await server.database.write(async ({store, lock}) => {
    await lock(orgId);
    await lock(`${orgId}/${person.id}`);
    await store.kysely
      .updateTable('employees')
      .set({status: 'inactive'})
      .where('id', '=', person.id)
      .execute();
    waiting = Promise.all([
      person.post('/punches', {type: 'in'}),
      person.patch('/me', {phone: '+49 30 1234567'}),
    ]);
    await setTimeout(1000);
  });
  expect((await waiting).map(({body}) => body.code)).toEqual([
    'deactivated',
    'deactivated',
  ]);
});
