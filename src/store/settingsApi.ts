import { getSettings, updateSettings } from '../repositories/settingsRepository';
import { Settings } from '../types/settings';
import { api, defineMutation, defineQuery } from './api';

export const settingsApi = api.injectEndpoints({
  endpoints: build => ({
    getSettings: build.query(defineQuery(({ database }) => getSettings(database))),
    updateSettings: build.mutation(
      defineMutation(({ database }, changes: Partial<Settings>) =>
        updateSettings(database, changes),
      ),
    ),
  }),
});

export const { useUpdateSettingsMutation } = settingsApi;
