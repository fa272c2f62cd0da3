import { ReactNode } from 'react';
import { OriginalFile, OriginalsPlan } from '../../types/backup';
import { listPlannedFiles } from '../../usecases/originals/planOriginals';
import { formatBytes, formatCount } from '../../utils/format';
import { sumSizeBytes } from '../../utils/sizes';
import { AppText } from '../ui/AppText';
import { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

interface FileGroup {
  icon: IconName;
  noun: string;
  files: OriginalFile[];
}

export function OriginalsContents({ plan }: { plan: OriginalsPlan }): ReactNode {
  const groups: FileGroup[] = [
    { icon: 'file-document-outline', noun: 'report PDF', files: plan.volumes },
    { icon: 'image-multiple-outline', noun: 'evidence file', files: plan.evidence },
    { icon: 'microphone-outline', noun: 'recording', files: plan.recordings },
  ];
  const totalBytes = sumSizeBytes(listPlannedFiles(plan));

  return (
    <Section title="In the ZIP file">
      <RowGroup>
        <ListRow
          title="Total size"
          subtitle="With a list of SHA-256 hashes"
          trailing={<AppText variant="heading">{formatBytes(totalBytes)}</AppText>}
        />
        {groups
          .filter(({ files }) => files.length > 0)
          .map(({ icon, noun, files }) => (
            <ListRow
              key={noun}
              icon={icon}
              title={formatCount(files.length, noun)}
              value={formatBytes(sumSizeBytes(files))}
            />
          ))}
      </RowGroup>
    </Section>
  );
}
