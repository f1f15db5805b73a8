import {fsync} from 'node:fs';
import {promisify} from 'node:util';
import type {Database} from 'better-sqlite3';
import type {Log, SharedFile} from './store';
import {takeTurns} from './turns';

// In pages. A checkpoint writes a busy page once, so rarer ones write less.
const FULL = 8000;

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
  return {
    stopCheckpoints: () => void writer.pragma('wal_autocheckpoint = 0'),
    isFull() {
      const [{log, checkpointed}] = run('noop');
      return log >= FULL && checkpointed < log;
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
