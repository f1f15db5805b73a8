// A lint rule with a slip in its pattern reports nothing, so each is shown a fault.
import {spawnSync} from 'node:child_process';
import {cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {ESLint} from 'eslint';
import typescript from 'typescript-eslint';
import {expect, onTestFinished, test} from 'vitest';

const ROOT = join(import.meta.dirname, '..');
const CRUISER_SETTINGS = [
  '.dependency-cruiser.js',
  'package.json',
  'scripts/import-aliases.cjs',
  'app/aliases.js',
  'app/package.json',
];

/** The rules that a tree of only these files breaks. Each is given with what it imports. */
function brokenWalls(imports) {
  const cwd = mkdtempSync(join(tmpdir(), 'hrms-lint-'));
  onTestFinished(() => rmSync(cwd, {recursive: true}));
  for (const file of CRUISER_SETTINGS)
    cpSync(join(ROOT, file), join(cwd, file));
  for (const [file, target] of Object.entries(imports)) {
    mkdirSync(dirname(join(cwd, file)), {recursive: true});
    writeFileSync(join(cwd, file), target ? `export * from '${target}';` : '');
  }
  const {stdout} = spawnSync(
    join(ROOT, 'node_modules/.bin/depcruise'),
    ['--output-type', 'json', ...Object.keys(imports)],
    {cwd, encoding: 'utf8'},
  );
  const {violations} = JSON.parse(stdout).summary;
  return violations.map(({rule, from}) => `${rule.name}: ${from}`).sort();
}

test('each import through a wall is reported, and none through a door', () => {
  expect(
    brokenWalls({
      // Two folders form a circle, though no files do.
      'server/src/leave/index.ts': null,
      'server/src/leave/apply.ts': '../files',
      'server/src/files/index.ts': null,
      'server/src/files/store.ts': '../leave',

      'server/src/payslips/add.ts': '../files/store',
      'server/src/payslips/read.ts': '../files',

      'app/src/screens/home/Home.tsx': 'screens/team/Row',
      'app/src/screens/home/Card.tsx': '../team/Row',
      'app/src/screens/team/Team.tsx': './Row',
      'app/src/screens/team/Row.tsx': null,
    }),
  ).toEqual([
    'features-meet-at-their-index: server/src/payslips/add.ts',
    'no-folder-circles: server/src/files',
    'no-folder-circles: server/src/leave',
    'screens-stand-apart: app/src/screens/home/Card.tsx',
    'screens-stand-apart: app/src/screens/home/Home.tsx',
  ]);
});

// None of these rules needs types, which are slow to load.
const eslint = new ESLint({
  cwd: ROOT,
  overrideConfig: [
    typescript.configs.disableTypeChecked,
    {rules: {'no-undef': 'off'}},
  ],
});

async function brokenRules(filePath, code) {
  const [{messages}] = await eslint.lintText(code, {filePath});
  return messages.map(({ruleId}) => ruleId);
}

test.each([
  ['leave', "db.from('leaveRequests')"],
  ['leave', "query.innerJoin('leaveDays as taken', 'a', 'b')"],
  ['leave', 'run(sql`select 1 from "leaveRequests"`)'],
  ['employees', "db.update('employees')"],
])('only %s/ may write %s', async (owner, code) => {
  const inFolder = (name) => brokenRules(`server/src/${name}/planted.ts`, code);
  expect(await inFolder(owner)).toEqual([]);
  for (const other of ['attendance/days', 'home'])
    expect(await inFolder(other)).toEqual(['no-restricted-syntax']);
});

const inTest = (code) =>
  `test('a', async () => { expect(1).toBe(1); ${code}; });`;

test.each([
  ['vitest/valid-expect', inTest('expect(found)')],
  ['vitest/valid-expect', inTest('expect(reply).resolves.toBe(1)')],
  ['vitest/valid-expect', inTest('expect(reply).rejects.toThrow()')],
  ['vitest/require-awaited-expect-poll', inTest('expect.poll(read).toBe(1)')],
  [
    'vitest/valid-expect-in-promise',
    inTest('reply.then((value) => { expect(value).toBe(1); })'),
  ],
  ['hrms/awaited', inTest("see(page, 'Saved')")],
  ['hrms/awaited', inTest("button(page, 'Save').click()")],
  ['hrms/awaited', inTest("heading(page, 'Home').waitFor()")],
  ['hrms/awaited', inTest("screen.findByText('Saved')")],
  ['hrms/awaited', inTest("admin.ok.get('/me')")],
  ['hrms/awaited', inTest('async function check() {} check()')],
  ['hrms/awaited', inTest('await check(); check()')],
  ['vitest/expect-expect', "test('a', async () => { await press('Save'); });"],
  ['vitest/no-focused-tests', inTest('').replace('test', 'test.only')],
  ['vitest/no-disabled-tests', inTest('').replace('test', 'test.skip')],
  ['vitest/no-commented-out-tests', `// ${inTest('')}`],
  ['vitest/no-identical-title', inTest('').repeat(2)],
  ['vitest/valid-describe-callback', "describe('a');"],
])('%s reports %s', async (rule, code) => {
  const imported = `import {describe, expect, test} from 'vitest';\n${code}`;
  expect(await brokenRules('e2e/planted.test.js', imported)).toContain(rule);
  expect(await brokenRules('app/__tests__/planted.test.js', code)).toContain(
    rule,
  );
});
