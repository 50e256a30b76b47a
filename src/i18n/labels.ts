import {
  type Category,
  type Expense,
  isBuiltInTag,
  isNegativeAmount,
  type Locale,
  REIMBURSEMENT_STATUSES,
  type ReimbursementStatus,
} from '@tallygoose/core';
import type {TFunction} from 'i18next';
import type {LedgerSummary} from '../types/ledger';
import type {Option} from '../types/option';
import type {LocalizedMessage} from '../utils/userError';

/** Each language is named in itself, so that it can be found from the other. */
export const LANGUAGE_OPTIONS: Option<Locale>[] = [
  {value: 'zh', label: '简体中文'},
  {value: 'en', label: 'English'},
];

export function getStatusOptions(t: TFunction): Option<ReimbursementStatus>[] {
  return REIMBURSEMENT_STATUSES.map(value => ({
    value,
    label: t(`expense.statuses.${value}`),
  }));
}

export function getLedgerOptions(
  ledgers: readonly LedgerSummary[],
): Option<string>[] {
  return ledgers.map(({id, name}) => ({value: id, label: name}));
}

export function translateMessage(
  t: TFunction,
  {key, values}: LocalizedMessage,
): string {
  return t(key, {...values});
}

export function getTagLabel(t: TFunction, tag: string): string {
  return isBuiltInTag(tag) ? t(`tags.builtIn.${tag}`) : tag;
}

/** The merchant, or the category when there is none. */
export function getExpenseTitle(
  t: TFunction,
  {merchant, category}: {merchant: string; category: Category},
): string {
  return merchant || t(`categories.${category}`);
}

export function getSettledAmountTitle(t: TFunction, {amount}: Expense): string {
  return t(
    `expenseDetail.settled.${isNegativeAmount(amount) ? 'refundTitle' : 'title'}`,
  );
}

/** A participant who has deleted their account has no name. */
export function getMemberName(
  t: TFunction,
  ledger: LedgerSummary,
  userId: string,
): string {
  if (userId === ledger.userId) {
    return t('common.you');
  }
  const participant = ledger.participants.find(({id}) => id === userId);
  return (
    participant?.displayName ||
    t(participant?.isActive ? 'common.unnamedMember' : 'common.formerMember')
  );
}
