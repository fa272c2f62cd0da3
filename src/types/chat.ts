import { z } from 'zod';
import { localDateSchema } from './dates';

export const CHAT_STATUSES = ['pending', 'ambiguousDateOrder', 'overLimit', 'parsed'] as const;
export type ChatStatus = (typeof CHAT_STATUSES)[number];

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A date as the file writes it, with its reading in each order. */
export const ambiguousDateSchema = z.object({
  text: z.string(),
  dmy: localDateSchema,
  mdy: localDateSchema,
});
export type AmbiguousDate = z.infer<typeof ambiguousDateSchema>;

export const chatMessageSchema = z.object({
  /** The zero-based position in the file. Events cite it, so it must never change. */
  messageIndex: z.number(),
  /** `YYYY-MM-DDTHH:mm`, as written in the file and without a time zone. */
  sentAt: z.string(),
  /** Null for a system notice. */
  sender: z.string().nullable(),
  /** The characters that precede `text` in the file: its timestamp and sender. */
  prefix: z.string(),
  text: z.string(),
  /** True when the previous message has another date. */
  startsDay: z.boolean(),
  /** The name of the attached file's ZIP entry. Null when the export does not contain it. */
  attachmentEntryName: z.string().nullable(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

/** What the user has told the app about a chat. Everything else can be rebuilt from its file. */
export const chatChoicesSchema = z.object({
  dateOrder: z.enum(DATE_ORDERS).nullable(),
  ownSender: z.string().nullable(),
});
export type ChatChoices = z.infer<typeof chatChoicesSchema>;

export interface ChatDetails extends ChatChoices {
  /** Null when the file's own dates decide the date order. */
  ambiguousDate: AmbiguousDate | null;
  /** The lines above the first message, such as a title. */
  preamble: string;
}

export interface ChatSearchRequest {
  evidenceId: string;
  text: string;
  limit: number;
}

export const chatSummarySchema = z.object({
  /** Includes system notices. */
  messageCount: z.number(),
  firstMessageAt: z.string(),
  lastMessageAt: z.string(),
});
export type ChatSummary = z.infer<typeof chatSummarySchema>;
