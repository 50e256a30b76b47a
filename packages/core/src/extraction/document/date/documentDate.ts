/** Combines a document's printed date with the one in its QR code. */
import {toInstant} from '../../../dates';
import {
  createSenderClock,
  DAY_MS,
  getDateOrder,
  HOUR_MS,
  type ResolvedTime,
  toOccurredAt,
} from '../../calendar';
import {getLocalCurrency} from '../../currency';
import {parseSentence} from '../../sentence/parseSentence';
import {combinePatterns} from '../../textMatch';
import type {ExtractionInput} from '../../types';
import {findPlausibleTerms} from '../documentCurrency';
import {parseDocumentText} from '../documentText';
import type {InvoiceQr} from '../invoiceQr';
import type {ParsedDocument} from '../types';
import {UNRELATED_DATE_LABELS} from '../vocabulary/dateLabels';
import {findPrintedDateTime, type LocalDateTime} from './printedDateTime';

const RECENT_DAY_COUNTS = {payment: 62, bill: 7};
const SAUDI_UTC_OFFSET_MS = 3 * HOUR_MS;

/** A time or a day without a full date. A time without a word before it can be the status bar's. */
const RELATIVE_TIME = combinePatterns({
  // Yesterday, 8:31 AM; 19日19时10分; at 14:05
  timeAfterDayOrLabel:
    /(?:(?:to|yester|mon|tues|wednes|thurs|fri|satur|sun)day|[今昨前][天日]|(?:星期|周)[一二三四五六日]|\d\d?日|\bat|(?<=于|time|时间))[,: ]{0,3}(?:at |[上下中]午 ?)?\d\d?(?::\d\d(?::\d\d)?|时\d\d?分)(?: ?[ap]m)?/,
  // 您的卡14:05消费
  timeInChineseProse: /(?<=[\u4e00-\u9fff])\d\d?:\d\d(?=[\u4e00-\u9fff])/,
  yesterday: /\byesterday\b|昨[天日]/,
  // 19日, but not 19日元 or 7日内
  dayOfMonth: /(?<!\d[.,]?)\d\d?日(?![元币圆内前后起])/,
});
/** Has the form of a date. It applies to rows in which no valid date was found. */
const UNREADABLE_DATE = combinePatterns({
  // 2026-19-45
  threeNumbers: /\d[-/]\d\d?[-/]\d/,
  // 19/45
  twoNumbers: /\b(?!24\/7)\d\d?\/\d\d?\b/,
  // 0915 10:00
  digitsBeforeTime: /(?<![a-z]-?)\d{4} \d\d:\d\d/,
  chineseDate: /\d年|\d月\d/,
});
const TIME_LABEL_LENGTH = 12;
const DATE_FIELD =
  /(?:交易|支付|付款|消费|转账|退款|创建)(?:时间|日期)|^(?:date|on) ?:/m;

/** The printed time wins where the days agree, because it is certain to be local. */
function mergeQrDateTime(
  printed: LocalDateTime | null,
  encoded: LocalDateTime,
  {isMarkedUtc}: InvoiceQr,
): LocalDateTime {
  const canBeNextDay =
    isMarkedUtc && (encoded.timeOfDayMs ?? 0) + SAUDI_UTC_OFFSET_MS >= DAY_MS;
  const dayDifference = printed ? printed.epochDay - encoded.epochDay : null;
  if (
    printed &&
    (dayDifference === 0 || (dayDifference === 1 && canBeNextDay))
  ) {
    return {
      ...printed,
      timeOfDayMs: printed.timeOfDayMs ?? encoded.timeOfDayMs,
      isFlagged: encoded.isFlagged,
    };
  }
  return isMarkedUtc && encoded.timeOfDayMs !== null
    ? {
        ...encoded,
        timeOfDayMs: encoded.timeOfDayMs + SAUDI_UTC_OFFSET_MS,
        isFlagged: encoded.isFlagged || canBeNextDay,
      }
    : encoded;
}

/** Ignores the time of something else, such as an expected delivery. */
function findRelativeTime(foldedText: string): string | null {
  const match = RELATIVE_TIME.exec(foldedText);
  const label = foldedText.slice(0, match?.index).slice(-TIME_LABEL_LENGTH);
  return match && !UNRELATED_DATE_LABELS.test(label) ? match[0] : null;
}

/** Every bill has a date, so a missing one was unreadable. A notice without a date field has just arrived. */
function resolveUndated(
  {rows, foldedText, isPayment}: ParsedDocument,
  input: ExtractionInput,
): ResolvedTime {
  const text = isPayment && findRelativeTime(foldedText);
  const draft = text ? parseSentence({...input, text})[0]?.draft : null;
  return {
    occurredAt: draft?.occurredAt ?? toInstant(Date.parse(input.sentAt)),
    isFlagged:
      !isPayment ||
      (!draft && DATE_FIELD.test(foldedText)) ||
      rows.some(
        row => row.dates.length === 0 && UNREADABLE_DATE.test(row.foldedText),
      ) ||
      draft?.flaggedFields.includes('occurredAt') === true,
  };
}

/**
 * A bank reports purchases in any currency, so one in dollars or yen does not show that it writes the month first. A
 * balance in the sender's local currency shows a local bank.
 */
function getIssuerCurrency(
  document: ParsedDocument,
  currency: string | null,
): string | null {
  const {foldedText, isPayment, regionCurrency, timeZone} = document;
  if (!isPayment) {
    return currency;
  }
  const localCurrency = getLocalCurrency(timeZone);
  const isLocal =
    currency === localCurrency ||
    findPlausibleTerms(foldedText, document).some(
      ({value}) => value.defaultCurrency === localCurrency,
    );
  const foreignCurrency =
    getDateOrder(currency) === 'dayFirst' ? currency : null;
  return regionCurrency ?? (isLocal ? localCurrency : foreignCurrency);
}

/** `currency` is the document's prevailing one. */
export function resolveDocumentDate(
  document: ParsedDocument,
  currency: string | null,
  isRefund: boolean,
  input: ExtractionInput,
): ResolvedTime {
  const {rows, isPayment, invoiceQr} = document;
  const clock = createSenderClock(input);
  const context = {
    clock,
    isPayment,
    isRefund: isPayment && isRefund,
    issuerCurrency: getIssuerCurrency(document, currency),
    recentDayCount: RECENT_DAY_COUNTS[isPayment ? 'payment' : 'bill'],
  };
  const printed = findPrintedDateTime(rows, context);
  const encoded =
    invoiceQr &&
    findPrintedDateTime(parseDocumentText(invoiceQr.issuedAt).rows, context);
  const dateTime = encoded
    ? mergeQrDateTime(printed, encoded, invoiceQr)
    : printed;
  return dateTime
    ? {
        occurredAt: toOccurredAt(
          dateTime.epochDay,
          dateTime.timeOfDayMs ?? clock.timeOfDayMs,
          clock,
        ),
        isFlagged: dateTime.isFlagged,
      }
    : resolveUndated(document, input);
}
