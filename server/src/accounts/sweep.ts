import {CLOCK_SLACK_MS, DAY_MS} from '@hrms/core';
import {now} from '../platform/clock';
import type {Database, Store} from '../platform/database/store';

// A large workforce leaves hundreds of thousands an hour, and punches wait meanwhile.
const TOKENS_AT_ONCE = 500;

/** Says whether there are more. A sign-in's push token goes with its last refresh token. */
async function sweepTokens({kysely}: Store, before: number) {
  const expired = kysely
    .selectFrom('tokens')
    .select('hash')
    .where('expiresAt', '<', before)
    .limit(TOKENS_AT_ONCE);
  const tokens = await kysely
    .deleteFrom('tokens')
    .where('hash', 'in', expired)
    .returningAll()
    .execute();
  for (const {kind, usedAt, orgId, employeeId, signInId} of tokens) {
    if (kind !== 'refresh' || usedAt !== null) continue;
    await kysely
      .deleteFrom('devices')
      .where(({and}) => and({orgId, employeeId, signInId}))
      .execute();
  }
  return tokens.length === TOKENS_AT_ONCE;
}

/** Drops some of what has expired, and says whether there is more. Every reader checks the time anyway. */
export const sweepExpired = (database: Database) =>
  database.write(async ({store, lock}) => {
    await lock('sweep');
    const before = now() - DAY_MS;
    if (await sweepTokens(store, before)) return true;
    await store.kysely
      .deleteFrom('attempts')
      .where(({or, eb}) =>
        or([
          eb('expiresAt', '<', before),
          // Counted while the clock was ahead, these would lock someone out when their time came (P23).
          eb('expiresAt', '>', now() + CLOCK_SLACK_MS),
        ]),
      )
      .execute();
    return false;
  });
