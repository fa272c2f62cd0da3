import { AppServices } from '../../types/dependencies';
import { throwIfAborted } from '../../utils/async';
import { AppError } from '../../utils/errors';
import { assertFreeSpace } from '../files/assertFreeSpace';
import { createTemporaryDirectory } from '../files/createTemporaryDirectory';

export interface ExtractedEntry {
  path: string;
  sizeBytes: number;
  /** The temporary directory that holds `path`. The caller deletes it. */
  outputDirectory: string;
}

export async function extractChatEntry(
  { archiver, fileStore }: AppServices,
  { archivePath, entryName }: { archivePath: string; entryName: string },
  signal?: AbortSignal,
): Promise<ExtractedEntry> {
  const outputDirectory = await createTemporaryDirectory(fileStore);
  const path = `${outputDirectory}/${entryName}`;
  try {
    await archiver.extractArchive({
      archivePath,
      outputDirectory,
      entryNames: [entryName],
      signal,
    });
    return { path, sizeBytes: await fileStore.getFileSize(path), outputDirectory };
  } catch {
    // Free space is read first, because deleting the partial output would hide a full disk.
    await assertFreeSpace(fileStore, 0).finally(() => fileStore.deletePath(outputDirectory));
    throwIfAborted(signal);
    throw new AppError('chatEntryUnreadable', 'extractArchive failed for entryName');
  }
}
