import { updateRecording } from '../../repositories/recordingRepository';
import { AppDependencies } from '../../types/dependencies';
import { RecordingFields } from '../../types/recording';
import { commitCaseChange } from '../cases/commitCaseChange';

interface EditRecordingInput {
  caseId: string;
  recordingId: string;
  fields: RecordingFields;
}

export function editRecording(
  dependencies: AppDependencies,
  { caseId, recordingId, fields }: EditRecordingInput,
): Promise<void> {
  return commitCaseChange(dependencies, caseId, transaction =>
    updateRecording(transaction, recordingId, fields),
  );
}
