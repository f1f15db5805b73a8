import {expect, test} from 'vitest';
import {createClient} from '../support/client.js';
import {
  PASSWORD,
  foundCompany,
  organisationForm,
  uniqueEmail,
} from '../support/company.js';
import {openLive} from '../support/live.js';
import {useServer} from '../support/server.js';

const server = useServer({mail: true});
const login = (email, password = PASSWORD, more) =>
  server.guest.post('/auth/login', {email, password, ...more});
const refresh = ({refreshToken}) =>
  server.guest.post('/auth/refresh', {refreshToken});
const holding = ({accessToken, employee}) =>
  createClient(server.url, {accessToken, employee});
const later = (minutes) => server.setClock(Date.now() + minutes * 60_000);

test('A1 the founder is an admin with the code ADMIN, who joins on the local date', async () => {
  server.setClock('2027-03-01T20:00:00Z');
  const admin = await foundCompany(server, {timeZone: 'Australia/Brisbane'});
  expect(admin.employee).toMatchObject({
    role: 'admin',
    code: 'ADMIN',
    joinDate: '2027-03-02',
    status: 'active',
  });
  expect(await admin.ok.get('/organisation')).toMatchObject({
    name: 'Alder Works',
    geofence: null,
    offices: [],
  });
});

test('A2 sign-in asks which organisation only when the password fits several', async () => {
  const email = uniqueEmail();
  const first = await foundCompany(server, {name: 'First', admin: {email}});
  await foundCompany(server, {
    name: 'Secret',
    admin: {email, password: 'another long phrase'},
  });
  expect((await login(email)).body.employee.id).toBe(first.id);

  const second = await foundCompany(server, {name: 'Second', admin: {email}});
  const {status, body} = await login(email);
  expect(status).toBe(409);
  expect(body.organisations.map(({name}) => name)).toEqual(['First', 'Second']);
  const chosen = await login(email, PASSWORD, {orgId: second.employee.orgId});
  expect(chosen.body.employee.id).toBe(second.id);
});

test('A3 an email is trimmed and compared without case', async () => {
  await foundCompany(server, {admin: {email: " K.O'Neil@Example.com "}});
  expect((await login('k.o’neil@example.COM')).status).toBe(200);
});

test.each([
  ['short', 'nine char', 'Use at least 10 characters.'],
  ['long', 'x'.repeat(257), 'Use at most 256 characters.'],
  [
    'common',
    'Password123',
    'This password is too common. Choose one that is harder to guess.',
  ],
])('A3 a %s password is refused at its field', async (_, password, message) => {
  const {status, body} = await server.guest.post(
    '/auth/organisations',
    organisationForm({admin: {password}}),
  );
  expect([status, body.fields]).toEqual([422, {'admin.password': message}]);
});

test('A3 a password of any script is stored with Argon2id, however its accents are typed', async () => {
  const {id, employee} = await foundCompany(server, {
    admin: {password: 'caf\u00e9 王 😀 con leche'},
  });
  expect(
    (await login(employee.email, 'cafe\u0301 王 😀 con leche')).status,
  ).toBe(200);
  const row = await server.database.reader.kysely
    .selectFrom('employees')
    .select('passwordHash')
    .where('id', '=', id)
    .executeTakeFirst();
  expect(row.passwordHash).toMatch(/^\$argon2id\$/);
});

test('A5 an access token lasts 15 minutes', async () => {
  const admin = holding(await foundCompany(server));
  later(14);
  expect((await admin.get('/me')).status).toBe(200);
  later(1.1);
  expect((await admin.get('/me')).status).toBe(401);
});

test('A5 a refresh token lasts 60 days from its last use', async () => {
  const admin = await foundCompany(server);
  later(59 * 24 * 60);
  const second = await refresh(admin);
  later(59 * 24 * 60);
  const third = await refresh(second.body);
  expect(third.status).toBe(200);
  later(61 * 24 * 60);
  expect((await refresh(third.body)).status).toBe(401);
});

test('A7 sign-out ends the tokens, the push token and the live connection of that sign-in alone', async () => {
  const phone = await foundCompany(server);
  const desk = holding((await login(phone.employee.email)).body);
  await phone.ok.post('/devices', {token: 'phone-token'});
  const live = await openLive(phone);

  await server.guest.ok.post('/auth/logout', {
    refreshToken: phone.refreshToken,
  });
  expect((await phone.get('/me')).status).toBe(401);
  expect(await live.closed).toBe(4401);
  expect(
    await server.database.reader.kysely
      .selectFrom('devices')
      .selectAll()
      .execute(),
  ).toEqual([]);
  expect((await desk.get('/me')).status).toBe(200);
});

