import {once} from 'node:events';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {addEmployee, foundCompany} from '../../server/test/support/company.js';
import {openLive} from '../../server/test/support/live.js';
import {startMailbox} from '../../server/test/support/mailbox.js';
import {startProxy} from '../../server/test/support/proxy.js';
import {operator} from './support/command.js';
import {beginPunch} from './support/unfinished.js';

test('a shutdown cuts a request that never ends and an app that never answers', async () => {
  const node = await operator().serve();
  const admin = await foundCompany(node);
  const proxy = await startProxy(node.url);
  onTestFinished(proxy.stop);
  await openLive({url: proxy.url, accessToken: admin.accessToken});
  proxy.hold();
  const punch = await beginPunch(admin);
  const cut = once(punch, 'error');

  expect(await node.stop('SIGTERM')).toBe(0);
  expect((await cut)[0].code).toBe('ECONNRESET');
});

test('a shutdown does not wait for a mail server that has gone silent', async () => {
  const mailbox = await startMailbox();
  onTestFinished(mailbox.stop);
  const proxy = await startProxy(mailbox.url);
  onTestFinished(proxy.stop);
  const node = await operator().serve({SMTP_URL: proxy.url});
  const admin = await foundCompany(node);
  const sending = new Promise((silenced) => {
    mailbox.onRecipient = () => silenced(proxy.hold());
  });
  await addEmployee(admin);
  await sending;

  expect(await node.stop('SIGTERM')).toBe(1);
  expect(node.log).toContain('killed by timeout (9000ms)');
});

test('a route thread that ends takes the server with it, so that it is started anew', async () => {
  const hrms = operator();
  writeFileSync(
    join(hrms.cwd, 'end-thread.cjs'),
    `process.once('worker', (thread) => process.on('SIGWINCH', () => thread.terminate()));`,
  );
  const node = await hrms.serve({NODE_OPTIONS: '--require ./end-thread.cjs'});
  expect(await node.stop('SIGWINCH')).toBe(1);
  expect(node.log).toContain('A route thread ended');
});
