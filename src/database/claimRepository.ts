import {type Expense, fromMinorUnits, type RecordKey} from '@tallygoose/core';
import sql, {empty, type Sql} from 'sql-template-tag';
import type {
  ClaimCursor,
  ClaimDetails,
  ClaimExpense,
  ClaimFilter,
  ClaimSelection,
  ClaimSummary,
} from '../types/claim';
import type {Page} from '../types/page';
import {includeAttachments} from './attachmentRepository';
import {type Queryable, querySingleRow, type Transaction} from './database';
import {createFilterClauses, readExpensePage} from './expenseRepository';
import {listExpenseKeys} from './exportRepository';
import {selectValues} from './table';

const PAGE_SIZE = 30;

/** Reads the expenses without a receipt, then those with one, each newest first. */
export async function readClaimPage(
  queryable: Queryable,
  filter: ClaimFilter,
  cursor: ClaimCursor | null,
): Promise<Page<ClaimExpense, ClaimCursor>> {
  const expenses: Expense[] = [];
  let nextCursor: ClaimCursor | null = cursor ?? {
    hasReceipt: false,
    position: null,
  };
  while (nextCursor && expenses.length < PAGE_SIZE) {
    const {hasReceipt, position}: ClaimCursor = nextCursor;
    const page = await readExpensePage(
      queryable,
      {...filter, hasReceipt},
      position,
      PAGE_SIZE - expenses.length,
    );
    expenses.push(...page.items);
    if (page.nextCursor) {
      nextCursor = {hasReceipt, position: page.nextCursor};
    } else {
      nextCursor = hasReceipt ? null : {hasReceipt: true, position: null};
    }
  }
  return {items: await includeAttachments(queryable, expenses), nextCursor};
}

function createSelectionClauses({
  filter,
  isCheckedByDefault,
  toggledKeys,
}: ClaimSelection): Sql {
  // The keys are concatenated, because NOT IN scans its whole list for each row value.
  const toggledValues = toggledKeys.map(({ledgerId, id}) => ledgerId + id);
  // Listing both values of has_receipt lets a date range narrow the scan of expenses_by_coverage.
  return sql`${createFilterClauses(filter)} AND has_receipt IN (0, 1)
    AND ledger_id || id ${isCheckedByDefault ? sql`NOT` : empty} IN ${selectValues(toggledValues)}`;
}

export async function summarizeClaim(
  queryable: Queryable,
  selection: ClaimSelection,
): Promise<ClaimSummary> {
  const summary = await querySingleRow<ClaimSummary>(
    queryable,
    sql`
    SELECT COUNT(*) AS count, ifnull(SUM(has_receipt), 0) AS coveredCount,
      CAST(ifnull(SUM(ifnull(settled_cny_amount, cny_amount)), 0) AS TEXT) AS claimedTotal
    ${createSelectionClauses(selection)}`,
  );
  return {...summary, claimedTotal: fromMinorUnits(summary.claimedTotal)};
}

/** Oldest first. */
export function listClaimKeys(
  queryable: Queryable,
  selection: ClaimSelection,
): Promise<RecordKey[]> {
  return listExpenseKeys(queryable, createSelectionClauses(selection));
}

export async function readClaimDetails(
  queryable: Queryable,
): Promise<ClaimDetails> {
  const [details] = await queryable.queryRows<ClaimDetails>(
    sql`SELECT claimant, department, purpose, locale FROM claim_details`,
  );
  return details ?? {claimant: '', department: '', purpose: '', locale: null};
}

export function writeClaimDetails(
  transaction: Transaction,
  {claimant, department, purpose, locale}: ClaimDetails,
): Promise<void> {
  return transaction.executeStatement(sql`
    INSERT OR REPLACE INTO claim_details (id, claimant, department, purpose, locale)
    VALUES (1, ${claimant}, ${department}, ${purpose}, ${locale})`);
}
