import { ReactNode } from 'react';
import { EventForm } from '../../components/timeline/EventForm';
import { NEW_EVENT_FORM_NAME } from '../../components/timeline/eventFormSchema';
import { useToday } from '../../hooks/useToday';
import { ScreenProps } from '../../types/routes';
import { buildEventFields } from '../../utils/eventFields';

export function NewEventScreen({ route }: ScreenProps<'NewEvent'>): ReactNode {
  const { caseId, prefill, draftName } = route.params;
  const today = useToday();
  // A prefilled form has a draft of its own, so that it neither shows nor replaces another one.
  const formName =
    draftName ?? (prefill ? `${NEW_EVENT_FORM_NAME}:${route.key}` : NEW_EVENT_FORM_NAME);

  return (
    <EventForm
      caseId={caseId}
      initialFields={buildEventFields({ ...prefill, date: prefill?.date ?? today })}
      draftKey={{ ownerId: caseId, formName }}
    />
  );
}
