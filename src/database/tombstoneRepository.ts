import {createTombstone, type Tombstone} from '@tallygoose/core';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable, Transaction} from './database';
import {type RecordReference, selectReferences} from './recordReferences';

async function selectTombstones(queryable: Queryable, condition: Sql) {
  const rows = await queryable.queryRows<Omit<Tombstone, 'deleted'>>(
    sql`SELECT ledger_id AS ledgerId, record_type AS type, id FROM tombstones WHERE ${condition}`,
  );
  return rows.map(row => createTombstone(row.type, row));
}

const matchReferences = (references: readonly RecordReference[]) =>
  sql`(ledger_id, record_type, id) IN ${selectReferences(references)}`;

export function findTombstones(
  queryable: Queryable,
  references: readonly RecordReference[],
): Promise<Tombstone[]> {
  return selectTombstones(queryable, matchReferences(references));
}

export function listLedgerTombstones(
  queryable: Queryable,
): Promise<Tombstone[]> {
  return selectTombstones(queryable, sql`record_type = 'ledger'`);
}

export function insertTombstones(
  transaction: Transaction,
  tombstones: readonly Tombstone[],
): Promise<void> {
  return transaction.executeStatement(
    sql`INSERT OR IGNORE INTO tombstones (ledger_id, record_type, id) SELECT * FROM ${selectReferences(tombstones)}`,
  );
}

export function deleteTombstones(
  transaction: Transaction,
  references: readonly RecordReference[],
): Promise<void> {
  return transaction.executeStatement(
    sql`DELETE FROM tombstones WHERE ${matchReferences(references)}`,
  );
}

/** Only for a profile that has never synced: no other copy of its deleted records exists. */
export async function discardAllTombstones(
  transaction: Transaction,
): Promise<void> {
  await transaction.executeStatement(
    sql`DELETE FROM outbox WHERE (ledger_id, record_type, id) IN tombstones`,
  );
  await transaction.executeStatement(sql`DELETE FROM tombstones`);
}
