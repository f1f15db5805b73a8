import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {sweepExpired} from '../../src/accounts/sweep.ts';
import {createClient} from '../support/client.js';
import {
  PASSWORD,
  foundCompany,
  organisationForm,
  uniqueEmail,
} from '../support/company.js';
import {freePort} from '../support/ports.js';
import {useServer} from '../support/server.js';

const DAY = 86_400_000;
// No mail server listens there, so the mail stays in the queue to be counted.
const server = useServer({
  env: {
    PUBLIC_URL: 'https://hr.example.com',
    TRUST_PROXY: '127.0.0.1',
    SIGNUP: 'open',
    SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
  },
});
const from = (address) =>
  createClient(server.url, undefined, {
    'x-forwarded-proto': 'https',
    'x-forwarded-for': address,
  });
const rowsOf = (table, {id}) =>
  server.database.reader.kysely
    .selectFrom(table)
    .selectAll()
    .where('employeeId', '=', id)
    .execute();
const refresh = ({refreshToken}) =>
  server.guest.post('/auth/refresh', {refreshToken});

async function together(length, call) {
  // Opens the connections first, so that the calls do arrive at once.
  await Promise.all(Array.from({length}, () => server.guest.get('/health')));
  return Promise.all(Array.from({length}, call));
}

async function copyToken(row, count, changes) {
  const copies = Array.from({length: count}, (_, index) => ({
    ...row,
    hash: randomUUID(),
    ...changes(index),
  }));
  await server.database.write(({store}) =>
    store.kysely.insertInto('tokens').values(copies).execute(),
  );
}

test('A8 an email gets five reset mails, however many are asked for at once', async () => {
  const admin = await foundCompany(server);
  const {email} = admin.employee;
  await together(20, () =>
    server.guest.ok.post('/auth/password/forgot', {email}),
  );
  expect(await rowsOf('mails', admin)).toHaveLength(5);
});

test('A9 one address creates 20 organisations, however many it asks for at once', async () => {
  const replies = await together(26, () =>
    from('203.0.113.7').post('/auth/organisations', organisationForm()),
  );
  expect(replies.filter(({status}) => status === 201)).toHaveLength(20);
  expect(replies.filter(({status}) => status === 429)).toHaveLength(6);
});

test('A8 the addresses of one IPv6 network share their ten guesses', async () => {
  const guess = {email: uniqueEmail(), password: 'a guess'};
  const statusFrom = async (address) =>
    (await from(address).post('/auth/login', guess)).status;
  for (let host = 1; host <= 10; host++)
    expect(await statusFrom(`2001:db8::${host}`)).toBe(401);
  expect(await statusFrom('2001:db8:0:0:a:b:c:d')).toBe(429);
  expect(await statusFrom('2001:db8:0:1::1')).toBe(401);
});

test('A3 a common password is refused in full-width letters too', async () => {
  const form = organisationForm({admin: {password: 'ｐａｓｓｗｏｒｄ１２３'}});
  const {body} = await server.guest.post('/auth/organisations', form);
  expect(body.code).toBe('common_password');
});

test('A5 the 101st sign-in retires the one that has gone unused the longest', async () => {
  const first = await foundCompany(server);
  const token = (await rowsOf('tokens', first)).find(({salt}) => salt);
  await copyToken(token, 98, () => ({
    signInId: randomUUID(),
    expiresAt: token.expiresAt + DAY,
  }));
  const signIn = () =>
    server.guest.ok.post('/auth/login', {
      email: first.employee.email,
      password: PASSWORD,
    });
  const hundredth = await signIn();
  const renewed = await refresh(first);
  expect(renewed.status).toBe(200);

  await signIn();
  expect((await refresh(hundredth)).status).toBe(401);
  expect((await refresh(renewed.body)).status).toBe(200);
});

test('A5 refreshing in a loop is never refused, and keeps a bounded number of tokens', async () => {
  let signIn = await foundCompany(server);
  const {employee} = signIn;
  for (let round = 0; round < 110; round++)
    signIn = (await refresh(signIn)).body;
  expect((await rowsOf('tokens', employee)).length).toBeLessThanOrEqual(201);
  expect((await createClient(server.url, signIn).get('/me')).status).toBe(200);
});

test('A7 a sign-in that has expired leaves neither tokens nor a push token', async () => {
  const [idle, busy] = [await foundCompany(server), await foundCompany(server)];
  for (const person of [idle, busy])
    await person.ok.post('/devices', {token: person.id});
  await copyToken((await rowsOf('tokens', idle))[0], 600, () => ({}));
  server.setClock(Date.now() + 31 * DAY);
  await busy.ok.get('/me');
  server.setClock(Date.now() + 31 * DAY);

  while (await sweepExpired(server.database));
  expect(await rowsOf('tokens', idle)).toEqual([]);
  expect(await rowsOf('devices', idle)).toEqual([]);
  expect(await rowsOf('devices', busy)).toHaveLength(1);
});
