import { memo, ReactNode } from 'react';
import { useListTimelinePageQuery } from '../../store/timelineApi';
import { EventQuery } from '../../types/event';
import { SortOrder } from '../../types/paging';
import { TimelineOutline } from '../../usecases/timeline/getTimelineOutline';
import { formatCount } from '../../utils/format';
import { getPageRange, getPageRow } from '../../utils/paging';
import { MonthGroupedList } from '../lists/MonthGroupedList';
import { PendingRow } from '../lists/PendingRow';
import { EventCard } from './EventCard';
import { SortToggle } from './SortToggle';

interface TimelineListProps {
  outline: TimelineOutline;
  /** Without it, the list has no sort toggle. */
  onChangeSortOrder?(sortOrder: SortOrder): void;
  onPressEvent(eventId: string): void;
}

export const TimelineList = memo(
  ({ outline, onChangeSortOrder, onPressEvent }: TimelineListProps): ReactNode => {
    const { request, months, savedEventIndex } = outline;
    const { sortOrder = 'oldestFirst' } = request.query;
    return (
      <MonthGroupedList
        key={JSON.stringify(request)}
        months={months}
        initialRowIndex={savedEventIndex ?? 0}
        headerAction={
          onChangeSortOrder && <SortToggle sortOrder={sortOrder} onChange={onChangeSortOrder} />
        }
        formatRowCount={rowCount => formatCount(rowCount, 'event')}
        renderRow={rowIndex => (
          <TimelineRow query={request.query} rowIndex={rowIndex} onPressEvent={onPressEvent} />
        )}
      />
    );
  },
);

interface TimelineRowProps extends Pick<TimelineListProps, 'onPressEvent'> {
  query: EventQuery;
  rowIndex: number;
}

function TimelineRow({ query, rowIndex, onPressEvent }: TimelineRowProps): ReactNode {
  const pageQuery = useListTimelinePageQuery({ query, range: getPageRange(rowIndex) });
  const entry = getPageRow(pageQuery.currentData, rowIndex);
  return entry ? <EventCard {...entry} onPress={onPressEvent} /> : <PendingRow query={pageQuery} />;
}
