import {
  type Amount,
  type Expense,
  formatCny,
  getAbsoluteAmount,
  parseAmountInput,
} from '@tallygoose/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../common/Dialog';
import {FieldError} from '../common/FieldError';
import {TextField} from '../common/TextField';

/** An amount that is copied from a bank's app includes its unit. */
const CNY_UNIT_PATTERN = /[¥￥元]|CNY|RMB/gi;
/** The longest amount then still fits on a screen of 320 points. */
const MAX_FONT_SCALE = 1.4;

interface SettledAmountDialogProps {
  title: string;
  expense: Expense;
  onSubmit(amount: Amount | null): Promise<boolean>;
  onClose(): void;
}

export function SettledAmountDialog({
  title,
  expense,
  onSubmit,
  onClose,
}: SettledAmountDialogProps) {
  const {t} = useTranslation();
  // Until the user types, the input follows the stored amount, which another device can set or clear.
  const [typedText, setTypedText] = useState<string>();
  const text = typedText ?? getAbsoluteAmount(expense.settledCnyAmount ?? '');
  const {amount, error} = parseAmountInput(text.replace(CNY_UNIT_PATTERN, ''));
  const isValid = error === null || error === 'missing';

  async function submitAmount() {
    if (isValid && (await onSubmit(amount))) {
      onClose();
    }
  }

  return (
    <Dialog
      title={title}
      message={t('expenseDetail.settled.hint', {
        amount: formatCny(expense.cnyAmount),
      })}
      confirmLabel={t('common.save')}
      canConfirm={isValid}
      onConfirm={submitAmount}
      onCancel={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        inputMode="decimal"
        label={t('expenseDetail.settled.label')}
        placeholder={t('common.optional')}
        maxLength={Infinity}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={text}
        onChangeText={setTypedText}
        onSubmitEditing={submitAmount}
      />
      {!isValid && (
        <FieldError message={t(`expenseForm.amountErrors.${error}`)} />
      )}
    </Dialog>
  );
}
