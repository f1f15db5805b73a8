import {DAY_MS} from '@hrms/core';
import {now} from '../platform/clock';
import type {Database} from '../platform/database/store';

/** Drops what has expired. Nothing relies on this: every reader checks the time. */
export const sweepExpired = (database: Database) =>
  database.write(async ({store, lock}) => {
    await lock('sweep');
    for (const table of ['tokens', 'codes', 'mails', 'attempts'] as const) {
      await store.kysely
        .deleteFrom(table)
        .where('expiresAt', '<', now() - DAY_MS)
        .execute();
    }
  });
