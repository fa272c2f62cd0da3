import { z } from 'zod';
import { booleanColumn, createJsonColumn } from '../database/columns';
import { runBulkDeletion } from '../database/searchIndexErasure';
import { insertRow, selectRow, selectRows, updateRow } from '../database/statements';
import { SqlExecutor } from '../types/database';
import { EvidenceItem, evidenceItemSchema } from '../types/evidence';

export const evidenceRowSchema = evidenceItemSchema.extend({
  tags: createJsonColumn(evidenceItemSchema.shape.tags),
  hasUnsupportedEncoding: booleanColumn,
});

const tagRowSchema = z.object({ tag: z.string() }).transform(row => row.tag);

export function insertEvidence(executor: SqlExecutor, item: EvidenceItem): Promise<void> {
  return insertRow(executor, 'evidence', item);
}

export function getEvidence(executor: SqlExecutor, evidenceId: string): Promise<EvidenceItem> {
  return selectRow(executor, evidenceRowSchema, 'SELECT * FROM evidence WHERE id = ?', [
    evidenceId,
  ]);
}

/** Returns the items in the order of their numbers. Unknown ids are skipped. */
export function listEvidenceByIds(
  executor: SqlExecutor,
  evidenceIds: string[],
): Promise<EvidenceItem[]> {
  return selectRows(
    executor,
    evidenceRowSchema,
    'SELECT * FROM evidence WHERE id IN (SELECT value FROM json_each(?)) ORDER BY number',
    [JSON.stringify(evidenceIds)],
  );
}

/** Returns the earliest item of the case with this content. */
export async function findEvidenceByHash(
  executor: SqlExecutor,
  caseId: string,
  sha256: string,
): Promise<EvidenceItem | undefined> {
  const [item] = await selectRows(
    executor,
    evidenceRowSchema,
    'SELECT * FROM evidence WHERE case_id = ? AND sha256 = ? ORDER BY number LIMIT 1',
    [caseId, sha256],
  );
  return item;
}

export function updateEvidence(
  executor: SqlExecutor,
  evidenceId: string,
  changes: Partial<EvidenceItem>,
): Promise<void> {
  return updateRow(executor, 'evidence', evidenceId, changes);
}

/** Chat messages and event links are removed by cascade. */
export function deleteEvidenceRows(transaction: SqlExecutor, evidenceIds: string[]): Promise<void> {
  const parameters = [JSON.stringify(evidenceIds)];
  return runBulkDeletion(transaction, ['evidence'], async () => {
    // All passages go first, so that their search index is merged once and not for each item.
    await transaction.execute(
      'DELETE FROM evidence_passages WHERE evidence_id IN (SELECT value FROM json_each(?))',
      parameters,
    );
    await transaction.execute(
      'DELETE FROM evidence WHERE id IN (SELECT value FROM json_each(?))',
      parameters,
    );
  });
}

/** Returns the case's tags, most used first. */
export function listTags(executor: SqlExecutor, caseId: string): Promise<string[]> {
  return selectRows(
    executor,
    tagRowSchema,
    'SELECT tag FROM evidence_tags WHERE case_id = ? GROUP BY tag ORDER BY count(*) DESC, tag',
    [caseId],
  );
}
