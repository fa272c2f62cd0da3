import { ReactNode } from 'react';
import { FlowScreen } from '../../components/backup/FlowScreen';
import { OriginalsOptionsStep } from '../../components/originals/OriginalsOptionsStep';
import { ShareOriginalsStep } from '../../components/originals/ShareOriginalsStep';
import { QueryView } from '../../components/ui/QueryView';
import { useAppSelector } from '../../hooks/useAppStore';
import { usePlanOriginalsQuery } from '../../store/backupApi';
import { ScreenProps } from '../../types/routes';

export function ShareOriginalsScreen({ route }: ScreenProps<'ShareOriginals'>): ReactNode {
  const { reportId } = route.params;
  const step = useAppSelector(state => state.backup.originals.step);
  const planQuery = usePlanOriginalsQuery(reportId);

  return (
    <FlowScreen flowName="originals" title="Share with original files">
      {step.name !== 'start' && step.reportId === reportId ? (
        <ShareOriginalsStep step={step} />
      ) : (
        <QueryView query={planQuery}>
          {plan => <OriginalsOptionsStep reportId={reportId} plan={plan} />}
        </QueryView>
      )}
    </FlowScreen>
  );
}
