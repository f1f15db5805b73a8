import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {OperatorError} from '../refusal';
import {codeOf} from './sqlite-connection';

// So that of two servers that start at once, one wins.
const WAIT_MS = 1000;

/**
 * Keeps other servers out of a data folder, and gives the way to let go. The lock is
 * the system's, on a file of its own, so it ends with the process however that ends.
 */
export function claimFolder(dataDir: string) {
  const lock = new Sqlite(join(dataDir, 'server.lock'), {timeout: WAIT_MS});
  try {
    lock.pragma('journal_mode = memory');
    lock.exec('begin exclusive');
  } catch (error) {
    lock.close();
    if (codeOf(error) !== 'SQLITE_BUSY') throw error;
    throw new OperatorError(
      `Another hrms server is using the data folder ${dataDir}, and each would miss the other's live messages: stop it, set another DATA_DIR, or use PostgreSQL for several nodes.`,
    );
  }
  return () => void lock.close();
}
