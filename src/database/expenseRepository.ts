/** Reads the expenses that an `ExpenseFilter` selects. */
import {type Expense, fromMinorUnits} from '@tallygoose/core';
import sql, {empty, join, type Sql} from 'sql-template-tag';
import type {
  ExpenseCursor,
  ExpenseFilter,
  ExpenseSummary,
} from '../types/expenseFilter';
import type {Page} from '../types/page';
import {getExpenseDate} from '../utils/getExpenseDate';
import {type Queryable, querySingleRow} from './database';
import {expenseTable} from './recordTables';
import {createSearchConditions} from './searchCondition';
import {selectValues} from './table';

const NEWEST_FIRST = sql`ORDER BY local_date DESC, occurred_at DESC, id DESC`;

/** Every source is stored in date order within a ledger, so that a page ends its scan early. */
function selectSource(hasTag: boolean, isSearch: boolean): Sql {
  if (!hasTag) {
    return isSearch ? sql`expense_search` : sql`expenses`;
  }
  // The planner would prefer the primary key, which reads a row of the table for each tagged expense.
  const table = isSearch
    ? sql`expense_search`
    : sql`expenses INDEXED BY expenses_by_date`;
  return sql`expense_tags CROSS JOIN ${table} USING (ledger_id, local_date, occurred_at, id)`;
}

function createLedgerClauses(filter: ExpenseFilter, ledgerCondition: Sql): Sql {
  const {tag, kind, status, category, authorId, dateRange, hasReceipt} = filter;
  const searchConditions = createSearchConditions(filter.searchText ?? '');
  const conditions = [
    ledgerCondition,
    tag && sql`tag = ${tag}`,
    kind && sql`kind = ${kind}`,
    status && sql`status = ${status}`,
    category && sql`category = ${category}`,
    authorId && sql`created_by = ${authorId}`,
    dateRange &&
      sql`local_date BETWEEN ${dateRange.startDate} AND ${dateRange.endDate}`,
    hasReceipt !== undefined && sql`has_receipt = ${Number(hasReceipt)}`,
    ...searchConditions,
  ].filter(Boolean);
  const source = selectSource(Boolean(tag), searchConditions.length > 0);
  return sql`FROM ${source} WHERE ${join(conditions, ' AND ')}`;
}

/**
 * Returns `FROM … WHERE …` for an aggregate. It can read `ledger_id`, `id`, `local_date`, `occurred_at`, `kind`,
 * `status`, `category` and `cny_amount` from an index.
 */
export function createFilterClauses(filter: ExpenseFilter): Sql {
  return createLedgerClauses(
    filter,
    sql`ledger_id IN ${selectValues(filter.ledgerIds)}`,
  );
}

export async function summarizeExpenses(
  queryable: Queryable,
  filter: ExpenseFilter,
): Promise<ExpenseSummary> {
  const {count, total} = await querySingleRow<{
    count: number;
    total: string | null;
  }>(
    queryable,
    sql`SELECT COUNT(*) AS count, CAST(SUM(cny_amount) AS TEXT) AS total ${createFilterClauses(filter)}`,
  );
  return {count, total: fromMinorUnits(total ?? 0)};
}

/** The first comparison is the index range. The second orders an id that two ledgers share. */
function createCursorCondition(cursor: ExpenseCursor): Sql {
  const position = join([cursor.localDate, cursor.occurredAt, cursor.id]);
  return sql`
    AND (local_date, occurred_at, id) <= (${position})
    AND (ledger_id < ${cursor.ledgerId} OR (local_date, occurred_at, id) != (${position}))`;
}

/** Returns up to `pageSize` expenses that follow `cursor`, newest first. It reads no more than that from each ledger. */
export async function readExpensePage(
  queryable: Queryable,
  filter: ExpenseFilter,
  cursor: ExpenseCursor | null,
  pageSize: number,
): Promise<Page<Expense, ExpenseCursor>> {
  // SQLite uses only one upper bound, which can be that of the date range.
  const dateRange = filter.dateRange && {
    ...filter.dateRange,
    endDate: cursor?.localDate ?? filter.dateRange.endDate,
  };
  const limit = sql`LIMIT ${pageSize + 1}`;
  const expenses = await expenseTable.selectRows(
    queryable,
    sql`WHERE rowid IN (
      SELECT candidates.rowid
      FROM ${selectValues(filter.ledgerIds)} AS ledger_ids CROSS JOIN expenses AS candidates
      WHERE candidates.ledger_id = ledger_ids.value AND candidates.id IN (
        SELECT id ${createLedgerClauses({...filter, dateRange}, sql`ledger_id = ledger_ids.value`)}
        ${cursor ? createCursorCondition(cursor) : empty}
        ${NEWEST_FIRST} ${limit}
      )
    ) ${NEWEST_FIRST}, ledger_id DESC ${limit}`,
  );
  const last = expenses.length > pageSize ? expenses[pageSize - 1] : undefined;
  return {
    items: expenses.slice(0, pageSize),
    nextCursor: last
      ? {
          localDate: getExpenseDate(last),
          occurredAt: last.occurredAt,
          id: last.id,
          ledgerId: last.ledgerId,
        }
      : null,
  };
}
