import { ReactNode } from 'react';
import { ListRow, ListRowProps } from './ListRow';
import { usePrompt } from './OverlayProvider';
import { RowGroup } from './RowGroup';
import { SelectionMark } from './SelectionMark';
import { Sheet } from './Sheet';

export interface MenuItem extends Pick<ListRowProps, 'subtitle' | 'icon' | 'leading' | 'tone'> {
  title: string;
  /** When given, the item is one option of a single choice. */
  isSelected?: boolean;
  onPress(): void;
}

interface Menu {
  title: string;
  message?: string;
  /** `false` entries are skipped, so an item can be conditional. */
  items: (MenuItem | false)[];
}

function MenuRow({ isSelected, ...rowProps }: MenuItem): ReactNode {
  return isSelected === undefined ? (
    <ListRow {...rowProps} />
  ) : (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={<SelectionMark isSelected={isSelected} />}
    />
  );
}

/** Returns a function that lists actions or options in a sheet, which closes on a choice. */
export function useMenu(): (menu: Menu) => Promise<void> {
  const showPrompt = usePrompt();
  return async ({ title, message, items }) => {
    const chosenItem = await showPrompt<MenuItem>(close => (
      <Sheet title={title} message={message} onClose={close}>
        <RowGroup isPlain>
          {items.map(
            (item, index) => item && <MenuRow key={index} {...item} onPress={() => close(item)} />,
          )}
        </RowGroup>
      </Sheet>
    ));
    chosenItem?.onPress();
  };
}
