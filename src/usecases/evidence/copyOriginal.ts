import { MAX_FILE_SIZE_BYTES } from '../../constants/evidenceLimits';
import { detectFileType, FILE_HEADER_SIZE_BYTES } from '../../parsers/fileType';
import { PendingImport } from '../../types/evidenceImport';
import { FileStore } from '../../types/services/storage';
import { AppError } from '../../utils/errors';
import { getRecordDirectoryUri, resolveDataPath } from '../../utils/paths';

// A copy gets this name only when it is whole, which is how recovery recognizes it.
const ORIGINAL_NAME_PREFIX = 'original.';

export type FileWriter = (destinationPath: string) => Promise<void>;

export function assertImportableSize(sizeBytes: number): void {
  if (sizeBytes === 0) {
    throw new AppError('fileEmpty', 'sizeBytes is 0');
  }
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new AppError('fileTooLarge', `sizeBytes ${sizeBytes} exceeds MAX_FILE_SIZE_BYTES`);
  }
}

/** Writes the file into the record's directory and returns its `fileUri`. */
export async function copyOriginal(
  fileStore: FileStore,
  pending: PendingImport,
  writeFile: FileWriter,
): Promise<string> {
  const directoryUri = getRecordDirectoryUri('evidence', pending);
  const partialPath = resolveDataPath(fileStore, `${directoryUri}/partial`);
  await fileStore.createDirectory(resolveDataPath(fileStore, directoryUri));
  await writeFile(partialPath).catch(error => {
    throw error instanceof AppError ? error : new AppError('fileUnreadable', 'writeFile failed');
  });
  assertImportableSize(await fileStore.getFileSize(partialPath));

  // The platforms' decoders and players select the format by extension.
  const header = await fileStore.readBytes(partialPath, {
    offset: 0,
    length: FILE_HEADER_SIZE_BYTES,
  });
  const extension =
    pending.source === 'pastedText'
      ? 'txt'
      : detectFileType(header, pending.fileName ?? '').extension;
  const fileUri = `${directoryUri}/${ORIGINAL_NAME_PREFIX}${extension}`;
  await fileStore.movePath(partialPath, resolveDataPath(fileStore, fileUri));
  return fileUri;
}

/** Returns the `fileUri` from a `copyOriginal` that ran to its end, or null. */
export async function findCopiedOriginal(
  fileStore: FileStore,
  pending: PendingImport,
): Promise<string | null> {
  const directoryUri = getRecordDirectoryUri('evidence', pending);
  const directory = resolveDataPath(fileStore, directoryUri);
  const entries = (await fileStore.exists(directory))
    ? await fileStore.listDirectory(directory)
    : [];
  const original = entries.find(entry => entry.name.startsWith(ORIGINAL_NAME_PREFIX));
  return original ? `${directoryUri}/${original.name}` : null;
}
