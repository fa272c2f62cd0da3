import { useNavigation } from '@react-navigation/native';
import { ReactNode } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { EvidenceItem } from '../../../types/evidence';
import { opensAsConversation } from '../../../utils/chatStatus';
import { resolveDataPath } from '../../../utils/paths';
import { Button } from '../../ui/Button';
import { FilePreview } from '../preview/FilePreview';
import { PreviewNotice } from '../preview/PreviewNotice';
import { EvidenceText } from './EvidenceText';

interface EvidenceContentProps {
  item: EvidenceItem;
  isFileMissing: boolean;
  initialPassageIndex?: number;
}

/** The content of an item that is not a decodable image. It fills its parent. */
export function EvidenceContent({
  item,
  isFileMissing,
  initialPassageIndex,
}: EvidenceContentProps): ReactNode {
  const navigation = useNavigation();
  const { fileStore } = useServices();

  if (opensAsConversation(item.chatStatus)) {
    return (
      <PreviewNotice icon="forum-outline" title="Chat export">
        <Button
          label="Open conversation"
          onPress={() => navigation.navigate('Chat', { evidenceId: item.id }, { pop: true })}
        />
      </PreviewNotice>
    );
  }
  if (item.textPreview !== null) {
    return <EvidenceText item={item} initialPassageIndex={initialPassageIndex} />;
  }
  if (isFileMissing) {
    return (
      <PreviewNotice
        icon="file-alert-outline"
        title="Nothing to show"
        message="The details you saved for this item are still here."
      />
    );
  }
  return (
    <FilePreview
      kind={item.kind}
      path={resolveDataPath(fileStore, item.fileUri)}
      fileName={item.title}
    />
  );
}
