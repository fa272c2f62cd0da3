import { settingsApi } from '../store/settingsApi';
import { Settings } from '../types/settings';
import { useAppSelector } from './useAppStore';

const selectSettingsResult = settingsApi.endpoints.getSettings.select();

export function useSettings(): Settings {
  const settings = useAppSelector(state => selectSettingsResult(state).data);
  if (settings === undefined) {
    throw new Error('useSettings was called before createStore loaded the settings');
  }
  return settings;
}
