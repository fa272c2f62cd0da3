import { insertRow, selectRow } from '../database/statements';
import { SqlExecutor } from '../types/database';
import { LogEntry, logEntrySchema } from '../types/logEntry';

export function insertLogEntry(executor: SqlExecutor, entry: LogEntry): Promise<void> {
  return insertRow(executor, 'log_entries', entry);
}

export function getLogEntry(executor: SqlExecutor, logEntryId: string): Promise<LogEntry> {
  return selectRow(executor, logEntrySchema, 'SELECT * FROM log_entries WHERE id = ?', [
    logEntryId,
  ]);
}
