import { ReactNode } from 'react';
import { createThemedStyles } from '../../context/ThemeContext';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { sizes, spacing } from '../../theme/metrics';
import { MonthCount } from '../../types/paging';
import { isYearGroup } from '../../utils/monthListLayout';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';

interface MonthHeaderProps {
  month: MonthCount['month'];
  countLabel: string;
  /** Replaces the visible count. */
  action?: ReactNode;
  onPress(): void;
}

export function MonthHeader({ month, countLabel, action, onPress }: MonthHeaderProps): ReactNode {
  const styles = useStyles();
  const { formatDate } = useDateFormatter();
  const title = isYearGroup(month) ? `Sometime in ${month}` : formatDate(`${month}-01`, 'month');
  return (
    <Row isSpread canWrap gap="xxs" style={styles.header}>
      <Touchable
        aria-label={`${title}, ${countLabel}`}
        accessibilityHint="Jumps to another month"
        onPress={onPress}
        style={styles.button}
      >
        <AppText variant="heading" style={styles.title}>
          {title}
        </AppText>
        <Icon name="chevron-down" size={18} color="textTertiary" />
      </Touchable>
      {action ?? (
        <AppText aria-hidden variant="caption" color="textTertiary">
          {countLabel}
        </AppText>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingHorizontal: spacing.lg, backgroundColor: colors.background },
  button: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
  },
  title: { flexShrink: 1 },
}));
