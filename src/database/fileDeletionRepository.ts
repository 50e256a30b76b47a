import type {RecordKey} from '@tallygoose/core';
import sql, {raw} from 'sql-template-tag';
import type {Queryable, Transaction} from './database';
import {FILE_OWNER_TABLE_NAMES} from './schema/chat';
import {selectKeys} from './table';

const IS_REFERENCED = raw(
  FILE_OWNER_TABLE_NAMES.map(
    tableName =>
      `EXISTS (SELECT 1 FROM ${tableName} WHERE ledger_id = file_deletions.ledger_id AND id = file_deletions.id)`,
  ).join(' OR '),
);

export function enqueueFileDeletion(
  transaction: Transaction,
  {ledgerId, id}: RecordKey,
): Promise<void> {
  return transaction.executeStatement(
    sql`INSERT OR IGNORE INTO file_deletions VALUES (${ledgerId}, ${id})`,
  );
}

export function listFileDeletions(
  queryable: Queryable,
): Promise<(RecordKey & {isReferenced: 0 | 1})[]> {
  return queryable.queryRows(
    sql`SELECT ledger_id AS ledgerId, id, ${IS_REFERENCED} AS isReferenced FROM file_deletions`,
  );
}

export function dequeueFileDeletions(
  transaction: Transaction,
  deletedKeys: readonly RecordKey[],
): Promise<void> {
  // A referenced attachment is enqueued again when the referring row is deleted.
  return transaction.executeStatement(
    sql`DELETE FROM file_deletions WHERE (ledger_id, id) IN ${selectKeys(deletedKeys)} OR ${IS_REFERENCED}`,
  );
}
