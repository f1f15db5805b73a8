import type {AddressInfo} from 'node:net';
import {Server as TlsServer} from 'node:tls';
import type {RouteName} from '@hrms/core';
import type {FastifyInstance} from 'fastify';
import {startBackgroundWork} from './background';
import {settleDue} from './employees';
import {handlers} from './handlers';
import {healthHandlers} from './health/routes';
import {listeners} from './listeners';
import {createAuthenticator} from './platform/authenticate';
import {followCertificate} from './platform/certificate';
import type {Services} from './platform/context';
import type {Database} from './platform/database/store';
import {serveLive} from './platform/http/live';
import {registerRoutes} from './platform/http/routes';
import {createHttpServer} from './platform/http/server';
import {serveWebApp} from './platform/http/web-app';
import {LiveHub} from './platform/live-hub';
import {OperatorError} from './platform/refusal';
import {type Settings, localAddress} from './platform/settings';
import {startRouteThreads} from './platform/threads/route-threads';
import {threadHandlers} from './thread-handlers';

const FINISH_MS = 6000;
// Past the default of 511, a burst of connections makes the next wait a second.
const BACKLOG = 4096;

interface Parts {
  settings: Settings;
  database: Database;
  /** The folder that holds the browser build. */
  webRoot: string;
  logLevel?: string;
}

async function listen(server: FastifyInstance, settings: Settings) {
  const {host, port} = settings;
  await server.ready();
  try {
    await server.listen({host, port, backlog: BACKLOG});
  } catch (error) {
    const {code} = error as NodeJS.ErrnoException;
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use: stop what runs there, or set PORT to another number.`
        : `Cannot listen on ${host}, port ${port} (${code}): check HOST and PORT.`,
    );
  }
  const bound = (server.server.address() as AddressInfo).port;
  return localAddress({...settings, port: bound});
}

/** Lets the running requests finish for a while, and then cuts what is left. */
async function closeConnections(server: FastifyInstance) {
  // A kept-alive connection would otherwise outlast its last request.
  const reaper = setInterval(() => server.server.closeIdleConnections(), 100);
  const deadline = setTimeout(() => {
    server.log.warn('cutting the connections that are still open');
    server.server.closeAllConnections();
    for (const socket of server.websocketServer.clients) socket.terminate();
  }, FINISH_MS);
  await server.close();
  clearInterval(reaper);
  clearTimeout(deadline);
}

/** Puts a node together. `start` makes it listen, and gives its own address. */
export async function assemble({
  settings,
  database,
  webRoot,
  logLevel = 'info',
}: Parts) {
  const services: Services = {
    database,
    listeners,
    origin: settings.publicUrl ?? '',
    trial: !settings.publicUrl,
    mailEnabled: Boolean(settings.smtpUrl),
    signup: settings.signup,
  };
  const authenticate = createAuthenticator(settleDue);
  const hub = new LiveHub();
  const server = await createHttpServer(settings, services, logLevel);
  await serveLive(server, hub, authenticate);
  void server.register(serveWebApp, {root: webRoot});
  const onError = (err: unknown) =>
    server.log.error({err}, 'background work failed');
  const threads =
    database.embedded &&
    startRouteThreads(database.embedded, {
      source: new URL('routes.worker.ts', import.meta.url),
      known: Object.keys(threadHandlers) as RouteName[],
      listener: hub,
      onError,
    });
  let background: ReturnType<typeof startBackgroundWork> | undefined;
  const health = healthHandlers({
    isWhole: () => threads?.isWhole() ?? true,
    warnings: () => background?.warnings() ?? [],
  });
  if (settings.tls && server.server instanceof TlsServer) {
    const stop = followCertificate(server.server, settings.tls, server.log);
    server.addHook('onClose', async () => stop());
  }

  return {
    server,
    services,
    threadEnded: threads?.ended,
    async start() {
      registerRoutes(
        server,
        {...handlers, ...health, ...threads?.handlers},
        authenticate,
      );
      database.listen(hub, onError);
      const address = await listen(server, settings);
      services.origin ||= address;
      await threads?.ready();
      background = startBackgroundWork(services, settings, {
        log: server.log,
        onError,
        isRush: () => threads?.isRush() ?? false,
      });
      return address;
    },
    /** Finishes the running requests first. */
    async stop() {
      await Promise.all([closeConnections(server), background?.stop()]);
      await threads?.stop();
      await database.close();
    },
  };
}
