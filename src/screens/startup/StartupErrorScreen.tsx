import { ReactNode, useState } from 'react';
import { Button } from '../../components/ui/Button';
import { ErrorState } from '../../components/ui/ErrorState';
import { Screen } from '../../components/ui/Screen';
import { ERROR_MESSAGES, ErrorCode } from '../../constants/errorMessages';
import { useRestartApp } from '../../context/RestartContext';
import { RecoveryRestoreScreen } from '../backup/RecoveryRestoreScreen';

export function StartupErrorScreen({ errorCode }: { errorCode: ErrorCode }): ReactNode {
  const restartApp = useRestartApp();
  const [isRestoring, setIsRestoring] = useState(false);

  if (errorCode === 'wipeUnfinished') {
    return (
      <Screen>
        <ErrorState
          title="Deleting did not finish"
          message={ERROR_MESSAGES[errorCode]}
          onRetry={restartApp}
        />
      </Screen>
    );
  }
  if (isRestoring) {
    return <RecoveryRestoreScreen />;
  }
  return (
    <Screen>
      <ErrorState
        title="Daybinder could not open your data"
        message="Nothing has been deleted. Restart the phone or free some storage, then try again. Do not uninstall the app: that would erase your data."
        onRetry={restartApp}
      >
        <Button
          label="Restore from a backup file"
          variant="text"
          onPress={() => setIsRestoring(true)}
        />
      </ErrorState>
    </Screen>
  );
}
