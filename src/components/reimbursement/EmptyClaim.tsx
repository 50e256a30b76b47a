import {useTranslation} from 'react-i18next';
import {useLedger} from '../../contexts/LedgerContext';
import type {ClaimControls} from '../../types/claim';
import {canEditExpenses} from '../../utils/canEditExpenses';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';

interface EmptyClaimProps {
  controls: ClaimControls;
  onOpenChat(): void;
}

export function EmptyClaim({controls: {view}, onOpenChat}: EmptyClaimProps) {
  const {t} = useTranslation();
  const ledger = useLedger();
  const {userId} = ledger;
  const isFiltered =
    view.dateRange || view.tag || (view.authorId ?? userId) !== userId;
  const cause = isFiltered ? 'filtered' : view.status;
  return (
    <EmptyState
      icon={isFiltered ? 'filter' : 'briefcase'}
      title={t(`reimbursement.empty.${cause}.title`)}
      message={t(`reimbursement.empty.${cause}.message`)}>
      {cause === 'pending' && canEditExpenses(ledger) && (
        <Button label={t('timeline.recordExpense')} onPress={onOpenChat} />
      )}
    </EmptyState>
  );
}
