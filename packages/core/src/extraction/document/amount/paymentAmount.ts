/** Selects the amount of a bank notice or a payment screen. */
import type {AmountRole} from '../vocabulary/amountLabels';
import {hasSeparator} from './amountTokens';
import type {LabelledAmount} from './labelledAmounts';
import type {SelectedAmount} from './types';

const RANKS = {bareInteger: 0, adjustment: 1, unlabelled: 2, total: 3, paid: 4};

const RANK_BY_ROLE: Partial<Record<AmountRole, number>> = {
  paid: RANKS.paid,
  grandTotal: RANKS.total,
  total: RANKS.total,
  amount: RANKS.total,
  card: RANKS.unlabelled,
  cash: RANKS.unlabelled,
};

function rankAmount(amount: LabelledAmount, isFirst: boolean): number {
  const {role, term, isAlone, hasMinusSign} = amount;
  const rank =
    role === null ? RANKS.unlabelled : (RANK_BY_ROLE[role] ?? RANKS.adjustment);
  if (term === null && !hasSeparator(amount)) {
    return rank >= RANKS.total ? RANKS.unlabelled : RANKS.bareInteger;
  }
  // A screen opens with the amount in a row of its own, under the payee's name.
  const isHeadline =
    isAlone && (isFirst ? role !== 'subtotal' : role === null && hasMinusSign);
  return isHeadline ? RANKS.paid : rank;
}

/** Flags the result when another amount has an equal claim, as in a list of payments. */
export function selectPaymentAmount(
  amounts: LabelledAmount[],
): SelectedAmount | null {
  const firstAmount = amounts.find(
    amount => amount.term !== null || hasSeparator(amount),
  );
  const [best, ...others] = amounts
    .filter(({value}) => value > 0n)
    .map(amount => ({amount, rank: rankAmount(amount, amount === firstAmount)}))
    .filter(({rank}) => rank > RANKS.bareInteger)
    .sort((left, right) => right.rank - left.rank);
  if (!best) {
    return null;
  }
  const {value, term} = best.amount;
  const hasRival = others.some(
    ({amount, rank}) =>
      rank === best.rank &&
      amount.value !== value &&
      (!term || !amount.term || amount.term.likeliest === term.likeliest),
  );
  return {value, source: best.amount, isFlagged: hasRival};
}
