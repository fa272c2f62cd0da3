import { ReactNode, useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { getEntryFileName } from '../../parsers/chat/archiveEntries';
import { importChatAttachment } from '../../store/chatThunks';
import { showToast } from '../../store/toastSlice';
import { ChatAttachment } from '../../usecases/chat/getChatAttachment';
import { formatSentAt } from '../../utils/chatMessages';
import { formatEvidenceNumber, joinDetails } from '../../utils/format';
import { Button } from '../ui/Button';
import { useConfirm } from '../ui/useConfirm';

interface AddAttachmentButtonProps {
  attachment: ChatAttachment;
  /** The extracted copy of the attachment. */
  path: string;
}

export function AddAttachmentButton({ attachment, path }: AddAttachmentButtonProps): ReactNode {
  const { chat, message, entryName } = attachment;
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showOutcome = useOutcomeToast();
  const [isBusy, setIsBusy] = useState(false);
  const sourceNote = joinDetails(
    `Attachment in chat ${formatEvidenceNumber(chat.number)}`,
    message.sender,
    formatSentAt(useDateFormatter(), message.sentAt),
  );

  async function importAttachment(allowDuplicate: boolean): Promise<void> {
    const { status, item } = await dispatch(
      importChatAttachment({
        caseId: chat.caseId,
        path,
        fileName: getEntryFileName(entryName),
        details: { sourceNote },
        allowDuplicate,
      }),
    );
    const number = formatEvidenceNumber(item.number);
    if (status !== 'duplicate') {
      dispatch(showToast({ tone: 'success', message: `Added as ${number}` }));
      return;
    }
    const isConfirmed = await confirm({
      title: 'Already added – add again?',
      message: `This file is already in the case as ${number}.`,
      confirmLabel: 'Add again',
    });
    if (isConfirmed) {
      await importAttachment(true);
    }
  }

  async function handlePress(): Promise<void> {
    setIsBusy(true);
    await showOutcome(importAttachment(false));
    setIsBusy(false);
  }

  return <Button icon="plus" label="Add as evidence" isBusy={isBusy} onPress={handlePress} />;
}
