import { ReactNode, useState } from 'react';
import { useGetEvidenceQuery } from '../../../store/evidenceApi';
import { DuplicateAnswer } from '../../../store/importSlice';
import { toCaseItem } from '../../../utils/evidenceItems';
import { formatInteger } from '../../../utils/format';
import { CaseItemRow } from '../../links/CaseItemRow';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { RowGroup } from '../../ui/RowGroup';
import { SwitchRow } from '../../ui/SwitchRow';

interface DuplicateDialogProps {
  existingId: string;
  /** The number of unanswered duplicates, including this one. */
  duplicateCount?: number;
  onAnswer(answer: DuplicateAnswer): void;
}

export function DuplicateDialog({
  existingId,
  duplicateCount = 1,
  onAnswer,
}: DuplicateDialogProps): ReactNode {
  const { currentData: existingItem } = useGetEvidenceQuery(existingId);
  const [appliesToAll, setAppliesToAll] = useState(true);
  const skipDuplicate = (): void => onAnswer({ shouldAdd: false, appliesToAll });

  return (
    <Dialog
      title="Already added – add again?"
      message={
        duplicateCount === 1
          ? 'This case already has an identical copy.'
          : `This case already has identical copies of ${formatInteger(duplicateCount)} files. This is the first.`
      }
      onClose={skipDuplicate}
      actions={
        <>
          <Button label="Skip" onPress={skipDuplicate} />
          <Button
            label="Add again"
            variant="secondary"
            onPress={() => onAnswer({ shouldAdd: true, appliesToAll })}
          />
        </>
      }
    >
      {existingItem && (
        <RowGroup>
          <CaseItemRow item={toCaseItem(existingItem)} />
        </RowGroup>
      )}
      {duplicateCount > 1 && (
        <SwitchRow title="Same answer for all" isOn={appliesToAll} onChange={setAppliesToAll} />
      )}
    </Dialog>
  );
}
