import { ReactNode } from 'react';
import { BackupContents } from '../../types/backup';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { BackedUpCaseRow } from './BackedUpCaseRow';
import { ProblemList } from './ProblemList';

interface BackupSummaryProps {
  title: string;
  contents: BackupContents;
}

export function BackupSummary({ title, contents }: BackupSummaryProps): ReactNode {
  return (
    <>
      <ProblemList problems={contents.problems} cases={contents.cases} />
      <Section title={title}>
        <RowGroup>
          {contents.cases.map(backedUpCase => (
            <BackedUpCaseRow key={backedUpCase.id} backedUpCase={backedUpCase} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
