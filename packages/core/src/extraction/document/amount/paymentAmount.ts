/** Selects the amount of a bank notice or a payment screen. */
import type {DocumentRow} from '../documentText';
import type {AmountRole} from '../vocabulary/amountLabels';
import {isMonetary} from './amountTokens';
import {hasRole} from './arithmetic';
import type {LabelledAmount} from './labelledAmounts';
import type {SelectedAmount} from './types';

interface RankedAmount {
  amount: LabelledAmount;
  rank: number;
}

const MAX_STATUS_BAR_ROW_COUNT = 3;
const NETWORK_SPEED_UNIT = /[kmb]\/s\b/;

const RANKS = {bareInteger: 0, adjustment: 1, unlabelled: 2, total: 3, paid: 4};

const RANK_BY_ROLE: Partial<Record<AmountRole, number>> = {
  paid: RANKS.paid,
  refund: RANKS.paid,
  taxedTotal: RANKS.total,
  grandTotal: RANKS.total,
  total: RANKS.total,
  amount: RANKS.total,
  card: RANKS.unlabelled,
  cash: RANKS.unlabelled,
};

function rankAmount(amount: LabelledAmount, isFirst: boolean): number {
  const {role, isAlone, hasMinusSign} = amount;
  const rank =
    role === null ? RANKS.unlabelled : (RANK_BY_ROLE[role] ?? RANKS.adjustment);
  if (!isMonetary(amount)) {
    return rank >= RANKS.total ? RANKS.unlabelled : RANKS.bareInteger;
  }
  // A screen opens with the amount in a row of its own, under the payee's name.
  const isHeadline =
    isAlone && (isFirst ? role !== 'subtotal' : role === null && hasMinusSign);
  return isHeadline ? RANKS.paid : rank;
}

/** A notice states its payment first, whatever the wording, so an earlier amount is a total unless a label rules it out. */
function isConflictingAmount(
  {amount, rank}: RankedAmount,
  best: RankedAmount,
  isFirst: boolean,
): boolean {
  const {value, term, rowIndex, start} = best.amount;
  if (amount.value === value) {
    return false;
  }
  // A later amount in another currency is a conversion.
  if (
    term &&
    amount.term &&
    amount.term.defaultCurrency !== term.defaultCurrency
  ) {
    return isFirst && rank >= RANKS.unlabelled;
  }
  return (
    rank === best.rank ||
    (isFirst && best.rank <= RANKS.unlabelled) ||
    (amount.role === null &&
      amount.rowIndex === rowIndex &&
      amount.start < start)
  );
}

/** Flags the result when another amount has the same rank, as in a list of payments, or only a deduction is legible. */
export function selectPaymentAmount(
  allAmounts: LabelledAmount[],
  rows: DocumentRow[],
): SelectedAmount | null {
  const statusBarRowIndex = rows
    .slice(0, MAX_STATUS_BAR_ROW_COUNT)
    .findIndex(row => NETWORK_SPEED_UNIT.test(row.foldedText));
  const amounts = allAmounts.filter(
    ({rowIndex}) => rowIndex > statusBarRowIndex,
  );
  const firstAmount = amounts.find(isMonetary);
  const [best, ...others] = amounts
    .filter(({role, value}) => value > 0n && role !== 'balance')
    .map(amount => ({amount, rank: rankAmount(amount, amount === firstAmount)}))
    .filter(({rank}) => rank > RANKS.bareInteger)
    .sort((left, right) => right.rank - left.rank);
  if (!best) {
    return null;
  }
  const {value, term, rowIndex} = best.amount;
  const hasConflict = others.some(other =>
    isConflictingAmount(other, best, other.amount === firstAmount),
  );
  // Below a list price, the further negative amounts are its discounts.
  const isList =
    !amounts.some(({role}) => role === 'subtotal') &&
    amounts.filter(({role, hasMinusSign}) => hasMinusSign && role === null)
      .length > 1;
  const mayPrecedeDiscount =
    best.rank === RANKS.total &&
    others.some(
      ({amount}) => amount.role === 'discount' && amount.rowIndex > rowIndex,
    );
  const restatedTerm =
    amounts.find(amount => amount.value === value && amount.term)?.term ?? null;
  return {
    value,
    source: {...best.amount, term: term ?? restatedTerm},
    isFlagged:
      hasConflict ||
      isList ||
      mayPrecedeDiscount ||
      hasRole(best.amount, 'discount', 'change'),
  };
}
