import { listPendingRecordings } from '../../repositories/pendingRecordingRepository';
import { AppDependencies } from '../../types/dependencies';
import { AppError } from '../../utils/errors';
import { logError } from '../../utils/logger';
import { finishRecording } from './finishRecording';

/**
 * Saves the recordings that a kill or a failed save left pending. One that fails stays pending and
 * does not block the others. It must not run while a recording is in progress.
 */
export async function recoverRecordings(dependencies: AppDependencies): Promise<void> {
  let failureCount = 0;
  for (const pendingRecording of await listPendingRecordings(dependencies.database)) {
    try {
      await finishRecording(dependencies, pendingRecording);
    } catch (error) {
      logError('finishRecording', error);
      failureCount += 1;
    }
  }
  if (failureCount > 0) {
    throw new AppError('recordingNotSaved', `${failureCount} recordings are still pending`);
  }
}
