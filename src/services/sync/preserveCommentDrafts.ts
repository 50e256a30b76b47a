import {sanitizeText, toInstant} from '@tallygoose/core';
import {v4 as createUuid} from 'uuid';
import {expenseTable} from '../../database/recordTables';
import {
  listLedgerCommentDrafts,
  unsentExpenseTable,
} from '../../database/unsentChangeRepository';
import type {UnsentExpense} from '../../types/sync';
import type {LedgerScope} from './preserveWork';

/** Copies a ledger's comments that were typed but not posted into Unsent changes. */
export async function preserveCommentDrafts(
  {transaction, ledgerId, getTimestamp}: LedgerScope,
  origin: Pick<UnsentExpense, 'ledgerName' | 'reason'>,
): Promise<void> {
  const drafts = await listLedgerCommentDrafts(transaction, ledgerId);
  const textsByExpenseId = new Map(
    drafts.map(({id, body}) => [id, sanitizeText(body)]),
  );
  const expenses = await expenseTable.findRows(transaction, drafts);
  await unsentExpenseTable.upsertRows(
    transaction,
    expenses.flatMap(({id, merchant, category}) => {
      const text = textsByExpenseId.get(id);
      if (!text) {
        return [];
      }
      return {
        ...origin,
        ledgerId,
        // The expense's own id may already list its unsent edit.
        id: createUuid(),
        expense: {type: 'text', text, commentedExpense: {merchant, category}},
        comments: [],
        createdAt: toInstant(getTimestamp()),
      };
    }),
  );
}
