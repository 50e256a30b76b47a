import type {Instant} from '@tallygoose/core';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from './database';
import {
  attachmentTable,
  commentTable,
  expenseTable,
  likeTable,
  RECORD_TABLES,
} from './recordTables';

interface ProfileRow {
  userId: string;
  serverOffsetMs: number;
  lastSyncedAt: Instant | null;
}

export async function findProfile(
  queryable: Queryable,
): Promise<ProfileRow | undefined> {
  const [row] = await queryable.queryRows<ProfileRow>(
    sql`SELECT user_id AS userId, server_offset_ms AS serverOffsetMs, last_synced_at AS lastSyncedAt FROM profile`,
  );
  return row;
}

export async function insertProfile(
  transaction: Transaction,
  userId: string,
): Promise<ProfileRow> {
  await transaction.executeStatement(
    sql`INSERT INTO profile (id, user_id) VALUES (1, ${userId})`,
  );
  return {userId, serverOffsetMs: 0, lastSyncedAt: null};
}

export function saveServerOffset(
  transaction: Transaction,
  serverOffsetMs: number,
): Promise<void> {
  return transaction.executeStatement(
    sql`UPDATE profile SET server_offset_ms = ${serverOffsetMs}`,
  );
}

export function saveLastSyncTime(
  transaction: Transaction,
  lastSyncedAt: Instant,
): Promise<void> {
  return transaction.executeStatement(
    sql`UPDATE profile SET last_synced_at = ${lastSyncedAt}`,
  );
}

export async function replaceUserId(
  transaction: Transaction,
  oldId: string,
  newId: string,
): Promise<void> {
  const statements = [
    sql`UPDATE profile SET user_id = ${newId}`,
    sql`UPDATE ledgers SET owner_id = ${newId} WHERE owner_id = ${oldId}`,
    sql`UPDATE participants SET id = ${newId} WHERE id = ${oldId}`,
    sql`UPDATE likes SET id = replace(id, ${oldId}, ${newId})`,
    sql`UPDATE outbox SET id = replace(id, ${oldId}, ${newId}) WHERE record_type IN ('participant', 'like')`,
    ...[expenseTable, attachmentTable, commentTable, likeTable].map(
      ({name}) =>
        sql`UPDATE ${name} SET created_by = ${newId} WHERE created_by = ${oldId}`,
    ),
  ];
  for (const statement of statements) {
    await transaction.executeStatement(statement);
  }
}

export async function capTimestamps(
  transaction: Transaction,
  maxTimestamp: number,
): Promise<void> {
  const limit = sql`CAST(${maxTimestamp} AS INTEGER)`;
  for (const {name} of Object.values(RECORD_TABLES)) {
    await transaction.executeStatement(sql`
      UPDATE ${name} SET timestamps = (SELECT json_group_object(key, MIN(value, ${limit})) FROM json_each(timestamps))
      WHERE EXISTS (SELECT 1 FROM json_each(timestamps) WHERE value > ${limit})`);
  }
}
