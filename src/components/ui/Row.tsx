import { ReactNode } from 'react';
import { StyleSheet, View, ViewProps } from 'react-native';
import { spacing } from '../../theme/metrics';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Pushes the first and last child to opposite ends. */
  isSpread?: boolean;
  canWrap?: boolean;
}

/** Lays its children out horizontally, centered vertically. */
export function Row({ gap = 'sm', isSpread, canWrap, style, ...viewProps }: RowProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { gap: spacing[gap] },
        isSpread && styles.spread,
        canWrap && styles.wrap,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
