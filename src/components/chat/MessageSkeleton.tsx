import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { SkeletonBlock } from '../ui/Skeleton';

const BUBBLE_WIDTHS = ['70%', '45%', '60%', '75%', '35%'] as const;

export function MessageSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {BUBBLE_WIDTHS.map((width, index) => (
        <View key={width} style={index % 2 === 1 && styles.ownRow}>
          <SkeletonBlock width={width} height={64} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: spacing.md, padding: spacing.lg, overflow: 'hidden' },
  ownRow: { alignItems: 'flex-end' },
});
