import {setImmediate, setTimeout} from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {attempt} from 'es-toolkit';
import {LRUCache} from 'lru-cache';
import {
  type BroadcastListener,
  type Database,
  DatabaseUnavailable,
  type Execute,
  type Result,
  Store,
  type Transaction,
} from './store';

const MAX_BATCH = 256;
const MAX_WAITING = 20_000;
const LOCK_RETRY_MS = 20;
const LOCK_RETRIES = 500;

const codeOf = (error: unknown) =>
  error instanceof Sqlite.SqliteError ? error.code : '';

function runnerFor(statement: Sqlite.Statement) {
  if (!statement.reader) {
    return (values: readonly unknown[]): Result => ({
      rows: [],
      changes: statement.run(values).changes,
    });
  }
  // Rows are named here, where that takes a fraction of the driver's time.
  const names = statement.columns().map(({name}) => name);
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  function toRow(cells: unknown[]) {
    const row: Record<string, unknown> = {...blank};
    let index = 0;
    for (const name of names) row[name] = cells[index++];
    return row;
  }
  statement.raw();
  return (values: readonly unknown[]): Result => {
    const rows = (statement.all(values) as unknown[][]).map(toRow);
    return {rows, changes: rows.length};
  };
}

function connect(file: string) {
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  // On macOS, only this kind of fsync reaches the disk.
  connection.pragma('fullfsync = on');
  connection.pragma('journal_size_limit = 67108864');
  // Else each savepoint's undo pages go through a temporary file.
  connection.pragma('temp_store = MEMORY');
  // Another process's lock is waited for in `begin`, with the event loop free.
  connection.pragma('busy_timeout = 0');
  const statements = new LRUCache<string, ReturnType<typeof runnerFor>>({
    max: 500,
    memoMethod: (sql) => runnerFor(connection.prepare(sql)),
  });

  function execute(
    {sql}: {sql: string},
    values: readonly unknown[] = [],
  ): Result {
    try {
      return statements.memo(sql)(values);
    } catch (error) {
      const outage = /^SQLITE_(BUSY|CANTOPEN|FULL|IOERR|READONLY)/;
      throw outage.test(codeOf(error)) ? new DatabaseUnavailable(error) : error;
    }
  }

  return {connection, execute, store: new Store('sqlite', execute)};
}

interface Write {
  alone: boolean;
  /** Does the work, and gives what to do once it is committed. */
  run(transaction: Transaction): Promise<() => void>;
  fail(error: unknown): void;
}

/**
 * The embedded database. Writes that arrive together share one commit, each in
 * its own savepoint. Meanwhile reads use a second connection, and so see none early.
 */
export function openSqlite(file: string): Database {
  const writer = connect(file);
  const reader = file === ':memory:' ? writer : connect(file);
  reader.connection.pragma('cache_size = -4000');
  // In KiB. It holds the records and search index of 50,000 people.
  writer.connection.pragma('cache_size = -40000');
  // In pages. A checkpoint writes a busy page once, so rarer ones write less.
  writer.connection.pragma('wal_autocheckpoint = 8000');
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
      afterCommit: [],
    };
    // A savepoint's undo pages stay in memory, and alone it has nothing to protect.
    if (write.alone) return write.run(transaction);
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
    const alone = waiting.findIndex((write) => write.alone);
    const size = alone < 0 ? MAX_BATCH : Math.min(alone || 1, MAX_BATCH);
    return waiting.splice(0, size);
  }

  async function drain() {
    do {
      await setImmediate();
      await commitTogether(nextBatch());
    } while (waiting.length > 0);
    draining = undefined;
  }

  function announce({broadcasts, afterCommit}: Transaction) {
    for (const broadcast of broadcasts) {
      for (const listener of listeners) listener.deliver(broadcast);
    }
    for (const effect of afterCommit) effect();
  }

  return {
    reader: new Store('sqlite', readCommitted),
    write: (job, {alone = false} = {}) =>
      new Promise((resolve, reject) => {
        if (waiting.length >= MAX_WAITING)
          throw new DatabaseUnavailable('Too many writes are waiting');
        waiting.push({
          alone,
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
      const connection = new Sqlite(file, {readonly: true});
      try {
        connection.exec('begin');
        await job((table) =>
          connection.prepare<[], object>(`select * from "${table}"`).iterate(),
        );
      } finally {
        connection.close();
      }
    },
    listen: (listener) => void listeners.push(listener),
    async close() {
      await draining;
      reader.connection.close();
      writer.connection.close();
    },
  };
}
