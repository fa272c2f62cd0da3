import { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { ReviewedRestore } from '../../store/restoreThunks';
import { formatCount } from '../../utils/format';
import { Button } from '../ui/Button';
import { ScreenBody } from '../ui/ScreenBody';
import { ScreenFooter } from '../ui/ScreenFooter';
import { StepHeading } from '../ui/StepHeading';
import { BackupSummary } from './BackupSummary';
import { ChooseBackupStep } from './ChooseBackupStep';
import { DecryptBackupStep } from './DecryptBackupStep';
import { ReviewBackupStep } from './ReviewBackupStep';

interface RestoreStepsProps {
  existingCaseIds: string[];
  /** Shown with the backup's contents, before the user confirms. */
  reviewNotice?: string;
  onRestore(request: ReviewedRestore): void;
  onDone(): void;
}

/** Uses no query and no navigator, because the startup error screen has neither. */
export function RestoreSteps({
  existingCaseIds,
  reviewNotice,
  onRestore,
  onDone,
}: RestoreStepsProps): ReactNode {
  const step = useAppSelector(state => state.backup.restore.step);

  switch (step.name) {
    case 'start':
      return <ChooseBackupStep />;
    case 'passphrase':
      return <DecryptBackupStep fileName={step.fileName} encryptedBackup={step.encryptedBackup} />;
    case 'review':
      return (
        <ReviewBackupStep
          contents={step.contents}
          existingCaseIds={existingCaseIds}
          notice={reviewNotice}
          onRestore={caseIds =>
            onRestore({ backup: step.backup, contents: step.contents, caseIds })
          }
        />
      );
    case 'done':
      return (
        <>
          <ScreenBody>
            <StepHeading
              icon="check"
              title={`${formatCount(step.contents.cases.length, 'case')} restored`}
              message="Your backup file has not changed. Keep it, and its passphrase, somewhere safe."
            />
            <BackupSummary title="Now on this phone" contents={step.contents} />
          </ScreenBody>
          <ScreenFooter>
            <Button label="Done" onPress={onDone} />
          </ScreenFooter>
        </>
      );
  }
}
