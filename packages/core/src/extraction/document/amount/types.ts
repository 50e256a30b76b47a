import type {LabelledAmount, Thousandths} from './labelledAmounts';

export interface SelectedAmount {
  value: Thousandths;
  /** The printed amount that gives `value` its currency term and sign. */
  source: LabelledAmount | null;
  isFlagged: boolean;
}

export interface AmountStatus {
  isRefund: boolean;
  /** The money may have moved the other way, or not at all. */
  isUncertain: boolean;
}
