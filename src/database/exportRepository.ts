/** An export first lists the keys of its expenses, so that a later sync cannot add to it or reorder it. */
import type {Expense, RecordKey} from '@tallygoose/core';
import sql, {type Sql} from 'sql-template-tag';
import {type Queryable, querySingleRow} from './database';
import {expenseTable} from './recordTables';
import {selectKeys} from './table';

const OLDEST_FIRST = sql`ORDER BY local_date, occurred_at, id`;

/** `clauses` is `FROM … WHERE …`. Oldest first. */
export function listExpenseKeys(
  queryable: Queryable,
  clauses: Sql,
): Promise<RecordKey[]> {
  return queryable.queryRows(
    sql`SELECT ledger_id AS ledgerId, id ${clauses} ${OLDEST_FIRST}`,
  );
}

/** Oldest first. */
export function listExpenses(
  queryable: Queryable,
  keys: readonly RecordKey[],
): Promise<Expense[]> {
  return expenseTable.selectRows(
    queryable,
    sql`WHERE (ledger_id, id) IN ${selectKeys(keys)} ${OLDEST_FIRST}`,
  );
}

export async function countAttachmentPages(
  queryable: Queryable,
  expenseKeys: readonly RecordKey[],
): Promise<number> {
  const {pageCount} = await querySingleRow<{pageCount: number | null}>(
    queryable,
    sql`
    SELECT SUM(page_count) AS pageCount FROM attachments WHERE (ledger_id, expense_id) IN ${selectKeys(expenseKeys)}`,
  );
  return pageCount ?? 0;
}
