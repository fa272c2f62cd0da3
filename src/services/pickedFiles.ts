import {
  CachesDirectoryPath,
  copyFile,
  exists,
  moveFile,
  readDir,
} from '@dr.pogodin/react-native-fs';
import { keepLocalCopy } from '@react-native-documents/picker';
import { v4 as createUuid } from 'uuid';
import { PickedFile } from '../types/services/media';
import { AppError } from '../utils/errors';
import { getTemporaryDirectories } from './deviceDirectories';
import { deletePath } from './fileDeletion';
import { isInsideDirectory, toPath } from './fileUrls';

/** A picked file's `uri` is an Android content URI, or else the path of a temporary copy. */
export function isContentUri(uri: string): boolean {
  return uri.startsWith('content://');
}

/** A failed keepLocalCopy leaves its partial file in a directory whose name it does not report. */
async function deletePartialCopy(fileName: string): Promise<void> {
  for (const entry of await readDir(CachesDirectoryPath)) {
    if (await exists(`${entry.path}/${fileName}`)) {
      await deletePath(entry.path);
    }
  }
}

/** Avoids react-native-fs, which copies a content URI 1 KiB at a time. */
async function copyContentUri(uri: string, destinationPath: string): Promise<void> {
  const fileName = createUuid();
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    await deletePartialCopy(fileName);
    // copyError can hold the user's file name, so it is not passed on.
    throw copy.copyError.includes('ENOSPC')
      ? new AppError('notEnoughStorage', 'keepLocalCopy failed with ENOSPC')
      : new Error('keepLocalCopy returned status error');
  }
  const copyPath = toPath(copy.localUri);
  try {
    await moveFile(copyPath, destinationPath);
  } finally {
    await deletePath(copyPath.slice(0, copyPath.lastIndexOf('/')));
  }
}

export function copyPickedFile({ uri }: PickedFile, destinationPath: string): Promise<void> {
  // A camera photo is copied, not moved, so that an interrupted import can start again.
  return isContentUri(uri) ? copyContentUri(uri, destinationPath) : copyFile(uri, destinationPath);
}

export async function releasePickedFile({ uri }: PickedFile): Promise<void> {
  if (getTemporaryDirectories().some(directory => isInsideDirectory(uri, directory))) {
    await deletePath(uri);
  }
}
