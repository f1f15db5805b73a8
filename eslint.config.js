import {readFileSync} from 'node:fs';
import js from '@eslint/js';
import vitest from '@vitest/eslint-plugin';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import {awaited} from './scripts/lint-awaited.js';

const owners = JSON.parse(
  readFileSync(
    new URL('server/src/platform/database/tables/owners.json', import.meta.url),
  ),
);

/** Every call needs its caller and their organisation, so anyone may read these. */
const READ_BY_ALL = ['employees', 'organisations'];

/** Finds a table's name in a query, whether that is built or written as SQL. */
function queriesOn(table) {
  const [calls, words] = READ_BY_ALL.includes(table)
    ? ['insert|update|delete', 'into|update|delete from']
    : ['from|selectFrom|.*Join|insert|update|delete', 'from|join|into|update'];
  return [
    `CallExpression[callee.property.name=/^(${calls})/] Literal.arguments[value=/^${table}( as .*)?$/]`,
    `TemplateElement[value.raw=/\\b(${words}) "?${table}\\b/]`,
  ].map((selector) => ({
    selector,
    message: `Only ${owners[table]}/ may do this with "${table}": use its index.ts, or an event.`,
  }));
}

const onlyOwnTables = (folder) => ({
  files: [`server/src/${folder || '**'}/**/*.ts`],
  // These serve every table alike.
  ignores: ['server/src/{platform,backup}/**'],
  rules: {
    'no-restricted-syntax': [
      'error',
      ...Object.keys(owners)
        .filter((table) => owners[table] !== folder)
        .flatMap(queriesOn),
    ],
  },
});

export default defineConfig(
  globalIgnores(['dist', '.cache', '*/output', 'app/android', 'app/ios']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: {globals: globals.node},
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true, argsIgnorePattern: '^_'},
      ],
    },
  },
  {
    files: ['*/src/**/*.{ts,tsx}'],
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  ['', ...new Set(Object.values(owners))].map(onlyOwnTables),
  {
    files: ['app/src/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    // What the types allow, but a phone's JavaScript engine (Hermes) lacks.
    files: ['{app,core}/src/**/*.{ts,tsx}'],
    ignores: ['**/*.web.*'],
    rules: {
      'no-restricted-globals': ['error', 'crypto'],
      'no-restricted-properties': [
        'error',
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
        },
      ],
    },
  },
  {
    files: ['**/*.cjs', 'app/*.js', 'app/__tests__/**', 'app/__mocks__/**'],
    languageOptions: {globals: globals.jest},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    // Vitest's rules read Jest's tests too, whose globals have the same names.
    files: [
      '{core,server}/test/**',
      'app/__tests__/**',
      'e2e/**',
      'scripts/*.test.js',
    ],
    plugins: {vitest, hrms: {rules: {awaited}}},
    rules: {
      'hrms/awaited': 'error',
      'vitest/expect-expect': [
        'error',
        {
          assertFunctionNames: [
            'expect',
            'expect*',
            'see',
            'atHome',
            '**.waitFor',
          ],
        },
      ],
      'vitest/no-commented-out-tests': 'error',
      'vitest/no-disabled-tests': 'error',
      'vitest/no-focused-tests': 'error',
      'vitest/no-identical-title': 'error',
      'vitest/require-awaited-expect-poll': 'error',
      'vitest/valid-describe-callback': 'error',
      'vitest/valid-expect': ['error', {maxArgs: 2}],
      'vitest/valid-expect-in-promise': 'error',
    },
  },
  {files: ['e2e/**', 'bench/**'], languageOptions: {globals: globals.browser}},
);
