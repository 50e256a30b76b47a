import type {RecordKey} from '@tallygoose/core';
import {createContext} from 'react';
import type {DetailFocus} from '../types/routes';
import {createRequiredContext} from '../utils/createRequiredContext';

/** Opens Expense detail: as a screen on a phone, and beside the list on a tablet. */
export const [OpenExpenseContext, useOpenExpense] =
  createRequiredContext<(key: RecordKey, focus?: DetailFocus) => void>(
    'OpenExpenseContext',
  );

/** The id of the expense that is open beside the list. */
export const PaneExpenseIdContext = createContext<string | undefined>(
  undefined,
);
