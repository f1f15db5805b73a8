import {once} from 'node:events';
import {connect} from 'node:net';

/**
 * Sends the same GET `times` over on one loopback connection, and reads nothing until
 * `read`, which gives all that came before the connection closed.
 */
export async function sendUnread(port, path, {token, times = 1} = {}) {
  const socket = connect(port, '127.0.0.1');
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'connect');
  // A server that closes on unread requests resets the connection.
  socket.on('error', () => undefined);
  const lines = [
    `GET ${path} HTTP/1.1`,
    'host: localhost',
    ...(token ? [`authorization: Bearer ${token}`] : []),
    ...(times === 1 ? ['connection: close'] : []),
  ];
  socket.write(`${lines.join('\r\n')}\r\n\r\n`.repeat(times));
  return {
    /** Resolves with the reply's first bytes, without taking them. */
    started: () => once(socket, 'readable'),
    async read() {
      const chunks = [];
      socket.on('data', (chunk) => chunks.push(chunk)).resume();
      await closed;
      return Buffer.concat(chunks).toString('latin1');
    },
    close: () => socket.destroy(),
  };
}

/** The status of each reply in what a connection has read. */
export const statusesIn = (text) =>
  [...text.matchAll(/HTTP\/1\.1 (\d{3}) /g)].map(([, status]) =>
    Number(status),
  );
