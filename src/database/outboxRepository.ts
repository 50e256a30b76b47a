import {RECORD_TYPES} from '@tallygoose/core';
import sql, {raw, type Sql} from 'sql-template-tag';
import {type Queryable, querySingleRow, type Transaction} from './database';
import {type RecordReference, selectReferences} from './recordReferences';
import {RECORD_TABLES} from './recordTables';
import {selectValues} from './table';

export interface OutboxEntry extends RecordReference {
  revision: number;
  /** 1 if a reset enqueued the record, 0 if the user changed it. */
  isRestore: number;
}

const SELECT_ENTRIES = sql`
  SELECT revision, ledger_id AS ledgerId, record_type AS type, id, is_restore AS isRestore FROM outbox`;

/** Parents precede their children. */
const PRIORITY = raw(
  `CASE record_type ${RECORD_TYPES.map((type, index) => `WHEN '${type}' THEN ${index}`).join(' ')} END`,
);

const HAS_CURSOR = sql`ledger_id IN (SELECT ledger_id FROM ledger_cursors WHERE cursor IS NOT NULL)`;

export function enqueueChanges(
  transaction: Transaction,
  references: readonly RecordReference[],
): Promise<void> {
  return transaction.executeStatement(sql`
    INSERT OR REPLACE INTO outbox (ledger_id, record_type, id, priority)
    SELECT *, ${PRIORITY} FROM ${selectReferences(references)}`);
}

/** Enqueues all that the device holds of a ledger. Tombstones come first, because they free capacity under limits. */
export async function enqueueLedgerRestore(
  transaction: Transaction,
  ledgerId: string,
): Promise<void> {
  const sources: Sql[] = [
    sql`SELECT ledger_id, record_type, id FROM tombstones`,
    ...RECORD_TYPES.map(
      type =>
        sql`SELECT ledger_id, ${type} AS record_type, id FROM ${RECORD_TABLES[type].name}`,
    ),
  ];
  for (const source of sources) {
    await transaction.executeStatement(sql`
      INSERT OR IGNORE INTO outbox (ledger_id, record_type, id, priority, is_restore)
      SELECT *, ${PRIORITY}, 1 FROM (${source}) WHERE ledger_id = ${ledgerId}`);
  }
}

/** Returns the entries of ledger records and ledger tombstones. */
export function listLedgerEntries(
  queryable: Queryable,
  limit: number,
): Promise<OutboxEntry[]> {
  // The recursion seeks from one ledger to the next, instead of reading every entry.
  return queryable.queryRows(sql`
    WITH RECURSIVE queued_ledgers (id) AS (
      SELECT ''
      UNION ALL
      SELECT (SELECT MIN(ledger_id) FROM outbox WHERE ledger_id > queued_ledgers.id)
      FROM queued_ledgers WHERE id IS NOT NULL
    )
    ${SELECT_ENTRIES} WHERE ledger_id IN queued_ledgers AND priority = 0 LIMIT ${limit}`);
}

/** Returns the other entries of the ledgers that have a cursor, in the order of pushing. */
export function listContentEntries(
  queryable: Queryable,
  limit: number,
): Promise<OutboxEntry[]> {
  return queryable.queryRows(sql`
    ${SELECT_ENTRIES} WHERE ${HAS_CURSOR} AND priority > 0 ORDER BY ledger_id, priority, revision LIMIT ${limit}`);
}

/** Counts the entries of the ledgers that have a cursor. */
export async function countPushableEntries(
  queryable: Queryable,
): Promise<number> {
  const {entryCount} = await querySingleRow<{entryCount: number}>(
    queryable,
    sql`SELECT COUNT(*) AS entryCount FROM outbox WHERE ${HAS_CURSOR}`,
  );
  return entryCount;
}

export function findEntries(
  queryable: Queryable,
  references: readonly RecordReference[],
): Promise<OutboxEntry[]> {
  return queryable.queryRows(
    sql`${SELECT_ENTRIES} WHERE (ledger_id, record_type, id) IN ${selectReferences(references)}`,
  );
}

/** Returns 0 for an empty outbox. Revisions are never reused. */
export async function findLatestRevision(
  queryable: Queryable,
): Promise<number> {
  const {revision} = await querySingleRow<{revision: number | null}>(
    queryable,
    sql`SELECT MAX(revision) AS revision FROM outbox`,
  );
  return revision ?? 0;
}

/** A record that was written again since has a newer revision, and stays queued. */
export function deleteEntries(
  transaction: Transaction,
  entries: readonly OutboxEntry[],
): Promise<void> {
  const revisions = entries.map(entry => entry.revision);
  return transaction.executeStatement(
    sql`DELETE FROM outbox WHERE revision IN ${selectValues(revisions)}`,
  );
}
