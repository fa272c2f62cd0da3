import { ExportedArchive } from '../../types/backup';
import { AppServices } from '../../types/dependencies';
import { createTemporaryDirectory } from '../files/createTemporaryDirectory';
import { StepOptions } from './progress';
import { throwIfAbortedOrFull } from './staging';

/** The staged copies and the ZIP file exist at the same time. */
export const EXPORT_SPACE_FACTOR = 2;

interface ArchiveRequest {
  sourceDirectory: string;
  fileName: string;
  password?: string;
}

/** A failure leaves no partial file. */
export async function createExportedArchive(
  { archiver, fileStore }: AppServices,
  { sourceDirectory, fileName, password }: ArchiveRequest,
  options: StepOptions,
): Promise<ExportedArchive> {
  const path = `${await createTemporaryDirectory(fileStore)}/${fileName}`;
  try {
    await archiver.createArchive({ sourceDirectory, archivePath: path, password, ...options });
    return { path, fileName, sizeBytes: await fileStore.getFileSize(path) };
  } catch (error) {
    await throwIfAbortedOrFull(fileStore, options.signal).finally(() => fileStore.deletePath(path));
    throw error;
  }
}

/** The file stays until the next launch: the sheet closes before the receiving app has read it. */
export function shareArchive(
  { shareSheet }: AppServices,
  { path }: ExportedArchive,
): Promise<void> {
  return shareSheet.openSheet({ paths: [path], mimeType: 'application/zip' });
}
