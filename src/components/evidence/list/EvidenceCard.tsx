import { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../context/ThemeContext';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { radii, spacing } from '../../../theme/metrics';
import { textStyles } from '../../../theme/typography';
import { EvidenceItem } from '../../../types/evidence';
import { formatEvidenceNumber } from '../../../utils/format';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { SelectionMark } from '../../ui/SelectionMark';
import { SkeletonBlock } from '../../ui/Skeleton';
import { Touchable } from '../../ui/Touchable';
import { formatOriginalDate, getKindDisplay } from '../evidenceDisplay';
import { EvidenceCover } from './EvidenceCover';

const COVER_HEIGHT = 118;

export interface EvidenceCellProps {
  item: EvidenceItem;
  /** Undefined unless the list is in selection mode. */
  isSelected?: boolean;
  onPress(): void;
  onLongPress(): void;
}

export function EvidenceCard({ item, isSelected, ...handlers }: EvidenceCellProps): ReactNode {
  const styles = useStyles();
  const dateText = formatOriginalDate(item, useDateFormatter());
  const number = formatEvidenceNumber(item.number);
  const { label, icon } = getKindDisplay(item);

  return (
    <Touchable
      {...handlers}
      testID="evidence-row"
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={[item.title, number, label, dateText].join(', ')}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View aria-hidden style={styles.cover}>
        <EvidenceCover item={item} />
        {isSelected !== undefined && (
          <View style={styles.selectionMark}>
            <SelectionMark isSelected={isSelected} />
          </View>
        )}
        <View style={styles.number}>
          <Badge tone="overlay" label={number} />
        </View>
      </View>
      <View style={styles.labels}>
        <AppText variant="smallStrong" numberOfLines={1}>
          {item.title}
        </AppText>
        <Row gap="xs">
          <Icon name={icon} size={14} color="textTertiary" />
          <AppText variant="caption" color="textTertiary" numberOfLines={1} style={styles.date}>
            {dateText}
          </AppText>
        </Row>
      </View>
    </Touchable>
  );
}

export function EvidenceCardSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.cover} />
      <View style={styles.labels}>
        <SkeletonBlock width="80%" height={textStyles.smallStrong.lineHeight} />
        <SkeletonBlock width="50%" height={textStyles.caption.lineHeight} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primary, boxShadow: `0 0 0 1.5px ${colors.primary}` },
  cover: {
    height: COVER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  selectionMark: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  number: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  labels: { gap: spacing.xxs, paddingHorizontal: spacing.md, paddingVertical: 10 },
  date: { flex: 1 },
}));
