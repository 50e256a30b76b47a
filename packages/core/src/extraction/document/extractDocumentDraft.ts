/** Reads one expense from a receipt, an invoice, a payment screen or a bank notice. docs/documents.md has the rules. */
import type {ExpenseKind} from '../../classification';
import {getLocalCurrency} from '../currency';
import type {Decimal} from '../decimals';
import {parseSentence} from '../sentence/parseSentence';
import {
  type ExtractedDraft,
  type ExtractionInput,
  FLAGGABLE_FIELDS,
} from '../types';
import {selectDocumentAmount} from './amount/documentAmount';
import {findLabelledAmounts, fromThousandths} from './amount/labelledAmounts';
import {resolveSignedAmount} from './amount/signedAmount';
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
import {joinWrappedLines} from './wrappedLines';

/** Captures a short last clause: `sar 45.00. personal`, `消费58元。出差`. */
const APPENDED_REMARK = /[\n.。】,] ?([a-z ]{4,14}|[\u4e00-\u9fff]{2,4})$/;

function parseDocument({
  source,
  text,
  qrPayloads = [],
  timeZone,
}: ExtractionInput): ParsedDocument {
  const {rows, foldedText} = parseDocumentText(
    source === 'ocr' ? joinWrappedLines(text) : text,
  );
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

/** Reads a word that the user typed after a pasted notice. The notice's own words ("Dear client") are ignored. */
function findAppendedKind(
  input: ExtractionInput,
  {foldedText}: ParsedDocument,
): ExpenseKind | null {
  const text =
    input.source === 'message' && APPENDED_REMARK.exec(foldedText)?.[1];
  return text ? (parseSentence({...input, text})[0]?.draft.kind ?? null) : null;
}

function findDocumentAmounts(input: ExtractionInput) {
  const document = parseDocument(input);
  // The local currency only suggests how to read separators. It never fills the currency field.
  const localCurrency = getLocalCurrency(input.timeZone);
  const prevailing = findPrevailingCurrency(document);
  const amounts = findLabelledAmounts(
    document,
    prevailing.currency ?? localCurrency,
  );
  const selected = selectDocumentAmount(amounts, document);
  return {document, localCurrency, prevailing, amounts, selected};
}

/** Returns the document's unsigned total, also when it is not a valid amount. */
export function findDocumentValue(input: ExtractionInput): Decimal | null {
  const {selected} = findDocumentAmounts(input);
  return selected && fromThousandths(selected.value);
}

export function extractDocumentDraft(input: ExtractionInput): ExtractedDraft {
  const {document, localCurrency, prevailing, amounts, selected} =
    findDocumentAmounts(input);
  const printedAmount = selected?.source ?? null;
  const currency = resolveAmountCurrency(printedAmount, prevailing, document);
  const signedAmount = resolveSignedAmount(
    selected,
    amounts,
    currency.currency ?? localCurrency,
    document,
  );
  const isRefund = Number(signedAmount.amount) < 0;
  // The first amount of a payment can be the right one when a later one is selected with a flag.
  const hasConflictingCurrency =
    document.isPayment &&
    selected?.isFlagged === true &&
    amounts[0]?.term?.currencies.includes(currency.currency ?? '') === false;
  const fields = {
    amount: signedAmount,
    currency: {
      ...currency,
      isFlagged: currency.isFlagged || hasConflictingCurrency,
    },
    occurredAt: resolveDocumentDate(
      document,
      prevailing.currency,
      isRefund,
      input,
    ),
  };
  const merchant = findDocumentMerchant(document, printedAmount);
  return {
    amount: fields.amount.amount,
    currency: fields.currency.currency,
    occurredAt: fields.occurredAt.occurredAt,
    merchant,
    category: classifyDocumentCategory(document, amounts, merchant),
    kind: findAppendedKind(input, document),
    flaggedFields: FLAGGABLE_FIELDS.filter(field => fields[field].isFlagged),
  };
}
