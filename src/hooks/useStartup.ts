import { useEffect, useReducer, useState } from 'react';
import { ErrorCode } from '../constants/errorMessages';
import { AppStore, createStore } from '../store/createStore';
import { AppDependencies, AppServices } from '../types/dependencies';
import { startApp } from '../usecases/startup/startApp';
import { createTaskQueue } from '../utils/async';
import { getErrorCode } from '../utils/errors';
import { logError } from '../utils/logger';

export type StartupState =
  | { status: 'loading' }
  | { status: 'failed'; errorCode: ErrorCode }
  | { status: 'ready'; store: AppStore };

// Android can recreate the activity in a living process. A launch waits for the previous shutdown.
const enqueueTask = createTaskQueue();

export function useStartup(services: AppServices): { state: StartupState; restartApp(): void } {
  const [launchIndex, restartApp] = useReducer((index: number) => index + 1, 0);
  const [outcome, setOutcome] = useState<{ launchIndex: number; state: StartupState }>();

  useEffect(() => {
    let dependencies: AppDependencies | undefined;

    enqueueTask(async () => {
      dependencies = await startApp(services);
      setOutcome({
        launchIndex,
        state: { status: 'ready', store: await createStore(dependencies) },
      });
    }).catch(error => {
      logError('startApp', error);
      setOutcome({ launchIndex, state: { status: 'failed', errorCode: getErrorCode(error) } });
    });

    return () => {
      enqueueTask(async () => {
        await dependencies?.jobRunner.abortJobs();
        await dependencies?.database.close();
      }).catch(error => logError('stopApp', error));
    };
  }, [launchIndex, services]);

  return {
    state: outcome?.launchIndex === launchIndex ? outcome.state : { status: 'loading' },
    restartApp,
  };
}
