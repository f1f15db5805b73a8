import {expect, test} from 'vitest';
import {openDatabase} from '../../src/platform/database/open.ts';
import {readSettings} from '../../src/platform/settings.ts';
import {useServer} from '../support/server.js';

const server = useServer();
const add = ({store}, key) =>
  store.kysely
    .insertInto('attempts')
    .values({key, count: 1, expiresAt: 2 ** 45})
    .execute();
const stored = async (prefix) => {
  const rows = await server.database.reader.kysely
    .selectFrom('attempts')
    .select('key')
    .orderBy('key')
    .execute();
  return rows.map(({key}) => key).filter((key) => key.startsWith(prefix));
};

test('a write that fails undoes itself, and none of those that share its commit', async () => {
  const outcomes = await Promise.allSettled(
    ['shared 1', 'shared 2', 'shared 3'].map((key) =>
      server.database.write(async (transaction) => {
        await add(transaction, key);
        if (key === 'shared 2') throw new Error('refused');
      }),
    ),
  );
  expect(outcomes.map(({status}) => status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
  expect(await stored('shared')).toEqual(['shared 1', 'shared 3']);
});

test('no read sees a write before its commit', async () => {
  const during = await server.database.write(async (transaction) => {
    await add(transaction, 'early');
    return stored('early');
  });
  expect(during).toEqual([]);
  expect(await stored('early')).toEqual(['early']);
});

test('a snapshot shows every table as it was at one moment', async () => {
  await server.database.write((transaction) => add(transaction, 'before'));
  const keys = [];
  await server.database.snapshot(async (read) => {
    for await (const row of read('migrations', 10))
      expect(row.name).toMatch(/^\d{3}-/);
    await server.database.write((transaction) => add(transaction, 'late'));
    for await (const {key} of read('attempts', 10)) keys.push(key);
  });
  expect(keys).toContain('before');
  expect(keys).not.toContain('late');
});

test('a database from a newer version is refused untouched', async () => {
  await server.database.write(({store}) =>
    store.kysely
      .insertInto('migrations')
      .values({name: '999-future'})
      .execute(),
  );
  const before = await stored('');
  await expect(openDatabase(readSettings(server.env))).rejects.toThrow(
    /written by a newer version/,
  );
  expect(await stored('')).toEqual(before);
});
