import type {RecordKey} from '@tallygoose/core';
import {
  useGetCommentDraftQuery,
  useSaveCommentDraftMutation,
} from '../store/reactionEndpoints';
import type {CommentDraft} from '../types/timeline';
import {useAutosave} from './useAutosave';

const EMPTY_DRAFT: CommentDraft = {parentId: null, body: ''};

/** Keeps a comment that was typed but not posted, until the expense is opened again. */
export function useCommentDraft(expenseKey: RecordKey) {
  const {currentData, isFetching} = useGetCommentDraftQuery(expenseKey);
  const [saveDraft] = useSaveCommentDraftMutation({
    selectFromResult: () => ({}),
  });
  const saveDraftLater = useAutosave(saveDraft);
  return {
    initialDraft: isFetching ? undefined : (currentData ?? EMPTY_DRAFT),
    saveDraft: (draft: CommentDraft) =>
      saveDraftLater({...expenseKey, ...draft}),
  };
}
