import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import {spawnServer} from '../../server/test/support/child.cjs';
import {createClient} from '../../server/test/support/client.js';
import {
  addEmployee,
  foundCompany,
  foundTeam,
} from '../../server/test/support/company.js';
import {openLive} from '../../server/test/support/live.js';
import {startMailbox} from '../../server/test/support/mailbox.js';
import {freePort} from '../../server/test/support/ports.js';
import {
  createDatabase,
  startPostgres,
} from '../../server/test/support/postgres.js';
import {operator} from './support/command.js';
import {startLoad} from './support/load.js';

let cluster;
beforeAll(async () => (cluster = await startPostgres()));
afterAll(() => cluster.stop());

/** Two nodes that start at once on an empty database, and so race to migrate it. */
async function twoNodes(env) {
  const hrms = operator({
    env: {DATABASE_URL: await createDatabase(cluster.url), ...env},
  });
  const ports = [await freePort(), await freePort()];
  const start = (index) => hrms.serve({PORT: ports[index]});
  return {nodes: await Promise.all([start(0), start(1)]), start};
}

const at = ({url}, {accessToken, refreshToken, employee}) =>
  createClient(url, {accessToken, refreshToken, employee});
const kindsOf = ({messages}) => messages.map(({kind}) => kind);
const health = async ({url}) => (await fetch(`${url}/health`)).status;

test('any node serves any call, and live messages cross nodes', async () => {
  const {
    nodes: [one, two],
  } = await twoNodes();
  const {admin, manager, employee} = await foundTeam(one);
  const [managerLive, employeeLive] = await Promise.all([
    openLive(at(two, manager)),
    openLive(at(two, employee)),
  ]);

  await admin.ok.patch('/organisation', {
    geofence: {lat: 1, lng: 1, radiusM: 100},
  });
  const punches = await Promise.all(
    Array.from({length: 20}, (_, n) =>
      at(n % 2 ? one : two, employee).post('/punches', {type: 'in'}),
    ),
  );
  expect(
    punches.filter(({status}) => status === 201).map(({body}) => body.offSite),
  ).toEqual([true]);
  await expect
    .poll(() => kindsOf(managerLive))
    .toEqual(['organisation_changed', 'punch']);

  await admin.ok.post(`/employees/${employee.id}/deactivate`);
  expect(await employeeLive.closed).toBe(4401);
  expect((await at(two, employee).get('/me')).status).toBe(403);
});

test('each mail is sent by one node', async () => {
  const mailbox = await startMailbox();
  onTestFinished(mailbox.stop);
  const {nodes} = await twoNodes({SMTP_URL: mailbox.url});
  const admin = await foundCompany(nodes[0]);
  const people = await Promise.all(
    Array.from({length: 60}, (_, n) => addEmployee(at(nodes[n % 2], admin))),
  );

  const sent = async () =>
    (await admin.ok.get('/employees?limit=200')).items.filter(
      ({invite}) => invite?.state === 'sent',
    );
  await expect.poll(sent).toHaveLength(60);
  expect(mailbox.mails.map(({recipient}) => recipient).sort()).toEqual(
    people.map(({email}) => email).sort(),
  );
  expect(mailbox.mostConnections).toBeLessThanOrEqual(3);
});

test('a scheduled deactivation is carried out by one node', async () => {
  const env = {
    DATABASE_URL: await createDatabase(cluster.url),
    START_CLOCK: '2027-03-01T08:00:00Z',
  };
  const nodes = await Promise.all([spawnServer(env), spawnServer(env)]);
  onTestFinished(() => Promise.all(nodes.map((node) => node.stop())));
  const {admin, manager} = await foundTeam(nodes[0]);
  await admin.ok.post(`/employees/${manager.id}/deactivate`, {
    lastDay: '2027-03-01',
  });

  await Promise.all(nodes.map((node) => node.setClock('2027-03-02T08:00:00Z')));
  const replies = await Promise.all(
    [...nodes, ...nodes].map((node) => at(node, manager).get('/me')),
  );
  expect(replies.map(({status}) => status)).toEqual([403, 403, 403, 403]);
  const {items} = await admin.ok.get(`/employees/${manager.id}/history`);
  expect(items.filter(({action}) => action === 'deactivated')).toHaveLength(1);
});

test(
  'a killed node and a crashed PostgreSQL lose and double nothing, and the nodes recover',
  {timeout: 300_000},
  async () => {
    const {nodes, start} = await twoNodes();
    const load = await startLoad(nodes.map(({url}) => url));
    await load.advance(100);
    await nodes[0].stop('SIGKILL');
    await load.advance(100);
    nodes[0] = await start(0);

    const liveBefore = await openLive(at(nodes[1], load.admin));
    await cluster.crash();
    expect(await Promise.all(nodes.map(health))).toEqual([503, 503]);
    await cluster.start();
    await load.advance(200);
    await expect.poll(() => Promise.all(nodes.map(health))).toEqual([200, 200]);

    // Apps may have missed messages, so they are made to reconnect and refresh.
    expect(await liveBefore.closed).toBe(1013);
    const liveAfter = await openLive(at(nodes[1], load.admin));
    await expect.poll(() => kindsOf(liveAfter)).toContain('punch');
    await load.verify();
  },
);
