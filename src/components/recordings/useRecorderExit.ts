import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { resetRecorder } from '../../store/recorderSlice';
import { stopRecording } from '../../store/recorderThunks';
import { showToast } from '../../store/toastSlice';
import { formatRecordingNumber } from '../../utils/format';
import { useConfirm } from '../ui/useConfirm';

const STOP_CONFIRMATION = {
  title: 'Stop recording?',
  message: 'What you have recorded so far will be saved.',
  confirmLabel: 'Stop and save',
  cancelLabel: 'Keep recording',
};

/** Asks before the recorder is left during a recording, and leaves it after a regular stop. */
export function useRecorderExit(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirmAction = useConfirm();
  const status = useAppSelector(state => state.recorder.status);
  const savedOutcome = useAppSelector(state => state.recorder.savedOutcome);

  usePreventRemove(status !== 'idle', async () => {
    if (status !== 'saving' && (await confirmAction(STOP_CONFIRMATION))) {
      dispatch(stopRecording());
    }
  });

  useEffect(() => {
    if (savedOutcome?.stopReason === 'user') {
      const message = `Recording saved as ${formatRecordingNumber(savedOutcome.number)}`;
      dispatch(showToast({ tone: 'success', message }));
      navigation.goBack();
    }
  }, [dispatch, navigation, savedOutcome]);

  // Locking unmounts the screen without removing it, so the outcome is still shown after an unlock.
  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(resetRecorder())),
    [dispatch, navigation],
  );
}
