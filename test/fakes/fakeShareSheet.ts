import { ShareSheet } from '../../src/types/services/media';
import { FileStore } from '../../src/types/services/storage';

export interface FakeShareSheet extends ShareSheet {
  sharedPaths: string[];
}

export function createFakeShareSheet({ cacheDirectory }: FileStore): FakeShareSheet {
  const sharedPaths: string[] = [];
  return {
    sharedPaths,
    async openSheet({ paths }) {
      if (!paths.every(path => path.startsWith(cacheDirectory))) {
        throw new Error("Android's share provider cannot read paths outside cacheDirectory");
      }
      sharedPaths.push(...paths);
    },
  };
}
