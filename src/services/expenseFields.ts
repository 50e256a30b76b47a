/** The rules that confirming a draft and editing an expense share. */
import {
  type Conversion,
  isWithinAmountLimit,
  LIMITS,
  type Rate,
  resolveConversion,
} from '@tallygoose/core';
import type {ExpenseFields} from '../types/draft';
import {getToday} from '../utils/getToday';
import {UserError} from '../utils/userError';
import type {ServiceContext} from './serviceContext';
import {validateText} from './validation';

export function validateTextFields({merchant, note, tags}: ExpenseFields) {
  if (tags.length > LIMITS.tagsPerExpense) {
    throw new UserError('tags.tooMany', {limit: LIMITS.tagsPerExpense});
  }
  return {
    merchant: validateText(merchant, LIMITS.merchantLength),
    note: validateText(note, LIMITS.noteLength),
    tags: tags.map(tag => validateText(tag, LIMITS.tagLength)),
  };
}

/** Returns `fields` as an expense stores them, with their conversion to CNY. Throws if a required one is missing. */
export function completeExpenseFields(
  {platform, rateSet}: ServiceContext,
  fields: ExpenseFields & {manualRate?: Rate | null},
  savedConversion?: Conversion,
) {
  const {amount, currency, kind, manualRate = null} = fields;
  if (amount === null) {
    throw new UserError('expenseForm.missing.amount');
  }
  if (currency === null) {
    throw new UserError('expenseForm.missing.currency');
  }
  if (kind === null) {
    throw new UserError('expenseForm.missing.kind');
  }
  const conversion = resolveConversion(
    {amount, currency, manualRate},
    {rateSet, today: getToday(platform.clock)},
    savedConversion,
  );
  if (conversion === null) {
    throw new UserError('expenseForm.missing.rate');
  }
  if (!isWithinAmountLimit(conversion.cnyAmount)) {
    throw new UserError('expenseForm.amountErrors.tooLarge');
  }
  const {occurredAt, utcOffsetMinutes, category} = fields;
  return {
    ...conversion,
    ...validateTextFields(fields),
    kind,
    occurredAt,
    utcOffsetMinutes,
    category,
  };
}
