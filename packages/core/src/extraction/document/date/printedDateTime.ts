/** Selects the transaction or issue date among a document's dates, and the time that belongs to it. */
import type {ResolvedDay} from '../../calendar';
import type {DocumentRow} from '../documentText';
import {TIME_LABELS, TIME_RANGES} from '../vocabulary/dateLabels';
import {
  type DateCandidate,
  findTimeOfDay,
  listDateCandidates,
  scoreCandidate,
} from './dateCandidates';
import {
  type DateContext,
  findEvidentOrder,
  resolvePrintedDate,
} from './dateOrder';

export interface LocalDateTime extends ResolvedDay {
  timeOfDayMs: number | null;
}

interface SelectionContext extends DateContext {
  isRefund: boolean;
}

const MAX_PLAUSIBLE_AGE_DAYS = 12 * 365;
/** A date without a year that resolves further back than this can be a deadline in the coming weeks. */
const MAX_YEARLESS_AGE_DAYS = 325;
const MAX_BOOKING_LEAD_DAYS = 120;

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

/**
 * A time does not decide between two days, because a ticket prints one beside the day of travel. On a bill, a distant
 * date is usually a version or a code, unless it is the only timestamp: then `best` can be the date of the till's permit.
 */
function isConflictingDate(
  other: DateCandidate,
  best: DateCandidate,
  dayDistance: number,
  isPayment: boolean,
): boolean {
  if (
    isPayment ||
    (other.date.year !== null && dayDistance <= MAX_BOOKING_LEAD_DAYS)
  ) {
    return other.labelScore >= best.labelScore;
  }
  return (
    scoreCandidate(other) === scoreCandidate(best) ||
    (other.labelScore === 0 &&
      other.timeOfDayMs !== null &&
      best.timeOfDayMs === null)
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
  const hasConflict = candidates
    .filter(other => other.dateText !== best.dateText)
    .some(other => {
      const dayDistance = Math.abs(
        resolvePrintedDate(other, order, context).epochDay - epochDay,
      );
      return (
        dayDistance > 0 &&
        isConflictingDate(other, best, dayDistance, context.isPayment)
      );
    });
  const restatement = candidates.find(
    other => other.dateText === best.dateText && other.timeOfDayMs !== null,
  );
  const maxAgeDays =
    best.date.year === null && best.labelScore <= 0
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
      hasConflict ||
      best !== candidates[0] ||
      context.clock.today - epochDay > maxAgeDays,
  };
}
