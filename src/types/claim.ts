import type {
  Amount,
  Expense,
  Locale,
  RecordKey,
  ReimbursementStatus,
} from '@tallygoose/core';
import type {WithAttachments} from './attachment';
import type {ExpenseCursor, ExpenseFilter} from './expenseFilter';
import type {LedgerSummary} from './ledger';

/** A claim has one status, so that it cannot mix new expenses with those that were already claimed. */
export interface ClaimFilter extends Pick<
  ExpenseFilter,
  'ledgerIds' | 'dateRange' | 'tag' | 'authorId'
> {
  status: ReimbursementStatus;
}

/** What the user has chosen in the screen's controls. */
export interface ClaimView extends Omit<ClaimFilter, 'ledgerIds'> {
  /** Null selects every ledger that the user can edit. */
  ledgerId: string | null;
}

/** The checkboxes of a list that is never loaded whole. */
export interface CheckState {
  isCheckedByDefault: boolean;
  toggledKeys: RecordKey[];
}

/** The checked ones of the expenses that `filter` selects. */
export interface ClaimSelection extends CheckState {
  filter: ClaimFilter;
}

export interface ClaimControls {
  view: ClaimView;
  /** The ledgers that `view` selects. */
  ledgers: LedgerSummary[];
  canEdit: boolean;
  selection: ClaimSelection;
  changeView(changes: Partial<ClaimView>): void;
  setChecked(keys: readonly RecordKey[], isChecked: boolean): void;
  setAllChecked(isChecked: boolean): void;
}

export type ClaimExpense = WithAttachments<Expense>;

export interface ClaimCursor {
  hasReceipt: boolean;
  position: ExpenseCursor | null;
}

export interface ClaimSummary {
  count: number;
  /** The number of expenses that have a receipt or an invoice. */
  coveredCount: number;
  /** Counts `settledCnyAmount` where there is one, and otherwise `cnyAmount`. */
  claimedTotal: Amount;
}

/** The maximum length of each text of the claim form. */
export const CLAIM_TEXT_LIMITS = {claimant: 60, department: 60, purpose: 200};

export type ClaimTextField = keyof typeof CLAIM_TEXT_LIMITS;

export interface ClaimDetails extends Record<ClaimTextField, string> {
  /** The language of the package. Null follows the app's. */
  locale: Locale | null;
}
