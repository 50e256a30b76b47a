import {useTranslation} from 'react-i18next';
import {Button} from '../components/common/Button';
import {EmptyState} from '../components/common/EmptyState';
import {QueryState, type QueryStatus} from '../components/common/QueryState';
import {Screen} from '../components/common/Screen';
import {ScreenHeader} from '../components/common/ScreenHeader';

interface MissingExpenseScreenProps {
  /** The record that no longer exists. Undefined while `query` has no result. */
  missingRecord: 'expense' | 'ledger' | undefined;
  query: QueryStatus;
  onClose(): void;
}

/** Expense detail without its expense. */
export function MissingExpenseScreen({
  missingRecord,
  query,
  onClose,
}: MissingExpenseScreenProps) {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('expenseDetail.title')} onBack={onClose} />
      {missingRecord ? (
        <EmptyState
          icon={missingRecord === 'ledger' ? 'lock' : 'trash-2'}
          tone="neutral"
          title={t(`expenseDetail.missing.${missingRecord}.title`)}
          message={t(`expenseDetail.missing.${missingRecord}.message`)}>
          <Button label={t('common.close')} onPress={onClose} />
        </EmptyState>
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
}
