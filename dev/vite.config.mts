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
      include: [
        '@cantoo/pdf-lib',
        '@exodus/bytes/encoding.js',
        '@hookform/resolvers/zod',
        '@react-native-vector-icons/material-design-icons/static',
        '@react-navigation/bottom-tabs',
        '@react-navigation/native',
        '@react-navigation/native-stack',
        '@reduxjs/toolkit',
        '@reduxjs/toolkit/query',
        '@reduxjs/toolkit/query/react',
        '@shopify/flash-list',
        'date-fns',
        'exifreader',
        'html-entities',
        'magic-bytes.js',
        'react-hook-form',
        'react-native-actions-sheet',
        'react-native-gesture-handler',
        'react-native-gesture-handler/ReanimatedSwipeable',
        'react-native-keyboard-controller',
        'react-native-reanimated',
        'react-native-safe-area-context',
        'react-native-svg',
        'react-native-worklets',
        'react-native-zoom-toolkit',
        'react-redux',
        'sanitize-filename',
        'uuid',
        'zod',
      ],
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
