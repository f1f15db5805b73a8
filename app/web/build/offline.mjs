import {readFileSync} from 'node:fs';

const source = new URL('../serviceWorker.js', import.meta.url);

/** A Vite plugin. The worker lists the build's files, so each new build is a new worker. */
export const serviceWorker = () => ({
  name: 'service-worker',
  enforce: 'post',
  generateBundle(_options, bundle) {
    const assets = Object.keys(bundle).filter((name) =>
      /^assets\/.*(?<!\.(map|gz|br))$/.test(name),
    );
    this.emitFile({
      type: 'asset',
      fileName: 'serviceWorker.js',
      source: `const ASSETS = ${JSON.stringify(assets)};\n${readFileSync(source)}`,
    });
  },
});
