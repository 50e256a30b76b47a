/** Decides whether a notice or a payment screen reports a completed debit, a refund or something else. */
import type {DocumentRow} from '../documentText';
import type {ParsedDocument} from '../types';
import {
  ADVICE,
  DEBIT_STATUSES,
  DEBIT_WORDS,
  INCOME_MARKERS,
  NON_EXPENSE_MARKERS,
  PAYMENT_REFUND_MARKERS,
  REFUND_STATUSES,
} from '../vocabulary/paymentStatuses';
import type {LabelledAmount} from './labelledAmounts';
import {
  CLAUSE_END,
  isReportedAsCompleted,
  SENTENCE_END,
} from './paymentCompletion';
import type {AmountStatus, SelectedAmount} from './types';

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

/** Returns the text without the clauses that follow the one of `amount` in its row, which banks use for offers. */
function omitTrailingClauses(
  rows: DocumentRow[],
  amount: LabelledAmount | null,
): string {
  return rows
    .map(({foldedText: row}, rowIndex) =>
      rowIndex === amount?.rowIndex
        ? row.slice(0, amount.end) +
          row.slice(amount.end).split(CLAUSE_END, 1)[0]
        : row,
    )
    .join('\n');
}

/** Requires evidence of a debit, so that an unknown word for a refund or for income cannot pass as an expense. */
function isCertainDebit(
  {source}: SelectedAmount,
  {rows, foldedText}: ParsedDocument,
  textWithoutAdvice: string,
): boolean {
  const hasPlusSign =
    source !== null &&
    /\+ ?$/.test(
      rows[source.rowIndex]?.foldedText.slice(0, source.start) ?? '',
    );
  return (
    (source?.hasMinusSign === true ||
      DEBIT_STATUSES.test(textWithoutAdvice) ||
      DEBIT_WORDS.test(ADVICE.removeAll(omitTrailingClauses(rows, source)))) &&
    isReportedAsCompleted(source, {rows, foldedText}) &&
    !hasPlusSign &&
    !INCOME_MARKERS.test(textWithoutAdvice) &&
    !PAYMENT_REFUND_MARKERS.test(foldedText)
  );
}

/** The sign comes from the status words, because wallets print an ordinary payment with a minus. */
export function resolvePaymentStatus(
  selected: SelectedAmount,
  amounts: LabelledAmount[],
  document: ParsedDocument,
): AmountStatus {
  const textWithoutAdvice = ADVICE.removeAll(document.foldedText);
  const isRefund = isRefundPayment(selected, amounts, document);
  // A minus beside refund words marks the screen of the original payment.
  const isSignUncertain = isRefund
    ? selected.source?.hasMinusSign === true
    : !isCertainDebit(selected, document, textWithoutAdvice);
  return {
    isRefund,
    isUncertain: isSignUncertain || NON_EXPENSE_MARKERS.test(textWithoutAdvice),
  };
}
