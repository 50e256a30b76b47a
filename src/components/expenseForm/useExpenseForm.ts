import {
  getAbsoluteAmount,
  isNegativeAmount,
  parseAmountInput,
} from '@tallygoose/core';
import {useState} from 'react';
import type {ExpenseFields} from '../../types/draft';

export type ExpenseForm = ReturnType<typeof useExpenseForm>;

/** Holds only what the user has changed, so a field that another device edits meanwhile shows its new value. */
export function useExpenseForm(storedFields: ExpenseFields) {
  const [changes, setChanges] = useState<Partial<ExpenseFields>>({});
  const [typedAmount, setTypedAmount] = useState<string>();
  const fields = {...storedFields, ...changes};
  const amountText =
    typedAmount ?? storedFields.amount?.replace(/\.00$/, '') ?? '';
  const {error: amountError} = parseAmountInput(amountText);

  const changeFields = (newChanges: Partial<ExpenseFields>) =>
    setChanges(previousChanges => ({...previousChanges, ...newChanges}));

  function changeAmountText(text: string) {
    setTypedAmount(text);
    changeFields({amount: parseAmountInput(text).amount});
  }

  /** Decimal keypads have no minus key. */
  function setIsRefund(isRefund: boolean) {
    const magnitude = getAbsoluteAmount(fields.amount ?? amountText);
    changeAmountText(isRefund ? `-${magnitude}` : magnitude);
  }

  return {
    fields,
    changes,
    isDirty: Object.keys(changes).length > 0,
    amountText,
    amountError:
      amountError === 'missing' || amountText === '-' ? null : amountError,
    isRefund: isNegativeAmount(fields.amount ?? amountText),
    changeFields,
    changeAmountText,
    setIsRefund,
  };
}
