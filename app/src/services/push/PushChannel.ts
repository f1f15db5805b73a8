import type {LiveMessage} from '@hrms/core';

/** How the app hears that something has changed. A push vendor would be one more of these. */
export interface PushChannel {
  /** Starts listening, and gives the token that the server stores for this device. */
  register(): Promise<string>;
  /** Calls back with each message, until the result is called. */
  onMessage(callback: (message: LiveMessage) => void): () => void;
  unregister(): void;
}

export function messageListeners() {
  const callbacks = new Set<(message: LiveMessage) => void>();
  const onMessage: PushChannel['onMessage'] = (callback) => {
    callbacks.add(callback);
    return () => callbacks.delete(callback);
  };
  const emit = (message: LiveMessage) =>
    callbacks.forEach((callback) => callback(message));
  return {onMessage, emit};
}
