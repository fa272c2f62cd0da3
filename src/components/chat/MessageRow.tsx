import { useNavigation } from '@react-navigation/native';
import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { getEntryFileName } from '../../parsers/chat/archiveEntries';
import { getAttachmentCaption } from '../../parsers/chat/attachments';
import { selectMessageSelection, toggleMessageSelection } from '../../store/chatSlice';
import { sizes, spacing } from '../../theme/metrics';
import { ChatMessage } from '../../types/chat';
import { ChatOverview } from '../../usecases/chat/getChatOverview';
import { SelectionMark } from '../ui/SelectionMark';
import { Touchable, TouchableProps } from '../ui/Touchable';
import { AttachmentPreview } from './AttachmentPreview';
import { MessageBubble } from './MessageBubble';

interface MessageRowProps {
  overview: ChatOverview;
  message: ChatMessage;
}

/** A tap selects the message, except on the bubble of an attachment, which it opens. */
export function MessageRow({ overview, message }: MessageRowProps): ReactNode {
  const { id: evidenceId, fileUri } = overview.item;
  const { messageIndex, sender, attachmentEntryName: entryName } = message;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const isSelected = useAppSelector(state =>
    selectMessageSelection(state, evidenceId).includes(messageIndex),
  );

  const checkboxProps: TouchableProps = {
    testID: 'message-row',
    role: 'checkbox',
    'aria-checked': isSelected,
    onPress() {
      haptics.playFeedback('selection');
      dispatch(toggleMessageSelection({ evidenceId, messageIndex }));
    },
  };
  const bubbleProps = {
    message,
    isSelected,
    isOwn: sender !== null && sender === overview.ownSender,
    isCited: overview.citedIndices.includes(messageIndex),
  };

  return entryName === null ? (
    <Touchable {...checkboxProps} style={styles.row}>
      <View style={styles.mark}>
        <SelectionMark isSelected={isSelected} />
      </View>
      <View style={styles.content}>
        <MessageBubble {...bubbleProps} />
      </View>
    </Touchable>
  ) : (
    <View style={styles.row}>
      <Touchable {...checkboxProps} aria-label={getEntryFileName(entryName)} style={styles.mark}>
        <SelectionMark isSelected={isSelected} />
      </Touchable>
      <Touchable
        accessibilityHint="Opens the attachment"
        onPress={() => navigation.navigate('ChatAttachment', { evidenceId, messageIndex })}
        style={styles.content}
      >
        <MessageBubble
          {...bubbleProps}
          message={{
            ...message,
            text: getAttachmentCaption(message.text, getEntryFileName(entryName)),
          }}
          attachment={<AttachmentPreview fileUri={fileUri} entryName={entryName} />}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  mark: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1 },
});
