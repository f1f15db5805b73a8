import type {LiveMessage} from '@hrms/core';
import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Tag} from './tags';

interface FailedRead {
  id: string;
  /** The key of the screen that it is a part of. */
  screen: string;
  /** When the data that is still on show was read. */
  readAt: number | undefined;
}

interface RefreshState {
  online: boolean;
  /** How often each tag has gone stale. */
  changes: Partial<Record<Tag, number>>;
  failures: FailedRead[];
  /** When this device last sent a punch, on its own clock, unless that one failed. */
  punchSentAt?: number;
}

const initialState: RefreshState = {online: true, changes: {}, failures: []};

export const refreshSlice = createSlice({
  name: 'refresh',
  initialState,
  reducers: {
    connectionChanged(state, {payload}: PayloadAction<boolean>) {
      state.online = payload;
    },
    punchSent(state, {payload}: PayloadAction<number>) {
      state.punchSentAt = payload;
    },
    punchFailed(state) {
      delete state.punchSentAt;
    },
    readFailed({failures}, {payload}: PayloadAction<FailedRead>) {
      failures.push(payload);
    },
    failureGone(state, {payload}: PayloadAction<string>) {
      state.failures = state.failures.filter(({id}) => id !== payload);
    },
    wentStale({changes}, {payload}: PayloadAction<readonly Tag[]>) {
      for (const tag of payload) changes[tag] = (changes[tag] ?? 0) + 1;
    },
  },
});

export const screenRevisited = createAction('refresh/screenRevisited');
export const pushArrived = createAction<LiveMessage>('refresh/pushArrived');

/** A number that grows whenever one of the tags goes stale. */
export const stalenessOf = ({changes}: RefreshState, tags: Tag[]) =>
  tags.reduce((sum, tag) => sum + (changes[tag] ?? 0), 0);
