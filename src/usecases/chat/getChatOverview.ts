import {
  getChatSummary,
  listTimelineMessageIndices,
} from '../../repositories/chatMessageRepository';
import { getChatDetails } from '../../repositories/chatRepository';
import { getEvidence } from '../../repositories/evidenceRepository';
import { ChatDetails, ChatSummary } from '../../types/chat';
import { AppDependencies } from '../../types/dependencies';
import { EvidenceItem } from '../../types/evidence';

export interface ChatOverview extends ChatDetails {
  item: EvidenceItem;
  /** Null until every message is stored. */
  summary: ChatSummary | null;
  citedIndices: number[];
}

/** Reads only index entries, so it takes the same time for a chat of any length. */
export async function getChatOverview(
  { database }: AppDependencies,
  evidenceId: string,
): Promise<ChatOverview> {
  const item = await getEvidence(database, evidenceId);
  return {
    ...(await getChatDetails(database, evidenceId)),
    item,
    summary: item.chatStatus === 'parsed' ? await getChatSummary(database, evidenceId) : null,
    citedIndices: await listTimelineMessageIndices(database, evidenceId),
  };
}
