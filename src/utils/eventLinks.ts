import { CaseItem } from '../types/caseItem';
import { EventLinks } from '../types/event';
import { toggleMember } from './arrays';

type ItemReference = Pick<CaseItem, 'type' | 'id'>;

const LINK_FIELDS = { evidence: 'evidenceIds', recording: 'recordingIds', log: 'logIds' } as const;

export function listLinkedIds(links: EventLinks): string[] {
  return [...links.evidenceIds, ...links.recordingIds, ...links.logIds];
}

export function isItemLinked(links: EventLinks, item: ItemReference): boolean {
  return links[LINK_FIELDS[item.type]].includes(item.id);
}

/** Returns the cited message indices of the chat `evidenceId`, in ascending order. */
export function listCitedMessageIndices(links: EventLinks, evidenceId: string): number[] {
  return links.messageLinks
    .filter(link => link.evidenceId === evidenceId)
    .map(link => link.messageIndex)
    .sort((first, second) => first - second);
}

/** Unlinking a chat also removes the citations of its messages. */
export function toggleLink(links: EventLinks, item: ItemReference): EventLinks {
  const field = LINK_FIELDS[item.type];
  return {
    ...links,
    [field]: toggleMember(links[field], item.id),
    messageLinks: links.messageLinks.filter(link => link.evidenceId !== item.id),
  };
}
