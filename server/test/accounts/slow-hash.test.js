import {hash, verify} from '@node-rs/argon2';
import {expect, test, vi} from 'vitest';
import {
  PASSWORD,
  addEmployee,
  foundCompany,
  hire,
  uniqueEmail,
} from '../support/company.js';
import {useServer} from '../support/server.js';

vi.mock('@node-rs/argon2', async (original) => {
  const argon2 = await original();
  return {hash: vi.fn(argon2.hash), verify: vi.fn(argon2.verify)};
});

const server = useServer();
const NEW_PASSWORD = 'a wholly new phrase';

/** Has something happen while the next real hash of this kind is being made. */
function during(slow, meanwhile) {
  const real = slow.getMockImplementation();
  slow.mockImplementationOnce(async (...input) => {
    await meanwhile();
    return real(...input);
  });
}

const storedHash = ({id}) =>
  server.database.reader.kysely
    .selectFrom('employees')
    .select('passwordHash')
    .where('id', '=', id)
    .executeTakeFirst();

const deactivate = (admin, {id}) =>
  admin.ok.post(`/employees/${id}/deactivate`, {});

test.each([
  ['deactivated', 403, deactivate],
  [
    'signed out',
    401,
    (_, {refreshToken}) => server.guest.ok.post('/auth/logout', {refreshToken}),
  ],
])(
  'A12 someone who is %s while their new password is hashed does not change it',
  async (_, status, act) => {
    const admin = await foundCompany(server);
    const person = await hire(admin);
    const before = await storedHash(person);
    during(hash, () => act(admin, person));
    const change = {current: PASSWORD, password: NEW_PASSWORD};
    const reply = await person.post('/auth/password/change', change);
    expect(reply.status).toBe(status);
    expect(await storedHash(person)).toEqual(before);
  },
);

test.each([
  ['is deactivated', 403, deactivate],
  [
    'has their access reset',
    401,
    (admin, {id}) => admin.ok.post(`/employees/${id}/reset-access`),
  ],
  [
    'gets another email',
    401,
    (admin, {id, employee: {version}}) =>
      admin.ok.put(`/employees/${id}`, {email: uniqueEmail(), version}),
  ],
])(
  'A12 someone who %s while their password is checked is not signed in',
  async (_, status, act) => {
    const admin = await foundCompany(server);
    const person = await hire(admin);
    during(verify, () => act(admin, person));
    const {email} = person.employee;
    const body = {email, password: PASSWORD};
    expect((await server.guest.post('/auth/login', body)).status).toBe(status);
  },
);

test('A12 an invite that is revoked while its password is hashed is refused', async () => {
  const admin = await foundCompany(server);
  const invited = await addEmployee(admin);
  const path = `/employees/${invited.id}/invite`;
  const {code} = await admin.ok.post(path);
  during(hash, () => admin.ok.delete(path));
  const body = {code, password: PASSWORD};
  expect((await server.guest.post('/auth/invite/accept', body)).status).toBe(
    422,
  );
  expect(await storedHash(invited)).toEqual({passwordHash: null});
});
