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
  send,
  TIMEOUT_MS,
  urlOf,
  type Call,
  type CallOptions,
} from './http';
import {withAccess} from './tokens';
import {requireUnchanged} from './unchanged';

/** A route's `params`, `query` and `body`, and its `file` where it takes one. */
export type Input<Name extends RouteName> = RouteInput<Name> &
  (Routes[Name] extends {upload: number} ? {file: PickedFile} : unknown);

export interface RequestOptions extends CallOptions {
  /** Who asked for it, where someone else may have signed in since (A10). */
  signedInAs?: string;
}

/** Calls a route of the contract, signed in unless it is public. Throws an `ApiError`. */
export function request<Name extends RouteName>(
  name: Name,
  input: Input<Name>,
  {signedInAs, ...options}: RequestOptions = {},
) {
  async function attempt(accessToken?: string) {
    await requireUnchanged((input as Call).file);
    return send(name, input as Call, {...options, accessToken});
  }
  const reply =
    routes[name].access === 'public'
      ? attempt()
      : withAccess(attempt, signedInAs);
  return reply as Promise<RouteReply<Name>>;
}

/** Fetches a route's file, and opens the share sheet or the browser's download. */
export function download<Name extends RouteName>(
  name: Name,
  input: Input<Name>,
  file: {fileName: string; mime: string; timeoutMs?: number},
) {
  return withAccess(async (accessToken) => {
    await requireUnchanged((input as Call).file);
    const result = await downloadAndShare({
      timeoutMs: TIMEOUT_MS,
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
