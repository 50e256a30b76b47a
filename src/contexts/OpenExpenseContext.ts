import type {RecordKey} from '@tallygoose/core';
import {createRequiredContext} from '../utils/createRequiredContext';

/** Opens Expense detail: as a screen on a phone, and beside the list on a tablet. */
export const [OpenExpenseContext, useOpenExpense] =
  createRequiredContext<(key: RecordKey) => void>('OpenExpenseContext');
