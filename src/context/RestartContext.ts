import { createContext, useContext } from 'react';

export const RestartContext = createContext<(() => void) | null>(null);

/** Returns a function that discards all in-memory state and runs startup again. */
export function useRestartApp(): () => void {
  const restartApp = useContext(RestartContext);
  if (restartApp === null) {
    throw new Error('useRestartApp was called outside RestartContext');
  }
  return restartApp;
}
