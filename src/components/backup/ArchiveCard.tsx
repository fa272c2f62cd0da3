import { ReactNode } from 'react';
import { formatBytes, joinDetails } from '../../utils/format';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

interface ArchiveCardProps {
  fileName: string;
  sizeBytes: number;
  isEncrypted: boolean;
}

export function ArchiveCard({ fileName, sizeBytes, isEncrypted }: ArchiveCardProps): ReactNode {
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={isEncrypted ? 'archive-lock-outline' : 'folder-zip-outline'} />}
        title={fileName}
        subtitle={joinDetails(formatBytes(sizeBytes), isEncrypted ? 'Encrypted' : 'No password')}
      />
    </RowGroup>
  );
}
