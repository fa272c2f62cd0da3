import { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { spacing } from '../../theme/metrics';
import { Recording } from '../../types/recording';
import { formatDuration, formatRecordingNumber, joinDetails } from '../../utils/format';
import { resolveDataPath } from '../../utils/paths';
import { PlayButton } from '../audio/PlayButton';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { InterruptedBadge } from './InterruptedBadge';

const NOTES_PREVIEW_LENGTH = 200;

interface RecordingCardProps {
  recording: Recording;
  onPress(): void;
  onPlay(): void;
}

export function RecordingCard({ recording, onPress, onPlay }: RecordingCardProps): ReactNode {
  const { fileStore } = useServices();
  const { formatDate } = useDateFormatter();
  const { title, durationMs, recordedDate, notes } = recording;
  const reference = formatRecordingNumber(recording.number);

  return (
    <Card testID="recording-row" style={styles.card}>
      <PlayButton
        path={resolveDataPath(fileStore, recording.fileUri)}
        variant="row"
        trackName={reference}
        onPlay={onPlay}
      />
      <Touchable onPress={() => onPress()} style={styles.details}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="small" color="textTertiary">
          {joinDetails(reference, formatDuration(durationMs), formatDate(recordedDate))}
        </AppText>
        {notes !== null && (
          <AppText variant="small" color="textSecondary" numberOfLines={2}>
            {notes.slice(0, NOTES_PREVIEW_LENGTH)}
          </AppText>
        )}
        {recording.isInterrupted && <InterruptedBadge />}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingLeft: spacing.md },
  details: { flex: 1, gap: spacing.xs, padding: spacing.md },
});
