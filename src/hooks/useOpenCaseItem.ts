import { useNavigation } from '@react-navigation/native';
import { CaseItem } from '../types/caseItem';
import { opensAsConversation } from '../utils/chatStatus';

/** `contentIndex` is the chat message or text passage to show first. */
export function useOpenCaseItem(): (item: CaseItem, contentIndex?: number) => void {
  const navigation = useNavigation();
  return (item, contentIndex) => {
    if (item.type === 'recording') {
      navigation.navigate('RecordingDetail', { recordingId: item.id });
    } else if (item.type === 'log') {
      navigation.navigate('LogEntryDetail', { logEntryId: item.id });
    } else if (opensAsConversation(item.chatStatus)) {
      navigation.navigate('Chat', { evidenceId: item.id, messageIndex: contentIndex });
    } else {
      navigation.navigate('EvidenceViewer', { evidenceId: item.id, passageIndex: contentIndex });
    }
  };
}
