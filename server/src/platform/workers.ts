import {once} from 'node:events';
import {basename} from 'node:path';
import {Worker} from 'node:worker_threads';
import {Semaphore} from 'es-toolkit';
import {Refusal} from './refusal';

const HEAP_MB = 768;
const TIME_LIMIT_MS = 90_000;
const AT_ONCE = 2;
const MAX_WAITING = 8;

const turns = new Semaphore(AT_ONCE);
let admitted = 0;

/** The build puts each `x.worker.ts` beside the command; tests run the source. */
function start(source: URL) {
  const resourceLimits = {maxOldGenerationSizeMb: HEAP_MB};
  if (!import.meta.url.endsWith('.ts')) {
    const built = `${basename(source.pathname, '.ts')}.js`;
    return new Worker(new URL(built, import.meta.url), {resourceLimits});
  }
  return new Worker(
    `import('tsx/esm/api').then((tsx) => tsx.register() && import(${JSON.stringify(source)}))`,
    {eval: true, execArgv: [], resourceLimits},
  );
}

const ranOutOfRoom = (error: unknown) =>
  error instanceof Error &&
  'code' in error &&
  (error.code === 'ERR_WORKER_OUT_OF_MEMORY' || error.code === 'ABORT_ERR');

export interface Thread {
  send(message: unknown): void;
  /** Sends a message, and gives the one that the worker sends back. */
  ask<Reply>(message: unknown): Promise<Reply>;
}

async function run<Value>(
  source: URL,
  job: (thread: Thread) => Promise<Value>,
) {
  const worker = start(source);
  const signal = AbortSignal.timeout(TIME_LIMIT_MS);
  // Listening from the start keeps an early failure from going unhandled.
  const answer = once(worker, 'message', {signal});
  answer.catch(() => undefined);
  const send = (message: unknown) => worker.postMessage(message);
  try {
    return await job({
      send,
      async ask<Reply>(message: unknown) {
        send(message);
        return (await answer)[0] as Reply;
      },
    });
  } catch (error) {
    throw ranOutOfRoom(error) ? new Refusal(413, 'sheet_too_complex') : error;
  } finally {
    await worker.terminate();
  }
}

/**
 * Lends a job a thread with capped memory and time, which answers once. The
 * thread ends with the job, and so gives its memory back.
 */
export async function withWorker<Value>(
  source: URL,
  job: (thread: Thread) => Promise<Value>,
) {
  if (admitted >= AT_ONCE + MAX_WAITING) throw new Refusal(429, 'sheets_busy');
  admitted++;
  await turns.acquire();
  try {
    return await run(source, job);
  } finally {
    turns.release();
    admitted--;
  }
}
