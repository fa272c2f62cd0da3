import { ReactNode } from 'react';
import { AutomaticStopNotice } from '../../components/recordings/AutomaticStopNotice';
import { MicrophoneDeniedNotice } from '../../components/recordings/MicrophoneDeniedNotice';
import { RecorderPanel } from '../../components/recordings/RecorderPanel';
import { useMicrophoneAccess } from '../../components/recordings/useMicrophoneAccess';
import { useRecorderExit } from '../../components/recordings/useRecorderExit';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { startRecording } from '../../store/recorderThunks';
import { ScreenProps } from '../../types/routes';

export function RecorderScreen(props: ScreenProps<'Recorder'>): ReactNode {
  useRecorderExit();
  return (
    <Screen>
      <ScreenHeader title="New recording" exitKind="close" />
      <RecorderContent {...props} />
    </Screen>
  );
}

function RecorderContent({ route, navigation }: ScreenProps<'Recorder'>): ReactNode {
  const { caseId } = route.params;
  const dispatch = useAppDispatch();
  const microphoneAccess = useMicrophoneAccess();
  const outcome = useAppSelector(state => state.recorder.savedOutcome);

  if (microphoneAccess === 'denied') {
    return <MicrophoneDeniedNotice />;
  }
  if (outcome !== null && outcome.stopReason !== 'user') {
    return (
      <AutomaticStopNotice
        number={outcome.number}
        durationMs={outcome.durationMs}
        stopReason={outcome.stopReason}
        onRecordAgain={() => dispatch(startRecording(caseId))}
        onOpenRecording={() => navigation.replace('RecordingDetail', { recordingId: outcome.id })}
      />
    );
  }
  return <RecorderPanel caseId={caseId} canRecord={microphoneAccess === 'granted'} />;
}
