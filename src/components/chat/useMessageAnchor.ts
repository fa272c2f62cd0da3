import { useRoute } from '@react-navigation/native';
import { FlashListRef } from '@shopify/flash-list';
import { RefObject, useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { saveScrollPosition, selectScrollPosition } from '../../store/chatSlice';
import { ChatMessage } from '../../types/chat';

export interface MessageAnchor {
  messageIndex: number;
  isHighlighted: boolean;
  /** The list's key. A jump remounts it, because scrolling would load every page on the way. */
  jumpCount: number;
}

interface AnchorControls {
  listRef: RefObject<FlashListRef<ChatMessage> | null>;
  anchor: MessageAnchor;
  jumpToMessage(messageIndex: number, options?: { isHighlighted: boolean }): void;
  getTopMessage(): ChatMessage | undefined;
}

/** Tracks the message at which the list opens, and returns to the same one after an unlock. */
export function useMessageAnchor(initialMessageIndex: number | undefined): AnchorControls {
  const routeKey = useRoute().key;
  const dispatch = useAppDispatch();
  const savedIndex = useAppSelector(state => selectScrollPosition(state, routeKey));
  const listRef = useRef<FlashListRef<ChatMessage>>(null);
  const [anchor, setAnchor] = useState({
    messageIndex: savedIndex ?? initialMessageIndex ?? 0,
    isHighlighted: savedIndex === undefined && initialMessageIndex !== undefined,
    jumpCount: 0,
  });

  const getTopMessage = useCallback(() => {
    const list = listRef.current;
    // getFirstVisibleIndex throws until the list has its first layout.
    return list?.getLayout(0) && list.props.data?.[list.getFirstVisibleIndex()];
  }, []);

  // A layout effect's cleanup runs while the list is still mounted.
  useLayoutEffect(
    () => () => {
      const message = getTopMessage();
      if (message !== undefined) {
        dispatch(saveScrollPosition({ routeKey, messageIndex: message.messageIndex }));
      }
    },
    [dispatch, getTopMessage, routeKey],
  );

  return {
    listRef,
    anchor,
    getTopMessage,
    jumpToMessage: (messageIndex, options = { isHighlighted: false }) =>
      setAnchor(({ jumpCount }) => ({ ...options, messageIndex, jumpCount: jumpCount + 1 })),
  };
}
