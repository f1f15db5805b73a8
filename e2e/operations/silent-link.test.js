import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import {openDatabase} from '../../server/src/platform/database/open.ts';
import {DatabaseUnavailable} from '../../server/src/platform/database/store.ts';
import {
  createDatabase,
  startPostgres,
} from '../../server/test/support/postgres.js';
import {startProxy} from '../../server/test/support/proxy.js';

let cluster;
beforeAll(async () => (cluster = await startPostgres()));
afterAll(() => cluster.stop());

/** A node's database, with what its listener has heard. */
async function listenAt(databaseUrl) {
  const database = await openDatabase({databaseUrl});
  onTestFinished(() => database.close());
  const heard = {kinds: [], interruptions: 0, errors: []};
  database.listen(
    {
      deliver: ({kind}) => heard.kinds.push(kind),
      interrupted: () => heard.interruptions++,
    },
    ({message}) => heard.errors.push(message),
  );
  return {...database, heard};
}

/** Two nodes, of which the one that leads reaches PostgreSQL through a proxy. */
async function twoNodes() {
  const url = await createDatabase(cluster.url);
  const proxy = await startProxy(url);
  onTestFinished(proxy.stop);
  const far = await listenAt(proxy.url);
  await expect.poll(far.leads).toBe(true);
  const near = await listenAt(url);
  // Run first, so that the nodes can close.
  onTestFinished(proxy.resume);
  await expect
    .poll(() => announce(near, 'hello').then(() => near.heard.kinds))
    .toContain('hello');
  return {proxy, far, near};
}

const announce = (node, kind) =>
  node.write(async ({broadcasts}) => broadcasts.push({kind}));
const PATIENTLY = {timeout: 90_000};

test("a node whose link goes silent loses its lock and its lead, and recovers when it's back", async () => {
  const {proxy, far, near} = await twoNodes();
  expect(near.leads()).toBe(false);
  let write;
  await new Promise((silenced) => {
    write = far.write(async ({lock, store}) => {
      await lock('payroll');
      await store.kysely
        .insertInto('attempts')
        .values({key: 'unfinished', count: 1, expiresAt: 1})
        .execute();
      proxy.hold();
      silenced();
    });
  });
  const outcomes = Promise.allSettled([
    write,
    far.reader.execute({sql: 'select 1'}, []),
  ]);

  await near.write(({lock}) => lock('payroll'));
  await expect.poll(near.leads, PATIENTLY).toBe(true);
  expect(far.leads()).toBe(false);
  expect(far.heard.errors).toEqual(['Query read timeout']);
  for (const {reason} of await outcomes)
    expect(reason).toBeInstanceOf(DatabaseUnavailable);

  proxy.resume();
  await expect
    .poll(() => far.heard.interruptions, PATIENTLY)
    .toBeGreaterThan(0);
  await announce(near, 'again');
  await expect.poll(() => far.heard.kinds).toContain('again');
  expect(
    await far.reader.kysely.selectFrom('attempts').selectAll().execute(),
  ).toEqual([]);
});

test('the other nodes hear that a broadcast was lost on its way', async () => {
  const {far, near} = await twoNodes();
  // PostgreSQL refuses a notification of this size.
  await announce(far, 'x'.repeat(8000));
  await expect.poll(() => near.heard.interruptions).toBe(1);
});

test('PostgreSQL is asked to probe the link too, and only a huge write is given longer', async () => {
  const node = await listenAt(await createDatabase(cluster.url));
  const sql = `select current_setting('tcp_keepalives_idle') as idle, current_setting('statement_timeout') as statement`;
  const limits = async (options) =>
    (await node.write(({store}) => store.execute({sql}, []), options)).rows;
  expect(await limits({size: 'huge'})).toEqual([{idle: '10', statement: '1h'}]);
  expect(await limits()).toEqual([{idle: '10', statement: '25s'}]);
});
