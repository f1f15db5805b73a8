import {once} from 'node:events';
import type {Worker} from 'node:worker_threads';
import {Semaphore} from 'es-toolkit';
import {Refusal, busy} from '../refusal';
import {startThread} from './start';

const HEAP_MB = 768;
const TIME_LIMIT_MS = 90_000;
const IDLE_MS = 20_000;
const AT_ONCE = 2;
const MAX_WAITING = 8;

const turns = new Semaphore(AT_ONCE);
let admitted = 0;

const ranOutOfRoom = (error: unknown) =>
  error instanceof Error &&
  'code' in error &&
  (error.code === 'ERR_WORKER_OUT_OF_MEMORY' || error.code === 'ABORT_ERR');

interface Thread {
  send(message: unknown): void;
  /** Sends a message, and gives the one that the worker sends back. */
  ask<Reply>(message: unknown): Promise<Reply>;
}

/** One idle thread of each kind, since a preview is soon followed by another. */
const idle = new Map<string, {worker: Worker; timer: NodeJS.Timeout}>();

function take(source: URL) {
  const waiting = idle.get(source.href);
  idle.delete(source.href);
  clearTimeout(waiting?.timer);
  // A thread that has ended meanwhile has no id.
  if (waiting && waiting.worker.threadId !== -1) return waiting.worker;
  const resourceLimits = {maxOldGenerationSizeMb: HEAP_MB};
  return startThread(source, {resourceLimits}).on('error', () => undefined);
}

function rest(source: URL, worker: Worker) {
  if (idle.has(source.href)) return void worker.terminate();
  const timer = setTimeout(() => {
    idle.delete(source.href);
    void worker.terminate();
  }, IDLE_MS);
  idle.set(source.href, {worker, timer: timer.unref()});
  worker.unref();
}

async function run<Value>(
  source: URL,
  job: (thread: Thread) => Promise<Value>,
) {
  const worker = take(source);
  worker.ref();
  const signal = AbortSignal.timeout(TIME_LIMIT_MS);
  // Listening from the start keeps an early failure from going unhandled.
  const answer = once(worker, 'message', {signal});
  answer.catch(() => undefined);
  const send = (message: unknown) => worker.postMessage(message);
  try {
    const value = await job({
      send,
      async ask<Reply>(message: unknown) {
        send(message);
        return (await answer)[0] as Reply;
      },
    });
    rest(source, worker);
    return value;
  } catch (error) {
    await worker.terminate();
    throw ranOutOfRoom(error) ? new Refusal(413, 'sheet_too_complex') : error;
  }
}

/** Lends a job a thread with capped memory and time, to `ask` exactly once. */
export async function withWorker<Value>(
  source: URL,
  job: (thread: Thread) => Promise<Value>,
) {
  if (admitted >= AT_ONCE + MAX_WAITING) throw busy('sheets_busy');
  admitted++;
  await turns.acquire();
  try {
    return await run(source, job);
  } finally {
    turns.release();
    admitted--;
  }
}
