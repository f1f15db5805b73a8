// Builds the server and the browser app into dist/, or into the folder given.
import {readFileSync, readdirSync, rmSync} from 'node:fs';
import {basename, join, resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {build} from 'esbuild';
import {root, run} from './run.mjs';

const {values} = parseArgs({
  options: {out: {type: 'string'}, 'server-only': {type: 'boolean'}},
});
const outdir = resolve(values.out ?? join(root, 'dist'));
const {dependencies} = JSON.parse(
  readFileSync(join(root, 'package.json'), 'utf8'),
);
const server = join(root, 'server/src');
const workers = readdirSync(server, {recursive: true}).filter((file) =>
  file.endsWith('.worker.ts'),
);

if (!values.out) rmSync(outdir, {recursive: true, force: true});
const common = {
  outdir,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // What is installed with the package stays outside. Libraries of hundreds of
  // files go inside, since each thread would hold 10 MB more for them otherwise.
  external: Object.keys(dependencies),
  // V8 keeps the text of a script. Names stay, and lines stay short, for stack traces.
  minifyWhitespace: true,
  lineLimit: 200,
  logLevel: 'warning',
};
await build({
  ...common,
  entryPoints: {hrms: join(server, 'cli/main.ts')},
  // What a command or a database does not need is then never loaded.
  splitting: true,
});
await build({
  ...common,
  // No plugin shares a thread's zod, so it needs only the parts in use.
  external: common.external.filter((name) => name !== 'zod'),
  entryPoints: workers.map((file) => ({
    in: join(server, file),
    out: basename(file, '.ts'),
  })),
});
if (!values['server-only']) {
  run(`npm run --silent build:web -w app -- --outDir "${join(outdir, 'web')}"`);
}
