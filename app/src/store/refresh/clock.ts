import {minuteOf, type Home} from '@hrms/core';
import {AppState} from 'react-native';
import type {SagaIterator} from 'redux-saga';
import {delay, put, select, takeEvery} from 'redux-saga/effects';
import {freshServerTime, hearServerTime} from 'services/serverTime';
import {api} from '../api/api';
import {selectKeptHome} from '../cache/slice';
import type {RootState} from '../reducer';
import {CLOCK_TOLERANCE_MS} from '../session/slice';
import {refreshSlice} from './slice';
import type {Tag} from './tags';

/** Devices look out of step with each other, which spreads their reads. */
const LOOK_EVERY_MS = 3000;

/** These can change at any minute with no push: someone's shift starts, or their day closes. */
const BY_THE_MINUTE: Tag[] = ['Team', 'Days', 'Approvals'];

/** What the time between two readings of the device's clock has made stale. */
function staleBetween(state: RootState, from: number, to: number): Tag[] {
  // Behind the server's clock for sure, or a read could bring the old state again.
  const offset = state.session.clockOffsetMs - CLOCK_TOLERANCE_MS;
  const [before, now] = [from + offset, to + offset];
  const newMinute = minuteOf(before) !== minuteOf(now);
  const home = selectKeptHome(state)?.reply as Home | undefined;
  const changesAt = home ? Date.parse(home.today.changesAt) : 0;
  // Everyone has Home open, so it is read only when its own state is due to change.
  const homeIsStale = newMinute
    ? changesAt <= now || freshServerTime() === undefined
    : before < changesAt && changesAt <= now;
  return [
    ...(newMinute ? BY_THE_MINUTE : []),
    ...(homeIsStale ? ['Home' as const] : []),
  ];
}

/** Keeps a screen that is left open true as time passes. */
export function* followClock(): SagaIterator {
  yield takeEvery(api.endpoints.read.matchFulfilled, ({meta, payload}) => {
    if (meta.arg.originalArgs.name !== 'getHome') return;
    hearServerTime((payload as Home).now);
  });
  while (true) {
    const from = Date.now();
    yield delay(LOOK_EVERY_MS);
    // Coming back into view refreshes everything anyway.
    if (AppState.currentState === 'background') continue;
    const tags: Tag[] = yield select(staleBetween, from, Date.now());
    if (tags.length > 0) yield put(refreshSlice.actions.wentStale(tags));
  }
}
