// A route thread, with connections of its own to the database.
import {type MessagePort, parentPort, workerData} from 'node:worker_threads';
import {noop} from 'es-toolkit';
import {listeners} from './listeners';
import type {Call} from './platform/context';
import {openSqlite} from './platform/database/sqlite';
import type {Broadcast, SharedFile} from './platform/database/store';
import {failureOf} from './platform/http/errors';
import {type AnyHandler, Created} from './platform/http/handlers';
import {link} from './platform/threads/link';
import {
  type MainThread,
  type RouteThread,
  unpackCall,
} from './platform/threads/messages';
import {threadHandlers} from './thread-handlers';

const handlers: Record<string, unknown> = threadHandlers;
const database = openSqlite(workerData as SharedFile);
const log = database.embedded?.log;
log?.stopCheckpoints();

const tell = link<MainThread>(parentPort as MessagePort, {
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
