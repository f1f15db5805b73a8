import {once} from 'node:events';
import {request} from 'node:http';
import {setTimeout} from 'node:timers/promises';
import {range, uniq} from 'es-toolkit';
import {
  beforeAll,
  describe,
  expect,
  inject,
  onTestFinished,
  test,
} from 'vitest';
import {upload} from '../support/client.js';
import {PASSWORD, addEmployee, foundCompany, hire} from '../support/company.js';
import {pdfOfSize} from '../support/files.js';
import {sendUnread, statusesIn} from '../support/greedy.js';
import {useServer} from '../support/server.js';

const server = useServer();
const FILE_BYTES = 5 * 1024 * 1024;

let admin;
beforeAll(async () => {
  await server.setClock('2027-03-01T08:00:00Z');
  admin = await foundCompany(server);
});

const atOnce = (count, send) => Promise.all(range(count).map(send));
const statusesOf = (replies) => uniq(replies.map(({status}) => status)).sort();

async function unread(path, options) {
  const connection = await sendUnread(new URL(server.url).port, path, options);
  onTestFinished(connection.close);
  return connection;
}

async function expectPunch(person) {
  expect((await person.post('/punches', {type: 'in'})).status).toBe(201);
}

/** Some were refused, each as worth another try, and the others got `served`. */
function expectShared(replies, served) {
  expect(statusesOf(replies)).toEqual([...served, 429]);
  for (const {headers, body} of replies.filter(({status}) => status === 429)) {
    expect(body.code).toMatch(/^(caller_busy|waited_too_long)$/);
    expect(body.message).toMatch(/\d/);
    expect(headers.get('retry-after')).toBe(String(body.retryAfterSeconds));
  }
}

/** Holds locks as a long write does, until the function that it gives is called. */
async function holdLocks(...names) {
  let release;
  let held;
  await new Promise((taken) => {
    held = server.database.write(async ({lock}) => {
      for (const name of names) await lock(name);
      taken();
      await new Promise((resolve) => (release = resolve));
    });
  });
  onTestFinished(() => release());
  return () => (release(), held);
}

/** Sends calls that are all stuck behind a lock until the first is refused. */
async function floodBehind(lockName, count, send) {
  const release = await holdLocks(lockName);
  const calls = range(count).map(send);
  await Promise.race(calls);
  await release();
  return Promise.all(calls);
}

const orgIdOf = async (person) => (await person.ok.get('/organisation')).id;

async function attachmentOf(person) {
  const type = await admin.ok.post('/leave-types', {
    name: `Sick ${person.id}`,
    yearlyQuota: 10,
  });
  const file = await person.ok.post('/files', upload(pdfOfSize(FILE_BYTES)));
  const {id} = await person.ok.post('/leave-requests', {
    leaveTypeId: type.id,
    startDate: '2027-03-08',
    endDate: '2027-03-08',
    attachmentFileId: file.id,
  });
  return `/leave-requests/${id}/attachment`;
}

describe('a caller who is not signed in', () => {
  test('gets few of the replies that they pipeline, read or not, and others punch', async () => {
    const connections = await atOnce(12, () =>
      unread('/openapi.json', {times: 1300}),
    );
    await expectPunch(await hire(admin));
    for (const connection of connections)
      expect(statusesIn(await connection.read()).length).toBeLessThan(200);
  });

  test('is told the limit of a connection, which then closes', async () => {
    const text = await (await unread('/health', {times: 20})).read();
    expect(statusesIn(text)).toEqual([...Array(8).fill(200), 429]);
    expect(text).toContain('A connection can have 8 unanswered requests');
  });

  test('signs in, refreshes and punches with a whole office on one address', async () => {
    const people = await atOnce(30, () => hire(admin));
    const replies = await Promise.all(
      people.flatMap((person) => [
        server.guest.post('/auth/login', {
          email: person.employee.email,
          password: PASSWORD,
        }),
        server.guest.post('/auth/refresh', {refreshToken: person.refreshToken}),
        person.post('/punches', {type: 'in'}),
      ]),
    );
    expect(statusesOf(replies)).toEqual([200, 201]);
  });
});

