import {hash, verify} from '@node-rs/argon2';
import {limitAsync, once} from 'es-toolkit';
import commonPasswords from 'fxa-common-password-list';
import {digest} from '../platform/authenticate';
import {Refusal} from '../platform/refusal';

// Argon2id is the library's default; these are OWASP's minimum costs for it.
const COST = {memoryCost: 19_456, timeCost: 2, parallelism: 1};

// Leaves cores and threads for punches. The HTTP layer bounds who waits here, and takes callers in turn.
const inTurn = limitAsync(<Value>(work: () => Promise<Value>) => work(), 2);

/** Keyboards differ in how they compose accents, so one form is hashed. */
const canonical = (password: string) => password.normalize('NFKC');

const hashPassword = (password: string) =>
  inTurn(() => hash(canonical(password), COST));

/** Refuses a common password, and hashes any other (A3). */
export async function hashNewPassword(password: string, field = 'password') {
  if (commonPasswords.test(canonical(password).toLowerCase())) {
    throw new Refusal(422, 'common_password', {field});
  }
  return hashPassword(password);
}

/** Recognises passwords again, and gives them away no faster than their stored hashes would. */
export const fingerprint = (passwords: string[], salt: string) =>
  inTurn(() =>
    hash(JSON.stringify(passwords), {...COST, salt: Buffer.from(digest(salt))}),
  );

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
