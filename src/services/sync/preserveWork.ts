/** Copies work into Unsent changes before a sync overwrites or deletes it, in the same transaction. */
import {
  isTombstone,
  mergeRecords,
  type SyncRecord,
  toInstant,
} from '@tallygoose/core';
import {listPendingWrites} from '../../database/backlogRepository';
import type {Transaction} from '../../database/database';
import {findLedger} from '../../database/ledgerRepository';
import {
  listExpenseChildren,
  storeRecords,
} from '../../database/recordRepository';
import {
  attachmentTable,
  commentTable,
  expenseTable,
} from '../../database/recordTables';
import {
  unsentAttachmentTable,
  unsentExpenseTable,
} from '../../database/unsentChangeRepository';
import type {UnsentReason} from '../../types/sync';
import type {Profile} from '../profile';

/** A transaction that applies the server's answer for one ledger. */
export interface LedgerScope extends Pick<Profile, 'userId' | 'getTimestamp'> {
  transaction: Transaction;
  ledgerId: string;
}

/** Each expense keeps its queued receipts, and all of the user's own receipts and comments, so a saved copy is complete. */
export async function preserveExpenses(
  {transaction, ledgerId, userId, getTimestamp}: LedgerScope,
  expenseIds: readonly string[],
  reason: UnsentReason,
): Promise<void> {
  if (expenseIds.length === 0) {
    return;
  }
  const toKey = (id: string) => ({ledgerId, id});
  const ledger = await findLedger(transaction, ledgerId);
  const expenses = await expenseTable.findRows(
    transaction,
    expenseIds.map(toKey),
  );
  const earlierRows = await unsentExpenseTable.findRows(transaction, expenses);
  const earlierRowsById = new Map(earlierRows.map(row => [row.id, row]));
  const comments = await listExpenseChildren(
    transaction,
    commentTable,
    expenses,
  );

  await unsentExpenseTable.upsertRows(
    transaction,
    expenses.map(expense => {
      const earlierRow = earlierRowsById.get(expense.id);
      const bodies = comments
        .filter(
          ({expenseId, createdBy}) =>
            expenseId === expense.id && createdBy === userId,
        )
        .map(({body}) => body);
      return {
        ...toKey(expense.id),
        ledgerName: ledger?.name ?? '',
        // `restored` resolves without the user, so it never replaces another reason.
        reason: reason === 'restored' ? (earlierRow?.reason ?? reason) : reason,
        expense:
          earlierRow?.expense.type === 'expense'
            ? mergeRecords(earlierRow.expense, expense)
            : expense,
        comments: [...new Set([...(earlierRow?.comments ?? []), ...bodies])],
        createdAt: toInstant(getTimestamp()),
      };
    }),
  );

  const writes = await listPendingWrites(transaction, ledgerId, expenseIds);
  const pendingIds = new Set(writes.map(({id}) => id));
  const attachments = await listExpenseChildren(
    transaction,
    attachmentTable,
    expenses,
  );
  // A `restored` change resolves when the server confirms its last receipt, so it takes only unconfirmed ones.
  await unsentAttachmentTable.upsertRows(
    transaction,
    attachments
      .filter(
        ({id, createdBy}) =>
          pendingIds.has(id) || (createdBy === userId && reason !== 'restored'),
      )
      .map(attachment => ({...attachment, attachment})),
  );
}

/** Preserves the expenses and receipts that the user changed without knowing that someone else had deleted them. */
export async function preserveDeletedWork(
  scope: LedgerScope,
  reason: 'ledger_deleted' | 'expense_deleted',
  expenseIds?: readonly string[],
): Promise<void> {
  const writes = await listPendingWrites(
    scope.transaction,
    scope.ledgerId,
    expenseIds,
  );
  const lostWrites = writes.filter(
    ({type, isRestore}) => type !== 'comment' && !isRestore,
  );
  await preserveExpenses(
    scope,
    lostWrites.map(write => write.expenseId),
    reason,
  );
}

/** Stores `records`, after preserving the queued work that their tombstones erase. */
export async function storeServerRecords(
  scope: LedgerScope,
  records: readonly SyncRecord[],
): Promise<void> {
  const deletedExpenseIds = records
    .filter(record => record.type === 'expense' && isTombstone(record))
    .map(({id}) => id);
  if (deletedExpenseIds.length > 0) {
    await preserveDeletedWork(scope, 'expense_deleted', deletedExpenseIds);
  }
  await storeRecords(scope.transaction, records);
}

/** Preserves all of the user's own work that the server may lack. */
export async function preserveRevokedWork(scope: LedgerScope): Promise<void> {
  const writes = await listPendingWrites(scope.transaction, scope.ledgerId);
  const lostWrites = writes.filter(write => write.isOwn);
  await preserveExpenses(
    scope,
    lostWrites.map(write => write.expenseId),
    'revoked',
  );
}
