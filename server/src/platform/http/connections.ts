import type {Server, Socket} from 'node:net';
import {setImmediate} from 'node:timers/promises';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {busy} from '../refusal';
import {networkOf} from './transport';

const MAX_UNANSWERED = 8;
const MAX_ACCEPTING_MS = 100;
// Room for an office of 5,000, whose apps each hold a few.
const MAX_PER_ADDRESS = 20_000;

/** An idle connection is kept for minutes, so one address could otherwise hold them all. */
export function limitConnections(server: Server, limit = MAX_PER_ADDRESS) {
  const open = new Map<string, Set<Socket>>();
  server.on('connection', (socket) => {
    const address = networkOf(socket.remoteAddress ?? '');
    const own = open.get(address) ?? new Set();
    if (own.size >= limit) return void socket.destroy();
    open.set(address, own.add(socket));
    socket.once('close', () => {
      own.delete(socket);
      if (own.size === 0) open.delete(address);
    });
  });
}

/**
 * Node accepts one connection on each turn of its loop. Behind one caller's hundreds,
 * with work on every turn, a punch would wait for seconds to be accepted. So this
 * gives what work waits for while connections are still coming in, if they are.
 */
export function watchAccepts(server: Server) {
  let accepting: Promise<void> | undefined;
  let accepted = false;

  async function drain() {
    const endsAt = performance.now() + MAX_ACCEPTING_MS;
    do {
      accepted = false;
      await setImmediate();
    } while (accepted && performance.now() < endsAt);
    accepting = undefined;
  }

  server.on('connection', () => {
    // The first wait ends within this turn, before another could be accepted.
    accepting ??= setImmediate().then(drain);
    accepted = true;
  });
  return () => accepting;
}

/** How many calls each connection waits for. One that went past the limit is closing. */
const unanswered = new WeakMap<Socket, {calls: number; closing: boolean}>();

/**
 * Node reads every call that a connection has pipelined, and holds their replies
 * for as long as nobody reads them. The first call past the limit is its last.
 */
export function limitPipelining({socket}: FastifyRequest, reply: FastifyReply) {
  const connection = unanswered.get(socket) ?? {calls: 0, closing: false};
  unanswered.set(socket, connection);
  if (connection.closing) {
    // It is never sent, but Node stops reading once such replies pile up.
    reply.hijack().raw.writeHead(429).end();
    return undefined;
  }
  if (connection.calls >= MAX_UNANSWERED) {
    connection.closing = true;
    reply.header('connection', 'close');
    return busy('connection_busy', {limit: MAX_UNANSWERED});
  }
  connection.calls++;
  reply.raw.on('finish', () => connection.calls--);
  return undefined;
}

/** Resolves once a reply has been sent, or can no longer be. */
export const whenOver = ({raw, request: {socket}}: FastifyReply) =>
  new Promise<void>((resolve) => {
    if (socket.destroyed || raw.writableFinished) return resolve();
    function end() {
      socket.off('close', end);
      resolve();
    }
    // A reply that waits behind another is not told when their connection closes.
    socket.on('close', end);
    raw.once('close', end);
  });
