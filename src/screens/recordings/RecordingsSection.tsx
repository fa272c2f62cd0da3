import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { ReactNode, useState } from 'react';
import { usePlaybackGuard } from '../../components/audio/usePlaybackGuard';
import { PlayerBar } from '../../components/recordings/PlayerBar';
import { RecordingList } from '../../components/recordings/RecordingList';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { FloatingButton } from '../../components/ui/FloatingButton';
import { QueryView } from '../../components/ui/QueryView';
import {
  useGetRecordingQuery,
  useGetRecordingsOutlineQuery,
  useListRecordingsPageQuery,
} from '../../store/recordingApi';
import { getPageRange } from '../../utils/paging';

export function RecordingsSection({ caseId }: { caseId: string }): ReactNode {
  const navigation = useNavigation();
  // Loads the first page together with the outline, so that rows mount with their content.
  useListRecordingsPageQuery({ caseId, range: getPageRange(0) });
  const outlineQuery = useGetRecordingsOutlineQuery(caseId);
  const [playedId, setPlayedId] = useState<string | null>(null);
  const playedQuery = useGetRecordingQuery(playedId ?? skipToken);
  const playedRecording = playedId !== null && playedQuery.error === undefined && playedQuery.data;
  // A row starts its sound before the player bar has mounted.
  usePlaybackGuard();
  const openRecorder = (): void => navigation.navigate('Recorder', { caseId });

  return (
    <QueryView query={outlineQuery}>
      {outline =>
        outline.months.length === 0 ? (
          <EmptyState
            illustration="recordings"
            title="No recordings yet"
            message="Say what happened while it is fresh. Recordings stay on this phone."
          >
            <Button label="New recording" icon="microphone" onPress={openRecorder} />
          </EmptyState>
        ) : (
          <>
            <RecordingList caseId={caseId} outline={outline} onPlay={setPlayedId} />
            {playedRecording ? (
              <PlayerBar recording={playedRecording} onClose={() => setPlayedId(null)} />
            ) : (
              <FloatingButton label="New recording" icon="microphone" onPress={openRecorder} />
            )}
          </>
        )
      }
    </QueryView>
  );
}
