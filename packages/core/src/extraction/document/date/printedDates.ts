/** Finds the dates of a row, including the forms that only tills and banks print. */
import {
  type CalendarDate,
  createCalendarDate,
  createNumericDate,
  findDates,
  parseMonthName,
} from '../../datePatterns';
import {createPhraseMatcher} from '../../phraseMatcher';
import {
  combinePatterns,
  findPatternMatches,
  type PatternRule,
  removeOverlaps,
  type TextMatch,
} from '../../textMatch';
import {FOREIGN_MONTH_NAMES} from '../vocabulary/dateLabels';

/** Rules out most rows, whose only numbers are prices and identifiers, before any date rule runs. */
const DATE_HINT = combinePatterns({
  // 11/27, 8.11.26
  separatedNumbers: /\d ?[-/] ?\d|\d ?\. ?\d\d? ?\. ?\d/,
  chineseDate: /[年月]|于\d{6}/,
  year: /20\d\d/,
  // 25 03 26
  spacedNumbers: /^\d\d \d\d /,
  // 14. Okt. 26
  wordBetweenNumbers:
    /\d(?:\W{0,2}| de )[a-z0][a-z01]{2,8}(?:\W{0,3}| de )\d\d(?![\d.,:])/,
  englishMonth:
    /(?:\b|\d|st|nd|rd|th)(?:jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec)/,
});
const ERA_OFFSETS = {minguo: 1911, reiwa: 2018, buddhist: -543};

const foreignMonthMatcher = createPhraseMatcher(() =>
  Object.entries(FOREIGN_MONTH_NAMES).map(
    ([abbreviation, names]) =>
      [`${abbreviation}|${names}`, parseMonthName(abbreviation)] as const,
  ),
);

function createNamedDate(
  year: string | undefined,
  monthName = '',
  day = '',
): CalendarDate | null {
  const month = foreignMonthMatcher.matchAt(monthName, 0)?.value;
  return month ? createCalendarDate(year, month, Number(day)) : null;
}

/** Reads a pattern whose alternatives each capture two numbers and, optionally, a year. */
function parseNumericMatch(match: RegExpExecArray): CalendarDate | null {
  const [first, second, year] = match.slice(1).filter(Boolean);
  return createNumericDate(year, Number(first), Number(second));
}

function parseYearFirstMatch([
  ,
  year,
  month,
  day,
]: RegExpExecArray): CalendarDate | null {
  return createCalendarDate(year, Number(month), Number(day));
}

const PRINTED_DATE_RULES: PatternRule<CalendarDate>[] = [
  {
    // 5 de março de 2026, 14. Okt. 2026, 24 MAR 26
    pattern:
      /(?<![\d.,])(\d\d?)(?:\.? |[-/.]| de )?([a-z0][a-z01]{2,8})(?:\.?,? |[-/.]| de )?(20\d\d|\d\d(?![\d.,:]))/g,
    parseMatch: ([, day, monthName, year]) =>
      createNamedDate(year, monthName, day),
  },
  {
    // Jun22'26, Jun 22, 26 10:00, Jun 22 10:00:05 2026
    pattern:
      /\b([a-z]{3})\.? ?(\d\d?)(?: ?' ?(\d\d)|, ?(\d\d)(?=$| \d\d?:)| \d\d?:\d\d(?::\d\d)? (20\d\d)\b)/g,
    parseMatch: ([, monthName, day, ...years]) =>
      createNamedDate(years.find(Boolean), monthName, day),
  },
  {
    // Date: 20261108, 2026. 11. 08, 2026年11月08
    pattern:
      /(?:(?<=(?:date|time|日期|时间|于)\W{0,4})|(?<!\d)(?=\d{8} \d\d:|\d{4}(?:\. |年)))(20\d\d)(?:\. |年| )?(\d\d)(?:\. |月| )?(\d\d)/g,
    parseMatch: parseYearFirstMatch,
  },
  {
    // 于261108 13:11
    pattern: /(?<=于)(\d\d)(\d\d)(\d\d)(?= \d\d:\d\d)/g,
    parseMatch: parseYearFirstMatch,
  },
  {
    // 25032026 13:11, 25 03 26 13:11, 25 / 03 / 2026, 25/03/20268:13
    pattern:
      /(?<!\d)(\d\d)(\d\d)(20\d\d)(?= \d\d?:)|^(\d\d) (\d\d) (\d\d)(?= \d\d:)|(?<!\d)(\d\d?) ?[-/.] ?(\d\d?) ?[-/.] ?(20\d\d)/g,
    parseMatch: parseNumericMatch,
  },
  {
    // 令和8年11月8日, R8.11.8, 民国115年11月8日
    pattern:
      /(令和|民国|\br(?=\d\d?[.年])) ?(\d{1,3}) ?[.年] ?(\d\d?) ?[.月] ?(\d\d?)(?!\d)(?: ?日)?/g,
    parseMatch: ([, era, year, month, day]) =>
      createCalendarDate(
        String(Number(year) + ERA_OFFSETS[era === '民国' ? 'minguo' : 'reiwa']),
        Number(month),
        Number(day),
      ),
  },
  {
    // 08/11/2569 and 08/11/69 in Thailand
    pattern: /(?<!\d)(\d\d?)\/(\d\d?)\/(?:25(?=[5-9])|(?=[67]\d\b))(\d\d)/g,
    parseMatch: ([, day, month, year]) =>
      createCalendarDate(
        String(Number(`25${year}`) + ERA_OFFSETS.buddhist),
        Number(month),
        Number(day),
      ),
  },
  {
    // 26/6/9, which has too few digits to end in a year
    pattern: /(?<![\d/.-])(\d\d)([-/])(\d\d?)\2(\d)(?=,? \d\d?:\d\d)/g,
    parseMatch: ([, year, , month, day]) =>
      createCalendarDate(year, Number(month), Number(day)),
  },
  {
    // on 11/27, 11-27 12:17
    pattern:
      /(?<=\b(?:on|em|el|le|dated?|made|posted|mon|tue|wed|thu|fri|sat|sun)[:,]? ?|于)(\d\d?)[-/](\d\d?)(?![-/.]?\d)|(?<![\d/.-])(\d\d?)[-/](\d\d?)(?=,? (?:at )?\d\d?:\d\d)/g,
    parseMatch: parseNumericMatch,
  },
];

export function findPrintedDates(foldedRow: string): TextMatch<CalendarDate>[] {
  return DATE_HINT.test(foldedRow)
    ? removeOverlaps([
        ...findPatternMatches(foldedRow, PRINTED_DATE_RULES),
        ...findDates(foldedRow),
      ])
    : [];
}
