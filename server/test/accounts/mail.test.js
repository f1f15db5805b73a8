import {expect, onTestFinished, test, vi} from 'vitest';
import {knownCodes} from '../../src/employees/invites/mail-queue.ts';
import {connectSmtp} from '../../src/platform/smtp.ts';
import {accept, act, edit, open} from '../employees/support.js';
import {addEmployee, foundCompany, hire} from '../support/company.js';
import {useServer} from '../support/server.js';

// Whatever host is named, the connection goes to this file's own mailbox.
vi.mock('nodemailer', async (original) => {
  const {createTransport} = await original();
  return {
    createTransport: (options) =>
      createTransport({...options, host: '127.0.0.1'}),
  };
});

const server = useServer({mail: true});
const rowsOf = (table, {id}) =>
  server.database.reader.kysely
    .selectFrom(table)
    .selectAll()
    .where('employeeId', '=', id)
    .execute();

function refuseMail(words) {
  server.mailbox.refusal = words;
  onTestFinished(() => (server.mailbox.refusal = null));
}

test.each([
  ['smtp://127.0.0.1', true],
  ['smtp://mail.example.com', false],
  ['smtps://mail.example.com', false],
])('a mail server without TLS at %s gets mail: %s', async (start, gets) => {
  const {port} = new URL(server.mailbox.url);
  const smtp = connectSmtp(`${start}:${port}`, {mailFrom: 'hr@example.com'});
  onTestFinished(() => smtp.close());
  const to = {name: 'Bo', address: 'bo@example.com'};
  const [{status}] = await Promise.allSettled([
    smtp.send({to, subject: start, text: 'Hello', html: 'Hello'}),
  ]);
  expect(status).toBe(gets ? 'fulfilled' : 'rejected');
  expect(server.mailbox.mails.some(({subject}) => subject === start)).toBe(
    gets,
  );
});

test("A4 a code that the mail server's refusal quotes is not stored", async () => {
  refuseMail('Blocked link /invite#code=7KQM-2XWD-9HTB-4RZC in the text');
  const admin = await foundCompany(server);
  const bo = await addEmployee(admin);
  const error = async () => (await open(admin, bo)).invite.error;
  await expect.poll(error).toMatch(/Blocked link/);
  expect(await error()).not.toContain('7KQM');
});

test('E7 a person is told of a reset access, even if someone uses its code before the mail is out', async () => {
  const admin = await foundCompany(server);
  const bo = await hire(admin);
  refuseMail('451 Try later');
  const {code} = (await act(admin, bo, 'reset-access')).body;
  expect((await accept(server, code)).status).toBe(200);
  expect(await rowsOf('mails', bo)).toHaveLength(1);

  server.mailbox.refusal = null;
  const notice = () =>
    server.mailbox.mails.find(
      ({recipient, subject}) =>
        recipient === bo.employee.email && /was reset/.test(subject),
    );
  await expect.poll(notice).toMatchObject({code: undefined});
  expect(await rowsOf('codes', bo)).toEqual([]);
});

test('E7 a rehire by an edit, which runs on another thread than the mailer, leaves one live code', async () => {
  const admin = await foundCompany(server);
  const bo = await addEmployee(admin);
  await server.mailbox.next(bo.email);
  expect((await edit(admin, bo, {active: false})).body.status).toBe('inactive');
  expect((await edit(admin, bo, {active: true})).body.status).toBe('invited');
  const {code} = await server.mailbox.next(bo.email);
  expect(await rowsOf('codes', bo)).toHaveLength(1);
  expect((await accept(server, code)).status).toBe(200);
});

test('E8 a long outage does not pile up codes', async () => {
  refuseMail('451 Try later');
  const bo = await addEmployee(await foundCompany(server));
  const attempts = async () => (await rowsOf('mails', bo))[0].attempts;
  await expect.poll(attempts).toBeGreaterThan(0);
  for (let made = await attempts(); made < 8; made = await attempts()) {
    // As after a restart, or on another node.
    knownCodes.clear();
    server.setClock(Date.now() + 3_600_000);
    await expect.poll(attempts).toBeGreaterThan(made);
  }
  expect((await rowsOf('codes', bo)).length).toBeLessThanOrEqual(5);

  server.mailbox.refusal = null;
  server.setClock(Date.now() + 3_600_000);
  const {code} = await server.mailbox.next(bo.email);
  expect((await accept(server, code)).status).toBe(200);
});
