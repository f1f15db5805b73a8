import {setTimeout} from 'node:timers/promises';
import pg from 'pg';
import {configure} from './postgres-link';
import type {Broadcast, BroadcastListener} from './store';

const CHANNEL = 'hrms_live';
/** Sent in place of broadcasts that could not be. */
const LOST = 'lost';
// A notification holds less than 8,000 bytes, and a broadcast about 180.
const PER_NOTIFICATION = 40;
const RECONNECT_MS = 500;
const PROBE_PAUSE_MS = 2000;
const PROBE_TIMEOUT_MS = 10_000;
// Longer than the node takes to notice the same silence, so that two never lead.
const SILENT_NODE_MS = 20_000;

// A session that holds the lock already keeps it.
const TRY_TO_LEAD = `select pg_try_advisory_lock(hashtextextended('leader', 0)) as leads`;

const notify = (target: pg.Pool | pg.Client, payload: string) =>
  target.query('select pg_notify($1, $2)', [CHANNEL, payload]);

function hear(listener: BroadcastListener, payload = '[]') {
  if (payload === LOST) return listener.interrupted();
  for (const broadcast of JSON.parse(payload) as Broadcast[])
    listener.deliver(broadcast);
}

/**
 * Carries broadcasts between nodes. They are sent after the commit and in
 * batches, because NOTIFY inside a transaction makes commits take turns.
 * The node whose listening connection holds a lock is the leader.
 */
export function openFanOut(config: pg.ClientConfig, pool: pg.Pool) {
  const outbox: Broadcast[] = [];
  let sending: Promise<void> | undefined;
  let client: pg.Client | undefined;
  let closed = false;
  let leads = false;
  let lostSome = false;

  async function flush() {
    do {
      const payload = JSON.stringify(outbox.splice(0, PER_NOTIFICATION));
      await notify(pool, payload).catch(() => {
        outbox.length = 0;
        lostSome = true;
      });
    } while (outbox.length > 0);
    sending = undefined;
  }

  /** A link that only listens would never notice that it has gone silent. */
  async function probeUntilLost(connection: pg.Client): Promise<never> {
    for (;;) {
      const {rows} = await connection.query<{leads: boolean}>(
        leads ? 'select true as leads' : TRY_TO_LEAD,
      );
      leads = rows[0]?.leads ?? false;
      if (lostSome) {
        await notify(connection, LOST);
        lostSome = false;
      }
      await setTimeout(PROBE_PAUSE_MS, undefined, {ref: false});
    }
  }

  async function stayConnected(
    listener: BroadcastListener,
    onError?: (error: unknown) => void,
  ) {
    let down = false;
    while (!closed) {
      const connection = new pg.Client({
        ...config,
        query_timeout: PROBE_TIMEOUT_MS,
      });
      client = connection;
      const broken = new Promise((_, reject) => connection.on('error', reject));
      connection.on('notification', ({payload}) => hear(listener, payload));
      const serve = async () => {
        await connection.connect();
        await configure(connection, {idle_session_timeout: SILENT_NODE_MS});
        await connection.query(`listen ${CHANNEL}`);
        if (down) listener.interrupted();
        down = false;
        await probeUntilLost(connection);
      };
      await Promise.race([serve(), broken]).catch((error: unknown) => {
        if (!down && !closed) onError?.(error);
      });
      down = true;
      leads = false;
      await connection.end();
      await setTimeout(RECONNECT_MS, undefined, {ref: false});
    }
  }

  return {
    send(broadcasts: Broadcast[]) {
      for (const broadcast of broadcasts) outbox.push(broadcast);
      if (outbox.length > 0) sending ??= flush();
    },
    listen: (...args: Parameters<typeof stayConnected>) =>
      void stayConnected(...args),
    leads: () => leads,
    async close() {
      closed = true;
      await sending;
      await client?.end();
    },
  };
}
