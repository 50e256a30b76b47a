import type {Amount, ExpenseKind, Participant, Role} from '@tallygoose/core';

/** A ledger as the current user sees it. */
export interface LedgerSummary {
  id: string;
  name: string;
  /** The current user. */
  userId: string;
  /** The current user's role. */
  role: Role;
  /** Includes former participants, whose names stay on their expenses. */
  participants: Participant[];
  memberCount: number;
  isShared: boolean;
}

/** Sums of saved `cnyAmount` values. */
export type KindTotals = Record<ExpenseKind, Amount>;

export interface MonthTotals {
  byLedgerId: Record<string, Amount>;
  /** Across the ledgers that the current user owns. */
  owned: KindTotals;
}
