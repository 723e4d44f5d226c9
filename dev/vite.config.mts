import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { createPdfPlugin } from './server/pdfPlugin.mts';
import { createUsagePlugin } from './server/usagePlugin.mts';
import { createWorkletsPlugin } from './server/workletsPlugin.mts';

const DEFAULT_PORT = 5173;

/** Libraries publish their react-native-web implementation as `.web.js`. The app has no such file. */
const EXTENSIONS = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Globals that Metro defines and that React Native libraries read. */
const GLOBALS = {
  __DEV__: 'true',
  global: 'globalThis',
  'process.env.JEST_WORKER_ID': 'undefined',
};

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  clearScreen: false,
  define: GLOBALS,
  plugins: [
    react(),
    // The dev server transforms dependencies once, in optimizeDeps.
    createWorkletsPlugin({ exclude: command === 'serve' ? /node_modules/ : undefined }),
    createPdfPlugin(),
    createUsagePlugin(),
  ],
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      // The dependency scan also passes uncompiled TypeScript through this plugin.
      plugins: [createWorkletsPlugin({ include: /\.js$/ })],
      resolve: { extensions: EXTENSIONS },
      transform: { define: GLOBALS },
    },
  },
  server: { host: '127.0.0.1', port: Number(process.env.PORT ?? DEFAULT_PORT) },
  // Playwright loads a build, because one file loads much faster than hundreds of modules.
  build: {
    outDir: 'build',
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { checks: { bundlerTimings: false } },
  },
}));
