import {
  canChangeKind,
  exceedsLength,
  type Expense,
  LIMITS,
} from '@tallygoose/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {AttachmentSummary} from '../../types/attachment';
import type {Draft, ExpenseEdit} from '../../types/draft';
import {joinDetails} from '../../utils/joinDetails';
import {AttachmentEditor} from '../attachments/AttachmentEditor';
import {ButtonRow} from '../common/ActionBar';
import {AppText} from '../common/AppText';
import {BottomSheet} from '../common/BottomSheet';
import {Button} from '../common/Button';
import {KindSelector} from '../expense/KindSelector';
import {AmountField} from './AmountField';
import {DetailFields} from './DetailFields';
import {DiscardChangesDialog} from './DiscardChangesDialog';
import {getFlagLabel} from './flagLabels';
import {ManualRateField} from './ManualRateField';
import {RecalculationNotice} from './RecalculationNotice';
import {useConversionPreview} from './useConversionPreview';
import {useExpenseForm} from './useExpenseForm';

/** Resolves with false when the edit was not stored, which keeps the sheet open. */
type SaveEdit = (edit: ExpenseEdit) => Promise<boolean>;

interface ExpenseFormSheetProps {
  record: Draft | Expense;
  /** Adds the receipts editor. */
  attachments?: readonly AttachmentSummary[];
  availableTags: readonly string[];
  /** Confirms the draft, or saves the expense. */
  onSubmit: SaveEdit;
  /** Stores the edit in the draft without confirming it. */
  onSaveDraft?: SaveEdit;
  onClose(): void;
}

export function ExpenseFormSheet({
  record,
  attachments,
  availableTags,
  onSubmit,
  onSaveDraft,
  onClose,
}: ExpenseFormSheetProps) {
  const {t} = useTranslation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const expense = 'cnyAmount' in record ? record : undefined;
  const form = useExpenseForm(record);
  const {fields, changes} = form;
  const flaggedFields =
    'flaggedFields' in record && record.recognitionStatus !== 'pending'
      ? record.flaggedFields.filter(field => !(field in changes))
      : [];
  const {
    conversion,
    keepsSavedRate,
    manualRate,
    manualRateField,
    validationError,
  } = useConversionPreview(fields, expense);

  const isKindLocked = expense !== undefined && !canChangeKind(expense.status);
  const hasFieldError =
    form.amountError !== null ||
    exceedsLength(fields.merchant, LIMITS.merchantLength) ||
    exceedsLength(fields.note, LIMITS.noteLength);
  const moneyFlagLabels = flaggedFields
    .filter(field => field !== 'occurredAt')
    .map(field => getFlagLabel(t, record, field));

  async function saveAndClose(saveEdit: SaveEdit) {
    if (await saveEdit({changes, manualRate})) {
      onClose();
    }
  }

  const footer = (
    <>
      {validationError && !hasFieldError && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t(validationError)}
        </AppText>
      )}
      <ButtonRow>
        {onSaveDraft && form.isDirty && (
          <Button
            variant="secondary"
            label={t('expenseForm.saveDraft')}
            disabled={hasFieldError}
            onPress={() => saveAndClose(onSaveDraft)}
          />
        )}
        <Button
          label={t(expense ? 'common.save' : 'common.confirm')}
          disabled={hasFieldError || validationError !== null}
          onPress={() => saveAndClose(onSubmit)}
        />
      </ButtonRow>
    </>
  );

  return (
    <BottomSheet
      title={t(expense ? 'expenseForm.editExpense' : 'expenseForm.editDraft')}
      footer={footer}
      onRequestClose={form.isDirty ? () => setIsDiscarding(true) : onClose}>
      <AmountField
        form={form}
        conversion={conversion}
        flagLabel={joinDetails(...moneyFlagLabels)}
      />
      {manualRateField && <ManualRateField {...manualRateField} />}
      {expense && conversion && !keepsSavedRate && (
        <RecalculationNotice expense={expense} conversion={conversion} />
      )}
      {/* Another device can lock the kind after it was changed here, and that change must stay reversible. */}
      <KindSelector
        value={fields.kind}
        isDisabled={isKindLocked && fields.kind === record.kind}
        onChange={kind => form.changeFields({kind})}
      />
      {isKindLocked && (
        <AppText variant="caption" color="textSecondary">
          {t('expenseForm.kindLocked')}
        </AppText>
      )}
      <DetailFields
        form={form}
        availableTags={availableTags}
        isTimeFlagged={flaggedFields.includes('occurredAt')}
      />
      {attachments && (
        <AttachmentEditor expenseKey={record} attachments={attachments} />
      )}
      {isDiscarding && (
        <DiscardChangesDialog
          onDiscard={onClose}
          onKeepEditing={() => setIsDiscarding(false)}
        />
      )}
    </BottomSheet>
  );
}
