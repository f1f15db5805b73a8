import {expect, onTestFinished, test} from 'vitest';
import {
  PASSWORD,
  addEmployee,
  foundCompany,
  foundTeam,
  hire,
  uniqueEmail,
} from '../support/company.js';
import {openLive} from '../support/live.js';
import {startMailbox} from '../support/mailbox.js';
import {freePort} from '../support/ports.js';
import {startServer, useServer} from '../support/server.js';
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

const server = useServer({mail: true});
const mailTo = ({email}) => server.mailbox.next(email);
const inviteOf = async (admin, person) => (await open(admin, person)).invite;
const daysLater = (days) => server.setClock(Date.now() + days * 86_400_000);

async function untilInvite(admin, person, state) {
  await expect
    .poll(async () => (await inviteOf(admin, person)).state)
    .toBe(state);
}

async function ownServer(env) {
  const own = await startServer(env);
  onTestFinished(() => own.stop());
  return own;
}

test('E7 a new record is invited by mail, and is active once it accepts', async () => {
  const admin = await foundCompany(server);
  const kay = await addEmployee(admin, {email: "k.o'neil@example.com"});
  expect(kay).toMatchObject({
    status: 'invited',
    authUid: null,
    invite: {state: 'queued'},
  });
  const mail = await mailTo(kay);
  expect(mail.subject).toBe('Your invite to Alder Works');
  for (const part of [mail.text, mail.html]) {
    for (const fact of [
      'Alder Works',
      `${server.url}/app/invite#code=${mail.code}`,
    ])
      expect(part).toContain(fact);
  }
  await untilInvite(admin, kay, 'sent');
  expect((await accept(server, mail.code)).body.employee).toMatchObject({
    status: 'active',
    invite: null,
  });
  expect((await login(server, kay.email)).status).toBe(200);
  expect(await act(admin, kay, 'invite')).toMatchObject(
    refused(409, 'already_active'),
  );
});

test("E7 the mail is in its reader's language, and names stay text", async () => {
  const admin = await foundCompany(server, {name: 'Tom & <b>Jerry</b>'});
  const name = '<img src=x> "Iñaki", {{email}} $t(required)';
  const mail = await mailTo(await addEmployee(admin, {name, language: 'es'}));
  expect(mail.subject).toBe('Tu invitación a Tom & <b>Jerry</b>');
  expect(mail.text).toContain(`Hola, ${name}:`);
  expect(mail.html).toContain('Tom &amp; &lt;b&gt;Jerry');
  expect(mail.html).not.toMatch(/<img|<b>/);
  expect(mail.to.value).toHaveLength(1);
});

test('E7 a resent invite voids the one before, and mails the code that it shows', async () => {
  const admin = await foundCompany(server);
  const bo = await addEmployee(admin);
  const first = await mailTo(bo);
  const {body: second} = await act(admin, bo, 'invite');
  expect(await mailTo(bo)).toMatchObject({
    code: second.code,
    link: second.link,
  });
  expect((await accept(server, first.code)).status).toBe(422);
  expect((await accept(server, second.code)).status).toBe(200);
});

test('E7 a revoked invite no longer works', async () => {
  const admin = await foundCompany(server);
  const bo = await addEmployee(admin);
  const {code} = await mailTo(bo);
  await admin.ok.delete(`/employees/${bo.id}/invite`);
  expect(await inviteOf(admin, bo)).toEqual({
    state: 'revoked',
    error: null,
    expiresAt: null,
  });
  expect((await accept(server, code)).status).toBe(422);
  expect((await historyOf(admin, bo))[0].action).toBe('invite_revoked');
});

test('A4 an invite can be typed loosely, survives its link being opened, and works once', async () => {
  const admin = await foundCompany(server);
  const {code, link} = await mailTo(await addEmployee(admin));
  await fetch(link);
  const typed = ` ${code.toLowerCase().replaceAll('-', ' ')} `;
  expect(
    await statusesOf([accept(server, typed), accept(server, typed)]),
  ).toEqual([200, 422]);
});

