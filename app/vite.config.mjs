import {defineConfig} from 'vite';
import {sourceAliases} from './aliases.js';

const endings = ['.tsx', '.ts', '.mjs', '.js', '.json'];
const extensions = [...endings.map((ending) => `.web${ending}`), ...endings];

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  base: '/app/',
  define: {global: 'globalThis', __DEV__: mode !== 'production'},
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
