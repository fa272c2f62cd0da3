import { ReactNode } from 'react';
import { createThemedStyles } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { radii, sizes, spacing } from '../../theme/metrics';
import { Icon, IconName } from './Icon';
import { Touchable } from './Touchable';

interface FloatingButtonProps {
  /** Read by screen readers. */
  label: string;
  icon?: IconName;
  onPress(): void;
}

export function FloatingButton({ label, icon = 'plus', onPress }: FloatingButtonProps): ReactNode {
  const styles = useStyles();
  const bottom = useBottomInset() + spacing.lg;
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, { bottom }]}>
      <Icon name={icon} size={28} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
