import {
  type Amount,
  getAbsoluteAmount,
  isNegativeAmount,
  parseAmountInput,
} from '@tallygoose/core';
import {useState} from 'react';
import type {ExpenseFields} from '../../types/draft';
import {rebaseChanges} from './rebaseChanges';

const SIGN_PATTERN = /[-+−–—－＋]/;

const formatAmountText = (amount: Amount | null) =>
  amount?.replace(/\.00$/, '') ?? '';

export type ExpenseForm = ReturnType<typeof useExpenseForm>;

/** Holds only what the user has changed, so a field that another device edits meanwhile shows its new value. */
export function useExpenseForm(storedFields: ExpenseFields) {
  const [changes, setChanges] = useState<Partial<ExpenseFields>>({});
  const [typedAmount, setTypedAmount] = useState<string>();

  // A draft is not rebased: choosing its current value confirms that value against recognition and AI Boost.
  const [baseFields, setBaseFields] = useState(storedFields);
  if ('cnyAmount' in storedFields && storedFields !== baseFields) {
    const rebasedChanges = rebaseChanges(changes, baseFields, storedFields);
    setBaseFields(storedFields);
    setChanges(rebasedChanges);
    if (!('amount' in rebasedChanges)) {
      setTypedAmount(undefined);
    }
  }

  const fields = {...storedFields, ...changes};
  const amountText = typedAmount ?? formatAmountText(storedFields.amount);
  const {error} = parseAmountInput(amountText);
  const amountError = error === 'missing' || amountText === '-' ? null : error;
  const isRefund = isNegativeAmount(fields.amount ?? amountText);

  const changeFields = (newChanges: Partial<ExpenseFields>) =>
    setChanges(previousChanges => {
      const nextChanges = {...previousChanges, ...newChanges};
      // A field that is empty again is not a change, so recognition or AI Boost can still fill it.
      for (const field of ['amount', 'merchant'] as const) {
        if (!nextChanges[field] && !storedFields[field]) {
          delete nextChanges[field];
        }
      }
      return nextChanges;
    });

  function setAmountText(text: string) {
    setTypedAmount(text);
    changeFields({amount: parseAmountInput(text).amount});
  }

  // An amount that arrives later fills a blank input, with the sign of the Refund switch, but replaces no typed text.
  if (typedAmount !== undefined && fields.amount && !('amount' in changes)) {
    if (typedAmount === '') {
      setTypedAmount(undefined);
    } else {
      const magnitude = formatAmountText(getAbsoluteAmount(fields.amount));
      setAmountText(typedAmount === '-' ? `-${magnitude}` : typedAmount);
    }
  }

  /** Decimal keypads have no minus key. */
  function setIsRefund(isOn: boolean) {
    const magnitude = getAbsoluteAmount(fields.amount ?? amountText);
    setAmountText(isOn ? `-${magnitude}` : magnitude);
  }

  /** Retyping a refund's amount keeps its sign, unless the edit deletes the sign alone. */
  function changeAmountText(text: string) {
    const isSignDeleted = text !== '' && text === amountText.slice(1);
    const needsSign = isRefund && !isSignDeleted && !SIGN_PATTERN.test(text);
    setAmountText(needsSign ? `-${text}` : text);
  }

  return {
    fields,
    changes,
    isDirty:
      amountError !== null ||
      JSON.stringify(fields) !== JSON.stringify(storedFields),
    amountText,
    amountError,
    isRefund,
    changeFields,
    changeAmountText,
    setIsRefund,
  };
}
