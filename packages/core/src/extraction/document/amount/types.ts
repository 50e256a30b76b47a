import type {LabelledAmount, Thousandths} from './labelledAmounts';

export interface SelectedAmount {
  value: Thousandths;
  /** The printed amount that gives `value` its currency term and sign. */
  source: LabelledAmount | null;
  isFlagged: boolean;
}
