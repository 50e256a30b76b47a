import type {RecordKey} from '@tallygoose/core';
import {
  useChangeExpenseStatusMutation,
  useDeleteExpenseMutation,
  useSetSettledAmountMutation,
  useUpdateExpenseMutation,
} from '../store/expenseEndpoints';
import {hasSucceeded} from '../store/hasSucceeded';
import type {ExpenseActions} from '../types/timeline';

export function useExpenseActions(key: RecordKey): ExpenseActions {
  const [updateExpense] = useUpdateExpenseMutation();
  const [changeStatus] = useChangeExpenseStatusMutation();
  const [setSettledAmount] = useSetSettledAmountMutation();
  const [deleteExpense] = useDeleteExpenseMutation();
  return {
    updateExpense: edit => hasSucceeded(updateExpense({...key, ...edit})),
    changeStatus: status => hasSucceeded(changeStatus({keys: [key], status})),
    setSettledAmount: amount =>
      hasSucceeded(setSettledAmount({...key, amount})),
    deleteExpense: () => hasSucceeded(deleteExpense(key)),
  };
}
