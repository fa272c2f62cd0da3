import { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';
import { formatCount } from '../../utils/format';
import { Row } from '../ui/Row';

const DOT_SIZE = 14;

/** One dot for each entered digit. Empty slots would reveal the PIN's length. */
export function PinDots({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  return (
    <Row
      accessible
      role="img"
      aria-label={`${formatCount(count, 'digit')} entered`}
      gap="lg"
      style={styles.field}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.dot} />
      ))}
      {count === 0 && <View style={styles.placeholder} />}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { height: spacing.xxl },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  placeholder: { width: 104, height: 2, borderRadius: radii.pill, backgroundColor: colors.border },
}));
