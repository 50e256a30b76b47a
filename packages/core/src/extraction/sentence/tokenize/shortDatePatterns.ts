/** The abbreviated and spoken ways to write a date: `3/15`, `12.28号`, `March third`. A range gives its first day. */
import {
  type CalendarDate,
  createCalendarDate,
  createNumericDate,
  MONTH_NAME_SOURCE,
  parseInteger,
  parseMonthName,
} from '../../datePatterns';
import type {PatternRule} from '../../textMatch';
import type {TimeExpression} from '../timeExpressions';
import {ORDINAL_SOURCE, parseOrdinal} from './counts';

function toDateExpression(date: CalendarDate | null): TimeExpression | null {
  return date && {day: {type: 'date', date}};
}

function createUncertainDate(
  month: number,
  dayText = '',
): TimeExpression | null {
  const date = createCalendarDate(undefined, month, Number(dayText));
  return date && {...toDateExpression(date), isUncertain: true};
}

export const SHORT_DATE_RULES: PatternRule<TimeExpression>[] = [
  {
    // Oct 3-5
    pattern: new RegExp(
      `\\b${MONTH_NAME_SOURCE} (\\d\\d?)(?:st|nd|rd|th)?(?:-| to )\\d\\d?(?:st|nd|rd|th)?\\b(?!\\.\\d)`,
      'g',
    ),
    parseMatch: ([, month, day]) =>
      createUncertainDate(parseMonthName(month), day),
  },
  {
    // 3-5 Oct, and 25 Oct 12, where either number can be the day
    pattern: new RegExp(
      `(?<![\\d.,:])(\\d\\d?)(?:-\\d\\d? ${MONTH_NAME_SOURCE}| ${MONTH_NAME_SOURCE}(?= (?:[12]?\\d|3[01])$))`,
      'g',
    ),
    parseMatch: ([, day, month, middleMonth]) =>
      createUncertainDate(parseMonthName(month ?? middleMonth), day),
  },
  {
    // 10月3-5日
    pattern: /(?<!\d)(\d\d?)月(\d\d?)[日号]?[-~到至]\d\d?[日号]/g,
    parseMatch: ([, month, day]) => createUncertainDate(Number(month), day),
  },
  {
    // March third, the third of March
    pattern: new RegExp(
      `\\b(?:${MONTH_NAME_SOURCE} (?:the )?${ORDINAL_SOURCE}|${ORDINAL_SOURCE} of ${MONTH_NAME_SOURCE})`,
      'g',
    ),
    parseMatch: ([, month, day, leadingDay, trailingMonth]) =>
      toDateExpression(
        createCalendarDate(
          undefined,
          parseMonthName(month ?? trailingMonth),
          parseOrdinal(day ?? leadingDay),
        ),
      ),
  },
  {
    // 12月28, 12.28号
    pattern:
      /(?<![\d.])(\d\d?|十[一二]?|[一二三四五六七八九])(?:月(\d\d?|[一二三四五六七八九十]{1,3})(?=[ ,]|[买吃打交去在的])|[-./](\d\d?)(?:号|日(?![元币圆])))/g,
    parseMatch: ([, month, day, numericDay]) =>
      toDateExpression(
        createCalendarDate(
          undefined,
          parseInteger(month),
          parseInteger(day ?? numericDay),
        ),
      ),
  },
  {
    // 12.28 午饭 35: a Chinese line that opens with a date and has its amount later
    pattern:
      /^(\d\d?)[-.](\d\d?)(?=[ ,\n]{0,2}[\u4e00-\u9fff][^\d\n]{0,30}[\d#][\d#.,]{0,15} ?(?:$|[ a-z,元块美欧里迪日港英泰韩]))/gm,
    parseMatch: ([, month, day]) =>
      toDateExpression(
        createCalendarDate(undefined, Number(month), Number(day)),
      ),
  },
  {
    // 12.10. or 12-10 at the start of a line
    pattern: /^(\d\d?)(?:\.(\d\d?)\.|-(\d\d?))(?= [a-z][^\d\n]{0,60}[\d#])/gm,
    parseMatch: ([, first, second, dashedSecond]) => {
      const expression = toDateExpression(
        createNumericDate(
          undefined,
          Number(first),
          Number(second ?? dashedSecond),
        ),
      );
      return expression && {...expression, isUncertain: !second};
    },
  },
  {
    // 20261012 at the start of a line
    pattern: /^(20[23]\d)(\d\d)(\d\d)(?!\d)/gm,
    parseMatch: ([, year, month, day]) =>
      toDateExpression(createCalendarDate(year, Number(month), Number(day))),
  },
  {
    // 15/3, but not 1/2 kg
    pattern:
      /(?<![\d/.])(?!1\/[24] ?(?:kg|kilo|lb|pound|price|off|day|tank|chicken|斤|只|份))(\d\d?)\/(\d\d?)(?![\d/]|\.\d)/g,
    parseMatch: ([, first, second]) =>
      toDateExpression(
        createNumericDate(undefined, Number(first), Number(second)),
      ),
  },
];
