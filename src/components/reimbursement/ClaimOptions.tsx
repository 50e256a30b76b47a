import {exceedsLength} from '@tallygoose/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LANGUAGE_OPTIONS} from '../../i18n/labels';
import {useLocale} from '../../i18n/useLocale';
import {
  CLAIM_TEXT_LIMITS,
  type ClaimDetails,
  type ClaimTextField,
} from '../../types/claim';
import {joinDetails} from '../../utils/joinDetails';
import {Dialog} from '../common/Dialog';
import {ListRow} from '../common/ListRow';
import {OptionRow} from '../common/OptionRow';
import {ListSection} from '../common/Section';
import {TextField} from '../common/TextField';
import {DiscardChangesDialog} from '../expenseForm/DiscardChangesDialog';

interface ClaimOptionsProps {
  details: ClaimDetails;
  /** Resolves with false when the details were not stored. */
  onSave(details: ClaimDetails): Promise<boolean>;
}

const TEXT_FIELDS = Object.keys(CLAIM_TEXT_LIMITS) as ClaimTextField[];

function DetailsDialog({
  details,
  onSave,
  onClose,
}: ClaimOptionsProps & {onClose(): void}) {
  const {t} = useTranslation();
  const [values, setValues] = useState(details);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const isDirty = TEXT_FIELDS.some(field => values[field] !== details[field]);
  return (
    <Dialog
      title={t('reimbursement.details.title')}
      message={t('reimbursement.details.hint')}
      confirmLabel={t('common.save')}
      canConfirm={
        !TEXT_FIELDS.some(field =>
          exceedsLength(values[field], CLAIM_TEXT_LIMITS[field]),
        )
      }
      onConfirm={async () => (await onSave(values)) && onClose()}
      onCancel={isDirty ? () => setIsDiscarding(true) : onClose}>
      {TEXT_FIELDS.map(field => (
        <TextField
          key={field}
          label={t(`workbook.form.${field}`)}
          maxLength={CLAIM_TEXT_LIMITS[field]}
          value={values[field]}
          onChangeText={text => setValues({...values, [field]: text})}
        />
      ))}
      {isDiscarding && (
        <DiscardChangesDialog
          onDiscard={onClose}
          onKeepEditing={() => setIsDiscarding(false)}
        />
      )}
    </Dialog>
  );
}

/** What the package says, set on the screen so that Export ZIP asks nothing. */
export function ClaimOptions({
  details,
  hasExpenses,
  onSave,
}: ClaimOptionsProps & {hasExpenses: boolean}) {
  const {t} = useTranslation();
  const appLocale = useLocale();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      {/* A sync can empty the list while the dialog has typed text, so only the rows are hidden. */}
      {hasExpenses && (
        <ListSection>
          <ListRow
            icon="file-text"
            title={t('reimbursement.details.title')}
            subtitle={
              joinDetails(...TEXT_FIELDS.map(field => details[field])) ||
              t('reimbursement.details.placeholder')
            }
            onPress={() => setIsEditing(true)}
          />
          <OptionRow
            icon="globe"
            title={t('reimbursement.details.language')}
            options={LANGUAGE_OPTIONS}
            value={details.locale ?? appLocale}
            onSelect={locale => onSave({...details, locale})}
          />
        </ListSection>
      )}
      {isEditing && (
        <DetailsDialog
          details={details}
          onSave={onSave}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
