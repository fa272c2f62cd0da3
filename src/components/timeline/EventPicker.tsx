import { ReactNode } from 'react';
import { useGetTimelineOutlineQuery } from '../../store/timelineApi';
import { EmptyState } from '../ui/EmptyState';
import { Overlay } from '../ui/Overlay';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { TimelineList } from './TimelineList';

interface EventPickerProps {
  caseId: string;
  /** Receives no value when the user cancels. */
  onClose(eventId?: string): void;
}

/** A full-screen prompt for one of the case's events. */
export function EventPicker({ caseId, onClose }: EventPickerProps): ReactNode {
  const outlineQuery = useGetTimelineOutlineQuery({
    query: { caseId, sortOrder: 'newestFirst' },
    savedEvent: null,
  });
  return (
    <Overlay onClose={onClose}>
      <Screen>
        <ScreenHeader title="Choose an event" exitKind="close" onExit={onClose} />
        <QueryView query={outlineQuery}>
          {outline =>
            outline.months.length === 0 ? (
              <EmptyState
                illustration="timeline"
                title="No events yet"
                message="Go back and add these items to a new event."
              />
            ) : (
              <TimelineList outline={outline} onPressEvent={onClose} />
            )
          }
        </QueryView>
      </Screen>
    </Overlay>
  );
}
