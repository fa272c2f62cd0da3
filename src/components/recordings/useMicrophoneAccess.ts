import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { MicrophoneAccess } from '../../store/recorderSlice';
import { checkMicrophone, requestMicrophone } from '../../store/recorderThunks';
import { ScreenProps } from '../../types/routes';

/** Longer than any transition. It covers a screen that appears without one. */
const TRANSITION_TIMEOUT_MS = 1000;

/** Asks for the microphone once the screen has appeared, and checks again after a visit elsewhere. */
export function useMicrophoneAccess(): MicrophoneAccess {
  const navigation = useNavigation<ScreenProps<'Recorder'>['navigation']>();
  const dispatch = useAppDispatch();
  const { lifecycle } = useServices();

  useEffect(() => {
    dispatch(checkMicrophone());
    return lifecycle.subscribeToState(state => {
      if (state === 'active') {
        dispatch(checkMicrophone());
      }
    });
  }, [dispatch, lifecycle]);

  // A permission dialog that opens during a screen transition can crash Android.
  useEffect(() => {
    const requestAccess = (): Promise<void> => dispatch(requestMicrophone());
    const timeout = setTimeout(requestAccess, TRANSITION_TIMEOUT_MS);
    const unsubscribe = navigation.addListener('transitionEnd', ({ data }) => {
      if (!data.closing) {
        requestAccess();
      }
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [dispatch, navigation]);

  return useAppSelector(state => state.recorder.microphoneAccess);
}
