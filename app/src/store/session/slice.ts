import type {Employee, Home, SignIn} from '@hrms/core';
import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {api} from '../api/api';
import type {CacheEntry} from '../cache/slice';

export interface Account {
  me: Employee;
  /** These two come with the first reply of Home. */
  organisationName?: string;
  timeZone?: string;
}

interface SessionState {
  /** False until the device's storage has been read. */
  restored: boolean;
  account: Account | null;
  clockOffsetMs: number;
  /** Why the server ended the last sign-in. */
  endedBecause: 'expired' | 'deactivated' | null;
}

const initialState: SessionState = {
  restored: false,
  account: null,
  clockOffsetMs: 0,
  endedBecause: null,
};

/** Below this, a difference between the clocks is only the reply's time on the way. */
export const CLOCK_TOLERANCE_MS = 2000;

function learnFromHome(state: SessionState, home: Home, receivedAt: number) {
  if (state.account?.me.id !== home.me.id) return;
  Object.assign(state.account.me, home.me);
  state.account.organisationName = home.organisationName;
  state.account.timeZone = home.timeZone;
  const offset = Date.parse(home.now) - receivedAt;
  if (Math.abs(offset - state.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
    state.clockOffsetMs = offset;
  }
}

function learnMe({account}: SessionState, me: Employee) {
  if (account?.me.id === me.id) account.me = me;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    began: (_state, {payload}: PayloadAction<Account>) => ({
      ...initialState,
      restored: true,
      account: payload,
    }),
    ended: (
      _state,
      {payload}: PayloadAction<SessionState['endedBecause']>,
    ) => ({
      ...initialState,
      restored: true,
      endedBecause: payload,
    }),
    /** Until the server answers, its clock is taken to be as far off as it last was. */
    homeRecalled(state, {payload}: PayloadAction<CacheEntry>) {
      state.clockOffsetMs =
        Date.parse((payload.reply as Home).now) - payload.at;
    },
    meChanged: (state, {payload}: PayloadAction<Employee>) =>
      learnMe(state, payload),
  },
  extraReducers: (builder) =>
    builder.addMatcher(
      api.endpoints.read.matchFulfilled,
      (state, {meta, payload}) => {
        const {name} = meta.arg.originalArgs;
        if (name === 'getMe') learnMe(state, payload as Employee);
        if (name === 'getHome') {
          learnFromHome(state, payload as Home, meta.fulfilledTimeStamp);
        }
      },
    ),
});

/** `server` is where it came from, if a link led to another than the chosen one. */
export type Arrival = SignIn & {server?: string};

export const signedIn = createAction<Arrival>('session/signedIn');
export const signOutAsked = createAction('session/signOutAsked');
