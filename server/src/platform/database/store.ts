import type {LiveMessage} from '@hrms/core';
import {
  type DatabaseConnection,
  DummyDriver,
  Kysely,
  type LimitNode,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import type {Schema} from './schema';

export type Dialect = 'sqlite' | 'postgres';

export interface Result<Row = unknown> {
  rows: Row[];
  changes: number;
}

/** Runs one statement. A `name` marks one that is run often. */
export type Execute = (
  statement: {sql: string; name?: string},
  values: readonly unknown[],
) => Result | Promise<Result>;

/** The database cannot be reached or written; nothing was acknowledged. */
export class DatabaseUnavailable extends Error {
  constructor(cause: unknown) {
    super('The database is unavailable', {cause});
  }
}

/** SQLite plans a statement anew on every run if its limit is a bare parameter. */
class PlanOnceCompiler extends SqliteQueryCompiler {
  protected override visitLimit(node: LimitNode) {
    super.visitLimit(node);
    this.append(' + 0');
  }
}

const SQL_OF = {
  sqlite: {
    createAdapter: () => new SqliteAdapter(),
    createIntrospector: (db: Kysely<unknown>) => new SqliteIntrospector(db),
    createQueryCompiler: () => new PlanOnceCompiler(),
  },
  postgres: {
    createAdapter: () => new PostgresAdapter(),
    createIntrospector: (db: Kysely<unknown>) => new PostgresIntrospector(db),
    createQueryCompiler: () => new PostgresQueryCompiler(),
  },
};

/** Lets Kysely write the SQL, while connections and transactions stay ours. */
class ExecutingDriver extends DummyDriver {
  constructor(private readonly execute: Execute) {
    super();
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    return {
      executeQuery: async <Row>(query: {
        sql: string;
        parameters: readonly unknown[];
      }) => {
        const {rows, changes} = await this.execute(query, query.parameters);
        return {rows: rows as Row[], numAffectedRows: BigInt(changes)};
      },
      streamQuery: () => {
        throw new Error('Read long results page by page');
      },
    };
  }
}

/** Queries across organisations. Features use `Db`, which is scoped to one. */
export class Store {
  private builder?: Kysely<Schema>;

  constructor(
    readonly dialect: Dialect,
    readonly execute: Execute,
  ) {}

  get kysely() {
    return (this.builder ??= new Kysely<Schema>({
      dialect: {
        ...SQL_OF[this.dialect],
        createDriver: () => new ExecutingDriver(this.execute),
      },
    }));
  }
}

export interface Broadcast extends LiveMessage {
  orgId: string;
  /** An employee's id, or a group. */
  to: 'admins' | 'everyone' | (string & {});
}

export interface Transaction {
  store: Store;
  /**
   * Holds a named lock until the end of the transaction. Take it before a check
   * that a later write relies on. SQLite has one writer, so there it is free.
   * `try` does not wait, and gives a row if someone else holds the lock.
   */
  lock(name: string, mode?: 'shared' | 'try'): Promise<Result> | undefined;
  /** Sent to every node's live connections, after the commit. */
  broadcasts: Broadcast[];
}

export interface BroadcastListener {
  deliver(broadcast: Broadcast): void;
  /** Broadcasts may have been missed. */
  interrupted(): void;
}

/** Streams a whole table, holding about `batch` rows at a time. */
export type ReadTable = (
  table: string,
  batch: number,
) => AsyncIterable<object> | Iterable<object>;

export interface WriteOptions {
  /** Such a write shares its commit with no other. A huge one also gets a larger cache. */
  size?: 'large' | 'huge' | undefined;
  /** Is refused as busy, where it would wait long for one organisation's lock. */
  impatient?: boolean;
}

/** What each thread of this process opens the embedded database with. */
export interface SharedFile {
  file: string;
  /** Of the file. Closing one drops SQLite's locks, so it outlives every connection. */
  descriptor: number;
  turns: SharedArrayBuffer;
}

/** SQLite's write-ahead log. */
export interface Log {
  /** Leaves the checkpoints that this thread's commits would make to another. */
  stopCheckpoints(): void;
  /** Whether it is full, or holds changes and has lain idle. Ask often. */
  needsCheckpoint(): boolean;
  /** Copies the log into the database, so that the next commit can start it anew. */
  checkpoint(): Promise<void>;
}

/** A database in a file, whose queries run on the thread that asks. */
export interface Embedded {
  shared: SharedFile;
  log: Log;
}

export interface Database {
  embedded?: Embedded | undefined;
  /** Sees only what has been committed. */
  reader: Store;
  /**
   * Runs a job all or nothing, and resolves once it is on disk. The job may be
   * run again after a deadlock, and must wait for nothing but its transaction.
   */
  write<Value>(
    job: (transaction: Transaction) => Promise<Value>,
    options?: WriteOptions,
  ): Promise<Value>;
  /** Reads whole tables, or queries them, as they were at one moment, while writes go on. */
  snapshot(
    job: (read: ReadTable, store: Store) => Promise<void>,
  ): Promise<void>;
  /** `onError` hears of each outage of the link that brings other nodes' broadcasts. */
  listen(listener: BroadcastListener, onError?: (error: unknown) => void): void;
  /** Of the nodes that listen, one leads, and does the work that only one may. */
  leads(): boolean;
  close(): Promise<void>;
}
