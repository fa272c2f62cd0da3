import { z } from 'zod';
import { localDateSchema, timestampSchema } from './dates';

export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

export const logEntrySchema = z.object({
  id: z.string(),
  caseId: z.string(),
  date: localDateSchema,
  mood: z.literal(MOODS).nullable(),
  body: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type LogEntry = z.infer<typeof logEntrySchema>;
export type LogEntryFields = Pick<LogEntry, 'date' | 'mood' | 'body'>;

/** What a list row shows of an entry. `preview` is the start of its body. */
export const logEntrySummarySchema = logEntrySchema
  .pick({ id: true, date: true, mood: true })
  .extend({ preview: z.string() });
export type LogEntrySummary = z.infer<typeof logEntrySummarySchema>;
