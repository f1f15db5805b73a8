import {setTimeout} from 'node:timers/promises';
import pg from 'pg';
import type {Broadcast, BroadcastListener} from './store';

const CHANNEL = 'hrms_live';
// A notification holds less than 8,000 bytes, and a broadcast about 180.
const PER_NOTIFICATION = 40;
const RECONNECT_MS = 500;

/**
 * Carries broadcasts between nodes. They are sent after the commit and in
 * batches, because NOTIFY inside a transaction makes commits take turns.
 */
export function openFanOut(config: pg.ClientConfig, pool: pg.Pool) {
  const outbox: Broadcast[] = [];
  let sending: Promise<void> | undefined;
  let client: pg.Client | undefined;
  let closed = false;

  async function flush() {
    do {
      const payload = JSON.stringify(outbox.splice(0, PER_NOTIFICATION));
      // After an outage every listener is told that it was interrupted.
      await pool
        .query('select pg_notify($1, $2)', [CHANNEL, payload])
        .catch(() => undefined);
    } while (outbox.length > 0);
    sending = undefined;
  }

  async function stayConnected(listener: BroadcastListener) {
    for (let again = false; !closed; again = true) {
      const connection = (client = new pg.Client(config));
      const lost = new Promise((resolve) => {
        connection.on('error', resolve).on('end', () => resolve(undefined));
      });
      connection.on('notification', ({payload = '[]'}) => {
        for (const broadcast of JSON.parse(payload) as Broadcast[]) {
          listener.deliver(broadcast);
        }
      });
      try {
        await connection.connect();
        await connection.query(`listen ${CHANNEL}`);
        if (again) listener.interrupted();
        await lost;
      } catch {
        // The health check reports the outage; this loop only outlasts it.
      }
      await connection.end();
      await setTimeout(RECONNECT_MS, undefined, {ref: false});
    }
  }

  return {
    send(broadcasts: Broadcast[]) {
      for (const broadcast of broadcasts) outbox.push(broadcast);
      if (outbox.length > 0) sending ??= flush();
    },
    listen: (listener: BroadcastListener) => void stayConnected(listener),
    async close() {
      closed = true;
      await sending;
      await client?.end();
    },
  };
}
