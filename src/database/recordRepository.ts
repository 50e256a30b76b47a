import {
  isTombstone,
  type LiveRecord,
  RECORD_TYPES,
  type SyncRecord,
  type Tombstone,
} from '@tallygoose/core';
import sql, {raw} from 'sql-template-tag';
import type {Transaction} from './database';
import {enqueueChanges} from './outboxRepository';
import {
  attachmentTable,
  commentTable,
  likeTable,
  RECORD_TABLES,
} from './recordTables';

const LEDGER_TABLE_NAMES = [
  ...Object.values(RECORD_TABLES).map(table => table.name),
  raw('tombstones'),
  raw('outbox'),
];

async function deleteLedgerRows(transaction: Transaction, ledgerId: string) {
  for (const tableName of LEDGER_TABLE_NAMES) {
    await transaction.executeStatement(
      sql`DELETE FROM ${tableName} WHERE ledger_id = ${ledgerId}`,
    );
  }
}

/** Erases the record and its children. The children need no tombstones: their parent's covers them. */
async function storeTombstone(transaction: Transaction, tombstone: Tombstone) {
  const {type, ledgerId, id} = tombstone;
  if (type === 'ledger') {
    await deleteLedgerRows(transaction, ledgerId);
  } else {
    await RECORD_TABLES[type].deleteRows(transaction, [tombstone]);
  }
  if (type === 'expense') {
    for (const {name} of [attachmentTable, commentTable, likeTable]) {
      await transaction.executeStatement(
        sql`DELETE FROM ${name} WHERE ledger_id = ${ledgerId} AND expense_id = ${id}`,
      );
    }
  }
  await transaction.executeStatement(
    sql`INSERT OR IGNORE INTO tombstones (ledger_id, record_type, id) VALUES (${ledgerId}, ${type}, ${id})`,
  );
}

/** Overwrites the stored versions of `records`, with one statement per type of live record. */
export async function storeRecords(
  transaction: Transaction,
  records: readonly SyncRecord[],
): Promise<void> {
  for (const type of RECORD_TYPES) {
    const liveRecords = records.filter(
      (record): record is LiveRecord =>
        record.type === type && !isTombstone(record),
    );
    if (liveRecords.length > 0) {
      await RECORD_TABLES[type].upsertRows(transaction, liveRecords);
    }
  }
  for (const tombstone of records.filter(isTombstone)) {
    await storeTombstone(transaction, tombstone);
  }
}

/** Stores the user's own changes together with their outbox entries. Every local write of a record goes through here. */
export async function saveLocalChanges(
  transaction: Transaction,
  records: readonly SyncRecord[],
): Promise<void> {
  await storeRecords(transaction, records);
  await enqueueChanges(transaction, records);
}
