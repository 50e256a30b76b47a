import {skipToken} from '@reduxjs/toolkit/query';
import {sumAmounts} from '@tallygoose/core';
import {useSummarizeExpensesQuery} from '../store/expenseEndpoints';
import type {ExpenseFilter, ExpenseSummary} from '../types/expenseFilter';
import type {TimelinePage} from '../types/timeline';

/**
 * Returns the count and total of `filter` once `firstPage` is defined. A page that holds every result needs no query,
 * so a search scans the ledger at most once.
 */
export function useResultSummary(
  filter: ExpenseFilter,
  firstPage: TimelinePage | undefined,
): ExpenseSummary | undefined {
  const {currentData} = useSummarizeExpensesQuery(
    firstPage?.nextCursor ? filter : skipToken,
  );
  return firstPage?.nextCursor === null
    ? {
        count: firstPage.items.length,
        total: sumAmounts(firstPage.items.map(item => item.cnyAmount)),
      }
    : currentData;
}
