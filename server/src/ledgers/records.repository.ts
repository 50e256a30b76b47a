import {Injectable} from '@nestjs/common';
import {
  type Attachment,
  isTombstone,
  type Participant,
  type RecordKey,
  type RecordOfType,
  type RecordType,
  type SyncRecord,
} from '@tallygoose/core';
import type {RecordReference} from '@tallygoose/core/protocol';
import type {Queryable, Transaction} from '../database/database';
import {CHANGE_CHANNEL} from './changeChannel';

export interface PageQuery {
  ledgerId: string;
  /** Exclusive. */
  startVersion: number;
  /** Inclusive. */
  endVersion: number;
  maxRecordCount: number;
  /** The page ends with the record that reaches this size. */
  maxByteCount: number;
}

interface RecordPage {
  /** A JSON array. */
  recordsJson: string;
  uploadedAttachmentIds: string[];
  /** Null for an empty page. */
  lastVersion: number | null;
  recordCount: number;
  byteCount: number;
}

export const EMPTY_PAGE: RecordPage = {
  recordsJson: '[]',
  uploadedAttachmentIds: [],
  lastVersion: null,
  recordCount: 0,
  byteCount: 0,
};

async function queryBodies<Body extends SyncRecord>(
  queryable: Queryable,
  sql: string,
  values: unknown[],
): Promise<Body[]> {
  const rows = await queryable.queryRows<{body: Body}>(sql, values);
  return rows.map(({body}) => body);
}

@Injectable()
export class RecordsRepository {
  /** `LIMIT 1` pins the plan to one index lookup per reference. */
  findRecords(
    queryable: Queryable,
    ledgerId: string,
    references: readonly RecordReference[],
  ): Promise<SyncRecord[]> {
    return queryBodies(
      queryable,
      `SELECT body FROM unnest($2::text[], $3::text[]) AS reference (type, id), LATERAL (
         SELECT body FROM records WHERE (id, type, ledger_id) = (reference.id, reference.type, $1) LIMIT 1
       ) AS record`,
      [
        ledgerId,
        references.map(({type}) => type),
        references.map(({id}) => id),
      ],
    );
  }

  async findLiveRecord<Type extends RecordType>(
    queryable: Queryable,
    type: Type,
    {ledgerId, id}: RecordKey,
  ): Promise<RecordOfType<Type> | undefined> {
    const records = await this.findRecords(queryable, ledgerId, [{type, id}]);
    return records.find(
      (record): record is RecordOfType<Type> => !isTombstone(record),
    );
  }

  /** Includes former participants. */
  listParticipants(
    queryable: Queryable,
    ledgerId: string,
  ): Promise<Participant[]> {
    return queryBodies(
      queryable,
      `SELECT body FROM records WHERE type = 'participant' AND ledger_id = $1
       AND id = ANY (ARRAY(SELECT user_id::text FROM memberships WHERE ledger_id = $1))`,
      [ledgerId],
    );
  }

  /** Returns the attachments of `expenseIds` with an empty `ocrText`, which would be most of their size. */
  listAttachmentsWithoutText(
    queryable: Queryable,
    ledgerId: string,
    expenseIds: readonly string[],
  ): Promise<Attachment[]> {
    return queryBodies(
      queryable,
      `SELECT body || '{"ocrText": ""}' AS body FROM records
       WHERE expense_id = ANY ($2) AND ledger_id = $1 AND type = 'attachment'`,
      [ledgerId, expenseIds],
    );
  }

  /**
   * The uploads are read in the records' snapshot, so the page reports none that is later than `endVersion`. The
   * limit is a subquery because the planner would otherwise sort the whole of a ledger that it estimates below the limit.
   */
  async readPage(queryable: Queryable, query: PageQuery): Promise<RecordPage> {
    const [page = EMPTY_PAGE] = await queryable.queryRows<RecordPage>(
      `SELECT json_agg(body) AS "recordsJson", max(version) AS "lastVersion",
         count(*) AS "recordCount", max(byte_count) AS "byteCount",
         array_remove(array_agg(CASE WHEN type = 'attachment' THEN
           (SELECT id FROM attachment_files WHERE ledger_id = $1 AND id = page.id::uuid)
         END), NULL) AS "uploadedAttachmentIds"
       FROM (
         SELECT version, type, id, body, body_bytes,
           sum(body_bytes) OVER (ORDER BY version ROWS UNBOUNDED PRECEDING) AS byte_count
         FROM records WHERE ledger_id = $1 AND version > 0 AND version > $2 AND version <= $3
         ORDER BY version LIMIT (SELECT $4::integer)
       ) AS page WHERE byte_count - body_bytes < $5 HAVING count(*) > 0`,
      [
        query.ledgerId,
        query.startVersion,
        query.endVersion,
        query.maxRecordCount,
        query.maxByteCount,
      ],
    );
    return page;
  }

  /**
   * Stores `records` as one commit, numbered from the ledger's version counter, and notifies the listeners. Their bytes
   * count against the quota of `senderId`.
   */
  async upsertRecords(
    transaction: Transaction,
    ledgerId: string,
    records: readonly SyncRecord[],
    senderId?: string,
  ): Promise<void> {
    const recordsJson = JSON.stringify(records);
    await transaction.queryRows(
      `WITH head AS (
         UPDATE ledgers SET version = version + $3, nonce = gen_random_uuid() WHERE id = $1
         RETURNING version, nonce, pg_notify($4, id::text)
       ), new_commit AS (
         INSERT INTO commits (ledger_id, nonce, version) SELECT $1, nonce, version FROM head
       ), usage AS (
         UPDATE memberships SET pushed_bytes = pushed_bytes + $6 WHERE ledger_id = $1 AND user_id = $5
       )
       INSERT INTO records (ledger_id, version, type, id, expense_id, body_bytes, body)
       SELECT $1, version - $3 + ordinal, body->>'type', body->>'id', (body->>'expenseId')::uuid, pg_column_size(body), body
       FROM head, jsonb_array_elements($2) WITH ORDINALITY AS change (body, ordinal)
       ON CONFLICT (id, type, ledger_id) DO UPDATE SET (version, expense_id, body_bytes, body) =
         (excluded.version, excluded.expense_id, excluded.body_bytes, excluded.body)`,
      [
        ledgerId,
        recordsJson,
        records.length,
        CHANGE_CHANNEL,
        senderId,
        Buffer.byteLength(recordsJson),
      ],
    );
  }

  /** Deletes the attachments, comments and likes of `expenseIds`, and returns the attachments' references. */
  deleteChildren(
    transaction: Transaction,
    ledgerId: string,
    expenseIds: readonly string[],
  ): Promise<RecordReference[]> {
    return transaction.queryRows(
      `WITH children AS (DELETE FROM records WHERE expense_id = ANY ($2) AND ledger_id = $1 RETURNING type, id)
       SELECT type, id FROM children WHERE type = 'attachment'`,
      [ledgerId, expenseIds],
    );
  }
}
