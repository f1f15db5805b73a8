import type {LiveMessage} from '@hrms/core';
import type {Action} from '@reduxjs/toolkit';
import {without} from 'es-toolkit';
import {buffers, type SagaIterator} from 'redux-saga';
import {
  actionChannel,
  all,
  call,
  delay,
  flush,
  put,
  select,
  take,
  takeEvery,
} from 'redux-saga/effects';
import {request} from 'services/api/client';
import {asApiError} from 'services/api/errors';
import {watchForeground} from 'services/device/foreground';
import {watchConnection} from 'services/device/network';
import type {PushChannel} from 'services/push/PushChannel';
import {listen} from '../listen';
import type {RootState} from '../reducer';
import {pushArrived, refreshSlice, screenRevisited} from './slice';
import {TAGS, tagsByPush} from './tags';

const {connectionChanged, wentStale} = refreshSlice.actions;

/** The least time between two refreshes. A morning rush brings punches by the hundred. */
const PAUSE_MS = {punches: 5000, others: 500};

const ECHO_MS = 3000;

type Push = ReturnType<typeof pushArrived>;

function* refreshAll(): SagaIterator {
  yield put(wentStale(TAGS));
}

/** Refreshes at once for the first message, then once per pause for all that follow. */
function* refreshOnPush(kinds: keyof typeof PAUSE_MS): SagaIterator {
  const queue = yield actionChannel(
    (action: Action) =>
      pushArrived.match(action) &&
      (action.payload.kind === 'punch') === (kinds === 'punches'),
    buffers.expanding(),
  );
  while (true) {
    const pushes: Push[] = [yield take(queue), ...(yield flush(queue))];
    // A newer server may send a kind that this app has never heard of.
    const tags = pushes.flatMap(
      ({payload}) => tagsByPush[payload.kind] ?? TAGS,
    );
    yield put(wentStale([...new Set(tags)]));
    yield delay(PAUSE_MS[kinds]);
  }
}

function* followConnection(online: boolean): SagaIterator {
  const before: boolean = yield select(
    ({refresh}: RootState) => refresh.online,
  );
  yield put(connectionChanged(online));
  if (online && !before) yield call(refreshAll);
}

export function* refreshSaga(): SagaIterator {
  yield all([
    takeEvery(screenRevisited.match, refreshAll),
    call(refreshOnPush, 'punches'),
    call(refreshOnPush, 'others'),
    call(listen<boolean>, watchConnection, followConnection),
    call(listen<true>, watchForeground, refreshAll),
  ]);
}

/** Tries again at each refresh, such as when the network is back. */
export function* untilDone<Result>(
  work: () => Promise<Result>,
): SagaIterator<Result> {
  while (true) {
    try {
      return yield call(work);
    } catch (error) {
      if (!asApiError(error).offline) console.warn('Will try again', error);
      yield take(wentStale.match);
    }
  }
}

function* registerDevice(push: PushChannel): SagaIterator {
  const token: string = yield call(untilDone, () => push.register());
  yield call(untilDone, () => request('addDevice', {body: {token}}));
}

/** The server tells each of a person's devices of a punch, the one that sent it too. */
const isEcho = ({session, refresh}: RootState, {kind, refId}: LiveMessage) =>
  kind === 'punch' &&
  refId === session.account?.me.id &&
  Math.abs(Date.now() - (refresh.punchSentAt ?? 0)) < ECHO_MS;

function* announce(message: LiveMessage): SagaIterator {
  // Home has had the punch's reply. The rest goes stale even so, since the
  // server folds a second's punches into one message.
  const echo: boolean = yield select(isEcho, message);
  yield put(
    echo ? wentStale(without(tagsByPush.punch, 'Home')) : pushArrived(message),
  );
}

/** Runs for as long as someone is signed in. */
export function* pushSaga(push: PushChannel): SagaIterator {
  try {
    yield all([
      call(listen<LiveMessage>, (emit) => push.onMessage(emit), announce),
      call(registerDevice, push),
    ]);
  } finally {
    push.unregister();
  }
}
