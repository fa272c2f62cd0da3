import { createSlice, PayloadAction } from '@reduxjs/toolkit';
import { BatchOutcome, ImportTarget } from '../types/evidenceImport';
import { Progress } from '../types/jobs';
import { PickedFile } from '../types/services/media';

/** One pick of one or more files, from its start until the user has seen its result. */
export interface ImportBatch extends ImportTarget, BatchOutcome {
  id: string;
  fileCount: number;
  isCameraPhoto: boolean;
  /** Null while the batch waits for the user. */
  progress: Progress | null;
  /** Duplicates to add again once `duplicates` holds no more unanswered ones. */
  confirmedFiles: PickedFile[];
  /** For each skipped duplicate, the id of the existing item. */
  skippedIds: string[];
}

export type PermissionErrorCode = 'cameraDenied' | 'libraryDenied';

interface ImportState {
  batches: Record<string, ImportBatch>;
  /** Files from "Open in Daybinder" that wait for the choice of a case. */
  incomingFiles: PickedFile[];
  permissionError: PermissionErrorCode | null;
  /** Evidence ids that a form has yet to link, by the key of its route. */
  pendingLinks: Partial<Record<string, string[]>>;
}

type NewBatch = ImportTarget & Pick<ImportBatch, 'id' | 'fileCount' | 'isCameraPhoto'>;
type BatchAction<Payload> = PayloadAction<Payload & { batchId: string }>;

export interface DuplicateAnswer {
  shouldAdd: boolean;
  appliesToAll: boolean;
}

const initialState: ImportState = {
  batches: {},
  incomingFiles: [],
  permissionError: null,
  pendingLinks: {},
};

export const importSlice = createSlice({
  name: 'import',
  initialState,
  reducers: {
    addBatch(state, { payload }: PayloadAction<NewBatch>) {
      state.batches[payload.id] = {
        ...payload,
        progress: { completed: 0, total: payload.fileCount },
        addedIds: [],
        duplicates: [],
        failures: [],
        warnings: [],
        confirmedFiles: [],
        skippedIds: [],
      };
    },
    updateBatch(state, { payload: { batchId, ...changes } }: BatchAction<Partial<ImportBatch>>) {
      Object.assign(state.batches[batchId], changes);
    },
    addBatchOutcome(state, { payload }: BatchAction<BatchOutcome>) {
      const batch = state.batches[payload.batchId];
      batch.progress = null;
      batch.confirmedFiles = [];
      batch.addedIds = batch.addedIds.concat(payload.addedIds);
      batch.duplicates = payload.duplicates;
      batch.failures = batch.failures.concat(payload.failures);
      batch.warnings = batch.warnings.concat(payload.warnings);
    },
    recordDuplicateAnswer(state, { payload }: BatchAction<DuplicateAnswer>) {
      const batch = state.batches[payload.batchId];
      const answered = batch.duplicates.splice(0, payload.appliesToAll ? Infinity : 1);
      for (const { file, existingId } of answered) {
        if (payload.shouldAdd) {
          batch.confirmedFiles.push(file);
        } else {
          batch.skippedIds.push(existingId);
        }
      }
      if (batch.duplicates.length === 0 && batch.confirmedFiles.length > 0) {
        batch.progress = { completed: 0, total: batch.confirmedFiles.length };
      }
    },
    removeBatch(state, { payload: batchId }: PayloadAction<string>) {
      delete state.batches[batchId];
    },
    addIncomingFiles(state, { payload: files }: PayloadAction<PickedFile[]>) {
      state.incomingFiles = state.incomingFiles.concat(files);
    },
    clearIncomingFiles(state) {
      state.incomingFiles = [];
    },
    setPermissionError(state, { payload }: PayloadAction<PermissionErrorCode | null>) {
      state.permissionError = payload;
    },
    addPendingLinks(state, { payload }: PayloadAction<ImportTarget & { evidenceIds: string[] }>) {
      const { linkingRouteKey: key, evidenceIds } = payload;
      if (key !== undefined) {
        state.pendingLinks[key] = [...(state.pendingLinks[key] ?? []), ...evidenceIds];
      }
    },
    clearPendingLinks(state, { payload: routeKey }: PayloadAction<string>) {
      delete state.pendingLinks[routeKey];
    },
  },
  selectors: {
    selectIsImporting: (state, caseId: string): boolean =>
      Object.values(state.batches).some(
        batch => batch.caseId === caseId && batch.progress !== null,
      ),
    selectWaitingBatch: (state): ImportBatch | undefined =>
      Object.values(state.batches).find(batch => batch.progress === null),
  },
});

export const {
  addBatch,
  updateBatch,
  addBatchOutcome,
  recordDuplicateAnswer,
  removeBatch,
  addIncomingFiles,
  clearIncomingFiles,
  setPermissionError,
  addPendingLinks,
  clearPendingLinks,
} = importSlice.actions;
export const { selectIsImporting, selectWaitingBatch } = importSlice.selectors;
