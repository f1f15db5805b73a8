import {MINUTE_MS} from '@hrms/core';
import {digest} from '../platform/authenticate';
import {now} from '../platform/clock';
import type {Services} from '../platform/context';
import type {Store, Transaction} from '../platform/database/store';
import {Refusal} from '../platform/refusal';

const WINDOW_MINUTES = 15;
const WINDOW_MS = WINDOW_MINUTES * MINUTE_MS;

// Nodes' clocks differ a little, and a statement may wait for another's row.
const CLOCK_SLACK_MS = 10_000;

/** At most `max` attempts on one subject in 15 minutes. */
export interface Ceiling {
  subject: string[];
  max: number;
}

const keyOf = ({subject}: Ceiling) => digest(subject.join('\n'));

/** A count that ends later than this was made while the clock was ahead, and is void (P23). */
const latestEnd = () => now() + WINDOW_MS + CLOCK_SLACK_MS;

function tooOften(until: number) {
  const left = Math.ceil((until - now()) / MINUTE_MS);
  const minutes = Math.min(left, WINDOW_MINUTES);
  return new Refusal(429, 'too_often', {params: {minutes}});
}

const runningCount = ({kysely}: Store, ceiling: Ceiling) =>
  kysely
    .selectFrom('attempts')
    .select(['count', 'expiresAt'])
    .where('key', '=', keyOf(ceiling))
    .where('expiresAt', '>', now())
    .where('expiresAt', '<=', latestEnd())
    .executeTakeFirst();

/** The refusal that one more attempt would earn, if any. Counts nothing. */
export async function lockoutAt({database}: Services, ceiling: Ceiling) {
  const row = await runningCount(database.reader, ceiling);
  return row && row.count >= ceiling.max ? tooOften(row.expiresAt) : undefined;
}

/**
 * Counts an attempt, and gives the refusal that it earns if it is one too many.
 * Counting and checking are one step, so attempts sent together can't slip by.
 */
export async function spendAttempt(
  {store: {kysely}}: Transaction,
  ceiling: Ceiling,
) {
  const key = keyOf(ceiling);
  await kysely
    .deleteFrom('attempts')
    .where('key', '=', key)
    .where(({or, eb}) =>
      or([eb('expiresAt', '<=', now()), eb('expiresAt', '>', latestEnd())]),
    )
    .execute();
  const {count, expiresAt} = await kysely
    .insertInto('attempts')
    .values({key, count: 1, expiresAt: now() + WINDOW_MS})
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet((row) => ({count: row('attempts.count', '+', 1)})),
    )
    .returning(['count', 'expiresAt'])
    .executeTakeFirstOrThrow();
  return count > ceiling.max ? tooOften(expiresAt) : undefined;
}

/** Counts an attempt, and refuses it if it passes the ceiling. */
export async function countAttempt({database}: Services, ceiling: Ceiling) {
  const refusal = await database.write((transaction) =>
    spendAttempt(transaction, ceiling),
  );
  if (refusal) throw refusal;
}

/** Starts the 15 minutes of an allowance: attempts that nobody has until they are granted. */
export const grantAllowance = (
  {store: {kysely}}: Transaction,
  allowance: Ceiling,
) =>
  kysely
    .insertInto('attempts')
    .values({key: keyOf(allowance), count: 0, expiresAt: now() + WINDOW_MS})
    .execute();

/** Takes one attempt from an allowance, and says whether there was one to take. */
export async function drawOnAllowance(
  {database}: Services,
  allowance: Ceiling,
) {
  const row = await runningCount(database.reader, allowance);
  if (!row || row.count >= allowance.max) return false;
  const {numUpdatedRows} = await database.write(({store}) =>
    store.kysely
      .updateTable('attempts')
      .set((old) => ({count: old('count', '+', 1)}))
      .where('key', '=', keyOf(allowance))
      .where('count', '<', allowance.max)
      .executeTakeFirstOrThrow(),
  );
  return numUpdatedRows > 0;
}
