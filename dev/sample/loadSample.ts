import { listCases } from '../../src/repositories/caseRepository';
import { getSettings, updateSettings } from '../../src/repositories/settingsRepository';
import { AppDependencies, AppServices } from '../../src/types/dependencies';
import { deleteCase } from '../../src/usecases/cases/deleteCase';
import { saveCase } from '../../src/usecases/cases/saveCase';
import { setPin } from '../../src/usecases/lock/setPin';
import { startApp } from '../../src/usecases/startup/startApp';
import { addSampleRecords } from './addSampleRecords';
import { HOUSE_SALE_CASE } from './content/houseSaleCase';
import { SEPARATION_CASE } from './content/separationCase';
import { SAMPLE_PIN } from './samplePin';
import { SampleCase } from './sampleTypes';

// A case has this title until its last record is saved, so an interrupted load can be redone.
const INCOMPLETE_CASE_TITLE = 'Incomplete sample case';

async function addSampleCase(dependencies: AppDependencies, sample: SampleCase): Promise<void> {
  const { fields } = sample;
  const existingCase = (await listCases(dependencies.database)).find(
    ({ notes }) => notes === fields.notes,
  );
  if (existingCase?.title === INCOMPLETE_CASE_TITLE) {
    await deleteCase(dependencies, existingCase.id);
  } else if (existingCase) {
    return;
  }
  const caseId = await saveCase(dependencies, {
    fields: { ...fields, title: INCOMPLETE_CASE_TITLE },
  });
  await addSampleRecords(dependencies, caseId, sample);
  await saveCase(dependencies, { caseId, fields });
}

async function completeFirstRun(dependencies: AppDependencies): Promise<void> {
  const { database, clock } = dependencies;
  if ((await getSettings(database)).lockStatus !== 'enabled') {
    await updateSettings(database, { disclaimerAcceptedAt: clock.now() });
    await setPin(dependencies, SAMPLE_PIN);
  }
}

/** Adds the sample cases that are missing. Existing cases and an existing PIN stay as they are. */
export async function loadSample(services: AppServices): Promise<void> {
  const dependencies = await startApp(services);
  try {
    await addSampleCase(dependencies, HOUSE_SALE_CASE);
    await addSampleCase(dependencies, SEPARATION_CASE);
    await completeFirstRun(dependencies);
  } finally {
    await dependencies.database.close();
  }
}
