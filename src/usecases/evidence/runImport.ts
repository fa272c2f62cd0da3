import { v4 as createUuid } from 'uuid';
import { insertPendingImport } from '../../repositories/pendingImportRepository';
import { AppDependencies } from '../../types/dependencies';
import { ImportRequest, ImportResult, PendingImport } from '../../types/evidenceImport';
import { throwIfAborted } from '../../utils/async';
import { getErrorCode } from '../../utils/errors';
import { logError } from '../../utils/logger';
import { assertFreeSpace } from '../files/assertFreeSpace';
import { commitImport } from './commitImport';
import { assertImportableSize, copyOriginal, FileWriter } from './copyOriginal';
import { discardImport } from './discardImport';

interface ImportInput extends ImportRequest, Pick<PendingImport, 'source' | 'fileName'> {
  cameraUri?: string;
  /** Null when the source does not report its size. */
  sizeBytes: number | null;
  writeFile: FileWriter;
}

export interface ImportOptions {
  signal?: AbortSignal;
}

/** The steps that every source shares. A failure leaves neither a row nor a file. */
export async function runImport(
  dependencies: AppDependencies,
  input: ImportInput,
  { signal }: ImportOptions = {},
): Promise<ImportResult> {
  const { clock, database, fileStore } = dependencies;
  const { caseId, source, fileName, sizeBytes, allowDuplicate } = input;
  if (sizeBytes !== null) {
    assertImportableSize(sizeBytes);
  }
  await assertFreeSpace(fileStore, sizeBytes ?? 0);

  const pending: PendingImport = {
    id: createUuid(),
    caseId,
    source,
    fileName,
    cameraUri: input.cameraUri ?? null,
    details: input.details ?? {},
    startedAt: clock.now(),
    recoveryCount: 0,
  };
  await insertPendingImport(database, pending);
  try {
    const fileUri = await copyOriginal(fileStore, pending, input.writeFile);
    throwIfAborted(signal);
    return await commitImport(dependencies, { pending, fileUri }, { allowDuplicate, signal });
  } catch (error) {
    try {
      // The check precedes the cleanup, which frees the space that the partial file took.
      if (['unexpected', 'fileUnreadable'].includes(getErrorCode(error))) {
        await assertFreeSpace(fileStore, sizeBytes ?? 0);
      }
    } finally {
      await discardImport(dependencies, pending).catch(cause => logError('discardImport', cause));
    }
    throw error;
  }
}
