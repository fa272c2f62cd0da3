import { booleanColumn } from '../database/columns';
import { deleteRow, insertRow, selectRows, updateRow } from '../database/statements';
import { SqlExecutor } from '../types/database';
import { PendingRecording, pendingRecordingSchema } from '../types/recording';

const pendingRowSchema = pendingRecordingSchema.extend({ isInterrupted: booleanColumn });

export function insertPendingRecording(
  executor: SqlExecutor,
  pendingRecording: PendingRecording,
): Promise<void> {
  return insertRow(executor, 'pending_recordings', pendingRecording);
}

export function updatePendingRecording(
  executor: SqlExecutor,
  { id, durationMs, isInterrupted }: PendingRecording,
): Promise<void> {
  return updateRow(executor, 'pending_recordings', id, { durationMs, isInterrupted });
}

export async function removePendingRecording(
  executor: SqlExecutor,
  recordingId: string,
): Promise<void> {
  await deleteRow(executor, 'pending_recordings', recordingId);
}

export function listPendingRecordings(executor: SqlExecutor): Promise<PendingRecording[]> {
  return selectRows(
    executor,
    pendingRowSchema,
    'SELECT * FROM pending_recordings ORDER BY recorded_at',
  );
}
