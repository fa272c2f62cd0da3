import { ReactNode } from 'react';
import { LogEntryForm } from '../../components/log/LogEntryForm';
import { QueryScreen } from '../../components/ui/QueryView';
import { useGetLogEntryQuery } from '../../store/logApi';
import { ScreenProps } from '../../types/routes';

export function EditLogEntryScreen({ route }: ScreenProps<'EditLogEntry'>): ReactNode {
  const { logEntryId } = route.params;
  return (
    <QueryScreen query={useGetLogEntryQuery(logEntryId)}>
      {({ caseId, date, mood, body }) => (
        <LogEntryForm
          caseId={caseId}
          logEntryId={logEntryId}
          initialFields={{ date, mood, body }}
          draftKey={{ ownerId: logEntryId, formName: 'logEntry' }}
        />
      )}
    </QueryScreen>
  );
}
