import {type Conversion, type Expense, formatCny} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {getSettledAmountTitle} from '../../i18n/labels';
import {Notice} from '../common/Notice';

interface RecalculationNoticeProps {
  expense: Expense;
  conversion: Conversion;
}

/** States what saving a new amount or currency does to the expense's CNY amounts. */
export function RecalculationNotice({
  expense,
  conversion,
}: RecalculationNoticeProps) {
  const {t} = useTranslation();
  return (
    <>
      <Notice
        tone="accent"
        icon="refresh-cw"
        message={t('expenseForm.recalculated', {
          oldAmount: formatCny(expense.cnyAmount),
          newAmount: formatCny(conversion.cnyAmount),
        })}
      />
      {expense.kind === 'business' && expense.settledCnyAmount !== null && (
        <Notice
          message={t('expenseForm.settledAmountCleared', {
            title: getSettledAmountTitle(t, expense),
            amount: formatCny(expense.settledCnyAmount),
          })}
        />
      )}
    </>
  );
}
