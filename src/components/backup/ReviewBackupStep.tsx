import { ReactNode, useState } from 'react';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { BackupContents } from '../../types/backup';
import { formatCount } from '../../utils/format';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { StepHeading } from '../ui/StepHeading';
import { BackedUpCaseRow } from './BackedUpCaseRow';
import { ExistingCaseChoice } from './ExistingCaseChoice';
import { FlowStep } from './FlowStep';
import { ProblemList } from './ProblemList';

interface ReviewBackupStepProps {
  contents: BackupContents;
  existingCaseIds: string[];
  notice?: string;
  onRestore(caseIds: string[]): void;
}

export function ReviewBackupStep({
  contents,
  existingCaseIds,
  notice,
  onRestore,
}: ReviewBackupStepProps): ReactNode {
  const { formatTimestamp } = useDateFormatter();
  const [skippedCaseIds, setSkippedCaseIds] = useState(existingCaseIds);
  const caseIds = contents.cases.map(({ id }) => id).filter(id => !skippedCaseIds.includes(id));
  const isIntact = contents.problems.length === 0;

  function setCaseSkipped(caseId: string, isSkipped: boolean): void {
    const otherIds = skippedCaseIds.filter(id => id !== caseId);
    setSkippedCaseIds(isSkipped ? [...otherIds, caseId] : otherIds);
  }

  return (
    <FlowStep
      flowName="restore"
      jobTitle="Restoring your cases"
      action={
        <Button
          label={
            caseIds.length > 0 ? `Restore ${formatCount(caseIds.length, 'case')}` : 'Nothing to add'
          }
          icon="backup-restore"
          isDisabled={caseIds.length === 0}
          onPress={() => onRestore(caseIds)}
        />
      }
    >
      <StepHeading
        icon={isIntact ? 'shield-check-outline' : 'shield-alert-outline'}
        title={isIntact ? 'Everything is intact' : 'Not everything is intact'}
        message={`This backup was made on ${formatTimestamp(contents.createdAt)}.${isIntact ? '' : ' All that is intact can be restored.'}`}
      />
      {notice !== undefined && <Banner message={notice} />}
      <ProblemList problems={contents.problems} cases={contents.cases} />
      <Section title="In this backup">
        {contents.cases.map(backedUpCase => (
          <RowGroup key={backedUpCase.id}>
            <BackedUpCaseRow backedUpCase={backedUpCase} />
            {existingCaseIds.includes(backedUpCase.id) && (
              <ExistingCaseChoice
                caseTitle={backedUpCase.title}
                isSkipped={skippedCaseIds.includes(backedUpCase.id)}
                onChange={isSkipped => setCaseSkipped(backedUpCase.id, isSkipped)}
              />
            )}
          </RowGroup>
        ))}
      </Section>
    </FlowStep>
  );
}
