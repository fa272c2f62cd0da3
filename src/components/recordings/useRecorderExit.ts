import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { resetRecorder } from '../../store/recorderSlice';
import { showToast } from '../../store/toastSlice';
import { formatRecordingNumber } from '../../utils/format';

/** Leaves the recorder after a stop by the user, and clears its state whenever it is left. */
export function useRecorderExit(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const savedOutcome = useAppSelector(state => state.recorder.savedOutcome);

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
