/** Lists a document's dates, each with its time and the score of its label. */
import {HALF_DAY_MS} from '../../calendar';
import {findTimes} from '../../datePatterns';
import type {DocumentRow} from '../documentText';
import {
  DATE_LABEL_SCORES,
  DEADLINE_SUFFIXES,
  REFUND_DATE_LABELS,
  UNRELATED_DATE_LABELS,
} from '../vocabulary/dateLabels';
import type {PrintedDate} from './dateOrder';

export interface DateCandidate extends PrintedDate {
  rowIndex: number;
  /** Negative for the date of something other than the payment, such as an arrival. */
  labelScore: number;
  timeOfDayMs: number | null;
}

const CONTEXT_LENGTH = 28;
const SCORES = {hasTime: 3, hasYear: 4, refundLabel: 14, deadline: -3};

export function findTimeOfDay(foldedText: string): number | null {
  // 8:53:47P, 6:02PMTable, 12h54m03s, 10点02分, and the Arabic p.m. and a.m.
  const [time] = findTimes(
    foldedText
      .replace(/:\d\d ?[ap]\b(?!\/)/, '$&m')
      .replace(/:\d\d ?pm(?=[a-z]{3})/, '$& ')
      .replace(/(\dh\d\d)m/, '$1 ')
      .replace(/(:\d\d) ?(?:مساء|م(?!\p{L}))/u, '$1pm ')
      .replace(/(:\d\d) ?(?:صباح|ص(?!\p{L}))/u, '$1am ')
      .replace('点', '时'),
  );
  if (!time) {
    return null;
  }
  const {timeOfDayMs} = time.value;
  const isAfternoon =
    timeOfDayMs < HALF_DAY_MS &&
    /(?:下午|晚上) ?$/.test(foldedText.slice(0, time.start));
  return timeOfDayMs + (isAfternoon ? HALF_DAY_MS : 0);
}

function scoreLabel(
  label: string,
  textAfter: string,
  isRefund: boolean,
): number {
  if (DEADLINE_SUFFIXES.test(textAfter)) {
    return SCORES.deadline;
  }
  if (
    isRefund &&
    (REFUND_DATE_LABELS.test(label) || textAfter.startsWith('退'))
  ) {
    return SCORES.refundLabel;
  }
  const score =
    DATE_LABEL_SCORES.find(([keywords]) => keywords.test(label))?.[1] ?? 0;
  return isRefund ? Math.min(score, 0) : score;
}

export function listDateCandidates(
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
            labelScore: scoreLabel(label, textAfter, isRefund),
            timeOfDayMs:
              findTimeOfDay(textAfter) ??
              findTimeOfDay(row.slice(start, end)) ??
              (index === 0 ? findTimeOfDay(textBefore) : null),
          };
    }),
  );
}

export function scoreCandidate({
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
