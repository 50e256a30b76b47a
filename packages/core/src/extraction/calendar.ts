/** Places stated dates and times on the sender's calendar. An epoch day counts local days since 1970-01-01. */
import {tzOffset} from '@date-fns/tz/tzOffset';
import {type Instant, toInstant} from '../dates';
import type {CalendarDate} from './datePatterns';
import type {ExtractionInput} from './types';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const HALF_DAY_MS = 12 * HOUR_MS;
export const DAY_MS = 24 * HOUR_MS;

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface SenderClock {
  sentAtMs: number;
  /** The epoch day of `sentAt`. */
  today: number;
  /** Milliseconds from local midnight to `sentAt`. */
  timeOfDayMs: number;
  utcOffsetMinutes: number;
  timeZone: string;
}

export interface ResolvedDay {
  epochDay: number;
  isFlagged: boolean;
}

export interface ResolvedTime {
  occurredAt: Instant;
  isFlagged: boolean;
}

const MONTH_FIRST_CURRENCIES = ['USD', 'PHP', 'CNY', 'JPY', 'KRW', 'TWD'];

export function createSenderClock({
  sentAt,
  timeZone,
}: Pick<ExtractionInput, 'sentAt' | 'timeZone'>): SenderClock {
  const [, sign, hours = 0, minutes = 0] =
    /([+-])(\d\d):(\d\d)$/.exec(sentAt) ?? [];
  const utcOffsetMinutes =
    (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  const sentAtMs = Date.parse(sentAt);
  const wallClockMs = sentAtMs + utcOffsetMinutes * MINUTE_MS;
  const today = Math.floor(wallClockMs / DAY_MS);
  return {
    sentAtMs,
    today,
    timeOfDayMs: wallClockMs - today * DAY_MS,
    utcOffsetMinutes,
    timeZone,
  };
}

/** Returns how the country of `currency` writes numeric dates. Canada uses both orders. */
export function getDateOrder(currency: string | null): DateOrder | null {
  if (currency === null || currency === 'CAD') {
    return null;
  }
  return MONTH_FIRST_CURRENCIES.includes(currency) ? 'monthFirst' : 'dayFirst';
}

function findLatestEpochDay(month: number, day: number, today: number): number {
  for (let year = new Date(today * DAY_MS).getUTCFullYear(); ; year--) {
    const date = new Date(Date.UTC(year, month - 1, day));
    const epochDay = date.getTime() / DAY_MS;
    // February 29 overflows into March in a common year.
    if (!(epochDay > today || date.getUTCMonth() === month)) {
      return epochDay;
    }
  }
}

/** A date without a year is the latest one not after today. Flags a future date, and an ambiguous one without `order`. */
export function resolveDate(
  date: CalendarDate,
  order: DateOrder | null,
  clock: SenderClock,
): ResolvedDay {
  const [month, day] =
    date.isOrderAmbiguous && order === 'monthFirst'
      ? [date.day, date.month]
      : [date.month, date.day];
  const epochDay =
    date.year === null
      ? findLatestEpochDay(month, day, clock.today)
      : Date.UTC(date.year, month - 1, day) / DAY_MS;
  return {
    epochDay,
    isFlagged:
      epochDay > clock.today || (date.isOrderAmbiguous && order === null),
  };
}

function getZoneOffsetMinutes(timeZone: string, epochMs: number): number {
  return tzOffset(timeZone, new Date(epochMs));
}

/**
 * Converts a local day and time to an instant. `timeZone` corrects for daylight saving only where it reproduces the
 * offset of `sentAt`, because Hermes rejects some zones (`tzOffset` returns NaN) and misreads others.
 */
export function toOccurredAt(
  epochDay: number,
  timeOfDayMs: number,
  clock: SenderClock,
): Instant {
  const {sentAtMs, utcOffsetMinutes, timeZone} = clock;
  const wallClockMs = epochDay * DAY_MS + timeOfDayMs;
  const fixedOffsetMs = wallClockMs - utcOffsetMinutes * MINUTE_MS;
  const zoneOffsetMinutes = getZoneOffsetMinutes(timeZone, fixedOffsetMs);
  if (
    zoneOffsetMinutes === utcOffsetMinutes ||
    getZoneOffsetMinutes(timeZone, sentAtMs) !== utcOffsetMinutes
  ) {
    return toInstant(fixedOffsetMs);
  }
  const estimatedMs = wallClockMs - zoneOffsetMinutes * MINUTE_MS;
  return toInstant(
    wallClockMs - getZoneOffsetMinutes(timeZone, estimatedMs) * MINUTE_MS,
  );
}
