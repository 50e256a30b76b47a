import {useTranslation} from 'react-i18next';
import {Dialog} from '../common/Dialog';

interface DiscardChangesDialogProps {
  onDiscard(): void;
  onKeepEditing(): void;
}

export function DiscardChangesDialog({
  onDiscard,
  onKeepEditing,
}: DiscardChangesDialogProps) {
  const {t} = useTranslation();
  return (
    <Dialog
      title={t('expenseForm.discardTitle')}
      message={t('expenseForm.discardMessage')}
      confirmLabel={t('common.discard')}
      confirmVariant="destructive"
      cancelLabel={t('expenseForm.keepEditing')}
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}
