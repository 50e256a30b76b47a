import {
  type Amount,
  BASE_CURRENCY,
  canChangeKind,
  canChangeStatus,
  createTombstone,
  type Expense,
  expenseSchema,
  getAbsoluteAmount,
  getInitialStatus,
  isNegativeAmount,
  negateAmount,
  type RecordKey,
  type ReimbursementStatus,
  updateRecord,
} from '@tallygoose/core';
import {saveLocalChanges} from '../database/recordRepository';
import {expenseTable} from '../database/recordTables';
import type {ExpenseEdit} from '../types/draft';
import {getRecordKey} from '../utils/recordKeys';
import {UserError} from '../utils/userError';
import {completeExpenseFields} from './expenseFields';
import type {ServiceContext} from './serviceContext';
import {assertExists, assertPermission} from './validation';

/** Applies `getChanges` to the stored expense. Nothing is written when the values are the same. */
function saveExpenseChanges(
  {database, userId, getTimestamp}: ServiceContext,
  {ledgerId, id}: RecordKey,
  getChanges: (expense: Expense) => Partial<Expense>,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await assertPermission(transaction, {ledgerId, userId}, 'editExpenses');
    const expense = await expenseTable.findRow(transaction, {ledgerId, id});
    assertExists(expense);
    const updatedExpense = updateRecord(
      expense,
      getChanges(expense),
      getTimestamp(),
    );
    if (updatedExpense !== expense) {
      await saveLocalChanges(transaction, [
        expenseSchema.parse(updatedExpense),
      ]);
    }
  });
}

export function updateExpense(
  context: ServiceContext,
  {changes, manualRate, ...key}: RecordKey & ExpenseEdit,
): Promise<void> {
  return saveExpenseChanges(context, key, expense => {
    const fields = completeExpenseFields(
      context,
      {...expense, ...changes, manualRate},
      expense,
    );
    if (fields.kind === expense.kind) {
      return fields;
    }
    if (!canChangeKind(expense.status)) {
      throw new UserError('expenseForm.kindLocked');
    }
    return {...fields, status: getInitialStatus(fields.kind)};
  });
}

/** `amount` takes the sign of the expense, so that a refund is never claimed as a charge. Null removes it. */
export function setSettledAmount(
  context: ServiceContext,
  {amount, ...key}: RecordKey & {amount: Amount | null},
): Promise<void> {
  return saveExpenseChanges(context, key, expense => {
    if (amount === null) {
      return {settledCnyAmount: null};
    }
    if (expense.kind !== 'business' || expense.currency === BASE_CURRENCY) {
      throw new UserError('expenseDetail.settled.notApplicable');
    }
    const magnitude = getAbsoluteAmount(amount);
    return {
      settledCnyAmount: isNegativeAmount(expense.amount)
        ? negateAmount(magnitude)
        : magnitude,
    };
  });
}

interface StatusChange {
  keys: RecordKey[];
  status: ReimbursementStatus;
  /** Skips an expense that has another status by now, which could otherwise move in the opposite direction. */
  expectedStatus?: ReimbursementStatus;
}

/** Changes the expenses whose status is one step from `status`, and returns their keys. */
export function changeExpenseStatus(
  {database, userId, getTimestamp}: ServiceContext,
  {keys, status, expectedStatus}: StatusChange,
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
      .filter(expense => !expectedStatus || expense.status === expectedStatus)
      .map(expense => updateRecord(expense, {status}, timestamp));
    await saveLocalChanges(transaction, updatedExpenses);
    return updatedExpenses.map(getRecordKey);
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
