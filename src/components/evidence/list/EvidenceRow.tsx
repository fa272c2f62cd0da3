import { ReactNode } from 'react';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { toCaseItem } from '../../../utils/evidenceItems';
import { formatEvidenceNumber, joinDetails } from '../../../utils/format';
import { CaseItemRow } from '../../links/CaseItemRow';
import { RowGroup } from '../../ui/RowGroup';
import { SelectionMark } from '../../ui/SelectionMark';
import { formatOriginalDate, getKindDisplay } from '../evidenceDisplay';
import { EvidenceCellProps } from './EvidenceCard';

export function EvidenceRow({ item, isSelected, ...handlers }: EvidenceCellProps): ReactNode {
  const dateText = formatOriginalDate(item, useDateFormatter());
  return (
    <RowGroup>
      <CaseItemRow
        {...handlers}
        testID="evidence-row"
        item={toCaseItem(item)}
        subtitle={joinDetails(
          formatEvidenceNumber(item.number),
          dateText,
          getKindDisplay(item).label,
          item.tags.join(', '),
        )}
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-checked={isSelected}
        trailing={isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
      />
    </RowGroup>
  );
}
