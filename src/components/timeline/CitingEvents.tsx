import { useNavigation } from '@react-navigation/native';
import { ReactNode } from 'react';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useListCitingEventsQuery } from '../../store/timelineApi';
import { EventFields } from '../../types/event';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { CategoryTile } from './CategoryTile';

interface CitingEventsProps {
  caseId: string;
  /** An evidence item, a recording or a log entry. */
  itemId: string;
  /** The values with which "Add to timeline" opens the event form. */
  prefill: Partial<EventFields>;
}

/** The events that link to an item, followed by "Add to timeline". */
export function CitingEvents({ caseId, itemId, prefill }: CitingEventsProps): ReactNode {
  const navigation = useNavigation();
  const { formatDate } = useDateFormatter();
  const { currentData: events = [] } = useListCitingEventsQuery(itemId);

  return (
    <RowGroup>
      {events.map(event => (
        <ListRow
          key={event.id}
          leading={<CategoryTile category={event.category} />}
          title={event.title}
          subtitle={formatDate(event.date, event.datePrecision)}
          numberOfLines={2}
          hasChevron
          onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        />
      ))}
      <ListRow
        icon="timeline-plus-outline"
        tone="primary"
        title="Add to timeline"
        onPress={() => navigation.navigate('NewEvent', { caseId, prefill })}
      />
    </RowGroup>
  );
}
