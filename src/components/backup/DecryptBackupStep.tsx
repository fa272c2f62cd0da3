import { zodResolver } from '@hookform/resolvers/zod';
import { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useAppDispatch } from '../../hooks/useAppStore';
import { closeFlow } from '../../store/backupFlowThunks';
import { startDecryption } from '../../store/restoreThunks';
import { EncryptedBackup } from '../../types/backup';
import { Button } from '../ui/Button';
import { ArchiveCard } from './ArchiveCard';
import { FlowStep } from './FlowStep';
import { existingPassphraseSchema } from './passphraseSchemas';
import { SecretField } from './SecretField';
import { StepHeading } from './StepHeading';

interface DecryptBackupStepProps {
  fileName: string | null;
  encryptedBackup: EncryptedBackup;
}

export function DecryptBackupStep({
  fileName,
  encryptedBackup,
}: DecryptBackupStepProps): ReactNode {
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useForm({
    defaultValues: { passphrase: '' },
    resolver: zodResolver(existingPassphraseSchema),
  });
  const submitForm = handleSubmit(({ passphrase }) =>
    dispatch(startDecryption(encryptedBackup, passphrase)),
  );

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
      <ArchiveCard
        fileName={fileName ?? 'Backup file'}
        sizeBytes={encryptedBackup.extractedSizeBytes}
        isEncrypted
      />
      <SecretField
        control={control}
        name="passphrase"
        label="Passphrase"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label="Choose another file"
        variant="text"
        onPress={() => dispatch(closeFlow('restore'))}
      />
    </FlowStep>
  );
}
