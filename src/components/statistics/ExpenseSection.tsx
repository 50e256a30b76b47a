import type {Expense} from '@tallygoose/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useOpenExpense} from '../../contexts/OpenExpenseContext';
import {useDateFormat} from '../../contexts/TodayContext';
import {spacing} from '../../styles/theme';
import {joinDetails} from '../../utils/joinDetails';
import {ListSection} from '../common/Section';
import {Touchable} from '../common/Touchable';
import {ExpenseRow} from '../expense/ExpenseRow';

interface ExpenseSectionProps {
  title: string;
  expenses: Expense[];
  /** The last row. */
  children: ReactNode;
}

export function ExpenseSection({
  title,
  expenses,
  children,
}: ExpenseSectionProps) {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  const openExpense = useOpenExpense();
  return (
    <ListSection title={title}>
      {expenses.map(expense => (
        <Touchable
          key={expense.id}
          onPress={() => openExpense(expense)}
          style={styles.row}>
          <ExpenseRow
            expense={expense}
            details={joinDetails(
              formatDateTime(expense.occurredAt, expense.utcOffsetMinutes),
              t(`categories.${expense.category}`),
            )}
          />
        </Touchable>
      ))}
      {children}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.md},
});
