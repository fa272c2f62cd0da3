import { useNavigation } from '@react-navigation/native';
import { ReactNode } from 'react';
import { useDeleteRecordingMutation } from '../../store/recordingApi';
import { Recording } from '../../types/recording';
import { splitFileName } from '../../utils/fileNames';
import { formatRecordingNumber } from '../../utils/format';
import { useShareFiles } from '../sharing/useShareFiles';
import { IconButton } from '../ui/IconButton';
import { useDeletion } from '../ui/useDeletion';

/** The header buttons of a recording's screen. */
export function RecordingActions({ recording }: { recording: Recording }): ReactNode {
  const navigation = useNavigation();
  const [deleteRecording] = useDeleteRecordingMutation();
  const runDeletion = useDeletion();
  const shareFiles = useShareFiles();
  const { id, caseId, title, fileUri, mimeType } = recording;
  const reference = formatRecordingNumber(recording.number);

  function shareRecording(): void {
    const fileName = `${reference} ${title}${splitFileName(fileUri).extension}`;
    shareFiles({ files: [{ fileUri, fileName }], mimeType });
  }

  async function deleteAndExit(): Promise<void> {
    const isDeleted = await runDeletion({
      title: 'Delete this recording?',
      consequence: `${reference} and its audio file are removed from this phone and from any events that link to it.`,
      deleteRecord: () => deleteRecording({ id, caseId }).unwrap(),
      successMessage: 'Recording deleted',
    });
    if (isDeleted) {
      navigation.goBack();
    }
  }

  return (
    <>
      <IconButton icon="export-variant" label="Share recording" onPress={shareRecording} />
      <IconButton
        icon="pencil-outline"
        label="Edit title and notes"
        onPress={() => navigation.navigate('EditRecording', { recordingId: id })}
      />
      <IconButton icon="trash-can-outline" label="Delete recording" onPress={deleteAndExit} />
    </>
  );
}
