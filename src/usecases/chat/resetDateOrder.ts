import {
  deleteChatMessages,
  listTimelineMessageIndices,
} from '../../repositories/chatMessageRepository';
import { saveChatDetails } from '../../repositories/chatRepository';
import { getEvidence, updateEvidence } from '../../repositories/evidenceRepository';
import { AppDependencies } from '../../types/dependencies';
import { AppError } from '../../utils/errors';
import { commitCaseChange } from '../cases/commitCaseChange';

/**
 * Withdraws the user's answer, so that the chat asks for its date order again. A cited chat is
 * refused: its events carry the old dates, and the other order can number the messages differently.
 */
export async function resetDateOrder(
  dependencies: AppDependencies,
  evidenceId: string,
): Promise<void> {
  const { caseId } = await getEvidence(dependencies.database, evidenceId);
  await commitCaseChange(dependencies, caseId, async transaction => {
    if ((await listTimelineMessageIndices(transaction, evidenceId)).length > 0) {
      throw new AppError('chatAlreadyCited', `evidence ${evidenceId} has cited messages`);
    }
    await deleteChatMessages(transaction, evidenceId);
    await saveChatDetails(transaction, evidenceId, { dateOrder: null });
    await updateEvidence(transaction, evidenceId, { chatStatus: 'ambiguousDateOrder' });
  });
}
