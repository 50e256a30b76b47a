import {getLocalDate, type LocalDate} from '@tallygoose/core';
import type {ExpenseFields} from '../types/draft';

/** The date in the time zone where the expense was entered. */
export function getExpenseDate({
  occurredAt,
  utcOffsetMinutes,
}: ExpenseFields): LocalDate {
  return getLocalDate(occurredAt, utcOffsetMinutes);
}
