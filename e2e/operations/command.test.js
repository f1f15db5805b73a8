import {once} from 'node:events';
import {existsSync, mkdirSync, statSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {DAY_MS} from '@hrms/core';
import {spawnServer} from '../../server/test/support/child.cjs';
import {createClient} from '../../server/test/support/client.js';
import {
  PASSWORD,
  foundCompany,
  hire,
} from '../../server/test/support/company.js';
import {openLive} from '../../server/test/support/live.js';
import {startMailbox} from '../../server/test/support/mailbox.js';
import {freePort} from '../../server/test/support/ports.js';
import {operator} from './support/command.js';
import {beginPunch} from './support/unfinished.js';

async function expectOneSentence(result, words) {
  const {code, stderr} = await result;
  expect(code).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([expect.stringMatching(words)]);
}

test('a start that cannot work ends with one sentence that says what to do', async () => {
  const hrms = operator();
  const serve = (env) => hrms.run(['serve'], env);
  const running = await operator().serve();
  writeFileSync(join(hrms.cwd, 'a-file'), '');
  mkdirSync(join(hrms.cwd, 'damaged'));
  writeFileSync(
    join(hrms.cwd, 'damaged/hrms.sqlite'),
    'not a database '.repeat(100),
  );

  await expectOneSentence(serve({PORT: 'eighty'}), /^PORT must be a number/);
  await expectOneSentence(
    serve({PORT: new URL(running.url).port}),
    /is in use: .* set PORT/,
  );
  await expectOneSentence(
    serve({DATA_DIR: 'a-file/data'}),
    /^Cannot use the data folder .* set DATA_DIR/,
  );
  await expectOneSentence(
    serve({DATA_DIR: 'damaged'}),
    /^Cannot use the data folder .*not a database/,
  );
  await expectOneSentence(
    serve({
      DATABASE_URL: `postgres://hrms:secret@127.0.0.1:${await freePort()}/hrms`,
    }),
    /^Cannot use PostgreSQL \(connect ECONNREFUSED [\d.:]+\): check DATABASE_URL/,
  );
  await expectOneSentence(
    serve({
      PUBLIC_URL: 'https://localhost',
      TLS_CERT: 'a-file',
      TLS_KEY: 'missing',
    }),
    /^Cannot use the certificate/,
  );
});

test('settings come from .env, and only its owner can read the data', async () => {
  const hrms = operator();
  writeFileSync(join(hrms.cwd, '.env'), 'DATA_DIR=./records\n');
  await foundCompany(await hrms.serve());
  const modeOf = (path) => statSync(join(hrms.cwd, path)).mode & 0o777;
  expect(
    ['records', 'records/hrms.sqlite', 'records/hrms.sqlite-wal'].map(modeOf),
  ).toEqual([0o700, 0o600, 0o600]);
  expect(existsSync(join(hrms.cwd, 'data'))).toBe(false);
});

test('a shutdown finishes the running request, closes live connections and exits', async () => {
  const node = await operator().serve();
  const admin = await foundCompany(node);
  const live = await openLive(admin);
  const punch = await beginPunch(admin);

  const stopped = node.stop('SIGTERM');
  await live.closed;
  const [response] = await once(punch.end('{"type":"in"}'), 'response');
  expect(response.resume().statusCode).toBe(201);
  expect(await stopped).toBe(0);
});

test('the log is JSON lines, with no secret and no personal detail', async () => {
  const node = await operator().serve();
  const admin = await foundCompany(node);
  const eli = await hire(admin, {name: 'Eli Roth'});
  await createClient(node.url).post('/auth/login', {
    email: eli.employee.email,
    password: 'a wrong password',
  });
  await eli.get('/employees?q=roth');
  await node.stop('SIGTERM');

  const entries = node.log
    .trim()
    .split('\n')
    .filter((line) => !line.startsWith('Hrms is ready'))
    .map((line) => JSON.parse(line));
  expect(entries.flatMap(({code}) => code ?? [])).toEqual([
    'wrong_sign_in',
    'forbidden',
  ]);
  for (const secret of [
    PASSWORD,
    'a wrong password',
    eli.accessToken,
    eli.refreshToken,
    '@example.com',
    'roth',
  ]) {
    expect(node.log.toLowerCase()).not.toContain(secret.toLowerCase());
  }
});

test('a refused reset mail is logged, without its address', async () => {
  const mailbox = await startMailbox();
  onTestFinished(mailbox.stop);
  const node = await operator().serve({SMTP_URL: mailbox.url});
  const {email} = (await foundCompany(node)).employee;
  mailbox.refusal = `550 No such user as ${email}`;
  await createClient(node.url).ok.post('/auth/password/forgot', {email});
  await expect
    .poll(() => node.log)
    .toContain(
      '"kind":"reset","reply":550,"givenUp":true,"msg":"mail not sent"',
    );
  expect(node.log).not.toContain(email);
});

test('P23 a server that starts behind its newest record says so in its log', async () => {
  const hrms = operator();
  const ahead = await spawnServer({
    DATA_DIR: join(hrms.cwd, 'data'),
    START_CLOCK: new Date(Date.now() + DAY_MS).toISOString(),
  });
  await foundCompany(ahead).finally(ahead.stop);
  const node = await hrms.serve();
  await expect.poll(() => node.log).toContain('behind the newest record');
});

test('reset-password lets a locked-out admin back in, while the server runs', async () => {
  const hrms = operator();
  const node = await hrms.serve();
  const {email} = (await foundCompany(node)).employee;
  await expectOneSentence(
    hrms.run(['reset-password', 'nobody@example.com']),
    /^Nobody active signs in as/,
  );

  const {stdout} = await hrms.run(['reset-password', email.toUpperCase()]);
  const [, code] = /Alder Works: http:\S+\/app\/reset#code=(\S+)/.exec(stdout);
  const guest = createClient(node.url);
  await guest.ok.post('/auth/password/reset', {
    code,
    password: 'a wholly new phrase',
  });
  expect(
    (await guest.post('/auth/login', {email, password: 'a wholly new phrase'}))
      .status,
  ).toBe(200);
});
