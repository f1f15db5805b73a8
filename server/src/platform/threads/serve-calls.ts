import type {MessagePort} from 'node:worker_threads';
import type {Routes} from '@hrms/core';
import {noop} from 'es-toolkit';
import type {Call} from '../context';
import {openSqlite} from '../database/sqlite';
import type {Broadcast, SharedFile} from '../database/store';
import type {Listeners} from '../events';
import {failureOf} from '../http/errors';
import {type AnyHandler, Created, type Handlers} from '../http/handlers';
import {link} from './link';
import {type MainThread, type RouteThread, unpackCall} from './messages';

/** Makes this a route thread, with connections of its own to the database. */
export function serveCalls(
  port: MessagePort,
  shared: SharedFile,
  handlers: Partial<Handlers<Routes>>,
  listeners: Listeners[],
) {
  const database = openSqlite(shared);
  const log = database.embedded?.log;
  log?.stopCheckpoints();

  const tell = link<MainThread>(port, {
    ready: noop,
    async run(packed) {
      try {
        const handle = handlers[packed.route] as AnyHandler<Call>;
        const result = await handle(
          await unpackCall(packed, {database, listeners}),
          packed.request,
        );
        const created = result instanceof Created;
        return {json: JSON.stringify(created ? result.reply : result), created};
      } catch (error) {
        return {failure: failureOf(error as Error, packed.caller.language)};
      }
    },
    checkpoint: async () => log?.checkpoint(),
    close: () => database.close(),
  } satisfies RouteThread);

  // All that one commit has to tell goes in one message.
  const outbox: Broadcast[] = [];
  const flush = () => void tell('deliver', outbox.splice(0)).catch(noop);
  database.listen({
    deliver(broadcast) {
      if (outbox.push(broadcast) === 1) queueMicrotask(flush);
    },
    interrupted: noop,
  });
}
