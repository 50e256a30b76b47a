import {
  isTombstone,
  type LiveRecord,
  RECORD_TYPES,
  type RecordKey,
  type RecordType,
  type SyncRecord,
} from '@tallygoose/core';
import sql, {raw} from 'sql-template-tag';
import {isLedgerTracked} from './cursorRepository';
import type {Queryable, Transaction} from './database';
import {enqueueChanges} from './outboxRepository';
import type {RecordReference} from './recordReferences';
import {
  attachmentTable,
  commentTable,
  likeTable,
  RECORD_TABLES,
} from './recordTables';
import {selectKeys, type Table} from './table';
import {findTombstones, insertTombstones} from './tombstoneRepository';
import {enqueueUploads} from './uploadRepository';

const LEDGER_TABLE_NAMES = [
  ...['outbox', 'ledger_cursors', 'tombstones', 'edited_expenses'].map(raw),
  ...Object.values(RECORD_TABLES).map(table => table.name),
];

const isLiveRecord = (record: SyncRecord): record is LiveRecord =>
  !isTombstone(record);

const filterByType = <Value extends RecordReference>(
  values: readonly Value[],
  type: RecordType,
) => values.filter(value => value.type === type);

/** Returns each table with its share of `values`, leaving out tables that have none. */
function groupByTable<Value extends RecordReference>(values: readonly Value[]) {
  return RECORD_TYPES.map(
    type => [RECORD_TABLES[type], filterByType(values, type)] as const,
  ).filter(([, group]) => group.length > 0);
}

/** Returns live records and tombstones, in no particular order. */
export async function findRecords(
  queryable: Queryable,
  references: readonly RecordReference[],
): Promise<SyncRecord[]> {
  const records: SyncRecord[] = await findTombstones(queryable, references);
  for (const [table, keys] of groupByTable(references)) {
    records.push(...(await table.findRows(queryable, keys)));
  }
  return records;
}

export function listExpenseChildren<Child>(
  queryable: Queryable,
  table: Table<Child>,
  expenseKeys: readonly RecordKey[],
): Promise<Child[]> {
  return table.selectRows(
    queryable,
    sql`WHERE (ledger_id, expense_id) IN ${selectKeys(expenseKeys)} ORDER BY created_at`,
  );
}

/** Leaves no tombstones, and keeps the records' children. */
export async function deleteRecordRows(
  transaction: Transaction,
  references: readonly RecordReference[],
): Promise<void> {
  for (const [table, keys] of groupByTable(references)) {
    await table.deleteRows(transaction, keys);
  }
}

/** Removes a ledger from this device, without a tombstone. */
export async function deleteLedgerRows(
  transaction: Transaction,
  ledgerId: string,
): Promise<void> {
  for (const tableName of LEDGER_TABLE_NAMES) {
    await transaction.executeStatement(
      sql`DELETE FROM ${tableName} WHERE ledger_id = ${ledgerId}`,
    );
  }
}

/** The children need no tombstones: their parent's covers them. */
async function deleteExpenseChildren(
  transaction: Transaction,
  expenseKeys: readonly RecordKey[],
) {
  for (const {name} of [attachmentTable, commentTable, likeTable]) {
    await transaction.executeStatement(
      sql`DELETE FROM ${name} WHERE (ledger_id, expense_id) IN ${selectKeys(expenseKeys)}`,
    );
  }
}

/** Returns the tombstones of expenses, whose children are still stored. */
async function writeRecords(
  transaction: Transaction,
  records: readonly SyncRecord[],
) {
  for (const [table, group] of groupByTable(records.filter(isLiveRecord))) {
    await table.upsertRows(transaction, group);
  }
  const tombstones = records.filter(isTombstone);
  if (tombstones.length > 0) {
    for (const {ledgerId} of filterByType(tombstones, 'ledger')) {
      await deleteLedgerRows(transaction, ledgerId);
    }
    await deleteRecordRows(transaction, tombstones);
    await insertTombstones(transaction, tombstones);
  }
  return filterByType(tombstones, 'expense');
}

/** Overwrites the stored versions with the server's `records`. The number of statements does not grow with theirs. */
export async function storeRecords(
  transaction: Transaction,
  records: readonly SyncRecord[],
): Promise<void> {
  const deletedExpenses = await writeRecords(transaction, records);
  if (deletedExpenses.length > 0) {
    await deleteExpenseChildren(transaction, deletedExpenses);
  }
}

/**
 * Stores the user's own changes together with their outbox entries and uploads. Every local write of a record goes
 * through here.
 */
export async function saveLocalChanges(
  transaction: Transaction,
  records: readonly SyncRecord[],
): Promise<void> {
  for (const expenseKey of await writeRecords(transaction, records)) {
    // The server can reject a deletion, so in a synced ledger the children stay, hidden, until it returns the tombstone.
    if (!(await isLedgerTracked(transaction, expenseKey.ledgerId))) {
      await deleteExpenseChildren(transaction, [expenseKey]);
    }
  }
  await enqueueChanges(transaction, records);

  const liveRecords = records.filter(isLiveRecord);
  const expenses = filterByType(liveRecords, 'expense');
  const attachments = filterByType(liveRecords, 'attachment');
  if (expenses.length > 0) {
    await transaction.executeStatement(
      sql`INSERT OR IGNORE INTO edited_expenses SELECT * FROM ${selectKeys(expenses)}`,
    );
  }
  if (attachments.length > 0) {
    await enqueueUploads(transaction, attachments);
  }
}
