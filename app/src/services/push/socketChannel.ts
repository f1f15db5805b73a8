import {LIVE_SIGNED_OUT, type LiveMessage} from '@hrms/core';
import {Platform} from 'react-native';
import {request} from '../api/client';
import {serverAddress} from '../api/server';
import {currentTokens} from '../api/tokens';
import {watchForeground} from '../device/foreground';
import {newId} from '../device/id';
import {messageListeners, type PushChannel} from './PushChannel';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

/** Spread out, so that a whole office does not return at once after a restart. */
const waitAfter = (failures: number) =>
  Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** failures) *
  (0.5 + Math.random() / 2);

/** Listens on the server's own WebSocket. After a gap it passes `ready` on, as anything may have changed. */
export function createSocketChannel(): PushChannel {
  const {onMessage, emit} = messageListeners();
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopWatching: (() => void) | undefined;

  function connect() {
    const own = new WebSocket(`${serverAddress()}/live`.replace('http', 'ws'));
    socket = own;
    own.onopen = () =>
      own.send(JSON.stringify({accessToken: currentTokens()?.accessToken}));
    own.onmessage = ({data}) => {
      const message: LiveMessage = JSON.parse(String(data));
      if (message.kind !== 'ready' || failures > 0) emit(message);
      failures = 0;
    };
    own.onclose = async ({code}) => {
      if (code === LIVE_SIGNED_OUT && socket === own) {
        // Any signed-in call either renews the token or ends the sign-in.
        await request('getMe', {}).catch(console.warn);
      }
      if (socket === own) timer = setTimeout(connect, waitAfter(failures++));
    };
  }

  function disconnect() {
    const closing = socket;
    socket = undefined;
    clearTimeout(timer);
    closing?.close();
  }

  return {
    onMessage,
    async register() {
      failures = 0;
      connect();
      // A phone cuts off an app in the background, whose socket may still look open.
      if (Platform.OS !== 'web') {
        stopWatching = watchForeground(() => {
          disconnect();
          connect();
        });
      }
      return `socket:${newId()}`;
    },
    unregister() {
      stopWatching?.();
      disconnect();
    },
  };
}
