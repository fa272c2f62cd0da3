import { z } from 'zod';
import { CHAT_STATUSES } from './chat';
import { localDateSchema } from './dates';
import { EVIDENCE_KINDS } from './evidence';

export const CASE_ITEM_TYPES = ['evidence', 'recording', 'log'] as const;
export type CaseItemType = (typeof CASE_ITEM_TYPES)[number];

/** What a list row shows of anything that an event can link to. */
export const caseItemSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('evidence'),
    id: z.string(),
    date: localDateSchema.nullable(),
    number: z.number(),
    title: z.string(),
    kind: z.enum(EVIDENCE_KINDS),
    thumbnailUri: z.string().nullable(),
    chatStatus: z.enum(CHAT_STATUSES).nullable(),
  }),
  z.object({
    type: z.literal('recording'),
    id: z.string(),
    date: localDateSchema,
    number: z.number(),
    title: z.string(),
    durationMs: z.number(),
  }),
  z.object({ type: z.literal('log'), id: z.string(), date: localDateSchema, preview: z.string() }),
]);
export type CaseItem = z.infer<typeof caseItemSchema>;
