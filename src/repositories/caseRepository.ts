import { z } from 'zod';
import { runBulkDeletion } from '../database/searchIndexErasure';
import {
  deleteRow,
  insertRow,
  selectNumber,
  selectRow,
  selectRows,
  updateRow,
} from '../database/statements';
import { Case, CaseCounts, CaseFields, caseSchema } from '../types/case';
import { SqlExecutor } from '../types/database';
import { Timestamp } from '../types/dates';

const caseCountsSchema = z.object({
  eventCount: z.number(),
  evidenceCount: z.number(),
  recordingCount: z.number(),
  logEntryCount: z.number(),
  reportCount: z.number(),
});

export function insertCase(executor: SqlExecutor, record: Case): Promise<void> {
  return insertRow(executor, 'cases', { ...record, firstChangeSinceBackupAt: record.createdAt });
}

export function updateCase(
  executor: SqlExecutor,
  caseId: string,
  fields: CaseFields,
): Promise<void> {
  return updateRow(executor, 'cases', caseId, fields);
}

/** Child rows and their search entries are removed by cascade. */
export function deleteCaseRow(transaction: SqlExecutor, caseId: string): Promise<void> {
  return runBulkDeletion(
    transaction,
    ['events', 'evidence', 'recordings', 'log_entries'],
    async () => {
      // All passages go first, so that their search index is merged once and not for each item.
      await transaction.execute(
        `DELETE FROM evidence_passages
       WHERE evidence_id IN (SELECT id FROM evidence WHERE case_id = ?)`,
        [caseId],
      );
      await deleteRow(transaction, 'cases', caseId);
    },
  );
}

export function getCase(executor: SqlExecutor, caseId: string): Promise<Case> {
  return selectRow(executor, caseSchema, 'SELECT * FROM cases WHERE id = ?', [caseId]);
}

export function listCases(executor: SqlExecutor): Promise<Case[]> {
  return selectRows(executor, caseSchema, 'SELECT * FROM cases ORDER BY updated_at DESC');
}

export function getCaseCounts(executor: SqlExecutor, caseId: string): Promise<CaseCounts> {
  return selectRow(
    executor,
    caseCountsSchema,
    `SELECT
       (SELECT count(*) FROM events WHERE case_id = cases.id) AS event_count,
       (SELECT count(*) FROM evidence WHERE case_id = cases.id) AS evidence_count,
       (SELECT count(*) FROM recordings WHERE case_id = cases.id) AS recording_count,
       (SELECT count(*) FROM log_entries WHERE case_id = cases.id) AS log_entry_count,
       (SELECT count(*) FROM reports WHERE case_id = cases.id) AS report_count
     FROM cases WHERE id = ?`,
    [caseId],
  );
}

export async function markCaseChanged(
  executor: SqlExecutor,
  caseId: string,
  changedAt: Timestamp,
): Promise<void> {
  await executor.execute(
    `UPDATE cases
     SET updated_at = ?, first_change_since_backup_at = coalesce(first_change_since_backup_at, ?)
     WHERE id = ?`,
    [changedAt, changedAt, caseId],
  );
}

/** Returns the next E- or R- number. The counter only grows, so no number is reused. */
export function allocateNumber(
  executor: SqlExecutor,
  caseId: string,
  series: 'evidence' | 'recording',
): Promise<number> {
  const column = `last_${series}_number`;
  return selectNumber(
    executor,
    `UPDATE cases SET ${column} = ${column} + 1 WHERE id = ? RETURNING ${column}`,
    [caseId],
  );
}
