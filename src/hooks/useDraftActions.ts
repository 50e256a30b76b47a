import {useMemo} from 'react';
import {
  useConfirmDraftMutation,
  useDiscardDraftMutation,
  useStopRecognitionMutation,
  useUpdateDraftMutation,
} from '../store/chatEndpoints';
import {hasSucceeded} from '../store/hasSucceeded';
import type {Draft, ExpenseEdit} from '../types/draft';

export function useDraftActions() {
  const [updateDraft] = useUpdateDraftMutation();
  const [confirmDraft] = useConfirmDraftMutation();
  const [discardDraft] = useDiscardDraftMutation();
  const [stopRecognition] = useStopRecognitionMutation();
  return useMemo(
    () => ({
      updateDraft: ({ledgerId, id}: Draft, edit: ExpenseEdit) =>
        hasSucceeded(updateDraft({ledgerId, id, ...edit})),
      confirmDraft: ({ledgerId, id}: Draft, edit: ExpenseEdit) =>
        hasSucceeded(confirmDraft({ledgerId, id, ...edit})),
      discardDraft: ({ledgerId, id}: Draft) =>
        hasSucceeded(discardDraft({ledgerId, id})),
      stopRecognition: ({ledgerId, id}: Draft) =>
        hasSucceeded(stopRecognition({ledgerId, id})),
    }),
    [updateDraft, confirmDraft, discardDraft, stopRecognition],
  );
}
