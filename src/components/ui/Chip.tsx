import { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon, IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** `radio` for one choice of several, `checkbox` for a filter, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: IconName;
  iconTint?: string;
  /** Shows the icon alone. Screen readers still get `label`. */
  isIconOnly?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'checkbox',
  isSelected = false,
  icon,
  iconTint,
  isIconOnly,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const color = isSelected ? 'background' : 'textSecondary';

  function handlePress(): void {
    haptics.playFeedback('selection');
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip, isIconOnly && styles.iconChip]}>
        {icon && (
          <Icon name={icon} size={16} color={color} tint={isSelected ? undefined : iconTint} />
        )}
        {!isIconOnly && (
          <AppText variant="smallMedium" color={color} numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
  iconChip: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
}));
