import type {RecordKey} from '@tallygoose/core';
import sql, {empty} from 'sql-template-tag';
import type {DraftAttachment} from '../types/attachment';
import type {Draft} from '../types/draft';
import type {
  UnsentChange,
  UnsentChangeCursor,
  UnsentExpense,
} from '../types/sync';
import type {CommentDraft} from '../types/timeline';
import {filterByExpense} from '../utils/recordKeys';
import {draftTable} from './chatTables';
import {commentDraftTable} from './commentDraftTable';
import {hasRows, type Queryable, type Transaction} from './database';
import {defineTable, selectKeys, selectValues} from './table';

interface UnsentAttachment extends RecordKey {
  expenseId: string;
  attachment: DraftAttachment;
}

/** Deleting a row also deletes its attachments. */
export const unsentExpenseTable = defineTable<UnsentExpense>({
  name: 'unsent_expenses',
  fields: {
    ledgerName: 'plain',
    reason: 'plain',
    expense: 'json',
    comments: 'json',
    createdAt: 'plain',
  },
});

export const unsentAttachmentTable = defineTable<UnsentAttachment>({
  name: 'unsent_attachments',
  fields: {expenseId: 'plain', attachment: 'json'},
});

async function includeUnsentAttachments(
  queryable: Queryable,
  expenses: UnsentExpense[],
): Promise<UnsentChange[]> {
  const rows = await unsentAttachmentTable.selectRows(
    queryable,
    sql`WHERE (ledger_id, expense_id) IN ${selectKeys(expenses)} ORDER BY attachment ->> 'createdAt', id`,
  );
  return expenses.map(expense => ({
    ...expense,
    attachments: filterByExpense(rows, expense).map(row => row.attachment),
  }));
}

export async function findUnsentChanges(
  queryable: Queryable,
  keys: readonly RecordKey[],
): Promise<UnsentChange[]> {
  return includeUnsentAttachments(
    queryable,
    await unsentExpenseTable.findRows(queryable, keys),
  );
}

/** Returns the changes that precede `cursor`, newest first. */
export async function listUnsentChanges(
  queryable: Queryable,
  cursor: UnsentChangeCursor | null,
  limit: number,
): Promise<UnsentChange[]> {
  const expenses = await unsentExpenseTable.selectRows(
    queryable,
    sql`
      ${cursor ? sql`WHERE (created_at, id) < (${cursor.createdAt}, ${cursor.id})` : empty}
      ORDER BY created_at DESC, id DESC LIMIT ${limit}`,
  );
  return includeUnsentAttachments(queryable, expenses);
}

export function listUnsentChangeKeys(
  queryable: Queryable,
): Promise<RecordKey[]> {
  return queryable.queryRows(
    sql`SELECT ledger_id AS ledgerId, id FROM unsent_expenses ORDER BY created_at, id`,
  );
}

export function listLedgerDrafts(
  queryable: Queryable,
  ledgerId: string,
): Promise<Draft[]> {
  return draftTable.selectRows(queryable, sql`WHERE ledger_id = ${ledgerId}`);
}

export function listLedgerCommentDrafts(
  queryable: Queryable,
  ledgerId: string,
): Promise<(RecordKey & CommentDraft)[]> {
  return commentDraftTable.selectRows(
    queryable,
    sql`WHERE ledger_id = ${ledgerId}`,
  );
}

/** Removes attachments from changes whose reason is `restored`, and returns the ids of their expenses. */
export async function deleteRestoredAttachments(
  transaction: Transaction,
  ledgerId: string,
  attachmentIds: readonly string[],
): Promise<string[]> {
  const rows = await transaction.queryRows<{expenseId: string}>(sql`
    DELETE FROM unsent_attachments WHERE ledger_id = ${ledgerId} AND id IN ${selectValues(attachmentIds)}
      AND expense_id IN (SELECT id FROM unsent_expenses WHERE ledger_id = ${ledgerId} AND reason = 'restored')
    RETURNING expense_id AS expenseId`);
  return rows.map(row => row.expenseId);
}

export function hasRestoredChanges(
  queryable: Queryable,
  ledgerId: string,
): Promise<boolean> {
  return hasRows(
    queryable,
    sql`SELECT 1 FROM unsent_expenses WHERE ledger_id = ${ledgerId} AND reason = 'restored' LIMIT 1`,
  );
}
