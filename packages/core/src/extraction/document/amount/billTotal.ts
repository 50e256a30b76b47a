/** Selects what was paid on a receipt or an invoice: the amount with the most evidence, flagged if any disagrees. */
import type {DocumentRow} from '../documentText';
import type {AmountRole} from '../vocabulary/amountLabels';
import {hasSeparator} from './amountTokens';
import {
  compareValues,
  hasRole,
  isRoundedFrom,
  isTender,
  isTotal,
} from './arithmetic';
import {
  type Bill,
  createBill,
  isDerived,
  isRepeated,
  isSuperseded,
} from './billEvidence';
import type {LabelledAmount, Thousandths} from './labelledAmounts';
import type {SelectedAmount} from './types';

interface Candidate {
  /** Differs from the value of `source` when that is a tender and change was given. */
  value: Thousandths;
  source: LabelledAmount;
  labelScore: number;
}

const LABEL_SCORES: Partial<Record<AmountRole, number>> = {
  grandTotal: 9,
  total: 8,
  paid: 4,
  amount: 3,
  balance: 2,
  subtotal: 2,
  card: 1,
  cash: 0,
};
const MAX_TENDER_COUNT = 4;
const EVIDENCE_SCORES = {
  settledWithChange: 7,
  settled: 4,
  derived: 4,
  itemSum: 2,
  repeated: 2,
  superseded: -9,
};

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
      ? settledValues
          .slice(0, MAX_TENDER_COUNT)
          .reverse()
          .map(value => ({value, source, labelScore: 0}))
      : [{value: source.value, source, labelScore}];
  });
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
    (isRepeated(bill, value) ? EVIDENCE_SCORES.repeated : 0) +
    (isSuperseded(bill, value) ? EVIDENCE_SCORES.superseded : 0)
  );
}

/** Without a change row, cash above the total proves nothing. */
function hasDifferentPayment({summary}: Bill, value: Thousandths): boolean {
  return summary.some(
    amount =>
      isTender(amount) &&
      amount.value > 0n &&
      (amount.role === 'card' || amount.value < value),
  );
}

function hasRivalTotal(bill: Bill, value: Thousandths): boolean {
  return bill.summary.some(
    amount =>
      isTotal(amount) &&
      amount.value > 0n &&
      amount.value !== value &&
      (hasSeparator(amount) || !bill.hasFractions) &&
      !isSuperseded(bill, amount.value),
  );
}

/** True when a tip, or a rounding that the payment does not reflect, follows the last row that states `value`. */
function hasPendingAdjustment(
  {summary, settledValues}: Bill,
  value: Thousandths,
): boolean {
  const next =
    summary[summary.map(amount => amount.value).lastIndexOf(value) + 1];
  return (
    next !== undefined &&
    next.value > 0n &&
    (next.role === 'tip' ||
      (next.role === 'rounding' && !settledValues.includes(value)))
  );
}

/** True when nothing else in a bill without a total row can be the payment or add to it. */
function isUncontested(
  {summary, hasChange}: Bill,
  source: LabelledAmount,
): boolean {
  const sourceIndex = summary.indexOf(source);
  return (
    hasRole(source, 'paid', 'amount', 'card') &&
    !hasChange &&
    summary.every(
      (amount, index) =>
        amount.value === source.value ||
        amount.value === 0n ||
        (amount.role !== source.role &&
          (index < sourceIndex
            ? source.role === 'paid' || amount.value < source.value
            : amount.role === 'includedTax')),
    )
  );
}

function isDoubtful(bill: Bill, {value, source}: Candidate): boolean {
  const {summary, settledValues, hasChange, hasFractions} = bill;
  const isSum = isDerived(bill, value) || value === bill.itemSum;
  const isSettled = settledValues.some(
    settled =>
      settled === value ||
      ((isSum || isRepeated(bill, value)) && isRoundedFrom(settled, value)),
  );
  if (hasPendingAdjustment(bill, value)) {
    return true;
  }
  if (!isTotal(source)) {
    const isConfirmed =
      isSettled &&
      (isSum ||
        (hasChange ? bill.rowCounts.has(value) : isRepeated(bill, value)));
    return (
      hasRivalTotal(bill, value) ||
      !(isConfirmed || isUncontested(bill, source))
    );
  }
  if (isSettled) {
    return false;
  }
  if (hasChange && summary.some(isTender)) {
    return true;
  }
  const derivation = bill.derivations.get(source);
  return (
    !isSum &&
    (hasDifferentPayment(bill, value) ||
      hasRivalTotal(bill, value) ||
      (!isRepeated(bill, value) &&
        ((hasFractions && !hasSeparator(source)) ||
          (derivation?.isUnexplained === true && bill.isItemSumReliable))) ||
      (derivation?.isUnexplained === true && derivation.hasSubtotal))
  );
}

/** A ticket prints one price, or a row of fares and their sum. Otherwise the largest amount is only a guess. */
function selectUnlabelledAmount(
  amounts: LabelledAmount[],
): SelectedAmount | null {
  const pricedAmounts = amounts.filter(({term}) => term !== null);
  const prices =
    pricedAmounts.length > 0 ? pricedAmounts : amounts.filter(hasSeparator);
  const priceRowIndexes = new Set(prices.map(({rowIndex}) => rowIndex));
  const columns = amounts
    .filter(({rowIndex}) => priceRowIndexes.has(rowIndex))
    .flatMap(source =>
      [source.value, ...source.furtherValues].map(value => ({value, source})),
    )
    .sort((left, right) => compareValues(left.value, right.value));
  const largest = columns.pop();
  if (!largest) {
    return null;
  }
  const isSum =
    columns.length > 1 &&
    priceRowIndexes.size === 1 &&
    columns.reduce((sum, {value}) => sum + value, 0n) === largest.value;
  const isOnlyPrice =
    largest.source.term !== null &&
    largest.source.role === null &&
    columns.every(({value}) => value === largest.value);
  return {...largest, isFlagged: !isSum && !isOnlyPrice};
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
