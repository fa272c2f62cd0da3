import { ReactNode } from 'react';
import { StyleProp, View, ViewStyle } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  return onPress ? (
    <Touchable {...viewProps} onPress={() => onPress()} style={[styles.card, style]} />
  ) : (
    <View {...viewProps} style={[styles.card, style]} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
