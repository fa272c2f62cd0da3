import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { Plugin } from 'vite';

const FILE_NAMES = ['sqlite3.wasm', 'sqlite3-opfs-async-proxy.js'];

/** sqlite-wasm computes these files' URLs at run time, so the bundler does not emit them. */
export function createSqliteAssetsPlugin(): Plugin {
  return {
    name: 'sqlite-assets',
    async generateBundle() {
      const wasmPath = createRequire(import.meta.url).resolve(
        '@sqlite.org/sqlite-wasm/sqlite3.wasm',
      );
      for (const fileName of FILE_NAMES) {
        const source = await readFile(join(dirname(wasmPath), fileName));
        this.emitFile({ type: 'asset', fileName: `assets/${fileName}`, source });
      }
    },
  };
}
