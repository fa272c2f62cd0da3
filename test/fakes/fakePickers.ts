import { statSync } from 'node:fs';
import { basename } from 'node:path';
import { PickedFile, Pickers } from '../../src/types/services/media';
import { FileStore } from '../../src/types/services/storage';

export interface FakePickers extends Pickers {
  /** What the next picker returns. */
  nextFiles: PickedFile[];
  emitIncomingFiles(files: PickedFile[]): void;
}

export function toPickedFile(path: string): PickedFile {
  const sizeBytes = statSync(path, { throwIfNoEntry: false })?.size ?? null;
  return { uri: path, fileName: basename(path), sizeBytes };
}

/** A picked file's `uri` is its path on disk. */
export function createFakePickers(fileStore: FileStore): FakePickers {
  const listeners = new Set<(files: PickedFile[]) => void>();
  const takeNextFiles = async () => pickers.nextFiles.splice(0);
  const pickers: FakePickers = {
    nextFiles: [],
    pickMedia: takeNextFiles,
    takePhoto: takeNextFiles,
    pickDocuments: takeNextFiles,
    subscribeToIncomingFiles(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitIncomingFiles: files => listeners.forEach(listener => listener(files)),
    copyPickedFile: (file, destinationPath) => fileStore.copyFile(file.uri, destinationPath),
    async releasePickedFile(file) {
      if (file.uri.startsWith(fileStore.cacheDirectory)) {
        await fileStore.deletePath(file.uri);
      }
    },
  };
  return pickers;
}
