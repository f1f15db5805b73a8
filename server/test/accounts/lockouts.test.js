import {beforeEach, expect, test} from 'vitest';
import {digest} from '../../src/platform/authenticate.ts';
import {
  PASSWORD,
  addEmployee,
  foundCompany,
  hire,
  uniqueEmail,
} from '../support/company.js';
import {useServer} from '../support/server.js';

const server = useServer({mail: true});
const NEW_PASSWORD = 'a wholly new phrase';
const MINUTE = 60_000;
const DAY = 1440 * MINUTE;

const post = (path, body) => server.guest.post(`/auth/${path}`, body);
const statusOf = async (...call) => (await post(...call)).status;
const login = (email, password) => statusOf('login', {email, password});
const moveClock = (ms) => server.setClock(Date.now() + ms);
const founderEmail = async (form) =>
  (await foundCompany(server, form)).employee.email;

async function inARow(length, call) {
  const statuses = [];
  while (statuses.length < length) statuses.push(await call());
  return statuses;
}

async function lockOut(email) {
  await inARow(10, () => login(email, 'a guess'));
  expect(await login(email, PASSWORD)).toBe(429);
}

/** Thousands of hashes would take minutes, so the count of the first is raised. */
async function raiseCount(subject, count) {
  const {numUpdatedRows} = await server.database.write(({store}) =>
    store.kysely
      .updateTable('attempts')
      .set({count})
      .where('key', '=', digest(`${subject}\n127.0.0.1`))
      .executeTakeFirst(),
  );
  expect(Number(numUpdatedRows)).toBe(1);
}

beforeEach(() => moveClock(16 * MINUTE));

test('A8 after ten wrong passwords and a reset, the new one works at once, with ten tries', async () => {
  const email = await founderEmail();
  await lockOut(email);
  await post('password/forgot', {email});
  const {code} = await server.mailbox.next(email);
  await post('password/reset', {code, password: NEW_PASSWORD});

  expect(await login(email, PASSWORD)).toBe(429);
  expect(await login(email, NEW_PASSWORD)).toBe(200);
  await inARow(8, () => login(email, 'a guess'));
  expect(await login(email, NEW_PASSWORD)).toBe(429);
});

test("A8 a new password in another organisation buys no guesses at this one's", async () => {
  const email = await founderEmail();
  await lockOut(email);
  const other = await foundCompany(server);
  const {id} = await addEmployee(other, {email});
  const {code} = await other.ok.post(`/employees/${id}/invite`);
  await post('invite/accept', {code, password: NEW_PASSWORD});

  expect(await login(email, PASSWORD)).toBe(429);
  expect(await login(email, NEW_PASSWORD)).toBe(200);
});

test("A8 after 1,000 wrong codes, the office's valid invites still work", async () => {
  const admin = await foundCompany(server);
  const statuses = await inARow(1001, () => statusOf('code', {code: 'WRONG'}));
  expect(statuses).toEqual([...Array(10).fill(422), ...Array(991).fill(429)]);

  const {id} = await addEmployee(admin);
  const {code} = await admin.ok.post(`/employees/${id}/invite`);
  expect(await statusOf('code', {code})).toBe(200);
  expect(await statusOf('invite/accept', {code, password: PASSWORD})).toBe(200);
});

test('A8 after 5,000 wrong passwords from the office, its people still sign in, with two tries each', async () => {
  const admin = await foundCompany(server);
  const {email} = (await hire(admin)).employee;
  await login(uniqueEmail(), 'a guess');
  await raiseCount('password from', 5000);

  expect(await login(email, 'a slip')).toBe(401);
  expect(await login(email, PASSWORD)).toBe(200);
  const target = admin.employee.email;
  expect(await inARow(3, () => login(target, 'a guess'))).toEqual([
    401, 401, 429,
  ]);
});

test('A8 after 1,000 reset requests from the office, each of its people still gets a mail', async () => {
  const email = await founderEmail();
  await post('password/forgot', {email: uniqueEmail()});
  await raiseCount('forgot from', 1000);

  expect(await statusOf('password/forgot', {email})).toBe(204);
  expect((await server.mailbox.next(email)).link).toContain('/app/reset#');
});

test.each([1, 365])(
  'P23 a lockout from a clock that was %i days ahead ends with it, and guesses count again',
  async (days) => {
    const email = await founderEmail();
    moveClock(days * DAY);
    await lockOut(email);
    await inARow(11, () => post('code', {code: 'WRONG'}));
    moveClock(-days * DAY);

    expect(await login(email, PASSWORD)).toBe(200);
    expect(await statusOf('code', {code: 'WRONG'})).toBe(422);
    await lockOut(email);
    const {body} = await post('login', {email, password: PASSWORD});
    expect(body.message).toBe('Too many attempts. Try again in 15 min.');
  },
);
