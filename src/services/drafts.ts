import {
  createRecord,
  type Expense,
  expenseSchema,
  getInitialStatus,
  type RecordKey,
} from '@tallygoose/core';
import {listDraftAttachments} from '../database/attachmentRepository';
import {draftTable} from '../database/chatTables';
import {recognitionJobTable} from '../database/recognitionJobRepository';
import {saveLocalChanges} from '../database/recordRepository';
import {deleteMessageWithoutDrafts} from '../database/threadRepository';
import type {ExpenseEdit, ExpenseFields} from '../types/draft';
import {createAttachmentRecord} from './attachments/attachments';
import {completeExpenseFields, validateTextFields} from './expenseFields';
import type {ServiceContext} from './serviceContext';
import {assertExists, assertPermission} from './validation';

/** Setting a flagged field clears its flag, even when the value stays the same. */
export function updateDraft(
  {database}: ServiceContext,
  {ledgerId, id, changes}: RecordKey & ExpenseEdit,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const draft = await draftTable.findRow(transaction, {ledgerId, id});
    assertExists(draft);
    const changedFields = Object.keys(changes) as (keyof ExpenseFields)[];
    const changedDraft = {...draft, ...changes};
    await draftTable.upsertRows(transaction, [
      {
        ...changedDraft,
        ...validateTextFields(changedDraft),
        flaggedFields: draft.flaggedFields.filter(field => !(field in changes)),
        editedFields: [...new Set([...draft.editedFields, ...changedFields])],
      },
    ]);
  });
}

/** Replaces the draft with an expense that has its id, attachments and position in the thread. A repeated call returns null. */
export function confirmDraft(
  context: ServiceContext,
  {ledgerId, id, changes, manualRate}: RecordKey & ExpenseEdit,
): Promise<Expense | null> {
  const {database, userId, getTimestamp} = context;
  return database.runTransaction(async transaction => {
    await assertPermission(transaction, {ledgerId, userId}, 'editExpenses');
    const draft = await draftTable.findRow(transaction, {ledgerId, id});
    if (!draft) {
      return null;
    }
    const fields = completeExpenseFields(context, {
      ...draft,
      ...changes,
      manualRate,
    });
    const expense = expenseSchema.parse(
      createRecord(
        'expense',
        {
          ...fields,
          ledgerId,
          id,
          status: getInitialStatus(fields.kind),
          createdBy: userId,
          createdAt: draft.createdAt,
        },
        getTimestamp(),
      ),
    );
    const attachments = await listDraftAttachments(transaction, draft);
    await saveLocalChanges(transaction, [
      expense,
      ...attachments.map(attachment =>
        createAttachmentRecord(context, attachment),
      ),
    ]);
    await draftTable.deleteRows(transaction, [draft]);
    return expense;
  });
}

/** The message is deleted with its last draft, so that a pasted bank notice can be removed from the device. */
export function discardDraft(
  {database}: ServiceContext,
  key: RecordKey,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const draft = await draftTable.findRow(transaction, key);
    await draftTable.deleteRows(transaction, [key]);
    if (draft?.sourceMessageId) {
      await deleteMessageWithoutDrafts(transaction, {
        ledgerId: draft.ledgerId,
        id: draft.sourceMessageId,
      });
    }
  });
}

/** Keeps the draft and its attachments, for the user to fill in. */
export function stopRecognition(
  {database}: ServiceContext,
  key: RecordKey,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const draft = await draftTable.findRow(transaction, key);
    if (draft?.recognitionStatus === 'pending') {
      await draftTable.upsertRows(transaction, [
        {...draft, recognitionStatus: null},
      ]);
      await recognitionJobTable.deleteRows(
        transaction,
        await listDraftAttachments(transaction, draft),
      );
    }
  });
}
