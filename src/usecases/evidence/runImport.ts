import { v4 as createUuid } from 'uuid';
import { getCase } from '../../repositories/caseRepository';
import { getEvidence } from '../../repositories/evidenceRepository';
import { insertPendingImport } from '../../repositories/pendingImportRepository';
import { AppDependencies } from '../../types/dependencies';
import { ImportRequest, ImportResult, PendingImport } from '../../types/evidenceImport';
import { JobOptions } from '../../types/jobs';
import { throwIfAborted } from '../../utils/async';
import { getErrorCode } from '../../utils/errors';
import { logError } from '../../utils/logger';
import { indexChatExport } from '../chat/indexChatExport';
import { assertFreeSpace } from '../files/assertFreeSpace';
import { commitImport } from './commitImport';
import { assertImportableSize, copyOriginal, FileWriter } from './copyOriginal';
import { deleteImportFiles, discardImport } from './discardImport';

interface ImportInput extends ImportRequest, Pick<PendingImport, 'source' | 'fileName'> {
  cameraUri?: string;
  /** Null when the source does not report its size. */
  sizeBytes: number | null;
  writeFile: FileWriter;
}

/**
 * A failure leaves neither an item nor a file. A camera photo has no other copy, so it stays
 * pending: the next launch imports it unless its temporary file has been released.
 */
async function storeFile(
  dependencies: AppDependencies,
  input: ImportInput,
  options: JobOptions,
): Promise<ImportResult> {
  const { clock, database, fileStore } = dependencies;
  const { caseId, source, fileName, sizeBytes, allowDuplicate } = input;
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
    throwIfAborted(options.signal);
    return await commitImport(dependencies, { pending, fileUri }, { ...options, allowDuplicate });
  } catch (error) {
    try {
      // The check precedes the cleanup, which frees the space that the partial file took.
      if (['unexpected', 'fileUnreadable'].includes(getErrorCode(error))) {
        await assertFreeSpace(fileStore, sizeBytes ?? 0);
      }
    } finally {
      const cleanUpImport = source === 'camera' ? deleteImportFiles : discardImport;
      await cleanUpImport(dependencies, pending).catch(cause => logError('cleanUpImport', cause));
    }
    throw error;
  }
}

/** A failure does not fail the import: the chat stays `pending` and resumes when it is opened. */
async function indexChat(
  dependencies: AppDependencies,
  result: ImportResult,
  options: JobOptions,
): Promise<ImportResult> {
  const evidenceId = result.item.id;
  try {
    const chatStatus = await indexChatExport(dependencies, { evidenceId }, options);
    return {
      ...result,
      item: await getEvidence(dependencies.database, evidenceId),
      warningCode: chatStatus === 'ambiguousDateOrder' ? 'chatDateOrderNeeded' : null,
    };
  } catch (error) {
    logError('indexChatExport', error);
    return result;
  }
}

/** The steps that every source shares. Progress covers the indexing of text. */
export async function runImport(
  dependencies: AppDependencies,
  input: ImportInput,
  options: JobOptions = {},
): Promise<ImportResult> {
  // Rejects with notFound, so that a batch copies nothing more once its case is deleted.
  await getCase(dependencies.database, input.caseId);
  if (input.sizeBytes !== null) {
    assertImportableSize(input.sizeBytes);
  }
  await assertFreeSpace(dependencies.fileStore, input.sizeBytes ?? 0);

  const result = await storeFile(dependencies, input, options);
  return result.status === 'added' && result.item.chatStatus === 'pending'
    ? indexChat(dependencies, result, options)
    : result;
}
