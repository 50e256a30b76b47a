import {useMemo} from 'react';
import {hasSucceeded} from '../store/hasSucceeded';
import {
  useAddCommentMutation,
  useDeleteCommentMutation,
  useSetLikeMutation,
} from '../store/reactionEndpoints';
import type {ReactionActions} from '../types/timeline';

export function useReactionActions(): ReactionActions {
  const [setLike] = useSetLikeMutation();
  const [addComment] = useAddCommentMutation();
  const [deleteComment] = useDeleteCommentMutation();
  return useMemo(
    () => ({
      setLike: ({ledgerId, id: expenseId}, isLiked) =>
        hasSucceeded(setLike({ledgerId, expenseId, isLiked})),
      addComment: ({ledgerId, id: expenseId}, draft) =>
        hasSucceeded(addComment({ledgerId, expenseId, ...draft})),
      deleteComment: ({ledgerId, id}) =>
        hasSucceeded(deleteComment({ledgerId, id})),
    }),
    [setLike, addComment, deleteComment],
  );
}
