import {
  countDaysBetween,
  type DateRange,
  getLocalDate,
  getLocalTime,
  type Instant,
  type LocalDate,
  type Locale,
} from '@tallygoose/core';
import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {zhCN} from 'date-fns/locale/zh-CN';
import {parseISO} from 'date-fns/parseISO';
import type {dates} from './resources';
import {i18n} from '.';

const DATE_LOCALES = {en: enUS, zh: zhCN};

type PatternName = keyof typeof dates.en.patterns;

export type DateFormat = ReturnType<typeof createDateFormat>;

/** Word joiners keep a line from breaking inside a Chinese date. */
const joinDateUnits = (text: string) =>
  text.replace(/[年月日]/g, '\u2060$&\u2060');

/** Returns the date formats of `locale`. A date in the year of `today` is shown without the year. */
export function createDateFormat(locale: Locale, today: LocalDate) {
  const t = i18n.getFixedT(locale);

  // `format` reads the process's time zone, in which a change of offset can move midnight to another day, but not noon.
  const formatPattern = (localDate: LocalDate, patternName: PatternName) =>
    format(parseISO(`${localDate}T12:00`), t(`dates.patterns.${patternName}`), {
      locale: DATE_LOCALES[locale],
    });

  const isInCurrentYear = (localDate: LocalDate) =>
    localDate.slice(0, 4) === today.slice(0, 4);

  /** `6 Jan`, or `6 Jan 2026`. */
  const formatDate = (localDate: LocalDate) =>
    formatPattern(
      localDate,
      isInCurrentYear(localDate) ? 'day' : 'dayWithYear',
    );

  /** `Today`, `Yesterday`, or the date. */
  const formatRelativeDate = (localDate: LocalDate) =>
    [t('dates.today'), t('dates.yesterday')][
      countDaysBetween(localDate, today)
    ] ?? formatDate(localDate);

  /** `Yesterday 21:00`, on the clock of `utcOffsetMinutes`. */
  const formatDateTime = (instant: Instant, utcOffsetMinutes: number) =>
    `${formatRelativeDate(getLocalDate(instant, utcOffsetMinutes))} ${getLocalTime(instant, utcOffsetMinutes)}`;

  /** Both dates have a year if either needs one, because a single year reads as that of both. */
  function formatDateRange({startDate, endDate}: DateRange) {
    const bounds = startDate === endDate ? [startDate] : [startDate, endDate];
    const patternName = bounds.every(isInCurrentYear) ? 'day' : 'dayWithYear';
    return bounds
      .map(bound => joinDateUnits(formatPattern(bound, patternName)))
      .join(' – ');
  }

  return {
    formatPattern,
    formatDate,
    formatRelativeDate,
    formatDateTime,
    formatDateRange,
  };
}
