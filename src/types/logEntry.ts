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
