import { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { InlineButton } from './InlineButton';
import { Row } from './Row';

const ANNOUNCEMENT_STEP_PERCENT = 25;

interface ProgressCardProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  onStop?(): void;
}

export function ProgressCard({ label, fraction, onStop }: ProgressCardProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  useAnnouncement(`${percent - (percent % ANNOUNCEMENT_STEP_PERCENT)} percent done`);

  return (
    <Card style={styles.card}>
      <Row>
        <AppText variant="smallStrong" style={styles.label}>
          {label}
        </AppText>
        {onStop && <InlineButton label="Stop" onPress={onStop} />}
      </Row>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  label: { flex: 1 },
  track: {
    height: 6,
    borderRadius: radii.bar,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  fill: { height: '100%', backgroundColor: colors.primary },
}));
