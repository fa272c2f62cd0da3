import { FileStore } from '../../types/services/storage';
import { resolveDataPath } from '../../utils/paths';

/** Copies a stored file and resolves the hash of the copy, or null for an unreadable source. */
export async function stageFile(
  fileStore: FileStore,
  fileUri: string,
  stagedPath: string,
): Promise<string | null> {
  const sourcePath = resolveDataPath(fileStore, fileUri);
  try {
    await fileStore.copyFile(sourcePath, stagedPath);
  } catch (error) {
    // A failed write must fail the export. Only a source that cannot be read is left out.
    if ((await fileStore.hashFile(sourcePath).catch(() => null)) !== null) {
      throw error;
    }
    await fileStore.deletePath(stagedPath);
    return null;
  }
  return fileStore.hashFile(stagedPath);
}
