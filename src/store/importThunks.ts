import { nanoid } from '@reduxjs/toolkit';
import { AppDependencies } from '../types/dependencies';
import { ImportTarget } from '../types/evidenceImport';
import { Progress } from '../types/jobs';
import { PickedFile } from '../types/services/media';
import { canRetryImport, importBatch } from '../usecases/evidence/importBatch';
import { releasePickedFiles } from '../usecases/evidence/releasePickedFiles';
import { assertFreeSpace } from '../usecases/files/assertFreeSpace';
import { getErrorCode, getUserMessage } from '../utils/errors';
import { logError } from '../utils/logger';
import { invalidateStoredData } from './api';
import { AppThunk } from './createStore';
import {
  addBatch,
  addBatchOutcome,
  addPendingLinks,
  clearIncomingFiles,
  DuplicateAnswer,
  ImportBatch,
  recordDuplicateAnswer,
  removeBatch,
  setPermissionError,
  updateBatch,
} from './importSlice';
import { showToast } from './toastSlice';

export type PickerSource = 'library' | 'camera' | 'documents';

// A refresh refetches every mounted query, which is too costly to do for each file.
const LIST_REFRESH_INTERVAL_MS = 2000;
const CAMERA_PHOTO_SIZE_BYTES = 30_000_000;

function getJobName(batchId: string): string {
  return `import:${batchId}`;
}

function runBatch(
  batchId: string,
  request: { files: PickedFile[]; allowDuplicate?: boolean },
): AppThunk {
  return async (dispatch, getState, dependencies) => {
    const { clock, jobRunner } = dependencies;
    const { caseId, isCameraPhoto } = getState().import.batches[batchId];
    let refreshedAt = clock.now();

    function reportProgress(progress: Progress): void {
      dispatch(updateBatch({ batchId, progress }));
      if (clock.now() - refreshedAt >= LIST_REFRESH_INTERVAL_MS) {
        refreshedAt = clock.now();
        dispatch(invalidateStoredData());
      }
    }

    const outcome = await jobRunner.runJob(getJobName(batchId), signal =>
      importBatch(
        dependencies,
        { ...request, caseId, isCameraPhoto },
        { signal, onProgress: reportProgress },
      ),
    );
    dispatch(invalidateStoredData());
    dispatch(addBatchOutcome({ batchId, ...outcome }));
  };
}

/** ImportHost asks about duplicates and shows the result. */
function importPickedFiles({
  files,
  isCameraPhoto = false,
  ...target
}: ImportTarget & { files: PickedFile[]; isCameraPhoto?: boolean }): AppThunk {
  return async dispatch => {
    if (files.length > 0) {
      const id = nanoid();
      dispatch(addBatch({ ...target, id, isCameraPhoto, fileCount: files.length }));
      await dispatch(runBatch(id, { files }));
    }
  };
}

async function openPicker(
  { fileStore, pickers }: AppDependencies,
  source: PickerSource,
): Promise<PickedFile[]> {
  switch (source) {
    case 'library':
      return pickers.pickMedia();
    case 'documents':
      return pickers.pickDocuments({ allowMultiple: true });
    case 'camera':
      // The photo will have no other copy, so it must not be taken unless it can be kept.
      await assertFreeSpace(fileStore, CAMERA_PHOTO_SIZE_BYTES);
      return pickers.takePhoto();
  }
}

/** A thunk, because the app can lock and unmount every screen while the picker is open. */
export function pickAndImportFiles(source: PickerSource, target: ImportTarget): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    try {
      const files = await openPicker(dependencies, source);
      await dispatch(importPickedFiles({ ...target, files, isCameraPhoto: source === 'camera' }));
    } catch (error) {
      logError('pickAndImportFiles', error);
      const code = getErrorCode(error);
      dispatch(
        code === 'cameraDenied' || code === 'libraryDenied'
          ? setPermissionError(code)
          : showToast({ tone: 'error', message: getUserMessage(error) }),
      );
    }
  };
}

export function stopBatch(batchId: string): AppThunk {
  return (_dispatch, _getState, { jobRunner }) => jobRunner.abortJobs(getJobName(batchId));
}

/** Runs `work` only if `batch` is still current, so that a double tap acts once. */
function continueBatch(batch: ImportBatch, work: AppThunk): AppThunk {
  return async (dispatch, getState) => {
    if (getState().import.batches[batch.id] === batch) {
      await dispatch(work);
    }
  };
}

export function answerDuplicates(batch: ImportBatch, answer: DuplicateAnswer): AppThunk {
  return continueBatch(batch, async (dispatch, getState, dependencies) => {
    dispatch(recordDuplicateAnswer({ batchId: batch.id, ...answer }));
    const { duplicates, confirmedFiles, progress } = getState().import.batches[batch.id];
    if (!answer.shouldAdd) {
      const skipped = batch.duplicates.slice(0, batch.duplicates.length - duplicates.length);
      await releasePickedFiles(
        dependencies,
        skipped.map(({ file }) => file),
      );
    }
    if (progress !== null) {
      await dispatch(runBatch(batch.id, { files: confirmedFiles, allowDuplicate: true }));
    }
  });
}

export function retryBatch(batch: ImportBatch): AppThunk {
  return continueBatch(batch, async dispatch => {
    const files = batch.failures.filter(canRetryImport).map(({ file }) => file);
    const failures = batch.failures.filter(failure => !canRetryImport(failure));
    dispatch(
      updateBatch({ batchId: batch.id, failures, progress: { completed: 0, total: files.length } }),
    );
    await dispatch(runBatch(batch.id, { files }));
  });
}

export function closeBatch(batch: ImportBatch): AppThunk {
  return continueBatch(batch, async (dispatch, _getState, dependencies) => {
    const { caseId, linkingRouteKey, addedIds, skippedIds, duplicates, failures } = batch;
    dispatch(
      addPendingLinks({ caseId, linkingRouteKey, evidenceIds: [...addedIds, ...skippedIds] }),
    );
    dispatch(removeBatch(batch.id));
    await releasePickedFiles(
      dependencies,
      [...duplicates, ...failures].map(({ file }) => file),
    );
  });
}

/** A null `caseId` discards the files. */
export function resolveIncomingFiles(caseId: string | null): AppThunk {
  return (dispatch, getState, dependencies) => {
    const files = getState().import.incomingFiles;
    dispatch(clearIncomingFiles());
    return caseId === null
      ? releasePickedFiles(dependencies, files)
      : dispatch(importPickedFiles({ caseId, files }));
  };
}
