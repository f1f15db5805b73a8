import type {SignIn} from '@hrms/core';
import {storedValue} from '../storage';
import {hasTabs, watchOtherTabs} from '../tabs';
import {ApiError, refusalOf} from './errors';
import {send} from './http';

export interface Tokens {
  employeeId: string;
  accessToken: string;
  refreshToken: string;
}

/** `elsewhere`: another browser tab has signed out, or signed someone in. */
export type SignInChange = 'expired' | 'deactivated' | 'elsewhere';

const stored = storedValue<Tokens>('tokens');

/** Whom this tab acts for. In a browser the storage has the last word (A10). */
let tokens: Tokens | null = null;
/** The storage refused them, so its lack of them is no sign-out. */
let unstored = false;
let onChange: ((change: SignInChange) => void) | undefined;
const refreshes = new Map<string, Promise<Tokens>>();

export const currentTokens = () => tokens;
export const storedTokens = stored.read;

/** Acts with tokens that the storage holds already, or for nobody. */
export function adoptTokens(found: Tokens | null) {
  tokens = found;
  unstored = false;
}

export async function keepTokens(signIn: SignIn) {
  const {accessToken, refreshToken, employee} = signIn;
  const kept = {employeeId: employee.id, accessToken, refreshToken};
  tokens = kept;
  unstored = !(await stored.write(kept));
  if (unstored) await stored.remove();
  return kept;
}

/** Takes the sign-in off this device, and gives what it was. */
export async function dropTokens() {
  const dropped = tokens ?? (await stored.read());
  tokens = null;
  await stored.remove();
  return dropped;
}

async function followOtherTabs() {
  if (!hasTabs) return;
  const latest = await stored.read();
  if (!latest && unstored) return;
  const same = latest?.employeeId === tokens?.employeeId;
  adoptTokens(same ? latest : null);
  if (!same) onChange?.('elsewhere');
}

/** Whether this is still the person who is signed in, as of now and in every tab (A10). */
export async function isSignedIn(employeeId: string | undefined) {
  await followOtherTabs();
  return tokens !== null && tokens.employeeId === employeeId;
}

/** Tells when the sign-in has changed unasked, until the result is called. */
export function watchSignIn(listener: (change: SignInChange) => void) {
  onChange = listener;
  const stopWatching = watchOtherTabs(followOtherTabs);
  return () => {
    stopWatching();
    if (onChange === listener) onChange = undefined;
  };
}

async function tokensOf(employeeId: string | undefined) {
  if (!(await isSignedIn(employeeId)) || !tokens) throw refusalOf(401, null);
  return tokens;
}

const isTokenRefusal = (error: unknown) =>
  error instanceof ApiError &&
  error.status === 401 &&
  error.code !== 'wrong_password';

/** No other failure signs anybody out (A5, A6). */
const endsSignIn = (error: unknown): error is ApiError =>
  isTokenRefusal(error) ||
  (error instanceof ApiError && error.code === 'deactivated');

/** Whatever the reply, it is void if the tokens were replaced while it was on its way. */
async function refresh({employeeId, refreshToken}: Tokens) {
  const [reply] = await Promise.allSettled([
    send('refresh', {body: {refreshToken}}),
  ]);
  const latest = await tokensOf(employeeId);
  if (latest.refreshToken !== refreshToken) return latest;
  if (reply.status === 'rejected') throw reply.reason;
  return keepTokens(reply.value as SignIn);
}

/** Calls that were refused together share one refresh (A5). */
async function renewed(used: Tokens) {
  const latest = await tokensOf(used.employeeId);
  const {accessToken, refreshToken} = latest;
  if (accessToken !== used.accessToken) return latest;
  const refreshing =
    refreshes.get(refreshToken) ??
    refresh(latest).finally(() => refreshes.delete(refreshToken));
  refreshes.set(refreshToken, refreshing);
  return refreshing;
}

/** A refusal of tokens that have since been replaced ends nothing. */
async function endSignIn(refused: Tokens, {code}: ApiError) {
  await followOtherTabs();
  if (tokens?.refreshToken !== refused.refreshToken) return;
  await dropTokens();
  onChange?.(code === 'deactivated' ? code : 'expired');
}

/**
 * Runs a call with a person's access token, and once more with a new one if that was
 * refused. Once they are not signed in, nothing is sent and no reply is handed on (A10).
 */
export async function withAccess<Result>(
  attempt: (accessToken: string) => Promise<Result>,
  employeeId: string | undefined,
) {
  let used = await tokensOf(employeeId);
  const result = await attempt(used.accessToken)
    .catch(async (error: unknown) => {
      if (!isTokenRefusal(error)) throw error;
      used = await renewed(used);
      return attempt(used.accessToken);
    })
    .catch(async (error: unknown) => {
      if (endsSignIn(error)) await endSignIn(used, error);
      throw error;
    });
  await tokensOf(employeeId);
  return result;
}
