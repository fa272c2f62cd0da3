import { listChatMessagesByIndex } from '../../repositories/chatMessageRepository';
import { AppDependencies } from '../../types/dependencies';
import { EventFields } from '../../types/event';
import { splitSentAt } from '../../utils/chatMessages';

/** Returns the fields of an event that cites `messageIndices`, dated like the first of them. */
export async function buildMessageEventFields(
  { database }: AppDependencies,
  { evidenceId, messageIndices }: { evidenceId: string; messageIndices: number[] },
): Promise<Partial<EventFields>> {
  const messages = await listChatMessagesByIndex(database, evidenceId, messageIndices);
  return {
    ...splitSentAt(messages[0].sentAt),
    category: 'communication',
    evidenceIds: [evidenceId],
    messageLinks: messages.map(({ messageIndex }) => ({ evidenceId, messageIndex })),
  };
}
