import type {RouteInput, RouteName, RouteReply} from '@hrms/core';
import {useCallback} from 'react';
import {request, type Input} from 'services/api/client';
import type {Call, CallOptions} from 'services/api/http';
import {useAppDispatch, useAppSelector} from '../hooks';
import {refreshSlice} from '../refresh/slice';
import type {Tag} from '../refresh/tags';
import {api, isSearch} from './api';
import type {Page} from './pages';
import type {PagedQuery} from './query';
import {usePages} from './usePages';
import {useRead, type ReadOptions} from './useRead';

/** Null skips the read. A route that takes nothing needs no argument. */
type ReadArgs<Name extends RouteName> =
  object extends RouteInput<Name>
    ? [input?: RouteInput<Name> | null]
    : [input: RouteInput<Name> | null];

type ItemOf<Name extends RouteName> =
  RouteReply<Name> extends {items: (infer Item)[]} ? Item : never;

const readingOf = (name: RouteName, input: unknown) =>
  input === null ? null : {name, input: (input ?? {}) as Call};

/** A hook that reads a route, and reads it again when one of its tags goes stale. */
export function defineRead<Name extends RouteName>(
  name: Name,
  tags: Tag[],
  options?: ReadOptions,
) {
  return function useReply(...[input]: ReadArgs<Name>) {
    const dispatch = useAppDispatch();
    const reading = readingOf(name, input);
    return {
      ...useRead<RouteReply<Name>>(reading, tags, options).query,
      /** Shows what a write has answered, without waiting for another read. */
      replace(data: RouteReply<Name>) {
        if (!reading) return;
        dispatch(api.util.updateQueryData('read', reading, () => data));
      },
    };
  };
}

/** The same for a route that gives `{items, nextCursor?}`, page by page. */
export function defineList<Name extends RouteName>(name: Name, tags: Tag[]) {
  return function useList(
    ...[input]: ReadArgs<Name>
  ): PagedQuery<ItemOf<Name>, RouteReply<Name>> {
    const reading = readingOf(name, input);
    const {query, key, result} = useRead<Page>(reading, tags);
    // While a search is on its way, the last one's rows stay in place.
    const searching = isSearch(reading) && result.isFetching;
    const earlier = searching ? (result.data as Page | undefined) : undefined;
    const data = query.data ?? earlier;
    const round =
      result.currentData === undefined ? 0 : (result.fulfilledTimeStamp ?? 0);
    const {items, failure, hasMore, ...paging} = usePages(key, data, round);
    const outdatedSince = failure?.since ?? query.outdatedSince;
    return {
      ...query,
      ...paging,
      error: failure?.error ?? query.error,
      outdatedSince,
      cutShort: hasMore && outdatedSince !== undefined,
      data: data as RouteReply<Name> | undefined,
      items: items as ItemOf<Name>[],
      key,
    };
  };
}

/** A hook that gives a function to call the route with. It throws an `ApiError`. */
export function defineWrite<Name extends RouteName>(
  name: Name,
  tags: readonly Tag[],
  defaults: CallOptions = {},
) {
  return function useWrite() {
    const dispatch = useAppDispatch();
    // What began under one person is never sent as the next (A10).
    const signedInAs = useAppSelector(({session}) => session.account?.me.id);
    return useCallback(
      (input: Input<Name>, options?: CallOptions) =>
        // Also after a failure: a conflict means that the screen is behind, and
        // a write that timed out may have arrived.
        request(name, input, {signedInAs, ...defaults, ...options}).finally(
          () => dispatch(refreshSlice.actions.wentStale(tags)),
        ),
      [dispatch, signedInAs],
    );
  };
}
