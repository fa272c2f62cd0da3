import { EVIDENCE_KIND_DISPLAY } from '../../constants/evidenceKinds';
import { EvidenceItem } from '../../types/evidence';
import { opensAsConversation } from '../../utils/chatStatus';
import { DateFormatter } from '../../utils/dateFormatter';
import { IconName } from '../ui/Icon';

export function getKindDisplay({ kind, chatStatus }: EvidenceItem): {
  label: string;
  icon: IconName;
} {
  return opensAsConversation(chatStatus)
    ? { label: 'Chat', icon: 'forum-outline' }
    : EVIDENCE_KIND_DISPLAY[kind];
}

export function formatOriginalDate(
  { originalDate }: EvidenceItem,
  { formatDate }: DateFormatter,
): string {
  return originalDate === null ? 'No date' : formatDate(originalDate);
}
