import { deleteLogEntryRow } from '../../repositories/logEntryRepository';
import { AppDependencies } from '../../types/dependencies';
import { LogEntry } from '../../types/logEntry';
import { commitCaseChange } from '../cases/commitCaseChange';

/** The events that link to the entry are kept, without the link. */
export function deleteLogEntry(
  dependencies: AppDependencies,
  { id, caseId }: Pick<LogEntry, 'id' | 'caseId'>,
): Promise<void> {
  return commitCaseChange(dependencies, caseId, transaction => deleteLogEntryRow(transaction, id));
}
