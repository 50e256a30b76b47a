/** Decides whether a bill's own arithmetic leaves its selected total uncertain. */
import {hasSeparator} from './amountTokens';
import {hasRole, isTender, isTotal, sumSignedValues} from './arithmetic';
import {type Bill, isDerived, isRepeated, isSuperseded} from './billEvidence';
import type {LabelledAmount, Thousandths} from './labelledAmounts';

/** A rounding below the tender adjusts the coins of the change, not the bill. */
function isPaidExactly(
  {summary, settledValues}: Bill,
  value: Thousandths,
): boolean {
  const afterTender = summary[summary.findIndex(isTender) + 1];
  const rounding = afterTender?.role === 'rounding' ? afterTender.value : 0n;
  return [value, value - rounding, value + rounding].some(paidValue =>
    settledValues.includes(paidValue),
  );
}

/** Without a change row, cash above the total proves nothing. */
function hasDifferentPayment(
  {summary}: Bill,
  value: Thousandths,
  totalRowIndex: number,
): boolean {
  return summary.some(
    amount =>
      isTender(amount) &&
      amount.rowIndex >= totalRowIndex &&
      amount.value > 0n &&
      (amount.role === 'card' || amount.value < value),
  );
}

function findConflictingTotals(
  bill: Bill,
  value: Thousandths,
): LabelledAmount[] {
  return bill.summary.filter(
    amount =>
      isTotal(amount) &&
      amount.value > 0n &&
      amount.value !== value &&
      (hasSeparator(amount) || !bill.hasFractions) &&
      !isSuperseded(bill, amount.value),
  );
}

/** True when a tip, or a rounding or charge that the payment does not reflect, follows the last row that states `value`. */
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
      (hasRole(next, 'rounding', 'charge') && !settledValues.includes(value)))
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

/** An app's receipt states the total first, and then the parts that add up to it. */
function precedesBreakdown({summary}: Bill, source: LabelledAmount): boolean {
  const laterAmounts = summary
    .slice(summary.indexOf(source) + 1)
    .filter(({value}) => value !== source.value);
  const parts = laterAmounts.filter(({role}) => role !== 'subtotal');
  return (
    !parts.some(part => isTotal(part) || isTender(part)) &&
    [parts, laterAmounts].some(
      amounts => sumSignedValues(amounts) === source.value,
    )
  );
}

/** `source` is the printed amount that states `value`, or the tender that it is computed from. */
export function isTotalUncertain(
  bill: Bill,
  value: Thousandths,
  source: LabelledAmount,
): boolean {
  const {summary, settledValues, hasChange, hasFractions} = bill;
  const isSum = isDerived(bill, value) || value === bill.itemSum;
  const isSettled = isPaidExactly(bill, value);
  const conflictingTotals = findConflictingTotals(bill, value);
  // A later total that is final, larger or was paid too is not outweighed by a sum.
  const hasStrongConflict = conflictingTotals.some(
    total =>
      total.rowIndex > source.rowIndex &&
      (settledValues.includes(total.value) ||
        ((total.role === 'grandTotal' || total.value > value) && !isSettled)),
  );
  if (
    conflictingTotals.length === 0 &&
    bill.itemSum === 0n &&
    precedesBreakdown(bill, source)
  ) {
    return false;
  }
  if (hasStrongConflict || hasPendingAdjustment(bill, value)) {
    return true;
  }
  if (!isTotal(source)) {
    const isConfirmed =
      isSettled &&
      (isSum ||
        (hasChange ? bill.rowCounts.has(value) : isRepeated(bill, value)));
    // A deduction with an unknown label can be a deposit, which is a part of the payment.
    const hasUnknownDeduction = summary.some(
      ({role, hasMinusSign}) => role === null && hasMinusSign,
    );
    return (
      conflictingTotals.length > 0 ||
      hasUnknownDeduction ||
      !(isConfirmed || isUncontested(bill, source))
    );
  }
  if (isSettled) {
    return false;
  }
  if (
    (hasChange && summary.some(isTender)) ||
    hasDifferentPayment(bill, value, source.rowIndex)
  ) {
    return true;
  }
  const derivation = bill.derivations.get(source);
  return (
    !isSum &&
    (conflictingTotals.length > 0 ||
      (!isRepeated(bill, value) &&
        ((hasFractions && !hasSeparator(source)) ||
          (derivation?.isUnexplained === true && bill.isItemSumReliable))) ||
      (derivation?.isUnexplained === true && derivation.hasSubtotal))
  );
}
