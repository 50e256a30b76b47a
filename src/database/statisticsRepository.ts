import {
  type Amount,
  type Category,
  type ExpenseKind,
  fromMinorUnits,
} from '@tallygoose/core';
import sql from 'sql-template-tag';
import type {ExpenseFilter} from '../types/expenseFilter';
import type {Queryable} from './database';
import {createFilterClauses} from './expenseRepository';

const GROUP_KEYS = {
  hour: sql`strftime('%H:00', occurred_at, utc_offset_minutes || ' minutes')`,
  day: sql`local_date`,
  month: sql`substr(local_date, 1, 8) || '01'`,
  category: sql`category`,
};

export interface GroupTotal<Key extends string = string> {
  key: Key;
  kind: ExpenseKind;
  total: Amount;
}

/** Returns a row for each combination of group and kind that has expenses. */
export async function listGroupTotals<Grouping extends keyof typeof GROUP_KEYS>(
  queryable: Queryable,
  filter: Omit<ExpenseFilter, 'searchText'>,
  grouping: Grouping,
) {
  const rows = await queryable.queryRows<
    GroupTotal<Grouping extends 'category' ? Category : string>
  >(sql`
    SELECT ${GROUP_KEYS[grouping]} AS key, kind, CAST(SUM(cny_amount) AS TEXT) AS total
    ${createFilterClauses(filter)} GROUP BY 1, 2`);
  return rows.map(row => ({...row, total: fromMinorUnits(row.total)}));
}
