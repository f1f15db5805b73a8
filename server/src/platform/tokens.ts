import {isAhead} from '@hrms/core';
import type {Tx} from './database/scope';
import type {TokenRow} from './database/tables/sign-ins';

/** One that was issued while the clock was far ahead would otherwise last until then (P23). */
export const isLiveAccess = (
  {issuedAt, expiresAt}: Pick<TokenRow, 'issuedAt' | 'expiresAt'>,
  now: number,
) => expiresAt > now && !isAhead(issuedAt ?? now, now);

/** A token's first use shows that its refresh's reply arrived, which spends the token before it (A5). */
export async function spendReplaced(
  db: Tx,
  {hash, replaces}: {hash: string; replaces: string},
  now: number,
) {
  await db
    .update('tokens')
    .set({spentAt: now})
    .where('hash', '=', replaces)
    .where('spentAt', 'is', null)
    .execute();
  await db
    .update('tokens')
    .set({replaces: null})
    .where('hash', '=', hash)
    .execute();
}
