import { zodResolver } from '@hookform/resolvers/zod';
import { ReactNode, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { closeFlow } from '../../store/backupFlowThunks';
import { startDecryption } from '../../store/restoreThunks';
import { EncryptedBackup } from '../../types/backup';
import { Button } from '../ui/Button';
import { StepHeading } from '../ui/StepHeading';
import { ArchiveCard } from './ArchiveCard';
import { FlowStep } from './FlowStep';
import { existingPassphraseSchema } from './passphraseSchemas';
import { SecretField } from './SecretField';

interface DecryptBackupStepProps {
  fileName: string | null;
  encryptedBackup: EncryptedBackup;
}

export function DecryptBackupStep({
  fileName,
  encryptedBackup,
}: DecryptBackupStepProps): ReactNode {
  const dispatch = useAppDispatch();
  const errorCode = useAppSelector(state => state.backup.restore.errorCode);
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { passphrase: '' },
    resolver: zodResolver(existingPassphraseSchema),
  });
  // Not awaited: the form clears its errors when this handler resolves.
  const submitForm = handleSubmit(({ passphrase }) => {
    dispatch(startDecryption(encryptedBackup, passphrase));
  });

  useEffect(() => {
    if (errorCode === 'wrongPassphrase') {
      setError('passphrase', { message: ERROR_MESSAGES.wrongPassphrase });
    }
  }, [errorCode, setError]);

  return (
    <FlowStep
      flowName="restore"
      jobTitle="Checking your backup"
      action={<Button label="Open backup" icon="lock-open-outline" onPress={submitForm} />}
    >
      <StepHeading
        icon="key-outline"
        title="Enter the passphrase"
        message="You chose it when you made this backup."
      />
      <SecretField
        control={control}
        name="passphrase"
        label="Passphrase"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <ArchiveCard
        fileName={fileName ?? 'Backup file'}
        sizeBytes={encryptedBackup.extractedSizeBytes}
        isEncrypted
      />
      <Button
        label="Choose another file"
        variant="text"
        onPress={() => dispatch(closeFlow('restore'))}
      />
    </FlowStep>
  );
}
