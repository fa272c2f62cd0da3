import { FlashList } from '@shopify/flash-list';
import { ReactNode, RefObject, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { ChatHit } from '../../repositories/chatSearchRepository';
import { useSearchChatQuery } from '../../store/chatApi';
import { spacing } from '../../theme/metrics';
import { formatSentAt } from '../../utils/chatMessages';
import { joinDetails } from '../../utils/format';
import { PAGE_SIZE } from '../../utils/paging';
import { AppText } from '../ui/AppText';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { HighlightedText } from '../ui/HighlightedText';
import { Overlay } from '../ui/Overlay';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchField } from '../ui/SearchField';
import { Touchable } from '../ui/Touchable';

interface ChatSearchProps {
  evidenceId: string;
  /** Keeps the typed text between openings, so that the user can return to the same hits. */
  textRef: RefObject<string>;
  /** Receives no value when the user cancels. */
  onClose(messageIndex?: number): void;
}

/** A full-screen prompt for a message of one chat. */
export function ChatSearch(props: ChatSearchProps): ReactNode {
  return (
    <Overlay onClose={props.onClose}>
      <SearchPanel {...props} />
    </Overlay>
  );
}

function SearchPanel({ evidenceId, textRef, onClose }: ChatSearchProps): ReactNode {
  const [text, setText] = useState(textRef.current);
  const isBlank = text.trim() === '';

  function handleChangeText(newText: string): void {
    textRef.current = newText;
    setText(newText);
  }

  return (
    <Screen>
      <ScreenHeader
        onExit={onClose}
        title={
          <SearchField
            label="Search this chat"
            autoFocus={isBlank}
            value={text}
            onChangeText={handleChangeText}
          />
        }
      />
      {isBlank ? (
        <EmptyState
          illustration="search"
          title="Find a message"
          message="Type a word you remember. Messages you have selected stay selected."
        />
      ) : (
        <HitList evidenceId={evidenceId} text={text} onClose={onClose} />
      )}
    </Screen>
  );
}

interface HitListProps extends Omit<ChatSearchProps, 'textRef'> {
  text: string;
}

function HitList({ evidenceId, text, onClose }: HitListProps): ReactNode {
  const paddingBottom = useBottomInset() + spacing.lg;
  const [limit, setLimit] = useState(PAGE_SIZE);
  return (
    <QueryView query={useSearchChatQuery({ evidenceId, text, limit })}>
      {hits =>
        hits.length === 0 ? (
          <EmptyState
            illustration="search"
            title="No matches"
            message="Check the spelling, or try fewer or shorter words."
          />
        ) : (
          <FlashList
            key={text}
            data={hits}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            ItemSeparatorComponent={Divider}
            contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
            onEndReached={() => hits.length === limit && setLimit(limit * 2)}
            renderItem={({ item: hit }) => (
              <HitRow hit={hit} onPress={() => onClose(hit.messageIndex)} />
            )}
          />
        )
      }
    </QueryView>
  );
}

function HitRow({ hit, onPress }: { hit: ChatHit; onPress(): void }): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.hit}>
      <AppText variant="caption" color="textTertiary">
        {joinDetails(hit.sender, formatSentAt(useDateFormatter(), hit.sentAt))}
      </AppText>
      <AppText numberOfLines={3}>
        <HighlightedText segments={hit.excerptSegments} />
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hit: { gap: spacing.xxs, paddingVertical: spacing.md },
});
