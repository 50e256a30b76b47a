import type {Expense, RecordKey} from '@tallygoose/core';
import type {ExpenseCursor, ExpenseFilter} from '../types/expenseFilter';
import type {ExpenseEntry, TimelinePage} from '../types/timeline';
import {includeAttachments} from './attachmentRepository';
import type {Queryable} from './database';
import {readExpensePage, summarizeExpenses} from './expenseRepository';
import {readReactions} from './reactionRepository';
import {expenseTable} from './recordTables';

const PAGE_SIZE = 40;
const COMMENTS_PER_CARD = 2;

async function createEntries(
  queryable: Queryable,
  expenses: Expense[],
  maxCommentCount?: number,
): Promise<ExpenseEntry[]> {
  const [items, getReactions] = await Promise.all([
    includeAttachments(queryable, expenses),
    readReactions(queryable, expenses, maxCommentCount),
  ]);
  return items.map(item => ({...item, ...getReactions(item)}));
}

export async function readTimelinePage(
  queryable: Queryable,
  filter: ExpenseFilter,
  cursor: ExpenseCursor | null,
): Promise<TimelinePage> {
  const {items, nextCursor} = await readExpensePage(
    queryable,
    filter,
    cursor,
    PAGE_SIZE,
  );
  const [entries, lastDaySummary] = await Promise.all([
    createEntries(queryable, items, COMMENTS_PER_CARD),
    nextCursor &&
      summarizeExpenses(queryable, {
        ...filter,
        dateRange: {
          startDate: nextCursor.localDate,
          endDate: nextCursor.localDate,
        },
      }),
  ]);
  return {
    items: entries,
    nextCursor,
    lastDayTotal: lastDaySummary?.total ?? null,
  };
}

export async function findExpenseEntry(
  queryable: Queryable,
  key: RecordKey,
): Promise<ExpenseEntry | undefined> {
  const expenses = await expenseTable.findRows(queryable, [key]);
  const [entry] = await createEntries(queryable, expenses);
  return entry;
}
