import { ReactNode } from 'react';
import { LogEntryForm } from '../../components/log/LogEntryForm';
import { NEW_LOG_ENTRY_FORM_NAME } from '../../components/log/logEntryFormSchema';
import { useToday } from '../../hooks/useToday';
import { ScreenProps } from '../../types/routes';

export function NewLogEntryScreen({ route }: ScreenProps<'NewLogEntry'>): ReactNode {
  const { caseId } = route.params;
  return (
    <LogEntryForm
      caseId={caseId}
      initialFields={{ date: useToday(), mood: null, body: '' }}
      draftKey={{ ownerId: caseId, formName: NEW_LOG_ENTRY_FORM_NAME }}
    />
  );
}
