import {
  canChangeKind,
  canChangeStatus,
  createTombstone,
  expenseSchema,
  getInitialStatus,
  type RecordKey,
  type ReimbursementStatus,
  updateRecord,
} from '@tallygoose/core';
import {saveLocalChanges} from '../database/recordRepository';
import {expenseTable} from '../database/recordTables';
import type {ExpenseEdit} from '../types/draft';
import {UserError} from '../utils/userError';
import {completeExpenseFields} from './expenseFields';
import type {ServiceContext} from './serviceContext';
import {assertExists, assertPermission} from './validation';

export function updateExpense(
  context: ServiceContext,
  {ledgerId, id, changes, manualRate}: RecordKey & ExpenseEdit,
): Promise<void> {
  const {database, userId, getTimestamp} = context;
  return database.runTransaction(async transaction => {
    await assertPermission(transaction, {ledgerId, userId}, 'editExpenses');
    const expense = await expenseTable.findRow(transaction, {ledgerId, id});
    assertExists(expense);
    const fields = completeExpenseFields(
      context,
      {...expense, ...changes, manualRate},
      expense,
    );
    const isSameKind = fields.kind === expense.kind;
    if (!isSameKind && !canChangeKind(expense.status)) {
      throw new UserError('expenseForm.kindLocked');
    }
    const status = isSameKind ? expense.status : getInitialStatus(fields.kind);
    const updatedExpense = updateRecord(
      expense,
      {...fields, status},
      getTimestamp(),
    );
    if (updatedExpense !== expense) {
      await saveLocalChanges(transaction, [
        expenseSchema.parse(updatedExpense),
      ]);
    }
  });
}

/** Changes the expenses whose status is one step from `status`, and returns their keys. */
export function changeExpenseStatus(
  {database, userId, getTimestamp}: ServiceContext,
  {keys, status}: {keys: RecordKey[]; status: ReimbursementStatus},
): Promise<RecordKey[]> {
  return database.runTransaction(async transaction => {
    for (const ledgerId of new Set(keys.map(key => key.ledgerId))) {
      await assertPermission(transaction, {ledgerId, userId}, 'editExpenses');
    }
    const timestamp = getTimestamp();
    const updatedExpenses = (await expenseTable.findRows(transaction, keys))
      .filter(
        expense => expense.status && canChangeStatus(expense.status, status),
      )
      .map(expense => updateRecord(expense, {status}, timestamp));
    await saveLocalChanges(transaction, updatedExpenses);
    return updatedExpenses.map(({ledgerId, id}) => ({ledgerId, id}));
  });
}

export function deleteExpense(
  {database, userId}: ServiceContext,
  {ledgerId, id}: RecordKey,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await assertPermission(transaction, {ledgerId, userId}, 'editExpenses');
    await saveLocalChanges(transaction, [
      createTombstone('expense', {ledgerId, id}),
    ]);
  });
}
