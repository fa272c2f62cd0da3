import { ReactNode } from 'react';
import { RecordingActions } from '../../components/recordings/RecordingActions';
import { RecordingDetails } from '../../components/recordings/RecordingDetails';
import { QueryScreen } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useGetRecordingQuery } from '../../store/recordingApi';
import { ScreenProps } from '../../types/routes';
import { formatRecordingNumber } from '../../utils/format';

export function RecordingDetailScreen({ route }: ScreenProps<'RecordingDetail'>): ReactNode {
  return (
    <QueryScreen query={useGetRecordingQuery(route.params.recordingId)}>
      {recording => (
        <Screen>
          <ScreenHeader title={formatRecordingNumber(recording.number)}>
            <RecordingActions recording={recording} />
          </ScreenHeader>
          <RecordingDetails recording={recording} />
        </Screen>
      )}
    </QueryScreen>
  );
}
