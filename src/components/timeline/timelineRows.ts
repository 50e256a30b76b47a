import {type Amount, type LocalDate, sumAmounts} from '@tallygoose/core';
import type {ExpenseEntry, TimelinePage} from '../../types/timeline';
import {getExpenseDate} from '../../utils/getExpenseDate';
import {formatRecordKey} from '../../utils/recordKeys';

export interface DayRow {
  type: 'day';
  date: LocalDate;
  total: Amount;
}

export type TimelineRow = DayRow | ExpenseEntry;

export function getRowKey(row: TimelineRow): string {
  return row.type === 'day' ? row.date : formatRecordKey(row);
}

/** Puts a row with the day's total before each day's expenses. */
export function createTimelineRows(
  pages: readonly TimelinePage[],
): TimelineRow[] {
  const rows: TimelineRow[] = [];
  let dayRow: DayRow | undefined;
  for (const entry of pages.flatMap(page => page.items)) {
    const date = getExpenseDate(entry);
    if (dayRow?.date !== date) {
      dayRow = {type: 'day', date, total: '0.00'};
      rows.push(dayRow);
    }
    dayRow.total = sumAmounts([dayRow.total, entry.cnyAmount]);
    rows.push(entry);
  }
  if (dayRow) {
    dayRow.total = pages.at(-1)?.lastDayTotal ?? dayRow.total;
  }
  return rows;
}
