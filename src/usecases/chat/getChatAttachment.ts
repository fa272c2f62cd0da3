import { listChatMessagesByIndex } from '../../repositories/chatMessageRepository';
import { getEvidence } from '../../repositories/evidenceRepository';
import { ChatMessage } from '../../types/chat';
import { AppDependencies } from '../../types/dependencies';
import { EvidenceItem } from '../../types/evidence';
import { AppError } from '../../utils/errors';

export interface ChatAttachment {
  chat: EvidenceItem;
  message: ChatMessage;
  entryName: string;
}

export async function getChatAttachment(
  { database }: AppDependencies,
  { evidenceId, messageIndex }: { evidenceId: string; messageIndex: number },
): Promise<ChatAttachment> {
  const chat = await getEvidence(database, evidenceId);
  const message = (await listChatMessagesByIndex(database, evidenceId, [messageIndex])).at(0);
  if (!message?.attachmentEntryName) {
    throw new AppError('notFound', `message ${messageIndex} of ${evidenceId} has no attachment`);
  }
  return { chat, message, entryName: message.attachmentEntryName };
}
