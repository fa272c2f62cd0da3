import { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { radii, spacing } from '../../theme/metrics';
import { ChatMessage } from '../../types/chat';
import { splitSentAt } from '../../utils/chatMessages';
import { joinDetails } from '../../utils/format';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';

interface MessageBubbleProps {
  message: ChatMessage;
  isOwn: boolean;
  isSelected: boolean;
  isCited: boolean;
  attachment?: ReactNode;
}

export function MessageBubble({
  message: { sender, sentAt, text },
  isOwn,
  isSelected,
  isCited,
  attachment,
}: MessageBubbleProps): ReactNode {
  const styles = useStyles();
  const { formatTime } = useDateFormatter();
  const isNotice = sender === null;
  const align = isNotice ? 'center' : undefined;

  return (
    <View
      style={[
        styles.bubble,
        isOwn && styles.own,
        isNotice && styles.notice,
        isSelected && styles.selected,
      ]}
    >
      <AppText variant="caption" color="textTertiary" align={align}>
        {joinDetails(sender, formatTime(splitSentAt(sentAt).time))}
      </AppText>
      {attachment}
      {text !== '' && (
        <AppText
          variant={isNotice ? 'small' : 'body'}
          color={isNotice ? 'textSecondary' : 'textPrimary'}
          align={align}
        >
          {text}
        </AppText>
      )}
      {isCited && (
        <Row gap="xs" style={styles.citation}>
          <Icon name="timeline-check-outline" size={14} color="primary" />
          <AppText variant="captionStrong" color="primary">
            On timeline
          </AppText>
        </Row>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    maxWidth: '84%',
    alignSelf: 'flex-start',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  own: { alignSelf: 'flex-end', backgroundColor: colors.primarySoft },
  notice: {
    maxWidth: '100%',
    alignSelf: 'center',
    // Balances the selection mark on the left, so that a notice is centered like a day separator.
    marginRight: spacing.xxl,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { borderColor: colors.primary },
  citation: { marginTop: spacing.xxs },
}));
