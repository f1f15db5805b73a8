import {randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';
import {expect} from 'vitest';
import {
  foundCompany,
  hire,
  uniqueEmail,
} from '../../../server/test/support/company.js';

const WORKERS = 12;
// Below the limit of punches in a day; a fresh person then takes over.
const PUNCHES_EACH = 400;

export async function everyItem(client, path) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await client.ok.get(
      `${path}${path.includes('?') ? '&' : '?'}limit=200${cursor && `&cursor=${cursor}`}`,
    );
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

/**
 * People punch and an admin adds records, without a pause and over any of `urls`.
 * As in the app, a call with no answer is sent again, unchanged. `verify` then
 * shows that what is stored is exactly what was acknowledged.
 */
export async function startLoad(urls) {
  const admin = await foundCompany({url: urls[0]});
  const punched = new Map();
  const added = [];
  const load = {acknowledged: 0, outages: 0};
  let stopping = false;

  async function untilAnswered(client, call) {
    for (let tries = 0; tries < 3000; tries++) {
      client.url = urls[Math.floor(Math.random() * urls.length)];
      try {
        return await call();
      } catch (error) {
        if (!/fetch failed|terminated|: 503 /.test(error.message)) throw error;
        load.outages++;
        await setTimeout(50);
      }
    }
    throw new Error('The server did not come back');
  }

  const newPuncher = () => untilAnswered(admin, () => hire(admin));

  async function keepPunching(person) {
    for (let count = 0; !stopping; count++) {
      if (count === PUNCHES_EACH) return keepPunching(await newPuncher());
      const punch = {type: count % 2 ? 'out' : 'in', requestId: randomUUID()};
      const {id} = await untilAnswered(person, () =>
        person.ok.post('/punches', punch),
      );
      punched.set(person.id, [...(punched.get(person.id) ?? []), id]);
      load.acknowledged++;
    }
  }

  async function keepAdding() {
    while (!stopping) {
      const id = randomUUID();
      const record = {
        name: 'New Starter',
        email: uniqueEmail(id),
        role: 'employee',
        joinDate: '2020-01-06',
        department: 'Load',
      };
      await untilAnswered(admin, () =>
        admin.ok.put(`/employees/${id}`, record),
      );
      added.push(id);
      load.acknowledged++;
    }
  }

  const people = await Promise.all(Array.from({length: WORKERS}, newPuncher));
  const running = Promise.all([
    ...people.map(keepPunching),
    keepAdding(),
    keepAdding(),
  ]);

  return Object.assign(load, {
    admin,
    punched,
    /** Waits until this many more writes have been acknowledged. */
    async advance(count) {
      const goal = load.acknowledged + count;
      async function reached() {
        await expect
          .poll(() => load.acknowledged, {interval: 5, timeout: 90_000})
          .toBeGreaterThanOrEqual(goal);
      }
      await Promise.race([running, reached()]);
    },
    async verify() {
      stopping = true;
      await running;
      const idsAt = async (path) =>
        (await untilAnswered(admin, () => everyItem(admin, path)))
          .map(({id}) => id)
          .sort();
      for (const [employeeId, ids] of punched) {
        expect(await idsAt(`/punches?employeeId=${employeeId}`)).toEqual(
          ids.toSorted(),
        );
      }
      expect(await idsAt('/employees?department=Load')).toEqual(
        added.toSorted(),
      );
      // The search index is part of the same commits.
      expect((await admin.ok.get('/employees?q=starter')).total).toBe(
        added.length,
      );
    },
  });
}
