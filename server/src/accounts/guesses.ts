import {filterAsync} from 'es-toolkit';
import {storeUnlogged} from '../employees';
import type {AnonymousCall} from '../platform/context';
import type {Tx} from '../platform/database/scope';
import {
  countAttempt,
  drawOnAllowance,
  grantAllowance,
  lockoutAt,
  spendAttempt,
} from './attempts';
import {isPassword} from './passwords';

type Guesser = Pick<AnonymousCall, 'services' | 'address'>;

interface Protected {
  passwordHash: string | null;
}

const WRONG_GUESSES = 10;

// Enough for a slip of the finger, in an office whose address somebody floods.
const WRONG_GUESSES_IN_A_FLOOD = 2;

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
 * A lockout is of an email, which other organisations may share. So a new password
 * does not lift it, but gets tries of its own.
 */
const triesOfNew = (passwordHash: string | null) => ({
  subject: ['new password', passwordHash ?? ''],
  max: WRONG_GUESSES,
});

/** Stores a password, which works at once whatever was guessed before (A8). */
export async function storePassword(
  db: Tx,
  employeeId: string,
  passwordHash: string,
) {
  await storeUnlogged(db, employeeId, {passwordHash});
  await grantAllowance(db.transaction, triesOfNew(passwordHash));
}

/**
 * Gives those of the accounts under a name that the password fits (A8). An office shares
 * an address, so a flood from one leaves fewer tries for each name, and never none.
 */
export function guessPassword<Account extends Protected>(
  {services, address}: Guesser,
  name: string,
  accounts: Account[],
  password: string,
) {
  const fromHere = {subject: ['password from', address], max: 5000};
  const forName = {subject: ['password for', name], max: 1000};
  const fitting = (among: Account[]) =>
    filterAsync(among, ({passwordHash}) => isPassword(password, passwordHash), {
      concurrency: 1,
    });

  return inTurn(`${name}\n${address}`, async () => {
    const flooded = await lockoutAt(services, fromHere);
    const forNameFromHere = {
      subject: ['password', name, address],
      max: flooded ? WRONG_GUESSES_IN_A_FLOOD : WRONG_GUESSES,
    };
    const lockout =
      (await lockoutAt(services, forNameFromHere)) ??
      (await lockoutAt(services, forName));
    if (lockout) {
      const renewed = await filterAsync(accounts, ({passwordHash}) =>
        drawOnAllowance(services, triesOfNew(passwordHash)),
      );
      const matches = await fitting(renewed);
      if (matches.length === 0) throw lockout;
      return matches;
    }

    if (accounts.length === 0) await isPassword(password, null);
    const matches = await fitting(accounts);
    if (matches.length > 0) return matches;
    await services.database.write(async (transaction) => {
      for (const ceiling of [forNameFromHere, forName, fromHere])
        await spendAttempt(transaction, ceiling);
    });
    return [];
  });
}

/**
 * Tries a code, where `find` gives nothing for a wrong one (A8). Nobody can guess 78 bits,
 * so only wrong codes are ever refused, and a colleague's typing locks nobody out.
 */
export async function guessCode<Match>(
  {services, address}: Guesser,
  find: () => Promise<Match | undefined>,
) {
  const match = await find();
  if (match !== undefined) return match;
  const fromHere = {subject: ['code', address], max: WRONG_GUESSES};
  // Asked first, so that a flood writes nothing.
  const lockout = await lockoutAt(services, fromHere);
  if (lockout) throw lockout;
  await countAttempt(services, fromHere);
  return undefined;
}
