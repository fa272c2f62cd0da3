import {
  combineSlices,
  configureStore,
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import { AppDependencies } from '../types/dependencies';
import { api } from './api';
import { backupSlice } from './backupSlice';
import { chatSlice } from './chatSlice';
import { evidenceSlice } from './evidenceSlice';
import { importSlice } from './importSlice';
import { lockSlice } from './lockSlice';
import { logSlice } from './logSlice';
import { playbackSlice } from './playbackSlice';
import { recorderSlice } from './recorderSlice';
import { reportSlice } from './reportSlice';
import { settingsApi } from './settingsApi';
import { timelineSlice } from './timelineSlice';
import { toastSlice } from './toastSlice';

const rootReducer = combineSlices(
  api,
  backupSlice,
  chatSlice,
  evidenceSlice,
  importSlice,
  lockSlice,
  logSlice,
  playbackSlice,
  recorderSlice,
  reportSlice,
  timelineSlice,
  toastSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, AppDependencies, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  AppDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Resolves once the settings are loaded. They stay subscribed for the life of the store. */
export async function createStore(dependencies: AppDependencies): Promise<AppStore> {
  const store = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks walk the whole query cache, and their warnings would log case content.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
  await store.dispatch(settingsApi.endpoints.getSettings.initiate()).unwrap();
  return store;
}
