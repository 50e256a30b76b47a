/** Selects the transaction or issue date of a document, and the time that belongs to it. */
import {type Instant, toInstant} from '../../../dates';
import {
  DAY_MS,
  type DateOrder,
  getDateOrder,
  HOUR_MS,
  type SenderClock,
  toOccurredAt,
} from '../../calendar';
import {type CalendarDate, findTimes} from '../../datePatterns';
import {type DocumentRow, parseDocumentText} from '../documentText';
import type {InvoiceQr} from '../invoiceQr';
import type {ParsedDocument} from '../types';
import {
  DATE_LABEL_SCORES,
  TIME_LABELS,
  TIME_RANGES,
  UNRELATED_DATE_LABELS,
} from '../vocabulary/dateLabels';
import {type DateConvention, resolvePrintedDate} from './dateOrder';
import {findPrintedDates} from './printedDates';

export interface ResolvedOccurredAt {
  occurredAt: Instant;
  isFlagged: boolean;
}

interface DateCandidate {
  date: CalendarDate;
  dateText: string;
  rowIndex: number;
  score: number;
}

interface LocalDateTime {
  epochDay: number;
  timeOfDayMs: number | null;
  isFlagged: boolean;
}

const LABEL_LENGTH = 24;
const SCORES = {hasTime: 3, hasYear: 4};
const RECENT_DAY_COUNTS = {payment: 31, bill: 7};
const YEAR_FIRST_CURRENCIES = ['CNY', 'JPY', 'KRW', 'TWD'];
const SAUDI_UTC_OFFSET_MS = 3 * HOUR_MS;

function findTimeOfDay(foldedRow = ''): number | null {
  const [time] = findTimes(
    foldedRow.replace(/(?<=:\d\d ?[ap])\b/, 'm').replace(/(?<=\dh\d\d)m/, ' '),
  );
  if (!time) {
    return null;
  }
  const {timeOfDayMs} = time.value;
  const isAfternoon =
    timeOfDayMs < DAY_MS / 2 &&
    /(?:下午|晚上) ?$/.test(foldedRow.slice(0, time.start));
  return timeOfDayMs + (isAfternoon ? DAY_MS / 2 : 0);
}

function listDateCandidates(
  rows: DocumentRow[],
  clock: SenderClock,
): DateCandidate[] {
  return rows.flatMap(({foldedText: row}, rowIndex) =>
    findPrintedDates(row, clock).flatMap(
      ({start, end, value: date}, index, matches) => {
        const previousRow = rows[rowIndex - 1]?.foldedText ?? '';
        const label =
          start === 0 &&
          previousRow.length <= LABEL_LENGTH &&
          !/\d/.test(previousRow)
            ? previousRow
            : row.slice(
                Math.max(matches[index - 1]?.end ?? 0, start - LABEL_LENGTH),
                start,
              );
        const score =
          (DATE_LABEL_SCORES.find(([keywords]) => keywords.test(label))?.[1] ??
            0) +
          (/\d[:时h]\d\d/.test(
            row.slice(Math.max(0, start - LABEL_LENGTH), end + LABEL_LENGTH),
          )
            ? SCORES.hasTime
            : 0) +
          (date.year === null ? 0 : SCORES.hasYear);
        return UNRELATED_DATE_LABELS.test(label)
          ? []
          : [{date, dateText: row.slice(start, end), rowIndex, score}];
      },
    ),
  );
}

/** A date such as `12/28/2026` shows the order of the document's other dates. */
function findEvidentOrder(candidates: DateCandidate[]): DateOrder | null {
  const evidence = candidates.find(
    ({date, dateText}) =>
      date.day > 12 && /^\d\d?[-/.]\d\d?[-/.]\d/.test(dateText),
  );
  if (!evidence) {
    return null;
  }
  return parseInt(evidence.dateText, 10) === evidence.date.day
    ? 'dayFirst'
    : 'monthFirst';
}

/** Looks in the date's row, then in a row labelled as the time, then in the neighbouring rows. */
function findTimeForDate(
  rows: DocumentRow[],
  {rowIndex, dateText}: DateCandidate,
): number | null {
  const [textBefore, textAfter] =
    rows[rowIndex]?.foldedText.split(dateText) ?? [];
  const otherRows = [
    ...rows.filter(
      row =>
        TIME_LABELS.test(row.foldedText) &&
        !/\d[-/月]\d+[-/日]/.test(row.foldedText),
    ),
    // The first row of a screenshot is the status bar.
    ...[
      rows[rowIndex + 1],
      rowIndex > 1 ? rows[rowIndex - 1] : undefined,
    ].filter(
      row =>
        row &&
        !TIME_RANGES.test(row.foldedText) &&
        !/\d[-/月]\d+[-/日]/.test(row.foldedText),
    ),
  ];
  return (
    [textAfter, textBefore, ...otherRows.map(row => row?.foldedText)]
      .map(findTimeOfDay)
      .find(time => time !== null) ?? null
  );
}

function findDateTime(
  rows: DocumentRow[],
  convention: DateConvention,
  clock: SenderClock,
): LocalDateTime | null {
  const candidates = listDateCandidates(rows, clock);
  const order = findEvidentOrder(candidates) ?? convention.order;
  const [best] = candidates.sort((left, right) => right.score - left.score);
  return best
    ? {
        ...resolvePrintedDate(
          best.date,
          best.dateText,
          {...convention, order},
          clock,
        ),
        timeOfDayMs: findTimeForDate(rows, best),
      }
    : null;
}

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

export function resolveDocumentDate(
  document: ParsedDocument,
  currency: string | null,
  clock: SenderClock,
): ResolvedOccurredAt {
  const {rows, isPayment, invoiceQr, regionCurrency} = document;
  const issuerCurrency = regionCurrency ?? currency;
  const convention: DateConvention = {
    order: getDateOrder(issuerCurrency),
    isYearFirst: YEAR_FIRST_CURRENCIES.includes(issuerCurrency ?? ''),
    recentDayCount: RECENT_DAY_COUNTS[isPayment ? 'payment' : 'bill'],
  };
  const printed = findDateTime(rows, convention, clock);
  const encoded =
    invoiceQr &&
    findDateTime(parseDocumentText(invoiceQr.issuedAt).rows, convention, clock);
  const dateTime = encoded
    ? mergeQrDateTime(printed, encoded, invoiceQr)
    : printed;
  // Every bill has a date, so a missing one was unreadable. A notice without one has just arrived.
  return dateTime
    ? {
        occurredAt: toOccurredAt(
          dateTime.epochDay,
          dateTime.timeOfDayMs ?? clock.timeOfDayMs,
          clock,
        ),
        isFlagged: dateTime.isFlagged,
      }
    : {occurredAt: toInstant(clock.sentAtMs), isFlagged: !isPayment};
}
