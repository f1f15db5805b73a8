import {once} from 'node:events';
import {routes} from '@hrms/core';
import fc from 'fast-check';
import {afterAll, beforeAll, expect, test} from 'vitest';
import WebSocket from 'ws';
import {Refusal} from '../../src/platform/refusal.ts';
import {fixture, read} from '../import/support.js';
import {spawnServer} from '../support/child.cjs';
import {upload} from '../support/client.js';
import {PNG, pdf} from '../support/files.js';
import {emptyStorage} from '../support/storage.js';
import {buildWorld, pathOf} from '../support/world.js';
import {filesLike, socketMessages, valuesFor} from './arbitraries.js';
import {requestFor} from './requests.js';

const REQUESTS = Number(process.env.FUZZ_REQUESTS ?? 3000);
const seed = Number(process.env.FUZZ_SEED ?? 1);
// Each of these starts a thread, so they get few; their parser has a test of its own below.
const THREADED = /^(import|download|export)/;
const PER_ROUTE = Math.ceil(
  REQUESTS / Object.keys(routes).filter((name) => !THREADED.test(name)).length,
);
// Requests change the world, so it is built anew before they leave nothing to reach.
const PER_WORLD = 400;
const timeout = 120_000 + PER_ROUTE * 2000;

const SAMPLES = [
  ...['workbook.xlsx', 'clean.csv', 'excel-unicode.txt'].map(fixture),
  pdf(),
  PNG,
];

let server, storage;
beforeAll(async () => {
  storage = await emptyStorage();
  server = await spawnServer({
    ...storage.env,
    NODE_OPTIONS: '--max-old-space-size=256',
  });
});
afterAll(async () => {
  await server.stop();
  storage.remove();
});

const asQuery = (value) =>
  value &&
  Object.entries(value).map(([key, each]) => [
    key,
    typeof each === 'string' ? each : JSON.stringify(each),
  ]);

/** A request that works, with generated parts laid over it or put in its place. */
async function requestsFor(name, route, world) {
  const sound = await requestFor(name, world);
  const ids = Object.values(world).flatMap((thing) => thing.id ?? []);
  const laidOver = (base, schema) =>
    fc.tuple(valuesFor(schema, ids), fc.nat(3)).map(([value, kept]) => {
      if (!base || !kept || value?.constructor !== Object) return value;
      return {
        ...base,
        ...Object.fromEntries(Object.entries(value).slice(-kept)),
      };
    });
  return fc.record({
    caller: fc.constantFrom('admin', 'admin', 'admin', 'manager', 'employee'),
    id: fc.oneof(
      fc.constant(sound.id),
      fc.constantFrom(...ids),
      fc.uuid(),
      fc.constant('%00'),
    ),
    query: laidOver(sound.query, route.query).map(asQuery),
    body: route.upload
      ? fc
          .tuple(filesLike(SAMPLES), fc.string({unit: 'binary'}))
          .map(([bytes, fileName]) => upload(bytes, fileName))
      : fc.oneof(
          {weight: 50, arbitrary: laidOver(sound.body, route.body)},
          fc.constant({name: 'x'.repeat(300_000)}),
        ),
  });
}

// The client throws on a 500, and on any reply that the contract does not describe.
test.for(Object.entries(routes))(
  '%s answers or refuses whatever it is sent',
  {timeout},
  async ([name, route]) => {
    const count = THREADED.test(name)
      ? 10 + Math.floor(PER_ROUTE / 20)
      : PER_ROUTE;
    for (let sent = 0; sent < count; sent += PER_WORLD) {
      const world = await buildWorld(server);
      const numRuns = Math.min(PER_WORLD, count - sent);
      for (const request of fc.sample(await requestsFor(name, route, world), {
        seed: seed + sent,
        numRuns,
      })) {
        const path = pathOf(route, request).slice(0, 12_000);
        const body = route.method === 'GET' ? undefined : request.body;
        const send = world[request.caller][route.method.toLowerCase()];
        const reply = await send(path, body).catch((error) => {
          throw new Error(`${path} ${JSON.stringify(body)?.slice(0, 2000)}`, {
            cause: error,
          });
        });
        expect(reply.status).toBeLessThan(500);
      }
    }
  },
);

test(
  'the live connection closes on any message that is not a good token',
  {timeout},
  async () => {
    for (const message of fc.sample(socketMessages, {
      seed,
      numRuns: PER_ROUTE,
    })) {
      const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`);
      await once(socket, 'open');
      socket.send(message);
      const [code] = await once(socket, 'close');
      expect([4401, 1009, 1006]).toContain(code);
    }
    expect((await fetch(`${server.url}/health`)).status).toBe(200);
  },
);

test('the import reads or refuses any file', {timeout}, async () => {
  const outcomes = new Set();
  for (const bytes of fc.sample(filesLike(SAMPLES), {
    seed,
    numRuns: REQUESTS / 2,
  })) {
    const outcome = await read(bytes).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
    });
    outcomes.add(outcome ? 'read' : 'refused');
  }
  expect(outcomes).toEqual(new Set(['read', 'refused']));
});
