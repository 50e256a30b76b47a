import {hasPermission} from '@tallygoose/core';
import type {LedgerSummary} from '../types/ledger';

export function canEditExpenses({role}: LedgerSummary): boolean {
  return hasPermission(role, 'editExpenses');
}
