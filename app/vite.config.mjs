import {constants} from 'node:zlib';
import {defineConfig} from 'vite';
import {compression, defineAlgorithm} from 'vite-plugin-compression2';
import {sourceAliases} from './aliases.js';
import {serviceWorker} from './web/build/offline.mjs';
import {inlineIcons} from './web/build/icons.mjs';
import {leanStyledComponents} from './web/build/styled.mjs';
import {recentZones} from './web/build/zones.mjs';

const endings = ['.tsx', '.ts', '.mjs', '.js', '.json'];
const extensions = [...endings.map((ending) => `.web${ending}`), ...endings];

const brotli = defineAlgorithm('brotliCompress', {
  params: {[constants.BROTLI_PARAM_QUALITY]: 10},
});

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  base: '/app/',
  logLevel: 'warn',
  define: {global: 'globalThis', __DEV__: mode !== 'production'},
  plugins: [
    inlineIcons(),
    leanStyledComponents(),
    recentZones(),
    serviceWorker(),
    // The server sends these as they are.
    compression({algorithms: ['gzip', brotli], logLevel: 'silent'}),
  ],
  resolve: {
    extensions,
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      // One copy of moment: its locales and moment-timezone ask for this build.
      {find: /^moment$/, replacement: 'moment/moment.js'},
      ...Object.entries(sourceAliases).map(([find, replacement]) => ({
        find,
        replacement,
      })),
    ],
  },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 2500,
    rolldownOptions: {
      // React Native libraries ship JSX in `.js` files.
      moduleTypes: {'.js': 'jsx'},
      // The libraries' own warnings are not ours to fix.
      onLog(level, log, report) {
        if (!log.id?.includes('node_modules')) report(level, log);
      },
    },
  },
}));
