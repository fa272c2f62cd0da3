import { listCaseItems } from '../../repositories/caseItemRepository';
import { listEvents } from '../../repositories/eventRepository';
import { CaseItem } from '../../types/caseItem';
import { AppDependencies } from '../../types/dependencies';
import { EventQuery, TimelineEvent } from '../../types/event';
import { PageRange } from '../../types/paging';
import { isItemLinked, listLinkedIds } from '../../utils/eventLinks';

export interface TimelineEntry {
  event: TimelineEvent;
  linkedItems: CaseItem[];
}

export async function listTimelinePage(
  { database }: AppDependencies,
  { query, range }: { query: EventQuery; range: PageRange },
): Promise<TimelineEntry[]> {
  const events = await listEvents(database, query, range);
  const items = await listCaseItems(database, events.flatMap(listLinkedIds));
  return events.map(event => ({
    event,
    linkedItems: items.filter(item => isItemLinked(event, item)),
  }));
}
