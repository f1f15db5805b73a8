import {configureStore} from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import {all, call} from 'redux-saga/effects';
import type {PushChannel} from 'services/push/PushChannel';
import {api} from './api/api';
import {reducer} from './reducer';
import {refreshSaga} from './refresh/sagas';
import {sessionSaga} from './session/sagas';

export function createStore(push: PushChannel) {
  const sagas = createSagaMiddleware();
  const store = configureStore({
    reducer,
    devTools: __DEV__,
    middleware: (defaults) =>
      // Failed reads keep their ApiError, and lists are too long to check on each action.
      defaults({serializableCheck: false, immutableCheck: false}).concat(
        api.middleware,
        sagas,
      ),
    // By default updates wait for the next frame, which a background tab never draws.
    enhancers: (defaults) => defaults({autoBatch: {type: 'tick'}}),
  });

  /** Runs the sagas, until the result is called. */
  function start() {
    const task = sagas.run(function* () {
      yield all([call(refreshSaga), call(sessionSaga, push)]);
    });
    return () => task.cancel();
  }

  return {store, start};
}
