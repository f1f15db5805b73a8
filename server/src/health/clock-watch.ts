import {isAhead, isoInstant} from '@hrms/core';
import type {FastifyBaseLogger} from 'fastify';
import {NEWEST_SIGN_IN} from '../accounts';
import {NEWEST_DAY_START} from '../attendance';
import {now} from '../platform/clock';
import {prepareUnscoped} from '../platform/database/prepare';
import type {Store} from '../platform/database/store';

/**
 * Each comes from the end of an index. Whoever changes anything has renewed their
 * sign-in minutes before, so the newest token stands for records of every other kind.
 */
const selectNewest = prepareUnscoped(({kysely}) =>
  kysely
    .selectFrom('organisations')
    .select(({fn}) => [
      fn.max('createdAt').as('founded'),
      fn.max(NEWEST_DAY_START).as('punched'),
      NEWEST_SIGN_IN.as('signedIn'),
    ]),
);

/** Notices a clock that is over an hour behind the newest record (P23). */
export function watchClock(store: Store, log: FastifyBaseLogger) {
  let newest = 0;
  let logged = false;
  const isBehind = () => isAhead(newest, now());

  return {
    isBehind,
    async check() {
      const [row] = await selectNewest(store, {});
      newest = Math.max(
        row?.founded ?? 0,
        row?.punched ?? 0,
        row?.signedIn ?? 0,
      );
      if (isBehind() && !logged) {
        log.warn(
          {clock: isoInstant(now()), newestRecord: isoInstant(newest)},
          'the clock is over an hour behind the newest record: it is wrong now, or was ahead before',
        );
      }
      logged = isBehind();
    },
  };
}
