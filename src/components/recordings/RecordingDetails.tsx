import { useNavigation } from '@react-navigation/native';
import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { spacing } from '../../theme/metrics';
import { Recording } from '../../types/recording';
import { toLocalTime } from '../../utils/dates';
import { formatBytes, joinDetails } from '../../utils/format';
import { CitingEvents } from '../timeline/CitingEvents';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { FileFingerprint } from '../ui/FileFingerprint';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { ScreenBody } from '../ui/ScreenBody';
import { RecordingPlayer } from './RecordingPlayer';

export function RecordingDetails({ recording }: { recording: Recording }): ReactNode {
  const { formatTimestamp } = useDateFormatter();
  const { id, caseId, title, recordedAt, recordedDate } = recording;
  return (
    <ScreenBody>
      <View style={styles.textGroup}>
        <AppText role="heading" variant="title" selectable>
          {title}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {joinDetails(formatTimestamp(recordedAt), formatBytes(recording.sizeBytes))}
        </AppText>
      </View>
      {recording.isInterrupted && (
        <Banner tone="warning" message="Interrupted. This recording ended before you stopped it." />
      )}
      <Card>
        <RecordingPlayer recording={recording} />
      </Card>
      <RecordingNotes recording={recording} />
      <CitingEvents
        caseId={caseId}
        itemId={id}
        prefill={{ title, date: recordedDate, time: toLocalTime(recordedAt), recordingIds: [id] }}
      />
      <Card>
        <FileFingerprint sha256={recording.sha256} />
      </Card>
    </ScreenBody>
  );
}

function RecordingNotes({ recording }: { recording: Recording }): ReactNode {
  const navigation = useNavigation();
  return recording.notes === null ? (
    <RowGroup>
      <ListRow
        icon="note-edit-outline"
        tone="primary"
        title="Add notes"
        onPress={() => navigation.navigate('EditRecording', { recordingId: recording.id })}
      />
    </RowGroup>
  ) : (
    <Card style={styles.textGroup}>
      <AppText variant="caption" color="textTertiary">
        Notes
      </AppText>
      <AppText selectable>{recording.notes}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  textGroup: { gap: spacing.xs },
});
