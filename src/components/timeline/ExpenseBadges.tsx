import {type Expense, isNegativeAmount} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {Badge} from '../common/Badge';
import {StatusBadge} from '../expense/StatusBadge';

export function ExpenseBadges({expense}: {expense: Expense}) {
  const {t} = useTranslation();
  return (
    <>
      {isNegativeAmount(expense.amount) && (
        <Badge tone="success" label={t('expense.refund')} />
      )}
      {expense.status && <StatusBadge status={expense.status} />}
    </>
  );
}
