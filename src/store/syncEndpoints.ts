import type {RecordKey} from '@tallygoose/core';
import {
  isExpenseUnsynced,
  readSyncBacklog,
} from '../database/backlogRepository';
import {callApi} from '../services/api/callApi';
import {ensureAttachmentFiles} from '../services/sync/downloads';
import {
  discardUnsentChanges,
  readUnsentChanges,
  saveUnsentChanges,
} from '../services/unsentChanges';
import type {Page} from '../types/page';
import type {UnsentChange, UnsentChangeCursor} from '../types/sync';
import {createQueryFn} from './createQueryFn';
import {KEYSET_PAGING, serializeRecordKey} from './endpointOptions';
import {localApi} from './localApi';
import {provideRetryTag, serverApi} from './serverApi';

export const {
  useGetSyncBacklogQuery,
  useIsExpenseUnsyncedQuery,
  useReadUnsentChangesInfiniteQuery,
} = localApi.injectEndpoints({
  endpoints: build => ({
    getSyncBacklog: build.query({
      queryFn: createQueryFn(({database}, _: void) =>
        readSyncBacklog(database),
      ),
      providesTags: ['outbox', 'unsentChange'],
    }),
    isExpenseUnsynced: build.query({
      queryFn: createQueryFn(({database}, key: RecordKey) =>
        isExpenseUnsynced(database, key),
      ),
      serializeQueryArgs: serializeRecordKey,
      providesTags: ['outbox'],
    }),
    readUnsentChanges: build.infiniteQuery<
      Page<UnsentChange, UnsentChangeCursor>,
      void,
      UnsentChangeCursor | null
    >({
      infiniteQueryOptions: KEYSET_PAGING,
      queryFn: createQueryFn((context, {pageParam}) =>
        readUnsentChanges(context, pageParam),
      ),
      providesTags: ['unsentChange'],
    }),
  }),
});

export const {
  useSyncNowMutation,
  useDownloadAttachmentQuery,
  useSaveUnsentChangesMutation,
  useDiscardUnsentChangesMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    syncNow: build.mutation({
      queryFn: createQueryFn((context, _: void) =>
        callApi(context, () => context.syncClient.syncNow()),
      ),
    }),
    downloadAttachment: build.query({
      queryFn: createQueryFn(ensureAttachmentFiles),
      serializeQueryArgs: serializeRecordKey,
      providesTags: provideRetryTag,
      keepUnusedDataFor: 0,
    }),
    saveUnsentChanges: build.mutation({
      queryFn: createQueryFn(saveUnsentChanges),
    }),
    discardUnsentChanges: build.mutation({
      queryFn: createQueryFn(discardUnsentChanges),
    }),
  }),
});
