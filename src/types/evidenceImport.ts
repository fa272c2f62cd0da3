import { z } from 'zod';
import { ErrorCode } from '../constants/errorMessages';
import { timestampSchema } from './dates';
import { EvidenceDetails, EvidenceItem } from './evidence';
import { PickedFile } from './services/media';

export interface ImportRequest {
  caseId: string;
  /** Replaces the suggested values. */
  details?: Partial<EvidenceDetails>;
  /** Adds the file even when the case has one with the same SHA-256. */
  allowDuplicate?: boolean;
}

export interface ImportResult {
  status: 'added' | 'duplicate';
  /** For `duplicate`, the existing item. Nothing was added. */
  item: EvidenceItem;
  /** Why a file that was added cannot be shown in full. */
  warningCode: ErrorCode | null;
}

/** What the next launch needs in order to finish an import that a kill interrupted. */
export const pendingImportSchema = z.object({
  /** Becomes the id of the evidence item. */
  id: z.string(),
  caseId: z.string(),
  source: z.enum(['file', 'camera', 'pastedText']),
  /** The path of the camera's temporary file, which is the only copy of the photo. */
  cameraUri: z.string().nullable(),
  fileName: z.string().nullable(),
  startedAt: timestampSchema,
  /** The number of recoveries that were killed too. */
  recoveryCount: z.number(),
});
export type PendingImport = z.infer<typeof pendingImportSchema> & {
  details: Partial<EvidenceDetails>;
};

export interface ImportTarget {
  caseId: string;
  /** The key of the route whose form links the added items. */
  linkingRouteKey?: string;
}

export interface DuplicateFile {
  file: PickedFile;
  existingId: string;
}

export interface FileProblem {
  file: PickedFile;
  errorCode: ErrorCode;
}

export interface BatchOutcome {
  addedIds: string[];
  duplicates: DuplicateFile[];
  /** Files that were not added. Those that Stop left out have the code `aborted`. */
  failures: FileProblem[];
  /** Files that were added but cannot be shown in full. */
  warnings: FileProblem[];
}
