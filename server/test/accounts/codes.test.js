import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {createClient} from '../support/client.js';
import {
  PASSWORD,
  addEmployee,
  foundCompany,
  hire,
  organisationForm,
  uniqueEmail,
} from '../support/company.js';
import {useServer} from '../support/server.js';

const server = useServer({mail: true});
const NEW_PASSWORD = 'a wholly new phrase';

const post = (path, body) => server.guest.post(`/auth/${path}`, body);
const statusOf = async (...call) => (await post(...call)).status;
const rowsOf = (table, column, value) =>
  server.database.reader.kysely
    .selectFrom(table)
    .selectAll()
    .where(column, '=', value)
    .execute();

async function forgot(email) {
  await post('password/forgot', {email});
  return server.mailbox.next(email);
}

async function invited(admin, record) {
  const person = await addEmployee(admin, record);
  return {...person, slip: (await server.mailbox.next(person.email)).code};
}

test('A4 a code tells whose it is and what it is for, until it is used', async () => {
  const admin = await foundCompany(server);
  const {email, orgId, slip: code} = await invited(admin, {name: 'Sofía Paz'});
  const holder = {name: 'Sofía Paz', email, orgId, organisation: 'Alder Works'};
  expect((await post('code', {code})).body).toEqual({
    kind: 'invite',
    ...holder,
  });

  expect(await statusOf('invite/accept', {code, password: PASSWORD})).toBe(200);
  expect((await post('code', {code})).body.code).toBe('bad_code');
  const reset = await forgot(email);
  expect((await post('code', {code: reset.code})).body).toEqual({
    kind: 'reset',
    ...holder,
  });
});

test("A4 using a code keeps the record's language, unless another is chosen", async () => {
  const admin = await foundCompany(server);
  const {email, slip} = await invited(admin, {language: 'es'});
  const languageAfter = async (path, code, language) =>
    (await post(path, {code, password: PASSWORD, language})).body.employee
      .language;
  const resetCode = async () => (await forgot(email)).code;

  expect(await languageAfter('invite/accept', slip)).toBe('es');
  expect(await languageAfter('password/reset', await resetCode())).toBe('es');
  expect(await languageAfter('password/reset', await resetCode(), 'en')).toBe(
    'en',
  );
});

test.each(['mail', 'slip'])(
  'someone still invited who forgets their password is mailed the invite again, and the %s works',
  async (used) => {
    const {email, slip} = await invited(await foundCompany(server));
    const mail = await forgot(email);
    expect(mail.link).toBe(`${server.url}/app/invite#code=${mail.code}`);

    const [first, second] =
      used === 'mail' ? [mail.code, slip] : [slip, mail.code];
    const accept = (code) =>
      statusOf('invite/accept', {code, password: PASSWORD});
    expect([await accept(first), await accept(second)]).toEqual([200, 422]);
  },
);

test('an expired invite is sent again too', async () => {
  const {email} = await invited(await foundCompany(server));
  server.setClock(Date.now() + 8 * 86_400_000);
  const {code} = await forgot(email);
  expect(await statusOf('invite/accept', {code, password: PASSWORD})).toBe(200);
});

test('A8 a revoked invite is not sent again, and the reply is that of any email', async () => {
  const admin = await foundCompany(server);
  const [revoked, open] = [await invited(admin), await invited(admin)];
  await admin.ok.delete(`/employees/${revoked.id}/invite`);
  for (const email of [revoked.email, open.email, uniqueEmail()])
    expect(await statusOf('password/forgot', {email})).toBe(204);

  await server.mailbox.next(open.email);
  expect(await rowsOf('mails', 'employeeId', revoked.id)).toEqual([]);
  expect(await rowsOf('codes', 'employeeId', revoked.id)).toEqual([]);
});

test('A1 an organisation that is asked for again, also at the same moment, is made once', async () => {
  const geofence = {lat: 52.52, lng: 13.405, radiusM: 200};
  const name = randomUUID();
  const form = organisationForm({id: randomUUID(), name, geofence});
  const create = () => post('organisations', form);
  const replies = [
    ...(await Promise.all([create(), create()])),
    await create(),
  ];

  expect(replies.map(({status}) => status)).toEqual([201, 201, 201]);
  expect(await rowsOf('organisations', 'name', name)).toHaveLength(1);
  for (const {body} of replies) {
    const me = await createClient(server.url, body).ok.get('/me');
    expect(me).toMatchObject({orgId: form.id, code: 'ADMIN'});
  }
});

test.each([
  ['name', {name: 'Birch Works'}],
  ['shift', {shiftEnd: '18:00'}],
  ['office', {geofence: {lat: 1, lng: 2, radiusM: 200}}],
  ['founder', {admin: {name: 'Ada Birch'}}],
  ['email', {admin: {email: uniqueEmail()}}],
  ['password', {admin: {password: NEW_PASSWORD}}],
])(
  'A1 a repeat with another %s is told of the first, and signs nobody in',
  async (_, change) => {
    const form = organisationForm({id: randomUUID()});
    await post('organisations', form);
    const admin = {...form.admin, ...change.admin};
    const {status, body} = await post('organisations', {
      ...form,
      ...change,
      admin,
    });
    expect([status, body.code]).toEqual([409, 'organisation_exists']);
  },
);

test('A7 a change of password can be repeated exactly, by the sign-in that made it', async () => {
  const person = await hire(await foundCompany(server));
  const change = {current: PASSWORD, password: NEW_PASSWORD};
  const send = async (as, body) =>
    (await as.post('/auth/password/change', body)).status;
  expect(
    await Promise.all([send(person, change), send(person, change)]),
  ).toEqual([204, 204]);

  const {email} = person.employee;
  const {body} = await post('login', {email, password: NEW_PASSWORD});
  const elsewhere = createClient(server.url, body);
  expect(await send(person, change)).toBe(204);
  expect((await elsewhere.get('/me')).status).toBe(200);

  expect(await send(elsewhere, change)).toBe(401);
  expect(await send(person, {...change, current: 'something else'})).toBe(401);
  expect(await send(person, {...change, password: 'a third phrase'})).toBe(401);

  const next = {current: NEW_PASSWORD, password: 'a third phrase'};
  expect(await send(person, next)).toBe(204);
  expect(await send(person, change)).toBe(401);
});
