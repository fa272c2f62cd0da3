import { ReactNode } from 'react';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { FlowName, updateFlow } from '../../store/backupSlice';
import { Banner } from '../ui/Banner';
import { ScreenBody } from '../ui/ScreenBody';
import { ScreenFooter } from '../ui/ScreenFooter';
import { FlowProgress } from './FlowProgress';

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
    return <FlowProgress flowName={flowName} title={jobTitle} percent={percent} />;
  }
  // DecryptBackupStep shows a wrong passphrase beside its field.
  const hasErrorBanner = errorCode !== null && errorCode !== 'wrongPassphrase';
  return (
    <>
      <ScreenBody>{children}</ScreenBody>
      <ScreenFooter>
        {hasErrorBanner && (
          <Banner
            tone="danger"
            message={FLOW_ERROR_MESSAGES[errorCode]}
            onDismiss={() => dispatch(updateFlow({ flowName, errorCode: null }))}
          />
        )}
        {action}
      </ScreenFooter>
    </>
  );
}
