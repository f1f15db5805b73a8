import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, useRef} from 'react';
import {asApiError} from 'services/api/errors';
import {isKeptOffline} from '../cache/keptOffline';
import {cacheSlice} from '../cache/slice';
import {useAppDispatch, useAppSelector} from '../hooks';
import {useReportFailure} from '../refresh/failures';
import {stalenessOf} from '../refresh/slice';
import type {Tag} from '../refresh/tags';
import {isSearch, type Reading} from './api';
import type {Query} from './query';

interface Source {
  /** Null while the read is skipped. */
  reading: Reading | null;
  tags: Tag[];
  reply: unknown;
  result: {
    error?: unknown;
    isFetching: boolean;
    fulfilledTimeStamp?: number;
    refetch(): PromiseLike<unknown>;
  };
}

/** Only a screen in view reads again; the others catch up when they come back. */
function useRefetchWhenStale({reading, tags, result}: Source) {
  const staleness = useAppSelector(({refresh}) => stalenessOf(refresh, tags));
  const seen = useRef(staleness);
  const ready = useIsFocused() && reading !== null && !result.isFetching;
  const {refetch} = result;
  useEffect(() => {
    if (!ready || seen.current === staleness) return;
    seen.current = staleness;
    void refetch();
  }, [ready, staleness, refetch]);
}

/** Each keystroke of a search would push a useful list out of the cache. */
const isKept = (reading: Reading | null) =>
  reading !== null && isKeptOffline(reading) && !isSearch(reading);

/** Keeps each reply on the device, and gives back the last one kept. */
function useKeptReply(key: string, {reading, reply, result}: Source) {
  const dispatch = useAppDispatch();
  const name = reading?.name;
  const keep = isKept(reading);
  const at = result.fulfilledTimeStamp;
  useEffect(() => {
    if (keep && name && at && reply !== undefined) {
      dispatch(cacheSlice.actions.kept({key, name, at, reply}));
    }
  }, [dispatch, keep, key, name, at, reply]);
  return useAppSelector(({cache}) => cache.find((entry) => entry.key === key));
}

/** What reads and lists have in common. */
export function useQueryState<Data>(source: Source): Query<Data> {
  const {reading, reply, result} = source;
  const dispatch = useAppDispatch();
  const key = JSON.stringify(reading);
  const asked = useMemo(() => ({key, at: Date.now()}), [key]);
  const kept = useKeptReply(key, source);
  const online = useAppSelector(({refresh}) => refresh.online);
  useRefetchWhenStale(source);

  const error = result.error ? asApiError(result.error) : undefined;
  // What the server has withdrawn is not shown from memory, now or when offline.
  const withdrawn = error?.status === 403 || error?.status === 404;
  useEffect(() => {
    if (withdrawn && kept) dispatch(cacheSlice.actions.withdrawn(key));
  }, [dispatch, withdrawn, kept, key]);
  const data = withdrawn ? undefined : (reply ?? kept?.reply);
  const readAt = reply === undefined ? kept?.at : result.fulfilledTimeStamp;
  // A preview or a search shows its own failure.
  useReportFailure(isKept(reading) ? error : undefined, readAt);
  return {
    data: data as Data | undefined,
    error,
    fetching: result.isFetching,
    fresh: (result.fulfilledTimeStamp ?? 0) >= asked.at,
    outdatedSince:
      data !== undefined && (error || !online) ? readAt : undefined,
    refetch: async () => reading && result.refetch(),
  };
}
