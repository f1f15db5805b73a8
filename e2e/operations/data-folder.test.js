import {copyFileSync} from 'node:fs';
import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {expect, test} from 'vitest';
import {createClient} from '../../server/test/support/client.js';
import {addEmployee, foundCompany} from '../../server/test/support/company.js';
import {operator, scratchFolder} from './support/command.js';

test("a copy of an idle server's hrms.sqlite holds the company", async () => {
  const hrms = operator();
  const admin = await foundCompany(await hrms.serve());
  function namesInCopy() {
    const file = join(scratchFolder(), 'hrms.sqlite');
    copyFileSync(join(hrms.cwd, 'data/hrms.sqlite'), file);
    const copy = new Sqlite(file);
    try {
      return copy
        .prepare('select name from employees order by 1')
        .pluck()
        .all();
    } finally {
      copy.close();
    }
  }
  const slowly = {interval: 500};

  await expect.poll(namesInCopy, slowly).toEqual(['Ada Lind']);
  await addEmployee(admin, {name: 'Bo Berg'});
  await expect.poll(namesInCopy, slowly).toEqual(['Ada Lind', 'Bo Berg']);
});

test('a second server on one data folder is refused, until the first is killed', async () => {
  const hrms = operator();
  const first = await hrms.serve();
  const admin = await foundCompany(first);

  expect(await hrms.run(['serve'])).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(
      /^Another hrms server is using the data folder .* set another DATA_DIR.*\n$/,
    ),
  });
  expect((await admin.post('/punches', {type: 'in'})).status).toBe(201);
  expect((await hrms.run(['backup', 'copy'])).code).toBe(0);

  await first.stop('SIGKILL');
  const {url} = await hrms.serve();
  expect((await createClient(url).ok.get('/health')).empty).toBe(false);
});
