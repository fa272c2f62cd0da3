import {
  isCaseDeleted,
  listPendingImports,
  setRecoveryCount,
} from '../../repositories/pendingImportRepository';
import { AppDependencies } from '../../types/dependencies';
import { PendingImport } from '../../types/evidenceImport';
import { logError } from '../../utils/logger';
import { assertFreeSpace } from '../files/assertFreeSpace';
import { commitImport, CopiedImport } from './commitImport';
import { copyOriginal, findCopiedOriginal } from './copyOriginal';
import { deleteImportFiles, discardImport } from './discardImport';
import { deleteImageCopies } from './imageCopies';

/** Resolves null for another source, and when the system has removed the camera's file. */
async function copyCameraPhoto(
  dependencies: AppDependencies,
  pending: PendingImport,
): Promise<string | null> {
  const { fileStore } = dependencies;
  const { cameraUri } = pending;
  if (cameraUri === null || !(await fileStore.exists(cameraUri))) {
    return null;
  }
  const sizeBytes = await fileStore.getFileSize(cameraUri);
  if (sizeBytes === 0) {
    return null;
  }
  await deleteImportFiles(dependencies, pending);
  await assertFreeSpace(fileStore, sizeBytes);
  return copyOriginal(fileStore, pending, path => fileStore.copyFile(cameraUri, path));
}

async function commitRecoveredCopy(
  dependencies: AppDependencies,
  copiedImport: CopiedImport,
): Promise<void> {
  const { database, fileStore } = dependencies;
  const { id, recoveryCount } = copiedImport.pending;
  await deleteImageCopies(fileStore, copiedImport.fileUri);
  await setRecoveryCount(database, id, recoveryCount + 1);
  try {
    await commitImport(dependencies, copiedImport);
  } catch (error) {
    // Only a kill leaves the count raised.
    await setRecoveryCount(database, id, recoveryCount);
    throw error;
  }
}

async function recoverImport(dependencies: AppDependencies, pending: PendingImport): Promise<void> {
  const { database, fileStore } = dependencies;
  if (await isCaseDeleted(database, pending.caseId)) {
    return discardImport(dependencies, pending);
  }
  const fileUri =
    (await findCopiedOriginal(fileStore, pending)) ??
    (await copyCameraPhoto(dependencies, pending));
  if (fileUri === null) {
    return discardImport(dependencies, pending);
  }
  // After a failure the copy stays pending. It no longer needs the caches, so they can be cleared.
  await commitRecoveredCopy(dependencies, { pending, fileUri }).catch(error =>
    logError('commitRecoveredCopy', error),
  );
}

/**
 * Finishes the imports that a kill interrupted: a whole copy or a camera photo becomes evidence,
 * and a partial copy is removed. Rejects while a cache may still hold the only copy of a photo.
 */
export async function recoverImports(dependencies: AppDependencies): Promise<void> {
  for (const pending of await listPendingImports(dependencies.database)) {
    await recoverImport(dependencies, pending);
  }
}
