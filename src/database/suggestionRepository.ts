/** What earlier expenses suggest for a new draft. */
import type {Category} from '@tallygoose/core';
import sql from 'sql-template-tag';
import type {Queryable} from './database';

const RECENT_EXPENSE_COUNT = 50;

/** Returns the category of the user's latest expense at `merchant`, in any ledger. */
export async function findMerchantCategory(
  queryable: Queryable,
  userId: string,
  merchant: string,
): Promise<Category | undefined> {
  const [row] = await queryable.queryRows<{category: Category}>(sql`
    SELECT category FROM expenses
    WHERE merchant = ${merchant} COLLATE NOCASE AND created_by = ${userId}
    ORDER BY created_at DESC LIMIT 1`);
  return row?.category;
}

/** Most recently used first. */
export async function listRecentCurrencies(
  queryable: Queryable,
  ledgerId: string,
): Promise<string[]> {
  const rows = await queryable.queryRows<{currency: string}>(sql`
    SELECT currency FROM expenses WHERE ledger_id = ${ledgerId}
    ORDER BY created_at DESC LIMIT ${RECENT_EXPENSE_COUNT}`);
  return [...new Set(rows.map(row => row.currency))];
}
