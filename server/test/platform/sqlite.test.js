import {expect, onTestFinished, test} from 'vitest';
import {openSqlite} from '../../src/platform/database/sqlite.ts';
import {DatabaseUnavailable} from '../../src/platform/database/store.ts';

function openEmpty() {
  const database = openSqlite();
  onTestFinished(() => database.close());
  return database;
}

test('a fault after a commit holds up neither its batch nor later writes', async () => {
  const database = openEmpty();
  database.listen({
    deliver() {
      throw new Error('a listener failed');
    },
  });
  const faulty = database.write(async ({broadcasts}) => {
    broadcasts.push({to: 'everyone'});
    return 'first';
  });
  const beside = database.write(async () => 'second');
  expect(await Promise.all([faulty, beside])).toEqual(['first', 'second']);
  expect(await database.write(async () => 'third')).toBe('third');
});

test('past 20,000 waiting writes the next is refused, and the queue recovers', async () => {
  const database = openEmpty();
  const write = () => database.write(async () => 'stored');
  const waiting = Array.from({length: 20_000}, write);
  await expect(write()).rejects.toBeInstanceOf(DatabaseUnavailable);
  await Promise.all(waiting);
  expect(await write()).toBe('stored');
});
