import { ReactNode } from 'react';
import { ErrorState } from '../../components/ui/ErrorState';
import { Screen } from '../../components/ui/Screen';
import { useRestartApp } from '../../context/RestartContext';

export function StartupErrorScreen(): ReactNode {
  const restartApp = useRestartApp();
  return (
    <Screen>
      <ErrorState
        title="Daybinder could not open your data"
        message="Nothing has been deleted. Restart the phone or free some storage, then try again. Do not uninstall the app: that would erase your data."
        onRetry={restartApp}
      />
    </Screen>
  );
}
