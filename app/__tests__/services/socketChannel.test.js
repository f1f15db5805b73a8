import {AppState} from 'react-native';
import {createSocketChannel} from 'services/push/socketChannel';

test('back from the background, a phone replaces a socket that may be dead', async () => {
  const sockets = [];
  globalThis.WebSocket = class {
    close = jest.fn();
    constructor() {
      sockets.push(this);
    }
  };
  const channel = createSocketChannel();
  await channel.register();
  const [, changeTo] = AppState.addEventListener.mock.lastCall;
  changeTo('background');
  changeTo('active');
  expect(sockets.map(({close}) => close.mock.calls.length)).toEqual([1, 0]);
  channel.unregister();
  expect(sockets[1].close).toHaveBeenCalled();
});
