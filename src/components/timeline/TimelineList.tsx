import { ReactNode } from 'react';
import { useListTimelinePageQuery } from '../../store/timelineApi';
import { EventQuery } from '../../types/event';
import { TimelineOutline } from '../../usecases/timeline/getTimelineOutline';
import { formatCount } from '../../utils/format';
import { getPageRange, getPageRow } from '../../utils/paging';
import { MonthGroupedList } from '../lists/MonthGroupedList';
import { PendingRow } from '../lists/PendingRow';
import { EventCard } from './EventCard';

interface TimelineListProps {
  outline: TimelineOutline;
  headerAction?: ReactNode;
  onPressEvent(eventId: string): void;
}

export function TimelineList({
  outline,
  headerAction,
  onPressEvent,
}: TimelineListProps): ReactNode {
  const { request, months, savedEventIndex } = outline;
  return (
    <MonthGroupedList
      key={JSON.stringify(request)}
      months={months}
      initialRowIndex={savedEventIndex ?? 0}
      headerAction={headerAction}
      formatRowCount={rowCount => formatCount(rowCount, 'event')}
      renderRow={rowIndex => (
        <TimelineRow query={request.query} rowIndex={rowIndex} onPressEvent={onPressEvent} />
      )}
    />
  );
}

interface TimelineRowProps extends Pick<TimelineListProps, 'onPressEvent'> {
  query: EventQuery;
  rowIndex: number;
}

function TimelineRow({ query, rowIndex, onPressEvent }: TimelineRowProps): ReactNode {
  const pageQuery = useListTimelinePageQuery({ query, range: getPageRange(rowIndex) });
  const entry = getPageRow(pageQuery.currentData, rowIndex);
  return entry ? (
    <EventCard {...entry} onPress={() => onPressEvent(entry.event.id)} />
  ) : (
    <PendingRow query={pageQuery} />
  );
}
