import {hash, verify} from '@node-rs/argon2';
import {Semaphore, once} from 'es-toolkit';
import commonPasswords from 'fxa-common-password-list';
import {Refusal} from '../platform/refusal';

// Argon2id is the library's default; these are OWASP's minimum costs for it.
const COST = {memoryCost: 19_456, timeCost: 2, parallelism: 1};

// Leaves cores and threads for punches during a burst of sign-ins.
const hashers = new Semaphore(2);

// More than this could not be answered before the app stops waiting.
const MAX_WAITING = 1000;
let waiting = 0;

async function inTurn<Value>(work: () => Promise<Value>) {
  if (waiting >= MAX_WAITING)
    throw new Refusal(429, 'too_often', {params: {minutes: 1}});
  waiting++;
  await hashers.acquire();
  waiting--;
  try {
    return await work();
  } finally {
    hashers.release();
  }
}

/** Keyboards differ in how they compose accents, so one form is hashed. */
const canonical = (password: string) => password.normalize('NFKC');

const hashPassword = (password: string) =>
  inTurn(() => hash(canonical(password), COST));

/** A3: refuses a common password, and hashes any other. */
export async function hashNewPassword(password: string, field = 'password') {
  if (commonPasswords.test(canonical(password).toLowerCase())) {
    throw new Refusal(422, 'common_password', {field});
  }
  return hashPassword(password);
}

const decoy = once(() => hash('no account has this password', COST));

/** Takes as long without a hash as with one, so timing shows no account. */
export async function isPassword(
  password: string,
  stored: string | null | undefined,
) {
  const against = stored ?? (await decoy());
  return (
    (await inTurn(() => verify(against, canonical(password)))) &&
    Boolean(stored)
  );
}
