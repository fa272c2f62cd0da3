import { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { radii, spacing } from '../../theme/metrics';
import { MonthCount } from '../../types/paging';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';

const MAX_BAR_HEIGHT = 36;
const MIN_BAR_HEIGHT = 3;
// Keeps a month with one event from filling the chart's whole height.
const MIN_SCALE_COUNT = 5;

export function MonthChart({ months }: { months: MonthCount[] }): ReactNode {
  const styles = useStyles();
  const { formatDate } = useDateFormatter();
  const scaleCount = Math.max(MIN_SCALE_COUNT, ...months.map(({ rowCount }) => rowCount));
  const heightPerEvent = (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) / scaleCount;
  const formatMonthAt = (index: number): string =>
    formatDate(`${months[index].month}-01`, 'shortMonth');

  return (
    <View aria-hidden style={styles.chart}>
      <Row gap="xs" style={styles.bars}>
        {months.map(({ month, rowCount }) => (
          <View
            key={month}
            style={[
              styles.bar,
              rowCount > 0 && styles.filledBar,
              { height: MIN_BAR_HEIGHT + rowCount * heightPerEvent },
            ]}
          />
        ))}
      </Row>
      <Row isSpread>
        <AppText variant="caption" color="textTertiary">
          {formatMonthAt(0)}
        </AppText>
        <AppText variant="caption" color="textTertiary" align="center" style={styles.caption}>
          Events by month
        </AppText>
        <AppText variant="caption" color="textTertiary">
          {formatMonthAt(months.length - 1)}
        </AppText>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { gap: spacing.xs },
  bars: { height: MAX_BAR_HEIGHT, alignItems: 'flex-end' },
  bar: { flex: 1, borderRadius: radii.bar, backgroundColor: colors.border },
  filledBar: { backgroundColor: colors.primary },
  caption: { flexShrink: 1 },
}));
