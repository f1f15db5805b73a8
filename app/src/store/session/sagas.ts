import {i18n} from 'lib/i18n';
import type {SagaIterator} from 'redux-saga';
import {all, call, delay, put, race, select, take} from 'redux-saga/effects';
import {request} from 'services/api/client';
import {chooseServer, loadServerAddress} from 'services/api/server';
import {
  currentTokens,
  dropTokens,
  holdsDevice,
  keepTokens,
  loadTokens,
  watchSignInEnd,
} from 'services/api/tokens';
import {wipeDownloads} from 'services/device/files';
import type {PushChannel} from 'services/push/PushChannel';
import {api} from '../api/api';
import {cacheSlice, type CacheEntry} from '../cache/slice';
import {listen} from '../listen';
import type {RootState} from '../reducer';
import {pushSaga} from '../refresh/sagas';
import {memory, recall} from './memory';
import {
  sessionSlice,
  signedIn,
  signOutAsked,
  type Account,
  type Arrival,
} from './slice';

const {began, ended, homeRecalled} = sessionSlice.actions;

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
    if (yield call(holdsDevice, account.me.id)) {
      yield call(memory.write, {account, cache});
    }
    yield delay(REMEMBER_EVERY_MS);
  }
}

function* endOnRefusal(code: string): SagaIterator {
  yield put(ended(code === 'deactivated' ? 'deactivated' : 'expired'));
}

/** A7: nothing of the person stays on the device, whether or not the server hears of it. */
function* forget(): SagaIterator {
  const refreshToken = currentTokens()?.refreshToken;
  if (refreshToken) request('logout', {body: {refreshToken}}).catch(() => {});
  yield put(api.util.resetApiState());
  yield put(cacheSlice.actions.loaded([]));
  if (yield call(dropTokens)) yield call(memory.remove);
  yield call(wipeDownloads);
}

function* restore(): SagaIterator<Account | null> {
  yield call(loadServerAddress);
  const tokens: ReturnType<typeof currentTokens> = yield call(loadTokens);
  const found: Awaited<ReturnType<typeof recall>> = yield call(
    recall,
    tokens?.employeeId,
  );
  // A7: the app may have been closed halfway through a sign-out.
  if (!tokens) yield call(memory.remove);
  yield put(cacheSlice.actions.loaded(found?.cache ?? []));
  return found?.account ?? null;
}

function* begin(signIn: Arrival): SagaIterator<Account> {
  if (signIn.server) yield call(chooseServer, signIn.server);
  yield call(keepTokens, signIn);
  // A7: a screen on its way out may have kept a reply after the last sign-out.
  yield put(cacheSlice.actions.loaded([]));
  return {me: signIn.employee};
}

/** Lasts until the sign-in ends. Gives the next one, where someone signed in over it. */
function* staySignedIn(
  account: Account,
  push: PushChannel,
): SagaIterator<Arrival | undefined> {
  void i18n.changeLanguage(account.me.language);
  yield put(began(account));
  const home: CacheEntry | undefined = yield select(({cache}: RootState) =>
    cache.find(({name}) => name === 'getHome'),
  );
  if (home) yield put(homeRecalled(home));
  const {asked, next} = yield race({
    asked: take(signOutAsked.match),
    refused: take(ended.match),
    next: take(signedIn.match),
    running: all([
      call(remember),
      call(pushSaga, push),
      call(listen<string>, watchSignInEnd, endOnRefusal),
    ]),
  });
  if (asked || next) yield put(ended(null));
  yield call(forget);
  return next?.payload;
}

export function* sessionSaga(push: PushChannel): SagaIterator {
  const account: Account | null = yield call(restore);
  let next: Arrival | undefined;
  if (account) next = yield call(staySignedIn, account, push);
  else yield put(ended(null));
  while (true) {
    const signIn: Arrival = next ?? (yield take(signedIn.match)).payload;
    next = yield call(staySignedIn, yield call(begin, signIn), push);
  }
}
