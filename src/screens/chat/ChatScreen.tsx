import { ReactNode } from 'react';
import { ChatHeader } from '../../components/chat/ChatHeader';
import { Conversation } from '../../components/chat/Conversation';
import { DateOrderQuestion } from '../../components/chat/DateOrderQuestion';
import { IndexingProgress } from '../../components/chat/IndexingProgress';
import { MessageSkeleton } from '../../components/chat/MessageSkeleton';
import { QueryScreen } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useAppSelector } from '../../hooks/useAppStore';
import { useGetChatOverviewQuery } from '../../store/chatApi';
import { selectChatIndexing } from '../../store/chatSlice';
import { ScreenProps } from '../../types/routes';
import { ChatOverview } from '../../usecases/chat/getChatOverview';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactNode {
  const { evidenceId, messageIndex } = route.params;
  return (
    <QueryScreen query={useGetChatOverviewQuery(evidenceId)} skeleton={<MessageSkeleton />}>
      {overview =>
        overview.summary === null ? (
          <UnindexedChat overview={overview} />
        ) : (
          <Conversation
            overview={overview}
            summary={overview.summary}
            initialMessageIndex={messageIndex}
          />
        )
      }
    </QueryScreen>
  );
}

function UnindexedChat({ overview }: { overview: ChatOverview }): ReactNode {
  const { item, ambiguousDate } = overview;
  const indexing = useAppSelector(state => selectChatIndexing(state, item.id));
  const needsDateOrder = item.chatStatus === 'ambiguousDateOrder' && indexing === undefined;
  return (
    <Screen>
      <ChatHeader overview={overview} />
      {needsDateOrder && ambiguousDate !== null ? (
        <DateOrderQuestion evidenceId={item.id} date={ambiguousDate} />
      ) : (
        <IndexingProgress evidenceId={item.id} />
      )}
    </Screen>
  );
}
