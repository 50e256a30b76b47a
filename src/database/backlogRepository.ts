/** Reads what exists only on this device. */
import type {RecordKey} from '@tallygoose/core';
import sql, {empty} from 'sql-template-tag';
import type {DataInventory, SyncBacklog} from '../types/sync';
import {hasRows, type Queryable, querySingleRow} from './database';
import {selectValues} from './table';

/** A queued record or file that belongs to an expense. */
interface PendingWrite {
  expenseId: string;
  type: 'expense' | 'attachment' | 'comment';
  id: string;
  /** 1 if a reset enqueued it. */
  isRestore: number;
  /** 0 for another member's work. */
  isOwn: number;
}

/** Without `expenseIds`, covers the whole ledger. */
export function listPendingWrites(
  queryable: Queryable,
  ledgerId: string,
  expenseIds?: readonly string[],
): Promise<PendingWrite[]> {
  return queryable.queryRows(sql`
    SELECT expense_id AS expenseId, record_type AS type, id, is_restore AS isRestore, is_own AS isOwn
    FROM pending_writes WHERE ledger_id = ${ledgerId}
    ${expenseIds ? sql`AND expense_id IN ${selectValues(expenseIds)}` : empty}`);
}

/** Returns whether the expense or one of its receipts is waiting to be sent. */
export async function isExpenseUnsynced(
  queryable: Queryable,
  {ledgerId, id}: RecordKey,
): Promise<boolean> {
  const writes = await listPendingWrites(queryable, ledgerId, [id]);
  return writes.some(({type, isRestore}) => type !== 'comment' && !isRestore);
}

export async function readSyncBacklog(
  queryable: Queryable,
): Promise<SyncBacklog> {
  // The owner's participant record is not counted: to the user, creating a ledger is one change.
  const counts = await querySingleRow<Omit<SyncBacklog, 'ledgerProblems'>>(
    queryable,
    sql`
    SELECT (SELECT COUNT(*) FROM outbox WHERE record_type != 'participant') AS changeCount,
      (SELECT COUNT(*) FROM uploads) AS uploadCount,
      (SELECT COUNT(*) FROM unsent_expenses) AS unsentChangeCount`,
  );
  return {
    ...counts,
    ledgerProblems: await queryable.queryRows(sql`
      SELECT ledger_id AS ledgerId, problem, 0 AS quotaBytes FROM ledger_cursors WHERE problem IS NOT NULL
      UNION SELECT ledger_id, 'storage_limit', exceeded_quota_bytes FROM uploads WHERE exceeded_quota_bytes IS NOT NULL`),
  };
}

/** Returns whether deleting the database would lose work. Drafts and typed text count, because they never leave the device. */
export function hasDeviceOnlyData(queryable: Queryable): Promise<boolean> {
  return hasRows(
    queryable,
    sql`
    SELECT 1 FROM outbox UNION ALL SELECT 1 FROM uploads
    UNION ALL SELECT 1 FROM unsent_expenses UNION ALL SELECT 1 FROM drafts
    UNION ALL SELECT 1 FROM composer_texts WHERE trim(text) != ''
    UNION ALL SELECT 1 FROM comment_drafts WHERE trim(body) != '' LIMIT 1`,
  );
}

export function readDataInventory(
  queryable: Queryable,
): Promise<DataInventory> {
  return querySingleRow(
    queryable,
    sql`
    SELECT (SELECT COUNT(*) FROM ledgers) AS ledgerCount, (SELECT COUNT(*) FROM expenses) AS expenseCount,
      COUNT(*) AS attachmentCount, TOTAL(byte_size) AS attachmentByteCount
    FROM attachments`,
  );
}
