import { ReactNode } from 'react';
import { RecordingActions } from '../../components/recordings/RecordingActions';
import { RecordingFileDetails } from '../../components/recordings/RecordingFileDetails';
import { RecordingPlayer } from '../../components/recordings/RecordingPlayer';
import { CitingEvents } from '../../components/timeline/CitingEvents';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Card } from '../../components/ui/Card';
import { QueryScreen } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Section } from '../../components/ui/Section';
import { useGetRecordingQuery } from '../../store/recordingApi';
import { Recording } from '../../types/recording';
import { ScreenProps } from '../../types/routes';
import { toLocalTime } from '../../utils/dates';
import { formatRecordingNumber } from '../../utils/format';

export function RecordingDetailScreen({ route }: ScreenProps<'RecordingDetail'>): ReactNode {
  return (
    <QueryScreen query={useGetRecordingQuery(route.params.recordingId)}>
      {recording => (
        <Screen>
          <ScreenHeader title={formatRecordingNumber(recording.number)}>
            <RecordingActions recording={recording} />
          </ScreenHeader>
          <RecordingDetails recording={recording} />
        </Screen>
      )}
    </QueryScreen>
  );
}

function RecordingDetails({ recording }: { recording: Recording }): ReactNode {
  const { id, caseId, title, notes, recordedAt, recordedDate } = recording;
  return (
    <ScreenBody>
      <AppText role="heading" variant="title" selectable>
        {title}
      </AppText>
      {recording.isInterrupted && (
        <Banner tone="warning" message="Interrupted. This recording ended before you stopped it." />
      )}
      <Card>
        <RecordingPlayer recording={recording} />
      </Card>
      {notes !== null && (
        <Section title="Notes">
          <Card>
            <AppText selectable>{notes}</AppText>
          </Card>
        </Section>
      )}
      <CitingEvents
        caseId={caseId}
        itemId={id}
        prefill={{ title, date: recordedDate, time: toLocalTime(recordedAt), recordingIds: [id] }}
      />
      <RecordingFileDetails recording={recording} />
    </ScreenBody>
  );
}
