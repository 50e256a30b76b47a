import type {RecordKey} from '@tallygoose/core';
import {useDebouncedCallback} from 'use-debounce';
import {
  useGetCommentDraftQuery,
  useSaveCommentDraftMutation,
} from '../store/reactionEndpoints';
import type {CommentDraft} from '../types/timeline';

const SAVE_DELAY_MS = 500;

/** Keeps a comment that was typed but not posted, until the expense is opened again. */
export function useCommentDraft(expenseKey: RecordKey) {
  const {currentData, isFetching} = useGetCommentDraftQuery(expenseKey);
  const [saveDraft] = useSaveCommentDraftMutation({
    selectFromResult: () => ({}),
  });
  const saveDraftLater = useDebouncedCallback(saveDraft, SAVE_DELAY_MS, {
    flushOnExit: true,
  });
  return {
    isLoading: isFetching,
    initialDraft: currentData ?? {parentId: null, body: ''},
    saveDraft: (draft: CommentDraft) =>
      saveDraftLater({...expenseKey, ...draft}),
  };
}
