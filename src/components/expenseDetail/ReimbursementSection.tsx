import {
  type Amount,
  BASE_CURRENCY,
  canChangeStatus,
  type Expense,
  formatCny,
  type ReimbursementStatus,
} from '@tallygoose/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getSettledAmountTitle, getStatusOptions} from '../../i18n/labels';
import {ListRow} from '../common/ListRow';
import {ListSection, Section} from '../common/Section';
import {SegmentedControl} from '../common/SegmentedControl';
import {SettledAmountDialog} from './SettledAmountDialog';

interface ReimbursementSectionProps {
  expense: Expense;
  status: ReimbursementStatus;
  canEdit: boolean;
  onChangeStatus(status: ReimbursementStatus): unknown;
  onSetSettledAmount(amount: Amount | null): Promise<boolean>;
}

export function ReimbursementSection({
  expense,
  status,
  canEdit,
  onChangeStatus,
  onSetSettledAmount,
}: ReimbursementSectionProps) {
  const {t} = useTranslation();
  const [isEditingAmount, setIsEditingAmount] = useState(false);
  const {settledCnyAmount} = expense;
  const canEditAmount = canEdit && expense.currency !== BASE_CURRENCY;
  const amountTitle = getSettledAmountTitle(t, expense);
  return (
    <Section title={t('expenseDetail.status')}>
      <SegmentedControl
        label={t('expenseDetail.status')}
        options={getStatusOptions(t).map(({value, label}) => ({
          value,
          label,
          isDisabled:
            !canEdit || (value !== status && !canChangeStatus(status, value)),
        }))}
        value={status}
        onChange={onChangeStatus}
      />
      {(canEditAmount || settledCnyAmount !== null) && (
        <ListSection>
          <ListRow
            icon="credit-card"
            title={amountTitle}
            value={
              settledCnyAmount ? formatCny(settledCnyAmount) : t('common.add')
            }
            onPress={canEditAmount ? () => setIsEditingAmount(true) : undefined}
          />
        </ListSection>
      )}
      {isEditingAmount && (
        <SettledAmountDialog
          title={amountTitle}
          expense={expense}
          onSubmit={onSetSettledAmount}
          onClose={() => setIsEditingAmount(false)}
        />
      )}
    </Section>
  );
}
