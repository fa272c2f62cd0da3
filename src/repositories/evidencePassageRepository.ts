import { z } from 'zod';
import { selectNumber, selectRows } from '../database/statements';
import { SqlExecutor } from '../types/database';
import { JobOptions } from '../types/jobs';
import { PageRange } from '../types/paging';
import { throwIfAborted } from '../utils/async';
import { ALL_ROWS } from '../utils/paging';

const INSERT_BATCH_SIZE = 250;

const passageRowSchema = z.object({ text: z.string() }).transform(row => row.text);

export async function insertPassages(
  executor: SqlExecutor,
  evidenceId: string,
  passages: string[],
  { signal, onProgress }: JobOptions = {},
): Promise<void> {
  for (let offset = 0; offset < passages.length; offset += INSERT_BATCH_SIZE) {
    throwIfAborted(signal);
    onProgress?.({ completed: offset, total: passages.length });
    await executor.execute(
      `INSERT INTO evidence_passages (evidence_id, passage_index, text)
       SELECT ?, ? + key, value FROM json_each(?)`,
      [evidenceId, offset, JSON.stringify(passages.slice(offset, offset + INSERT_BATCH_SIZE))],
    );
  }
}

/** The passages of a text item, concatenated in order, are its text. */
export function listPassages(
  executor: SqlExecutor,
  evidenceId: string,
  { offset, limit }: PageRange = ALL_ROWS,
): Promise<string[]> {
  return selectRows(
    executor,
    passageRowSchema,
    `SELECT text FROM evidence_passages WHERE evidence_id = ? AND passage_index >= ?
     ORDER BY passage_index LIMIT ?`,
    [evidenceId, offset, limit],
  );
}

export function countPassages(executor: SqlExecutor, evidenceId: string): Promise<number> {
  return selectNumber(executor, 'SELECT count(*) FROM evidence_passages WHERE evidence_id = ?', [
    evidenceId,
  ]);
}
