import { booleanColumn } from '../database/columns';
import { selectNumber, selectRow, selectRows } from '../database/statements';
import { ChatMessage, chatMessageSchema, ChatSummary, chatSummarySchema } from '../types/chat';
import { SqlExecutor } from '../types/database';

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
