import { ReactNode } from 'react';
import { RecordingForm } from '../../components/recordings/RecordingForm';
import { QueryScreen } from '../../components/ui/QueryView';
import { useGetRecordingQuery } from '../../store/recordingApi';
import { ScreenProps } from '../../types/routes';

export function EditRecordingScreen({ route }: ScreenProps<'EditRecording'>): ReactNode {
  return (
    <QueryScreen query={useGetRecordingQuery(route.params.recordingId)}>
      {recording => <RecordingForm recording={recording} />}
    </QueryScreen>
  );
}
