import { ReactNode } from 'react';
import { createThemedStyles } from '../../../context/ThemeContext';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { sizes, spacing } from '../../../theme/metrics';
import { formatInteger } from '../../../utils/format';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Touchable } from '../../ui/Touchable';

interface ViewerToolbarProps {
  index: number;
  itemCount: number;
  isExpanded: boolean;
  onIndexChange(index: number): void;
  onToggleExpanded(): void;
}

export function ViewerToolbar({
  index,
  itemCount,
  isExpanded,
  onIndexChange,
  onToggleExpanded,
}: ViewerToolbarProps): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <Row isSpread style={[styles.toolbar, isExpanded && { paddingBottom: bottomInset }]}>
      <Row gap="xxs" style={styles.position}>
        {itemCount > 1 && (
          <>
            <IconButton
              icon="chevron-left"
              label="Previous item"
              isDisabled={index === 0}
              onPress={() => onIndexChange(index - 1)}
            />
            <AppText
              variant="smallMedium"
              color="textSecondary"
              align="center"
              style={styles.positionLabel}
            >
              {`${formatInteger(index + 1)} of ${formatInteger(itemCount)}`}
            </AppText>
            <IconButton
              icon="chevron-right"
              label="Next item"
              isDisabled={index === itemCount - 1}
              onPress={() => onIndexChange(index + 1)}
            />
          </>
        )}
      </Row>
      <Touchable onPress={onToggleExpanded} style={styles.expandButton}>
        <Icon name={isExpanded ? 'arrow-collapse' : 'arrow-expand'} size={18} color="primary" />
        <AppText variant="smallStrong" color="primary">
          {isExpanded ? 'Details' : 'Expand'}
        </AppText>
      </Touchable>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  position: { flexShrink: 1 },
  // The minimum width keeps "Next item" under the thumb while the number grows.
  positionLabel: { minWidth: 76, flexShrink: 1, fontVariant: ['tabular-nums'] },
  expandButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
}));
