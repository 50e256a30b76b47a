import {type Amount, type ExpenseKind, sumAmounts} from '@tallygoose/core';
import type {KindTotals} from '../types/ledger';

export function sumTotals(rows: readonly {total: Amount}[]): Amount {
  return sumAmounts(rows.map(row => row.total));
}

export function sumTotalsByKind(
  rows: readonly {kind: ExpenseKind; total: Amount}[],
): KindTotals {
  return {
    personal: sumTotals(rows.filter(({kind}) => kind === 'personal')),
    business: sumTotals(rows.filter(({kind}) => kind === 'business')),
  };
}
