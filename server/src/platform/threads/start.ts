import {basename} from 'node:path';
import {Worker, type WorkerOptions} from 'node:worker_threads';

/** The build puts each `x.worker.ts` beside the command; tests run the source. */
export function startThread(source: URL, options: WorkerOptions) {
  if (!import.meta.url.endsWith('.ts')) {
    const built = `${basename(source.pathname, '.ts')}.js`;
    return new Worker(new URL(built, import.meta.url), options);
  }
  return new Worker(
    `import('tsx/esm/api').then((tsx) => tsx.register() && import(${JSON.stringify(source)}))`,
    {...options, eval: true, execArgv: [], env: process.env},
  );
}
