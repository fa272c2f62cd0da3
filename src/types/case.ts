import { z } from 'zod';
import { LocalDate, DatePrecision, localDateSchema, timestampSchema } from './dates';
import { MonthCount } from './paging';

export const caseSchema = z.object({
  id: z.string(),
  title: z.string(),
  otherPartyLabel: z.string().nullable(),
  jurisdictionNote: z.string().nullable(),
  marriageDate: localDateSchema.nullable(),
  separationDate: localDateSchema.nullable(),
  lawyerQuestions: z.string().nullable(),
  notes: z.string().nullable(),
  createdAt: timestampSchema,
  /** Time of the last change to the case or to anything inside it. */
  updatedAt: timestampSchema,
});
export type Case = z.infer<typeof caseSchema>;
export type CaseFields = Omit<Case, 'id' | 'createdAt' | 'updatedAt'>;

export interface CaseCounts {
  eventCount: number;
  evidenceCount: number;
  recordingCount: number;
  logEntryCount: number;
  reportCount: number;
}

export interface CaseSummary extends Case, CaseCounts {
  /** Event counts of consecutive months, ending with the current month. */
  eventsByMonth: MonthCount[];
  nextEvent: { title: string; date: LocalDate; datePrecision: DatePrecision } | null;
}

export const CASE_SECTIONS = ['timeline', 'evidence', 'recordings', 'log', 'reports'] as const;
export type CaseSection = (typeof CASE_SECTIONS)[number];
