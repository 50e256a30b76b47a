import type {RecordKey} from '@tallygoose/core';
import sql, {type Sql} from 'sql-template-tag';
import type {
  AttachmentSummary,
  DraftAttachment,
  WithAttachments,
} from '../types/attachment';
import {filterByExpense} from '../utils/recordKeys';
import {draftAttachmentTable} from './chatTables';
import type {Queryable} from './database';
import {attachmentTable} from './recordTables';
import {selectKeys} from './table';

const createAttachmentLoader =
  (tableName: Sql) =>
  async <Owner extends RecordKey>(
    queryable: Queryable,
    owners: readonly Owner[],
  ): Promise<WithAttachments<Owner>[]> => {
    const summaries = await queryable.queryRows<AttachmentSummary>(sql`
      SELECT ledger_id AS ledgerId, id, expense_id AS expenseId, kind, mime_type AS mimeType, page_count AS pageCount
      FROM ${tableName} WHERE (ledger_id, expense_id) IN ${selectKeys(owners)}
      ORDER BY created_at, id`);
    return owners.map(owner => ({
      ...owner,
      attachments: filterByExpense(summaries, owner),
    }));
  };

/** Adds `attachments` to each expense, with one query. */
export const includeAttachments = createAttachmentLoader(attachmentTable.name);

export const includeDraftAttachments = createAttachmentLoader(
  draftAttachmentTable.name,
);

/** Oldest first. */
export function listDraftAttachments(
  queryable: Queryable,
  {ledgerId, id}: RecordKey,
): Promise<DraftAttachment[]> {
  return draftAttachmentTable.selectRows(
    queryable,
    sql`WHERE ledger_id = ${ledgerId} AND expense_id = ${id} ORDER BY created_at, id`,
  );
}
