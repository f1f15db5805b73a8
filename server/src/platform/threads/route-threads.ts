import {Worker} from 'node:worker_threads';
import {MINUTE_MS, type RouteName, type RouteSpec, routes} from '@hrms/core';
import {throttle} from 'es-toolkit';
import type {Call} from '../context';
import {
  type BroadcastListener,
  DatabaseUnavailable,
  type Embedded,
  type SharedFile,
} from '../database/store';
import {FailedElsewhere} from '../http/errors';
import {type AnyHandler, Created} from '../http/handlers';
import {repeat} from '../repeat';
import {link} from './link';
import {type MainThread, type RouteThread, packCall} from './messages';
import {threadFile, threadOptions} from './thread-file';

// With V8's default, each thread would hold 40 MB more.
const YOUNG_HEAP_MB = 6;
const RUSH_LOAD = 8;
const LOG_PAUSE_MS = 100;
// More than any number of calls, so that reads go round a checkpoint.
const CHECKPOINT_LOAD = 1e6;

interface Options {
  /** The thread's file, and the routes that it has handlers for. */
  source: URL;
  known: RouteName[];
  listener: BroadcastListener;
  onError(error: unknown): void;
}

function startOne(shared: SharedFile, {source, listener}: Options) {
  const worker = new Worker(threadFile(source), {
    ...threadOptions(),
    workerData: shared,
    resourceLimits: {maxYoungGenerationSizeMb: YOUNG_HEAP_MB},
  });
  let alive = true;
  let stopping = false;
  const ended = new Promise<Error>((resolve) => {
    const end = (cause: Error) => {
      alive = false;
      if (!stopping) resolve(new DatabaseUnavailable(cause));
    };
    worker.on('error', end);
    worker.on('exit', (code) =>
      end(new Error(`A route thread ended with ${code}`)),
    );
  });
  const ask = link<RouteThread>(
    worker,
    {
      deliver(broadcasts) {
        for (const broadcast of broadcasts) listener.deliver(broadcast);
      },
    } satisfies MainThread,
    ended,
  );
  let load = 0;

  function carry<Value>(weight: number, work: Promise<Value>) {
    load += weight;
    return work.finally(() => (load -= weight));
  }

  return {
    ended,
    isAlive: () => alive,
    load: () => load,
    ready: () => ask('ready'),
    checkpoint: () => carry(CHECKPOINT_LOAD, ask('checkpoint')),
    async run(route: RouteName, call: Call, request: object) {
      const outcome = await carry(
        1,
        ask('run', packCall(route, call, request)),
      );
      if ('failure' in outcome) throw new FailedElsewhere(outcome.failure);
      return outcome.created ? new Created(outcome.json) : outcome.json;
    },
    async stop() {
      if (alive) await ask('close');
      stopping = true;
      await worker.terminate();
    },
  };
}

const isJsonRead = ({method, access, reply}: RouteSpec) =>
  method === 'GET' && access !== 'public' && reply !== 'file';

/**
 * SQLite works on the thread that asks it. So two more threads share the reads,
 * one with the busy writes and one with the checkpoints, while this one serves HTTP.
 */
export function startRouteThreads({shared, log}: Embedded, options: Options) {
  const writer = startOne(shared, options);
  const reader = startOne(shared, options);
  const leastBusy = () => (writer.load() < reader.load() ? writer : reader);

  const handlers: Partial<Record<RouteName, AnyHandler<Call>>> = {};
  for (const route of options.known) {
    const spec: RouteSpec = routes[route];
    const isWrite = spec.thread === 'writer';
    if (isWrite || isJsonRead(spec))
      handlers[route] = (call, request) =>
        (isWrite ? writer : leastBusy()).run(route, call, request);
  }

  log.stopCheckpoints();
  // On a full disk, every try fails.
  const report = throttle(options.onError, MINUTE_MS);
  const stopWatching = repeat(
    LOG_PAUSE_MS,
    async () => log.needsCheckpoint() && (await reader.checkpoint()),
    report,
  );

  return {
    /** To take the place of those that would run on this thread. */
    handlers,
    /** Gives the fault, if a thread ends before it is stopped. */
    ended: Promise.race([writer.ended, reader.ended]),
    isWhole: () => writer.isAlive() && reader.isAlive(),
    isRush: () => writer.load() >= RUSH_LOAD,
    ready: () => Promise.all([writer.ready(), reader.ready()]),
    async stop() {
      await stopWatching();
      report.cancel();
      await Promise.all([writer.stop(), reader.stop()]);
    },
  };
}
