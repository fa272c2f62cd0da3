import { ReactNode } from 'react';
import { useOpenCaseItem } from '../../hooks/useOpenCaseItem';
import { useListCaseItemsQuery } from '../../store/timelineApi';
import { CaseItem } from '../../types/caseItem';
import { EventLinks } from '../../types/event';
import { isItemLinked, listCitedMessageIndices, listLinkedIds } from '../../utils/eventLinks';
import { IconButton } from '../ui/IconButton';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { CaseItemRow } from './CaseItemRow';

interface LinkedItemListProps {
  links: EventLinks;
  onUnlink?(item: CaseItem): void;
  /** A row after the items. */
  children?: ReactNode;
}

export function LinkedItemList({ links, onUnlink, children }: LinkedItemListProps): ReactNode {
  const openItem = useOpenCaseItem();
  const { data: items = [] } = useListCaseItemsQuery(listLinkedIds(links));

  return (
    <Section title="Linked items">
      <RowGroup>
        {items
          .filter(item => isItemLinked(links, item))
          .map(item => {
            const messageIndices = listCitedMessageIndices(links, item.id);
            return (
              <CaseItemRow
                key={item.id}
                item={item}
                citedMessageCount={messageIndices.length}
                hasChevron={!onUnlink}
                action={
                  onUnlink && (
                    <IconButton
                      icon="close"
                      iconSize={20}
                      color="textTertiary"
                      label="Remove link"
                      onPress={() => onUnlink(item)}
                    />
                  )
                }
                onPress={() => openItem(item, messageIndices.at(0))}
              />
            );
          })}
        {children}
      </RowGroup>
    </Section>
  );
}
