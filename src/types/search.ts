import { CaseItem } from './caseItem';
import { TimelineEvent } from './event';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

export const SEARCH_GROUP_NAMES = [
  'events',
  'evidence',
  'messages',
  'recordings',
  'logEntries',
] as const;
export type SearchGroupName = (typeof SEARCH_GROUP_NAMES)[number];

export interface SearchRequest {
  caseId: string;
  text: string;
  /** The hit limits of the groups that the user has expanded. */
  limits?: Partial<Record<SearchGroupName, number>>;
}

/** A row matches when it has every word of `text`. */
export interface SearchTerms {
  text: string;
  /** An FTS5 query for the words that the index holds. Empty when there are none. */
  matchExpression: string;
  /** The words that only a scan can find. */
  substrings: string[];
}

export interface SearchQuery {
  caseId: string;
  terms: SearchTerms;
  limit: number;
}

interface HitText {
  /** Empty when the title was not searched. */
  titleSegments: TextSegment[];
  excerptSegments: TextSegment[];
}

export interface EventHit
  extends HitText, Pick<TimelineEvent, 'id' | 'date' | 'datePrecision' | 'category'> {}

export type ItemHit = CaseItem &
  HitText & {
    /** The index of the matching passage or chat message, when the match is in the item's body. */
    contentIndex: number | null;
  };

export interface HitGroup<Hit> {
  hits: Hit[];
  hasMore: boolean;
}

export interface SearchResults {
  events: HitGroup<EventHit>;
  evidence: HitGroup<ItemHit>;
  messages: HitGroup<ItemHit>;
  recordings: HitGroup<ItemHit>;
  logEntries: HitGroup<ItemHit>;
}
