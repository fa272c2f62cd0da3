import { z } from 'zod';
import { segmentsColumn } from '../database/markedText';
import { selectRows } from '../database/statements';
import { buildTextMatch, parseSearchTerms } from '../database/textMatch';
import { chatMessageSchema, ChatSearchRequest } from '../types/chat';
import { SqlExecutor } from '../types/database';

const hitSchema = chatMessageSchema
  .pick({ messageIndex: true, sentAt: true, sender: true })
  .extend({ excerptSegments: segmentsColumn });
export type ChatHit = z.infer<typeof hitSchema>;

const SELECT_ROW_IDS = 'SELECT row_id FROM chat_messages WHERE evidence_id = ?';

/**
 * Returns the matching messages of one chat, newest first. Messages are stored in order, so the
 * row ids of the first and the last one let SQLite skip the matches in other chats. The unary `+`
 * makes a scan use that range too, instead of sorting the rows of the `evidence_id` index.
 */
export function searchChat(
  executor: SqlExecutor,
  { evidenceId, text, limit }: ChatSearchRequest,
): Promise<ChatHit[]> {
  const match = buildTextMatch('chat_messages', parseSearchTerms(text));
  return selectRows(
    executor,
    hitSchema,
    `SELECT message_index, sent_at, sender, ${match.excerpt} AS excerpt_segments
     FROM ${match.source}
     WHERE +evidence_id = ?
       AND ${match.rowId} >= (${SELECT_ROW_IDS} ORDER BY message_index LIMIT 1)
       AND ${match.rowId} <= (${SELECT_ROW_IDS} ORDER BY message_index DESC LIMIT 1)
     ORDER BY ${match.rowId} DESC LIMIT ?`,
    [...match.parameters, evidenceId, evidenceId, evidenceId, limit],
  );
}
