import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDateFormat} from '../../contexts/TodayContext';
import type {LedgerSummary} from '../../types/ledger';
import type {ExpenseActions, ExpenseEntry} from '../../types/timeline';
import {canEditExpenses} from '../../utils/canEditExpenses';
import {getExpenseDate} from '../../utils/getExpenseDate';
import {joinDetails} from '../../utils/joinDetails';
import {Dialog} from '../common/Dialog';
import {HeaderButton, ScreenHeader} from '../common/ScreenHeader';
import {ExpenseFormSheet} from '../expenseForm/ExpenseFormSheet';

interface DetailHeaderProps {
  entry: ExpenseEntry;
  ledger: LedgerSummary;
  availableTags: readonly string[];
  actions: ExpenseActions;
  onClose(): void;
}

/** The header with Edit and Delete, and the modals that they open. */
export function DetailHeader({
  entry,
  ledger,
  availableTags,
  actions,
  onClose,
}: DetailHeaderProps) {
  const {t} = useTranslation();
  const {formatRelativeDate} = useDateFormat();
  const date = getExpenseDate(entry);
  const [modal, setModal] = useState<'edit' | 'delete'>();
  const closeModal = () => setModal(undefined);

  async function deleteExpense() {
    if (await actions.deleteExpense()) {
      closeModal();
      onClose();
    }
  }

  return (
    <>
      <ScreenHeader
        title={t('expenseDetail.title')}
        subtitle={joinDetails(formatRelativeDate(date), ledger.name)}
        onBack={onClose}
        actions={
          canEditExpenses(ledger) && (
            <>
              <HeaderButton
                icon="trash-2"
                label={t('common.delete')}
                onPress={() => setModal('delete')}
              />
              <HeaderButton
                icon="edit-2"
                label={t('common.edit')}
                onPress={() => setModal('edit')}
              />
            </>
          )
        }
      />
      {modal === 'edit' && (
        <ExpenseFormSheet
          record={entry}
          availableTags={availableTags}
          onSubmit={actions.updateExpense}
          onClose={closeModal}
        />
      )}
      {modal === 'delete' && (
        <Dialog
          title={t('expenseDetail.deleteTitle')}
          message={t(
            `expenseDetail.${ledger.isShared ? 'deleteSharedMessage' : 'deleteMessage'}`,
          )}
          confirmLabel={t('common.delete')}
          confirmVariant="destructive"
          onConfirm={deleteExpense}
          onCancel={closeModal}
        />
      )}
    </>
  );
}
