/** Finds the dates and times of a sentence before its numbers are read, so that none of them becomes an amount. */
import {findCurrencyTerms} from '../../currency';
import {findDates, findTimes, MONTH_NAME_SOURCE} from '../../datePatterns';
import {isDigitAt, isHanAt} from '../../normalize';
import {
  combinePatterns,
  findPatternMatches,
  maskSpans,
  removeOverlaps,
  type TextMatch,
  type TextSpan,
} from '../../textMatch';
import type {TimeExpression} from '../timeExpressions';
import {CLOCK_RULES} from './clockPatterns';
import {DAY_RULES} from './dayPatterns';
import {lexicon} from './lexicon';
import {SHORT_DATE_RULES} from './shortDatePatterns';

const CONTEXT_LENGTH = 16;
/** The number before a currency term, unless it ends a time or a numeric date. */
const TRAILING_NUMBER = /(?<![\d:/.])\d+(?:\.\d+)? ?$/;
/** The number after a currency term that could be read as a day: `15 may`. */
const LEADING_NUMBER = new RegExp(`^ ?\\d+(?= ?${MONTH_NAME_SOURCE})`);
const MAX_PREFIX_TERM_LENGTH = 3;

/** Every date and time rule needs one of these, and most sentences have none. */
const TIME_HINT = combinePatterns(
  {
    separatedNumbers: /[-/:.]\d\d?[-/.:]|\d[-/:h]\d/,
    digitAtLineStart: /^\d/,
    chineseTimeWord: /[月日号点时周期拜前]/,
    ordinal: /\d(?:st|nd|rd|th)/,
    meridiemOrMonth:
      /(?:\b|\d)(?:[ap]\.?m|jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec)/,
    englishTimeWord:
      /\b(?:mon|tue|wed|thu|fri|sat|sun|weekend|at|around|about|ago|back|half|quarter|on the|morning|evening|night)|noon|clock/,
  },
  'm',
);

const CONVERSATIONAL_RULES = [
  ...SHORT_DATE_RULES,
  ...DAY_RULES,
  ...CLOCK_RULES,
];

/** In the patterns of the rules, `#` is therefore a digit of a price. */
const maskDigits = (text: string) => text.replace(/\d/g, '#');

/** The only number beside a currency is a price: `June 15 USD` and `$15 May 3` have no 15th. */
function findPriceSpans(foldedText: string): TextSpan[] {
  return findCurrencyTerms(foldedText).flatMap(({start, end, value}) => {
    const isHanTerm = isHanAt(foldedText, start);
    const precedingText = foldedText.slice(
      Math.max(0, start - CONTEXT_LENGTH),
      start,
    );
    const canPrecedeNumber =
      !isHanTerm && end - start <= MAX_PREFIX_TERM_LENGTH;
    const followingText = canPrecedeNumber
      ? foldedText.slice(end, end + CONTEXT_LENGTH)
      : '';
    const before = TRAILING_NUMBER.exec(precedingText)?.[0] ?? '';
    const after = LEADING_NUMBER.exec(followingText)?.[0] ?? '';
    const startsHanWord =
      isHanTerm && before.endsWith(' ') && isHanAt(foldedText, end);
    return value.isHomograph || startsHanWord || (before && after)
      ? []
      : {start: start - before.length, end: end + after.length};
  });
}

/** `7-11` is a shop. */
function isNumericName(foldedText: string, {start, end}: TextSpan): boolean {
  return (
    isDigitAt(foldedText, start) &&
    lexicon.matchAt(foldedText, start)?.end === end
  );
}

/** Returns disjoint matches in order. Fixed phrases such as `yesterday` are left to the lexicon. */
export function findTimeExpressions(
  foldedText: string,
): TextMatch<TimeExpression>[] {
  if (!TIME_HINT.test(foldedText)) {
    return [];
  }
  const maskedText = maskSpans(
    foldedText,
    findPriceSpans(foldedText),
    maskDigits,
  );
  const dates = findDates(maskedText);
  return removeOverlaps<TextMatch<TimeExpression>>([
    ...dates.map(match => ({
      ...match,
      value: {day: {type: 'date', date: match.value} as const},
    })),
    ...findTimes(maskSpans(maskedText, dates, maskDigits)).map(match => ({
      ...match,
      value: {clockTime: match.value},
    })),
    ...findPatternMatches(maskedText, CONVERSATIONAL_RULES).filter(
      span => !isNumericName(foldedText, span),
    ),
  ]);
}
