import { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { spacing } from '../../theme/metrics';
import { TimelineEvent } from '../../types/event';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const RAIL_WIDTH = 36;

/** The day beside an event card, above a line that leads to the next one. */
export function DateRail({
  date,
  datePrecision,
}: Pick<TimelineEvent, 'date' | 'datePrecision'>): ReactNode {
  const styles = useStyles();
  const { formatDate } = useDateFormatter();
  const width = RAIL_WIDTH * useWindowDimensions().fontScale;
  const captionStyle = ({ day: 'shortWeekday', month: 'shortMonth', year: 'year' } as const)[
    datePrecision
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={formatDate(date, datePrecision)}
      style={[styles.rail, { minWidth: width }]}
    >
      {datePrecision === 'day' ? (
        <AppText variant="heading">{Number(date.slice(8))}</AppText>
      ) : (
        <Icon name="calendar-blank-outline" size={20} color="textPrimary" />
      )}
      <AppText variant="caption" color="textTertiary">
        {formatDate(date, captionStyle)}
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rail: { alignItems: 'center', paddingTop: spacing.sm },
  line: {
    flex: 1,
    width: 2,
    marginTop: spacing.xs,
    marginBottom: -spacing.md,
    backgroundColor: colors.border,
  },
}));
