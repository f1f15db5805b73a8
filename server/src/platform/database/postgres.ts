import pg from 'pg';
import {openFanOut} from './postgres-fan-out';
import {
  type Database,
  DatabaseUnavailable,
  type Execute,
  Store,
  type Transaction,
} from './store';

const POOL_SIZE = 10;
const DEADLOCK = '40P01';
const DEADLOCK_RETRIES = 3;
const LOCKS = {
  exclusive: {
    name: 'lock',
    sql: 'select pg_advisory_xact_lock(hashtextextended($1, 0))',
  },
  try: {
    name: 'try',
    sql: 'select where not pg_try_advisory_xact_lock(hashtextextended($1, 0))',
  },
  shared: {
    name: 'share',
    sql: 'select pg_advisory_xact_lock_shared(hashtextextended($1, 0))',
  },
};

// Counts and instants are far below 2^53, so they are read as numbers.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** Anything but the server's own complaint about a statement is an outage. */
const classify = (error: unknown) =>
  error instanceof pg.DatabaseError &&
  !/^(08|25006|28|3D|53|57|58)/.test(error.code ?? '')
    ? error
    : new DatabaseUnavailable(error);

const executeOn =
  (target: pg.Pool | pg.PoolClient): Execute =>
  async ({sql, name}, values) => {
    try {
      const result = await target.query({text: sql, name, values: [...values]});
      return {rows: result.rows, changes: result.rowCount ?? 0};
    } catch (error) {
      throw classify(error);
    }
  };

function createPool(config: pg.ClientConfig) {
  const pool = new pg.Pool({...config, max: POOL_SIZE});
  // A lost connection fails its query, and the pool opens a new one.
  const ignore = () => undefined;
  return pool
    .on('error', ignore)
    .on('connect', (client) => client.on('error', ignore));
}

async function* readByCursor(
  client: pg.PoolClient,
  table: string,
  batch: number,
) {
  await client.query(
    `declare "${table}" no scroll cursor for select * from "${table}"`,
  );
  for (;;) {
    const {rows} = await client.query<object>(`fetch ${batch} from "${table}"`);
    if (rows.length === 0) return;
    yield* rows;
  }
}

export function openPostgres(connectionString: string): Database {
  const config = {
    connectionString,
    types,
    keepAlive: true,
    connectionTimeoutMillis: 12_000,
  };
  // Apart, so that writes which wait for a lock never hold up reads.
  const readers = createPool(config);
  const writers = createPool(config);
  const fanOut = openFanOut(config, readers);

  async function transact<Value>(
    job: (transaction: Transaction) => Promise<Value>,
  ) {
    const client = await writers.connect().catch((error: unknown) => {
      throw classify(error);
    });
    const execute = executeOn(client);
    const transaction: Transaction = {
      store: new Store('postgres', execute),
      lock: async (name, mode) => execute(LOCKS[mode ?? 'exclusive'], [name]),
      broadcasts: [],
    };
    let value;
    try {
      await execute({sql: 'begin isolation level read committed'}, []);
      value = await job(transaction);
      await execute({sql: 'commit'}, []);
    } catch (error) {
      await client.query('rollback').then(
        () => client.release(),
        () => client.release(true),
      );
      throw error;
    }
    client.release();
    fanOut.send(transaction.broadcasts);
    return value;
  }

  return {
    reader: new Store('postgres', executeOn(readers)),
    async write(job) {
      for (let tries = 1; ; tries++) {
        try {
          return await transact(job);
        } catch (error) {
          const deadlock =
            error instanceof pg.DatabaseError && error.code === DEADLOCK;
          if (!deadlock || tries > DEADLOCK_RETRIES) throw error;
        }
      }
    },
    async snapshot(job) {
      const client = await readers.connect();
      try {
        await client.query('begin isolation level repeatable read read only');
        await job((table, batch) => readByCursor(client, table, batch));
      } finally {
        client.release(true);
      }
    },
    listen: fanOut.listen,
    async close() {
      await writers.end();
      await fanOut.close();
      await readers.end();
    },
  };
}
