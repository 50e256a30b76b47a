/** Reads one expense from a receipt, an invoice, a payment screen or a bank notice. docs/documents.md has the rules. */
import type {ExpenseKind} from '../../classification';
import {type Amount, negateAmount} from '../../money';
import {getLocalCurrency} from '../currency';
import {toAmount} from '../decimals';
import {parseSentence} from '../sentence/parseSentence';
import {
  type ExtractedDraft,
  type ExtractionInput,
  FLAGGABLE_FIELDS,
} from '../types';
import {selectDocumentAmount} from './amount/documentAmount';
import {fromThousandths} from './amount/labelledAmounts';
import type {SelectedAmount} from './amount/types';
import {resolveDocumentDate} from './date/documentDate';
import {classifyDocumentCategory} from './documentCategory';
import {
  findPrevailingCurrency,
  inferRegionCurrency,
  resolveAmountCurrency,
} from './documentCurrency';
import {isPaymentScreen} from './documentKind';
import {parseDocumentText} from './documentText';
import {findInvoiceQr} from './invoiceQr';
import {findDocumentMerchant} from './merchant/documentMerchant';
import type {ParsedDocument} from './types';
import {
  BILL_REFUND_MARKERS,
  INCOME_MARKERS,
  PAYMENT_REFUND_MARKERS,
  UNSETTLED_PAYMENT_MARKERS,
} from './vocabulary/documentMarkers';

const APPENDED_REMARK = /[\n.。】,] ?([a-z ]{4,14}|[\u4e00-\u9fff]{2,4})$/;

function parseDocument({
  source,
  text,
  qrPayloads = [],
  timeZone,
}: ExtractionInput): ParsedDocument {
  const {rows, foldedText} = parseDocumentText(text);
  const invoiceQr = findInvoiceQr(qrPayloads);
  return {
    rows,
    foldedText,
    invoiceQr,
    timeZone,
    isPayment:
      !invoiceQr && (source === 'message' || isPaymentScreen(foldedText)),
    regionCurrency:
      invoiceQr?.currency ?? inferRegionCurrency(foldedText, timeZone),
  };
}

/** The sign comes from the status words, because wallets print an ordinary payment with a minus. */
function resolveSignedAmount(
  selected: SelectedAmount | null,
  {foldedText, isPayment, invoiceQr}: ParsedDocument,
): {amount: Amount | null; isFlagged: boolean} {
  const amount = selected && toAmount(fromThousandths(selected.value));
  if (!amount) {
    return {amount: null, isFlagged: true};
  }
  const isRefund =
    invoiceQr?.isNegative ||
    (isPayment ? PAYMENT_REFUND_MARKERS : BILL_REFUND_MARKERS).test(foldedText);
  const hasMinusSign = selected.source?.hasMinusSign === true;
  // A minus beside refund words marks the screen of the original payment. On a bill, it suggests a refund.
  const isSignDoubtful = isPayment
    ? isRefund
      ? hasMinusSign
      : INCOME_MARKERS.test(foldedText)
    : hasMinusSign && !isRefund && selected.source?.role !== 'card';
  return {
    amount: isRefund ? negateAmount(amount) : amount,
    isFlagged:
      selected.isFlagged ||
      isSignDoubtful ||
      (isPayment && UNSETTLED_PAYMENT_MARKERS.test(foldedText)),
  };
}

/** Reads a word that the user typed after a pasted notice. The notice's own words ("Dear client") say nothing. */
function findAppendedKind(
  input: ExtractionInput,
  {foldedText}: ParsedDocument,
): ExpenseKind | null {
  const text =
    input.source === 'message' && APPENDED_REMARK.exec(foldedText)?.[1];
  return text ? (parseSentence({...input, text})[0]?.draft.kind ?? null) : null;
}

export function extractDocumentDraft(input: ExtractionInput): ExtractedDraft {
  const document = parseDocument(input);
  const prevailing = findPrevailingCurrency(document);
  const selected = selectDocumentAmount(
    document,
    prevailing.currency ?? getLocalCurrency(input.timeZone),
  );
  const printedAmount = selected?.source ?? null;
  const fields = {
    amount: resolveSignedAmount(selected, document),
    currency: resolveAmountCurrency(printedAmount, prevailing, document),
    occurredAt: resolveDocumentDate(document, prevailing.currency, input),
  };
  const merchant = findDocumentMerchant(document, printedAmount);
  return {
    amount: fields.amount.amount,
    currency: fields.currency.currency,
    occurredAt: fields.occurredAt.occurredAt,
    merchant,
    category: classifyDocumentCategory(document.foldedText, merchant),
    kind: findAppendedKind(input, document),
    flaggedFields: FLAGGABLE_FIELDS.filter(field => fields[field].isFlagged),
  };
}
