import {once} from 'node:events';
import {rmSync, statfsSync, writeFileSync} from 'node:fs';
import {createServer} from 'node:net';
import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {createClient} from '../../server/test/support/client.js';
import {
  PASSWORD,
  addEmployee,
  foundCompany,
} from '../../server/test/support/company.js';
import {startMailbox} from '../../server/test/support/mailbox.js';
import {freePort} from '../../server/test/support/ports.js';
import {BUILT, operator, scratchFolder} from './support/command.js';
import {startLoad} from './support/load.js';

const KILLS = Number(process.env.KILLS ?? 5);

test(
  `${KILLS} kills under load lose and double nothing that was acknowledged`,
  {timeout: 120_000 + KILLS * 20_000},
  async () => {
    const hrms = operator({env: {PORT: await freePort()}});
    let node = await hrms.serve();
    const load = await startLoad([node.url]);
    for (let kill = 0; kill < KILLS; kill++) {
      await load.advance(50 + ((kill * 97) % 300));
      await node.stop('SIGKILL');
      node = await hrms.serve();
    }
    await load.advance(50);
    await load.verify();
    expect(load.outages).toBeGreaterThanOrEqual(KILLS);
    console.info(`${KILLS} kills, ${load.acknowledged} acknowledged writes`);
  },
);

// The small disk is a tmpfs in a mount namespace of the server's own, which only Linux has.
test.runIf(process.platform === 'linux')(
  'a full disk refuses writes, keeps serving reads, and recovers by itself',
  async () => {
    const disk = scratchFolder();
    const mountThenRun = `mount -t tmpfs -o size=48m tmpfs ${disk} && exec "$@"`;
    const command = [
      'unshare',
      '--map-root-user',
      '--mount',
      'sh',
      '-c',
      mountThenRun,
      'sh',
      ...BUILT,
    ];
    const node = await operator({
      command,
      env: {DATA_DIR: join(disk, 'data')},
    }).serve();
    const load = await startLoad([node.url]);
    await load.advance(50);

    const ballast = `/proc/${node.pid}/root${disk}/ballast`;
    const {blocks, bsize} = statfsSync(join(ballast, '..'));
    expect(() => writeFileSync(ballast, Buffer.alloc(blocks * bsize))).toThrow(
      /ENOSPC/,
    );
    await expect
      .poll(() => load.outages, {timeout: 90_000})
      .toBeGreaterThan(30);
    expect(node.log).toContain('SQLITE_FULL');
    expect((await load.admin.get('/employees')).status).toBe(200);

    rmSync(ballast);
    await load.advance(100);
    await load.verify();
  },
);

async function inviteStateOf(admin, {id}) {
  return (await admin.ok.get(`/employees/${id}`)).invite.state;
}

async function expectInviteToArrive(port, admin, person) {
  const mailbox = await startMailbox(port);
  onTestFinished(mailbox.stop);
  const {code} = await mailbox.next(person.email);
  await expect.poll(() => inviteStateOf(admin, person)).toBe('sent');
  const {employee} = await createClient(admin.url).ok.post(
    '/auth/invite/accept',
    {code, password: PASSWORD},
  );
  expect(employee.id).toBe(person.id);
  expect(mailbox.mails).toHaveLength(1);
}

test('an invite outlasts a mail server that is down, and a kill meanwhile', async () => {
  const port = await freePort();
  const hrms = operator({
    env: {PORT: await freePort(), SMTP_URL: `smtp://127.0.0.1:${port}`},
  });
  const node = await hrms.serve();
  const admin = await foundCompany(node);
  const person = await addEmployee(admin);
  await expect.poll(() => inviteStateOf(admin, person)).toBe('failed');

  await node.stop('SIGKILL');
  await hrms.serve();
  await expectInviteToArrive(port, admin, person);
});

test('a mail server that hangs holds nothing up, and the invite follows when it is back', async () => {
  const connections = [];
  const silent = createServer((socket) =>
    connections.push(socket.on('error', () => undefined)),
  ).listen(0, '127.0.0.1');
  await once(silent, 'listening');
  const {port} = silent.address();
  const admin = await foundCompany(
    await operator().serve({SMTP_URL: `smtp://127.0.0.1:${port}`}),
  );

  const person = await addEmployee(admin);
  await expect.poll(() => connections.length).toBe(1);
  expect((await admin.post('/punches', {type: 'in'})).status).toBe(201);
  expect(await inviteStateOf(admin, person)).toBe('queued');
  await expect.poll(() => inviteStateOf(admin, person)).toBe('failed');

  silent.close();
  for (const socket of connections) socket.destroy();
  await expectInviteToArrive(port, admin, person);
});
