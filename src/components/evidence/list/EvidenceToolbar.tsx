import { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useBackButton } from '../../../hooks/useBackButton';
import { sizes, spacing } from '../../../theme/metrics';
import { EvidenceSort } from '../../../types/evidence';
import { formatCount, formatInteger, joinDetails } from '../../../utils/format';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { InlineButton } from '../../ui/InlineButton';
import { Row } from '../../ui/Row';
import { Touchable } from '../../ui/Touchable';
import { useMenu } from '../../ui/useMenu';

const SORT_OPTIONS: { sort: EvidenceSort; label: string; subtitle: string }[] = [
  { sort: 'addedNewest', label: 'Last added first', subtitle: 'By date added' },
  { sort: 'addedOldest', label: 'First added first', subtitle: 'By date added' },
  { sort: 'originalNewest', label: 'Newest first', subtitle: 'By date of original' },
  { sort: 'originalOldest', label: 'Oldest first', subtitle: 'By date of original' },
];

interface SortToolbarProps {
  sort: EvidenceSort;
  /** The number of items that the filter matches. Undefined when no filter applies. */
  matchCount: number | undefined;
  onSort(sort: EvidenceSort): void;
  onStartSelection(): void;
}

export function SortToolbar({
  sort,
  matchCount,
  onSort,
  onStartSelection,
}: SortToolbarProps): ReactNode {
  const showMenu = useMenu();
  const sortLabel = SORT_OPTIONS.find(option => option.sort === sort)?.label;

  function chooseSort(): void {
    showMenu({
      title: 'Sort evidence',
      items: SORT_OPTIONS.map(option => ({
        title: option.label,
        subtitle: option.subtitle,
        isSelected: option.sort === sort,
        onPress: () => onSort(option.sort),
      })),
    });
  }

  return (
    <Row isSpread style={styles.toolbar}>
      <Touchable aria-label={`Sort: ${sortLabel}`} onPress={chooseSort} style={styles.sortButton}>
        <Icon name="swap-vertical" size={18} />
        <AppText variant="smallMedium" color="textSecondary" numberOfLines={1} style={styles.label}>
          {joinDetails(
            sortLabel,
            matchCount !== undefined && formatCount(matchCount, 'match', 'matches'),
          )}
        </AppText>
      </Touchable>
      <InlineButton label="Select" onPress={onStartSelection} />
    </Row>
  );
}

interface SelectionToolbarProps {
  selectedCount: number;
  onSelectAll(): void;
  onClose(): void;
}

export function SelectionToolbar({
  selectedCount,
  onSelectAll,
  onClose,
}: SelectionToolbarProps): ReactNode {
  const label = `${formatInteger(selectedCount)} selected`;
  useAnnouncement(label);
  useBackButton(onClose);
  return (
    <Row gap="lg" canWrap style={[styles.toolbar, styles.selectionToolbar]}>
      <AppText variant="smallStrong" style={styles.label}>
        {label}
      </AppText>
      <InlineButton label="Select all" onPress={onSelectAll} />
      <InlineButton label="Done" onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, marginBottom: -spacing.xs },
  selectionToolbar: { paddingVertical: spacing.md },
  sortButton: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
