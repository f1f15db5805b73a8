import type {Socket} from 'node:net';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {busy} from '../refusal';

const MAX_UNANSWERED = 8;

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
