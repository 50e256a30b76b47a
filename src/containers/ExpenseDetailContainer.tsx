import type {RecordKey} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {Card} from '../components/common/Card';
import {QueryState} from '../components/common/QueryState';
import {Screen, ScreenContent} from '../components/common/Screen';
import {ScreenHeader} from '../components/common/ScreenHeader';
import {ExpenseRow} from '../components/expense/ExpenseRow';
import {useDateFormat} from '../contexts/TodayContext';
import {getExpenseTitle} from '../i18n/labels';
import {useGetExpenseQuery} from '../store/expenseEndpoints';

interface ExpenseDetailContainerProps {
  expenseKey: RecordKey;
  onClose(): void;
}

export function ExpenseDetailContainer({
  expenseKey,
  onClose,
}: ExpenseDetailContainerProps) {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  const query = useGetExpenseQuery(expenseKey);
  const expense = query.data;
  return (
    <Screen>
      <ScreenHeader
        title={expense ? getExpenseTitle(t, expense) : ''}
        onBack={onClose}
      />
      {expense ? (
        <ScreenContent>
          <Card>
            <ExpenseRow
              expense={expense}
              details={formatDateTime(
                expense.occurredAt,
                expense.utcOffsetMinutes,
              )}
            />
          </Card>
        </ScreenContent>
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
}
