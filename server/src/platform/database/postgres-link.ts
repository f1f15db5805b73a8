import {HOUR_MS} from '@hrms/core';
import {noop} from 'es-toolkit';
import pg from 'pg';
import {isLoopback} from '../settings';

/** In milliseconds: how long a statement may take, and a transaction may wait for the next. */
export interface Patience {
  statement: number;
  pause: number;
}

export const PATIENCE = {
  /** A node that dies with a lock holds up the others for no longer than the pause. */
  usual: {statement: 25_000, pause: 10_000},
  /** A migration, a restore or an import. */
  huge: {statement: HOUR_MS, pause: 60_000},
  /** It holds no lock, and goes at the pace of whoever reads the export or the backup. */
  snapshot: {statement: 25_000, pause: 0},
} satisfies Record<string, Patience>;

/** The node waits a little longer than PostgreSQL, so its own time-out means silence. */
export const silenceAfter = ({statement}: Patience) => statement + 5000;

export const settingsFor = ({statement, pause}: Patience) => ({
  statement_timeout: statement,
  idle_in_transaction_session_timeout: pause,
});

// With these, PostgreSQL drops a node that has vanished within 25 seconds.
const KEEP_ALIVE = {
  tcp_keepalives_idle: 10,
  tcp_keepalives_interval: 5,
  tcp_keepalives_count: 3,
};

/** Applies those of the settings that this version of PostgreSQL has. */
export const configure = (
  client: pg.ClientBase,
  settings: Record<string, number>,
  until: 'disconnect' | 'commit' = 'disconnect',
) =>
  client.query(
    `select set_config(key, value, $2) from json_each_text($1)
      where current_setting(key, true) is not null`,
    [{...KEEP_ALIVE, ...settings}, until === 'commit'],
  );

// Counts and instants are far below 2^53, so they are read as numbers.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** Another machine is reached over verified TLS, unless the operator names an `sslmode`. */
export function linkConfig(connectionString: string): pg.ClientConfig {
  const {host} = new pg.Client(connectionString);
  const local = isLoopback(host) || host.startsWith('/');
  return {
    // What the address says wins over the rest.
    connectionString,
    ...(!local && !process.env['PGSSLMODE'] && {ssl: true}),
    types,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: 12_000,
    query_timeout: silenceAfter(PATIENCE.usual),
  };
}

export function createPool(
  config: pg.ClientConfig,
  max: number,
  patience: Patience,
) {
  const pool = new pg.Pool({
    ...config,
    max,
    onConnect: (client) => configure(client, settingsFor(patience)),
  });
  // A lost connection fails its query, and the pool opens a new one.
  return pool
    .on('error', noop)
    .on('connect', (client) => client.on('error', noop));
}
