import { EncryptedBackup } from '../../types/backup';
import { AppServices } from '../../types/dependencies';
import { FileStore } from '../../types/services/storage';
import { AppError } from '../../utils/errors';
import { sumSizeBytes } from '../../utils/sizes';
import { parseBackupHeaders } from './backupHeader';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** A truncated ZIP file has lost its central directory, but still starts with its first entry. */
async function hasZipSignature(fileStore: FileStore, path: string): Promise<boolean> {
  const bytes = await fileStore.readBytes(path, { offset: 0, length: ZIP_SIGNATURE.length });
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

function escapesDirectory(entryName: string): boolean {
  return /^([/\\]|[a-z]:)/i.test(entryName) || entryName.split(/[/\\]/).includes('..');
}

/** Validates all that can be read without the passphrase. */
export async function openBackupArchive(
  { archiver, fileStore }: AppServices,
  archivePath: string,
): Promise<EncryptedBackup> {
  const entries = await archiver.listEntries(archivePath).catch(() => []);
  if (entries.length === 0 && (await hasZipSignature(fileStore, archivePath))) {
    throw new AppError('truncatedBackup', 'the central directory of archivePath is unreadable');
  }
  const entryNames = entries.map(entry => entry.name);
  if (entryNames.some(escapesDirectory)) {
    throw new AppError('unsafeBackupPath', 'an entry name resolves outside the output directory');
  }
  return {
    archivePath,
    headers: parseBackupHeaders(entryNames),
    extractedSizeBytes: sumSizeBytes(entries),
  };
}
