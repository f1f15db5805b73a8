import {MINUTE_MS} from '@hrms/core';
import {digest} from '../platform/authenticate';
import type {Visit} from '../platform/context';
import type {Transaction} from '../platform/database/store';
import {Refusal} from '../platform/refusal';

const WINDOW_MS = 15 * MINUTE_MS;

/** At most `max` attempts on one subject in 15 minutes. */
interface Ceiling {
  subject: string[];
  max: number;
}

type Attempt = Pick<Visit, 'services' | 'now' | 'address'>;

const keyOf = ({subject}: Ceiling) => digest(subject.join('\n'));

function tooOften(now: number, until: number) {
  const minutes = Math.ceil((until - now) / MINUTE_MS);
  return new Refusal(429, 'too_often', {params: {minutes}});
}

async function refuseAboveCeiling(
  {services, now}: Attempt,
  ceilings: Ceiling[],
) {
  const rows = await services.database.reader.kysely
    .selectFrom('attempts')
    .selectAll()
    .where('key', 'in', ceilings.map(keyOf))
    .where('expiresAt', '>', now)
    .execute();
  const reached = rows.find(({key, count}) =>
    ceilings.some((ceiling) => keyOf(ceiling) === key && count >= ceiling.max),
  );
  if (reached) throw tooOften(now, reached.expiresAt);
}

/**
 * Counts an attempt, and gives the refusal that it earns if it is one too many.
 * Counting and checking are one step, so attempts sent together can't slip by.
 */
export async function spendAttempt(
  {store: {kysely}}: Transaction,
  now: number,
  ceiling: Ceiling,
) {
  const key = keyOf(ceiling);
  await kysely
    .deleteFrom('attempts')
    .where('key', '=', key)
    .where('expiresAt', '<=', now)
    .execute();
  const {count, expiresAt} = await kysely
    .insertInto('attempts')
    .values({key, count: 1, expiresAt: now + WINDOW_MS})
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet((row) => ({count: row('attempts.count', '+', 1)})),
    )
    .returning(['count', 'expiresAt'])
    .executeTakeFirstOrThrow();
  return count > ceiling.max ? tooOften(now, expiresAt) : undefined;
}

/** Counts an attempt under each ceiling, and refuses it if it passes any. */
export async function countAttempt(
  {services, now}: Attempt,
  ceilings: Ceiling[],
) {
  const refusal = await services.database.write(async (transaction) => {
    const refusals = [];
    for (const ceiling of ceilings)
      refusals.push(await spendAttempt(transaction, now, ceiling));
    return refusals.find(Boolean);
  });
  if (refusal) throw refusal;
}

const queues = new Map<string, Promise<unknown>>();

/** Guesses sent together take turns, so that each sees the count before it. */
function inTurn<Value>(name: string, work: () => Promise<Value>) {
  const result = (queues.get(name) ?? Promise.resolve()).then(work);
  const leave = () => queues.get(name) === settled && queues.delete(name);
  const settled: Promise<unknown> = result.then(leave, leave);
  queues.set(name, settled);
  return result;
}

/**
 * A8: tries a password, where `guess` gives nothing for a wrong one. The wide
 * ceilings are high: an office shares an address, and anyone can name an account.
 */
export function guessPassword<Match>(
  attempt: Attempt,
  account: string,
  guess: () => Promise<Match | undefined>,
) {
  const {address} = attempt;
  const ceilings = [
    {subject: ['password', account, address], max: 10},
    {subject: ['password for', account], max: 1000},
    {subject: ['password from', address], max: 5000},
  ];
  return inTurn(`${account}\n${address}`, async () => {
    await refuseAboveCeiling(attempt, ceilings);
    const match = await guess();
    if (match === undefined) await countAttempt(attempt, ceilings);
    return match;
  });
}

/**
 * A8: tries a code. A wrong code names no account, so the low ceiling refuses
 * only further wrong ones, and a colleague's typing locks nobody out.
 */
export function guessCode<Match>(
  attempt: Attempt,
  guess: () => Promise<Match | undefined>,
) {
  const low = {subject: ['code', attempt.address], max: 10};
  const high = {subject: ['code from', attempt.address], max: 1000};
  return inTurn(attempt.address, async () => {
    await refuseAboveCeiling(attempt, [high]);
    const match = await guess();
    if (match !== undefined) return match;
    await countAttempt(attempt, [low, high]);
    return undefined;
  });
}
