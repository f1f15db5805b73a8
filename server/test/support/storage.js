import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {inject} from 'vitest';
import {createDatabase} from './postgres.js';

/** Settings for an empty database, of the kind that this test run is for. */
export async function emptyStorage() {
  const cluster = inject('postgresUrl');
  const folder = mkdtempSync(join(tmpdir(), 'hrms-test-'));
  return {
    env: {
      DATA_DIR: join(folder, 'data'),
      ...(cluster && {DATABASE_URL: await createDatabase(cluster)}),
    },
    folder,
    remove: () => rmSync(folder, {recursive: true, force: true}),
  };
}
