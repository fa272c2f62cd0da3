import { EditRecordingScreen } from '../../screens/recordings/EditRecordingScreen';
import { RecorderScreen } from '../../screens/recordings/RecorderScreen';
import { RecordingDetailScreen } from '../../screens/recordings/RecordingDetailScreen';
import { Stack } from '../Stack';

export const recordingRoutes = (
  <>
    <Stack.Screen name="Recorder" component={RecorderScreen} />
    <Stack.Screen name="RecordingDetail" component={RecordingDetailScreen} />
    <Stack.Screen name="EditRecording" component={EditRecordingScreen} />
  </>
);
