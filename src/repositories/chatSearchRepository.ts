import { z } from 'zod';
import { buildExcerptSql, buildMatchExpression, segmentsColumn } from '../database/fullTextSearch';
import { selectRows } from '../database/statements';
import { chatMessageSchema, ChatSearchRequest } from '../types/chat';
import { SqlExecutor } from '../types/database';
import { TextSegment } from '../types/search';
import { truncateText } from '../utils/truncateText';

const hitMessageSchema = chatMessageSchema.pick({ messageIndex: true, sentAt: true, sender: true });
const hitSchema = hitMessageSchema.extend({ excerptSegments: segmentsColumn });
export type ChatHit = z.infer<typeof hitSchema>;

// Thai, Lao, Burmese, Khmer, Chinese and Japanese have no spaces at which the index could split
// words, and the index omits symbols and emoji.
const UNINDEXED_TEXT_PATTERN = /[\u0e00-\u109f\u1780-\u17ff\u2600-\u9fff\ud800-\udbff]/;
const LEADING_CONTEXT_LENGTH = 15;
const TRAILING_CONTEXT_LENGTH = 150;

function buildExcerptSegments(text: string, substring: string): TextSegment[] {
  const matchIndex = text.indexOf(substring);
  const leadingText = Array.from(text.slice(0, matchIndex)).slice(-LEADING_CONTEXT_LENGTH).join('');
  const trailingText = text.slice(matchIndex + substring.length);
  return [
    { text: leadingText.length < matchIndex ? `…${leadingText}` : leadingText, isMatch: false },
    { text: substring, isMatch: true },
    { text: truncateText(trailingText, TRAILING_CONTEXT_LENGTH), isMatch: false },
  ];
}

function searchBySubstring(executor: SqlExecutor, request: ChatSearchRequest): Promise<ChatHit[]> {
  const substring = request.text.trim();
  return selectRows(
    executor,
    hitMessageSchema.extend({ text: z.string() }).transform(({ text, ...message }) => ({
      ...message,
      excerptSegments: buildExcerptSegments(text, substring),
    })),
    `SELECT message_index, sent_at, sender, text FROM chat_messages
     WHERE evidence_id = ? AND instr(text, ?) ORDER BY message_index DESC LIMIT ?`,
    [request.evidenceId, substring, request.limit],
  );
}

function searchByWords(executor: SqlExecutor, request: ChatSearchRequest): Promise<ChatHit[]> {
  return selectRows(
    executor,
    hitSchema,
    `SELECT message_index, sent_at, sender,
       ${buildExcerptSql('chat_messages_search', 0)} AS excerpt_segments
     FROM chat_messages_search(?) CROSS JOIN chat_messages ON row_id = chat_messages_search.rowid
     WHERE evidence_id = ? ORDER BY chat_messages_search.rowid DESC LIMIT ?`,
    [buildMatchExpression(request.text), request.evidenceId, request.limit],
  );
}

/** Returns the matching messages of one chat, newest first. */
export function searchChat(executor: SqlExecutor, request: ChatSearchRequest): Promise<ChatHit[]> {
  return UNINDEXED_TEXT_PATTERN.test(request.text)
    ? searchBySubstring(executor, request)
    : searchByWords(executor, request);
}
