import { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useBottomInset } from '../../hooks/useBottomInset';
import { retryRecordingSave } from '../../store/recorderThunks';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { LegalReminderBanner } from './LegalReminderBanner';
import { LevelMeter } from './LevelMeter';
import { RecorderControls } from './RecorderControls';
import { RecorderTimer } from './RecorderTimer';
import { RecordingExitGuard } from './RecordingExitGuard';

interface RecorderPanelProps {
  caseId: string;
  canRecord: boolean;
}

/** The controls are outside the scrolling part, so that Stop is in reach at any text size. */
export function RecorderPanel({ caseId, canRecord }: RecorderPanelProps): ReactNode {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.recorder.status);
  const errorCode = useAppSelector(state => state.recorder.errorCode);
  const paddingBottom = useBottomInset() + spacing.xl;
  const retryAction = { label: 'Try again', onPress: () => dispatch(retryRecordingSave()) };

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <LegalReminderBanner />
        {errorCode !== null && (
          <Banner
            tone="danger"
            message={ERROR_MESSAGES[errorCode]}
            action={errorCode === 'recordingNotSaved' ? retryAction : undefined}
          />
        )}
        <View style={styles.display}>
          <RecorderTimer status={status} />
          <LevelMeter isLive={status === 'recording'} />
          <AppText variant="small" color="textTertiary" align="center">
            Leaving the app stops and saves the recording.
          </AppText>
        </View>
      </ScrollView>
      <View style={[styles.controls, { paddingBottom }]}>
        <RecorderControls caseId={caseId} status={status} canRecord={canRecord} />
      </View>
      {status !== 'idle' && <RecordingExitGuard isSaving={status === 'saving'} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  display: { flexGrow: 1, justifyContent: 'space-evenly' },
  controls: { paddingTop: spacing.md },
});
