import { combineSlices, configureStore, Store } from '@reduxjs/toolkit';
import { AppServices } from '../types/dependencies';
import { RecoveryDependencies } from '../usecases/backup/replaceUnreadableData';
import { createJobRunner } from '../utils/jobRunner';
import { backupSlice } from './backupSlice';

/** The store of the startup error screen. It has no database, so it runs only FlowThunks. */
export function createRecoveryStore(services: AppServices): Store {
  const extraArgument: RecoveryDependencies = {
    ...services,
    jobRunner: createJobRunner(services.keepAwake),
  };
  return configureStore({
    reducer: combineSlices(backupSlice),
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
