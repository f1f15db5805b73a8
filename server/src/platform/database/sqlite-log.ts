import {fsync} from 'node:fs';
import {promisify} from 'node:util';
import type {Database} from 'better-sqlite3';
import type {Log, SharedFile} from './store';
import {takeTurns} from './turns';

// In pages. A checkpoint writes a busy page once, so rarer ones write less.
const FULL = 8000;
// After this, the database's own file holds everything.
const IDLE_MS = 1000;

/** `idle` is a connection that never writes. */
export function logOf(
  {descriptor, turns}: SharedFile,
  writer: Database,
  idle: Database,
): Log {
  writer.pragma(`wal_autocheckpoint = ${FULL}`);
  const run = (mode: 'noop' | 'passive') =>
    idle.pragma(`wal_checkpoint(${mode})`) as [
      {log: number; checkpointed: number},
    ];
  let seen = {log: 0, since: 0};
  return {
    stopCheckpoints: () => void writer.pragma('wal_autocheckpoint = 0'),
    needsCheckpoint() {
      const [{log, checkpointed}] = run('noop');
      const time = performance.now();
      const rested = log === seen.log && time - seen.since >= IDLE_MS;
      // A snapshot can keep a checkpoint from finishing, so the wait starts again.
      if (rested || log !== seen.log) seen = {log, since: time};
      return checkpointed < log && (log >= FULL || rested);
    },
    // SQLite syncs the file only in a pass that catches up, for which writes must
    // wait. So most of its copying and syncing is done first, while they go on.
    async checkpoint() {
      for (let pass = 0; pass < 2; pass++) {
        run('passive');
        await promisify(fsync)(descriptor);
      }
      await takeTurns(turns)(() => run('passive'));
    },
  };
}
