import { ReactNode } from 'react';
import { EventForm } from '../../components/timeline/EventForm';
import { QueryScreen } from '../../components/ui/QueryView';
import { useGetEventQuery } from '../../store/timelineApi';
import { ScreenProps } from '../../types/routes';
import { getEventFields } from '../../utils/eventFields';

export function EditEventScreen({ route }: ScreenProps<'EditEvent'>): ReactNode {
  const { eventId } = route.params;
  return (
    <QueryScreen query={useGetEventQuery(eventId)}>
      {event => (
        <EventForm
          caseId={event.caseId}
          eventId={eventId}
          initialFields={getEventFields(event)}
          draftKey={{ ownerId: eventId, formName: 'event' }}
        />
      )}
    </QueryScreen>
  );
}
