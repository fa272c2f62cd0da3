import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { useOutcomeToast } from '../../../hooks/useOutcomeToast';
import { useLazyListEvidenceIdsQuery } from '../../../store/evidenceApi';
import { EvidenceQuery } from '../../../types/evidence';
import { toggleMember } from '../../../utils/arrays';

interface Selection {
  /** Null unless the list is in selection mode. */
  selectedIds: string[] | null;
  startSelection(): void;
  endSelection(): void;
  toggleItem(evidenceId: string): void;
  selectAll(): void;
}

export function useEvidenceSelection(query: EvidenceQuery): Selection {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const showOutcome = useOutcomeToast();
  const [listIds] = useLazyListEvidenceIdsQuery();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  // A selection takes over Android's back button, which a screen on top of the list needs.
  useEffect(() => navigation.addListener('blur', () => setSelectedIds(null)), [navigation]);

  return {
    selectedIds,
    startSelection: () => setSelectedIds([]),
    endSelection: () => setSelectedIds(null),
    toggleItem(evidenceId) {
      haptics.playFeedback('selection');
      setSelectedIds(current => toggleMember(current ?? [], evidenceId));
    },
    selectAll: () => showOutcome(listIds(query).unwrap().then(setSelectedIds)),
  };
}
