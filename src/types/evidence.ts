import { z } from 'zod';
import { CHAT_STATUSES } from './chat';
import { localDateSchema, timestampSchema } from './dates';

export const EVIDENCE_KINDS = ['image', 'video', 'pdf', 'audio', 'text', 'file'] as const;
export type EvidenceKind = (typeof EVIDENCE_KINDS)[number];

export const evidenceItemSchema = z.object({
  id: z.string(),
  caseId: z.string(),
  /** Unique within the case, permanent and never reused. Shown as `E-1`. */
  number: z.number(),
  kind: z.enum(EVIDENCE_KINDS),
  title: z.string(),
  /** The unmodified file, relative to the data directory. Pasted text is stored as UTF-8. */
  fileUri: z.string(),
  /** The name before the import. Null for pasted text and camera photos. */
  fileName: z.string().nullable(),
  mimeType: z.string(),
  sizeBytes: z.number(),
  sha256: z.string(),
  originalDate: localDateSchema.nullable(),
  originalDateSource: z.enum(['exif', 'fileName', 'camera', 'user']).nullable(),
  sourceNote: z.string().nullable(),
  tags: z.array(z.string()),
  thumbnailUri: z.string().nullable(),
  /** Upright JPEG copy without metadata. Null unless the item is a decodable image. */
  reportImageUri: z.string().nullable(),
  reportImageWidth: z.number().nullable(),
  reportImageHeight: z.number().nullable(),
  /** The opening characters of a text item. The body is stored as passages. */
  textPreview: z.string().nullable(),
  /** True when a text file is neither UTF-8 nor UTF-16 with a byte order mark. */
  hasUnsupportedEncoding: z.boolean(),
  /** Null unless the file is a chat export. */
  chatStatus: z.enum(CHAT_STATUSES).nullable(),
  importedAt: timestampSchema,
});
export type EvidenceItem = z.infer<typeof evidenceItemSchema>;

/** The fields that the user can edit. */
export type EvidenceDetails = Pick<EvidenceItem, 'title' | 'originalDate' | 'sourceNote' | 'tags'>;

export type EvidenceSort = 'addedNewest' | 'addedOldest' | 'originalNewest' | 'originalOldest';

/** An item must match every condition that is set. */
export interface EvidenceFilter {
  kind?: EvidenceKind;
  tag?: string;
  isNotOnTimeline?: boolean;
  hasNoDate?: boolean;
}

export interface EvidenceQuery extends EvidenceFilter {
  caseId: string;
  /** Defaults to `addedOldest`, the order of the numbers. */
  sort?: EvidenceSort;
}

export type FileIntegrity = 'unchanged' | 'changed' | 'missing';

export interface EvidenceSelection {
  caseId: string;
  evidenceIds: string[];
}
