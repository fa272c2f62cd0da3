import { useNavigation } from '@react-navigation/native';
import { useOutcomeToast } from '../../../hooks/useOutcomeToast';
import { useToday } from '../../../hooks/useToday';
import {
  useLazyListEvidenceByIdsQuery,
  useSetOriginalDateMutation,
} from '../../../store/evidenceApi';
import { useLinkEvidenceToEventMutation } from '../../../store/timelineApi';
import { LocalDate } from '../../../types/dates';
import { EvidenceItem, EvidenceSelection } from '../../../types/evidence';
import { buildEventPrefill } from '../../../utils/evidenceItems';
import { formatCount } from '../../../utils/format';
import { EventPicker } from '../../timeline/EventPicker';
import { DateTimePrompt } from '../../ui/DateTimePrompt';
import { usePrompt } from '../../ui/OverlayProvider';
import { useConfirm } from '../../ui/useConfirm';
import { useMenu } from '../../ui/useMenu';
import { useDeleteEvidence } from '../useDeleteEvidence';

interface SelectionActions {
  annotateItems(): void;
  dateItems(): Promise<void>;
  addItemsToEvent(): Promise<void>;
  deleteItems(): Promise<void>;
}

/** `onDone` is called once an action has been applied. */
export function useSelectionActions(
  selection: EvidenceSelection,
  onDone: () => void,
): SelectionActions {
  const navigation = useNavigation();
  const deleteEvidence = useDeleteEvidence();
  return {
    dateItems: useDateItems(selection, onDone),
    addItemsToEvent: useAddItemsToEvent(selection, onDone),
    annotateItems: () => navigation.navigate('AnnotateEvidence', selection),
    async deleteItems() {
      if (await deleteEvidence(selection)) {
        onDone();
      }
    },
  };
}

/** Returns a function that loads the items. After a failure it shows a toast and resolves null. */
function useLoadItems(): (evidenceIds: string[]) => Promise<EvidenceItem[] | null> {
  const showOutcome = useOutcomeToast();
  const [listItems] = useLazyListEvidenceByIdsQuery();
  return async evidenceIds => {
    const items = listItems(evidenceIds).unwrap();
    return (await showOutcome(items)) ? items : null;
  };
}

function useDateItems(selection: EvidenceSelection, onDone: () => void): () => Promise<void> {
  const showPrompt = usePrompt();
  const confirmAction = useConfirm();
  const showOutcome = useOutcomeToast();
  const loadItems = useLoadItems();
  const today = useToday();
  const [setOriginalDate] = useSetOriginalDateMutation();

  async function confirmReplacement(date: LocalDate): Promise<boolean> {
    const items = await loadItems(selection.evidenceIds);
    if (items === null) {
      return false;
    }
    const replacedCount = items.filter(item => (item.originalDate ?? date) !== date).length;
    return (
      replacedCount === 0 ||
      confirmAction({
        title: 'Replace existing dates?',
        message: `This changes the date of ${formatCount(replacedCount, 'item')} that had a different one.`,
        confirmLabel: 'Replace',
      })
    );
  }

  return async () => {
    const date = await showPrompt<LocalDate>(close => (
      <DateTimePrompt title="Date of original" mode="date" initialValue={today} onClose={close} />
    ));
    if (
      date !== undefined &&
      (await confirmReplacement(date)) &&
      (await showOutcome(setOriginalDate({ ...selection, date }).unwrap(), 'Date saved'))
    ) {
      onDone();
    }
  };
}

function useAddItemsToEvent(
  { caseId, evidenceIds }: EvidenceSelection,
  onDone: () => void,
): () => Promise<void> {
  const navigation = useNavigation();
  const showMenu = useMenu();
  const showPrompt = usePrompt();
  const showOutcome = useOutcomeToast();
  const loadItems = useLoadItems();
  const [linkEvidence] = useLinkEvidenceToEventMutation();

  async function addToNewEvent(): Promise<void> {
    const items = await loadItems(evidenceIds);
    if (items !== null) {
      navigation.navigate('NewEvent', { caseId, prefill: buildEventPrefill(items) });
    }
  }

  async function addToExistingEvent(): Promise<void> {
    const eventId = await showPrompt<string>(close => (
      <EventPicker caseId={caseId} onClose={close} />
    ));
    if (
      eventId !== undefined &&
      (await showOutcome(linkEvidence({ eventId, evidenceIds }).unwrap(), 'Added to the event'))
    ) {
      onDone();
    }
  }

  return () =>
    showMenu({
      title: `Add ${formatCount(evidenceIds.length, 'item')} to`,
      items: [
        { title: 'A new event', icon: 'timeline-plus-outline', onPress: addToNewEvent },
        { title: 'An existing event', icon: 'timeline-text-outline', onPress: addToExistingEvent },
      ],
    });
}
