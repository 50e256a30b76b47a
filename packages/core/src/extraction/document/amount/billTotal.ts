/** Selects what was paid on a receipt or an invoice: the amount with the most evidence, flagged if any disagrees. */
import type {DocumentRow} from '../documentText';
import type {AmountRole} from '../vocabulary/amountLabels';
import {hasSeparator} from './amountTokens';
import {compareValues, isTender} from './arithmetic';
import {
  type Bill,
  createBill,
  isDerived,
  isRepeated,
  isSuperseded,
} from './billEvidence';
import type {LabelledAmount, Thousandths} from './labelledAmounts';
import {isTotalUncertain} from './totalChecks';
import type {SelectedAmount} from './types';

interface Candidate {
  /** Differs from the value of `source` when that is a tender and change was given. */
  value: Thousandths;
  source: LabelledAmount;
  labelScore: number;
}

const LABEL_SCORES: Partial<Record<AmountRole, number>> = {
  grandTotal: 9,
  taxedTotal: 9,
  total: 8,
  paid: 4,
  amount: 3,
  balance: 2,
  subtotal: 2,
  card: 1,
  cash: 0,
};
const MAX_TENDER_COUNT = 4;
/** A ticket can print a distance or a tariff beside its price. More figures suggest a list of items. */
const MAX_TICKET_FIGURE_COUNT = 2;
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

/** A ticket prints one price, or a row of fares and their sum. Otherwise the largest amount is only an estimate. */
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
    amounts.length - prices.length <= MAX_TICKET_FIGURE_COUNT &&
    (largest.source.role ?? 'charge') === 'charge' &&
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
        isFlagged: isTotalUncertain(bill, best.value, best.source),
      }
    : selectUnlabelledAmount(amounts);
}
