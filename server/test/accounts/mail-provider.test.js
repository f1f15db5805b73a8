import {DAY_MS, HOUR_MS, MINUTE_MS} from '@hrms/core';
import {expect, onTestFinished, test, vi} from 'vitest';
import {apply, workforce} from '../import/support.js';
import {selfSigned} from '../support/certificate.js';
import {addEmployee, foundCompany} from '../support/company.js';
import {connectSmtp} from '../../src/platform/smtp.ts';
import {startMailbox} from '../support/mailbox.js';
import {startServer} from '../support/server.js';

const HOST = 'mail.example.com';
const certificate = selfSigned(HOST);

// Whatever host is named, the connection goes to this file's own mailbox.
vi.mock('nodemailer', async (original) => {
  const {createTransport} = await original();
  return {
    createTransport: (options) =>
      createTransport({
        ...options,
        host: '127.0.0.1',
        tls: {...options.tls, servername: options.host, ca: certificate.cert},
      }),
  };
});

/** A mail server like a provider's, which takes nothing without STARTTLS and a password. */
async function startProvider(own = certificate) {
  const mailbox = await startMailbox(0, {certificate: own, password: 'p@ss'});
  onTestFinished(mailbox.stop);
  const at = (host) => mailbox.url.replace('127.0.0.1', `hr:p%40ss@${host}`);
  return {mailbox, at};
}

async function setUp() {
  const {mailbox, at} = await startProvider();
  const server = await startServer({SMTP_URL: at(HOST)});
  onTestFinished(server.stop);
  const admin = await foundCompany(server);
  const rows = (table) =>
    server.database.reader.kysely.selectFrom(table).selectAll().execute();
  return {
    mailbox,
    server,
    admin,
    rows,
    later: (ms) => server.setClock(Date.now() + ms),
    inviteOf: async ({id}) => (await admin.ok.get(`/employees/${id}`)).invite,
  };
}

async function sendOne(url, sender) {
  const smtp = connectSmtp(url, {mailFrom: 'HR <hr@alder.example>', ...sender});
  const to = {name: 'Bo', address: 'bo@example.com'};
  await smtp
    .send({to, subject: 'Hi', text: 'Hi', html: 'Hi'})
    .finally(smtp.close);
}

test.each([
  ['https://hr.example.com:8443', 'hr.example.com'],
  ['https://192.0.2.7', '[192.0.2.7]'],
  ['https://[2001:db8::7]', '[ipv6:2001:db8::7]'],
  [undefined, 'alder.example'],
])(
  'with PUBLIC_URL %s the greeting is EHLO %s',
  async (publicUrl, greeting) => {
    const {mailbox, at} = await startProvider();
    await sendOne(at(HOST), {publicUrl});
    expect(mailbox.mails).toMatchObject([{greeting, secure: true}]);
  },
);

test('an unknown certificate is accepted only on this machine', async () => {
  const {mailbox, at} = await startProvider(selfSigned(HOST));
  await expect(sendOne(at(HOST))).rejects.toThrow(/self.signed/);
  expect(mailbox.logins).toBe(0);
  await sendOne(at('127.0.0.1'));
  expect(mailbox.mails).toMatchObject([{secure: true}]);
});

test('E8 many invites go out over three connections', async () => {
  const {mailbox, admin} = await setUp();
  await apply(admin, workforce(30), {invite: true});
  await expect.poll(() => mailbox.mails.length).toBe(30);
  expect(mailbox.mostConnections).toBe(3);
});

test('E8 a recipient who is refused for good is given up, and one who is deferred is not', async () => {
  const {mailbox, admin, rows, inviteOf} = await setUp();
  mailbox.refusal = '550 5.1.1 No such user';
  const gone = await addEmployee(admin);
  await expect
    .poll(() => inviteOf(gone))
    .toMatchObject({
      state: 'failed',
      error: expect.stringContaining('No such user'),
    });
  expect([await rows('mails'), await rows('codes')]).toEqual([[], []]);

  mailbox.refusal = '451 4.7.1 Greylisted';
  const deferred = await addEmployee(admin);
  await expect.poll(() => inviteOf(deferred)).toMatchObject({state: 'failed'});
  mailbox.refusal = null;
  await expect.poll(() => inviteOf(deferred)).toMatchObject({state: 'sent'});
  expect(mailbox.mails.map(({recipient}) => recipient)).toEqual([
    deferred.email,
  ]);
});

test('E8 mail that a relay refuses by policy goes out once that is mended', async () => {
  const {mailbox, admin, inviteOf} = await setUp();
  mailbox.refusal = '554 5.7.1 Relay access denied';
  const bo = await addEmployee(admin);
  await expect.poll(() => inviteOf(bo)).toMatchObject({state: 'failed'});
  mailbox.refusal = null;
  await expect.poll(() => inviteOf(bo)).toMatchObject({state: 'sent'});
});

test('E8 a refused text is tried for as long as a daily quota lasts, and no longer', async () => {
  const {mailbox, server, admin, rows, later} = await setUp();
  mailbox.textRefusal = '550 5.4.5 Daily sending limit exceeded';
  await addEmployee(admin);
  await expect.poll(() => rows('mails')).toMatchObject([{attempts: 1}]);
  await server.database.write(({store}) =>
    store.kysely.updateTable('mails').set({attempts: 60}).execute(),
  );
  later(HOUR_MS);
  await expect.poll(() => rows('mails')).toEqual([]);
});

test('E8 a wrong password pauses the whole queue, admins see why, and nothing is lost', async () => {
  const {mailbox, server, admin, later, inviteOf} = await setUp();
  const warnings = async () => (await server.guest.ok.get('/health')).warnings;
  const failed = {state: 'failed', error: expect.stringContaining('535')};
  mailbox.password = 'another';
  await apply(admin, workforce(20), {invite: true});
  await expect.poll(warnings).toEqual(['mail_paused']);
  const bo = await addEmployee(admin);
  await expect.poll(() => inviteOf(bo)).toMatchObject(failed);
  const {items} = await admin.ok.get('/employees?status=invited');
  expect(items.map(({invite}) => invite)).toMatchObject(Array(21).fill(failed));
  expect(mailbox.logins).toBe(1);

  mailbox.password = 'p@ss';
  later(2 * MINUTE_MS);
  await expect
    .poll(() => inviteOf(bo))
    .toMatchObject({state: 'sent', error: null});
  await expect.poll(() => mailbox.mails.length).toBe(21);
  expect(await warnings()).toEqual([]);
});

test('P23 mail that was put off while the clock was a year ahead goes out once it is right', async () => {
  const {mailbox, server, admin, rows, later} = await setUp();
  mailbox.refusal = '451 Try later';
  later(365 * DAY_MS);
  const {email} = admin.employee;
  await server.guest.ok.post('/auth/password/forgot', {email});
  await expect.poll(() => rows('mails')).toMatchObject([{attempts: 1}]);
  later(-365 * DAY_MS);
  mailbox.refusal = null;
  expect((await mailbox.next(email)).code).toBeTruthy();
});
