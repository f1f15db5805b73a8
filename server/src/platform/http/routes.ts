import {
  MEGABYTE,
  type RouteName,
  type RouteSpec,
  fields,
  routes,
} from '@hrms/core';
import {create as attachment} from 'content-disposition';
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  FastifySchema,
} from 'fastify';
import * as z from 'zod';

import type {Authenticate} from '../authenticate';
import {requireRole} from '../caller';
import {Refusal} from '../refusal';
import {arrivalOf} from './arrival';
import {
  type AnyHandler,
  Created,
  JSON_TYPE,
  type Download,
  type Upload,
} from './handlers';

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

function send(reply: FastifyReply, route: RouteSpec, result: unknown) {
  if (!route.reply) return reply.code(204).send();
  if (route.reply === 'file') {
    const {name, mime, content} = result as Download;
    return reply
      .type(mime)
      .header('content-disposition', attachment(name))
      .send(content);
  }
  reply.type(JSON_TYPE);
  if (result instanceof Created) return reply.code(201).send(result.reply);
  return reply.code(route.status ?? 200).send(result);
}

/** Serves the contract: access first, then the input's shape, then the handler. */
export function registerRoutes(
  server: FastifyInstance,
  handlers: Record<RouteName, (caller: never, request: never) => unknown>,
  authenticate: Authenticate,
) {
  for (const name of Object.keys(handlers) as RouteName[]) {
    const route: RouteSpec = routes[name];
    const handle = handlers[name] as AnyHandler;

    async function checkAccess(request: FastifyRequest) {
      const token = request.headers.authorization?.replace(/^bearer +/i, '');
      const call = await authenticate(request.caller, token ?? '');
      call.access = route.access;
      request.caller = call;
      requireRole(call.me.role, route.access);
    }

    server.route({
      method: route.method,
      url: route.path,
      schema: schemaOf(name, route),
      onRequest: route.access === 'public' ? [] : [checkAccess],
      async handler(request, reply) {
        const {caller, params, query, body} = request;
        const file = route.upload
          ? await readUpload(request, route.upload)
          : undefined;
        caller.now = arrivalOf(request);
        return send(
          reply,
          route,
          await handle(caller, {params, query, body, file}),
        );
      },
    });
  }
}
