import type {Instant, RecordKey} from '@tallygoose/core';
import sql, {empty} from 'sql-template-tag';
import type {Draft} from '../types/draft';
import type {Page} from '../types/page';
import type {DraftItem, ThreadCursor, ThreadItem} from '../types/thread';
import {
  includeAttachments,
  includeDraftAttachments,
} from './attachmentRepository';
import {draftTable, messageTable} from './chatTables';
import type {Queryable, Transaction} from './database';
import {expenseTable} from './recordTables';
import {selectKeys} from './table';

const PAGE_SIZE = 30;

const getSortKey = ({createdAt, id}: ThreadCursor) => createdAt + id;

async function toDraftItems(
  queryable: Queryable,
  drafts: Draft[],
): Promise<DraftItem[]> {
  if (drafts.length === 0) {
    return [];
  }
  const duplicates = await queryable.queryRows<{
    draftId: string;
    expenseId: string;
  }>(sql`
    SELECT drafts.id AS draftId, expenses.id AS expenseId
    FROM drafts CROSS JOIN expenses USING (ledger_id, local_date, amount, currency)
    WHERE (drafts.ledger_id, drafts.id) IN ${selectKeys(drafts)}`);
  return (await includeDraftAttachments(queryable, drafts)).map(draft => ({
    ...draft,
    type: 'draft',
    duplicateExpenseId:
      duplicates.find(({draftId}) => draftId === draft.id)?.expenseId ?? null,
  }));
}

/** Returns the messages, drafts and expenses that precede `cursor`, newest first. */
export async function readThreadPage(
  queryable: Queryable,
  ledgerId: string,
  cursor: ThreadCursor | null,
): Promise<Page<ThreadItem, ThreadCursor>> {
  const clauses = sql`
    WHERE ledger_id = ${ledgerId}
    ${cursor ? sql`AND (created_at, id) < (${cursor.createdAt}, ${cursor.id})` : empty}
    ORDER BY created_at DESC, id DESC LIMIT ${PAGE_SIZE}`;
  const [messages, drafts, expenses] = await Promise.all([
    messageTable.selectRows(queryable, clauses),
    draftTable.selectRows(queryable, clauses),
    expenseTable.selectRows(queryable, clauses),
  ]);
  const items: ThreadItem[] = [
    ...messages.map(message => ({...message, type: 'message' as const})),
    ...(await toDraftItems(queryable, drafts)),
    ...(await includeAttachments(queryable, expenses)),
  ].sort((left, right) => (getSortKey(left) < getSortKey(right) ? 1 : -1));
  const lastItem = items[PAGE_SIZE - 1];
  return {
    items: items.slice(0, PAGE_SIZE),
    nextCursor: lastItem
      ? {createdAt: lastItem.createdAt, id: lastItem.id}
      : null,
  };
}

/** Returns the creation time of the ledger's latest message or draft. */
export async function findLastMessageTime(
  queryable: Queryable,
  ledgerId: string,
): Promise<Instant | null> {
  const [row] = await queryable.queryRows<{createdAt: Instant | null}>(sql`
    SELECT MAX(created_at) AS createdAt FROM messages WHERE ledger_id = ${ledgerId}
    UNION ALL
    SELECT MAX(created_at) FROM drafts WHERE ledger_id = ${ledgerId}
    ORDER BY createdAt DESC`);
  return row?.createdAt ?? null;
}

export function deleteMessageWithoutDrafts(
  transaction: Transaction,
  {ledgerId, id}: RecordKey,
): Promise<void> {
  return transaction.executeStatement(sql`
    DELETE FROM messages WHERE ledger_id = ${ledgerId} AND id = ${id}
      AND NOT EXISTS (SELECT 1 FROM drafts WHERE ledger_id = ${ledgerId} AND source_message_id = ${id})`);
}

export async function findComposerText(
  queryable: Queryable,
  ledgerId: string,
): Promise<string> {
  const [row] = await queryable.queryRows<{text: string}>(
    sql`SELECT text FROM composer_texts WHERE ledger_id = ${ledgerId}`,
  );
  return row?.text ?? '';
}

export function saveComposerText(
  transaction: Transaction,
  {ledgerId, text}: {ledgerId: string; text: string},
): Promise<void> {
  // The composer saves when it unmounts, which also happens after its ledger was deleted.
  return transaction.executeStatement(sql`
    INSERT OR REPLACE INTO composer_texts (ledger_id, text)
    SELECT ledger_id, ${text} FROM ledgers WHERE ledger_id = ${ledgerId}`);
}
