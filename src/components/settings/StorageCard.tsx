import { useIsFocused } from '@react-navigation/native';
import { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { useGetStorageUsageQuery } from '../../store/settingsApi';
import { radii, spacing } from '../../theme/metrics';
import { textStyles } from '../../theme/typography';
import { STORAGE_KINDS, StorageKind, StorageUsage } from '../../usecases/settings/getStorageUsage';
import { formatBytes } from '../../utils/format';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { SkeletonBlock } from '../ui/Skeleton';

const KIND_LABELS: Record<StorageKind, string> = {
  evidence: 'Evidence',
  recordings: 'Recordings',
  reports: 'Reports',
  other: 'Other',
};

function useKindColors(): Record<StorageKind, string> {
  const { communication, property, court, other } = useTheme().categoryColors;
  return { evidence: communication, recordings: property, reports: court, other };
}

export function StorageCard(): ReactNode {
  const styles = useStyles();
  // The tab stays mounted behind other screens, where every save would measure all files again.
  const query = useGetStorageUsageQuery(undefined, { skip: !useIsFocused() });
  const usage = query.isError ? undefined : query.data;

  return (
    <Card style={styles.card}>
      <Row accessible isSpread canWrap style={styles.header}>
        <AppText variant="bodyMedium">Storage used</AppText>
        {usage && (
          <AppText testID="storage-total" variant="heading">
            {formatBytes(STORAGE_KINDS.reduce((total, kind) => total + usage[kind], 0))}
          </AppText>
        )}
        {!usage && !query.isError && <SkeletonBlock width={64} height={20} />}
      </Row>
      {query.isError ? (
        <Banner
          tone="warning"
          message="It could not be measured."
          action={{ label: 'Try again', onPress: query.refetch }}
        />
      ) : (
        <>
          <StorageBar usage={usage} />
          <StorageLegend usage={usage} />
        </>
      )}
    </Card>
  );
}

function StorageBar({ usage }: { usage?: StorageUsage }): ReactNode {
  const styles = useStyles();
  const kindColors = useKindColors();
  return (
    <View style={styles.bar}>
      {usage &&
        STORAGE_KINDS.filter(kind => usage[kind] > 0).map(kind => (
          <View
            key={kind}
            style={[styles.segment, { flexGrow: usage[kind], backgroundColor: kindColors[kind] }]}
          />
        ))}
    </View>
  );
}

function StorageLegend({ usage }: { usage?: StorageUsage }): ReactNode {
  const styles = useStyles();
  const kindColors = useKindColors();
  return (
    <View style={styles.legend}>
      {STORAGE_KINDS.map(kind => (
        <Row key={kind} accessible gap="xs" style={styles.legendItem}>
          <View style={[styles.dot, { backgroundColor: kindColors[kind] }]} />
          <AppText variant="caption" color="textTertiary">
            {KIND_LABELS[kind]}
          </AppText>
          {usage && (
            <AppText variant="captionStrong" color="textSecondary">
              {formatBytes(usage[kind])}
            </AppText>
          )}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md },
  header: { minHeight: textStyles.heading.lineHeight },
  bar: {
    height: 8,
    flexDirection: 'row',
    gap: spacing.xxs,
    overflow: 'hidden',
    borderRadius: radii.bar,
    backgroundColor: colors.surfaceMuted,
  },
  segment: { flexBasis: 4 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  legendItem: { minWidth: '50%' },
  dot: { width: 8, height: 8, marginRight: spacing.xxs, borderRadius: radii.pill },
}));
