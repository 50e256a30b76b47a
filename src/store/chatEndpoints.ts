import type {RecordKey} from '@tallygoose/core';
import {messageTable} from '../database/chatTables';
import {listRecentCurrencies} from '../database/suggestionRepository';
import {
  findComposerText,
  readThreadPage,
  saveComposerText,
} from '../database/threadRepository';
import {
  confirmDraft,
  discardDraft,
  stopRecognition,
  updateDraft,
} from '../services/drafts';
import {sendFiles} from '../services/fileMessages';
import {importShare, listPendingShares} from '../services/incomingShares';
import {sendMessage} from '../services/messages';
import type {Page} from '../types/page';
import type {ThreadCursor, ThreadItem} from '../types/thread';
import {createQueryFn} from './createQueryFn';
import {KEYSET_PAGING} from './endpointOptions';
import {flushNotifications} from './flushNotifications';
import {localApi} from './localApi';
import type {AppDispatch} from './store';
import {taskApi} from './taskApi';
import {appendMessage, dropEarlierPages, replaceDraft} from './threadUpdates';

const chatApi = localApi.injectEndpoints({
  endpoints: build => ({
    readThread: build.infiniteQuery<
      Page<ThreadItem, ThreadCursor>,
      string,
      ThreadCursor | null
    >({
      infiniteQueryOptions: KEYSET_PAGING,
      // One snapshot, so that a page never holds both a draft and the expense that replaces it.
      queryFn: createQueryFn(({database}, {queryArg: ledgerId, pageParam}) =>
        database.readSnapshot(snapshot =>
          readThreadPage(snapshot, ledgerId, pageParam),
        ),
      ),
      providesTags: ['draft', 'expense', 'attachment'],
    }),
    listRecentCurrencies: build.query({
      queryFn: createQueryFn(({database}, ledgerId: string) =>
        listRecentCurrencies(database, ledgerId),
      ),
      providesTags: ['expense'],
    }),
    getComposerText: build.query({
      queryFn: createQueryFn(({database}, ledgerId: string) =>
        findComposerText(database, ledgerId),
      ),
      // The cache holds the latest text, also when a full disk has refused it.
      keepUnusedDataFor: Infinity,
    }),
    saveComposerText: build.mutation({
      queryFn: createQueryFn(
        ({database}, entry: {ledgerId: string; text: string}) =>
          database.runTransaction(transaction =>
            saveComposerText(transaction, entry),
          ),
      ),
      onQueryStarted({ledgerId, text}, {dispatch}) {
        dispatch(
          chatApi.util.updateQueryData('getComposerText', ledgerId, () => text),
        );
      },
    }),
    deleteMessage: build.mutation({
      queryFn: createQueryFn(({database}, key: RecordKey) =>
        database.runTransaction(transaction =>
          messageTable.deleteRows(transaction, [key]),
        ),
      ),
      invalidatesTags: ['draft'],
    }),
    sendMessage: build.mutation({
      queryFn: createQueryFn(sendMessage),
      async onQueryStarted({ledgerId}, {dispatch, queryFulfilled}) {
        // The thread scrolls to the new draft, so only its last page has to be read again.
        dispatch(
          chatApi.util.updateQueryData(
            'readThread',
            ledgerId,
            dropEarlierPages,
          ),
        );
        const sent = (await queryFulfilled.catch(() => null))?.data;
        if (sent) {
          dispatch(
            chatApi.util.updateQueryData('readThread', ledgerId, thread =>
              appendMessage(thread, sent),
            ),
          );
          dispatch(flushNotifications());
        }
      },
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
      async onQueryStarted({ledgerId}, {dispatch, queryFulfilled}) {
        const expense = (await queryFulfilled.catch(() => null))?.data;
        if (expense) {
          dispatch(
            chatApi.util.updateQueryData('readThread', ledgerId, thread =>
              replaceDraft(thread, expense),
            ),
          );
          dispatch(flushNotifications());
        }
      },
      invalidatesTags: ['draft', 'expense', 'attachment'],
    }),
    stopRecognition: build.mutation({
      queryFn: createQueryFn(stopRecognition),
      invalidatesTags: ['draft'],
    }),
    discardDraft: build.mutation({
      queryFn: createQueryFn(discardDraft),
      invalidatesTags: ['draft'],
    }),
  }),
});

/** Reads ahead of all other queries, so that the app's first screen appears whole. */
export function prefetchChat(dispatch: AppDispatch, ledgerId: string): void {
  const {readThread, getComposerText} = chatApi.endpoints;
  dispatch(readThread.initiate(ledgerId, {subscribe: false}));
  dispatch(getComposerText.initiate(ledgerId, {subscribe: false}));
}

export const {
  useReadThreadInfiniteQuery,
  useListRecentCurrenciesQuery,
  useGetComposerTextQuery,
  useSaveComposerTextMutation,
  useDeleteMessageMutation,
  useSendMessageMutation,
  useUpdateDraftMutation,
  useConfirmDraftMutation,
  useStopRecognitionMutation,
  useDiscardDraftMutation,
} = chatApi;

export const {
  useSendFilesMutation,
  useListPendingSharesMutation,
  useImportShareMutation,
} = taskApi.injectEndpoints({
  endpoints: build => ({
    sendFiles: build.mutation({queryFn: createQueryFn(sendFiles)}),
    // Not a query, which would ignore a share that arrives while it is running.
    listPendingShares: build.mutation({
      queryFn: createQueryFn((context, _: void) => listPendingShares(context)),
    }),
    importShare: build.mutation({queryFn: createQueryFn(importShare)}),
  }),
});
