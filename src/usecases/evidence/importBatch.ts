import { ErrorCode } from '../../constants/errorMessages';
import { AppDependencies } from '../../types/dependencies';
import { BatchOutcome, FileProblem } from '../../types/evidenceImport';
import { JobOptions, Progress } from '../../types/jobs';
import { PickedFile } from '../../types/services/media';
import { throwIfAborted } from '../../utils/async';
import { getErrorCode } from '../../utils/errors';
import { logError } from '../../utils/logger';
import { FileImportRequest, importEvidence } from './importEvidence';
import { releasePickedFiles } from './releasePickedFiles';

interface BatchRequest extends Omit<FileImportRequest, 'file'> {
  files: PickedFile[];
}

const PERMANENT_ERROR_CODES: ErrorCode[] = ['fileTooLarge', 'fileEmpty', 'notFound'];

export function canRetryImport({ errorCode }: FileProblem): boolean {
  return !PERMANENT_ERROR_CODES.includes(errorCode);
}

/**
 * Imports `files` one at a time, and never rejects. It releases each file except the duplicates
 * and the failures that can be retried, which the caller must import again or release.
 */
export async function importBatch(
  dependencies: AppDependencies,
  { files, ...request }: BatchRequest,
  { signal, onProgress }: JobOptions = {},
): Promise<BatchOutcome> {
  const outcome: BatchOutcome = { addedIds: [], duplicates: [], failures: [], warnings: [] };

  async function importFile(file: PickedFile, fileIndex: number): Promise<void> {
    throwIfAborted(signal);
    const reportProgress = ({ completed, total }: Progress): void =>
      onProgress?.({ completed: fileIndex + completed / total, total: files.length });
    reportProgress({ completed: 0, total: 1 });

    const { status, item, warningCode } = await importEvidence(
      dependencies,
      { ...request, file },
      { signal, onProgress: reportProgress },
    );
    if (status === 'duplicate') {
      outcome.duplicates.push({ file, existingId: item.id });
      return;
    }
    outcome.addedIds.push(item.id);
    if (warningCode !== null) {
      outcome.warnings.push({ file, errorCode: warningCode });
    }
    await releasePickedFiles(dependencies, [file]);
  }

  async function recordFailure(file: PickedFile, error: unknown): Promise<void> {
    logError('importEvidence', error);
    const failure = { file, errorCode: getErrorCode(error) };
    outcome.failures.push(failure);
    if (!canRetryImport(failure)) {
      await releasePickedFiles(dependencies, [file]);
    }
  }

  for (const [fileIndex, file] of files.entries()) {
    await importFile(file, fileIndex).catch(error => recordFailure(file, error));
  }
  return outcome;
}
