import { z } from 'zod';
import { createJsonColumn, toColumnName, toColumnValue } from '../database/columns';
import { selectRow } from '../database/statements';
import { ambiguousDateSchema, chatChoicesSchema, ChatDetails } from '../types/chat';
import { SqlExecutor } from '../types/database';

const detailsRowSchema = chatChoicesSchema.extend({
  ambiguousDate: createJsonColumn(ambiguousDateSchema).nullable(),
  preamble: z.string(),
});

/** Returns empty details for a chat that has not been read yet. */
export function getChatDetails(executor: SqlExecutor, evidenceId: string): Promise<ChatDetails> {
  return selectRow(
    executor,
    detailsRowSchema,
    `SELECT date_order, own_sender, ambiguous_date, coalesce(preamble, '') AS preamble
     FROM evidence LEFT JOIN chats ON evidence_id = id WHERE id = ?`,
    [evidenceId],
  );
}

/** The keys of `changes` become SQL identifiers, so they must not be user input. */
export async function saveChatDetails(
  executor: SqlExecutor,
  evidenceId: string,
  changes: Partial<ChatDetails>,
): Promise<void> {
  const columnNames = Object.keys(changes).map(toColumnName);
  await executor.execute(
    `INSERT INTO chats (evidence_id, ${columnNames.join(', ')})
     VALUES (?, ${columnNames.map(() => '?').join(', ')})
     ON CONFLICT DO UPDATE SET ${columnNames.map(name => `${name} = excluded.${name}`).join(', ')}`,
    [evidenceId, ...Object.values(changes).map(toColumnValue)],
  );
}
