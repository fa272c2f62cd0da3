import { ReactNode, useState } from 'react';
import { CaseItem } from '../../types/caseItem';
import { LocalDate } from '../../types/dates';
import { EventLinks } from '../../types/event';
import { toggleLink } from '../../utils/eventLinks';
import { ImportProgress } from '../evidence/import/ImportProgress';
import { useAddEvidence } from '../evidence/import/useAddEvidence';
import { ListRow } from '../ui/ListRow';
import { Overlay } from '../ui/Overlay';
import { LinkedItemList } from './LinkedItemList';
import { LinkPicker } from './LinkPicker';

interface LinksFieldProps {
  caseId: string;
  date: LocalDate;
  links: EventLinks;
  /** Takes an updater, because an import can finish after `links` has changed. */
  onUpdate(updateLinks: (links: EventLinks) => EventLinks): void;
}

export function LinksField({ caseId, date, links, onUpdate }: LinksFieldProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const showAddSheet = useAddEvidence(caseId, addedIds =>
    onUpdate(current => ({
      ...current,
      evidenceIds: [...new Set([...current.evidenceIds, ...addedIds])],
    })),
  );
  const closePicker = (): void => setIsPickerOpen(false);
  const toggleItem = (item: CaseItem): void => onUpdate(current => toggleLink(current, item));

  function linkNewEvidence(): void {
    closePicker();
    showAddSheet();
  }

  return (
    <>
      <LinkedItemList links={links} onUnlink={toggleItem}>
        <ListRow
          icon="link-variant-plus"
          tone="primary"
          title="Link evidence, recording or log"
          onPress={() => setIsPickerOpen(true)}
        />
      </LinkedItemList>
      <ImportProgress caseId={caseId} />
      {isPickerOpen && (
        <Overlay onClose={closePicker}>
          <LinkPicker
            caseId={caseId}
            date={date}
            links={links}
            onToggle={toggleItem}
            onAddEvidence={linkNewEvidence}
            onClose={closePicker}
          />
        </Overlay>
      )}
    </>
  );
}
