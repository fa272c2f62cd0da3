import { ReactNode } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { stopFlowJob } from '../../store/backupFlowThunks';
import { FlowName } from '../../store/backupSlice';
import { EmptyState } from '../ui/EmptyState';
import { ProgressCard } from '../ui/ProgressCard';
import { ScreenFooter } from '../ui/ScreenFooter';

interface FlowProgressProps {
  flowName: FlowName;
  title: string;
  percent: number;
}

export function FlowProgress({ flowName, title, percent }: FlowProgressProps): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <>
      <EmptyState
        illustration={flowName === 'originals' ? 'evidence' : 'lock'}
        title={title}
        message="Keep Daybinder open. With many photos or videos, this can take a few minutes."
      />
      <ScreenFooter>
        <ProgressCard
          label={`${percent}% done`}
          fraction={percent / 100}
          onStop={() => dispatch(stopFlowJob(flowName))}
        />
      </ScreenFooter>
    </>
  );
}
