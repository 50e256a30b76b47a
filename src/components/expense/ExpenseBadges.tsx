import {
  type Expense,
  isNegativeAmount,
  type ReimbursementStatus,
} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import type {Tone} from '../../styles/theme';
import {Badge} from '../common/Badge';

const STATUS_TONES: Record<ReimbursementStatus, Tone> = {
  pending: 'neutral',
  submitted: 'accent',
  reimbursed: 'success',
};

export function ExpenseBadges({expense}: {expense: Expense}) {
  const {t} = useTranslation();
  return (
    <>
      {isNegativeAmount(expense.amount) && (
        <Badge tone="success" label={t('expense.refund')} />
      )}
      {expense.status && (
        <Badge
          tone={STATUS_TONES[expense.status]}
          label={t(`expense.statuses.${expense.status}`)}
        />
      )}
    </>
  );
}
