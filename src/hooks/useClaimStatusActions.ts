import type {RecordKey, ReimbursementStatus} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {useShowToast} from '../contexts/ToastContext';
import {useChangeClaimStatusMutation} from '../store/claimEndpoints';
import {useChangeExpenseStatusMutation} from '../store/expenseEndpoints';
import type {ClaimSelection} from '../types/claim';

/** Each action offers to undo its change, and resolves with false when the change was not stored. */
export function useClaimStatusActions(selection: ClaimSelection) {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const [changeClaimStatus] = useChangeClaimStatusMutation();
  const [changeExpenseStatus] = useChangeExpenseStatusMutation();

  async function offerUndo(
    mutation: Promise<{data?: RecordKey[]}>,
    previousStatus: ReimbursementStatus,
    status: ReimbursementStatus,
  ) {
    const {data: keys} = await mutation;
    if (keys?.length === 0) {
      showToast({message: t('reimbursement.nothingMarked')});
    } else if (keys) {
      showToast({
        message: t('reimbursement.marked', {
          count: keys.length,
          status: t(`expense.statuses.${status}`),
        }),
        action: {
          label: t('common.undo'),
          onPress: () =>
            changeExpenseStatus({
              keys,
              expectedStatus: status,
              status: previousStatus,
            }),
        },
      });
    }
    return keys !== undefined;
  }

  return {
    markSelection: (status: ReimbursementStatus) =>
      offerUndo(
        changeClaimStatus({selection, status}),
        selection.filter.status,
        status,
      ),
    markSubmitted: (keys: RecordKey[]) =>
      offerUndo(
        changeExpenseStatus({
          keys,
          expectedStatus: 'pending',
          status: 'submitted',
        }),
        'pending',
        'submitted',
      ),
  };
}
