import type {RecordKey} from '@tallygoose/core';
import {commentDraftTable} from '../database/commentDraftTable';
import {
  addComment,
  deleteComment,
  saveCommentDraft,
  setLike,
} from '../services/reactions';
import {createQueryFn} from './createQueryFn';
import {expenseApi, findEntry} from './expenseEndpoints';
import {getServiceContext} from './serviceContext';

const reactionApi = expenseApi.injectEndpoints({
  endpoints: build => ({
    setLike: build.mutation({
      queryFn: createQueryFn(setLike),
      // The card changes at once, however many pages have to be read again. That read also reverts a failure.
      onQueryStarted({ledgerId, expenseId, isLiked}, lifecycleApi) {
        const {dispatch, getState} = lifecycleApi;
        const {userId} = getServiceContext(lifecycleApi);
        const {selectCachedArgsForQuery, updateQueryData} = expenseApi.util;
        for (const filter of selectCachedArgsForQuery(
          getState(),
          'readTimeline',
        )) {
          dispatch(
            updateQueryData('readTimeline', filter, ({pages}) => {
              const entry = findEntry(pages, {ledgerId, id: expenseId});
              if (entry) {
                const otherIds = entry.likedBy.filter(id => id !== userId);
                entry.likedBy = isLiked ? [...otherIds, userId] : otherIds;
              }
            }),
          );
        }
      },
      invalidatesTags: ['like'],
    }),
    addComment: build.mutation({
      queryFn: createQueryFn(addComment),
      invalidatesTags: ['comment'],
    }),
    deleteComment: build.mutation({
      queryFn: createQueryFn(deleteComment),
      invalidatesTags: ['comment'],
    }),
    getCommentDraft: build.query({
      queryFn: createQueryFn(({database}, expenseKey: RecordKey) =>
        commentDraftTable.findRow(database, expenseKey),
      ),
      // The cache holds the latest text, also when a full disk has refused it.
      keepUnusedDataFor: Infinity,
    }),
    saveCommentDraft: build.mutation({
      queryFn: createQueryFn(saveCommentDraft),
      onQueryStarted(draft, {dispatch}) {
        const {ledgerId, id} = draft;
        dispatch(
          reactionApi.util.updateQueryData(
            'getCommentDraft',
            {ledgerId, id},
            () => draft,
          ),
        );
      },
    }),
  }),
});

export const {
  useSetLikeMutation,
  useAddCommentMutation,
  useDeleteCommentMutation,
  useGetCommentDraftQuery,
  useSaveCommentDraftMutation,
} = reactionApi;
