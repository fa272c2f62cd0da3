import { selectSettings } from '../store/settingsApi';
import { Settings } from '../types/settings';
import { useAppSelector } from './useAppStore';

export function useSettings(): Settings {
  return useAppSelector(selectSettings);
}
