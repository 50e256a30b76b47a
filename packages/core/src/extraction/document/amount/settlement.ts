/** Recovers an unknown or illegible label from the sum tendered − change = total. */
import type {AmountRole} from '../vocabulary/amountLabels';
import {
  hasRole,
  isAdjustment,
  isTender,
  isTotal,
  sumSignedValues,
} from './arithmetic';
import type {LabelledAmount} from './labelledAmounts';

function replaceRole(
  amounts: LabelledAmount[],
  target: LabelledAmount,
  role: AmountRole,
): LabelledAmount[] {
  return amounts.map(amount =>
    amount === target ? {...amount, role} : amount,
  );
}

/**
 * Total, tender and change stand together and add up, so the labels of two of them identify the third. In a script that
 * recognition cannot read, the sum of the items identifies all three.
 */
export function labelSettlement(amounts: LabelledAmount[]): LabelledAmount[] {
  for (const [index, change] of amounts.entries()) {
    const due = amounts[index - 2];
    const tender = amounts[index - 1];
    if (
      !due ||
      !tender ||
      change.value === 0n ||
      tender.value - change.value !== due.value
    ) {
      continue;
    }
    const hasDueLabel = isTotal(due) || hasRole(due, 'subtotal', 'amount');
    const hasChangeLabel = change.role === 'change';
    if (
      hasDueLabel &&
      isTender(tender) &&
      !isTotal(change) &&
      !isAdjustment(change)
    ) {
      return replaceRole(amounts, change, 'change');
    }
    if (hasDueLabel && hasChangeLabel) {
      return replaceRole(amounts, tender, 'cash');
    }
    if (due.role === null && isTender(tender) && hasChangeLabel) {
      return replaceRole(amounts, due, 'total');
    }
    if (
      index === amounts.length - 1 &&
      amounts.every(({role}) => role === null) &&
      sumSignedValues(amounts.slice(0, -3)) === due.value
    ) {
      return [
        ...amounts.slice(0, -3),
        {...due, role: 'total'},
        {...tender, role: 'cash'},
        {...change, role: 'change'},
      ];
    }
  }
  return amounts;
}
