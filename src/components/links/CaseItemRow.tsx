import { ReactNode } from 'react';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { CaseItem } from '../../types/caseItem';
import { formatCount, joinDetails } from '../../utils/format';
import { ListRow, ListRowProps } from '../ui/ListRow';
import { getCaseItemDisplay } from './caseItemDisplay';
import { CaseItemTile } from './CaseItemTile';

interface CaseItemRowProps extends Partial<ListRowProps> {
  item: CaseItem;
  citedMessageCount?: number;
}

/** A ListRow whose tile, title and subtitle default to those of `item`. */
export function CaseItemRow({
  item,
  citedMessageCount = 0,
  title,
  subtitle,
  ...rowProps
}: CaseItemRowProps): ReactNode {
  const display = getCaseItemDisplay(item, useDateFormatter());
  const defaultSubtitle =
    citedMessageCount > 0
      ? joinDetails(display.reference, formatCount(citedMessageCount, 'message'))
      : display.subtitle;
  return (
    <ListRow
      leading={<CaseItemTile item={item} />}
      title={title ?? display.title}
      subtitle={subtitle ?? defaultSubtitle}
      numberOfLines={1}
      {...rowProps}
    />
  );
}
