import {
  MEGABYTE,
  type RouteName,
  type RouteSpec,
  fields,
  routes,
} from '@hrms/core';
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  FastifySchema,
} from 'fastify';
import * as z from 'zod';
import type {Authenticate} from '../authenticate';
import {judgeCaller, requireRole} from '../caller';
import {now} from '../clock';
import type {AnonymousCall, Call} from '../context';
import {Refusal} from '../refusal';
import {arrivalOf} from './arrival';
import {whenOver} from './connections';
import {sendDownload} from './download';
import {sendFailure} from './errors';
import {
  type AnyHandler,
  Created,
  type Download,
  JSON_TYPE,
  type Upload,
} from './handlers';
import {connectionOf, personOf, strangerAt, queueOf} from './shares';

/** A call whose body or turn took longer has its caller judged again (A12). */
const HELD_MS = 250;

const isCall = (caller: AnonymousCall): caller is Call => 'me' in caller;

function schemaOf(name: string, route: RouteSpec): FastifySchema {
  const {params, query, body, reply, upload} = route;
  const success = reply === 'file' ? z.file() : (reply ?? z.null());
  return {
    operationId: name,
    summary: route.summary,
    description: `Access: ${route.access}.${upload ? ` Takes a multipart \`file\` of up to ${upload / MEGABYTE} MB.` : ''}`,
    security: route.access === 'public' ? [] : [{bearer: []}],
    ...(params && {params}),
    ...(query && {querystring: query}),
    ...(body && {body}),
    response: {
      [route.status ?? (reply ? 200 : 204)]: success,
      '4xx': fields.refusal,
    },
  };
}

async function readUpload(
  request: FastifyRequest,
  fileSize: number,
): Promise<Upload> {
  if (!request.isMultipart())
    throw new Refusal(415, 'file_missing', {field: 'file'});
  const unreadable = (): never => {
    throw new Refusal(400, 'unreadable');
  };
  const part = await request
    .file({
      limits: {fileSize, files: 1, parts: 10, fieldSize: 1024},
      // Its own check misses a file whose limit falls between two chunks.
      throwFileSizeLimit: false,
    })
    .catch(unreadable);
  if (!part) throw new Refusal(422, 'file_missing', {field: 'file'});
  const data = await part.toBuffer().catch(unreadable);
  if (part.file.truncated) {
    throw new Refusal(413, 'file_too_large', {
      field: 'file',
      params: {megabytes: fileSize / MEGABYTE},
    });
  }
  return {name: part.filename ?? '', data};
}

function sendJson(reply: FastifyReply, route: RouteSpec, result: unknown) {
  if (!route.reply) return reply.code(204).send();
  reply.type(JSON_TYPE);
  if (result instanceof Created) return reply.code(201).send(result.reply);
  return reply.code(route.status ?? 200).send(result);
}

/** Reads the upload, runs the handler and starts the reply. A file is sent to its end. */
async function answer(
  route: RouteSpec,
  handle: AnyHandler,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const {caller, params, query, body, socket} = request;
  await request.server.accepting();
  const file = route.upload
    ? await Promise.race([readUpload(request, route.upload), whenOver(reply)])
    : undefined;
  const held = now() - caller.now > HELD_MS;
  // Whoever has hung up meanwhile is not waiting for this to be done.
  if ((held || route.upload) && socket.destroyed) return void reply.hijack();

  if (held && isCall(caller)) caller.me = await judgeCaller(caller.db, caller);
  caller.now = arrivalOf(request);
  const result = await handle(caller, {params, query, body, file});
  if (route.reply === 'file')
    await sendDownload(reply, caller as Call, result as Download);
  else sendJson(reply, route, result);
}

/** Serves the contract: access first, then the input's shape, a turn, and the handler. */
export function registerRoutes(
  server: FastifyInstance,
  handlers: Record<RouteName, (caller: never, request: never) => unknown>,
  authenticate: Authenticate,
) {
  const {queues} = server;
  for (const name of Object.keys(handlers) as RouteName[]) {
    const route: RouteSpec = routes[name];
    const handle = handlers[name] as AnyHandler;
    const queue = queues[queueOf(route)];

    async function checkAccess(request: FastifyRequest) {
      const {caller, headers} = request;
      const token = headers.authorization?.replace(/^bearer +/i, '') ?? '';
      const call = await queues.token.run(strangerAt(caller, token), () =>
        authenticate(caller, token),
      );
      call.access = route.access;
      request.caller = call;
      requireRole(call.me.role, route.access);
    }

    server.route({
      method: route.method,
      url: route.path,
      schema: schemaOf(name, route),
      onRequest: route.access === 'public' ? [] : [checkAccess],
      handler(request, reply) {
        const {caller} = request;
        queue
          .run(isCall(caller) ? personOf(caller) : connectionOf(request), () =>
            answer(route, handle, request, reply),
          )
          .catch((error: Error) => sendFailure(error, request, reply));
      },
    });
  }
}
