import { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/metrics';
import { ColorName } from '../../theme/Theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface InlineButtonProps {
  label: string;
  color?: ColorName;
  onPress(): void;
}

/** A text action beside a line of small text. Its touch target overlaps the parent's padding. */
export function InlineButton({ label, color = 'primary', onPress }: InlineButtonProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <AppText variant="smallStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
  },
});
