import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { spacing } from '../../theme/metrics';
import { LocalDate } from '../../types/dates';
import { Badge } from '../ui/Badge';

export function DayLabel({ date }: { date: LocalDate }): ReactNode {
  const { formatDate } = useDateFormatter();
  return (
    <View accessible role="heading" style={styles.container}>
      <Badge label={formatDate(date, 'full')} />
    </View>
  );
}

/** Floats over the list while the day's own label is scrolled out of view. */
export function PinnedDayLabel({ date }: { date: LocalDate }): ReactNode {
  const { formatDate } = useDateFormatter();
  return (
    <View aria-hidden style={styles.pinned}>
      <Badge tone="overlay" label={formatDate(date, 'full')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingTop: spacing.md, paddingBottom: spacing.xs },
  pinned: { position: 'absolute', top: spacing.xs, alignSelf: 'center', pointerEvents: 'none' },
});
