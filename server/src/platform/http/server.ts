import {readFileSync} from 'node:fs';
import {createSecureContext} from 'node:tls';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import {once} from 'es-toolkit';
import Fastify, {type FastifyInstance, LogController} from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import type {z} from 'zod';
import manifest from '../../../../package.json';
import {now} from '../clock';
import type {AnonymousCall, Services} from '../context';
import {OperatorError, Refusal, reasonOf} from '../refusal';
import type {Settings} from '../settings';
import {TimedMessage} from './arrival';
import {limitConnections, limitPipelining, watchAccepts} from './connections';
import {InvalidInput, describeError, languageOf, sendFailure} from './errors';
import {JSON_TYPE} from './handlers';
import {createQueues} from './shares';
import {networkOf, refuseUnsafeTransport, securityHeaders} from './transport';

declare module 'fastify' {
  interface FastifyRequest {
    caller: AnonymousCall;
  }
  interface FastifyInstance {
    queues: ReturnType<typeof createQueues>;
    accepting: ReturnType<typeof watchAccepts>;
  }
}

const MAX_JSON_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

/**
 * A proxy must be the one to close an idle connection, or a call that it sends just
 * then gets a 502. Caddy keeps one for 2 minutes, and Google's balancer for 10.
 */
const IDLE_TIMEOUT_MS = 620_000;

/** A failed call's error comes described already. */
const loggable = (error: Error | ReturnType<typeof describeError>) =>
  error instanceof Error ? describeError(error) : error;

function readCertificate({cert, key}: {cert: string; key: string}) {
  try {
    const pem = {cert: readFileSync(cert), key: readFileSync(key)};
    createSecureContext(pem);
    return pem;
  } catch (error) {
    throw new OperatorError(
      `Cannot use the certificate (${reasonOf(error)}): point TLS_CERT and TLS_KEY at a matching pair of PEM files.`,
    );
  }
}

function transportOf({tls}: Settings) {
  const http = {IncomingMessage: TimedMessage};
  return {http, https: tls ? {...http, ...readCertificate(tls)} : null};
}

function useContract(server: FastifyInstance) {
  server.setValidatorCompiler<z.ZodType>(({schema, httpPart}) => (input) => {
    const parsed = schema.safeParse(input ?? {});
    if (parsed.success) return {value: parsed.data};
    return {
      error:
        httpPart === 'params'
          ? new Refusal(404, 'not_found')
          : new InvalidInput(parsed.error),
    };
  });
  // Replies are typed by the contract, and the tests check each one against it.
  server.setSerializerCompiler(() => (reply) => JSON.stringify(reply));

  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();
  server.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, text, done) => void parseJson(request, text || '{}', done),
  );
}

/** The HTTP server, with everything but the product's own routes. */
export async function createHttpServer(
  settings: Settings,
  services: Services,
  logLevel: string,
) {
  const server = Fastify({
    ...transportOf(settings),
    trustProxy: settings.trustProxy ?? false,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    keepAliveTimeout: IDLE_TIMEOUT_MS,
    connectionTimeout: IDLE_TIMEOUT_MS,
    logger: {level: logLevel, serializers: {err: loggable}},
    return503OnClosing: false,
    logController: new LogController({disableRequestLogging: true}),
    frameworkErrors: sendFailure,
  }) as unknown as FastifyInstance;

  // Through a proxy, all connections come from one address.
  if (!settings.trustProxy) limitConnections(server.server);
  const headers = securityHeaders(settings);
  server.decorate('queues', createQueues(services.database.reader.dialect));
  server.decorate('accepting', watchAccepts(server.server));
  server.decorateRequest('caller');
  server.addHook('onRequest', (request, reply, done) =>
    done(limitPipelining(request, reply)),
  );
  server.addHook('onRequest', (request, reply, done) => {
    request.caller = {
      services,
      now: now(),
      language: languageOf(request),
      address: networkOf(request.ip ?? ''),
    };
    reply.headers(headers);
    done(refuseUnsafeTransport(request, settings));
  });
  server.addHook('onRequest', (_request, _reply, done) => {
    const accepting = server.accepting();
    if (accepting) void accepting.then(() => done());
    else done();
  });
  server.setErrorHandler(sendFailure);
  server.setNotFoundHandler((request, reply) =>
    sendFailure(new Refusal(404, 'not_found'), request, reply),
  );

  useContract(server);
  await server.register(multipart);
  await server.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Hrms', version: manifest.version},
      components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
    },
  });
  const description = once(() => Buffer.from(JSON.stringify(server.swagger())));
  server.get('/openapi.json', {schema: {hide: true}}, (_, reply) =>
    reply.type(JSON_TYPE).send(description()),
  );
  return server;
}
