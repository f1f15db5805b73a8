import type {RouteRequest} from '@hrms/core';
import {findRecord, voidCodes} from '../employees';
import {type Call, write} from '../platform/context';
import {Refusal, found} from '../platform/refusal';
import {drawOnAllowance, grantAllowance} from './attempts';
import {guessPassword, storePassword} from './guesses';
import {fingerprint, hashNewPassword} from './passwords';
import {endSignIns} from './sign-ins';

type Change = RouteRequest<'changePassword'>['body'];

const MAX_REPEATS = 10;

/** The very same change, from the same sign-in, while its password is still the stored one. */
async function repeatsOf(
  {signInId}: Call,
  {current, password}: Change,
  passwordHash: string | null,
) {
  const salt = `${signInId}\n${passwordHash}`;
  const change = await fingerprint([current, password], salt);
  return {subject: ['repeated change', change], max: MAX_REPEATS};
}

/** Whether the change has just been made, and its reply perhaps lost. */
async function isRepeat(call: Call, change: Change) {
  const {passwordHash} = found(await findRecord(call.db, call.me.id));
  const repeats = await repeatsOf(call, change, passwordHash);
  return drawOnAllowance(call.services, repeats);
}

/** False if `current` is not the password, or stops being it meanwhile (A12). */
async function replacePassword(call: Call, change: Change) {
  const record = found(await findRecord(call.db, call.me.id));
  const {id} = record;
  const [right] = await guessPassword(call, id, [record], change.current);
  if (!right) return false;
  const passwordHash = await hashNewPassword(change.password);
  const repeats = await repeatsOf(call, change, passwordHash);

  return write(call, async ({db, signInId}) => {
    await db.lockEmployee(id);
    const latest = await findRecord(db, id);
    if (latest?.passwordHash !== record.passwordHash) return false;
    await voidCodes(db, [id]);
    await storePassword(db, id, passwordHash);
    await grantAllowance(db.transaction, repeats);
    await endSignIns(db, id, {except: signInId});
    return true;
  });
}

export async function changePassword(call: Call, change: Change) {
  const done =
    (await replacePassword(call, change)) || (await isRepeat(call, change));
  if (!done) throw new Refusal(401, 'wrong_password', {field: 'current'});
}
