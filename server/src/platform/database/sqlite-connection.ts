import Sqlite from 'better-sqlite3';
import {LRUCache} from 'lru-cache';
import {DatabaseUnavailable, type Result, Store} from './store';

// In KiB. Each thread has its own, and the system's file cache is behind them all.
const CACHE = 2000;
// Holds the indexes that an import of 50,000 people changes.
const LARGE_CACHE = 96_000;

export const codeOf = (error: unknown) =>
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

export function connect(file: string | Buffer) {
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
  connection.pragma(`cache_size = -${CACHE}`);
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

  async function withLargeCache<Value>(work: () => Promise<Value>) {
    connection.pragma(`cache_size = -${LARGE_CACHE}`);
    return work().finally(() => connection.pragma(`cache_size = -${CACHE}`));
  }

  return {
    connection,
    execute,
    withLargeCache,
    store: new Store('sqlite', execute),
  };
}
