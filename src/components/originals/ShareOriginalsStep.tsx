import { useNavigation } from '@react-navigation/native';
import { ReactNode } from 'react';
import { CreatedOriginalsStep } from '../../store/backupSlice';
import { ArchiveCard } from '../backup/ArchiveCard';
import { ProblemList } from '../backup/ProblemList';
import { useShareArchive } from '../backup/useShareArchive';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ScreenBody } from '../ui/ScreenBody';
import { ScreenFooter } from '../ui/ScreenFooter';
import { StepHeading } from '../ui/StepHeading';

const TYPICAL_EMAIL_LIMIT_BYTES = 20_000_000;

export function ShareOriginalsStep({ step }: { step: CreatedOriginalsStep }): ReactNode {
  const { archive, isEncrypted, problems } = step;
  const navigation = useNavigation();
  const shareArchive = useShareArchive('originals', step);

  return (
    <>
      <ScreenBody>
        <StepHeading
          icon="check"
          title="Ready to share"
          message="Each file is named by its number and title in the report."
        />
        <ArchiveCard {...archive} isEncrypted={isEncrypted} />
        {archive.sizeBytes > TYPICAL_EMAIL_LIMIT_BYTES && (
          <Banner message="This may be too large for email. Ask how the recipient takes large files." />
        )}
        <ProblemList problems={problems} />
      </ScreenBody>
      <ScreenFooter>
        <Button label="Share ZIP file" icon="share-variant-outline" onPress={shareArchive} />
        <Button label="Done" variant="text" onPress={navigation.goBack} />
      </ScreenFooter>
    </>
  );
}
