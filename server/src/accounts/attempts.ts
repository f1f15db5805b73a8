import {MINUTE_MS} from '@hrms/core';
import {digest} from '../platform/authenticate';
import type {Visit} from '../platform/context';
import {Refusal} from '../platform/refusal';

const WINDOW_MS = 15 * MINUTE_MS;

/** At most `max` attempts on one subject in 15 minutes. */
export interface Ceiling {
  subject: string[];
  max: number;
}

type Attempt = Pick<Visit, 'services' | 'now' | 'address'>;

const keyOf = ({subject}: Ceiling) => digest(subject.join('\n'));

/** When the first ceiling that has been reached lifts, if any has. */
export async function blockedUntil(
  {services, now}: Attempt,
  ceilings: Ceiling[],
) {
  const rows = await services.database.reader.kysely
    .selectFrom('attempts')
    .selectAll()
    .where('key', 'in', ceilings.map(keyOf))
    .where('expiresAt', '>', now)
    .execute();
  return rows.find(({key, count}) =>
    ceilings.some((ceiling) => keyOf(ceiling) === key && count >= ceiling.max),
  )?.expiresAt;
}

export async function refuseAboveCeiling(
  attempt: Attempt,
  ceilings: Ceiling[],
) {
  const until = await blockedUntil(attempt, ceilings);
  if (until === undefined) return;
  const minutes = Math.ceil((until - attempt.now) / MINUTE_MS);
  throw new Refusal(429, 'too_often', {params: {minutes}});
}

export const countAttempt = ({services, now}: Attempt, ceilings: Ceiling[]) =>
  services.database.write(async ({store: {kysely}}) => {
    const keys = ceilings.map(keyOf).sort();
    await kysely
      .deleteFrom('attempts')
      .where('key', 'in', keys)
      .where('expiresAt', '<=', now)
      .execute();
    await kysely
      .insertInto('attempts')
      .values(keys.map((key) => ({key, count: 1, expiresAt: now + WINDOW_MS})))
      .onConflict((conflict) =>
        conflict
          .column('key')
          .doUpdateSet((row) => ({count: row('attempts.count', '+', 1)})),
      )
      .execute();
  });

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
    try {
      await refuseAboveCeiling(attempt, [low]);
    } finally {
      await countAttempt(attempt, [low, high]);
    }
    return undefined;
  });
}
