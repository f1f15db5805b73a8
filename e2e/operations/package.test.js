import {execFile} from 'node:child_process';
import {existsSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {promisify} from 'node:util';
import {expect, test} from 'vitest';
import {upload} from '../../server/test/support/client.js';
import {foundCompany} from '../../server/test/support/company.js';
import {ROOT, operator, scratchFolder} from './support/command.js';

// The SQLite driver compiles where its binary cannot be downloaded.
const timeout = 1_500_000;

// As from an operator's shell, which has none of this checkout's npm variables.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_|NODE_ENV$|VITEST)/.test(name),
  ),
);
const npm = (cwd, ...args) =>
  promisify(execFile)('npm', [...args, '--loglevel=error'], {cwd, env});

async function expectInstalledToWork(program, modules) {
  expect(existsSync(join(modules, 'fastify'))).toBe(true);
  expect(existsSync(join(modules, 'react-native'))).toBe(false);

  const node = await operator({command: [program]}).serve();
  const page = await fetch(node.url);
  expect(page.url).toBe(`${node.url}/app/`);
  const [, script] = /src="([^"]+\.js)"/.exec(await page.text());
  expect((await fetch(new URL(script, page.url))).status).toBe(200);

  const admin = await foundCompany(node);
  expect((await admin.post('/punches', {type: 'in'})).status).toBe(201);
  const imported = await admin.ok.post(
    '/employees/import?commit=true',
    upload('Name,Email\nBo Berg,bo@example.com\n', 'people.csv'),
  );
  expect(imported.created).toBe(1);
}

test(
  'the packed package installs the hrms command, with the web app inside',
  {timeout},
  async () => {
    const folder = scratchFolder();
    await npm(ROOT, 'pack', '--pack-destination', folder);
    const [tarball] = readdirSync(folder);
    await npm(
      folder,
      'install',
      '--global',
      '--prefix',
      folder,
      `./${tarball}`,
    );
    await expectInstalledToWork(
      join(folder, 'bin/hrms'),
      join(folder, 'lib/node_modules/hrms/node_modules'),
    );
  },
);

test('the last commit installs from a git URL', {timeout}, async () => {
  const folder = scratchFolder();
  await npm(folder, 'init', '--yes');
  await npm(folder, 'install', `git+${pathToFileURL(ROOT)}`);
  await expectInstalledToWork(
    join(folder, 'node_modules/.bin/hrms'),
    join(folder, 'node_modules'),
  );
});
