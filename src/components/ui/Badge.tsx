import { ReactNode } from 'react';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon, IconName } from './Icon';
import { Row } from './Row';

const TEXT_COLORS = {
  neutral: 'textSecondary',
  warning: 'warning',
  danger: 'danger',
  overlay: 'onMediaOverlay',
} as const;

interface BadgeProps {
  label: string;
  icon?: IconName;
  /** `overlay` is for a badge on top of a photo. */
  tone?: keyof typeof TEXT_COLORS;
}

export function Badge({ label, icon, tone = 'neutral' }: BadgeProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="xs" style={[styles.badge, styles[tone]]}>
      {icon && <Icon name={icon} size={14} color={TEXT_COLORS[tone]} />}
      <AppText
        variant="captionStrong"
        color={TEXT_COLORS[tone]}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radii.badge },
  neutral: { backgroundColor: colors.surfaceMuted },
  warning: { backgroundColor: colors.warningSoft },
  danger: { backgroundColor: colors.dangerSoft },
  overlay: { backgroundColor: colors.mediaOverlay },
  label: { flexShrink: 1 },
}));
