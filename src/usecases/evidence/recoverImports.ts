import {
  incrementRecoveryCount,
  isCaseDeleted,
  listPendingImports,
} from '../../repositories/pendingImportRepository';
import { AppDependencies } from '../../types/dependencies';
import { PendingImport } from '../../types/evidenceImport';
import { getErrorCode } from '../../utils/errors';
import { assertFreeSpace } from '../files/assertFreeSpace';
import { commitImport } from './commitImport';
import { copyOriginal, findCopiedOriginal } from './copyOriginal';
import { deleteImportFiles, discardImport } from './discardImport';

/** Resolves null when the system has removed the camera's temporary file. */
async function copyCameraPhoto(
  dependencies: AppDependencies,
  pending: PendingImport,
): Promise<string | null> {
  const { fileStore, pickers } = dependencies;
  if (pending.cameraUri === null) {
    return null;
  }
  const photo = { uri: pending.cameraUri, fileName: null, sizeBytes: null };
  await deleteImportFiles(dependencies, pending);
  try {
    return await copyOriginal(fileStore, pending, path => pickers.copyPickedFile(photo, path));
  } catch (error) {
    if (['fileUnreadable', 'fileEmpty'].includes(getErrorCode(error))) {
      return null;
    }
    throw error;
  }
}

async function recoverImport(dependencies: AppDependencies, pending: PendingImport): Promise<void> {
  const { database, fileStore } = dependencies;
  const copiedUri = await findCopiedOriginal(fileStore, pending);
  const hasSource = copiedUri !== null || pending.cameraUri !== null;
  if (!hasSource || (await isCaseDeleted(database, pending.caseId))) {
    return discardImport(dependencies, pending);
  }

  await assertFreeSpace(fileStore, 0);
  const fileUri = copiedUri ?? (await copyCameraPhoto(dependencies, pending));
  if (fileUri === null) {
    return discardImport(dependencies, pending);
  }
  await incrementRecoveryCount(database, pending.id);
  await commitImport(dependencies, { pending, fileUri });
}

/**
 * Finishes the import that a kill interrupted: a whole copy or a camera photo becomes evidence,
 * and a partial copy is removed. After a rejection, the import stays pending for the next launch.
 */
export async function recoverImports(dependencies: AppDependencies): Promise<void> {
  for (const pending of await listPendingImports(dependencies.database)) {
    await recoverImport(dependencies, pending);
  }
}
