import { z } from 'zod';
import { localDateSchema, timestampSchema } from './dates';
import { EVENT_CATEGORIES } from './event';

export const REPORT_SECTIONS = ['timeline', 'evidence', 'recordings', 'log'] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

export const EVIDENCE_SCOPES = ['all', 'cited', 'chosen'] as const;
export type EvidenceScope = (typeof EVIDENCE_SCOPES)[number];

export const reportOptionsSchema = z.object({
  /** Both bounds are inclusive. Null means unbounded. */
  rangeStart: localDateSchema.nullable(),
  rangeEnd: localDateSchema.nullable(),
  sections: z.array(z.enum(REPORT_SECTIONS)),
  /** Empty means every category. */
  categories: z.array(z.enum(EVENT_CATEGORIES)),
  embedImages: z.boolean(),
  attachDocuments: z.boolean(),
  evidenceScope: z.enum(EVIDENCE_SCOPES),
  /** Ignored unless `evidenceScope` is `chosen`. */
  chosenEvidenceIds: z.array(z.string()),
});
export type ReportOptions = z.infer<typeof reportOptionsSchema>;

export interface ReportRequest {
  caseId: string;
  options: ReportOptions;
}

const EXHIBIT_FAILURES = [
  'passwordProtected',
  'damaged',
  'tooLarge',
  'undecodable',
  'unprintable',
] as const;
export type ExhibitFailure = (typeof EXHIBIT_FAILURES)[number];

/** An index row as it was printed. The item may have been renamed or deleted since. */
const listedItemSchema = z.object({ id: z.string(), number: z.number(), title: z.string() });
export type ListedItem = z.infer<typeof listedItemSchema>;

const failedExhibitSchema = listedItemSchema.extend({ reason: z.enum(EXHIBIT_FAILURES) });
export type FailedExhibit = z.infer<typeof failedExhibitSchema>;

const reportVolumeSchema = z.object({
  /** Relative to the data directory. */
  fileUri: z.string(),
  firstPageNumber: z.number(),
  pageCount: z.number(),
  sizeBytes: z.number(),
});
export type ReportVolume = z.infer<typeof reportVolumeSchema>;

/** The arrays are empty and the totals are 0 unless `status` is `ready`. */
export const reportSchema = z.object({
  id: z.string(),
  caseId: z.string(),
  options: reportOptionsSchema,
  status: z.enum(['generating', 'ready', 'failed']),
  volumes: z.array(reportVolumeSchema),
  pageCount: z.number(),
  sizeBytes: z.number(),
  listedEvidence: z.array(listedItemSchema),
  listedRecordings: z.array(listedItemSchema),
  failedExhibits: z.array(failedExhibitSchema),
  createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;
export type ReportSummary = Omit<Report, 'listedEvidence' | 'listedRecordings'>;

/** What each section would hold if it were included. */
export const reportCountsSchema = z.object({
  timeline: z.number(),
  evidence: z.number(),
  recordings: z.number(),
  log: z.number(),
  images: z.number(),
  documents: z.number(),
});
export type ReportCounts = z.infer<typeof reportCountsSchema>;

export type ReportStage = 'exhibits' | 'headers' | 'layout' | 'numbering' | 'assembly';

export interface ReportProgress {
  stage: ReportStage;
  /** Of the whole generation. It never decreases. */
  percent: number;
}
