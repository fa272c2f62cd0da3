import { countLogEntriesByMonth, findLogEntryIndex } from '../../repositories/logEntryRepository';
import { AppDependencies } from '../../types/dependencies';
import { LogEntry } from '../../types/logEntry';
import { MonthCount } from '../../types/paging';

export interface LogRequest {
  caseId: string;
  /** The entry to scroll into view. `updatedAt` makes each save a new request. */
  savedEntry?: Pick<LogEntry, 'id' | 'updatedAt'>;
}

export interface LogOutline {
  request: LogRequest;
  months: MonthCount[];
  savedEntryIndex: number | null;
}

/** Returns what the log needs to lay out every row before any page is loaded. */
export async function getLogOutline(
  { database }: AppDependencies,
  request: LogRequest,
): Promise<LogOutline> {
  const { caseId, savedEntry } = request;
  return {
    request,
    months: await countLogEntriesByMonth(database, caseId),
    savedEntryIndex: savedEntry ? await findLogEntryIndex(database, savedEntry.id) : null,
  };
}
