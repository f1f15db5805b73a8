import {once} from 'node:events';
import WebSocket from 'ws';

/** Opens `/live` as a client's holder. `messages` fills; `closed` gives the close code. */
export async function openLive(client) {
  const socket = new WebSocket(`${client.url.replace('http', 'ws')}/live`);
  const closed = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  socket.send(JSON.stringify({accessToken: client.accessToken}));
  await Promise.race([once(socket, 'message'), closed]);
  const messages = [];
  socket.on('message', (text) => messages.push(JSON.parse(text)));
  return {messages, closed, close: () => socket.close()};
}
