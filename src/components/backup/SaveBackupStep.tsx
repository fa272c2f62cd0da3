import { useNavigation } from '@react-navigation/native';
import { ReactNode } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { useConfirmBackupSavedMutation } from '../../store/backupApi';
import { CreatedBackupStep, updateFlow } from '../../store/backupSlice';
import { Button } from '../ui/Button';
import { ScreenBody } from '../ui/ScreenBody';
import { ScreenFooter } from '../ui/ScreenFooter';
import { StepHeading } from '../ui/StepHeading';
import { ArchiveCard } from './ArchiveCard';
import { BackupSummary } from './BackupSummary';
import { useShareArchive } from './useShareArchive';

const HEADINGS = {
  ready: {
    icon: 'shield-check-outline',
    title: 'Checked and ready to save',
    message:
      'Save it away from this phone, somewhere only you can reach. Avoid shared accounts and family storage.',
  },
  shared: {
    icon: 'help',
    title: 'Did the file get saved?',
    message: 'Daybinder cannot see where it went. Check that it has arrived, then confirm here.',
  },
  done: {
    icon: 'check',
    title: 'Your backup is saved',
    message: 'To restore it on any phone, you need the file and its passphrase.',
  },
} as const;

export function SaveBackupStep({ step }: { step: CreatedBackupStep }): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const shareBackup = useShareArchive('backup', step);
  const showOutcome = useOutcomeToast();
  const [confirmBackupSaved] = useConfirmBackupSavedMutation();

  async function confirmSaved(): Promise<void> {
    if (await showOutcome(confirmBackupSaved(step.contents).unwrap())) {
      dispatch(updateFlow({ flowName: 'backup', step: { ...step, name: 'done' } }));
    }
  }

  return (
    <>
      <ScreenBody>
        <StepHeading {...HEADINGS[step.name]} />
        <ArchiveCard {...step.archive} isEncrypted />
        <BackupSummary title="In this backup" contents={step.contents} />
      </ScreenBody>
      <ScreenFooter>
        {step.name === 'ready' && (
          <Button label="Save backup file" icon="share-variant-outline" onPress={shareBackup} />
        )}
        {step.name === 'shared' && (
          <>
            <Button label="Yes, it is saved" icon="check" onPress={confirmSaved} />
            <Button label="Save it again" variant="text" onPress={shareBackup} />
          </>
        )}
        {step.name === 'done' && <Button label="Done" onPress={navigation.goBack} />}
      </ScreenFooter>
    </>
  );
}
