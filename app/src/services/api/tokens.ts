import type {SignIn} from '@hrms/core';
import {storedValue} from '../storage';
import {ApiError, refusalOf} from './errors';
import {send} from './http';

interface Tokens {
  employeeId: string;
  accessToken: string;
  refreshToken: string;
}

const stored = storedValue<Tokens>('tokens');
let tokens: Tokens | null = null;
let refreshing: Promise<Tokens> | undefined;
let onEnded: ((code: string) => void) | undefined;

export const currentTokens = () => tokens;

export async function loadTokens() {
  tokens = await stored.read();
  return tokens;
}

export async function keepTokens(signIn: SignIn) {
  const {accessToken, refreshToken, employee} = signIn;
  const kept = {employeeId: employee.id, accessToken, refreshToken};
  tokens = kept;
  await stored.write(kept);
  return kept;
}

/** False once another browser tab has signed out, or signed in as someone else. */
export const holdsDevice = async (employeeId: string) =>
  (await stored.read())?.employeeId === employeeId;

/** False where the storage was left alone, as someone else has signed in from another browser tab. */
export async function dropTokens() {
  const own = tokens?.employeeId;
  tokens = null;
  const latest = await stored.read();
  if (latest && latest.employeeId !== own) return false;
  await stored.remove();
  return true;
}

/** Tells when the server no longer accepts this sign-in, until the result is called. */
export function watchSignInEnd(listener: (code: string) => void) {
  onEnded = listener;
  return () => {
    if (onEnded === listener) onEnded = undefined;
  };
}

const notSignedIn = () => refusalOf(401, null);

const isTokenRefusal = (error: unknown) =>
  error instanceof ApiError &&
  error.status === 401 &&
  error.code !== 'wrong_password';

/** A5, A6: no other failure signs anybody out. */
const endsSignIn = (error: unknown): error is ApiError =>
  isTokenRefusal(error) ||
  (error instanceof ApiError && error.code === 'deactivated');

async function refresh(own: Tokens) {
  // Another browser tab may have rotated the refresh token since it was read.
  const latest = await stored.read();
  const {refreshToken} = latest?.employeeId === own.employeeId ? latest : own;
  const signIn = (await send('refresh', {body: {refreshToken}})) as SignIn;
  if (tokens !== own) throw notSignedIn();
  return keepTokens(signIn);
}

/** A5: calls that were refused together share one refresh. */
function renewed(used: Tokens) {
  if (tokens?.employeeId !== used.employeeId) throw notSignedIn();
  if (tokens !== used) return tokens;
  refreshing ??= refresh(used).finally(() => (refreshing = undefined));
  return refreshing;
}

/** Runs a call with the access token, and once more with a new one if that was refused. */
export async function withAccess<Result>(
  attempt: (accessToken: string) => Promise<Result>,
) {
  const used = tokens;
  if (!used) throw notSignedIn();
  try {
    return await attempt(used.accessToken).catch(async (error: unknown) => {
      if (!isTokenRefusal(error)) throw error;
      return attempt((await renewed(used)).accessToken);
    });
  } catch (error) {
    if (endsSignIn(error) && tokens?.employeeId === used.employeeId) {
      onEnded?.(error.code);
    }
    throw error;
  }
}
