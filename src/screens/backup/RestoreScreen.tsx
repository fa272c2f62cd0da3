import { ReactNode } from 'react';
import { FlowScreen } from '../../components/backup/FlowScreen';
import { RestoreSteps } from '../../components/backup/RestoreSteps';
import { QueryView } from '../../components/ui/QueryView';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useGetBackupOverviewQuery } from '../../store/backupApi';
import { startRestore } from '../../store/restoreThunks';
import { ScreenProps } from '../../types/routes';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactNode {
  const dispatch = useAppDispatch();
  const overviewQuery = useGetBackupOverviewQuery();

  return (
    <FlowScreen flowName="restore" title="Restore">
      <QueryView query={overviewQuery}>
        {({ caseIds }) => (
          <RestoreSteps
            existingCaseIds={caseIds}
            onRestore={request => dispatch(startRestore(request))}
            onDone={navigation.goBack}
          />
        )}
      </QueryView>
    </FlowScreen>
  );
}
