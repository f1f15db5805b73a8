import type {RouteName} from '@hrms/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {isKeptOffline} from './keptOffline';

const MAX_ENTRIES = 80;

/** At three bytes a character, still within Android's 2 MB for one stored value. */
const MAX_CHARACTERS = 600_000;

interface Reply {
  key: string;
  name: RouteName;
  at: number;
  reply: unknown;
}

export type CacheEntry = Reply & {size: number};

/** The signed-in person's last replies, newest first, for a start without a network. */
export const cacheSlice = createSlice({
  name: 'cache',
  initialState: [] as CacheEntry[],
  reducers: {
    loaded: (_entries, {payload}: PayloadAction<CacheEntry[]>) =>
      payload.filter(isKeptOffline),
    withdrawn: (entries, {payload}: PayloadAction<string>) =>
      entries.filter(({key}) => key !== payload),
    kept(entries, {payload}: PayloadAction<Reply>) {
      if (!isKeptOffline(payload)) return entries;
      const size = JSON.stringify(payload).length;
      const others = entries.filter(({key}) => key !== payload.key);
      // One huge reply must not push out everything else.
      if (size > MAX_CHARACTERS / 3) return others;
      let total = 0;
      return [{...payload, size}, ...others]
        .slice(0, MAX_ENTRIES)
        .filter((entry) => (total += entry.size) <= MAX_CHARACTERS);
    },
  },
});

/** The last reply of Home, from the server or from the device. */
export const selectKeptHome = ({cache}: {cache: CacheEntry[]}) =>
  cache.find(({name}) => name === 'getHome');
