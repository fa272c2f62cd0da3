import { ReactNode } from 'react';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { stopFlowJob } from '../../store/backupFlowThunks';
import { FlowName } from '../../store/backupSlice';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { ProgressCard } from '../ui/ProgressCard';
import { ScreenBody } from '../ui/ScreenBody';
import { ScreenFooter } from '../ui/ScreenFooter';

const FLOW_ERROR_MESSAGES = {
  ...ERROR_MESSAGES,
  notEnoughStorage: `${ERROR_MESSAGES.notEnoughStorage}. This needs free space of about twice the file’s size. Nothing was changed.`,
};

interface FlowStepProps {
  flowName: FlowName;
  /** Names the job that this step starts. */
  jobTitle: string;
  /** The button that starts the job. */
  action: ReactNode;
  children: ReactNode;
}

/** A step that starts a job. Progress replaces its content, and an error appears above `action`. */
export function FlowStep({ flowName, jobTitle, action, children }: FlowStepProps): ReactNode {
  const dispatch = useAppDispatch();
  const { percent, errorCode } = useAppSelector(state => state.backup[flowName]);

  if (percent !== null) {
    return (
      <>
        <EmptyState
          illustration={flowName === 'originals' ? 'evidence' : 'lock'}
          title={jobTitle}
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
  return (
    <>
      <ScreenBody>{children}</ScreenBody>
      <ScreenFooter>
        {errorCode !== null && <Banner tone="danger" message={FLOW_ERROR_MESSAGES[errorCode]} />}
        {action}
      </ScreenFooter>
    </>
  );
}
