/** Tells payments, invoices and receipts apart by their wording. */
import type {AttachmentKind} from '../../records';
import type {Keywords} from '../keywordPatterns';
import {foldText, normalizeText} from '../normalize';
import {parseDocumentText} from './documentText';
import {findInvoiceQr} from './invoiceQr';
import {
  BILL_MARKERS,
  CONVERSATIONAL_DAYS,
  DECISIVE_NOTICE_MARKERS,
  GENERATED_TEXT_TRAITS,
  INVOICE_MARKERS,
  INVOICE_TITLES,
  NOTICE_TITLES,
  NOTICE_TRAITS,
  PAYMENT_SCREEN_MARKERS,
  TILL_MARKERS,
} from './vocabulary/documentMarkers';

const BILL_MARKER_WEIGHT = 2;
const MIN_NOTICE_TRAIT_COUNT = 2;
const MESSAGE_TRAITS = [...NOTICE_TRAITS, ...GENERATED_TEXT_TRAITS];

function hasNoticeWording(
  foldedText: string,
  traits: readonly Keywords[],
): boolean {
  return (
    DECISIVE_NOTICE_MARKERS.test(foldedText) ||
    traits.filter(trait => trait.test(foldedText)).length >=
      MIN_NOTICE_TRAIT_COUNT
  );
}

/** True for a pasted bank or wallet notice, false for a sentence that a person typed. */
export function isPaymentNotice(text: string): boolean {
  const foldedText = foldText(normalizeText(text));
  return (
    hasNoticeWording(foldedText, MESSAGE_TRAITS) &&
    !CONVERSATIONAL_DAYS.test(foldedText)
  );
}

/** True for the recognized text of a wallet screen, a banking app or a bank's message. */
export function isPaymentScreen(foldedText: string): boolean {
  const screenMarkerCount =
    PAYMENT_SCREEN_MARKERS.countDistinct(foldedText) +
    Number(hasNoticeWording(foldedText, NOTICE_TRAITS));
  return (
    NOTICE_TITLES.test(foldedText) ||
    screenMarkerCount >
      BILL_MARKER_WEIGHT * BILL_MARKERS.countDistinct(foldedText)
  );
}

export function classifyAttachmentKind(
  text: string,
  qrPayloads: readonly string[],
): AttachmentKind {
  const {foldedText} = parseDocumentText(text);
  // A ZATCA code is no evidence: every Saudi till receipt has one.
  if (
    findInvoiceQr(qrPayloads)?.currency === 'CNY' ||
    INVOICE_MARKERS.test(foldedText)
  ) {
    return 'invoice';
  }
  if (isPaymentScreen(foldedText)) {
    return 'screenshot';
  }
  return INVOICE_TITLES.test(foldedText) && !TILL_MARKERS.test(foldedText)
    ? 'invoice'
    : 'receipt';
}
