import { zodResolver } from '@hookform/resolvers/zod';
import { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useAppDispatch } from '../../hooks/useAppStore';
import { startBackup } from '../../store/backupThunks';
import { formatBytes, formatCount } from '../../utils/format';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { StepHeading } from '../ui/StepHeading';
import { FlowStep } from './FlowStep';
import { MIN_PASSPHRASE_LENGTH, newPassphraseSchema } from './passphraseSchemas';
import { SecretField } from './SecretField';

interface NewBackupStepProps {
  caseCount: number;
  estimatedBytes: number;
}

export function NewBackupStep({ caseCount, estimatedBytes }: NewBackupStepProps): ReactNode {
  const dispatch = useAppDispatch();
  // Not useDraftForm: a passphrase must never be written to the database.
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { passphrase: '', confirmation: '' },
    resolver: zodResolver(newPassphraseSchema),
  });
  const submitForm = handleSubmit(({ passphrase }) => dispatch(startBackup(passphrase)));
  const casesText = caseCount === 1 ? 'case' : formatCount(caseCount, 'case');

  return (
    <FlowStep
      flowName="backup"
      jobTitle="Making and checking your backup"
      action={<Button label="Make backup file" icon="archive-lock-outline" onPress={submitForm} />}
    >
      <StepHeading
        icon="archive-lock-outline"
        title="In case you lose this phone"
        message={`Your phone’s own backups leave Daybinder out. This puts your ${casesText} into one encrypted file of about ${formatBytes(estimatedBytes)}.`}
      />
      <SecretField
        control={control}
        name="passphrase"
        label="Passphrase"
        hint={`${MIN_PASSPHRASE_LENGTH} characters or more. Use four or five unrelated words that nobody close to you could guess.`}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('confirmation')}
      />
      <SecretField
        control={control}
        name="confirmation"
        label="Passphrase again"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Banner
        tone="warning"
        icon="key-outline"
        message="A forgotten passphrase cannot be reset. Keep it somewhere safe, away from this phone."
      />
    </FlowStep>
  );
}
