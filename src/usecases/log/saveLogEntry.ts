import { v4 as createUuid } from 'uuid';
import { getLogEntry, insertLogEntry, updateLogEntry } from '../../repositories/logEntryRepository';
import { AppDependencies } from '../../types/dependencies';
import { LogEntry, LogEntryFields } from '../../types/logEntry';
import { commitCaseChange } from '../cases/commitCaseChange';

interface SaveLogEntryInput {
  caseId: string;
  /** Absent for a new entry. */
  logEntryId?: string;
  fields: LogEntryFields;
}

function hasSameFields(entry: LogEntry, { date, mood, body }: LogEntryFields): boolean {
  return entry.date === date && entry.mood === mood && entry.body === body;
}

export async function saveLogEntry(
  dependencies: AppDependencies,
  { caseId, logEntryId, fields }: SaveLogEntryInput,
): Promise<LogEntry> {
  const now = dependencies.clock.now();
  const changes = { ...fields, updatedAt: now };

  if (logEntryId === undefined) {
    const entry = { ...changes, id: createUuid(), caseId, createdAt: now };
    await commitCaseChange(dependencies, caseId, transaction => insertLogEntry(transaction, entry));
    return entry;
  }

  const storedEntry = await getLogEntry(dependencies.database, logEntryId);
  // An entry that was only reread must not show a later edit time.
  if (hasSameFields(storedEntry, fields)) {
    return storedEntry;
  }
  await commitCaseChange(dependencies, caseId, transaction =>
    updateLogEntry(transaction, logEntryId, changes),
  );
  return { ...storedEntry, ...changes };
}
