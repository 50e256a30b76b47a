import {
  type Conversion,
  type ExpenseKind,
  isWithinAmountLimit,
  type LocalDate,
  type Rate,
  type RateSet,
  resolveConversion,
} from '@tallygoose/core';
import type {ParseKeys} from 'i18next';
import type {ExpenseFields} from '../types/draft';

export type RequiredFields = Pick<
  ExpenseFields,
  'amount' | 'currency' | 'kind'
>;

type CheckResult =
  | {validationError: null; conversion: Conversion; kind: ExpenseKind}
  | {validationError: ParseKeys; conversion: Conversion | null; kind?: never};

/** Converts the amount, and returns the first reason why the fields cannot be saved. Both a form and its write call this. */
export function checkRequiredFields(
  {
    amount,
    currency,
    kind,
    manualRate = null,
  }: RequiredFields & {manualRate?: Rate | null},
  rates: {rateSet: RateSet | null; today: LocalDate},
  savedConversion?: Conversion,
): CheckResult {
  if (amount === null) {
    return {validationError: 'expenseForm.missing.amount', conversion: null};
  }
  if (currency === null) {
    return {validationError: 'expenseForm.missing.currency', conversion: null};
  }
  const conversion = resolveConversion(
    {amount, currency, manualRate},
    rates,
    savedConversion,
  );
  if (conversion === null) {
    return {validationError: 'expenseForm.missing.rate', conversion};
  }
  if (!isWithinAmountLimit(conversion.cnyAmount)) {
    return {validationError: 'expenseForm.amountErrors.tooLarge', conversion};
  }
  return kind === null
    ? {validationError: 'expenseForm.missing.kind', conversion}
    : {validationError: null, conversion, kind};
}
