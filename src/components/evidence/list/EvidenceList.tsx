import { FlashList } from '@shopify/flash-list';
import { ReactNode, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useListEvidencePageQuery } from '../../../store/evidenceApi';
import { spacing } from '../../../theme/metrics';
import { EvidenceItem, EvidenceQuery } from '../../../types/evidence';
import { getPageRange, getPageRow } from '../../../utils/paging';
import { PendingRow } from '../../lists/PendingRow';
import { FloatingButtonSpacer } from '../../ui/FloatingButtonSpacer';
import { EvidenceCard, EvidenceCardSkeleton } from './EvidenceCard';
import { EvidenceRow } from './EvidenceRow';

const CELL_MARGIN = spacing.md / 2;
// Above this text size, half the screen's width holds too little of a title.
const MAX_TWO_COLUMN_FONT_SCALE = 1.5;

interface CellOptions {
  query: EvidenceQuery;
  isGrid: boolean;
  /** Null unless the list is in selection mode. */
  selectedIds: string[] | null;
  onOpen(item: EvidenceItem): void;
  onToggle(evidenceId: string): void;
}

/** The list is laid out from `rowCount`, and each cell loads its own page. */
export function EvidenceList({
  rowCount,
  ...cellOptions
}: CellOptions & { rowCount: number }): ReactNode {
  const { query, isGrid } = cellOptions;
  const { fontScale } = useWindowDimensions();
  const rowIndices = useMemo(() => [...Array(rowCount).keys()], [rowCount]);
  return (
    <View style={styles.container}>
      <FlashList
        key={JSON.stringify([query, isGrid])}
        data={rowIndices}
        numColumns={isGrid && fontScale <= MAX_TWO_COLUMN_FONT_SCALE ? 2 : 1}
        keyExtractor={String}
        contentContainerStyle={styles.content}
        ListFooterComponent={FloatingButtonSpacer}
        renderItem={({ index }) => (
          <View style={isGrid ? styles.gridCell : styles.listCell}>
            <EvidenceCell {...cellOptions} rowIndex={index} />
          </View>
        )}
      />
    </View>
  );
}

function EvidenceCell({
  query,
  isGrid,
  selectedIds,
  rowIndex,
  onOpen,
  onToggle,
}: CellOptions & { rowIndex: number }): ReactNode {
  const pageQuery = useListEvidencePageQuery({ query, range: getPageRange(rowIndex) });
  const item = getPageRow(pageQuery.currentData, rowIndex);
  if (item === undefined) {
    return isGrid && !pageQuery.isError ? (
      <EvidenceCardSkeleton />
    ) : (
      <PendingRow query={pageQuery} />
    );
  }
  const Cell = isGrid ? EvidenceCard : EvidenceRow;
  return (
    <Cell
      item={item}
      isSelected={selectedIds?.includes(item.id)}
      onPress={() => (selectedIds === null ? onOpen(item) : onToggle(item.id))}
      onLongPress={() => onToggle(item.id)}
    />
  );
}

export function EvidenceListSkeleton(): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.content, styles.skeleton]}
    >
      {Array.from({ length: 6 }, (_, index) => (
        <View key={index} style={[styles.gridCell, styles.skeletonCell]}>
          <EvidenceCardSkeleton />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  content: { paddingHorizontal: spacing.lg - CELL_MARGIN },
  gridCell: { padding: CELL_MARGIN },
  listCell: { paddingHorizontal: CELL_MARGIN, paddingVertical: spacing.xs },
  skeleton: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    overflow: 'hidden',
    paddingTop: spacing.sm,
  },
  skeletonCell: { width: '50%' },
});
