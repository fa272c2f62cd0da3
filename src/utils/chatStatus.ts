import { ChatStatus } from '../types/chat';

/** A chat export that exceeds a limit is kept as ordinary evidence. */
export function opensAsConversation(chatStatus: ChatStatus | null): boolean {
  return chatStatus !== null && chatStatus !== 'overLimit';
}
