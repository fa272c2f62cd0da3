import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';

/** Replaces the action of Android's back button while the calling component is mounted. */
export function useBackButton(onPress: () => void): void {
  const { lifecycle } = useServices();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => lifecycle.subscribeToBackButton(() => handlePress()), [lifecycle]);
}
