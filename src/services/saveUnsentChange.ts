/**
 * Saves one unsent change. If the target ledger still has its expense, the change is applied to that, because a copy
 * would count twice. Anything else gets a new id, because the original may have a tombstone.
 */
import {
  createRecord,
  type Expense,
  LIMITS,
  mergeRecords,
  toInstant,
  updateRecord,
} from '@tallygoose/core';
import {v4 as createUuid} from 'uuid';
import type {Queryable} from '../database/database';
import {
  listExpenseChildren,
  saveLocalChanges,
} from '../database/recordRepository';
import {
  attachmentTable,
  commentTable,
  expenseTable,
} from '../database/recordTables';
import {
  unsentAttachmentTable,
  unsentExpenseTable,
} from '../database/unsentChangeRepository';
import type {UnsentChange} from '../types/sync';
import {copyFiles, type FileCopy} from './attachments/attachmentFiles';
import {saveUnsentDraft, saveUnsentText} from './saveUnsentDraft';
import type {ServiceContext} from './serviceContext';
import {assertPermission} from './validation';

const createBaseFields = (context: ServiceContext, ledgerId: string) => ({
  ledgerId,
  id: createUuid(),
  createdBy: context.userId,
  createdAt: toInstant(context.getTimestamp()),
});

/** Keeps the saved rate and CNY amount. */
async function prepareExpense(
  queryable: Queryable,
  context: ServiceContext,
  expense: Expense,
  ledgerId: string,
): Promise<Expense> {
  const timestamp = context.getTimestamp();
  const original = await expenseTable.findRow(queryable, {
    ledgerId,
    id: expense.id,
  });
  return original
    ? updateRecord(original, mergeRecords(original, expense), timestamp)
    : createRecord(
        'expense',
        {...expense, ...createBaseFields(context, ledgerId)},
        timestamp,
      );
}

/** Returns the records that fit within the attachment limit of `expense`. */
async function prepareAttachments(
  queryable: Queryable,
  {userId, getTimestamp}: ServiceContext,
  expense: Expense,
  copies: FileCopy[],
) {
  const originals = await listExpenseChildren(queryable, attachmentTable, [
    expense,
  ]);
  let remainingCount = LIMITS.attachmentsPerExpense - originals.length;
  return copies.flatMap(({source, key}) => {
    const original = originals.find(({id}) => id === source.id);
    if (original) {
      // The server returns a record with a later timestamp, and thereby reports whether its file has to be uploaded.
      const timestamp = Math.max(...Object.values(original.timestamps)) + 1;
      return {source, record: createRecord('attachment', original, timestamp)};
    }
    const fields = {
      ...source,
      ...key,
      expenseId: expense.id,
      createdBy: userId,
    };
    return remainingCount-- > 0
      ? {source, record: createRecord('attachment', fields, getTimestamp())}
      : [];
  });
}

async function prepareComments(
  queryable: Queryable,
  context: ServiceContext,
  expense: Expense,
  bodies: string[],
) {
  const originals = await listExpenseChildren(queryable, commentTable, [
    expense,
  ]);
  const postedBodies = originals
    .filter(({createdBy}) => createdBy === context.userId)
    .map(({body}) => body);
  return bodies
    .filter(body => !postedBodies.includes(body))
    .map(body =>
      createRecord(
        'comment',
        {
          ...createBaseFields(context, expense.ledgerId),
          expenseId: expense.id,
          parentId: null,
          body,
        },
        context.getTimestamp(),
      ),
    );
}

/** Returns false if receipts beyond the limit of one expense stay listed. */
export async function saveUnsentChange(
  context: ServiceContext,
  change: UnsentChange,
  ledgerId: string,
): Promise<boolean> {
  const {database, userId} = context;
  const copies = await copyFiles(context, change.attachments, ledgerId);
  return database.runTransaction(async transaction => {
    await assertPermission(transaction, {ledgerId, userId}, 'editExpenses');
    if (change.expense.type !== 'expense') {
      await (change.expense.type === 'draft'
        ? saveUnsentDraft(
            transaction,
            context,
            ledgerId,
            change.expense,
            copies,
          )
        : saveUnsentText(transaction, context, ledgerId, change.expense));
      await unsentExpenseTable.deleteRows(transaction, [change]);
      return true;
    }
    const expense = await prepareExpense(
      transaction,
      context,
      change.expense,
      ledgerId,
    );
    const attachments = await prepareAttachments(
      transaction,
      context,
      expense,
      copies,
    );
    await saveLocalChanges(transaction, [
      expense,
      ...attachments.map(({record}) => record),
      ...(await prepareComments(
        transaction,
        context,
        expense,
        change.comments,
      )),
    ]);
    const isComplete = attachments.length === copies.length;
    await (isComplete
      ? unsentExpenseTable.deleteRows(transaction, [change])
      : unsentAttachmentTable.deleteRows(
          transaction,
          attachments.map(({source}) => source),
        ));
    return isComplete;
  });
}
