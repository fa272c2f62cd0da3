import { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon, IconName } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'textPrimary',
  text: 'primary',
  danger: 'surface',
  dangerText: 'danger',
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, styles[variant]]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isBusy && <Icon name={icon} color={labelColor} />}
      <AppText variant="bodyStrong" color={labelColor} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surfaceMuted },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  danger: { backgroundColor: colors.danger },
  dangerText: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
}));
