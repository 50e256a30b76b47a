import type {
  Amount,
  Category,
  Expense,
  LocalDate,
  Period,
} from '@tallygoose/core';
import type {ExpenseFilter, ExpenseSummary} from './expenseFilter';
import type {KindTotals} from './ledger';

export interface StatisticsSelection extends Pick<
  ExpenseFilter,
  'kind' | 'status'
> {
  period: Period;
  /** Any day of the period. */
  date: LocalDate;
}

export type TrendInterval = 'hour' | 'day' | 'month';

interface TrendBar {
  /** The start of the interval: `HH:00` for an hour, and otherwise a date. */
  start: string;
  total: Amount;
}

export interface CategoryTotal {
  category: Category;
  total: Amount;
  /** The fraction of the sum of the positive totals. Zero when refunds cancel or exceed the spending. */
  share: number;
}

export interface Statistics {
  selection: StatisticsSelection;
  total: Amount;
  kindTotals: KindTotals;
  previousTotal: Amount;
  /** Over the days of the period up to today. */
  dailyAverage: Amount;
  bars: TrendBar[];
  /** Largest first. */
  categories: CategoryTotal[];
  recentExpenses: Expense[];
}

/** Of any date. */
export interface PendingReimbursements extends ExpenseSummary {
  latestExpenses: Expense[];
}
