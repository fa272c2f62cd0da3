import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddAttachmentButton } from '../../components/chat/AddAttachmentButton';
import { useExtractedEntry } from '../../components/chat/useExtractedEntry';
import { FilePreview } from '../../components/evidence/preview/FilePreview';
import { ErrorState } from '../../components/ui/ErrorState';
import { QueryScreen } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenFooter } from '../../components/ui/ScreenFooter';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SkeletonBlock } from '../../components/ui/Skeleton';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { getEntryFileName } from '../../parsers/chat/archiveEntries';
import { getFileTypeByName } from '../../parsers/fileType';
import { useGetChatAttachmentQuery } from '../../store/chatApi';
import { spacing } from '../../theme/metrics';
import { ScreenProps } from '../../types/routes';
import { ChatAttachment } from '../../usecases/chat/getChatAttachment';
import { formatSentAt } from '../../utils/chatMessages';
import { getUserMessage } from '../../utils/errors';

export function ChatAttachmentScreen({ route }: ScreenProps<'ChatAttachment'>): ReactNode {
  const formatter = useDateFormatter();
  return (
    <QueryScreen query={useGetChatAttachmentQuery(route.params)} skeleton={<AttachmentSkeleton />}>
      {attachment => (
        <Screen>
          <ScreenHeader
            title={attachment.message.sender ?? 'Attachment'}
            subtitle={formatSentAt(formatter, attachment.message.sentAt)}
          />
          <AttachmentContent attachment={attachment} />
        </Screen>
      )}
    </QueryScreen>
  );
}

function AttachmentContent({ attachment }: { attachment: ChatAttachment }): ReactNode {
  const fileName = getEntryFileName(attachment.entryName);
  const { data, error, refetch } = useExtractedEntry(attachment.chat.fileUri, attachment.entryName);

  if (error !== undefined) {
    return <ErrorState message={getUserMessage(error)} onRetry={refetch} />;
  }
  if (data === undefined) {
    return <AttachmentSkeleton />;
  }
  return (
    <>
      <View style={styles.preview}>
        <FilePreview kind={getFileTypeByName(fileName).kind} path={data.path} fileName={fileName} />
      </View>
      <ScreenFooter>
        <AddAttachmentButton attachment={attachment} path={data.path} />
      </ScreenFooter>
    </>
  );
}

function AttachmentSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      <SkeletonBlock width="100%" height={280} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
  skeleton: { flex: 1, justifyContent: 'center', padding: spacing.lg },
});
