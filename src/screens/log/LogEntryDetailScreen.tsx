import { ReactNode } from 'react';
import { CitingEvents } from '../../components/timeline/CitingEvents';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { EditHistory } from '../../components/ui/EditHistory';
import { FutureDateBadge } from '../../components/ui/FutureDateBadge';
import { IconButton } from '../../components/ui/IconButton';
import { QueryScreen } from '../../components/ui/QueryView';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useDeletion } from '../../components/ui/useDeletion';
import { MOOD_DISPLAY } from '../../constants/moods';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDeleteLogEntryMutation, useGetLogEntryQuery } from '../../store/logApi';
import { LogEntry } from '../../types/logEntry';
import { ScreenProps } from '../../types/routes';

export function LogEntryDetailScreen({
  route,
  navigation,
}: ScreenProps<'LogEntryDetail'>): ReactNode {
  const { logEntryId } = route.params;
  const entryQuery = useGetLogEntryQuery(logEntryId);
  const [deleteLogEntry] = useDeleteLogEntryMutation();
  const runDeletion = useDeletion();

  async function deleteAndExit({ id, caseId }: LogEntry): Promise<void> {
    const isDeleted = await runDeletion({
      title: 'Delete this entry?',
      consequence: 'Events that link to it are kept.',
      deleteRecord: () => deleteLogEntry({ id, caseId }).unwrap(),
      successMessage: 'Entry deleted',
    });
    if (isDeleted) {
      navigation.goBack();
    }
  }

  return (
    <QueryScreen query={entryQuery}>
      {entry => (
        <Screen>
          <ScreenHeader title="Log entry">
            <IconButton
              icon="pencil-outline"
              label="Edit entry"
              onPress={() => navigation.navigate('EditLogEntry', { logEntryId })}
            />
            <IconButton
              icon="trash-can-outline"
              label="Delete entry"
              onPress={() => deleteAndExit(entry)}
            />
          </ScreenHeader>
          <LogEntryDetails entry={entry} />
        </Screen>
      )}
    </QueryScreen>
  );
}

function LogEntryDetails({ entry }: { entry: LogEntry }): ReactNode {
  const { formatDate } = useDateFormatter();
  const { id, caseId, date, mood, body } = entry;
  return (
    <ScreenBody>
      <Row isSpread canWrap>
        <AppText role="heading" variant="title">
          {formatDate(date, 'full')}
        </AppText>
        <Row canWrap>
          {mood !== null && <Badge {...MOOD_DISPLAY[mood]} />}
          <FutureDateBadge date={date} />
        </Row>
      </Row>
      <AppText variant="prose" selectable>
        {body}
      </AppText>
      <EditHistory createdAt={entry.createdAt} updatedAt={entry.updatedAt} />
      {/* The body is not prefilled: reports include events by default, and the log only on request. */}
      <CitingEvents caseId={caseId} itemId={id} prefill={{ date, logIds: [id] }} />
    </ScreenBody>
  );
}
