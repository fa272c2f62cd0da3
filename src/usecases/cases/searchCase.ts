import { parseSearchTerms } from '../../database/textMatch';
import { listParsedChats } from '../../repositories/caseItemRepository';
import { searchChat } from '../../repositories/chatSearchRepository';
import { searchEvents, searchEvidenceText, searchItems } from '../../repositories/searchRepository';
import { SqlExecutor } from '../../types/database';
import { AppDependencies } from '../../types/dependencies';
import {
  HitGroup,
  ItemHit,
  SearchGroupName,
  SearchQuery,
  SearchRequest,
  SearchResults,
} from '../../types/search';

const INITIAL_HIT_LIMIT = 3;

/** Lists the items whose details match, then those in which only the text matches. */
async function searchEvidence(executor: SqlExecutor, query: SearchQuery): Promise<ItemHit[]> {
  const detailHits = await searchItems(executor, 'evidence', query);
  const textHits = await searchEvidenceText(
    executor,
    { ...query, limit: query.limit - detailHits.length },
    detailHits.map(hit => hit.id),
  );
  return [...detailHits, ...textHits];
}

async function searchMessages(
  executor: SqlExecutor,
  { caseId, terms, limit }: SearchQuery,
): Promise<ItemHit[]> {
  const hits: ItemHit[] = [];
  for (const chat of await listParsedChats(executor, caseId)) {
    const request = { evidenceId: chat.id, text: terms.text, limit: limit - hits.length };
    for (const { messageIndex, excerptSegments } of await searchChat(executor, request)) {
      hits.push({ ...chat, contentIndex: messageIndex, titleSegments: [], excerptSegments });
    }
    if (hits.length === limit) {
      break;
    }
  }
  return hits;
}

export async function searchCase(
  { database }: AppDependencies,
  { caseId, text, limits }: SearchRequest,
): Promise<SearchResults> {
  const terms = parseSearchTerms(text);

  async function searchGroup<Hit>(
    name: SearchGroupName,
    findHits: (query: SearchQuery) => Promise<Hit[]>,
  ): Promise<HitGroup<Hit>> {
    const limit = limits?.[name] ?? INITIAL_HIT_LIMIT;
    // One extra hit shows whether the group has more, without counting every match.
    const hits = await findHits({ caseId, terms, limit: limit + 1 });
    return { hits: hits.slice(0, limit), hasMore: hits.length > limit };
  }

  return {
    events: await searchGroup('events', query => searchEvents(database, query)),
    evidence: await searchGroup('evidence', query => searchEvidence(database, query)),
    messages: await searchGroup('messages', query => searchMessages(database, query)),
    recordings: await searchGroup('recordings', query => searchItems(database, 'recording', query)),
    logEntries: await searchGroup('logEntries', query => searchItems(database, 'log', query)),
  };
}
