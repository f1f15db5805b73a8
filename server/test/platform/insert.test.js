import {expect, test} from 'vitest';
import {insertRows} from '../../src/platform/database/insert.ts';
import {useServer} from '../support/server.js';

const server = useServer();

test('an insert keeps the columns that its first row lacks', async () => {
  const {rows} = await server.database.write(async ({store}) => {
    const run = (sql) => store.execute({sql}, []);
    await run('create table notes (id integer, title text, body text)');
    await insertRows(store, 'notes', [
      {id: 1, title: 'First'},
      {id: 2, body: 'Second'},
    ]);
    return run('select * from notes order by id');
  });
  expect(rows).toEqual([
    {id: 1, title: 'First', body: null},
    {id: 2, title: null, body: 'Second'},
  ]);
});
