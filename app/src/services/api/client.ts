import {
  routes,
  type RouteInput,
  type RouteName,
  type RouteReply,
  type Routes,
} from '@hrms/core';
import {downloadAndShare, type PickedFile} from '../device/files';
import {refusalOf, unreachable} from './errors';
import {
  headersFor,
  LONG_TIMEOUT_MS,
  send,
  urlOf,
  whileBusy,
  type Call,
  type CallOptions,
} from './http';
import {currentTokens, withAccess} from './tokens';
import {requireUnchanged} from './unchanged';

/** A route's `params`, `query` and `body`, and its `file` where it takes one. */
export type Input<Name extends RouteName> = RouteInput<Name> &
  (Routes[Name] extends {upload: number} ? {file: PickedFile} : unknown);

export interface RequestOptions extends CallOptions {
  /** Who asked for it, where someone else may have signed in since (A10). */
  signedInAs?: string;
}

/** Each try after a busy reply checks anew that its person is still signed in (A10). */
function asPerson<Result>(
  attempt: (accessToken: string) => Promise<Result>,
  {signedInAs = currentTokens()?.employeeId, busyForMs}: RequestOptions = {},
) {
  return whileBusy(() => withAccess(attempt, signedInAs), busyForMs);
}

/** Calls a route of the contract, signed in unless it is public. Throws an `ApiError`. */
export function request<Name extends RouteName>(
  name: Name,
  input: Input<Name>,
  options?: RequestOptions,
) {
  const call = input as Call;
  const reply =
    routes[name].access === 'public'
      ? send(name, call, options)
      : asPerson(async (accessToken) => {
          await requireUnchanged(call.file);
          return send(name, call, {...options, accessToken, busyForMs: 0});
        }, options);
  return reply as Promise<RouteReply<Name>>;
}

/** Fetches a route's file, and opens the share sheet or the browser's download. */
export function download<Name extends RouteName>(
  name: Name,
  input: Input<Name>,
  file: {fileName: string; mime: string},
) {
  return asPerson(async (accessToken) => {
    await requireUnchanged((input as Call).file);
    const result = await downloadAndShare({
      timeoutMs: LONG_TIMEOUT_MS,
      ...file,
      url: urlOf(name, input as Call),
      headers: headersFor(accessToken),
      upload: (input as Call).file,
    });
    if (result.outcome === 'unreachable') throw unreachable();
    if (result.outcome === 'refused') {
      throw refusalOf(result.status, result.body);
    }
  });
}
