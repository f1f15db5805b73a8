import {messageListeners, type PushChannel} from './PushChannel';

/** Needs no connection: it has a fixed token, and `emit` delivers a message on demand. */
export function createLocalChannel() {
  const channel = {
    ...messageListeners(),
    register: async () => 'local-device',
    unregister() {},
  };
  return channel satisfies PushChannel;
}
