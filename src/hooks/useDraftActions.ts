import {useMemo} from 'react';
import {
  useConfirmDraftMutation,
  useDiscardDraftMutation,
  useStopRecognitionMutation,
  useUpdateDraftMutation,
} from '../store/chatEndpoints';
import {hasSucceeded} from '../store/hasSucceeded';
import type {DraftActions} from '../types/draft';

export function useDraftActions(): DraftActions {
  const [updateDraft] = useUpdateDraftMutation();
  const [confirmDraft] = useConfirmDraftMutation();
  const [discardDraft] = useDiscardDraftMutation();
  const [stopRecognition] = useStopRecognitionMutation();
  return useMemo(
    () => ({
      updateDraft: ({ledgerId, id}, edit) =>
        hasSucceeded(updateDraft({ledgerId, id, ...edit})),
      confirmDraft: ({ledgerId, id}, edit) =>
        hasSucceeded(confirmDraft({ledgerId, id, ...edit})),
      discardDraft: ({ledgerId, id}) =>
        hasSucceeded(discardDraft({ledgerId, id})),
      stopRecognition: ({ledgerId, id}) =>
        hasSucceeded(stopRecognition({ledgerId, id})),
    }),
    [updateDraft, confirmDraft, discardDraft, stopRecognition],
  );
}
