import {readFileSync, readdirSync, statSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync, gzipSync} from 'node:zlib';
import {routes} from '@hrms/core';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import {requestFor} from '../../server/test/proof/requests.js';
import {spawnServer} from '../../server/test/support/child.cjs';
import {createClient} from '../../server/test/support/client.js';
import {addEmployee, foundCompany} from '../../server/test/support/company.js';
import {
  createDatabase,
  startPostgres,
} from '../../server/test/support/postgres.js';
import {buildWorld, pathOf} from '../../server/test/support/world.js';
import {operator, scratchFolder} from './support/command.js';
import {everyItem, startLoad} from './support/load.js';

let cluster;
beforeAll(async () => (cluster = await startPostgres()));
afterAll(() => cluster.stop());

const EMPTY = {
  sqlite: async () => ({DATA_DIR: join(scratchFolder(), 'data')}),
  postgres: async () => ({DATABASE_URL: await createDatabase(cluster.url)}),
};

async function expectDone(result) {
  expect(await result).toMatchObject({code: 0, stderr: ''});
}

async function serveAt(env) {
  const server = await spawnServer({
    ...env,
    START_CLOCK: '2027-03-01T16:35:00Z',
  });
  onTestFinished(server.stop);
  return server;
}

/** Every read of the contract, in each role, with the sign-ins that the world holds. */
async function everyRead({url}, world) {
  const paths = ['/employees?q=strauss', '/employees?q=sorne'];
  for (const [name, route] of Object.entries(routes)) {
    if (route.method === 'GET')
      paths.push(pathOf(route, await requestFor(name, world)));
  }
  const replies = {};
  for (const role of ['admin', 'manager', 'employee']) {
    const client = createClient(url, world[role]);
    for (const path of paths) {
      const {status, body} = await client.get(path);
      replies[`${role} ${path}`] = {
        status,
        body: path === '/home' ? {...body, now: null} : body,
      };
    }
  }
  return replies;
}

test('a backup restored into the other database, and back, gives the same reply to every read', async () => {
  const hrms = operator();
  let place = await EMPTY.sqlite();
  let server = await serveAt(place);
  const world = await buildWorld(server);
  await world.manager.ok.post(`/attendance-days/${world.day.id}/decision`, {
    status: 'approved',
  });

  for (const next of ['postgres', 'sqlite']) {
    await addEmployee(createClient(server.url, world.admin), {
      name: `Before ${next} 王`,
    });
    const before = await everyRead(server, world);
    await expectDone(hrms.run(['backup', next], place));
    place = await EMPTY[next]();
    await expectDone(hrms.run(['restore', next], place));
    server = await serveAt(place);
    expect(await everyRead(server, world)).toEqual(before);
    expect(before['admin /employees?q=strauss'].body.total).toBe(1);
  }
});

test.each(Object.keys(EMPTY))(
  'a backup of %s while people punch holds one whole moment',
  async (kind) => {
    const hrms = operator({env: await EMPTY[kind]()});
    const load = await startLoad([(await hrms.serve()).url]);
    await load.advance(100);
    const atStart = new Map(load.punched);
    await expectDone(hrms.run(['backup', 'copy']));
    await load.verify();
    expect(load.outages).toBe(0);
    expect(statSync(join(hrms.cwd, 'copy')).mode & 0o777).toBe(0o600);

    const elsewhere = operator();
    await expectDone(elsewhere.run(['restore', join(hrms.cwd, 'copy')]));
    const admin = createClient((await elsewhere.serve()).url, load.admin);
    for (const [employeeId, early] of atStart) {
      const kept = (
        await everyItem(admin, `/punches?employeeId=${employeeId}`)
      ).map(({id}) => id);
      expect(kept.length).toBeGreaterThanOrEqual(early.length);
      expect(kept.sort()).toEqual(
        load.punched.get(employeeId).slice(0, kept.length).sort(),
      );
    }
    for (const {id} of await everyItem(admin, '/employees?department=Load')) {
      expect(
        (await admin.ok.get(`/employees/${id}/history`)).items,
      ).not.toEqual([]);
    }
  },
);

test.each(Object.keys(EMPTY))(
  '%s takes no damaged or newer backup, and none on top of data',
  async (kind) => {
    const source = operator();
    const refusalOf = async (result) => (await result).stderr;
    expect(await refusalOf(source.run(['backup', 'whole']))).toMatch(
      /^There is no database here/,
    );
    await foundCompany(await source.serve());
    await expectDone(source.run(['backup', 'whole']));
    expect(await refusalOf(source.run(['backup', 'whole']))).toMatch(
      /exists already/,
    );
    expect(await refusalOf(source.run(['backup', 'no/such/folder']))).toMatch(
      /^No backup was written/,
    );
    expect(readdirSync(source.cwd).sort()).toEqual(['data', 'whole']);

    const whole = readFileSync(join(source.cwd, 'whole'));
    const target = operator({env: await EMPTY[kind]()});
    const restore = (content) => {
      writeFileSync(join(target.cwd, 'file'), content);
      return target.run(['restore', 'file']);
    };
    const newer = gzipSync(String(gunzipSync(whole)).replace('"001-', '"999-'));
    for (const damaged of [
      whole.subarray(0, -4),
      whole.subarray(0, 200),
      'Name,Email\n',
      '',
      gzipSync('{}'),
    ]) {
      expect(await refusalOf(restore(damaged))).toMatch(
        /^Nothing was restored/,
      );
    }
    expect(await refusalOf(target.run(['restore', 'missing']))).toMatch(
      /^Nothing was restored .*ENOENT/,
    );
    expect(await refusalOf(restore(newer))).toMatch(/newer version/);
    await expectDone(restore(whole));
    expect(await refusalOf(restore(whole))).toMatch(/in use already/);
  },
);
