import { ReactNode, useState } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { RestoreSteps } from '../../components/backup/RestoreSteps';
import { useFlowExit } from '../../components/backup/useFlowExit';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useRestartApp } from '../../context/RestartContext';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useBackButton } from '../../hooks/useBackButton';
import { createRecoveryStore } from '../../store/createRecoveryStore';
import { startRecoveryRestore } from '../../store/restoreThunks';

/** The restore flow for a database that cannot be opened. Leaving it runs startup again. */
export function RecoveryRestoreScreen(): ReactNode {
  const services = useServices();
  const [store] = useState(() => createRecoveryStore(services));
  return (
    <StoreProvider store={store}>
      <RecoveryRestoreContent />
    </StoreProvider>
  );
}

function RecoveryRestoreContent(): ReactNode {
  const dispatch = useAppDispatch();
  const restartApp = useRestartApp();
  const exitFlow = useFlowExit('restore');
  const exitAndRestart = (): Promise<void> => exitFlow(restartApp);
  useBackButton(exitAndRestart);

  return (
    <Screen>
      <ScreenHeader title="Restore" exitKind="close" onExit={exitAndRestart} />
      <RestoreSteps
        existingCaseIds={[]}
        reviewNotice="Daybinder will show only what this backup holds, and ask you to set up the lock again. The data that could not be opened is set aside on this phone, not deleted."
        onRestore={request => dispatch(startRecoveryRestore(request))}
        onDone={exitAndRestart}
      />
    </Screen>
  );
}
