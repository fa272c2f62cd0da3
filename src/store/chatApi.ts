import {
  findMessageIndexByDate,
  listChatMessages,
  listChatSenders,
} from '../repositories/chatMessageRepository';
import { saveChatDetails } from '../repositories/chatRepository';
import { searchChat } from '../repositories/chatSearchRepository';
import { ChatMessage, ChatSearchRequest } from '../types/chat';
import { LocalDate } from '../types/dates';
import { buildMessageEventFields } from '../usecases/chat/buildMessageEventFields';
import { getChatAttachment } from '../usecases/chat/getChatAttachment';
import { getChatOverview } from '../usecases/chat/getChatOverview';
import { resetDateOrder } from '../usecases/chat/resetDateOrder';
import { api, defineMutation, defineQuery } from './api';

const MESSAGE_PAGE_SIZE = 100;

export interface MessageWindow {
  evidenceId: string;
  messageCount: number;
  /** The message in the middle of page 0. Earlier pages have negative numbers. */
  anchorIndex: number;
}

const messagePageQuery = defineQuery(
  ({ database }, { queryArg, pageParam }: { queryArg: MessageWindow; pageParam: number }) =>
    listChatMessages(database, queryArg.evidenceId, {
      offset: queryArg.anchorIndex - MESSAGE_PAGE_SIZE / 2 + pageParam * MESSAGE_PAGE_SIZE,
      limit: MESSAGE_PAGE_SIZE,
    }),
);

export const {
  useGetChatOverviewQuery,
  useGetChatAttachmentQuery,
  useListChatMessagesInfiniteQuery,
  useSearchChatQuery,
  useLazyListChatSendersQuery,
  useLazyFindMessageIndexByDateQuery,
  useLazyBuildMessageEventFieldsQuery,
  useSaveOwnSenderMutation,
  useResetDateOrderMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getChatOverview: build.query(defineQuery(getChatOverview)),
    getChatAttachment: build.query(defineQuery(getChatAttachment)),
    searchChat: build.query(
      defineQuery(({ database }, request: ChatSearchRequest) => searchChat(database, request)),
    ),

    // Stored messages never change, so these four have no tags and are not refetched.
    listChatMessages: build.infiniteQuery<ChatMessage[], MessageWindow, number>({
      queryFn: messagePageQuery.queryFn,
      infiniteQueryOptions: {
        initialPageParam: 0,
        getPreviousPageParam: (page, _pages, pageNumber) =>
          page[0]?.messageIndex > 0 ? pageNumber - 1 : undefined,
        getNextPageParam: (page, _pages, pageNumber, _pageNumbers, { messageCount }) =>
          page[page.length - 1]?.messageIndex < messageCount - 1 ? pageNumber + 1 : undefined,
      },
    }),
    listChatSenders: build.query({
      queryFn: defineQuery(({ database }, evidenceId: string) =>
        listChatSenders(database, evidenceId),
      ).queryFn,
    }),
    findMessageIndexByDate: build.query({
      queryFn: defineQuery(({ database }, request: { evidenceId: string; date: LocalDate }) =>
        findMessageIndexByDate(database, request.evidenceId, request.date),
      ).queryFn,
    }),
    buildMessageEventFields: build.query({ queryFn: defineQuery(buildMessageEventFields).queryFn }),

    saveOwnSender: build.mutation(
      defineMutation(({ database }, request: { evidenceId: string; ownSender: string | null }) =>
        saveChatDetails(database, request.evidenceId, { ownSender: request.ownSender }),
      ),
    ),
    resetDateOrder: build.mutation(defineMutation(resetDateOrder)),
  }),
});
