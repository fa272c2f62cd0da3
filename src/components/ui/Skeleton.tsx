import { ReactNode } from 'react';
import { DimensionValue, View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';
import { Card } from './Card';

export function SkeletonBlock({
  width,
  height = 14,
}: {
  width: DimensionValue;
  height?: number;
}): ReactNode {
  return <View style={[useStyles().block, { width, height }]} />;
}

export function SkeletonCard(): ReactNode {
  return (
    <Card style={useStyles().card}>
      <SkeletonBlock width="30%" height={12} />
      <SkeletonBlock width="70%" height={18} />
      <SkeletonBlock width="90%" />
    </Card>
  );
}

export function SkeletonList(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={useStyles().list}>
      <SkeletonBlock width="45%" height={22} />
      <SkeletonCard />
      <SkeletonCard />
      <SkeletonCard />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { borderRadius: radii.badge, backgroundColor: colors.surfaceMuted },
  card: { gap: spacing.md },
  list: { flex: 1, gap: spacing.md, padding: spacing.lg, overflow: 'hidden' },
}));
