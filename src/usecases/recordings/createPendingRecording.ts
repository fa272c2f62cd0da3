import { v4 as createUuid } from 'uuid';
import { insertPendingRecording } from '../../repositories/pendingRecordingRepository';
import { AppDependencies } from '../../types/dependencies';
import { PendingRecording } from '../../types/recording';
import { toLocalDate } from '../../utils/dates';
import { getRecordDirectoryUri, resolveDataPath } from '../../utils/paths';
import { assertFreeSpace } from '../files/assertFreeSpace';

/** About two minutes of audio. */
const MIN_FREE_BYTES = 2_000_000;

/** Inserts the row from which a killed recording is recovered, and creates its directory. */
export async function createPendingRecording(
  { audioRecorder, clock, database, fileStore }: AppDependencies,
  caseId: string,
): Promise<PendingRecording> {
  await assertFreeSpace(fileStore, MIN_FREE_BYTES);
  const id = createUuid();
  const recordedAt = clock.now();
  const directoryUri = getRecordDirectoryUri('recordings', { id, caseId });
  const pendingRecording = {
    id,
    caseId,
    fileUri: `${directoryUri}/audio.${audioRecorder.format.extension}`,
    mimeType: audioRecorder.format.mimeType,
    durationMs: 0,
    recordedAt,
    recordedDate: toLocalDate(recordedAt),
    // Stays true unless the recording reaches a regular stop.
    isInterrupted: true,
  };
  await insertPendingRecording(database, pendingRecording);
  await fileStore.createDirectory(resolveDataPath(fileStore, directoryUri));
  return pendingRecording;
}
