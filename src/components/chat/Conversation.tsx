import { ReactNode, useRef, useState } from 'react';
import { ChatSummary } from '../../types/chat';
import { ChatOverview } from '../../usecases/chat/getChatOverview';
import { splitSentAt } from '../../utils/chatMessages';
import { usePrompt } from '../ui/OverlayProvider';
import { Screen } from '../ui/Screen';
import { ChatBanner } from './ChatBanner';
import { ChatHeader } from './ChatHeader';
import { ChatSearch } from './ChatSearch';
import { ChatToolbar } from './ChatToolbar';
import { MessageList } from './MessageList';
import { SelectionFooter } from './SelectionFooter';
import { useJumpMenu } from './useJumpMenu';
import { useMessageAnchor } from './useMessageAnchor';

interface ConversationProps {
  overview: ChatOverview;
  summary: ChatSummary;
  /** A message to open at and highlight. The default is the start of the chat. */
  initialMessageIndex?: number;
}

export function Conversation({
  overview,
  summary,
  initialMessageIndex,
}: ConversationProps): ReactNode {
  const { item } = overview;
  const showPrompt = usePrompt();
  const searchTextRef = useRef('');
  const [isPlainText, setIsPlainText] = useState(false);
  const { listRef, anchor, jumpToMessage, getTopMessage } = useMessageAnchor(initialMessageIndex);
  const showJumpMenu = useJumpMenu(item.id, summary, jumpToMessage);

  function togglePlainText(): void {
    setIsPlainText(!isPlainText);
    jumpToMessage(getTopMessage()?.messageIndex ?? anchor.messageIndex);
  }

  async function searchMessages(): Promise<void> {
    const messageIndex = await showPrompt<number>(close => (
      <ChatSearch evidenceId={item.id} textRef={searchTextRef} onClose={close} />
    ));
    if (messageIndex !== undefined) {
      jumpToMessage(messageIndex, { isHighlighted: true });
    }
  }

  return (
    <Screen>
      <ChatHeader overview={overview} onSearch={searchMessages} />
      <ChatToolbar
        summary={summary}
        isPlainText={isPlainText}
        onJump={() =>
          showJumpMenu(splitSentAt(getTopMessage()?.sentAt ?? summary.firstMessageAt).date)
        }
        onTogglePlainText={togglePlainText}
      />
      <ChatBanner overview={overview} />
      <MessageList
        key={anchor.jumpCount}
        listRef={listRef}
        overview={overview}
        messageCount={summary.messageCount}
        anchor={anchor}
        isPlainText={isPlainText}
      />
      <SelectionFooter item={item} />
    </Screen>
  );
}
