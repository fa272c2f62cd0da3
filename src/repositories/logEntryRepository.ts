import { deleteRow, insertRow, selectRow, selectRows, updateRow } from '../database/statements';
import { SqlExecutor } from '../types/database';
import { Timestamp } from '../types/dates';
import {
  LogEntry,
  LogEntryFields,
  logEntrySchema,
  LogEntrySummary,
  logEntrySummarySchema,
} from '../types/logEntry';
import { MonthCount, monthCountSchema, PageRange } from '../types/paging';
import { ALL_ROWS } from '../utils/paging';

const PREVIEW_LENGTH = 400;

export function insertLogEntry(executor: SqlExecutor, entry: LogEntry): Promise<void> {
  return insertRow(executor, 'log_entries', entry);
}

export function updateLogEntry(
  executor: SqlExecutor,
  logEntryId: string,
  changes: LogEntryFields & { updatedAt: Timestamp },
): Promise<void> {
  return updateRow(executor, 'log_entries', logEntryId, changes);
}

export async function deleteLogEntryRow(executor: SqlExecutor, logEntryId: string): Promise<void> {
  await deleteRow(executor, 'log_entries', logEntryId);
}

export function getLogEntry(executor: SqlExecutor, logEntryId: string): Promise<LogEntry> {
  return selectRow(executor, logEntrySchema, 'SELECT * FROM log_entries WHERE id = ?', [
    logEntryId,
  ]);
}

/** Returns the newest entry first. */
export function listLogEntrySummaries(
  executor: SqlExecutor,
  caseId: string,
  { limit, offset }: PageRange = ALL_ROWS,
): Promise<LogEntrySummary[]> {
  return selectRows(
    executor,
    logEntrySummarySchema,
    `SELECT id, date, mood, substr(body, 1, ?) AS preview FROM log_entries WHERE case_id = ?
     ORDER BY date DESC, created_at DESC, row_id DESC LIMIT ? OFFSET ?`,
    [PREVIEW_LENGTH, caseId, limit, offset],
  );
}

/** Returns the newest month first. */
export function countLogEntriesByMonth(
  executor: SqlExecutor,
  caseId: string,
): Promise<MonthCount[]> {
  return selectRows(
    executor,
    monthCountSchema,
    `SELECT substr(date, 1, 7) AS month, count(*) AS row_count
     FROM log_entries WHERE case_id = ? GROUP BY month ORDER BY month DESC`,
    [caseId],
  );
}

/** Returns the entry's index in `listLogEntrySummaries`, or null when it has been deleted. */
export async function findLogEntryIndex(
  executor: SqlExecutor,
  logEntryId: string,
): Promise<number | null> {
  const [row] = await executor.execute(
    `SELECT (
       SELECT count(*) FROM log_entries WHERE case_id = entry.case_id
         AND (date, created_at, row_id) > (entry.date, entry.created_at, entry.row_id)
     ) AS row_index
     FROM log_entries AS entry WHERE id = ?`,
    [logEntryId],
  );
  return row ? Number(row.row_index) : null;
}
