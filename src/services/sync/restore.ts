/** Recovery after the server's database was restored from a backup. */
import {isTombstone, mergeRecords} from '@tallygoose/core';
import type {LedgerPage} from '@tallygoose/core/protocol';
import {resetCursor} from '../../database/cursorRepository';
import {
  enqueueChanges,
  enqueueLedgerRestore,
} from '../../database/outboxRepository';
import {findRecords} from '../../database/recordRepository';
import {listLedgerTombstones} from '../../database/tombstoneRepository';
import {
  deleteRestoredAttachments,
  findUnsentChanges,
  hasRestoredChanges,
  unsentExpenseTable,
} from '../../database/unsentChangeRepository';
import {enqueueRestoreUploads} from '../../database/uploadRepository';
import type {LedgerScope} from './preserveWork';

/**
 * Enqueues everything, whatever the user's role. The server accepts what it already has and what the role may push;
 * its rejections identify the rest, which the device would otherwise keep without the server having it.
 */
export async function startRestore({
  transaction,
  ledgerId,
}: LedgerScope): Promise<void> {
  await resetCursor(transaction, ledgerId);
  await enqueueLedgerRestore(transaction, ledgerId);
  await enqueueRestoreUploads(transaction, ledgerId);
  await enqueueChanges(transaction, await listLedgerTombstones(transaction));
}

/** Removes from Unsent changes what the backup lacked, once another member has restored or deleted it. */
export async function resolveRestoredChanges(
  {transaction, ledgerId}: LedgerScope,
  {records, uploadedAttachmentIds}: LedgerPage,
): Promise<void> {
  if (!(await hasRestoredChanges(transaction, ledgerId))) {
    return;
  }
  const deletedIds = records.filter(isTombstone).map(({id}) => id);
  const expenseIds = [
    ...(await deleteRestoredAttachments(transaction, ledgerId, [
      ...uploadedAttachmentIds,
      ...deletedIds,
    ])),
    ...records.filter(({type}) => type === 'expense').map(({id}) => id),
  ];
  const changes = await findUnsentChanges(
    transaction,
    expenseIds.map(id => ({ledgerId, id})),
  );
  const storedRecords = await findRecords(
    transaction,
    changes.map(({id}) => ({type: 'expense', ledgerId, id})),
  );
  const resolvedChanges = changes.filter(
    ({id, reason, expense, attachments}) => {
      const storedRecord = storedRecords.find(record => record.id === id);
      const isRestored =
        expense.type === 'expense' &&
        attachments.length === 0 &&
        mergeRecords(storedRecord, expense) === storedRecord;
      return reason === 'restored' && (isRestored || deletedIds.includes(id));
    },
  );
  await unsentExpenseTable.deleteRows(transaction, resolvedChanges);
}
