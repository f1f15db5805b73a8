import {createAction, type Action} from '@reduxjs/toolkit';
import {buffers, type SagaIterator, type Task} from 'redux-saga';
import {
  actionChannel,
  all,
  call,
  cancel,
  delay,
  fork,
  put,
  select,
  spawn,
  take,
} from 'redux-saga/effects';
import {i18n, loadChosenLanguage} from 'lib/i18n';
import {request} from 'services/api/client';
import {
  chooseServer,
  loadServerAddress,
  serverAddress,
} from 'services/api/server';
import {
  adoptTokens,
  currentTokens,
  dropTokens,
  isSignedIn,
  keepTokens,
  storedTokens,
  watchSignIn,
  type SignInChange,
  type Tokens,
} from 'services/api/tokens';
import {wipeDownloads} from 'services/device/files';
import type {PushChannel} from 'services/push/PushChannel';
import {watchOtherTabs} from 'services/tabs';
import {api} from '../api/api';
import {cacheSlice, selectKeptHome, type CacheEntry} from '../cache/slice';
import {listen} from '../listen';
import type {RootState} from '../reducer';
import {followClock} from '../refresh/clock';
import {pushSaga, untilDone} from '../refresh/sagas';
import {memory, recall, type Memory} from './memory';
import {
  sessionSlice,
  signedIn,
  signOutAsked,
  type Account,
  type Arrival,
} from './slice';

const {began, ended, homeRecalled} = sessionSlice.actions;

const changedUnasked = createAction<SignInChange>('session/changedUnasked');

const REMEMBER_EVERY_MS = 200;

const selectMemory = ({session, cache}: RootState) => ({
  account: session.account,
  cache,
});

/** Writes the account and the cache to the device, and follows the person's language. */
function* remember(): SagaIterator {
  let last: Partial<ReturnType<typeof selectMemory>> = {};
  while (true) {
    const {account, cache}: ReturnType<typeof selectMemory> =
      yield select(selectMemory);
    if (!account || (account === last.account && cache === last.cache)) {
      yield take('*');
      continue;
    }
    if (account.me.language !== last.account?.me.language) {
      void i18n.changeLanguage(account.me.language);
    }
    last = {account, cache};
    if (yield call(isSignedIn, account.me.id)) {
      yield call(memory.write, {account, cache});
    }
    yield delay(REMEMBER_EVERY_MS);
  }
}

/** A tab that hears late of the last sign-out may remove or overwrite what is the next person's (A10). */
function* repairMemory(): SagaIterator {
  const {account, cache}: ReturnType<typeof selectMemory> =
    yield select(selectMemory);
  const found: Memory | null = yield call(memory.read);
  if (!account || found?.account.me.id === account.me.id) return;
  if (yield call(isSignedIn, account.me.id))
    yield call(memory.write, {account, cache});
}

function* staySignedIn(account: Account, push: PushChannel): SagaIterator {
  void i18n.changeLanguage(account.me.language);
  yield put(began(account));
  const home: CacheEntry | undefined = yield select(selectKeptHome);
  if (home) yield put(homeRecalled(home));
  yield all([
    call(remember),
    call(pushSaga, push),
    call(followClock),
    call(
      listen<true>,
      (emit) => watchOtherTabs(() => emit(true)),
      repairMemory,
    ),
  ]);
}

/** Gives whoever is signed in on this device, with the replies that it has kept for them. */
function* restore(): SagaIterator<Account | null> {
  const tokens: Tokens | null = yield call(storedTokens);
  const found: Memory | null = yield call(recall, tokens?.employeeId);
  adoptTokens(found && tokens);
  yield put(cacheSlice.actions.loaded(found?.cache ?? []));
  return found?.account ?? null;
}

/** After a sign-out with no network, the server hears of it when that is back. */
function* tellServer({refreshToken}: Tokens): SagaIterator {
  const origin = serverAddress() ?? undefined;
  yield call(untilDone, () =>
    request('logout', {body: {refreshToken}}, {origin}),
  );
}

/** Nothing of the person stays on the device, whether or not the server hears of it (A7). */
function* leaveDevice(): SagaIterator {
  const dropped: Tokens | null = yield call(dropTokens);
  yield call(memory.remove);
  if (dropped) yield spawn(tellServer, dropped);
}

function* begin(signIn: Arrival): SagaIterator<Account> {
  yield call(leaveDevice);
  if (signIn.server) yield call(chooseServer, signIn.server);
  yield call(keepTokens, signIn);
  // A screen on its way out may have kept a reply after the last sign-out (A7).
  yield put(cacheSlice.actions.loaded([]));
  return {me: signIn.employee};
}

/** Gives the account that is signed in after a change. */
function* carryOut(
  change: Action,
  leaver?: Account,
): SagaIterator<Account | null> {
  if (signedIn.match(change)) return yield call(begin, change.payload);
  // A tab that is behind must not sign out whoever has taken over (A10).
  if (signOutAsked.match(change) && (yield call(isSignedIn, leaver?.me.id))) {
    yield call(leaveDevice);
  }
  return yield call(restore);
}

function* clearTab(change: Action): SagaIterator {
  const cause = changedUnasked.match(change) ? change.payload : null;
  yield put(ended(cause === 'elsewhere' ? null : cause));
  yield put(api.util.resetApiState());
  yield put(cacheSlice.actions.loaded([]));
  yield call(wipeDownloads);
}

function* announce(change: SignInChange): SagaIterator {
  yield put(changedUnasked(change));
}

/** Handles one change of sign-in at a time, in the order in which they came. */
export function* sessionSaga(push: PushChannel): SagaIterator {
  const changes = yield actionChannel(
    [signedIn.match, signOutAsked.match, changedUnasked.match],
    buffers.expanding(),
  );
  yield fork(listen<SignInChange>, watchSignIn, announce);
  yield all([call(loadServerAddress), call(loadChosenLanguage)]);
  let account: Account | null = yield call(restore);
  if (!account) yield put(ended(null));
  while (true) {
    const session: Task | null =
      account && (yield fork(staySignedIn, account, push));
    let change: Action;
    // With tokens in hand, such news is of a change that has been followed already.
    do change = yield take(changes);
    while (changedUnasked.match(change) && currentTokens());
    if (session) {
      yield cancel(session);
      yield call(clearTab, change);
    }
    account = yield call(carryOut, change, account ?? undefined);
  }
}
