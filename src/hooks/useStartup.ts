import { useCallback, useEffect, useState } from 'react';
import { AppStore, createStore } from '../store/createStore';
import { AppServices } from '../types/dependencies';
import { startApp } from '../usecases/startup/startApp';
import { logError } from '../utils/logger';

export type StartupState =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; store: AppStore };

async function launchStore(services: AppServices): Promise<AppStore> {
  const dependencies = await startApp(services);
  try {
    return await createStore(dependencies);
  } catch (error) {
    await dependencies.database.close();
    throw error;
  }
}

/** The caller of `restartApp` must have closed the database, if it was open. */
export function useStartup(services: AppServices): { state: StartupState; restartApp(): void } {
  const [state, setState] = useState<StartupState>({ status: 'loading' });

  const restartApp = useCallback(() => {
    setState({ status: 'loading' });
    launchStore(services).then(
      store => setState({ status: 'ready', store }),
      error => {
        logError('startApp', error);
        setState({ status: 'failed' });
      },
    );
  }, [services]);

  useEffect(restartApp, [restartApp]);
  return { state, restartApp };
}
