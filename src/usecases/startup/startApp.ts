import { listPendingDeletions } from '../../repositories/pendingDeletionRepository';
import { failGeneratingReports } from '../../repositories/reportRepository';
import { AppDependencies, AppServices } from '../../types/dependencies';
import { createJobRunner } from '../../utils/jobRunner';
import { logError } from '../../utils/logger';
import { deleteStagingDirectories } from '../backup/staging';
import { recoverImports } from '../evidence/recoverImports';
import { finishPendingDeletions } from '../files/finishPendingDeletions';
import { recoverRecordings } from '../recordings/recoverRecordings';
import { openAppDatabase } from './openAppDatabase';

/** Opens the database and completes the work that the previous run left unfinished. */
export async function startApp(services: AppServices): Promise<AppDependencies> {
  // Staged backup files are unencrypted, so they are removed even when the database fails to open.
  await runRecoveryStep('deleteStagingDirectories', () =>
    deleteStagingDirectories(services.fileStore),
  );
  const database = await openAppDatabase(services);
  const dependencies = { ...services, database, jobRunner: createJobRunner(services.keepAwake) };

  await runRecoveryStep('finishPendingDeletions', async () =>
    finishPendingDeletions(dependencies, await listPendingDeletions(database)),
  );
  await runRecoveryStep('recoverRecordings', () => recoverRecordings(dependencies));
  await runRecoveryStep('recoverImports', async () => {
    await recoverImports(dependencies);
    // Until its import is recovered, a cache can hold the only copy of a camera photo.
    await services.fileStore.clearCaches();
  });
  await runRecoveryStep('failGeneratingReports', () => failGeneratingReports(database));
  return dependencies;
}

/** A failed step must not block access to the cases. The next launch repeats it. */
async function runRecoveryStep(name: string, step: () => Promise<unknown>): Promise<void> {
  await step().catch(error => logError(name, error));
}