test('A4 an invite lasts 7 days; inviting the waiting renews it, but not a revoked one', async () => {
  const admin = await foundCompany(server);
  const [late, revoked] = [await addEmployee(admin), await addEmployee(admin)];
  const {code} = await mailTo(late);
  await admin.ok.delete(`/employees/${revoked.id}/invite`);
  await untilInvite(admin, late, 'sent');
  daysLater(6.9);
  expect(await admin.ok.post('/employees/invite-waiting')).toEqual({
    invited: 0,
  });
  daysLater(0.2);
  expect((await inviteOf(admin, late)).state).toBe('expired');
  expect((await accept(server, code)).status).toBe(422);
  expect(await admin.ok.post('/employees/invite-waiting')).toEqual({
    invited: 1,
  });
  expect((await accept(server, (await mailTo(late)).code)).status).toBe(200);
});

test('E7 a new email voids the invite and sends another', async () => {
  const admin = await foundCompany(server);
  const bo = await addEmployee(admin);
  const old = await mailTo(bo);
  const {body: moved} = await edit(admin, bo, {email: uniqueEmail()});
  expect((await accept(server, old.code)).status).toBe(422);
  expect((await accept(server, (await mailTo(moved)).code)).status).toBe(200);
});

test("E7 an active person's new email voids a reset code and tells the old address", async () => {
  const admin = await foundCompany(server);
  const bo = await addEmployee(admin);
  await accept(server, (await mailTo(bo)).code);
  await server.guest.ok.post('/auth/password/forgot', {email: bo.email});
  const {code} = await mailTo(bo);
  const {body: moved} = await edit(admin, bo, {email: uniqueEmail()});
  expect((await mailTo(bo)).text).toContain(`sign in with to ${moved.email}`);
  expect(
    (
      await server.guest.post('/auth/password/reset', {
        code,
        password: 'another long phrase',
      })
    ).status,
  ).toBe(422);
  expect((await login(server, bo.email)).status).toBe(401);
  expect((await login(server, moved.email)).status).toBe(200);
});

test('E7 reset access ends the sign-ins and the password, and is logged and mailed', async () => {
  const {admin, employee} = await foundTeam(server);
  const {email} = employee.employee;
  const live = await openLive(employee);
  const {body: invite} = await act(admin, employee, 'reset-access');
  expect(await live.closed).toBe(4401);
  expect((await employee.get('/me')).status).toBe(401);
  expect((await login(server, email)).status).toBe(401);
  expect((await open(admin, employee)).status).toBe('invited');
  expect((await historyOf(admin, employee))[0]).toMatchObject({
    action: 'access_reset',
    actorId: admin.id,
  });
  await expect
    .poll(
      () =>
        server.mailbox.mails.find(({code}) => code === invite.code)?.subject,
    )
    .toMatch(/was reset/);
  expect(await act(admin, employee, 'reset-access')).toMatchObject(
    refused(409, 'not_yet_active'),
  );
  expect((await accept(server, invite.code)).status).toBe(200);
});

test("E7 nobody resets another active admin's access or changes their email", async () => {
  const admin = await foundCompany(server);
  const other = await hire(admin, {role: 'admin'});
  const change = () => ({email: uniqueEmail()});
  expect(await act(admin, other, 'reset-access')).toMatchObject(
    refused(403, 'admin_access_protected'),
  );
  for (const more of [{}, {role: 'employee'}, {active: false}]) {
    expect(await edit(admin, other, {...change(), ...more})).toMatchObject(
      refused(403, 'admin_email_protected'),
    );
  }
  expect((await edit(other, other, change())).status).toBe(200);
  expect(
    (await edit(admin, await addEmployee(admin, {role: 'admin'}), change()))
      .status,
  ).toBe(200);
});

