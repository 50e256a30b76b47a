/** What a sentence says about when an expense occurred, before it is placed on the calendar. */
import type {CalendarDate, ClockTime} from '../datePatterns';
import type {PhraseEntry} from '../phraseMatcher';
import {
  DAY_PARTS,
  type DayPart,
  RELATIVE_DAYS,
  RELATIVE_YEARS,
  VAGUE_DAYS,
} from '../vocabulary/timeWords';

export type DayReference =
  | {type: 'date'; date: CalendarDate}
  | {type: 'relative'; dayOffset: number}
  /** `weekday` is 0 for Monday. A numeric `week` is an offset from the current Monday-first week. */
  | {type: 'weekday'; weekday: number; week: 'latest' | 'beforeToday' | number}
  /** A null `day` is today's. A null `monthOffset` selects the latest such day. */
  | {type: 'dayOfMonth'; day: number | null; monthOffset: number | null};

export interface TimeExpression {
  day?: DayReference;
  dayPart?: DayPart;
  clockTime?: ClockTime;
  /** `clockTime` is in a spoken form (`at 8`, `八点`), which is as likely after noon as before. */
  isSpokenTime?: boolean;
  elapsedMs?: number;
  /** The year of a date that states none, relative to the current year. */
  yearOffset?: number;
  isUncertain?: boolean;
}

export function createRelativeDay(dayOffset: number): TimeExpression {
  return {day: {type: 'relative', dayOffset}};
}

/** The expressions that are fixed phrases. Those with a number or a weekday are patterns. */
export function listTimePhrases(): PhraseEntry<TimeExpression>[] {
  return [
    ...Object.entries(DAY_PARTS).map(
      ([dayPart, {phrases}]) =>
        [phrases, {dayPart: dayPart as DayPart}] as const,
    ),
    ...RELATIVE_DAYS.map(
      ([phrases, dayOffset, dayPart]) =>
        [phrases, {...createRelativeDay(dayOffset), dayPart}] as const,
    ),
    ...RELATIVE_YEARS.map(
      ([phrases, yearOffset]) => [phrases, {yearOffset}] as const,
    ),
    ...VAGUE_DAYS.map(
      ([phrases, dayOffset]) =>
        [
          phrases,
          {...createRelativeDay(dayOffset), isUncertain: true},
        ] as const,
    ),
  ];
}
