import { z } from 'zod';
import { booleanColumn } from '../database/columns';
import { selectNumber, selectRow, selectRows } from '../database/statements';
import { ChatMessage, chatMessageSchema, ChatSummary, chatSummarySchema } from '../types/chat';
import { SqlExecutor } from '../types/database';
import { LocalDate } from '../types/dates';
import { PageRange } from '../types/paging';

const MAX_LISTED_SENDER_COUNT = 100;
const messageRowSchema = chatMessageSchema.extend({ startsDay: booleanColumn });

/** Inserts all of `messages` or none. Messages that are already stored are skipped. */
export async function insertChatMessages(
  executor: SqlExecutor,
  evidenceId: string,
  messages: ChatMessage[],
): Promise<void> {
  await executor.execute(
    `INSERT INTO chat_messages
       (evidence_id, message_index, sent_at, sender, prefix, text, starts_day, attachment_entry_name)
     SELECT ?, value ->> 'messageIndex', value ->> 'sentAt', value ->> 'sender', value ->> 'prefix',
       value ->> 'text', value ->> 'startsDay', value ->> 'attachmentEntryName'
     FROM json_each(?) WHERE true ON CONFLICT DO NOTHING`,
    [evidenceId, JSON.stringify(messages)],
  );
}

/** Indices have no gaps, so the highest one gives the count without a scan. */
export function countChatMessages(executor: SqlExecutor, evidenceId: string): Promise<number> {
  return selectNumber(
    executor,
    'SELECT coalesce(max(message_index) + 1, 0) FROM chat_messages WHERE evidence_id = ?',
    [evidenceId],
  );
}

/** For a chat whose status is `parsed`. Rejects with `notFound` when it has no messages. */
export function getChatSummary(executor: SqlExecutor, evidenceId: string): Promise<ChatSummary> {
  return selectRow(
    executor,
    chatSummarySchema,
    `SELECT message_index + 1 AS message_count, sent_at AS last_message_at,
       (SELECT sent_at FROM chat_messages WHERE evidence_id = ? AND message_index = 0)
         AS first_message_at
     FROM chat_messages WHERE evidence_id = ? ORDER BY message_index DESC LIMIT 1`,
    [evidenceId, evidenceId],
  );
}

/** Returns the messages at `messageIndices`, once each and in the file's order. */
export function listChatMessagesByIndex(
  executor: SqlExecutor,
  evidenceId: string,
  messageIndices: number[],
): Promise<ChatMessage[]> {
  return selectRows(
    executor,
    messageRowSchema,
    `SELECT * FROM chat_messages
     WHERE evidence_id = ? AND message_index IN (SELECT value FROM json_each(?))
     ORDER BY message_index`,
    [evidenceId, JSON.stringify(messageIndices)],
  );
}

/** `range` counts message indices, and may reach past either end of the chat. */
export function listChatMessages(
  executor: SqlExecutor,
  evidenceId: string,
  { offset, limit }: PageRange,
): Promise<ChatMessage[]> {
  return selectRows(
    executor,
    messageRowSchema,
    `SELECT * FROM chat_messages
     WHERE evidence_id = ? AND message_index >= ? AND message_index < ? ORDER BY message_index`,
    [evidenceId, offset, offset + limit],
  );
}

/** Returns the index of the first message on or after `date`, or else that of the last day's. */
export function findMessageIndexByDate(
  executor: SqlExecutor,
  evidenceId: string,
  date: LocalDate,
): Promise<number> {
  const days = 'chat_messages WHERE evidence_id = ? AND starts_day = 1';
  return selectNumber(
    executor,
    `SELECT coalesce(
       (SELECT message_index FROM ${days} AND sent_at >= ? ORDER BY sent_at LIMIT 1),
       (SELECT message_index FROM ${days} ORDER BY sent_at DESC LIMIT 1))`,
    [evidenceId, date, evidenceId],
  );
}

/** The sender with the most messages comes first. */
export function listChatSenders(executor: SqlExecutor, evidenceId: string): Promise<string[]> {
  return selectRows(
    executor,
    z.object({ sender: z.string() }).transform(row => row.sender),
    `SELECT sender FROM chat_messages WHERE evidence_id = ? AND sender IS NOT NULL
     GROUP BY sender ORDER BY count(*) DESC, sender LIMIT ?`,
    [evidenceId, MAX_LISTED_SENDER_COUNT],
  );
}

/** Returns the indices of the messages that any event cites. */
export function listTimelineMessageIndices(
  executor: SqlExecutor,
  evidenceId: string,
): Promise<number[]> {
  return selectRows(
    executor,
    z.object({ messageIndex: z.number() }).transform(row => row.messageIndex),
    'SELECT DISTINCT message_index FROM event_messages WHERE evidence_id = ?',
    [evidenceId],
  );
}

export async function deleteChatMessages(executor: SqlExecutor, evidenceId: string): Promise<void> {
  await executor.execute('DELETE FROM chat_messages WHERE evidence_id = ?', [evidenceId]);
}
