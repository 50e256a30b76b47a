/** Corrects the roles in a bill's summary that a label alone gets wrong. */
import type {AmountRole} from '../vocabulary/amountLabels';
import {
  deriveAmounts,
  hasRole,
  isAdjustment,
  isTender,
  isTotal,
  sumValues,
} from './arithmetic';
import type {LabelledAmount, Thousandths} from './labelledAmounts';

/** `amount` is labelled as a total, and so is `lastTotal` among the `earlierAmounts`. */
function classifyFurtherTotal(
  amount: LabelledAmount,
  lastTotal: LabelledAmount,
  earlierAmounts: LabelledAmount[],
  taxSummaryRowIndex: number,
): AmountRole | null {
  if (
    amount.term &&
    lastTotal.term &&
    !amount.term.currencies.some(code =>
      lastTotal.term?.currencies.includes(code),
    )
  ) {
    return 'unrelated';
  }
  if (
    amount.rowIndex > taxSummaryRowIndex &&
    lastTotal.rowIndex < taxSummaryRowIndex
  ) {
    return 'subtotal';
  }
  // What is due after a deposit is the second part of the payment.
  const prepaidValue = sumValues(earlierAmounts.filter(isTender));
  if (prepaidValue > 0n && prepaidValue + amount.value === lastTotal.value) {
    return 'card';
  }
  return amount.role;
}

function classifyByPosition(
  amount: LabelledAmount,
  earlierAmounts: LabelledAmount[],
  laterAmounts: LabelledAmount[],
  taxSummaryRowIndex: number,
): AmountRole | null {
  const lastTotal = earlierAmounts.filter(isTotal).pop();
  // "Total GST included" can also label the tax itself.
  if (
    amount.role === 'taxedTotal' &&
    lastTotal &&
    amount.value * 4n < lastTotal.value &&
    !laterAmounts.some(isTotal)
  ) {
    return 'includedTax';
  }
  // Whatever its label, an amount that exceeds the total by the change below it was tendered.
  const [next] = laterAmounts;
  if (
    next?.role === 'change' &&
    next.value > 0n &&
    amount.value - next.value === lastTotal?.value
  ) {
    return 'cash';
  }
  switch (amount.role) {
    case 'voucher':
      return laterAmounts.some(isTotal) ? 'discount' : 'card';
    case 'refund':
      // Ticket machines call the change a refund.
      return earlierAmounts.some(isTender) ? 'change' : 'paid';
    case 'change':
      // Above every total, it is an item, such as an oil change.
      return lastTotal ||
        !laterAmounts.some(isTotal) ||
        earlierAmounts.some(({role}) => role === 'cash')
        ? 'change'
        : null;
    case 'balance': {
      const previous = earlierAmounts.at(-1);
      return lastTotal &&
        previous?.role === 'cash' &&
        previous.value > lastTotal.value
        ? 'change'
        : 'balance';
    }
    case 'paid':
      // Far above the total, it is a deposit or a banknote.
      return lastTotal && amount.value * 2n > lastTotal.value * 3n
        ? 'cash'
        : 'paid';
    case 'rounding':
      return lastTotal && amount.value * 2n > lastTotal.value
        ? 'grandTotal'
        : 'rounding';
    default:
      return lastTotal && isTotal(amount)
        ? classifyFurtherTotal(
            amount,
            lastTotal,
            earlierAmounts,
            taxSummaryRowIndex,
          )
        : amount.role;
  }
}

/** The result of an adjustment is a total whatever its label, unless it only leads from one subtotal to the next. */
function labelAdjustedTotals(
  summary: LabelledAmount[],
  itemSum: Thousandths,
): LabelledAmount[] {
  const totalValues = summary.filter(isTotal).map(({value}) => value);
  return Array.from(
    deriveAmounts(summary, itemSum),
    ([amount, {baseValues}], index) => {
      const previous = summary[index - 1];
      const isResult =
        previous !== undefined &&
        (isAdjustment(previous) || previous.role === null) &&
        !summary.slice(index).some(isTotal) &&
        baseValues.some(
          base =>
            amount.value < 2n * base &&
            (amount.role === null ||
              (hasRole(amount, 'subtotal') && totalValues.includes(base))),
        );
      return isResult ? {...amount, role: 'total'} : amount;
    },
  );
}

/** `taxSummaryRowIndex` is the row of the tax table's heading, or -1. */
export function correctRoles(
  summary: LabelledAmount[],
  itemSum: Thousandths,
  taxSummaryRowIndex: number,
): LabelledAmount[] {
  const corrected: LabelledAmount[] = [];
  for (const [index, amount] of summary.entries()) {
    const role = classifyByPosition(
      amount,
      corrected,
      summary.slice(index + 1),
      taxSummaryRowIndex,
    );
    corrected.push(role === amount.role ? amount : {...amount, role});
  }
  return labelAdjustedTotals(corrected, itemSum);
}
