import websocket from '@fastify/websocket';
import {LIVE_SIGNED_OUT} from '@hrms/core';
import type {FastifyInstance} from 'fastify';
import type {RawData, WebSocket} from 'ws';
import * as z from 'zod';
import type {Authenticate} from '../authenticate';
import type {AnonymousCall} from '../context';
import {type LiveHub, TRY_AGAIN} from '../live-hub';
import {Refusal} from '../refusal';

const MAX_MESSAGE_BYTES = 1024;
const GREETING_TIMEOUT_MS = 10_000;
const PING_MS = 30_000;
const MAX_STRANGERS = 1000;

const greeting = z.object({accessToken: z.string()});

/** Pings keep proxies from closing a quiet connection, and find the dead ones. */
function keepAlive(socket: WebSocket) {
  let answered = true;
  const pings = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
  }, PING_MS);
  socket.on('pong', () => (answered = true));
  socket.once('close', () => clearInterval(pings));
}

/** `GET /live`: a WebSocket whose only incoming message is `{accessToken}`. */
export async function serveLive(
  server: FastifyInstance,
  hub: LiveHub,
  authenticate: Authenticate,
) {
  // Not signed in yet. The oldest gives way, since an app greets at once.
  const strangers = new Set<WebSocket>();

  function holdStranger(socket: WebSocket) {
    const [oldest] = strangers.add(socket);
    socket.once('close', () => strangers.delete(socket));
    if (!oldest || strangers.size <= MAX_STRANGERS) return;
    strangers.delete(oldest);
    oldest.terminate();
  }

  async function admit(
    socket: WebSocket,
    call: AnonymousCall,
    message: RawData,
  ) {
    try {
      const {accessToken} = greeting.parse(JSON.parse(String(message)));
      hub.join(socket, await authenticate(call, accessToken));
      strangers.delete(socket);
    } catch (error) {
      const refused = [Refusal, SyntaxError, z.ZodError].some(
        (kind) => error instanceof kind,
      );
      socket.close(refused ? LIVE_SIGNED_OUT : TRY_AGAIN);
    }
  }

  await server.register(websocket, {
    options: {maxPayload: MAX_MESSAGE_BYTES},
    errorHandler: (_, socket) => socket.terminate(),
  });
  const schema = {
    summary:
      'WebSocket: send `{accessToken}`, then receive `{kind, refId}` messages',
  };
  server.get('/live', {websocket: true, schema}, (socket, request) => {
    const silence = setTimeout(
      () => socket.close(LIVE_SIGNED_OUT),
      GREETING_TIMEOUT_MS,
    );
    holdStranger(socket);
    keepAlive(socket);
    socket.once('close', () => clearTimeout(silence));
    socket.once('message', (message) => {
      clearTimeout(silence);
      socket.once('message', () => socket.terminate());
      void admit(socket, request.caller, message);
    });
  });
}
