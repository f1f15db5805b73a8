import {createHmac, randomBytes} from 'node:crypto';
import {DAY_MS, MINUTE_MS, type SignIn} from '@hrms/core';
import {minBy, orderBy} from 'es-toolkit';
import {sql} from 'kysely';
import {readEmployee} from '../employees';
import {digest} from '../platform/authenticate';
import type {Tx} from '../platform/database/scope';
import {newId} from '../platform/ids';

const ACCESS_MS = 15 * MINUTE_MS;
export const REFRESH_MS = 60 * DAY_MS;
const MAX_SIGN_INS = 100;
const MAX_ACCESS_TOKENS = 100;

/** Spent tokens are kept to recognise a stolen one (A5). */
const MAX_SPENT_TOKENS = 20;

/** For `.select()`: when anyone last signed in or refreshed. */
export const NEWEST_SIGN_IN = sql<
  number | null
>`(select max("expiresAt") - ${sql.lit(REFRESH_MS)} from tokens)`;

interface Moment {
  db: Tx;
  now: number;
}

interface Holder {
  employeeId: string;
  signInId: string;
  /** The hash of the refresh token that they have shown. */
  replaces?: string;
}

const randomToken = () => randomBytes(32).toString('base64url');

/** The same for each repeat of a refresh, and known only to the token's holder. */
export const tokenAfter = (refreshToken: string, salt: string) =>
  createHmac('sha256', refreshToken).update(salt).digest('base64url');

export function storeToken(
  {db, now}: Moment,
  {employeeId, signInId, replaces}: Holder,
  kind: 'access' | 'refresh',
  token: string,
) {
  return db.insert('tokens', [
    {
      hash: digest(token),
      kind,
      employeeId,
      signInId,
      salt: kind === 'refresh' ? randomToken() : null,
      issuedAt: now,
      usedAt: null,
      spentAt: null,
      replaces: replaces ?? null,
      expiresAt: now + (kind === 'refresh' ? REFRESH_MS : ACCESS_MS),
    },
  ]);
}

export async function withAccessToken(
  moment: Moment,
  holder: Holder,
  refreshToken: string,
): Promise<SignIn> {
  const accessToken = randomToken();
  await storeToken(moment, holder, 'access', accessToken);
  return {
    accessToken,
    refreshToken,
    employee: await readEmployee(moment, holder.employeeId),
  };
}

/** Bounds the rows of a sign-in that refreshes in a loop, since a refresh is never refused. */
export async function dropOldTokens(
  {db}: Moment,
  {employeeId, signInId}: Holder,
) {
  const tokens = await db
    .from('tokens')
    .select(['hash', 'kind', 'spentAt', 'expiresAt'])
    .where('employeeId', '=', employeeId)
    .where('signInId', '=', signInId)
    .execute();
  const beyond = (limit: number, alike: typeof tokens) =>
    orderBy(alike, ['expiresAt'], ['desc']).slice(limit);
  const old = [
    ...beyond(
      MAX_ACCESS_TOKENS,
      tokens.filter(({kind}) => kind === 'access'),
    ),
    ...beyond(
      MAX_SPENT_TOKENS,
      tokens.filter(({spentAt}) => spentAt !== null),
    ),
  ].map(({hash}) => hash);
  if (old.length > 0)
    await db.delete('tokens').where('hash', 'in', old).execute();
}

/** Makes room for one more sign-in: the one unused for longest can no longer refresh. */
async function retireOldestSignIn({db, now}: Moment, employeeId: string) {
  const signIns = await db
    .from('tokens')
    .select(['signInId', 'expiresAt'])
    .where('employeeId', '=', employeeId)
    .where('kind', '=', 'refresh')
    .where('usedAt', 'is', null)
    .execute();
  const open = signIns.filter(({expiresAt}) => expiresAt > now);
  const oldest = minBy(open, ({expiresAt}) => expiresAt);
  if (!oldest || open.length < MAX_SIGN_INS) return;
  await db
    .update('tokens')
    .set({expiresAt: now})
    .where('employeeId', '=', employeeId)
    .where('signInId', '=', oldest.signInId)
    .where('kind', '=', 'refresh')
    .execute();
}

export async function startSignIn(moment: Moment, employeeId: string) {
  await retireOldestSignIn(moment, employeeId);
  const holder = {employeeId, signInId: newId()};
  const refreshToken = randomToken();
  await storeToken(moment, holder, 'refresh', refreshToken);
  return withAccessToken(moment, holder, refreshToken);
}

/**
 * Ends a person's sign-ins, with their push tokens and live connections. A leaver's
 * are not ended here: they stay, useless, so that the app is told "deactivated".
 */
export async function endSignIns(
  db: Tx,
  employeeId: string,
  which: {only?: string; except?: string} = {},
) {
  for (const table of ['tokens', 'devices'] as const) {
    let rows = db
      .delete(table as 'devices')
      .where('employeeId', '=', employeeId);
    if (which.only) rows = rows.where('signInId', '=', which.only);
    if (which.except) rows = rows.where('signInId', '!=', which.except);
    await rows.execute();
  }
  db.publish(employeeId, 'employee_changed', employeeId);
}
