import {
  addPeriods,
  countDaysBetween,
  type DateRange,
  divideRounded,
  fromMinorUnits,
  getPeriodRange,
  listPeriodStarts,
  type LocalDate,
  type Period,
  toMinorUnits,
} from '@tallygoose/core';
import type {Queryable} from '../database/database';
import {
  readExpensePage,
  summarizeExpenses,
} from '../database/expenseRepository';
import {listGroupTotals} from '../database/statisticsRepository';
import type {ExpenseFilter} from '../types/expenseFilter';
import type {
  CategoryTotal,
  PendingReimbursements,
  Statistics,
  StatisticsSelection,
  TrendInterval,
} from '../types/statistics';
import {sumTotals, sumTotalsByKind} from '../utils/sumTotals';
import type {ServiceContext} from './serviceContext';

const LISTED_EXPENSE_COUNT = 5;

const TREND_INTERVALS: Record<Period, TrendInterval> = {
  day: 'hour',
  week: 'day',
  month: 'day',
  year: 'month',
};

const HOUR_STARTS = Array.from(
  {length: 24},
  (_, hour) => `${String(hour).padStart(2, '0')}:00`,
);

async function listCategoryTotals(
  queryable: Queryable,
  filter: ExpenseFilter,
): Promise<CategoryTotal[]> {
  const rows = await listGroupTotals(queryable, filter, 'category');
  const totals = [...new Set(rows.map(row => row.key))]
    .map(category => ({
      category,
      total: sumTotals(rows.filter(row => row.key === category)),
    }))
    .sort((left, right) =>
      Number(toMinorUnits(right.total) - toMinorUnits(left.total)),
    );
  const positiveTotals = totals.filter(({total}) => toMinorUnits(total) > 0n);
  const positiveSum = Number(sumTotals(positiveTotals));
  return totals.map(row => ({
    ...row,
    share: positiveTotals.includes(row) ? Number(row.total) / positiveSum : 0,
  }));
}

function countElapsedDays(
  {startDate, endDate}: DateRange,
  today: LocalDate,
): number {
  const isCurrent = startDate <= today && today <= endDate;
  return countDaysBetween(startDate, isCurrent ? today : endDate) + 1;
}

export function getStatistics(
  {database}: Pick<ServiceContext, 'database'>,
  {
    ledgerId,
    selection,
    today,
  }: {ledgerId: string; selection: StatisticsSelection; today: LocalDate},
): Promise<Statistics> {
  const {period, date, kind, status} = selection;
  const dateRange = getPeriodRange(date, period);
  const previousRange = getPeriodRange(addPeriods(date, period, -1), period);
  const filter = {ledgerIds: [ledgerId], kind, status, dateRange};
  const interval = TREND_INTERVALS[period];
  const barStarts =
    interval === 'hour' ? HOUR_STARTS : listPeriodStarts(dateRange, interval);

  // One snapshot, so that a sync cannot make the figures disagree.
  return database.readSnapshot(async snapshot => {
    const rows = await listGroupTotals(snapshot, filter, interval);
    const total = sumTotals(rows);
    const previous = await summarizeExpenses(snapshot, {
      ...filter,
      dateRange: previousRange,
    });
    const recent = await readExpensePage(
      snapshot,
      filter,
      null,
      LISTED_EXPENSE_COUNT,
    );
    return {
      selection,
      total,
      kindTotals: sumTotalsByKind(rows),
      previousTotal: previous.total,
      dailyAverage: fromMinorUnits(
        divideRounded(
          toMinorUnits(total),
          BigInt(countElapsedDays(dateRange, today)),
        ),
      ),
      bars: barStarts.map(start => ({
        start,
        total: sumTotals(rows.filter(row => row.key === start)),
      })),
      categories: await listCategoryTotals(snapshot, filter),
      recentExpenses: recent.items,
    };
  });
}

export function getPendingReimbursements(
  {database}: Pick<ServiceContext, 'database'>,
  ledgerId: string,
): Promise<PendingReimbursements> {
  const filter: ExpenseFilter = {ledgerIds: [ledgerId], status: 'pending'};
  return database.readSnapshot(async snapshot => {
    const {items} = await readExpensePage(
      snapshot,
      filter,
      null,
      LISTED_EXPENSE_COUNT,
    );
    return {
      ...(await summarizeExpenses(snapshot, filter)),
      latestExpenses: items,
    };
  });
}
