import { ReactNode, useState } from 'react';
import { CaseItem } from '../../types/caseItem';
import { LocalDate } from '../../types/dates';
import { EventLinks } from '../../types/event';
import { toggleLink } from '../../utils/eventLinks';
import { useAddEvidence } from '../evidence/useAddEvidence';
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
  const addEvidence = useAddEvidence();
  const closePicker = (): void => setIsPickerOpen(false);
  const toggleItem = (item: CaseItem): void => onUpdate(current => toggleLink(current, item));

  async function linkNewEvidence(): Promise<void> {
    closePicker();
    const addedIds = await addEvidence(caseId);
    onUpdate(current => ({
      ...current,
      evidenceIds: [...new Set([...current.evidenceIds, ...addedIds])],
    }));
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
