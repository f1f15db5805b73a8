import {MINUTE_MS} from '@hrms/core';
import {digest} from '../platform/authenticate';
import type {Visit} from '../platform/context';
import {findPerson} from '../platform/people';
import {Refusal} from '../platform/refusal';
import {writeAs} from './account';
import {
  dropOldTokens,
  endSignIns,
  storeRefreshToken,
  tokenAfter,
  withAccessToken,
} from './sign-ins';

const REPEAT_MS = MINUTE_MS;

const findRefreshToken = ({services}: Visit, refreshToken: string) =>
  services.database.reader.kysely
    .selectFrom('tokens')
    .select(['orgId', 'employeeId', 'signInId', 'hash'])
    .where('hash', '=', digest(refreshToken))
    .where('kind', '=', 'refresh')
    .executeTakeFirst();

/** A5: rotates the token. A refresh whose reply was lost can be repeated. */
export async function refresh(visit: Visit, refreshToken: string) {
  const {now} = visit;
  const holder = await findRefreshToken(visit, refreshToken);
  if (!holder) throw new Refusal(401, 'not_signed_in');

  return writeAs(visit, holder, async (db) => {
    if ((await findPerson(db, holder.employeeId))?.status === 'inactive') {
      throw new Refusal(403, 'deactivated');
    }
    const token = await db
      .from('tokens')
      .selectAll()
      .where('hash', '=', holder.hash)
      .executeTakeFirst();
    if (!token?.salt || token.expiresAt <= now)
      throw new Refusal(401, 'not_signed_in');

    const next = tokenAfter(refreshToken, token.salt);
    if (token.usedAt === null) {
      await db
        .update('tokens')
        .set({usedAt: now, expiresAt: now + REPEAT_MS})
        .where('hash', '=', token.hash)
        .execute();
      await storeRefreshToken({db, now}, holder, next);
    }
    await dropOldTokens({db, now}, holder);
    return withAccessToken({db, now}, holder, next);
  });
}

export async function logout(visit: Visit, refreshToken: string) {
  const holder = await findRefreshToken(visit, refreshToken);
  if (!holder) return;
  await writeAs(visit, holder, (db) =>
    endSignIns(db, holder.employeeId, {only: holder.signInId}),
  );
}
