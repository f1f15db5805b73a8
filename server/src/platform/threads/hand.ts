import type {MessagePort} from 'node:worker_threads';
import type {Routes} from '@hrms/core';
import {noop} from 'es-toolkit';
import type {Call} from '../context';
import {openSqlite} from '../database/sqlite';
import type {Broadcast, SharedFile} from '../database/store';
import {failureOf} from '../http/errors';
import {type AnyHandler, Created, type Handlers} from '../http/handlers';
import {type Foreman, type Hand, callFor} from './errand';
import {link} from './link';

/** Makes this thread one of the crew, with connections of its own to the database. */
export function runErrands(
  port: MessagePort,
  shared: SharedFile,
  handlers: Partial<Handlers<Routes>>,
) {
  const database = openSqlite(shared);
  const log = database.embedded?.log;
  log?.stopCheckpoints();

  const tell = link<Foreman>(port, {
    ready: noop,
    async run(errand) {
      try {
        const handle = handlers[errand.route] as AnyHandler<Call>;
        const result = await handle(
          await callFor(errand, database),
          errand.request,
        );
        const created = result instanceof Created;
        return {json: JSON.stringify(created ? result.reply : result), created};
      } catch (error) {
        return {failure: failureOf(error as Error, errand.language)};
      }
    },
    checkpoint: async () => log?.checkpoint(),
    close: () => database.close(),
  } satisfies Hand);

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
