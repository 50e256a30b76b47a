/** Turns the selected value into the draft's amount, with its sign and its flag. */
import {isZeroDecimalCurrency} from '../../../currencies';
import {type Amount, negateAmount} from '../../../money';
import {isThreeDecimalCurrency, toAmount} from '../../decimals';
import type {ParsedDocument} from '../types';
import {
  DEBIT_MARKERS,
  INCOME_MARKERS,
  PAYMENT_REFUND_MARKERS,
  REFUND_STATUSES,
  REFUND_TITLES,
  UNSETTLED_PAYMENT_MARKERS,
} from '../vocabulary/documentMarkers';
import {fromThousandths, type LabelledAmount} from './labelledAmounts';
import type {SelectedAmount} from './types';

const SENTENCE_END = /[。!]|\. (?=[a-z])/;

/** True when a lone separator before three digits is unusual for `currency`, so it can be either kind. */
function isSeparatorAmbiguous(
  digits: string,
  currency: string | null,
): boolean {
  return isThreeDecimalCurrency(currency)
    ? /^\d{1,3},\d{3}$/.test(digits)
    : /^\d{1,3}\.\d{3}$/.test(digits) && !isZeroDecimalCurrency(currency ?? '');
}

/** A bill's footer states its refund policy, so only a title or a refund of the whole total counts. */
function isRefundBill(
  {value, source}: SelectedAmount,
  amounts: LabelledAmount[],
  {rows, invoiceQr}: ParsedDocument,
): boolean {
  return (
    invoiceQr?.isNegative === true ||
    amounts.some(
      amount => amount.role === 'refund' && amount.value === value,
    ) ||
    rows
      .slice(0, source ? source.rowIndex + 1 : undefined)
      .some(row => REFUND_TITLES.test(row.foldedText))
  );
}

/** A refund word counts above the amount, in its sentence and in a status. Elsewhere it can be advice or an offer. */
function isRefundPayment(
  {value, source}: SelectedAmount,
  amounts: LabelledAmount[],
  {rows, foldedText}: ParsedDocument,
): boolean {
  const isPartlyRefunded =
    source?.hasMinusSign &&
    amounts.some(amount => amount.role === 'refund' && amount.value < value);
  if (isPartlyRefunded) {
    return false;
  }
  const texts = rows
    .slice(0, source ? source.rowIndex + 1 : undefined)
    .map(row => row.foldedText);
  const amountSentence = texts
    .pop()
    ?.split(SENTENCE_END)
    .find(sentence => sentence.includes(source?.digits ?? ''));
  return (
    PAYMENT_REFUND_MARKERS.test([...texts, amountSentence].join('\n')) ||
    REFUND_STATUSES.test(foldedText)
  );
}

/** Requires evidence of a debit, so that an unknown word for a refund or for income cannot pass as an expense. */
function isCertainDebit(
  {source}: SelectedAmount,
  {rows, foldedText}: ParsedDocument,
): boolean {
  const hasPlusSign =
    source !== null &&
    rows[source.rowIndex]?.foldedText[source.start - 1] === '+';
  return (
    (source?.hasMinusSign === true || DEBIT_MARKERS.test(foldedText)) &&
    !hasPlusSign &&
    !INCOME_MARKERS.test(foldedText) &&
    !PAYMENT_REFUND_MARKERS.test(foldedText)
  );
}

/** The sign comes from the status words, because wallets print an ordinary payment with a minus. */
export function resolveSignedAmount(
  selected: SelectedAmount | null,
  amounts: LabelledAmount[],
  currency: string | null,
  document: ParsedDocument,
): {amount: Amount | null; isFlagged: boolean} {
  const {foldedText, isPayment} = document;
  const amount = selected && toAmount(fromThousandths(selected.value));
  if (!amount) {
    return {amount: null, isFlagged: true};
  }
  const isRefund = isPayment
    ? isRefundPayment(selected, amounts, document)
    : isRefundBill(selected, amounts, document);
  const hasMinusSign = selected.source?.hasMinusSign === true;
  // A minus beside refund words marks the screen of the original payment. On a bill, it suggests a refund.
  const isSignUncertain = isPayment
    ? isRefund
      ? hasMinusSign
      : !isCertainDebit(selected, document)
    : hasMinusSign && !isRefund && selected.source?.role !== 'card';
  return {
    amount: isRefund ? negateAmount(amount) : amount,
    isFlagged:
      selected.isFlagged ||
      isSignUncertain ||
      isSeparatorAmbiguous(selected.source?.digits ?? '', currency) ||
      (isPayment && UNSETTLED_PAYMENT_MARKERS.test(foldedText)),
  };
}
