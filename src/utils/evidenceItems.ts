import { MAX_TEXT_SIZE_BYTES } from '../constants/evidenceLimits';
import { CaseItem } from '../types/caseItem';
import { EventFields } from '../types/event';
import { EvidenceFilter, EvidenceItem } from '../types/evidence';
import { opensAsConversation } from './chatStatus';
import { splitFileName } from './fileNames';

/** True for text that is stored without passages because of its size. */
export function isTextTooLarge({
  kind,
  sizeBytes,
  chatStatus,
}: Pick<EvidenceItem, 'kind' | 'sizeBytes' | 'chatStatus'>): boolean {
  return kind === 'text' && sizeBytes > MAX_TEXT_SIZE_BYTES && !opensAsConversation(chatStatus);
}

export function toCaseItem(item: EvidenceItem): CaseItem {
  return { ...item, type: 'evidence', date: item.originalDate };
}

/** The original name, or the title with the stored extension for a file that had no name. */
export function getSharedFileName({ fileName, fileUri, title }: EvidenceItem): string {
  const hasExtension = splitFileName(fileName ?? '').extension !== '';
  return `${fileName ?? title}${hasExtension ? '' : splitFileName(fileUri).extension}`;
}

/** An event for several items gets their earliest date and no title. */
export function buildEventPrefill(items: EvidenceItem[]): Partial<EventFields> {
  const [date] = items.flatMap(item => item.originalDate ?? []).sort();
  return {
    title: items.length === 1 ? items[0].title : '',
    date,
    evidenceIds: items.map(item => item.id),
  };
}

export function isFilterActive(filter: EvidenceFilter): boolean {
  return Object.values(filter).some(Boolean);
}
