/**
 * Calendar arithmetic on UTC offsets. Nothing here reads the process's time zone, so results are the same on every
 * device, and on Hermes, whose `Date` keeps the old zone after travel.
 */
import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';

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

const addDays = (localDate: LocalDate, dayCount: number): LocalDate =>
  formatIsoDate(new Date(Date.parse(localDate) + dayCount * millisecondsInDay));

/** Clamps the day to the last one of a shorter month. */
function addMonths(localDate: LocalDate, monthCount: number): LocalDate {
  const date = new Date(localDate);
  const dayOfMonth = date.getUTCDate();
  // Day 0 is the last day of the previous month.
  date.setUTCMonth(date.getUTCMonth() + monthCount + 1, 0);
  date.setUTCDate(Math.min(dayOfMonth, date.getUTCDate()));
  return formatIsoDate(date);
}

export function addPeriods(
  localDate: LocalDate,
  period: Period,
  count: number,
): LocalDate {
  switch (period) {
    case 'day':
      return addDays(localDate, count);
    case 'week':
      return addDays(localDate, 7 * count);
    case 'month':
      return addMonths(localDate, count);
    case 'year':
      return addMonths(localDate, 12 * count);
  }
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(
  startDate: LocalDate,
  endDate: LocalDate,
): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

function getPeriodStart(localDate: LocalDate, period: Period): LocalDate {
  switch (period) {
    case 'day':
      return localDate;
    case 'week':
      return addDays(localDate, 1 - (new Date(localDate).getUTCDay() || 7));
    case 'month':
      return `${localDate.slice(0, 7)}-01`;
    case 'year':
      return `${localDate.slice(0, 4)}-01-01`;
  }
}

/** Returns the period that contains `localDate`. Weeks start on Monday. */
export function getPeriodRange(
  localDate: LocalDate,
  period: Period,
): DateRange {
  const startDate = getPeriodStart(localDate, period);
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