describe('one person', () => {
  test('has 64 calls in flight queued, and none refused', async () => {
    const added = await atOnce(64, () => addEmployee(admin));
    const replies = await atOnce(64, (index) =>
      admin.get(`/employees/${added[index].id}`),
    );
    expect(statusesOf(replies)).toEqual([200]);
  });

  test('is refused edits past their share, and those store nothing', async () => {
    const hog = await hire(admin);
    const before = await hog.ok.get('/me');
    const replies = await floodBehind(await orgIdOf(hog), 200, (index) =>
      hog.patch('/me', {address: `${index} Long Road`}),
    );
    expectShared(replies, [200]);
    const done = replies.filter(({status}) => status === 200).length;
    expect((await hog.ok.get('/me')).version).toBe(before.version + done);
  });

  test('is refused bulk changes past their share', async () => {
    const {id} = await addEmployee(admin);
    const replies = await floodBehind(await orgIdOf(admin), 240, (index) =>
      admin.post('/employees/bulk', {
        action: 'department',
        department: `Team ${index}`,
        ids: [id],
      }),
    );
    expectShared(replies, [200]);
  });

  test('is refused punches past their share, and a colleague is not', async () => {
    const [hog, colleague] = await atOnce(2, () => hire(admin));
    const [replies] = await Promise.all([
      floodBehind(`${await orgIdOf(hog)}/${hog.id}`, 500, () =>
        hog.post('/punches', {type: 'out'}),
      ),
      expectPunch(colleague),
    ]);
    expectShared(replies, [409]);
  });

  test('is refused timesheets past their share, while a colleague exports and punches', async () => {
    const hog = await hire(admin, {role: 'admin'});
    const path = '/attendance-days/export?month=2027-02&detail=true';
    // An import whose file never comes keeps the one turn that sheets have.
    const stuck = request(`${server.url}/employees/import`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${hog.accessToken}`,
        'content-type': 'multipart/form-data; boundary=never',
      },
    }).on('error', () => undefined);
    onTestFinished(() => void stuck.destroy());
    const received = once(server.http, 'request');
    stuck.flushHeaders();
    const [incoming] = await received;
    await expect.poll(() => incoming.readableFlowing).toBe(true);

    const calls = range(20).map(() => hog.get(path));
    await Promise.race(calls);
    expect((await admin.get(path)).status).toBe(200);
    await expectPunch(hog);
    stuck.destroy();
    expectShared(await Promise.all(calls), [200]);
  });
});

// SQLite has one writer.
test.runIf(inject('postgresUrl'))(
  'writes that wait for an import leave connections for punches and other organisations',
  async () => {
    const people = await atOnce(20, () => hire(admin));
    const stranger = await foundCompany(server);
    const release = await holdLocks(await orgIdOf(admin));
    const edits = people.map((person) =>
      person.patch('/me', {address: 'Here'}),
    );
    await setTimeout(500);

    await expectPunch(people[0]);
    await expectPunch(stranger);
    await stranger.ok.patch('/me', {address: 'Elsewhere'});
    await release();
    expect(statusesOf(await Promise.all(edits))).toEqual([200]);
  },
);

describe('downloads', () => {
  test('of 300 that are not read few start, and a colleague gets theirs', async () => {
    const hog = await hire(admin);
    const path = await attachmentOf(hog);
    const connections = await atOnce(300, () =>
      unread(path, {token: hog.accessToken}),
    );
    await Promise.all(connections.map((connection) => connection.started()));
    expect((await admin.get(path)).body.length).toBe(FILE_BYTES);
    await expectPunch(hog);

    const texts = await Promise.all(connections.map(({read}) => read()));
    const statuses = texts.flatMap(statusesIn);
    expect(uniq(statuses).sort()).toEqual([200, 429]);
    // The system's buffers can take all of a file that nobody reads.
    expect(statuses.filter((status) => status === 200).length).toBeLessThan(
      150,
    );
  });

  test('a reader that stalls is cut off, which gives the turn back', async () => {
    const hog = await hire(admin);
    const path = await attachmentOf(hog);
    const connected = once(server.http, 'connection');
    await unread(path, {token: hog.accessToken, times: 2});
    const [socket] = await connected;
    await once(socket, 'close');
    const replies = await atOnce(4, () => hog.get(path));
    expect(replies.map(({body}) => body.length)).toEqual(
      Array(4).fill(FILE_BYTES),
    );
  });

  test('A12 one under way stops when its reader is deactivated', async () => {
    const leaver = await hire(admin);
    const path = await attachmentOf(leaver);
    const connection = await unread(path, {
      token: leaver.accessToken,
      times: 2,
    });
    await connection.started();
    await admin.ok.post(`/employees/${leaver.id}/deactivate`);
    const text = await connection.read();
    expect(statusesIn(text)[0]).toBe(200);
    expect(text.length).toBeLessThan(1.5 * FILE_BYTES);
  });
});

test("an idle connection is kept for longer than a proxy's, as its replies say", async () => {
  const {headers} = await server.guest.get('/health');
  expect(headers.get('keep-alive')).toBe('timeout=620');
});
