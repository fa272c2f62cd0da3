import { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { sizes, spacing } from '../../theme/metrics';
import { ChatSummary } from '../../types/chat';
import { splitSentAt } from '../../utils/chatMessages';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

// The toolbar does not scroll, so larger dates would take the messages' space.
const MAX_PERIOD_FONT_SCALE = 1.5;

interface ChatToolbarProps {
  summary: ChatSummary;
  isPlainText: boolean;
  onJump(): void;
  onTogglePlainText(): void;
}

export function ChatToolbar({
  summary,
  isPlainText,
  onJump,
  onTogglePlainText,
}: ChatToolbarProps): ReactNode {
  const styles = useStyles();
  const { formatDate } = useDateFormatter();
  const firstDate = formatDate(splitSentAt(summary.firstMessageAt).date);
  const lastDate = formatDate(splitSentAt(summary.lastMessageAt).date);
  // Separate texts wrap between the dates, not inside one.
  const periodParts = firstDate === lastDate ? [firstDate] : [`${firstDate} – `, lastDate];

  return (
    <View style={styles.toolbar}>
      <Touchable
        aria-label={`${periodParts.join('')}. Jump to date`}
        onPress={onJump}
        style={styles.period}
      >
        <Icon name="calendar-search" size={20} color="primary" />
        <View style={styles.periodLabel}>
          {periodParts.map(part => (
            <AppText
              key={part}
              variant="smallMedium"
              color="primary"
              maxFontSizeMultiplier={MAX_PERIOD_FONT_SCALE}
            >
              {part}
            </AppText>
          ))}
        </View>
      </Touchable>
      <Chip label="Plain text" isSelected={isPlainText} onPress={onTogglePlainText} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  period: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  periodLabel: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
}));
