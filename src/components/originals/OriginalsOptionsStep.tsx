import { zodResolver } from '@hookform/resolvers/zod';
import { ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAppDispatch } from '../../hooks/useAppStore';
import { startOriginalsArchive } from '../../store/backupThunks';
import { OriginalsPlan } from '../../types/backup';
import { FlowStep } from '../backup/FlowStep';
import { MIN_PASSPHRASE_LENGTH, zipPasswordSchema } from '../backup/passphraseSchemas';
import { ProblemList } from '../backup/ProblemList';
import { SecretField } from '../backup/SecretField';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';
import { OriginalsContents } from './OriginalsContents';

interface OriginalsOptionsStepProps {
  reportId: string;
  plan: OriginalsPlan;
}

export function OriginalsOptionsStep({ reportId, plan }: OriginalsOptionsStepProps): ReactNode {
  const dispatch = useAppDispatch();
  const [hasPassword, setHasPassword] = useState(false);
  const { control, handleSubmit } = useForm({
    defaultValues: { password: '' },
    resolver: zodResolver(zipPasswordSchema),
  });
  const submitForm = hasPassword
    ? handleSubmit(({ password }) => dispatch(startOriginalsArchive({ reportId, password })))
    : () => dispatch(startOriginalsArchive({ reportId }));

  return (
    <FlowStep
      flowName="originals"
      jobTitle="Making your ZIP file"
      action={<Button label="Make ZIP file" icon="folder-zip-outline" onPress={submitForm} />}
    >
      <Banner
        tone="warning"
        icon="map-marker-alert-outline"
        message="Originals are shared untouched. Photos and videos may hold location data, and a chat export holds the whole chat, not only the messages you cited."
      />
      <OriginalsContents plan={plan} />
      <ProblemList problems={plan.deletedItems} />
      <RowGroup>
        <SwitchRow
          icon="lock-outline"
          title="Protect with a password"
          subtitle="Needs a program such as 7-Zip"
          isOn={hasPassword}
          onChange={setHasPassword}
        />
      </RowGroup>
      {hasPassword && (
        <SecretField
          control={control}
          name="password"
          label="Password"
          hint={`${MIN_PASSPHRASE_LENGTH} characters or more. Pass it on separately, for example by phone. File names stay readable without it.`}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
      )}
    </FlowStep>
  );
}
