import {MINUTE_MS} from '@hrms/core';
import {digest} from '../platform/authenticate';
import type {AnonymousCall} from '../platform/context';
import type {Tx} from '../platform/database/scope';
import type {TokenRow} from '../platform/database/tables/sign-ins';
import {findPerson} from '../platform/people';
import {Refusal} from '../platform/refusal';
import {spendReplaced} from '../platform/tokens';
import {writeAs} from './account';
import {
  REFRESH_MS,
  dropOldTokens,
  endSignIns,
  storeToken,
  tokenAfter,
  withAccessToken,
} from './sign-ins';

/** Within this time, a spent token is taken for a call that another tab's has overtaken. */
const OVERTAKEN_MS = MINUTE_MS;

const findRefreshToken = ({services}: AnonymousCall, refreshToken: string) =>
  services.database.reader.kysely
    .selectFrom('tokens')
    .select(['orgId', 'employeeId', 'signInId', 'hash'])
    .where('hash', '=', digest(refreshToken))
    .where('kind', '=', 'refresh')
    .executeTakeFirst();

/** Gives the same successor each time, for as long as a reply may have been lost (A5). */
async function rotate(
  moment: {db: Tx; now: number},
  token: TokenRow & {salt: string},
  refreshToken: string,
) {
  const {db, now} = moment;
  const {hash, replaces, employeeId, signInId} = token;
  const holder = {employeeId, signInId, replaces: hash};
  const next = tokenAfter(refreshToken, token.salt);
  if (replaces) await spendReplaced(db, {hash, replaces}, now);
  const prolong = db.update('tokens').set({expiresAt: now + REFRESH_MS});
  if (token.usedAt === null) {
    await prolong.set({usedAt: now}).where('hash', '=', hash).execute();
    await storeToken(moment, holder, 'refresh', next);
  } else {
    await prolong.where('hash', 'in', [hash, digest(next)]).execute();
  }
  await dropOldTokens(moment, holder);
  return withAccessToken(moment, holder, next);
}

export async function refresh(call: AnonymousCall, refreshToken: string) {
  const {now} = call;
  const holder = await findRefreshToken(call, refreshToken);
  if (!holder) throw new Refusal(401, 'not_signed_in');

  const signIn = await writeAs(call, holder, async (db) => {
    if ((await findPerson(db, holder.employeeId))?.status === 'inactive') {
      throw new Refusal(403, 'deactivated');
    }
    const token = await db
      .from('tokens')
      .selectAll()
      .where('hash', '=', holder.hash)
      .executeTakeFirst();
    if (!token?.salt || token.expiresAt <= now) return null;
    if (token.spentAt === null) {
      return rotate({db, now}, {...token, salt: token.salt}, refreshToken);
    }
    // Two parties hold this sign-in, and there is no telling which is the thief (A5).
    if (Math.abs(now - token.spentAt) > OVERTAKEN_MS) {
      await endSignIns(db, token.employeeId, {only: token.signInId});
    }
    return null;
  });
  // Thrown inside the write, this would undo the end of the sign-in.
  if (!signIn) throw new Refusal(401, 'not_signed_in');
  return signIn;
}

export async function logout(call: AnonymousCall, refreshToken: string) {
  const holder = await findRefreshToken(call, refreshToken);
  if (!holder) return;
  await writeAs(call, holder, (db) =>
    endSignIns(db, holder.employeeId, {only: holder.signInId}),
  );
}
