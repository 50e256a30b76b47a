import type {LedgerPosition} from '@tallygoose/core/protocol';
import sql from 'sql-template-tag';
import type {LedgerProblem} from '../types/sync';
import {hasRows, type Queryable, type Transaction} from './database';

export interface LedgerCursor extends LedgerPosition {
  isRestoring: boolean;
}

/** Covers the ledgers that were never pushed, and those whose own record has not arrived yet. */
export async function listLedgerCursors(
  queryable: Queryable,
): Promise<LedgerCursor[]> {
  const rows = await queryable.queryRows<{
    ledgerId: string;
    cursor: string | null;
    ownerId: string | null;
    isRestoring: number | null;
  }>(sql`
    SELECT ledger_id AS ledgerId, cursor, owner_id AS ownerId, is_restoring AS isRestoring
    FROM (SELECT ledger_id FROM ledgers UNION SELECT ledger_id FROM ledger_cursors)
    LEFT JOIN ledgers USING (ledger_id) LEFT JOIN ledger_cursors USING (ledger_id)`);
  return rows.map(row => ({
    ...row,
    ownerId: row.ownerId ?? undefined,
    isRestoring: Boolean(row.isRestoring),
  }));
}

/** Returns whether the server has ever answered for the ledger. */
export function isLedgerTracked(
  queryable: Queryable,
  ledgerId: string,
): Promise<boolean> {
  return hasRows(
    queryable,
    sql`SELECT 1 FROM ledger_cursors WHERE ledger_id = ${ledgerId}`,
  );
}

/** Makes the next sync pull a ledger that the device does not have. */
export function trackLedger(
  transaction: Transaction,
  ledgerId: string,
): Promise<void> {
  return transaction.executeStatement(
    sql`INSERT OR IGNORE INTO ledger_cursors (ledger_id) VALUES (${ledgerId})`,
  );
}

/** A restore ends when nothing of the ledger is left to push or to pull. */
export function saveCursor(
  transaction: Transaction,
  page: {ledgerId: string; cursor: string; hasMore: boolean},
): Promise<void> {
  const {ledgerId, cursor, hasMore} = page;
  return transaction.executeStatement(sql`
    INSERT INTO ledger_cursors (ledger_id, cursor) VALUES (${ledgerId}, ${cursor})
    ON CONFLICT DO UPDATE SET cursor = excluded.cursor, problem = NULL, is_restoring = is_restoring AND (
      ${Number(hasMore)} OR EXISTS (SELECT 1 FROM outbox WHERE ledger_id = ${ledgerId}))`);
}

export function resetCursor(
  transaction: Transaction,
  ledgerId: string,
): Promise<void> {
  return transaction.executeStatement(
    sql`UPDATE ledger_cursors SET cursor = NULL, is_restoring = 1 WHERE ledger_id = ${ledgerId}`,
  );
}

export function saveLedgerProblem(
  transaction: Transaction,
  ledgerId: string,
  problem: LedgerProblem,
): Promise<void> {
  return transaction.executeStatement(sql`
    INSERT INTO ledger_cursors (ledger_id, problem) VALUES (${ledgerId}, ${problem})
    ON CONFLICT DO UPDATE SET problem = excluded.problem`);
}
