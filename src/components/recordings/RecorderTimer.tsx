import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useAppStore';
import { RecorderStatus } from '../../store/recorderSlice';
import { formatDuration } from '../../utils/format';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';

const STATUS_LABELS: Record<RecorderStatus, string> = {
  idle: 'Ready',
  starting: 'Starting…',
  recording: 'Recording',
  paused: 'Paused',
  saving: 'Saving…',
};

export function RecorderTimer({ status }: { status: RecorderStatus }): ReactNode {
  // Selecting the text instead of the number renders once a second.
  const elapsedText = useAppSelector(state => formatDuration(state.recorder.elapsedMs));
  const isRecording = status === 'recording';
  useAnnouncement(isRecording || status === 'paused' ? STATUS_LABELS[status] : undefined);

  return (
    <View accessible role="timer" style={styles.timer}>
      <Row>
        {isRecording && <Icon name="circle" size={10} color="danger" />}
        <AppText variant="smallStrong" color={isRecording ? 'danger' : 'textSecondary'}>
          {STATUS_LABELS[status]}
        </AppText>
      </Row>
      <AppText variant="timer" maxFontSizeMultiplier={1.25} style={styles.elapsedTime}>
        {elapsedText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { alignItems: 'center' },
  elapsedTime: { fontVariant: ['tabular-nums'] },
});
