/** Selects the transaction or issue date among a document's dates, and the time that belongs to it. */
import {DAY_MS, type ResolvedDay} from '../../calendar';
import {findTimes} from '../../datePatterns';
import type {DocumentRow} from '../documentText';
import {
  DATE_LABEL_SCORES,
  REFUND_DATE_LABELS,
  TIME_LABELS,
  TIME_RANGES,
  UNRELATED_DATE_LABELS,
} from '../vocabulary/dateLabels';
import {
  type DateContext,
  findEvidentOrder,
  type PrintedDate,
  resolvePrintedDate,
} from './dateOrder';

export interface LocalDateTime extends ResolvedDay {
  timeOfDayMs: number | null;
}

interface SelectionContext extends DateContext {
  isPayment: boolean;
  isRefund: boolean;
}

interface DateCandidate extends PrintedDate {
  rowIndex: number;
  /** Negative for the date of something other than the payment, such as an arrival. */
  labelScore: number;
  timeOfDayMs: number | null;
}

const CONTEXT_LENGTH = 28;
const MAX_PLAUSIBLE_AGE_DAYS = 12 * 365;
/** A date without a year that resolves further back than this can be a deadline in the coming weeks. */
const MAX_YEARLESS_AGE_DAYS = 325;
const SCORES = {hasTime: 3, hasYear: 4, refundLabel: 14};

function findTimeOfDay(foldedText: string): number | null {
  // 8:53:47P, 12h54m03s, 10点02分
  const [time] = findTimes(
    foldedText
      .replace(/:\d\d ?[ap]\b/, '$&m')
      .replace(/(\dh\d\d)m/, '$1 ')
      .replace('点', '时'),
  );
  if (!time) {
    return null;
  }
  const {timeOfDayMs} = time.value;
  const isAfternoon =
    timeOfDayMs < DAY_MS / 2 &&
    /(?:下午|晚上) ?$/.test(foldedText.slice(0, time.start));
  return timeOfDayMs + (isAfternoon ? DAY_MS / 2 : 0);
}

function scoreLabel(label: string, isRefund: boolean): number {
  const score =
    DATE_LABEL_SCORES.find(([keywords]) => keywords.test(label))?.[1] ?? 0;
  if (!isRefund) {
    return score;
  }
  return REFUND_DATE_LABELS.test(label)
    ? SCORES.refundLabel
    : Math.min(score, 0);
}

function listDateCandidates(
  rows: DocumentRow[],
  isRefund: boolean,
): DateCandidate[] {
  return rows.flatMap(({foldedText: row, dates}, rowIndex) =>
    dates.flatMap(({start, end, value: date}, index, matches) => {
      const textBefore = row.slice(
        Math.max(matches[index - 1]?.end ?? 0, start - CONTEXT_LENGTH),
        start,
      );
      const textAfter = row.slice(
        end,
        Math.min(matches[index + 1]?.start ?? Infinity, end + CONTEXT_LENGTH),
      );
      const previousRow = rows[rowIndex - 1];
      const label =
        start === 0 &&
        previousRow?.cells.length === 1 &&
        /^\D{0,24}$/.test(previousRow.foldedText)
          ? previousRow.foldedText
          : textBefore;
      return UNRELATED_DATE_LABELS.test(label)
        ? []
        : {
            date,
            dateText: row.slice(start, end),
            rowIndex,
            labelScore: scoreLabel(label, isRefund),
            timeOfDayMs:
              findTimeOfDay(textAfter) ??
              findTimeOfDay(row.slice(start, end)) ??
              (index === 0 ? findTimeOfDay(textBefore) : null),
          };
    }),
  );
}

function scoreCandidate({
  date,
  labelScore,
  timeOfDayMs,
}: DateCandidate): number {
  return (
    labelScore +
    (timeOfDayMs === null ? 0 : SCORES.hasTime) +
    (date.year === null ? 0 : SCORES.hasYear)
  );
}

/** Looks in a row labelled as the time, then in the rows beside the date's. A row with a date has its own time. */
function findSeparateTime(
  rows: DocumentRow[],
  dateRowIndex: number,
): number | null {
  const labelledRows = rows.filter(row => TIME_LABELS.test(row.foldedText));
  // The first row of a screenshot is the status bar.
  const adjacentRows = rows
    .slice(Math.max(1, dateRowIndex - 1), dateRowIndex + 2)
    .reverse()
    .filter(row => !TIME_RANGES.test(row.foldedText));
  return (
    [...labelledRows, ...adjacentRows]
      .filter(row => row.dates.length === 0)
      .map(row => findTimeOfDay(row.foldedText))
      .find(timeOfDayMs => timeOfDayMs !== null) ?? null
  );
}

export function findPrintedDateTime(
  rows: DocumentRow[],
  context: SelectionContext,
): LocalDateTime | null {
  const candidates = listDateCandidates(rows, context.isRefund).sort(
    (left, right) => scoreCandidate(right) - scoreCandidate(left),
  );
  const order = findEvidentOrder(candidates);
  // A ticket's day of travel can follow the day of payment.
  const best =
    candidates.find(
      candidate =>
        resolvePrintedDate(candidate, order, context).epochDay <=
        context.clock.today + 1,
    ) ?? candidates[0];
  if (!best) {
    return null;
  }
  const {epochDay, isFlagged} = resolvePrintedDate(best, order, context);
  // One time printed with two different dates means that one of them is misread.
  const isContradicted =
    best.timeOfDayMs !== null &&
    candidates.some(
      other =>
        other.timeOfDayMs === best.timeOfDayMs &&
        other.dateText.replace(/\d/g, '0') ===
          best.dateText.replace(/\d/g, '0') &&
        other.dateText !== best.dateText,
    );
  // Only a label decides between the days of a payment.
  const hasRival = candidates.some(
    other =>
      other.dateText !== best.dateText &&
      (context.isPayment
        ? other.labelScore >= best.labelScore
        : scoreCandidate(other) === scoreCandidate(best)) &&
      resolvePrintedDate(other, order, context).epochDay !== epochDay,
  );
  const restatement = candidates.find(
    other => other.dateText === best.dateText && other.timeOfDayMs !== null,
  );
  const maxAgeDays =
    best.date.year === null && scoreCandidate(best) <= 0
      ? MAX_YEARLESS_AGE_DAYS
      : MAX_PLAUSIBLE_AGE_DAYS;
  return {
    epochDay,
    timeOfDayMs:
      best.timeOfDayMs ??
      findSeparateTime(rows, best.rowIndex) ??
      restatement?.timeOfDayMs ??
      null,
    isFlagged:
      isFlagged ||
      isContradicted ||
      hasRival ||
      best !== candidates[0] ||
      context.clock.today - epochDay > maxAgeDays,
  };
}
