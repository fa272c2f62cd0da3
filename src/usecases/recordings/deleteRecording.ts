import { deleteRecordingRow } from '../../repositories/recordingRepository';
import { AppDependencies } from '../../types/dependencies';
import { Recording } from '../../types/recording';
import { getRecordDirectoryUri } from '../../utils/paths';
import { deleteRecordWithFiles } from '../files/deleteRecordWithFiles';

/** The events that link to the recording are kept, without the link. */
export function deleteRecording(
  dependencies: AppDependencies,
  recording: Pick<Recording, 'id' | 'caseId'>,
): Promise<void> {
  return deleteRecordWithFiles(dependencies, {
    caseId: recording.caseId,
    directoryUris: [getRecordDirectoryUri('recordings', recording)],
    deleteRows: transaction => deleteRecordingRow(transaction, recording.id),
  });
}
