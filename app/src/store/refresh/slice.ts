import type {LiveMessage} from '@hrms/core';
import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Tag} from './tags';

interface RefreshState {
  online: boolean;
  /** How often each tag has gone stale. */
  changes: Partial<Record<Tag, number>>;
  /** When this device last sent a punch, on its own clock. */
  punchSentAt?: number;
}

const initialState: RefreshState = {online: true, changes: {}};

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
