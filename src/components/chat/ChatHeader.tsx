import { ReactNode } from 'react';
import { ChatOverview } from '../../usecases/chat/getChatOverview';
import { formatCount, formatEvidenceNumber, joinDetails } from '../../utils/format';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';
import { useChatMenu } from './useChatMenu';

interface ChatHeaderProps {
  overview: ChatOverview;
  onSearch?(): void;
}

export function ChatHeader({ overview, onSearch }: ChatHeaderProps): ReactNode {
  const { item, summary } = overview;
  const showMenu = useChatMenu(overview);
  return (
    <ScreenHeader
      title={item.title}
      subtitle={joinDetails(
        formatEvidenceNumber(item.number),
        summary && formatCount(summary.messageCount, 'message'),
      )}
    >
      {onSearch && <IconButton icon="magnify" label="Search this chat" onPress={onSearch} />}
      <IconButton icon="dots-horizontal" label="Chat options" onPress={showMenu} />
    </ScreenHeader>
  );
}
