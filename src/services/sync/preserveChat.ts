import {sanitizeText, toInstant} from '@tallygoose/core';
import {v4 as createUuid} from 'uuid';
import {draftAttachmentTable, messageTable} from '../../database/chatTables';
import {recognitionJobTable} from '../../database/recognitionJobRepository';
import {listExpenseChildren} from '../../database/recordRepository';
import {findComposerText} from '../../database/threadRepository';
import {
  listLedgerDrafts,
  unsentAttachmentTable,
  unsentExpenseTable,
} from '../../database/unsentChangeRepository';
import type {UnsentExpense} from '../../types/sync';
import {filterByExpense} from '../../utils/recordKeys';
import type {LedgerScope} from './preserveWork';

/** Copies a ledger's drafts and the text of its composer into Unsent changes, in the order of the thread. */
export async function preserveChat(
  {transaction, ledgerId, getTimestamp}: LedgerScope,
  origin: Pick<UnsentExpense, 'ledgerName' | 'reason'>,
): Promise<void> {
  const drafts = await listLedgerDrafts(transaction, ledgerId);
  const messages = await messageTable.findRows(
    transaction,
    drafts.flatMap(({sourceMessageId: id}) => (id ? {ledgerId, id} : [])),
  );
  const attachments = await listExpenseChildren(
    transaction,
    draftAttachmentTable,
    drafts,
  );
  const jobs = await recognitionJobTable.findRows(transaction, attachments);
  const rows = drafts.map(
    (draft): Pick<UnsentExpense, 'id' | 'expense' | 'createdAt'> => ({
      id: draft.id,
      createdAt: draft.createdAt,
      expense: {
        ...draft,
        type: 'draft',
        sourceMessage: messages.find(({id}) => id === draft.sourceMessageId),
        recognitionJobs: filterByExpense(attachments, draft).flatMap(({id}) =>
          jobs.filter(job => job.id === id),
        ),
      },
    }),
  );
  const text = sanitizeText(await findComposerText(transaction, ledgerId));
  if (text) {
    const times = drafts.map(draft => Date.parse(draft.createdAt) + 1);
    rows.push({
      id: createUuid(),
      createdAt: toInstant(Math.max(getTimestamp(), ...times)),
      expense: {type: 'text', text},
    });
  }
  await unsentExpenseTable.upsertRows(
    transaction,
    rows.map(row => ({...row, ...origin, ledgerId, comments: []})),
  );
  await unsentAttachmentTable.upsertRows(
    transaction,
    attachments.map(attachment => ({...attachment, attachment})),
  );
}
