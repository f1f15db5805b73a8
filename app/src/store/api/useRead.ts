import {useIsFocused} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useMemo, useRef} from 'react';
import {asApiError} from 'services/api/errors';
import {isKeptOffline} from '../cache/keptOffline';
import {cacheSlice} from '../cache/slice';
import {useAppDispatch, useAppSelector} from '../hooks';
import {useReportFailure} from '../refresh/failures';
import {stalenessOf} from '../refresh/slice';
import type {Tag} from '../refresh/tags';
import {api, isSearch, type Reading} from './api';
import type {Query} from './query';

export interface ReadOptions {
  /** A reply this young is not asked for again when a second reader appears. */
  shareForSeconds?: number;
}

/** Each keystroke of a search would push a useful list out of the cache. */
const isKept = (reading: Reading | null) =>
  reading !== null && isKeptOffline(reading) && !isSearch(reading);

/** What reads and lists have in common: the reply, kept on the device and read again when stale. Null skips it. */
export function useRead<Data>(
  reading: Reading | null,
  tags: Tag[],
  {shareForSeconds}: ReadOptions = {},
) {
  const dispatch = useAppDispatch();
  const result = api.useReadQuery(reading ?? skipToken, {
    refetchOnMountOrArgChange: shareForSeconds ?? true,
  });
  const {currentData: reply, fulfilledTimeStamp: at, refetch} = result;
  const key = JSON.stringify(reading);
  const asked = useMemo(() => ({key, at: Date.now()}), [key]);

  // Only a screen in view reads again; the others catch up when they come back.
  const staleness = useAppSelector(({refresh}) => stalenessOf(refresh, tags));
  const seen = useRef(staleness);
  const ready = useIsFocused() && reading !== null && !result.isFetching;
  useEffect(() => {
    if (!ready || seen.current === staleness) return;
    seen.current = staleness;
    void refetch();
  }, [ready, staleness, refetch]);

  const name = isKept(reading) ? reading?.name : undefined;
  const kept = useAppSelector(({cache}) =>
    cache.find((entry) => entry.key === key),
  );
  useEffect(() => {
    if (name && at && reply !== undefined)
      dispatch(cacheSlice.actions.kept({key, name, at, reply}));
  }, [dispatch, key, name, at, reply]);

  const error = result.error ? asApiError(result.error) : undefined;
  // What the server has withdrawn is not shown from memory, now or when offline.
  const withdrawn = error?.status === 403 || error?.status === 404;
  useEffect(() => {
    if (withdrawn && kept) dispatch(cacheSlice.actions.withdrawn(key));
  }, [dispatch, withdrawn, kept, key]);

  const data = withdrawn ? undefined : (reply ?? kept?.reply);
  const readAt = reply === undefined ? kept?.at : at;
  const online = useAppSelector(({refresh}) => refresh.online);
  // A preview or a search shows its own failure.
  useReportFailure(isKept(reading) ? error : undefined, readAt);

  const query: Query<Data> = {
    data: data as Data | undefined,
    error,
    fetching: result.isFetching,
    fresh: (at ?? 0) >= asked.at,
    outdatedSince:
      data !== undefined && (error || !online) ? readAt : undefined,
    refetch: async () => reading && refetch(),
  };
  return {query, key, result};
}
