/** Turns the selected value into the draft's amount, with its sign and its flag. */
import {isZeroDecimalCurrency} from '../../../currencies';
import {type Amount, negateAmount} from '../../../money';
import {isThreeDecimalCurrency, toAmount} from '../../decimals';
import type {DocumentRow} from '../documentText';
import type {ParsedDocument} from '../types';
import {
  REFUND_TITLES,
  UNPAID_BILL_MARKERS,
} from '../vocabulary/documentMarkers';
import {hasRole, isTender, isTotal} from './arithmetic';
import {fromThousandths, type LabelledAmount} from './labelledAmounts';
import {resolvePaymentStatus} from './paymentStatus';
import type {AmountStatus, SelectedAmount} from './types';

/** True when a lone separator before three digits is unusual for `currency`, so it can be either kind. */
function isSeparatorAmbiguous(
  digits: string,
  currency: string | null,
): boolean {
  return isThreeDecimalCurrency(currency)
    ? /^\d{1,3},\d{3}$/.test(digits)
    : /^\d{1,3}\.\d{3}$/.test(digits) && !isZeroDecimalCurrency(currency ?? '');
}

/** A price without a date, a total, a fee or a tender can be on any screen: a balance, a keypad, an advertisement. */
function hasBillTraits(
  amounts: LabelledAmount[],
  rows: DocumentRow[],
): boolean {
  return (
    rows.some(({dates}) => dates.length > 0) ||
    amounts.some(
      amount =>
        isTotal(amount) ||
        isTender(amount) ||
        hasRole(amount, 'charge', 'change'),
    )
  );
}

/** A bill's footer states its refund policy, so only a title or a refund of the whole total counts. */
function resolveBillStatus(
  {value, source}: SelectedAmount,
  amounts: LabelledAmount[],
  {rows, foldedText, invoiceQr}: ParsedDocument,
): AmountStatus {
  const isRefund =
    invoiceQr?.isNegative === true ||
    amounts.some(
      amount => amount.role === 'refund' && amount.value === value,
    ) ||
    rows
      .slice(0, source ? source.rowIndex + 1 : undefined)
      .some(row => REFUND_TITLES.test(row.foldedText));
  return {
    isRefund,
    isUncertain:
      (source !== null &&
        !invoiceQr &&
        !hasBillTraits([source, ...amounts], rows)) ||
      (!isRefund && source?.hasMinusSign === true && source.role !== 'card') ||
      UNPAID_BILL_MARKERS.test(foldedText),
  };
}

export function resolveSignedAmount(
  selected: SelectedAmount | null,
  amounts: LabelledAmount[],
  currency: string | null,
  document: ParsedDocument,
): {amount: Amount | null; isFlagged: boolean} {
  const amount = selected && toAmount(fromThousandths(selected.value));
  if (!amount) {
    return {amount: null, isFlagged: true};
  }
  const resolveStatus = document.isPayment
    ? resolvePaymentStatus
    : resolveBillStatus;
  const {isRefund, isUncertain} = resolveStatus(selected, amounts, document);
  return {
    amount: isRefund ? negateAmount(amount) : amount,
    isFlagged:
      selected.isFlagged ||
      isUncertain ||
      isSeparatorAmbiguous(selected.source?.digits ?? '', currency),
  };
}
