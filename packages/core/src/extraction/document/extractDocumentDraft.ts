/** Reads one expense from a receipt, an invoice, a payment screen or a bank notice. docs/documents.md has the rules. */
import {type Amount, negateAmount} from '../../money';
import {createSenderClock} from '../calendar';
import {getLocalCurrency} from '../currency';
import {toAmount} from '../decimals';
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
  findPrevailingTerm,
  inferRegionCurrency,
  resolveDocumentCurrency,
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
  const isSignDoubtful =
    !isRefund &&
    (isPayment
      ? INCOME_MARKERS.test(foldedText)
      : selected.source?.hasMinusSign === true);
  return {
    amount: isRefund ? negateAmount(amount) : amount,
    isFlagged:
      selected.isFlagged ||
      isSignDoubtful ||
      (isPayment && UNSETTLED_PAYMENT_MARKERS.test(foldedText)),
  };
}

export function extractDocumentDraft(input: ExtractionInput): ExtractedDraft {
  const document = parseDocument(input);
  const prevailingTerm = findPrevailingTerm(document);
  const prevailingCurrency = resolveDocumentCurrency(
    prevailingTerm,
    document,
  ).currency;
  const selected = selectDocumentAmount(
    document,
    prevailingCurrency ?? getLocalCurrency(input.timeZone),
  );
  const fields = {
    amount: resolveSignedAmount(selected, document),
    currency: resolveDocumentCurrency(
      selected?.source?.term ?? prevailingTerm,
      document,
    ),
    occurredAt: resolveDocumentDate(
      document,
      prevailingCurrency,
      createSenderClock(input),
    ),
  };
  const merchant = findDocumentMerchant(document, selected?.source ?? null);
  return {
    amount: fields.amount.amount,
    currency: fields.currency.currency,
    occurredAt: fields.occurredAt.occurredAt,
    merchant,
    category: classifyDocumentCategory(document.foldedText, merchant),
    kind: null,
    flaggedFields: FLAGGABLE_FIELDS.filter(field => fields[field].isFlagged),
  };
}
