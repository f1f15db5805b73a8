import {configDefaults, defineConfig} from 'vitest/config';

const API_TESTS = ['server/test/**/*.test.js'];
const OPERATIONS = 'e2e/operations/**/*.test.js';

const project = (name, test) => ({
  test: {
    name,
    // Neither UTC nor any test organisation's zone, so that nothing can lean on it.
    env: {TZ: 'Pacific/Chatham'},
    testTimeout: 120_000,
    hookTimeout: 300_000,
    expect: {poll: {timeout: 30_000}},
    ...test,
  },
});

export default defineConfig({
  test: {
    projects: [
      project('core', {include: ['{core/test,scripts}/**/*.test.js']}),
      project('sqlite', {include: API_TESTS}),
      project('postgres', {
        include: API_TESTS,
        globalSetup: 'server/test/support/postgres-setup.js',
      }),
      project('e2e', {
        include: ['e2e/**/*.test.js'],
        exclude: [...configDefaults.exclude, OPERATIONS],
        // A browser can stall on a shared machine. The report names each retry.
        retry: process.env.CI ? 1 : 0,
      }),
      // Never retried, since a second try could hide a lost write.
      project('operations', {include: [OPERATIONS], retry: 0}),
    ],
  },
});
