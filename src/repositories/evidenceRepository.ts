import { booleanColumn, createJsonColumn } from '../database/columns';
import { insertRow, selectRow } from '../database/statements';
import { SqlExecutor } from '../types/database';
import { EvidenceItem, evidenceItemSchema } from '../types/evidence';

export const evidenceRowSchema = evidenceItemSchema.extend({
  tags: createJsonColumn(evidenceItemSchema.shape.tags),
  hasUnsupportedEncoding: booleanColumn,
});

export function insertEvidence(executor: SqlExecutor, item: EvidenceItem): Promise<void> {
  return insertRow(executor, 'evidence', item);
}

export function getEvidence(executor: SqlExecutor, evidenceId: string): Promise<EvidenceItem> {
  return selectRow(executor, evidenceRowSchema, 'SELECT * FROM evidence WHERE id = ?', [
    evidenceId,
  ]);
}
