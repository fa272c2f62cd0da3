import { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/metrics';
import { SortOrder } from '../../types/paging';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function SortToggle({
  sortOrder,
  onChange,
}: {
  sortOrder: SortOrder;
  onChange(sortOrder: SortOrder): void;
}): ReactNode {
  const isOldestFirst = sortOrder === 'oldestFirst';
  return (
    <Touchable
      accessibilityHint="Reverses the order"
      onPress={() => onChange(isOldestFirst ? 'newestFirst' : 'oldestFirst')}
      style={styles.toggle}
    >
      <Icon name="swap-vertical" size={16} color="textTertiary" />
      <AppText variant="caption" color="textTertiary">
        {isOldestFirst ? 'Oldest first' : 'Newest first'}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
