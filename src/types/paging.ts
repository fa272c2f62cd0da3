import { z } from 'zod';

export interface PageRange {
  offset: number;
  limit: number;
}

export type SortOrder = 'oldestFirst' | 'newestFirst';

/** `month` is `YYYY-MM`, or `YYYY` for rows that are dated by year only. */
export const monthCountSchema = z.object({ month: z.string(), rowCount: z.number() });
export type MonthCount = z.infer<typeof monthCountSchema>;
