import { useRecyclingState } from '@shopify/flash-list';
import { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { spacing } from '../../theme/metrics';
import { ChatMessage } from '../../types/chat';
import { ChatOverview } from '../../usecases/chat/getChatOverview';
import { splitSentAt } from '../../utils/chatMessages';
import { truncateText } from '../../utils/truncateText';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { DayLabel } from './DayLabel';
import { MessageRow } from './MessageRow';

// A message can have 65,536 characters, and laying them all out would stall scrolling.
const TEXT_LENGTH_STEP = 1_500;

interface MessageListItemProps {
  overview: ChatOverview;
  message: ChatMessage;
  isPlainText: boolean;
  isHighlighted: boolean;
}

export function MessageListItem({
  overview,
  message,
  isPlainText,
  isHighlighted,
}: MessageListItemProps): ReactNode {
  const styles = useStyles();
  const [maxLength, setMaxLength] = useRecyclingState(TEXT_LENGTH_STEP, [message.messageIndex]);
  const text = truncateText(message.text, maxLength);

  return (
    <>
      {message.startsDay && !isPlainText && <DayLabel date={splitSentAt(message.sentAt).date} />}
      <View style={isHighlighted && styles.highlight}>
        {isPlainText ? (
          <PlainText text={message.prefix + text} />
        ) : (
          <MessageRow overview={overview} message={{ ...message, text }} />
        )}
        {text.length < message.text.length && (
          <Button
            variant="text"
            label="Show more of this message"
            onPress={() => setMaxLength(maxLength + TEXT_LENGTH_STEP)}
          />
        )}
      </View>
    </>
  );
}

export function PlainText({ text }: { text: string }): ReactNode {
  return (
    <AppText selectable variant="hash" style={useStyles().plainText}>
      {text}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  highlight: { backgroundColor: colors.warningSoft },
  plainText: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxs },
}));
