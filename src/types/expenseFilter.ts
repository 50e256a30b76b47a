import type {
  Amount,
  Category,
  DateRange,
  ExpenseKind,
  Instant,
  LocalDate,
  RecordKey,
  ReimbursementStatus,
} from '@tallygoose/core';

/** Selects the expenses that meet every condition. An undefined field is no condition. */
export interface ExpenseFilter {
  ledgerIds: string[];
  tag?: string;
  kind?: ExpenseKind;
  status?: ReimbursementStatus;
  category?: Category;
  authorId?: string;
  dateRange?: DateRange;
  /** Whether a receipt or an invoice is attached. It cannot be combined with `searchText`. */
  hasReceipt?: boolean;
  /** As typed. */
  searchText?: string;
}

/** The position of an expense in the timeline's order. */
export interface ExpenseCursor extends RecordKey {
  localDate: LocalDate;
  occurredAt: Instant;
}

export interface ExpenseSummary {
  count: number;
  /** The sum of the saved `cnyAmount` values. */
  total: Amount;
}
