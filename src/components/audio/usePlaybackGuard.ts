import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { stopAudio } from '../../store/playbackThunks';

/**
 * Stops `path`, or without it any file, when the app goes to the background, another screen covers
 * this one, or the calling component unmounts, as it does when the app locks.
 */
export function usePlaybackGuard(path?: string): void {
  const dispatch = useAppDispatch();
  const { lifecycle } = useServices();

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = lifecycle.subscribeToState(state => {
        if (state === 'background') {
          dispatch(stopAudio(path));
        }
      });
      return () => {
        unsubscribe();
        dispatch(stopAudio(path));
      };
    }, [dispatch, lifecycle, path]),
  );
}
