import {
  countEvents,
  countEventsByMonth,
  findEventIndex,
} from '../../repositories/eventRepository';
import { AppDependencies } from '../../types/dependencies';
import { EventQuery, TimelineEvent } from '../../types/event';
import { MonthCount } from '../../types/paging';

export interface TimelineRequest {
  query: EventQuery;
  /** The event to scroll into view. `updatedAt` makes each save a new request. */
  savedEvent: Pick<TimelineEvent, 'id' | 'updatedAt'> | null;
}

export interface TimelineOutline {
  request: TimelineRequest;
  months: MonthCount[];
  unfilteredCount: number;
  savedEventIndex: number | null;
}

/** Returns what the timeline needs to lay out every row before any page is loaded. */
export async function getTimelineOutline(
  { database }: AppDependencies,
  request: TimelineRequest,
): Promise<TimelineOutline> {
  const { query, savedEvent } = request;
  return {
    request,
    months: await countEventsByMonth(database, query),
    unfilteredCount: await countEvents(database, query.caseId),
    savedEventIndex: savedEvent && (await findEventIndex(database, query, savedEvent.id)),
  };
}
