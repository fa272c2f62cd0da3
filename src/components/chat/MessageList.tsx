import { FlashList, FlashListRef, ViewToken } from '@shopify/flash-list';
import { ReactNode, Ref, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useListChatMessagesInfiniteQuery } from '../../store/chatApi';
import { spacing } from '../../theme/metrics';
import { ChatMessage } from '../../types/chat';
import { LocalDate } from '../../types/dates';
import { ChatOverview } from '../../usecases/chat/getChatOverview';
import { splitSentAt } from '../../utils/chatMessages';
import { QueryView } from '../ui/QueryView';
import { PinnedDayLabel } from './DayLabel';
import { MessageListItem, PlainText } from './MessageListItem';
import { MessageSkeleton } from './MessageSkeleton';
import { MessageAnchor } from './useMessageAnchor';

// In screen heights from either end of the loaded messages.
const PREFETCH_DISTANCE = 2;
// Leaves the preceding message visible above a highlighted one.
const HIGHLIGHT_SCROLL_PARAMS = { viewOffset: -120 };

interface MessageListProps {
  listRef: Ref<FlashListRef<ChatMessage>>;
  overview: ChatOverview;
  messageCount: number;
  /** The message to show first. It is read when the list mounts. */
  anchor: MessageAnchor;
  isPlainText: boolean;
}

/** Holds only the messages around `anchor`, and loads more in both directions on scrolling. */
export function MessageList(props: MessageListProps): ReactNode {
  const query = useListChatMessagesInfiniteQuery({
    evidenceId: props.overview.item.id,
    messageCount: props.messageCount,
    anchorIndex: props.anchor.messageIndex,
  });
  return (
    <QueryView query={query} skeleton={<MessageSkeleton />}>
      {({ pages }) => (
        <LoadedMessageList
          {...props}
          pages={pages}
          onStartReached={() => query.hasPreviousPage && query.fetchPreviousPage()}
          onEndReached={() => query.hasNextPage && query.fetchNextPage()}
        />
      )}
    </QueryView>
  );
}

interface LoadedMessageListProps extends MessageListProps {
  pages: ChatMessage[][];
  onStartReached(): void;
  onEndReached(): void;
}

function LoadedMessageList({
  listRef,
  overview,
  anchor,
  isPlainText,
  pages,
  onStartReached,
  onEndReached,
}: LoadedMessageListProps): ReactNode {
  const paddingBottom = useBottomInset() + spacing.lg;
  const messages = useMemo(() => pages.flat(), [pages]);
  const [initialIndex] = useState(() =>
    messages.findIndex(message => message.messageIndex === anchor.messageIndex),
  );
  const [pinnedDate, setPinnedDate] = useState<LocalDate | null>(null);

  function updatePinnedDate({ viewableItems }: { viewableItems: ViewToken<ChatMessage>[] }): void {
    const topMessages = viewableItems.slice(0, 2).map(token => token.item);
    // The pinned label would cover a day's own label this close to the top.
    const isPinned = topMessages.length > 0 && !topMessages.some(message => message.startsDay);
    setPinnedDate(isPinned ? splitSentAt(topMessages[0].sentAt).date : null);
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={messages}
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        initialScrollIndexParams={anchor.isHighlighted ? HIGHLIGHT_SCROLL_PARAMS : undefined}
        keyExtractor={message => String(message.messageIndex)}
        getItemType={message => (message.attachmentEntryName === null ? 'text' : 'attachment')}
        onStartReached={onStartReached}
        onStartReachedThreshold={PREFETCH_DISTANCE}
        onEndReached={onEndReached}
        onEndReachedThreshold={PREFETCH_DISTANCE}
        onViewableItemsChanged={updatePinnedDate}
        contentContainerStyle={{ paddingBottom }}
        renderItem={({ item: message }) => (
          <>
            {message.messageIndex === 0 && overview.preamble !== '' && (
              <PlainText text={overview.preamble} />
            )}
            <MessageListItem
              overview={overview}
              message={message}
              isPlainText={isPlainText}
              isHighlighted={anchor.isHighlighted && message.messageIndex === anchor.messageIndex}
            />
          </>
        )}
      />
      {pinnedDate !== null && !isPlainText && <PinnedDayLabel date={pinnedDate} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
