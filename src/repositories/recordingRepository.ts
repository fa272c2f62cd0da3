import { booleanColumn } from '../database/columns';
import { insertRow, selectRow } from '../database/statements';
import { SqlExecutor } from '../types/database';
import { Recording, recordingSchema } from '../types/recording';

export const recordingRowSchema = recordingSchema.extend({ isInterrupted: booleanColumn });

export function insertRecording(executor: SqlExecutor, recording: Recording): Promise<void> {
  return insertRow(executor, 'recordings', recording);
}

export function getRecording(executor: SqlExecutor, recordingId: string): Promise<Recording> {
  return selectRow(executor, recordingRowSchema, 'SELECT * FROM recordings WHERE id = ?', [
    recordingId,
  ]);
}
