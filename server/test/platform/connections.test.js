import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {expect, onTestFinished, test} from 'vitest';
import {limitConnections} from '../../src/platform/http/connections.ts';

test('an address holds only so many connections, and gets another when one closes', async () => {
  const server = createServer();
  limitConnections(server, 2);
  server.on(
    'connection',
    (socket) => socket.destroyed || socket.write('hello'),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());

  async function open() {
    const socket = connect(server.address().port, '127.0.0.1');
    onTestFinished(() => socket.destroy());
    const served = await new Promise((resolve) => {
      socket.on('data', () => resolve(true)).on('close', () => resolve(false));
    });
    return {socket, served};
  }

  const tries = [await open(), await open(), await open()];
  expect(tries.map(({served}) => served)).toEqual([true, true, false]);
  tries[0].socket.end();
  await expect.poll(async () => (await open()).served).toBe(true);
  expect((await open()).served).toBe(false);
});
