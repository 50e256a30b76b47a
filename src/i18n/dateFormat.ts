import {
  countDaysBetween,
  type DateRange,
  getLocalDate,
  getLocalTime,
  type Instant,
  type LocalDate,
  type Locale,
  parseLocalDate,
} from '@tallygoose/core';
import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {zhCN} from 'date-fns/locale/zh-CN';
import type {dates} from './resources';
import {i18n} from '.';

const DATE_LOCALES = {en: enUS, zh: zhCN};

type PatternName = keyof typeof dates.en.patterns;

export type DateFormat = ReturnType<typeof createDateFormat>;

/** Returns the date formats of `locale`. A date in the year of `today` is shown without the year. */
export function createDateFormat(locale: Locale, today: LocalDate) {
  const t = i18n.getFixedT(locale);

  const formatPattern = (localDate: LocalDate, patternName: PatternName) =>
    format(parseLocalDate(localDate), t(`dates.patterns.${patternName}`), {
      locale: DATE_LOCALES[locale],
    });

  /** `6 Jan`, or `6 Jan 2026`. */
  const formatDate = (localDate: LocalDate) =>
    formatPattern(
      localDate,
      localDate.slice(0, 4) === today.slice(0, 4) ? 'day' : 'dayWithYear',
    );

  /** `Today`, `Yesterday`, or the date. */
  const formatRelativeDate = (localDate: LocalDate) =>
    [t('dates.today'), t('dates.yesterday')][
      countDaysBetween(localDate, today)
    ] ?? formatDate(localDate);

  /** `Yesterday 21:00`, on the clock of `utcOffsetMinutes`. */
  const formatDateTime = (instant: Instant, utcOffsetMinutes: number) =>
    `${formatRelativeDate(getLocalDate(instant, utcOffsetMinutes))} ${getLocalTime(instant, utcOffsetMinutes)}`;

  const formatDateRange = ({startDate, endDate}: DateRange) =>
    startDate === endDate
      ? formatDate(startDate)
      : `${formatDate(startDate)} – ${formatDate(endDate)}`;

  return {
    formatPattern,
    formatDate,
    formatRelativeDate,
    formatDateTime,
    formatDateRange,
  };
}
