import {LIMITS} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {TextPromptDialog} from '../common/TextPromptDialog';

interface LedgerNameDialogProps {
  /** Undefined for a new ledger. */
  currentName?: string;
  /** Resolves with false when the name was not stored, which keeps the dialog open. */
  onSubmit(name: string): Promise<boolean>;
  onClose(): void;
}

export function LedgerNameDialog({
  currentName,
  onSubmit,
  onClose,
}: LedgerNameDialogProps) {
  const {t} = useTranslation();
  return (
    <TextPromptDialog
      title={t(currentName ? 'ledgers.renameTitle' : 'ledgers.createTitle')}
      label={t('ledgers.name')}
      placeholder={t('ledgers.namePlaceholder')}
      initialText={currentName}
      maxLength={LIMITS.ledgerNameLength}
      confirmLabel={t(currentName ? 'common.save' : 'ledgers.create')}
      onSubmit={async name => (await onSubmit(name)) && onClose()}
      onCancel={onClose}
    />
  );
}
