import {EXPENSE_KINDS, type ExpenseKind} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '../common/SegmentedControl';

interface KindSelectorProps {
  value: ExpenseKind | null;
  isDisabled?: boolean;
  onChange(kind: ExpenseKind): unknown;
}

export function KindSelector({isDisabled, ...props}: KindSelectorProps) {
  const {t} = useTranslation();
  return (
    <SegmentedControl
      {...props}
      label={t('expense.fields.kind')}
      options={EXPENSE_KINDS.map(kind => ({
        value: kind,
        label: t(`expense.kinds.${kind}`),
        isDisabled,
      }))}
    />
  );
}
