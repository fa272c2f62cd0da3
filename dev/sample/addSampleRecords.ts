import { AppDependencies } from '../../src/types/dependencies';
import { saveEvent } from '../../src/usecases/timeline/saveEvent';
import { backdateClock } from './backdateClock';
import { SampleCase } from './sampleTypes';

export async function addSampleRecords(
  dependencies: AppDependencies,
  caseId: string,
  sample: SampleCase,
): Promise<void> {
  for (const event of sample.events) {
    const {
      title,
      date,
      category,
      datePrecision = 'day',
      time = null,
      description = null,
      isKey = false,
    } = event;
    const links = { evidenceIds: [], recordingIds: [], logIds: [], messageLinks: [] };
    const fields = { title, date, category, datePrecision, time, description, isKey, ...links };
    await saveEvent(backdateClock(dependencies, date), { caseId, fields });
  }
}
