import {
  countRecordingsByMonth,
  getHighestRecordingNumber,
} from '../../repositories/recordingRepository';
import { AppDependencies } from '../../types/dependencies';
import { MonthCount } from '../../types/paging';

export interface RecordingsOutline {
  months: MonthCount[];
  highestNumber: number;
}

/** Returns what the list needs to lay out every row before any page is loaded. */
export async function getRecordingsOutline(
  { database }: AppDependencies,
  caseId: string,
): Promise<RecordingsOutline> {
  return {
    months: await countRecordingsByMonth(database, caseId),
    highestNumber: await getHighestRecordingNumber(database, caseId),
  };
}
