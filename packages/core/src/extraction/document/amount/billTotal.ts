/** Selects what was paid on a receipt or an invoice: the amount with the most evidence, flagged if any disagrees. */
import type {DocumentRow} from '../documentText';
import type {AmountRole} from '../vocabulary/amountLabels';
import {hasSeparator} from './amountTokens';
import {
  type Derivation,
  deriveAmounts,
  hasRole,
  isRoundedFrom,
  isTender,
  isTotal,
  listSettledValues,
} from './arithmetic';
import {type BillSummary, summarizeBill} from './billSummary';
import type {LabelledAmount, Thousandths} from './labelledAmounts';
import type {SelectedAmount} from './types';

interface Bill extends BillSummary {
  amounts: LabelledAmount[];
  derivations: Map<LabelledAmount, Derivation>;
  settledValues: Thousandths[];
  hasChange: boolean;
  /** In how many rows each value is printed. */
  rowCounts: Map<Thousandths, number>;
}

interface Candidate {
  /** Differs from the value of `source` when the bill implies it without printing it. */
  value: Thousandths;
  source: LabelledAmount;
  labelScore: number;
}

const LABEL_SCORES: Partial<Record<AmountRole, number>> = {
  grandTotal: 9,
  total: 8,
  paid: 4,
  amount: 3,
  subtotal: 2,
  card: 1,
  cash: 0,
};
const EVIDENCE_SCORES = {
  settledWithChange: 7,
  settled: 4,
  derived: 4,
  itemSum: 2,
  repeated: 2,
  superseded: -9,
};

function createBill(amounts: LabelledAmount[], rows: DocumentRow[]): Bill {
  const {summary, itemSum} = summarizeBill(amounts, rows);
  const rowCounts = new Map<Thousandths, number>();
  for (const amount of amounts) {
    for (const value of new Set([amount.value, ...amount.furtherValues])) {
      rowCounts.set(value, (rowCounts.get(value) ?? 0) + 1);
    }
  }
  return {
    amounts,
    summary,
    itemSum,
    rowCounts,
    derivations: deriveAmounts(summary, itemSum),
    settledValues: listSettledValues(summary),
    hasChange: summary.some(({role, value}) => role === 'change' && value > 0n),
  };
}

function listCandidates({
  summary,
  settledValues,
  hasChange,
}: Bill): Candidate[] {
  return summary.flatMap(source => {
    const labelScore = source.role && LABEL_SCORES[source.role];
    if (typeof labelScore !== 'number' || source.value === 0n) {
      return [];
    }
    return isTender(source) && hasChange
      ? settledValues.slice(0, 1).map(value => ({value, source, labelScore: 0}))
      : [{value: source.value, source, labelScore}];
  });
}

function isDerived({derivations}: Bill, value: Thousandths): boolean {
  return [...derivations].some(
    ([amount, {baseValues}]) => amount.value === value && baseValues.length > 0,
  );
}

/** True when a later total or exact payment adjusts `value`. */
function isSuperseded(
  {derivations, hasChange}: Bill,
  value: Thousandths,
): boolean {
  let result = false;
  for (const [amount, {baseValues}] of derivations) {
    if (isTotal(amount) || (isTender(amount) && !hasChange)) {
      result = amount.value !== value && (result || baseValues.includes(value));
    }
  }
  return result;
}

function scoreCandidate(bill: Bill, {value, labelScore}: Candidate): number {
  const isSettled = bill.settledValues.includes(value);
  return (
    labelScore +
    (isSettled
      ? EVIDENCE_SCORES[bill.hasChange ? 'settledWithChange' : 'settled']
      : 0) +
    (isDerived(bill, value) ? EVIDENCE_SCORES.derived : 0) +
    (value === bill.itemSum ? EVIDENCE_SCORES.itemSum : 0) +
    ((bill.rowCounts.get(value) ?? 0) > 1 ? EVIDENCE_SCORES.repeated : 0) +
    (isSuperseded(bill, value) ? EVIDENCE_SCORES.superseded : 0)
  );
}

function isDoubtful(bill: Bill, {value, source}: Candidate): boolean {
  const {summary, settledValues, hasChange} = bill;
  const isSettled = settledValues.some(settledValue =>
    isRoundedFrom(settledValue, value),
  );
  const isSum = isDerived(bill, value) || value === bill.itemSum;
  const hasRivalTotal = summary.some(
    amount =>
      isTotal(amount) &&
      amount.value > 0n &&
      hasSeparator(amount) === hasSeparator(source) &&
      amount.value !== value &&
      !isSuperseded(bill, amount.value),
  );
  if (!isTotal(source)) {
    const isOnlyLabel =
      hasRole(source, 'paid', 'amount', 'card') &&
      (isSettled || settledValues.length === 0);
    return (
      hasRivalTotal ||
      !(isOnlyLabel || (isSettled && (isSum || source.role === 'subtotal')))
    );
  }
  if (isSettled) {
    return false;
  }
  // Without a change row, cash above the total proves nothing.
  const isPaymentDifferent =
    settledValues.length > 0 &&
    (hasChange ||
      (!isSum &&
        summary.some(
          amount =>
            isTender(amount) &&
            amount.value > 0n &&
            (amount.role === 'card' || amount.value < value),
        )));
  return (
    isPaymentDifferent ||
    (!isSum &&
      (hasRivalTotal || bill.derivations.get(source)?.isContradicted === true))
  );
}

/** A ticket prints one price without a label. Among several, the largest is the likeliest total. */
function selectUnlabelledAmount(
  amounts: LabelledAmount[],
): SelectedAmount | null {
  const pricedAmounts = amounts.filter(({term}) => term !== null);
  const [largest, ...others] = (
    pricedAmounts.length > 0 ? pricedAmounts : amounts.filter(hasSeparator)
  ).sort((left, right) => Number(right.value - left.value));
  return largest
    ? {
        value: largest.value,
        source: largest,
        isFlagged:
          largest.term === null ||
          largest.role === 'tax' ||
          largest.role === 'change' ||
          others.some(({value}) => value !== largest.value),
      }
    : null;
}

export function selectBillTotal(
  amounts: LabelledAmount[],
  rows: DocumentRow[],
): SelectedAmount | null {
  const bill = createBill(amounts, rows);
  // Of equal scores, the last wins.
  const best = listCandidates(bill)
    .map(candidate => ({...candidate, score: scoreCandidate(bill, candidate)}))
    .sort((left, right) => left.score - right.score)
    .pop();
  return best
    ? {
        value: best.value,
        source: best.source,
        isFlagged: isDoubtful(bill, best),
      }
    : selectUnlabelledAmount(amounts);
}
