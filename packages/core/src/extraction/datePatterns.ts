/** Finds calendar dates and clock times in folded text. Relative and abbreviated forms are in sentence/. */
import {parseChineseNumber} from './chineseNumerals';
import {
  findPatternMatches,
  type PatternRule,
  type TextMatch,
} from './textMatch';

export interface CalendarDate {
  year: number | null;
  /** 1 to 12. */
  month: number;
  day: number;
  /** `day` and `month` were read day first, and are also valid when swapped. */
  isOrderAmbiguous: boolean;
}

export interface ClockTime {
  /** Milliseconds since local midnight. */
  timeOfDayMs: number;
  /** The hour is 1 to 12 without a leading zero, and nothing states the half of the day. */
  isTwelveHourAmbiguous: boolean;
}

const MONTH_ABBREVIATIONS =
  'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
export const MONTH_NAME_SOURCE =
  '(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])';

/** Recognized text often loses the space between a date and its time. */
const DATE_END = '(?:(?![.,:]?\\d)|(?=,?\\d\\d:\\d\\d))';
const LEAP_YEAR = 2000;

export function parseMonthName(monthName = ''): number {
  return MONTH_ABBREVIATIONS.indexOf(monthName.slice(0, 3)) + 1;
}

/** Reads digits or a Chinese numeral. Returns NaN for anything else. */
export function parseInteger(text = ''): number {
  return Number(/^\d+$/.test(text) ? text : (parseChineseNumber(text) ?? NaN));
}

/** Returns null for a day that the calendar lacks. A two-digit `yearText` is in the 21st century. */
export function createCalendarDate(
  yearText: string | undefined,
  month: number,
  day: number,
): CalendarDate | null {
  const year = yearText
    ? parseInteger(yearText) + (yearText.length === 2 ? 2000 : 0)
    : null;
  const date = new Date(Date.UTC(year ?? LEAP_YEAR, month - 1, day));
  const isValid =
    date.getUTCMonth() === month - 1 &&
    date.getUTCDate() === day &&
    (year === null || (year > 1900 && year < 2100));
  return isValid ? {year, month, day, isOrderAmbiguous: false} : null;
}

/** Reads two numbers as day and month, or as month and day when only that is valid. */
export function createNumericDate(
  yearText: string | undefined,
  first: number,
  second: number,
): CalendarDate | null {
  const dayFirstDate = createCalendarDate(yearText, second, first);
  return dayFirstDate
    ? {...dayFirstDate, isOrderAmbiguous: first <= 12 && first !== second}
    : createCalendarDate(yearText, first, second);
}

const DATE_RULES: PatternRule<CalendarDate>[] = [
  {
    // 2026-12-22
    pattern: new RegExp(
      `(?<!\\d)(\\d{4})([-/.])(\\d\\d?)\\2(\\d\\d?)${DATE_END}(?:t(?=\\d)|日)?`,
      'g',
    ),
    parseMatch: ([, year, , month, day]) =>
      createCalendarDate(year, Number(month), Number(day)),
  },
  {
    // 19/12/2026, 5/16/26
    pattern: new RegExp(
      `(?<!\\d[-/.]?)(\\d\\d?)([-/.])(\\d\\d?)\\2(\\d{4}|\\d\\d)${DATE_END}`,
      'g',
    ),
    parseMatch: ([, first, , second, year]) =>
      createNumericDate(year, Number(first), Number(second)),
  },
  {
    // 2026年9月5日, 十二月二十八号
    pattern:
      /(?:([\d〇零一二三四五六七八九]{4}|\d\d) ?年 ?)?(1[0-2]|0?\d|十[一二]?|[一二三四五六七八九]) ?月 ?(\d\d?|[一二三四五六七八九十]{1,3}) ?[日号]/g,
    parseMatch: ([, year, month, day]) =>
      createCalendarDate(year, parseInteger(month), parseInteger(day)),
  },
  {
    // 14th of October 2026, 15-NOV-26
    pattern: new RegExp(
      `(?<!\\d[.,:]?)(\\d\\d?)(?:st|nd|rd|th)?(?: of |[-/. ])?${MONTH_NAME_SOURCE}(?:(?:\\.?,? |[-/.,])?(20[0-3]\\d)${DATE_END}|[-/']?(\\d\\d)${DATE_END}| (\\d\\d)(?=,? \\d\\d?:\\d\\d))?`,
      'g',
    ),
    parseMatch: ([, day, month, ...years]) =>
      createCalendarDate(
        years.find(Boolean),
        parseMonthName(month),
        Number(day),
      ),
  },
  {
    // Oct 14, 2026
    pattern: new RegExp(
      `\\b${MONTH_NAME_SOURCE}\\.?[-/ ]?(?:the )?(\\d\\d?)(?:st|nd|rd|th)?(?:(?:, ?|[-/ ])(20[0-3]\\d))?${DATE_END}`,
      'g',
    ),
    parseMatch: ([, month, day, year]) =>
      createCalendarDate(year, parseMonthName(month), Number(day)),
  },
];

/** `meridiem` is `a`, `p` or undefined. Returns null for a time that the clock lacks. */
export function createClockTime(
  hourText: string | undefined,
  minute: number,
  second: number,
  meridiem?: string,
): ClockTime | null {
  const statedHour = parseInteger(hourText);
  if (!(statedHour < 24 && minute < 60 && second < 60)) {
    return null;
  }
  const hour =
    meridiem && statedHour <= 12
      ? (statedHour % 12) + (meridiem === 'p' ? 12 : 0)
      : statedHour;
  return {
    timeOfDayMs: ((hour * 60 + minute) * 60 + second) * 1000,
    isTwelveHourAmbiguous:
      !meridiem && hour >= 1 && hour <= 12 && !hourText?.startsWith('0'),
  };
}

/** Every rule of `TIME_RULES` needs this. */
const CLOCK_HINT = /\d(?:[:h时]\d| ?[ap]\.?m)/;

const TIME_RULES: PatternRule<ClockTime>[] = [
  {
    // 18:07, 8:47:10 PM
    pattern:
      /(?:(?<!\d:?)|(?<=[-/]\d\d|[-/.]\d{4}))(\d\d?):(\d\d)(?::(\d\d))?(?!\d)(?: ?([ap])\.?m(?![a-z])\.?)?/g,
    parseMatch: ([, hour, minute, second, meridiem]) =>
      createClockTime(hour, Number(minute), Number(second ?? 0), meridiem),
  },
  {
    // 6pm, 6.45 p.m.
    pattern:
      /(?<!\d[.,:]?)(1[0-2]|0?\d)(?:[. ]?([0-5]\d))? ?([ap])\.?m(?![a-z])\.?/g,
    parseMatch: ([, hour, minute, meridiem]) =>
      createClockTime(hour, Number(minute ?? 0), 0, meridiem),
  },
  {
    // 13h26, 12时30分
    pattern: /(?<![\da-z])(\d\d?)(?:h(\d\d)\b|时(\d\d?)分(?:(\d\d?)秒)?)/g,
    parseMatch: ([, hour, minute, chineseMinute, second]) =>
      createClockTime(
        hour,
        Number(minute ?? chineseMinute),
        Number(second ?? 0),
      ),
  },
];

export function findDates(foldedText: string): TextMatch<CalendarDate>[] {
  return findPatternMatches(foldedText, DATE_RULES);
}

export function findTimes(foldedText: string): TextMatch<ClockTime>[] {
  return CLOCK_HINT.test(foldedText)
    ? findPatternMatches(foldedText, TIME_RULES)
    : [];
}
