import { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon, IconName } from './Icon';
import { IconButton } from './IconButton';
import { InlineButton } from './InlineButton';
import { Row } from './Row';

const TEXT_COLORS = { info: 'primary', warning: 'warning', danger: 'danger' } as const;

interface BannerProps {
  message: string;
  /** A `danger` banner is announced by screen readers. */
  tone?: keyof typeof TEXT_COLORS;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
}

export function Banner({
  message,
  tone = 'info',
  icon,
  action,
  onDismiss,
}: BannerProps): ReactNode {
  const styles = useStyles();
  const color = TEXT_COLORS[tone];
  const defaultIcon = tone === 'info' ? 'information-outline' : 'alert-circle-outline';
  useAnnouncement(tone === 'danger' ? message : undefined);

  return (
    <View style={[styles.banner, styles[tone]]}>
      <Icon name={icon ?? defaultIcon} size={20} color={color} />
      <Row canWrap isSpread style={styles.body}>
        <AppText variant="small" color={color} style={styles.message}>
          {message}
        </AppText>
        {action && <InlineButton {...action} color={color} />}
      </Row>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            icon="close"
            iconSize={20}
            label="Dismiss"
            color={color}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  info: { backgroundColor: colors.primarySoft },
  warning: { backgroundColor: colors.warningSoft },
  danger: { backgroundColor: colors.dangerSoft },
  body: { flex: 1 },
  message: { flexShrink: 1 },
  dismiss: { margin: -spacing.md },
}));
