import { ReactNode } from 'react';
import { FlowProgress } from '../../components/backup/FlowProgress';
import { FlowScreen } from '../../components/backup/FlowScreen';
import { RestoreSteps } from '../../components/backup/RestoreSteps';
import { QueryView } from '../../components/ui/QueryView';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useGetBackupOverviewQuery } from '../../store/backupApi';
import { startRestore } from '../../store/restoreThunks';
import { ScreenProps } from '../../types/routes';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactNode {
  const dispatch = useAppDispatch();
  const overviewQuery = useGetBackupOverviewQuery();
  const percent = useAppSelector(state => state.backup.restore.percent);
  // After an unlock, the query waits for the transaction of a running restore.
  const progress =
    percent === null ? undefined : (
      <FlowProgress flowName="restore" title="Restoring your cases" percent={percent} />
    );

  return (
    <FlowScreen flowName="restore" title="Restore">
      <QueryView query={overviewQuery} skeleton={progress}>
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
