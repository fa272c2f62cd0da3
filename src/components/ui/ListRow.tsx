import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon, IconName } from './Icon';
import { Touchable, TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'disabled' | 'onLongPress' | 'testID'
> {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  /** A tile or thumbnail in place of `icon`. */
  leading?: ReactNode;
  /** The current choice of a setting. */
  value?: string;
  hasChevron?: boolean;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
  /** A separate control beside the row. */
  action?: ReactNode;
  tone?: 'primary' | 'danger';
  /** Limits the title and the subtitle. */
  numberOfLines?: number;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  hasChevron,
  trailing,
  action,
  tone,
  numberOfLines,
  onPress,
  ...touchableProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon ? <Icon name={icon} color={tone} /> : leading}
      <View style={styles.body}>
        <View style={styles.labels}>
          <AppText variant="bodyMedium" color={tone} numberOfLines={numberOfLines}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="small" color="textTertiary" numberOfLines={numberOfLines}>
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText variant="small" color="textSecondary">
            {value}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="textTertiary" />}
    </>
  );

  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable {...touchableProps} onPress={() => onPress()} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View testID={touchableProps.testID} style={styles.row}>
          {content}
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  labels: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  action: { marginRight: -spacing.md },
});
