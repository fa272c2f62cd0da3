import { useNavigation } from '@react-navigation/native';
import { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useSettings } from '../../../hooks/useSettings';
import { EvidenceView, setEvidenceView } from '../../../store/evidenceSlice';
import { spacing } from '../../../theme/metrics';
import { EvidenceItem, EvidenceQuery } from '../../../types/evidence';
import { EvidenceOutline } from '../../../usecases/evidence/getEvidenceOutline';
import { opensAsConversation } from '../../../utils/chatStatus';
import { isFilterActive } from '../../../utils/evidenceItems';
import { FloatingButton } from '../../ui/FloatingButton';
import { NoMatchesState } from '../../ui/NoMatchesState';
import { ImportProgress } from '../import/ImportProgress';
import { EvidenceFilterBar } from './EvidenceFilterBar';
import { EvidenceList } from './EvidenceList';
import { SelectionToolbar, SortToolbar } from './EvidenceToolbar';
import { SelectionActionBar } from './SelectionActionBar';
import { useEvidenceSelection } from './useEvidenceSelection';

interface EvidenceBrowserProps {
  query: EvidenceQuery;
  view: EvidenceView;
  rowCount: number;
  /** Undefined while it loads. */
  outline: EvidenceOutline | undefined;
  onAdd(): void;
}

/** The filters, list and selection of a case that has evidence. */
export function EvidenceBrowser({
  query,
  view,
  rowCount,
  outline,
  onAdd,
}: EvidenceBrowserProps): ReactNode {
  const { caseId } = query;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isGrid = useSettings().evidenceLayout === 'grid';
  const { selectedIds, startSelection, endSelection, toggleItem, selectAll } =
    useEvidenceSelection(query);

  function updateView(changes: Partial<EvidenceView>): void {
    // An action must never apply to items that a filter hides.
    endSelection();
    dispatch(setEvidenceView({ caseId, view: { ...view, ...changes } }));
  }

  function openItem({ id: evidenceId, chatStatus }: EvidenceItem): void {
    if (opensAsConversation(chatStatus)) {
      navigation.navigate('Chat', { evidenceId });
    } else {
      navigation.navigate('EvidenceViewer', { evidenceId, query });
    }
  }

  const toolbar = selectedIds ? (
    <SelectionToolbar
      selectedCount={selectedIds.length}
      onSelectAll={selectAll}
      onClose={endSelection}
    />
  ) : (
    <SortToolbar
      sort={view.sort}
      matchCount={isFilterActive(view.filter) ? outline?.matchCount : undefined}
      onSort={sort => updateView({ sort })}
      onStartSelection={startSelection}
    />
  );

  return (
    <>
      <EvidenceFilterBar
        filter={view.filter}
        outline={outline}
        onChange={filter => updateView({ filter })}
      />
      <ImportProgress caseId={caseId} style={styles.progress} />
      {rowCount === 0 && isFilterActive(view.filter) ? (
        <NoMatchesState onClearFilters={() => updateView({ filter: {} })} />
      ) : (
        <>
          {rowCount > 0 && toolbar}
          <EvidenceList
            query={query}
            rowCount={rowCount}
            isGrid={isGrid}
            selectedIds={selectedIds}
            onOpen={openItem}
            onToggle={toggleItem}
          />
        </>
      )}
      {selectedIds ? (
        <SelectionActionBar
          selection={{ caseId, evidenceIds: selectedIds }}
          onDone={endSelection}
        />
      ) : (
        <FloatingButton label="Add evidence" onPress={onAdd} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
