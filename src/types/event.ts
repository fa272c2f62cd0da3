import { z } from 'zod';
import { DATE_PRECISIONS, localDateSchema, localTimeSchema, timestampSchema } from './dates';
import { SortOrder } from './paging';

export const EVENT_CATEGORIES = [
  'communication',
  'finance',
  'children',
  'property',
  'incident',
  'court',
  'other',
] as const;
export type EventCategory = (typeof EVENT_CATEGORIES)[number];

export const eventLinksSchema = z.object({
  evidenceIds: z.array(z.string()),
  recordingIds: z.array(z.string()),
  logIds: z.array(z.string()),
  /** Cited chat messages. Each `evidenceId` is also listed in `evidenceIds`. */
  messageLinks: z.array(z.object({ evidenceId: z.string(), messageIndex: z.number() })),
});
export type EventLinks = z.infer<typeof eventLinksSchema>;

export const eventFieldsSchema = eventLinksSchema.extend({
  title: z.string(),
  /** The first day of the period that `datePrecision` names. */
  date: localDateSchema,
  datePrecision: z.enum(DATE_PRECISIONS),
  /** Always null unless `datePrecision` is `day`. */
  time: localTimeSchema.nullable(),
  category: z.enum(EVENT_CATEGORIES),
  description: z.string().nullable(),
  isKey: z.boolean(),
});
export type EventFields = z.infer<typeof eventFieldsSchema>;

export const timelineEventSchema = eventFieldsSchema.extend({
  id: z.string(),
  caseId: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type TimelineEvent = z.infer<typeof timelineEventSchema>;

export interface EventQuery {
  caseId: string;
  /** Empty or absent means every category. */
  categories?: EventCategory[];
  isKeyOnly?: boolean;
  sortOrder?: SortOrder;
}
