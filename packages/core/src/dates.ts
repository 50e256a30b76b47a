/**
 * Calendar arithmetic on UTC offsets. Nothing here reads the process's time zone, so results are the same on every
 * device, and on Hermes, whose `Date` keeps the old zone after travel.
 */
import {UTCDateMini} from '@date-fns/utc/date/mini';
import {add} from 'date-fns/add';
import {millisecondsInMinute} from 'date-fns/constants';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {startOfDay} from 'date-fns/startOfDay';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';
import {startOfMonth} from 'date-fns/startOfMonth';
import {startOfYear} from 'date-fns/startOfYear';

/** A UTC instant in the format of `Date.toISOString`, which sorts chronologically as text. */
export type Instant = string;

/** A calendar day, `YYYY-MM-DD`. */
export type LocalDate = string;

/** A wall-clock time, `HH:mm`. */
export type LocalTime = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const PERIODS = ['day', 'week', 'month', 'year'] as const;

export type Period = (typeof PERIODS)[number];

const START_OF_PERIOD = {
  day: startOfDay,
  week: startOfISOWeek,
  month: startOfMonth,
  year: startOfYear,
};

const formatIsoDate = (date: Date): LocalDate =>
  date.toISOString().slice(0, 10);

function applyUtcOffset(instant: Instant, utcOffsetMinutes: number): Date {
  return new Date(
    Date.parse(instant) + utcOffsetMinutes * millisecondsInMinute,
  );
}

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

/** Returns a date for date-fns whose calendar fields are those of `localDate` in any time zone. */
export function parseLocalDate(localDate: LocalDate): Date {
  return new UTCDateMini(localDate);
}

export function getLocalDate(
  instant: Instant,
  utcOffsetMinutes: number,
): LocalDate {
  return formatIsoDate(applyUtcOffset(instant, utcOffsetMinutes));
}

export function getLocalTime(
  instant: Instant,
  utcOffsetMinutes: number,
): LocalTime {
  return applyUtcOffset(instant, utcOffsetMinutes).toISOString().slice(11, 16);
}

export function combineDateAndTime(
  localDate: LocalDate,
  localTime: LocalTime,
  utcOffsetMinutes: number,
): Instant {
  return applyUtcOffset(
    `${localDate}T${localTime}:00.000Z`,
    -utcOffsetMinutes,
  ).toISOString();
}

/** `+03:00`, or `-05:30`. */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  return (
    (utcOffsetMinutes < 0 ? '-' : '+') +
    getLocalTime(toInstant(0), Math.abs(utcOffsetMinutes))
  );
}

/** `2027-01-07T09:30:00.000+03:00`. */
export function formatOffsetDateTime(
  instant: Instant,
  utcOffsetMinutes: number,
): string {
  return applyUtcOffset(instant, utcOffsetMinutes)
    .toISOString()
    .replace('Z', formatUtcOffset(utcOffsetMinutes));
}

export function addPeriods(
  localDate: LocalDate,
  period: Period,
  count: number,
): LocalDate {
  return formatIsoDate(add(parseLocalDate(localDate), {[`${period}s`]: count}));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(
  startDate: LocalDate,
  endDate: LocalDate,
): number {
  return differenceInCalendarDays(
    parseLocalDate(endDate),
    parseLocalDate(startDate),
  );
}

/** Returns the period that contains `localDate`. Weeks start on Monday. */
export function getPeriodRange(
  localDate: LocalDate,
  period: Period,
): DateRange {
  const startDate = formatIsoDate(
    START_OF_PERIOD[period](parseLocalDate(localDate)),
  );
  return {
    startDate,
    endDate: addPeriods(addPeriods(startDate, period, 1), 'day', -1),
  };
}

/** Returns `startDate` and each later date of the range that is a whole number of periods from it. */
export function listPeriodStarts(
  {startDate, endDate}: DateRange,
  period: Period,
): LocalDate[] {
  const dates: LocalDate[] = [];
  for (
    let date = startDate;
    date <= endDate;
    date = addPeriods(startDate, period, dates.length)
  ) {
    dates.push(date);
  }
  return dates;
}
