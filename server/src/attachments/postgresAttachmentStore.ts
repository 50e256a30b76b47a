import {Injectable} from '@nestjs/common';
import type {RecordKey} from '@tallygoose/core';
import type {Queryable, Transaction} from '../database/database';
import type {AttachmentStore} from './attachmentStore';

/** Keeps files in the database, so that there is one backup and instances share no volume. */
@Injectable()
export class PostgresAttachmentStore implements AttachmentStore {
  async hasFile(queryable: Queryable, {ledgerId, id}: RecordKey) {
    const rows = await queryable.queryRows(
      'SELECT 1 FROM attachment_files WHERE ledger_id = $1 AND id = $2',
      [ledgerId, id],
    );
    return rows.length > 0;
  }

  async readFile(queryable: Queryable, {ledgerId, id}: RecordKey) {
    const [row] = await queryable.queryRows<{content: Buffer}>(
      'SELECT content FROM attachment_files WHERE ledger_id = $1 AND id = $2',
      [ledgerId, id],
    );
    return row?.content;
  }

  async writeFile(
    transaction: Transaction,
    {ledgerId, id}: RecordKey,
    content: Buffer,
  ) {
    await transaction.queryRows(
      `WITH new_file AS (INSERT INTO attachment_files (ledger_id, id, content) VALUES ($1, $2, $3))
       UPDATE ledgers SET attachment_bytes = attachment_bytes + $4 WHERE id = $1`,
      [ledgerId, id, content, content.length],
    );
  }

  async deleteFiles(
    transaction: Transaction,
    ledgerId: string,
    ids?: readonly string[],
  ) {
    await transaction.queryRows(
      `WITH deleted_files AS (
         DELETE FROM attachment_files WHERE ledger_id = $1 AND ($2::uuid[] IS NULL OR id = ANY ($2))
         RETURNING octet_length(content) AS byte_count
       )
       UPDATE ledgers SET attachment_bytes = attachment_bytes - (SELECT coalesce(sum(byte_count), 0) FROM deleted_files)
       WHERE id = $1`,
      [ledgerId, ids],
    );
  }

  async countStoredBytes(queryable: Queryable, ownerId: string) {
    const [row] = await queryable.queryRows<{byteCount: number | null}>(
      'SELECT sum(attachment_bytes)::bigint AS "byteCount" FROM ledgers WHERE owner_id = $1',
      [ownerId],
    );
    return row?.byteCount ?? 0;
  }
}
