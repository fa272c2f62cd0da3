import { FlashList } from '@shopify/flash-list';
import { ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useListLinkCandidatesQuery } from '../../store/timelineApi';
import { spacing } from '../../theme/metrics';
import { CaseItem, CaseItemType } from '../../types/caseItem';
import { LocalDate } from '../../types/dates';
import { EventLinks } from '../../types/event';
import { isItemLinked, listLinkedIds } from '../../utils/eventLinks';
import { joinDetails } from '../../utils/format';
import { PAGE_SIZE } from '../../utils/paging';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipBar } from '../ui/ChipBar';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { NoMatchesState } from '../ui/NoMatchesState';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenFooter';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchField } from '../ui/SearchField';
import { SelectionMark } from '../ui/SelectionMark';
import { CaseItemRow } from './CaseItemRow';

interface CandidateFilter {
  type: CaseItemType | 'all';
  text: string;
  limit: number;
}

const NO_FILTER: CandidateFilter = { type: 'all', text: '', limit: PAGE_SIZE };
const TYPE_OPTIONS = [
  { type: 'all', label: 'All' },
  { type: 'evidence', label: 'Evidence' },
  { type: 'recording', label: 'Recordings' },
  { type: 'log', label: 'Log' },
] as const;

interface LinkPickerProps {
  caseId: string;
  date: LocalDate;
  links: EventLinks;
  onToggle(item: CaseItem): void;
  onAddEvidence(): void;
  onClose(): void;
}

export function LinkPicker({
  caseId,
  date,
  links,
  onToggle,
  onAddEvidence,
  onClose,
}: LinkPickerProps): ReactNode {
  const { formatDate } = useDateFormatter();
  const [filter, setFilter] = useState(NO_FILTER);
  const candidatesQuery = useListLinkCandidatesQuery({ caseId, date, ...filter });
  const linkCount = listLinkedIds(links).length;

  function renderCandidates(items: CaseItem[]): ReactNode {
    if (items.length === 0) {
      return filter.type === 'all' && filter.text === '' ? (
        <EmptyState
          illustration="evidence"
          title="Nothing to link yet"
          message="Evidence, recordings and log entries of this case appear here."
        />
      ) : (
        <NoMatchesState onClearFilters={() => setFilter(NO_FILTER)} />
      );
    }
    return (
      <FlashList
        data={items}
        keyExtractor={item => item.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.inset}
        ItemSeparatorComponent={Divider}
        onEndReached={() =>
          items.length === filter.limit && setFilter({ ...filter, limit: filter.limit + PAGE_SIZE })
        }
        renderItem={({ item }) => (
          <CaseItemRow
            item={item}
            role="checkbox"
            aria-checked={isItemLinked(links, item)}
            trailing={<SelectionMark isSelected={isItemLinked(links, item)} />}
            onPress={() => onToggle(item)}
          />
        )}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Link items"
        subtitle={`Nearest to ${formatDate(date)} first`}
        onExit={onClose}
      />
      <View style={styles.inset}>
        <SearchField
          label="Search items"
          value={filter.text}
          onChangeText={text => setFilter({ ...filter, text, limit: PAGE_SIZE })}
        />
      </View>
      <ChipBar>
        {TYPE_OPTIONS.map(({ type, label }) => (
          <Chip
            key={type}
            role="radio"
            label={label}
            isSelected={type === filter.type}
            onPress={() => setFilter({ ...filter, type, limit: PAGE_SIZE })}
          />
        ))}
      </ChipBar>
      <View style={styles.inset}>
        <ListRow
          leading={<IconTile icon="plus" />}
          tone="primary"
          title="Add new evidence"
          onPress={onAddEvidence}
        />
        <Divider />
      </View>
      <QueryView query={candidatesQuery}>{renderCandidates}</QueryView>
      <ScreenFooter>
        <Button
          label={joinDetails('Done', linkCount > 0 && `${linkCount} linked`)}
          onPress={onClose}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.lg },
});
