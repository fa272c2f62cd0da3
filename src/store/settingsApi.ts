import { getSettings, updateSettings } from '../repositories/settingsRepository';
import { Settings } from '../types/settings';
import { disableBiometrics } from '../usecases/lock/disableBiometrics';
import { enableBiometrics } from '../usecases/lock/enableBiometrics';
import { getStorageUsage } from '../usecases/settings/getStorageUsage';
import { api, defineMutation, defineQuery } from './api';

export const settingsApi = api.injectEndpoints({
  endpoints: build => ({
    getSettings: build.query(defineQuery(({ database }) => getSettings(database))),
    getStorageUsage: build.query(defineQuery(dependencies => getStorageUsage(dependencies))),
    updateSettings: build.mutation(
      defineMutation(({ database }, changes: Partial<Settings>) =>
        updateSettings(database, changes),
      ),
    ),
    setBiometricEnabled: build.mutation(
      defineMutation((dependencies, isEnabled: boolean) =>
        isEnabled ? enableBiometrics(dependencies) : disableBiometrics(dependencies),
      ),
    ),
  }),
});

export const {
  useGetStorageUsageQuery,
  useSetBiometricEnabledMutation,
  useUpdateSettingsMutation,
} = settingsApi;

const selectSettingsResult = settingsApi.endpoints.getSettings.select();

export function selectSettings(state: Parameters<typeof selectSettingsResult>[0]): Settings {
  const settings = selectSettingsResult(state).data;
  if (settings === undefined) {
    throw new Error('selectSettings was called before createStore loaded the settings');
  }
  return settings;
}
