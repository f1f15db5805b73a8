import {once} from 'node:events';
import {expect, onTestFinished, test, vi} from 'vitest';
import WebSocket from 'ws';
import {foundCompany} from '../support/company.js';
import {openLive} from '../support/live.js';
import {useServer} from '../support/server.js';

const server = useServer();
const CUT_OFF = 1006;

test('a person keeps 20 live connections, however many open at once', async () => {
  const admin = await foundCompany(server);
  const all = await Promise.all(
    Array.from({length: 30}, () => openLive(admin)),
  );
  onTestFinished(() => all.forEach((live) => live.close()));
  const ended = [];
  for (const {closed} of all) void closed.then((code) => ended.push(code));
  await expect.poll(() => ended).toEqual(Array(10).fill(CUT_OFF));
});

test('connections that never sign in give way, oldest first, and push out nobody else', async () => {
  const admin = await foundCompany(server);
  const live = await openLive(admin);
  const sockets = [];
  onTestFinished(() => sockets.forEach((socket) => socket.terminate()));
  async function connect() {
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`);
    sockets.push(socket);
    await once(socket, 'open');
    return socket;
  }
  // However slow the machine, the wait for a greeting does not end meanwhile.
  vi.useFakeTimers({toFake: ['setTimeout']});
  onTestFinished(() => vi.useRealTimers());
  const closed = once(await connect(), 'close');
  for (let round = 0; round < 10; round++)
    await Promise.all(Array.from({length: 100}, connect));
  expect((await closed)[0]).toBe(CUT_OFF);
  vi.useRealTimers();

  await admin.ok.patch('/me', {phone: '555'});
  await expect.poll(() => live.messages.length).toBeGreaterThan(0);
  live.close();
});