test('A7 a password change needs the current one, and ends the other sign-ins', async () => {
  const here = await foundCompany(server);
  const {email} = here.employee;
  const elsewhere = createClient(server.url, (await login(email)).body);
  const password = 'a wholly new phrase';
  expect(
    (await here.post('/auth/password/change', {current: 'not it', password}))
      .status,
  ).toBe(401);

  await here.ok.post('/auth/password/change', {current: PASSWORD, password});
  expect((await here.get('/me')).status).toBe(200);
  expect((await elsewhere.get('/me')).status).toBe(401);
  expect((await login(email)).status).toBe(401);
  expect((await login(email, password)).status).toBe(200);
});

test('A4 a mailed reset code can be typed loosely, works once, and ends every sign-in', async () => {
  const admin = await foundCompany(server);
  await server.guest.ok.post('/auth/password/forgot', {
    email: admin.employee.email,
  });
  const {code, link} = await server.mailbox.next(admin.employee.email);
  expect(link).toBe(`${server.url}/app/reset#code=${code}`);

  const reset = () =>
    server.guest.post('/auth/password/reset', {
      code: ` ${code.toLowerCase().replaceAll('-', ' ')}`,
      password: 'a wholly new phrase',
    });
  const replies = await Promise.all([reset(), reset()]);
  expect(replies.map(({status}) => status).sort()).toEqual([200, 422]);
  expect((await admin.get('/me')).status).toBe(401);
});

test('A4 a reset code lasts an hour', async () => {
  const {email} = (await foundCompany(server)).employee;
  await server.guest.ok.post('/auth/password/forgot', {email});
  const {code} = await server.mailbox.next(email);
  later(61);
  const {body} = await server.guest.post('/auth/password/reset', {
    code,
    password: 'a wholly new phrase',
  });
  expect(body.code).toBe('bad_reset_code');
});

test('A8 ten wrong passwords, even sent at once, stop that account from that address for 15 minutes', async () => {
  const [target, colleague] = [
    await foundCompany(server),
    await foundCompany(server),
  ];
  const {email} = target.employee;
  const guesses = await Promise.all(
    Array.from({length: 14}, (_, n) => login(email, `guess ${n}`)),
  );
  expect(guesses.filter(({status}) => status === 401)).toHaveLength(10);
  expect((await login(email)).status).toBe(429);

  expect((await login(colleague.employee.email)).status).toBe(200);
  expect((await target.get('/me')).status).toBe(200);
  expect((await refresh(target)).status).toBe(200);
  later(15.1);
  expect((await login(email)).status).toBe(200);
});

test('A8 wrong codes get 429 after ten, while a right one still works', async () => {
  later(16);
  const {email} = (await foundCompany(server)).employee;
  const reset = (code) =>
    server.guest.post('/auth/password/reset', {
      code,
      password: 'a wholly new phrase',
    });
  const statuses = [];
  for (let n = 0; n < 11; n++)
    statuses.push((await reset(`WRONG-${n}`)).status);
  expect(statuses).toEqual([...Array(10).fill(422), 429]);

  await server.guest.ok.post('/auth/password/forgot', {email});
  expect((await reset((await server.mailbox.next(email)).code)).status).toBe(
    200,
  );
});

test('A8 no reply says whether an email exists', async () => {
  const known = (await foundCompany(server)).employee.email;
  const replies = async (email) =>
    [
      await login(email, 'a wrong password'),
      await server.guest.post('/auth/password/forgot', {email}),
    ].map(({status, body}) => ({status, body}));
  expect(await replies(uniqueEmail())).toEqual(await replies(known));
});

test("refusals come in the caller's language", async () => {
  const guest = createClient(server.url, undefined, {
    'accept-language': 'es-ES,es;q=0.9',
  });
  expect((await guest.get('/me')).body.message).toBe(
    'Inicia sesión para continuar.',
  );
  const admin = await foundCompany(server);
  await admin.ok.patch('/me', {language: 'es'});
  expect((await admin.patch('/organisation', {name: ' '})).body.fields).toEqual(
    {name: 'Rellena este campo.'},
  );
});
