import { booleanColumn } from '../database/columns';
import {
  deleteRow,
  insertRow,
  selectNumber,
  selectRow,
  selectRows,
  updateRow,
} from '../database/statements';
import { SqlExecutor } from '../types/database';
import { MonthCount, monthCountSchema, PageRange } from '../types/paging';
import { Recording, RecordingFields, recordingSchema } from '../types/recording';
import { ALL_ROWS } from '../utils/paging';

export const recordingRowSchema = recordingSchema.extend({ isInterrupted: booleanColumn });

export function insertRecording(executor: SqlExecutor, recording: Recording): Promise<void> {
  return insertRow(executor, 'recordings', recording);
}

export function updateRecording(
  executor: SqlExecutor,
  recordingId: string,
  fields: RecordingFields,
): Promise<void> {
  return updateRow(executor, 'recordings', recordingId, fields);
}

export async function deleteRecordingRow(
  executor: SqlExecutor,
  recordingId: string,
): Promise<void> {
  await deleteRow(executor, 'recordings', recordingId);
}

export function getRecording(executor: SqlExecutor, recordingId: string): Promise<Recording> {
  return selectRow(executor, recordingRowSchema, 'SELECT * FROM recordings WHERE id = ?', [
    recordingId,
  ]);
}

/** Returns the newest recording first. */
export function listRecordings(
  executor: SqlExecutor,
  caseId: string,
  { limit, offset }: PageRange = ALL_ROWS,
): Promise<Recording[]> {
  return selectRows(
    executor,
    recordingRowSchema,
    `SELECT * FROM recordings WHERE case_id = ?
     ORDER BY recorded_date DESC, number DESC LIMIT ? OFFSET ?`,
    [caseId, limit, offset],
  );
}

/** Returns the newest month first. */
export function countRecordingsByMonth(
  executor: SqlExecutor,
  caseId: string,
): Promise<MonthCount[]> {
  return selectRows(
    executor,
    monthCountSchema,
    `SELECT substr(recorded_date, 1, 7) AS month, count(*) AS row_count
     FROM recordings WHERE case_id = ? GROUP BY month ORDER BY month DESC`,
    [caseId],
  );
}

/** Returns 0 for a case without recordings. */
export function getHighestRecordingNumber(executor: SqlExecutor, caseId: string): Promise<number> {
  return selectNumber(
    executor,
    'SELECT coalesce(max(number), 0) FROM recordings WHERE case_id = ?',
    [caseId],
  );
}
