import {setImmediate, setTimeout} from 'node:timers/promises';
import {attempt} from 'es-toolkit';
import {codeOf, connect} from './sqlite-connection';
import {logOf} from './sqlite-log';
import {
  type BroadcastListener,
  type Database,
  DatabaseUnavailable,
  type Execute,
  type SharedFile,
  Store,
  type Transaction,
  type WriteOptions,
} from './store';
import {newTurns, takeTurns} from './turns';

const MAX_BATCH = 256;
const MAX_WAITING = 20_000;
const LOCK_RETRY_MS = 20;
const LOCK_RETRIES = 500;

interface Write extends WriteOptions {
  /** Does the work, and gives what to do once it is committed. */
  run(transaction: Transaction): Promise<() => void>;
  fail(error: unknown): void;
}

/**
 * The embedded database, in a file or else in memory. Writes that arrive together
 * share one commit, each in its own savepoint. Meanwhile reads use a second
 * connection, and so see none early.
 */
export function openSqlite(shared?: SharedFile): Database {
  const {file = ':memory:', turns = newTurns()} = shared ?? {};
  const inTurn = takeTurns(turns);
  const writer = connect(file);
  const reader = shared ? connect(file) : writer;
  // A commit empties every other connection's cache, but not the writer's own.
  const readCommitted: Execute = (statement, values) =>
    (writer.connection.inTransaction ? reader : writer).execute(
      statement,
      values,
    );
  const waiting: Write[] = [];
  const listeners: BroadcastListener[] = [];
  let draining: Promise<void> | undefined;

  async function begin() {
    for (let tries = 1; ; tries++) {
      try {
        return writer.execute({sql: 'begin immediate'});
      } catch (error) {
        const busy =
          error instanceof Error &&
          codeOf(error.cause).startsWith('SQLITE_BUSY');
        if (!busy || tries === LOCK_RETRIES) throw error;
        await setTimeout(LOCK_RETRY_MS);
      }
    }
  }

  async function runInSavepoint(write: Write) {
    const transaction: Transaction = {
      store: writer.store,
      lock: () => undefined,
      broadcasts: [],
    };
    // A savepoint's undo pages stay in memory, and alone it has nothing to protect.
    if (write.size) {
      const run = () => write.run(transaction);
      return write.size === 'huge' ? writer.withLargeCache(run) : run();
    }
    writer.execute({sql: 'savepoint job'});
    let settle;
    try {
      settle = await write.run(transaction);
    } catch (error) {
      // A full disk can roll back the whole transaction, and so the batch.
      if (!writer.connection.inTransaction) throw error;
      writer.execute({sql: 'rollback to job'});
      // A refusal can rest on an earlier write of the batch, so it waits too.
      settle = () => write.fail(error);
    }
    writer.execute({sql: 'release job'});
    return settle;
  }

  async function commitTogether(batch: Write[]) {
    const outcomes = [];
    try {
      await begin();
      for (const write of batch) outcomes.push(await runInSavepoint(write));
      writer.execute({sql: 'commit'});
    } catch (error) {
      for (const write of batch) write.fail(error);
      // Should this fail too, the next batch fails to begin, and tries it again.
      attempt(() => writer.execute({sql: 'rollback'}));
      return;
    }
    // The batch is on disk, so one failed announcement must not hold up the rest.
    for (const settle of outcomes) attempt(settle);
  }

  function nextBatch() {
    const alone = waiting.findIndex((write) => write.size);
    const size = alone < 0 ? MAX_BATCH : Math.min(alone || 1, MAX_BATCH);
    return waiting.splice(0, size);
  }

  async function drain() {
    do {
      await setImmediate();
      await inTurn(() => commitTogether(nextBatch()));
    } while (waiting.length > 0);
    draining = undefined;
  }

  function announce({broadcasts}: Transaction) {
    for (const broadcast of broadcasts) {
      for (const listener of listeners) listener.deliver(broadcast);
    }
  }

  return {
    embedded: shared && {
      shared,
      log: logOf(shared, writer.connection, reader.connection),
    },
    reader: new Store('sqlite', readCommitted),
    write: (job, {size} = {}) =>
      new Promise((resolve, reject) => {
        if (waiting.length >= MAX_WAITING)
          throw new DatabaseUnavailable('Too many writes are waiting');
        waiting.push({
          size,
          fail: reject,
          async run(transaction) {
            const value = await job(transaction);
            return () => {
              resolve(value);
              announce(transaction);
            };
          },
        });
        draining ??= drain();
      }),
    async snapshot(job) {
      // A database in memory has no second way in, so it is copied.
      const {connection, store} = connect(
        shared ? file : await inTurn(() => writer.connection.serialize()),
      );
      try {
        connection.exec('pragma query_only = on; begin');
        await job(
          (table) =>
            connection
              .prepare<[], object>(`select * from "${table}"`)
              .iterate(),
          store,
        );
      } finally {
        connection.close();
      }
    },
    listen: (listener) => void listeners.push(listener),
    leads: () => true,
    async close() {
      await draining;
      reader.connection.close();
      writer.connection.close();
    },
  };
}
