import { FlashList } from '@shopify/flash-list';
import { ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { LocalMonth } from '../../types/dates';
import { MonthCount } from '../../types/paging';
import { buildMonthListLayout } from '../../utils/monthListLayout';
import { FloatingButtonSpacer } from '../ui/FloatingButtonSpacer';
import { usePrompt } from '../ui/OverlayProvider';
import { MonthHeader } from './MonthHeader';
import { MonthJumpSheet } from './MonthJumpSheet';

interface MonthGroupedListProps {
  /** In display order. The counts define the list; each row loads its own page. */
  months: MonthCount[];
  formatRowCount(rowCount: number): string;
  /** `rowIndex` counts rows across all months, without the headers. */
  renderRow(rowIndex: number): ReactNode;
  /** The row to show first. It is read when the list mounts. */
  initialRowIndex?: number;
  /** Replaces the count in the topmost header. */
  headerAction?: ReactNode;
}

/** A virtualized list with sticky month headers, each of which can jump to any month. */
export function MonthGroupedList({
  months,
  formatRowCount,
  renderRow,
  initialRowIndex = 0,
  headerAction,
}: MonthGroupedListProps): ReactNode {
  const showPrompt = usePrompt();
  const { items, headerIndices } = useMemo(() => buildMonthListLayout(months), [months]);
  // Starting one item early keeps the row clear of the sticky header.
  const [start, setStart] = useState(() => ({
    index: items.indexOf(initialRowIndex) - 1,
    jumpCount: 0,
  }));

  async function jumpToMonth(currentMonth: LocalMonth): Promise<void> {
    const monthIndex = await showPrompt<number>(close => (
      <MonthJumpSheet months={months} currentMonth={currentMonth} onClose={close} />
    ));
    if (monthIndex !== undefined) {
      setStart({ index: headerIndices[monthIndex], jumpCount: start.jumpCount + 1 });
    }
  }

  return (
    <View style={styles.container}>
      {/* A jump remounts the list, because scrolling there would load every page on the way. */}
      <FlashList
        key={start.jumpCount}
        initialScrollIndex={start.index > 0 ? start.index : undefined}
        data={items}
        stickyHeaderIndices={headerIndices}
        getItemType={item => typeof item}
        keyExtractor={item => (typeof item === 'number' ? String(item) : item.month)}
        ListFooterComponent={FloatingButtonSpacer}
        renderItem={({ item, index, target }) =>
          typeof item === 'number' ? (
            <View style={styles.row}>{renderRow(item)}</View>
          ) : (
            <MonthHeader
              month={item.month}
              countLabel={formatRowCount(item.rowCount)}
              action={index === 0 || target === 'StickyHeader' ? headerAction : undefined}
              onPress={() => jumpToMonth(item.month)}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  row: { paddingHorizontal: spacing.lg, paddingBottom: 10 },
});
