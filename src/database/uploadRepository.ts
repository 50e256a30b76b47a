import type {RecordKey} from '@tallygoose/core';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from './database';
import {selectKeys} from './table';

export interface Upload extends RecordKey {
  /** 1 if a reset enqueued the file, 0 if the user added it. */
  isRestore: number;
  attemptCount: number;
  /** The earliest time of the next attempt, on the device's clock. */
  dueTime: number;
}

const SELECT_UPLOADS = sql`
  SELECT ledger_id AS ledgerId, id, is_restore AS isRestore, attempt_count AS attemptCount, due_time AS dueTime
  FROM uploads`;

export function enqueueUploads(
  transaction: Transaction,
  keys: readonly RecordKey[],
): Promise<void> {
  return transaction.executeStatement(
    sql`INSERT OR IGNORE INTO uploads (ledger_id, id) SELECT * FROM ${selectKeys(keys)}`,
  );
}

export function enqueueRestoreUploads(
  transaction: Transaction,
  ledgerId: string,
): Promise<void> {
  return transaction.executeStatement(sql`
    INSERT INTO uploads (ledger_id, id, is_restore)
    SELECT ledger_id, id, 1 FROM attachments WHERE ledger_id = ${ledgerId}
    ON CONFLICT DO UPDATE SET due_time = 0`);
}

export async function findUpload(
  queryable: Queryable,
  {ledgerId, id}: RecordKey,
): Promise<Upload | undefined> {
  const [upload] = await queryable.queryRows<Upload>(
    sql`${SELECT_UPLOADS} WHERE ledger_id = ${ledgerId} AND id = ${id}`,
  );
  return upload;
}

/**
 * Returns the upload that is due first among those whose record the server has. A restore has to finish first, because
 * its pull confirms the files that the backup kept.
 */
export async function findNextUpload(
  queryable: Queryable,
): Promise<Upload | undefined> {
  const [upload] = await queryable.queryRows<Upload>(sql`
    ${SELECT_UPLOADS} CROSS JOIN ledger_cursors USING (ledger_id) CROSS JOIN attachments USING (ledger_id, id)
    WHERE cursor IS NOT NULL AND NOT is_restoring
      AND NOT EXISTS (
        SELECT 1 FROM outbox WHERE ledger_id = uploads.ledger_id AND record_type = 'attachment' AND id = uploads.id)
      AND NOT EXISTS (
        SELECT 1 FROM tombstones WHERE ledger_id = uploads.ledger_id AND record_type = 'expense' AND id = expense_id)
    ORDER BY due_time LIMIT 1`);
  return upload;
}

/** Counts an attempt, and sets the time of the next. */
export function postponeUpload(
  transaction: Transaction,
  {ledgerId, id}: RecordKey,
  dueTime: number,
): Promise<void> {
  return transaction.executeStatement(sql`
    UPDATE uploads SET attempt_count = attempt_count + 1, due_time = ${dueTime}
    WHERE ledger_id = ${ledgerId} AND id = ${id}`);
}

export function postponeUploadsOverQuota(
  transaction: Transaction,
  ledgerId: string,
  dueTime: number,
  quotaBytes: number,
): Promise<void> {
  return transaction.executeStatement(
    sql`UPDATE uploads SET exceeded_quota_bytes = ${quotaBytes}, due_time = ${dueTime} WHERE ledger_id = ${ledgerId}`,
  );
}

export function makeUploadsDue(transaction: Transaction): Promise<void> {
  return transaction.executeStatement(
    sql`UPDATE uploads SET due_time = 0 WHERE due_time > 0`,
  );
}

export function deleteUploads(
  transaction: Transaction,
  keys: readonly RecordKey[],
): Promise<void> {
  return transaction.executeStatement(
    sql`DELETE FROM uploads WHERE (ledger_id, id) IN ${selectKeys(keys)}`,
  );
}
