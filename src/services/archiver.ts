import {
  cancel,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  unzipWithPassword,
  zip,
  zipWithPassword,
} from 'react-native-zip-archive';
import { Archiver } from '../types/services/archive';
import { createTaskQueue, throwIfAborted } from '../utils/async';

interface OperationOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/**
 * The library's own `signal` option rejects while native code is still writing, which would let
 * files appear after the caller's cleanup. This waits for the operation to stop.
 */
async function runOperation(
  { signal, onProgress }: OperationOptions,
  operation: () => Promise<unknown>,
): Promise<void> {
  throwIfAborted(signal);
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  signal?.addEventListener('abort', cancel);
  try {
    await operation();
  } finally {
    signal?.removeEventListener('abort', cancel);
    subscription.remove();
    throwIfAborted(signal);
  }
}

export function createArchiver(): Archiver {
  // The library has one cancellation flag and one progress event for all operations.
  const enqueueTask = createTaskQueue();
  const enqueueOperation: typeof runOperation = (options, operation) =>
    enqueueTask(() => runOperation(options, operation));

  return {
    createArchive({ sourceDirectory, archivePath, password, ...options }) {
      // iOS can be cancelled only when the source is an array. Media does not compress further.
      const sources = [sourceDirectory];
      return enqueueOperation(options, () =>
        password
          ? zipWithPassword(sources, archivePath, password, 'AES-256', NO_COMPRESSION)
          : zip(sources, archivePath, NO_COMPRESSION),
      );
    },

    async listEntries(archivePath) {
      const entries = await enqueueTask(() => listContents(archivePath));
      return entries.map(({ path, isDirectory, size }) => ({
        name: path,
        isDirectory,
        sizeBytes: size,
      }));
    },

    async extractArchive({ archivePath, outputDirectory, entryNames, password, ...options }) {
      // The library rejects an empty selection.
      if (entryNames?.length === 0) {
        return;
      }
      await enqueueOperation(options, () =>
        password
          ? unzipWithPassword(archivePath, outputDirectory, password, { entries: entryNames })
          : unzip(archivePath, outputDirectory, { entries: entryNames }),
      );
    },
  };
}
