import {buffers, eventChannel, type SagaIterator} from 'redux-saga';
import {call, take} from 'redux-saga/effects';

/** Runs a saga for each value from a subscription, and unsubscribes when cancelled. */
export function* listen<Value extends NonNullable<unknown>>(
  subscribe: (emit: (value: Value) => void) => () => void,
  handle: (value: Value) => SagaIterator,
): SagaIterator {
  const channel = eventChannel(subscribe, buffers.expanding<Value>());
  try {
    while (true) yield call(handle, yield take(channel));
  } finally {
    channel.close();
  }
}
