import type {FlaggedField} from '@tallygoose/core/extraction';
import type {TFunction} from 'i18next';
import type {ExpenseFields} from '../../types/draft';

/** Asks for a missing value, or asks to check an uncertain one. */
export function getFlagLabel(
  t: TFunction,
  fields: ExpenseFields,
  field: FlaggedField,
): string {
  if (fields[field] !== null) {
    return t(`expenseForm.flags.${field}`);
  }
  return t(
    field === 'amount'
      ? 'expenseForm.flags.missingAmount'
      : 'expenseForm.flags.missingCurrency',
  );
}
