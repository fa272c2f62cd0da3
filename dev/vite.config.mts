import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createPrintPlugin } from './server/printPlugin.mts';
import { createSqliteAssetsPlugin } from './server/sqliteAssetsPlugin.mts';
import { createWorkletsPlugin } from './server/workletsPlugin.mts';

// The UI libraries ship their own web builds as `.web.js` files.
const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig(({ mode }) => {
  const define = { global: 'globalThis', __DEV__: String(mode === 'development') };
  return {
    root: fileURLToPath(new URL('.', import.meta.url)),
    cacheDir: '../build/vite',
    plugins: [createWorkletsPlugin(), react(), createPrintPlugin(), createSqliteAssetsPlugin()],
    define,
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: {
      // It locates its WebAssembly file and its own worker relative to its module URL.
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        moduleTypes: { '.js': 'jsx' },
        plugins: [createWorkletsPlugin()],
        resolve: { extensions },
        transform: { define },
      },
    },
    build: {
      outDir: '../build/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
    },
    worker: { format: 'es' },
    server: {
      host: '127.0.0.1',
      // The browser keeps the app's data by origin, so another port would look like data loss.
      strictPort: true,
      // SQLite's OPFS backend needs SharedArrayBuffer, which needs cross-origin isolation.
      headers: {
        'Cross-Origin-Embedder-Policy': 'require-corp',
        'Cross-Origin-Opener-Policy': 'same-origin',
      },
    },
  };
});
