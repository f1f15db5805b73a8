import {limitAsync, noop, once} from 'es-toolkit';
import {Refusal, busy} from '../refusal';
import {threadFile, threadOptions} from './thread-file';

const HEAP_MB = 768;
const TIME_LIMIT_MS = 90_000;
const AT_ONCE = 2;
const MAX_WAITING = 8;

const openPool = once(async () => {
  const {Piscina} = await import('piscina');
  return new Piscina({
    ...threadOptions(),
    minThreads: 0,
    maxThreads: AT_ONCE,
    // A preview is soon followed by another.
    idleTimeout: 20_000,
    // Else an idle thread is blocked, and can't collect its garbage.
    atomics: 'disabled',
    recordTiming: false,
    resourceLimits: {maxOldGenerationSizeMb: HEAP_MB},
    // Only an idle thread's end is told this way, and the next job starts another.
  }).on('error', noop);
});

// Jobs wait here and not in the pool, so that their time limit starts with their turn.
const inTurn = limitAsync(async (source: URL, input: () => unknown) => {
  const pool = await openPool();
  const signal = AbortSignal.timeout(TIME_LIMIT_MS);
  return pool.run(await input(), {filename: threadFile(source).href, signal});
}, AT_ONCE);
let admitted = 0;

const ranOutOfRoom = ({code, name}: NodeJS.ErrnoException) =>
  code === 'ERR_WORKER_OUT_OF_MEMORY' || name === 'AbortError';

/** Runs a file's default export on a thread with capped memory and time. `input` is made in its turn. */
export async function runInWorker<Job extends (input: never) => unknown>(
  source: URL,
  input: () => Promise<Parameters<Job>[0]> | Parameters<Job>[0],
): Promise<Awaited<ReturnType<Job>>> {
  if (admitted >= AT_ONCE + MAX_WAITING) throw busy('sheets_busy');
  admitted++;
  try {
    return await inTurn(source, input);
  } catch (error) {
    throw ranOutOfRoom(error as Error)
      ? new Refusal(413, 'sheet_too_complex')
      : error;
  } finally {
    admitted--;
  }
}
