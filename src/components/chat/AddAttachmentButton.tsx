import { ReactNode, useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { getEntryFileName } from '../../parsers/chat/archiveEntries';
import { importChatAttachment } from '../../store/chatThunks';
import { DuplicateAnswer } from '../../store/importSlice';
import { showToast } from '../../store/toastSlice';
import { ChatAttachment } from '../../usecases/chat/getChatAttachment';
import { formatSentAt } from '../../utils/chatMessages';
import { formatEvidenceNumber, joinDetails } from '../../utils/format';
import { DuplicateDialog } from '../evidence/import/DuplicateDialog';
import { Button } from '../ui/Button';
import { usePrompt } from '../ui/OverlayProvider';

interface AddAttachmentButtonProps {
  attachment: ChatAttachment;
  /** The extracted copy of the attachment. */
  path: string;
}

export function AddAttachmentButton({ attachment, path }: AddAttachmentButtonProps): ReactNode {
  const { chat, message, entryName } = attachment;
  const dispatch = useAppDispatch();
  const showPrompt = usePrompt();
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
    if (status === 'added') {
      const number = formatEvidenceNumber(item.number);
      dispatch(showToast({ tone: 'success', message: `Added as ${number}` }));
      return;
    }
    const answer = await showPrompt<DuplicateAnswer>(close => (
      <DuplicateDialog existingId={item.id} onAnswer={close} />
    ));
    if (answer?.shouldAdd) {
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
