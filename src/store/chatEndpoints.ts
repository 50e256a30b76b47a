import {listRecentCurrencies} from '../database/suggestionRepository';
import {readThreadPage} from '../database/threadRepository';
import {confirmDraft, discardDraft, updateDraft} from '../services/drafts';
import {sendMessage} from '../services/messages';
import type {Page} from '../types/page';
import type {ThreadCursor, ThreadItem} from '../types/thread';
import {createQueryFn} from './createQueryFn';
import {localApi} from './localApi';

const chatApi = localApi.injectEndpoints({
  endpoints: build => ({
    readThread: build.infiniteQuery<
      Page<ThreadItem, ThreadCursor>,
      string,
      ThreadCursor | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      // One transaction, so that a page never holds both a draft and the expense that replaces it.
      queryFn: createQueryFn(({database}, {queryArg: ledgerId, pageParam}) =>
        database.runTransaction(transaction =>
          readThreadPage(transaction, ledgerId, pageParam),
        ),
      ),
      providesTags: ['draft', 'expense'],
    }),
    listRecentCurrencies: build.query({
      queryFn: createQueryFn(({database}, ledgerId: string) =>
        listRecentCurrencies(database, ledgerId),
      ),
      providesTags: ['expense'],
    }),
    sendMessage: build.mutation({
      queryFn: createQueryFn(sendMessage),
      invalidatesTags: ['draft'],
    }),
    updateDraft: build.mutation({
      queryFn: createQueryFn(updateDraft),
      onQueryStarted({ledgerId, id, changes}, {dispatch}) {
        dispatch(
          chatApi.util.updateQueryData('readThread', ledgerId, ({pages}) => {
            const items = pages.flatMap(page => page.items);
            Object.assign(items.find(item => item.id === id) ?? {}, changes);
          }),
        );
      },
      invalidatesTags: ['draft'],
    }),
    confirmDraft: build.mutation({
      queryFn: createQueryFn(confirmDraft),
      invalidatesTags: ['draft', 'expense'],
    }),
    discardDraft: build.mutation({
      queryFn: createQueryFn(discardDraft),
      invalidatesTags: ['draft'],
    }),
  }),
});

export const {
  useReadThreadInfiniteQuery,
  useListRecentCurrenciesQuery,
  useSendMessageMutation,
  useUpdateDraftMutation,
  useConfirmDraftMutation,
  useDiscardDraftMutation,
} = chatApi;