test('E8 a mail server that is down loses nothing, and A4 no code is readable meanwhile', async () => {
  const port = await freePort();
  const own = await ownServer({SMTP_URL: `smtp://127.0.0.1:${port}`});
  const admin = await foundCompany(own);
  const [bo, cy] = [await addEmployee(admin), await addEmployee(admin)];
  const {body: handed} = await act(admin, cy, 'invite');
  for (const person of [bo, cy]) await untilInvite(admin, person, 'failed');
  expect((await inviteOf(admin, bo)).error).toMatch(/ECONNREFUSED/);
  const stored = JSON.stringify(
    await Promise.all(
      ['codes', 'mails', 'employees', 'history'].map((table) =>
        own.database.reader.kysely.selectFrom(table).selectAll().execute(),
      ),
    ),
  );

  const mailbox = await startMailbox(port);
  onTestFinished(() => mailbox.stop());
  daysLater(0.1);
  const {code} = await mailbox.next(bo.email);
  await untilInvite(admin, bo, 'sent');
  for (const secret of [code, handed.code]) {
    expect(stored.replaceAll('-', '').toUpperCase()).not.toContain(
      secret.replaceAll('-', ''),
    );
    expect((await accept(own, secret)).status).toBe(200);
  }
});

test('E8 with no mail server, an invite is handed over', async () => {
  const own = await ownServer();
  const admin = await foundCompany(own);
  const bo = await addEmployee(admin);
  expect(bo.invite).toEqual({state: 'not_sent', error: null, expiresAt: null});
  expect(await admin.post('/employees/invite-waiting')).toMatchObject(
    refused(409, 'no_mail_server'),
  );
  expect(
    (await accept(own, (await act(admin, bo, 'invite')).body.code)).status,
  ).toBe(200);
});

test('E9, E10 a leaver is mailed nothing and their invite ends; a rehire is invited', async () => {
  const admin = await foundCompany(server);
  const left = await addEmployee(admin, {active: false});
  expect(left.status).toBe('inactive');
  expect(await act(admin, left, 'invite')).toMatchObject(
    refused(409, 'record_deactivated'),
  );
  const bo = await addEmployee(admin);
  const {code} = await mailTo(bo);
  await act(admin, bo, 'deactivate');
  await act(admin, bo, 'reactivate');
  expect((await accept(server, code)).status).toBe(422);
  expect((await accept(server, (await mailTo(bo)).code)).status).toBe(200);
  expect(server.mailbox.mails.map(({recipient}) => recipient)).not.toContain(
    left.email,
  );
});

// On SQLite an edit runs on the writer thread, which shares no memory with the mailer.
test('E10 a rehire by an edit leaves one live code, which is the mailed one', async () => {
  const admin = await foundCompany(server);
  const bo = await addEmployee(admin);
  await mailTo(bo);
  await act(admin, bo, 'deactivate');
  expect((await edit(admin, bo, {active: true})).body.status).toBe('invited');
  const {code} = await mailTo(bo);
  await untilInvite(admin, bo, 'sent');
  expect(
    await server.database.reader.kysely
      .selectFrom('codes')
      .select('kind')
      .where('employeeId', '=', bo.id)
      .execute(),
  ).toEqual([{kind: 'invite'}]);
  expect((await accept(server, code)).status).toBe(200);
});

test('E11 a language chosen on accepting is a change like any other', async () => {
  const admin = await foundCompany(server);
  const bo = await addEmployee(admin);
  const {code} = await mailTo(bo);
  await server.guest.ok.post('/auth/invite/accept', {
    code,
    password: PASSWORD,
    language: 'es',
  });
  expect(await open(admin, bo)).toMatchObject({language: 'es', version: 2});
  expect((await historyOf(admin, bo))[0].changes).toEqual([
    {field: 'language', from: 'en', to: 'es'},
  ]);
});
