/** Collects what a bill's own arithmetic says for and against each of its amounts. */
import type {DocumentRow} from '../documentText';
import {
  type Derivation,
  deriveAmounts,
  hasRole,
  isTender,
  isTotal,
  listSettledValues,
} from './arithmetic';
import {type BillSummary, summarizeBill} from './billSummary';
import type {LabelledAmount, Thousandths} from './labelledAmounts';

export interface Bill extends BillSummary {
  derivations: Map<LabelledAmount, Derivation>;
  /** What the tenders can have paid after change. */
  settledValues: Thousandths[];
  hasChange: boolean;
  /** In how many rows each value is printed, whole or as a net and a tax column. */
  rowCounts: Map<Thousandths, number>;
}

/** The total after a rounding or a discount can be missing or misread, and then shows only as tendered − change. */
function addImpliedTotal(
  summary: LabelledAmount[],
  settledValues: Thousandths[],
): LabelledAmount[] {
  // A rounding below the tender adjusts the coins of the change, not the bill.
  const billed = summary.slice(0, Math.max(0, summary.findIndex(isTender)));
  const adjustmentIndex = billed
    .map(amount => amount.value > 0n && hasRole(amount, 'rounding', 'discount'))
    .lastIndexOf(true);
  const adjustment = billed[adjustmentIndex];
  const total = billed.slice(0, adjustmentIndex).filter(isTotal).pop();
  if (!adjustment || !total || settledValues.includes(total.value)) {
    return summary;
  }
  const value = settledValues.find(
    settled =>
      settled === total.value - adjustment.value ||
      (adjustment.role === 'rounding' &&
        settled === total.value + adjustment.value),
  );
  return value ? [...summary, {...total, value}] : summary;
}

export function createBill(
  amounts: LabelledAmount[],
  rows: DocumentRow[],
): Bill {
  const billSummary = summarizeBill(amounts, rows);
  const settledValues = listSettledValues(billSummary.summary);
  const summary = addImpliedTotal(billSummary.summary, settledValues);
  const rowCounts = new Map<Thousandths, number>();
  for (const amount of amounts) {
    const columns = [amount.value, ...amount.furtherValues];
    const isTaxRow =
      columns.length > 1 && amount.rowIndex >= (summary[0]?.rowIndex ?? 0);
    const [net = 0n, tax = 0n] = isTaxRow ? columns.slice(-2) : [];
    for (const value of new Set([...columns, net + tax])) {
      rowCounts.set(value, (rowCounts.get(value) ?? 0) + 1);
    }
  }
  const {itemSum, isItemSumReliable, hasFractions} = billSummary;
  return {
    itemSum,
    isItemSumReliable,
    hasFractions,
    summary,
    settledValues,
    rowCounts,
    derivations: deriveAmounts(summary, itemSum),
    hasChange: summary.some(({role, value}) => role === 'change' && value > 0n),
  };
}

/** True when `value` is an earlier subtotal or total after adjustments. */
export function isDerived({derivations}: Bill, value: Thousandths): boolean {
  return [...derivations].some(
    ([amount, {baseValues}]) => amount.value === value && baseValues.length > 0,
  );
}

/** True when a later total or exact payment adjusts `value`, and nothing after that restates `value`. */
export function isSuperseded(
  {derivations, hasChange}: Bill,
  value: Thousandths,
): boolean {
  let isAdjusted = false;
  for (const [amount, {baseValues}] of derivations) {
    if (isTotal(amount) || (isTender(amount) && !hasChange)) {
      isAdjusted =
        amount.value !== value && (isAdjusted || baseValues.includes(value));
    }
  }
  return isAdjusted;
}

export function isRepeated({rowCounts}: Bill, value: Thousandths): boolean {
  return (rowCounts.get(value) ?? 0) > 1;
}
