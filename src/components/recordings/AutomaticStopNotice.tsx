import { ReactNode } from 'react';
import { SavedOutcome } from '../../store/recorderSlice';
import { StopReason } from '../../types/recording';
import { formatDuration, formatRecordingNumber } from '../../utils/format';
import { Button } from '../ui/Button';
import { RecorderNotice } from './RecorderNotice';

type AutomaticStopReason = Exclude<StopReason, 'user'>;

const STOP_EXPLANATIONS: Record<AutomaticStopReason, string> = {
  maxDuration: 'A recording can be up to 4 hours long.',
  background: 'It stopped when Daybinder left the screen.',
  aborted: 'It stopped when Daybinder locked.',
  microphoneLost: 'The microphone stopped, perhaps for a call or another app.',
  lowStorage: 'It stopped because this phone is almost out of storage.',
};

interface AutomaticStopNoticeProps extends Pick<SavedOutcome, 'number' | 'durationMs'> {
  stopReason: AutomaticStopReason;
  onRecordAgain(): void;
  onOpenRecording(): void;
}

/** Says why a recording ended without the user stopping it, and that it was saved. */
export function AutomaticStopNotice({
  number,
  durationMs,
  stopReason,
  onRecordAgain,
  onOpenRecording,
}: AutomaticStopNoticeProps): ReactNode {
  const savedText = `What you recorded (${formatDuration(durationMs)}) is saved as ${formatRecordingNumber(number)}.`;
  return (
    <RecorderNotice
      icon="check"
      title={stopReason === 'maxDuration' ? 'Time limit reached' : 'Recording interrupted'}
      message={`${STOP_EXPLANATIONS[stopReason]} ${savedText}`}
    >
      <Button label="Start a new recording" icon="microphone" onPress={onRecordAgain} />
      <Button label="Open recording" variant="text" onPress={onOpenRecording} />
    </RecorderNotice>
  );
}
