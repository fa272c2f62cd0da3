import { z } from 'zod';

export interface PageRange {
  offset: number;
  limit: number;
}

export type SortOrder = 'oldestFirst' | 'newestFirst';

/** `month` is `YYYY-MM`. */
export const monthCountSchema = z.object({ month: z.string(), rowCount: z.number() });
export type MonthCount = z.infer<typeof monthCountSchema>;
