import {basename} from 'node:path';

const isBuilt = !import.meta.url.endsWith('.ts');

/** The build puts each `x.worker.ts` beside the command. Tests and the demo run the source. */
export const threadFile = (source: URL) =>
  isBuilt
    ? new URL(`${basename(source.pathname, '.ts')}.js`, import.meta.url)
    : source;

/** A thread needs no setting, and none of what the operator preloads. */
export const threadOptions = () =>
  isBuilt
    ? {env: {}, execArgv: []}
    : {
        execArgv: [
          '--import',
          new URL('../../../../scripts/load-typescript.mjs', import.meta.url)
            .href,
        ],
      };
