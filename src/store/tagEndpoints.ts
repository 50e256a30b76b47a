import {
  findPinnedTag,
  listTags,
  savePinnedTag,
} from '../database/tagRepository';
import {createQueryFn} from './createQueryFn';
import {localApi} from './localApi';

export const {useListTagsQuery, useGetPinnedTagQuery, usePinTagMutation} =
  localApi.injectEndpoints({
    endpoints: build => ({
      listTags: build.query({
        queryFn: createQueryFn(({database}, ledgerIds: string[]) =>
          listTags(database, ledgerIds),
        ),
        providesTags: ['expense', 'pinnedTag'],
      }),
      getPinnedTag: build.query({
        queryFn: createQueryFn(({database}, ledgerId: string) =>
          findPinnedTag(database, ledgerId),
        ),
        providesTags: ['pinnedTag'],
      }),
      pinTag: build.mutation({
        queryFn: createQueryFn(
          (
            {database},
            {ledgerId, tag}: {ledgerId: string; tag: string | null},
          ) =>
            database.runTransaction(transaction =>
              savePinnedTag(transaction, ledgerId, tag),
            ),
        ),
        invalidatesTags: ['pinnedTag'],
      }),
    }),
  });
