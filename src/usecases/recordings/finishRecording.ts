import { allocateNumber } from '../../repositories/caseRepository';
import { removePendingRecording } from '../../repositories/pendingRecordingRepository';
import { insertRecording } from '../../repositories/recordingRepository';
import { AppDependencies } from '../../types/dependencies';
import { PendingRecording, Recording } from '../../types/recording';
import { createDateFormatter } from '../../utils/dateFormatter';
import { resolveDataPath } from '../../utils/paths';
import { commitCaseChange } from '../cases/commitCaseChange';
import { discardPendingRecording } from './discardPendingRecording';

/** Numbers, hashes and saves a pending recording. Resolves null when it has no audio to save. */
export async function finishRecording(
  dependencies: AppDependencies,
  pendingRecording: PendingRecording,
): Promise<Recording | null> {
  const { fileStore, locale } = dependencies;
  const { id, caseId, fileUri, recordedAt } = pendingRecording;
  const path = resolveDataPath(fileStore, fileUri);
  const sizeBytes = (await fileStore.exists(path)) ? await fileStore.getFileSize(path) : 0;
  if (sizeBytes === 0) {
    await discardPendingRecording(dependencies, pendingRecording);
    return null;
  }

  const sha256 = await fileStore.hashFile(path);
  return commitCaseChange(dependencies, caseId, async transaction => {
    const recording = {
      ...pendingRecording,
      number: await allocateNumber(transaction, caseId, 'recording'),
      title: `Recording ${createDateFormatter(locale).formatTimestamp(recordedAt)}`,
      sizeBytes,
      sha256,
      notes: null,
    };
    await insertRecording(transaction, recording);
    await removePendingRecording(transaction, id);
    return recording;
  });
}
