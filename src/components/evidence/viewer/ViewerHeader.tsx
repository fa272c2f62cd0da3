import { useNavigation } from '@react-navigation/native';
import { ReactNode } from 'react';
import { EvidenceItem } from '../../../types/evidence';
import { getSharedFileName } from '../../../utils/evidenceItems';
import { formatEvidenceNumber } from '../../../utils/format';
import { useShareFiles } from '../../sharing/useShareFiles';
import { IconButton } from '../../ui/IconButton';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useDeleteEvidence } from '../useDeleteEvidence';

export function ViewerHeader({
  item,
  onDeleted,
}: {
  item: EvidenceItem;
  onDeleted(): void;
}): ReactNode {
  const navigation = useNavigation();
  const shareFiles = useShareFiles();
  const deleteEvidence = useDeleteEvidence();
  const { id, caseId, fileUri, mimeType } = item;

  return (
    <ScreenHeader title={formatEvidenceNumber(item.number)}>
      <IconButton
        icon="pencil-outline"
        label="Edit details"
        onPress={() => navigation.navigate('EvidenceForm', { evidenceId: id })}
      />
      <IconButton
        icon="export-variant"
        label="Share original"
        onPress={() =>
          shareFiles({ files: [{ fileUri, fileName: getSharedFileName(item) }], mimeType })
        }
      />
      <IconButton
        icon="trash-can-outline"
        label="Delete item"
        onPress={async () => (await deleteEvidence({ caseId, evidenceIds: [id] })) && onDeleted()}
      />
    </ScreenHeader>
  );
}
