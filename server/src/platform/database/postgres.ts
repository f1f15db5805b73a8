import pg from 'pg';
import {busy} from '../refusal';
import {openFanOut} from './postgres-fan-out';
import {
  PATIENCE,
  configure,
  createPool,
  linkConfig,
  settingsFor,
  silenceAfter,
} from './postgres-link';
import {
  type Database,
  DatabaseUnavailable,
  type Execute,
  Store,
  type Transaction,
  type WriteOptions,
} from './store';

const READERS = 10;
// More than the shares let one organisation hold while its writes wait for an import.
const WRITERS = 16;
const SNAPSHOTS = 6;
const DEADLOCK = '40P01';
const LOCK_TIMED_OUT = '55P03';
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

/** Anything but the server's own complaint about a statement is an outage. */
const classify = (error: unknown) =>
  error instanceof pg.DatabaseError &&
  !/^(08|25006|25P03|28|3D|53|57|58)/.test(error.code ?? '')
    ? error
    : new DatabaseUnavailable(error);

const executeOn =
  (target: pg.Pool | pg.PoolClient, patience = PATIENCE.usual): Execute =>
  async ({sql, name}, values) => {
    const query = {
      text: sql,
      name,
      values: [...values],
      query_timeout: silenceAfter(patience),
    };
    try {
      const result = await target.query(query);
      return {rows: result.rows, changes: result.rowCount ?? 0};
    } catch (error) {
      throw classify(error);
    }
  };

const connect = (pool: pg.Pool) =>
  pool.connect().catch((error: unknown) => {
    throw classify(error);
  });

/** Ends a failed transaction. A link that may be silent is dropped, which ends it too. */
async function abandon(client: pg.PoolClient, error: unknown) {
  if (error instanceof DatabaseUnavailable) return client.release(true);
  await client.query('rollback').then(
    () => client.release(),
    () => client.release(true),
  );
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
  const config = linkConfig(connectionString);
  // Apart, so that neither writes which wait for a lock nor exports hold up reads.
  const readers = createPool(config, READERS, PATIENCE.usual);
  const writers = createPool(config, WRITERS, PATIENCE.usual);
  const snapshots = createPool(config, SNAPSHOTS, PATIENCE.snapshot);
  const fanOut = openFanOut(config, readers);

  async function transact<Value>(
    job: (transaction: Transaction) => Promise<Value>,
    {size, impatient}: WriteOptions = {},
  ) {
    const client = await connect(writers);
    const patience = size === 'huge' ? PATIENCE.huge : PATIENCE.usual;
    const execute = executeOn(client, patience);
    const transaction: Transaction = {
      store: new Store('postgres', execute),
      lock: async (name, mode) => execute(LOCKS[mode ?? 'exclusive'], [name]),
      broadcasts: [],
    };
    let value;
    try {
      await execute({sql: 'begin isolation level read committed'}, []);
      if (size === 'huge')
        await configure(client, settingsFor(patience), 'commit');
      if (impatient) await execute({sql: "set local lock_timeout = '2s'"}, []);
      value = await job(transaction);
      await execute({sql: 'commit'}, []);
    } catch (error) {
      await abandon(client, error);
      throw error;
    }
    client.release();
    fanOut.send(transaction.broadcasts);
    return value;
  }

  return {
    reader: new Store('postgres', executeOn(readers)),
    async write(job, options) {
      for (let tries = 1; ; tries++) {
        try {
          return await transact(job, options);
        } catch (error) {
          const code = error instanceof pg.DatabaseError && error.code;
          if (code === LOCK_TIMED_OUT)
            throw busy('waited_too_long', {limit: 2});
          if (code !== DEADLOCK || tries > DEADLOCK_RETRIES) throw error;
        }
      }
    },
    async snapshot(job) {
      const client = await connect(snapshots);
      const execute = executeOn(client);
      try {
        await execute(
          {sql: 'begin isolation level repeatable read read only'},
          [],
        );
        await job(
          (table, batch) => readByCursor(client, table, batch),
          new Store('postgres', execute),
        );
      } finally {
        client.release(true);
      }
    },
    listen: fanOut.listen,
    leads: fanOut.leads,
    async close() {
      await writers.end();
      await fanOut.close();
      await Promise.all([readers.end(), snapshots.end()]);
    },
  };
}
