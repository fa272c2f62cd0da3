import { useNavigation } from '@react-navigation/native';
import { ReactNode } from 'react';
import { useListRecordingsPageQuery } from '../../store/recordingApi';
import { RecordingsOutline } from '../../usecases/recordings/getRecordingsOutline';
import { formatCount } from '../../utils/format';
import { getPageRange, getPageRow } from '../../utils/paging';
import { MonthGroupedList } from '../lists/MonthGroupedList';
import { PendingRow } from '../lists/PendingRow';
import { RecordingCard } from './RecordingCard';

interface RecordingListProps {
  caseId: string;
  outline: RecordingsOutline;
  onPlay(recordingId: string): void;
}

export function RecordingList({ caseId, outline, onPlay }: RecordingListProps): ReactNode {
  return (
    // A new recording remounts the list, which shows it at the top.
    <MonthGroupedList
      key={outline.highestNumber}
      months={outline.months}
      formatRowCount={rowCount => formatCount(rowCount, 'recording')}
      renderRow={rowIndex => <RecordingRow caseId={caseId} rowIndex={rowIndex} onPlay={onPlay} />}
    />
  );
}

interface RecordingRowProps extends Omit<RecordingListProps, 'outline'> {
  rowIndex: number;
}

function RecordingRow({ caseId, rowIndex, onPlay }: RecordingRowProps): ReactNode {
  const navigation = useNavigation();
  const pageQuery = useListRecordingsPageQuery({ caseId, range: getPageRange(rowIndex) });
  const recording = getPageRow(pageQuery.currentData, rowIndex);
  return recording ? (
    <RecordingCard
      recording={recording}
      onPress={() => navigation.navigate('RecordingDetail', { recordingId: recording.id })}
      onPlay={() => onPlay(recording.id)}
    />
  ) : (
    <PendingRow query={pageQuery} />
  );
}
