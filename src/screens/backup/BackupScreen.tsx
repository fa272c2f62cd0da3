import { ReactNode } from 'react';
import { FlowScreen } from '../../components/backup/FlowScreen';
import { NewBackupStep } from '../../components/backup/NewBackupStep';
import { SaveBackupStep } from '../../components/backup/SaveBackupStep';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { useAppSelector } from '../../hooks/useAppStore';
import { useGetBackupOverviewQuery } from '../../store/backupApi';
import { ScreenProps } from '../../types/routes';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactNode {
  const step = useAppSelector(state => state.backup.backup.step);
  const overviewQuery = useGetBackupOverviewQuery();

  return (
    <FlowScreen flowName="backup" title="Backup file">
      {step.name === 'start' ? (
        <QueryView query={overviewQuery}>
          {({ caseIds, estimatedBytes }) =>
            caseIds.length > 0 ? (
              <NewBackupStep caseCount={caseIds.length} estimatedBytes={estimatedBytes} />
            ) : (
              <NothingToBackUp onRestore={() => navigation.replace('Restore')} />
            )
          }
        </QueryView>
      ) : (
        <SaveBackupStep step={step} />
      )}
    </FlowScreen>
  );
}

function NothingToBackUp({ onRestore }: { onRestore(): void }): ReactNode {
  return (
    <EmptyState
      illustration="lock"
      title="Nothing to back up yet"
      message="Once you have a case, you can save it here as one encrypted file."
    >
      <Button label="Restore from a backup file" variant="text" onPress={onRestore} />
    </EmptyState>
  );
}
